import { buildBake, buildIngredient, buildPhoto, buildRecipe } from '@dev/sample/builders';
import { createTestSqlConnection } from '@test/sqlConnection';

import { listBakes } from './bakePages';
import { deleteBake, findBake, saveBake } from './bakes';
import { openDatabase } from './database';
import { deleteRecipe, findRecipe, saveRecipe } from './recipes';
import { countRecords, readBakeTotals } from './totals';

const recipe = buildRecipe({ name: `Nan's "best"; DROP TABLE recipes; --` });
const swap = { kind: 'swap', id: 'swap', ingredientName: 'Eggs', fromValue: '2', toValue: '3' };
const bake = buildBake(recipe, {
  rating: 5,
  grams: { Water: 380.5 },
  minutes: { Proof: 0 },
  texts: ['Steam'],
  photos: [buildPhoto(), buildPhoto()],
});
bake.modifications.push(swap);

let connection;
let database;

beforeEach(async () => {
  connection = createTestSqlConnection();
  database = await openDatabase(connection);
  await saveRecipe(database, recipe);
  await saveBake(database, bake);
});

async function readAllTables() {
  const tables = await database.query("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return Promise.all(tables.map(({ name }) => database.query(`SELECT * FROM ${name}`)));
}

test('a recipe is read back as it was saved', async () => {
  expect(await findRecipe(database, recipe.id)).toEqual(recipe);
});

test('a bake is read back as it was saved', async () => {
  expect(await findBake(database, bake.id)).toEqual(bake);
});

test('a weight outside its range is refused', async () => {
  const invalidRecipe = buildRecipe({ ingredients: [buildIngredient('Flour', 0)] });

  await expect(saveRecipe(database, invalidRecipe)).rejects.toThrow('CHECK constraint');
});

test('editing a bake keeps the backup state of its photos', async () => {
  await database.query("UPDATE photos SET upload_state = 'uploaded'");

  await saveBake(database, { ...bake, photos: [bake.photos[1]] });

  expect((await findBake(database, bake.id)).photos).toMatchObject([
    { id: bake.photos[1].id, uploadState: 'uploaded' },
  ]);
});

test('a bake saved after its recipe was deleted is stored unlinked', async () => {
  await deleteRecipe(database, recipe.id, 'delete');

  await saveBake(database, bake);

  expect(await findBake(database, bake.id)).toEqual({ ...bake, recipeId: null });
});

test('totals follow an insert, an edit and a deletion', async () => {
  const secondBake = buildBake(recipe, { rating: 1 });
  await saveBake(database, secondBake);
  await saveBake(database, buildBake(recipe, { rating: 3 }));
  await saveBake(database, { ...secondBake, rating: 2 });
  await deleteBake(database, bake.id);

  expect(await readBakeTotals(database, recipe.id)).toEqual({ bakeCount: 2, averageRating: 2.5 });
});

test('bakes kept from a deleted recipe still count', async () => {
  await deleteRecipe(database, recipe.id, 'keep');

  expect(await countRecords(database)).toEqual({ recipes: 0, bakes: 1 });
});

test('pages of bakes with the same timestamps neither skip nor repeat a bake', async () => {
  for (let index = 0; index < 4; index += 1) await saveBake(database, buildBake(recipe));

  const firstPage = await listBakes(database, {}, null, 3);
  const secondPage = await listBakes(database, {}, firstPage.at(-1), 3);

  expect([...firstPage, ...secondPage]).toEqual(await listBakes(database, {}, null, 5));
});

test.each([
  ['saving a recipe', () => saveRecipe(database, buildRecipe({ id: recipe.id }))],
  ['saving a bake', () => saveBake(database, buildBake(recipe, { id: bake.id }))],
  ['deleting a recipe', () => deleteRecipe(database, recipe.id, 'delete')],
])('%s changes nothing when any one statement fails', async (_, write) => {
  const expectedTables = await readAllTables();
  let failureCount = 0;

  for (;;) {
    let statementIndex = 0;
    connection.failStatements(() => statementIndex++ === failureCount);
    const [{ status }] = await Promise.allSettled([write()]);
    connection.failStatements(null);
    if (status === 'fulfilled') break;
    failureCount += 1;
    expect(await readAllTables()).toEqual(expectedTables);
  }

  expect(failureCount).toBeGreaterThan(3);
});
