import { buildBake, buildRecipe } from '@dev/sample/builders';
import { openTestDatabase } from '@test/sqlConnection';

import { readLogPage } from './bakeLog';
import { writeBakes } from './bakes';

async function readAllEntries(days: string[]) {
  const database = await openTestDatabase();
  const recipe = buildRecipe();
  await writeBakes(
    database,
    days.map((bakedAt) => buildBake(recipe, { bakedAt })),
  );
  const entries = [];
  let cursor = null;
  do {
    const page = await readLogPage(database, {}, cursor);
    entries.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return entries;
}

test('paging returns each bake once when many share a day', async () => {
  const entries = await readAllEntries(Array(45).fill('2027-01-09'));

  expect(entries).toHaveLength(45);
  expect(new Set(entries.map(({ bake }) => bake.id)).size).toBe(45);
});

test('a month that spans two pages has one first entry', async () => {
  const entries = await readAllEntries([...Array(25).fill('2027-01-09'), '2026-01-09']);

  const firstEntries = entries.filter((entry) => entry.isFirstOfMonth);
  expect(firstEntries.map(({ bake }) => bake.bakedAt)).toEqual(['2027-01-09', '2026-01-09']);
});
