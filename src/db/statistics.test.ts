import { buildBake, buildRecipe } from '@dev/sample/builders';
import { loadLargeJournal } from '@dev/sample/largeJournal';
import { openTestDatabase } from '@test/sqlConnection';

import { sumBy } from '@/lib/numbers';
import { MAX_RATING_POINT_COUNT } from '@/lib/statistics';

import { writeBakes } from './bakes';
import { writeRecipes } from './recipes';
import {
  findRatingHistory,
  listBakedRecipes,
  listTopRecipes,
  readMonthlyPeriod,
} from './statistics';

const TODAY = '2027-01-10';
const loaf = buildRecipe();
const eclair = buildRecipe({ name: 'Éclair' });

async function openJournal(bakes) {
  const database = await openTestDatabase();
  await writeRecipes(database, [loaf, eclair]);
  await writeBakes(database, bakes);
  return database;
}

describe('findRatingHistory', () => {
  test('gives each bake a point, oldest first', async () => {
    const database = await openJournal([
      buildBake(loaf, { bakedAt: '2027-01-09', rating: 5 }),
      buildBake(loaf, { bakedAt: '2026-12-01', rating: 2 }),
    ]);
    const { points } = await findRatingHistory(database, loaf.id);
    expect(points.map((point) => point.averageRating)).toEqual([2, 5]);
  });

  test('falls back to the most baked recipe', async () => {
    const database = await openJournal([buildBake(loaf), buildBake(eclair), buildBake(eclair)]);
    expect((await findRatingHistory(database, 'deleted-id')).recipe.name).toBe('Éclair');
  });

  test('returns null when no bake has a recipe', async () => {
    const database = await openJournal([buildBake(loaf, { recipeId: null })]);
    expect(await findRatingHistory(database, null)).toBeNull();
  });

  test('averages 1,000 bakes into a bounded number of points and drops none', async () => {
    const database = await openTestDatabase();
    await loadLargeJournal(database, { recipeCount: 1, bakeCount: 1000 });
    const { points } = await findRatingHistory(database, null);
    expect(points).toHaveLength(MAX_RATING_POINT_COUNT);
    expect(sumBy(points, (point) => point.bakeCount)).toBe(1000);
  });
});

describe('readMonthlyPeriod', () => {
  async function readBakedMonths(days: string[], periodIndex = 0) {
    const database = await openJournal(days.map((bakedAt) => buildBake(loaf, { bakedAt })));
    const { counts } = await readMonthlyPeriod(database, TODAY, periodIndex);
    return counts.filter((count) => count.bakeCount > 0);
  }

  test('counts the first and last day of a month in that month', async () => {
    expect(await readBakedMonths(['2026-02-28', '2026-03-01', '2026-03-31'])).toEqual([
      { month: '2026-02', bakeCount: 1 },
      { month: '2026-03', bakeCount: 2 },
    ]);
  });

  test.each([
    ['Tokyo', '2026-02-28T16:00:00.000Z'],
    ['Denver', '2026-03-02T05:00:00.000Z'],
  ])('counts 1 March, picked in %s, in March', async (_zone, createdAt) => {
    const database = await openJournal([buildBake(loaf, { bakedAt: '2026-03-01', createdAt })]);
    const { counts } = await readMonthlyPeriod(database, TODAY, 0);
    expect(counts).toContainEqual({ month: '2026-03', bakeCount: 1 });
  });

  test('includes a bake dated after today', async () => {
    expect(await readBakedMonths(['2027-02-01'])).toEqual([{ month: '2027-02', bakeCount: 1 }]);
  });

  test('the previous period ends where the most recent one starts', async () => {
    expect(await readBakedMonths(['2026-01-31', '2026-02-01'], 1)).toEqual([
      { month: '2026-01', bakeCount: 1 },
    ]);
  });
});

test('listTopRecipes breaks a tie in rating by bake count', async () => {
  const database = await openJournal([buildBake(loaf), buildBake(eclair), buildBake(eclair)]);
  const recipes = await listTopRecipes(database);
  expect(recipes.map((recipe) => recipe.name)).toEqual(['Éclair', 'Country Loaf']);
});

test('listBakedRecipes finds a name without its accent', async () => {
  const database = await openJournal([buildBake(loaf), buildBake(eclair)]);
  expect(await listBakedRecipes(database, 'eclair', 0, 10)).toMatchObject([{ name: 'Éclair' }]);
});

test('every read of bakes searches a covering index', async () => {
  const database = await openJournal([buildBake(loaf)]);
  const planSteps = [];
  const explainingExecutor = {
    async query(sql, parameters) {
      planSteps.push(...(await database.query(`EXPLAIN QUERY PLAN ${sql}`, parameters)));
      return database.query(sql, parameters);
    },
  };

  await findRatingHistory(explainingExecutor, null);
  await readMonthlyPeriod(explainingExecutor, TODAY, 0);
  await listTopRecipes(explainingExecutor);

  const bakeSteps = planSteps.filter((step) => /\bbakes\b/.test(step.detail));
  expect(bakeSteps).not.toHaveLength(0);
  for (const step of bakeSteps) expect(step.detail).toMatch(/^SEARCH bakes USING COVERING INDEX/);
});
