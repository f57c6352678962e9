import { buildBake, buildPhoto, buildRecipe } from '@dev/sample/builders';
import { openTestDatabase } from '@test/sqlConnection';

import type { Bake } from '@/lib/bake';
import type { Recipe } from '@/lib/recipe';

import { writeBakes } from './bakes';
import { writeRecipes } from './recipes';
import { listRecipeSummaries } from './recipeSummaries';

const NO_FILTER = { searchText: '', category: null };

async function listSummaries(recipes: Recipe[], bakes: Bake[], offset = 0, limit = 20) {
  const database = await openTestDatabase();
  await writeRecipes(database, recipes);
  await writeBakes(database, bakes);
  return listRecipeSummaries(database, NO_FILTER, offset, limit);
}

test('the most recently edited or baked recipe comes first', async () => {
  const unused = buildRecipe({ name: 'Unused' });
  const baked = buildRecipe({ name: 'Baked' });
  const edited = buildRecipe({ name: 'Edited', updatedAt: '2026-06-01T09:00:00.000Z' });

  const summaries = await listSummaries(
    [unused, edited, baked],
    [buildBake(baked, { bakedAt: '2026-07-01' }), buildBake(edited, { bakedAt: '2026-02-01' })],
  );

  expect(summaries.map((summary) => summary.name)).toEqual(['Baked', 'Edited', 'Unused']);
});

test('a page holds the recipes from its offset', async () => {
  const recipes = ['D', 'B', 'A', 'C'].map((name) => buildRecipe({ name }));

  const summaries = await listSummaries(recipes, [], 1, 2);

  expect(summaries.map((summary) => summary.name)).toEqual(['B', 'C']);
});

test('the cover is the first photo of the best bake', async () => {
  const recipe = buildRecipe();
  const photos = [buildPhoto(), buildPhoto()];
  const best = buildBake(recipe, { bakedAt: '2026-05-03', rating: 5, photos });
  const latest = buildBake(recipe, { bakedAt: '2026-05-09', photos: [buildPhoto()] });

  const [summary] = await listSummaries([recipe], [best, latest]);

  expect(summary.coverPhoto).toEqual({ id: photos[0].id, localUri: photos[0].localUri });
});

test('the cover comes from the latest bake when the best has no photo', async () => {
  const recipe = buildRecipe();
  const best = buildBake(recipe, { bakedAt: '2026-05-03', rating: 5 });
  const latest = buildBake(recipe, { bakedAt: '2026-05-09', photos: [buildPhoto()] });

  const [summary] = await listSummaries([recipe], [best, latest]);

  expect(summary.coverPhoto.id).toBe(latest.photos[0].id);
});

test('the query reads bakes only through covering indexes', async () => {
  const database = await openTestDatabase();
  let planSteps: string[] = [];
  const explainer = {
    query: async (sql, parameters) => {
      const rows = await database.query(`EXPLAIN QUERY PLAN ${sql}`, parameters);
      planSteps = rows.map((row) => row.detail);
      return [];
    },
  };

  await listRecipeSummaries(explainer, NO_FILTER, 0, 20);

  const bakeSteps = planSteps.filter((step) => /\bbakes\b/.test(step));
  expect(bakeSteps).not.toHaveLength(0);
  for (const step of bakeSteps) expect(step).toMatch(/^SEARCH bakes USING COVERING INDEX/);
});
