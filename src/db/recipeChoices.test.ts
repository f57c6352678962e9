import { buildRecipe } from '@dev/sample/builders';
import { openTestDatabase } from '@test/sqlConnection';

import { readRecipeChoicePage } from './recipeChoices';
import { writeRecipes } from './recipes';

async function createDatabase(names: string[]) {
  const database = await openTestDatabase();
  await writeRecipes(
    database,
    names.map((name) => buildRecipe({ name })),
  );
  return database;
}

test.each([
  ['', ['100% Rye', '1000 Layers', 'Éclair', 'Rugbrød']],
  ['rugbrod', ['Rugbrød']],
  ['100%', ['100% Rye']],
  ['rye 100', ['100% Rye']],
])('the search "%s" finds its recipes in name order', async (searchText, expectedNames) => {
  const database = await createDatabase(['Rugbrød', 'Éclair', '1000 Layers', '100% Rye']);
  const { items } = await readRecipeChoicePage(database, searchText, null);

  expect(items.map(({ name }) => name)).toEqual(expectedNames);
});

test('paging returns each recipe once when many share a name', async () => {
  const database = await createDatabase(Array(40).fill('Loaf'));
  const firstPage = await readRecipeChoicePage(database, '', null);
  const lastPage = await readRecipeChoicePage(database, '', firstPage.nextCursor);

  expect(new Set([...firstPage.items, ...lastPage.items].map(({ id }) => id)).size).toBe(40);
  expect(lastPage.nextCursor).toBeNull();
});
