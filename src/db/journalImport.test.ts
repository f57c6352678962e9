import { buildBake, buildPhoto, buildRecipe } from '@dev/sample/builders';
import { buildJournal, EXPORT_V1_TEXT, parseFileText, readJournal } from '@test/journalFile';
import { createTestSqlConnection, openTestDatabase } from '@test/sqlConnection';

import { createId } from '@/lib/ids';
import type { Journal } from '@/lib/journalFile/format';

import { findBake } from './bakes';
import { openDatabase } from './database';
import { importJournal, previewImport } from './journalImport';
import { deleteRecipe, findRecipe } from './recipes';

const EARLIER = '2025-06-01T00:00:00.000Z';
const LATER = '2027-06-01T00:00:00.000Z';
const recipe = buildRecipe();
const bake = buildBake(recipe, { photos: [buildPhoto()] });
const fixtureJournal = parseFileText(EXPORT_V1_TEXT);

async function openDatabaseWith(records: Partial<Journal>) {
  const database = await openTestDatabase();
  await importJournal(database, buildJournal(records));
  return database;
}

test('the version 1 fixture imports whole', async () => {
  const { recipes, bakes, advisorMessages } = JSON.parse(EXPORT_V1_TEXT);
  const database = await openDatabaseWith(fixtureJournal);
  expect(await readJournal(database)).toEqual({ recipes, bakes, advisorMessages });
});

test('a second import adds nothing', async () => {
  const database = await openDatabaseWith(fixtureJournal);
  expect(await importJournal(database, fixtureJournal)).toEqual({
    recipes: { add: 0, update: 0, skip: 2 },
    bakes: { add: 0, update: 0, skip: 3 },
    advisorMessages: { add: 0, update: 0, skip: 2 },
  });
});

test('a preview writes nothing', async () => {
  const database = await openTestDatabase();
  await previewImport(database, fixtureJournal);
  expect(await readJournal(database)).toEqual(buildJournal());
});

test('a newer record in the file replaces the stored one', async () => {
  const database = await openDatabaseWith({ recipes: [recipe], bakes: [bake] });
  const newerJournal = buildJournal({
    recipes: [{ ...recipe, name: 'Renamed', updatedAt: LATER }],
    bakes: [{ ...bake, rating: 5, updatedAt: LATER }],
  });
  await importJournal(database, newerJournal);
  expect(await readJournal(database)).toEqual(newerJournal);
});

test('an older record in the file leaves the stored one', async () => {
  const storedJournal = buildJournal({ recipes: [recipe], bakes: [bake] });
  const database = await openDatabaseWith(storedJournal);
  await importJournal(
    database,
    buildJournal({
      recipes: [{ ...recipe, name: 'Renamed', updatedAt: EARLIER }],
      bakes: [{ ...bake, rating: 5, photos: [], updatedAt: EARLIER }],
    }),
  );
  expect(await readJournal(database)).toEqual(storedJournal);
});

test('a record that is not in the file stays', async () => {
  const database = await openDatabaseWith({ recipes: [recipe] });
  await importJournal(database, fixtureJournal);
  expect(await findRecipe(database, recipe.id)).toEqual(recipe);
});

test('importing a deleted recipe links its kept bakes again', async () => {
  const journal = buildJournal({ recipes: [recipe], bakes: [bake] });
  const database = await openDatabaseWith(journal);
  await deleteRecipe(database, recipe.id, 'keep');
  await importJournal(database, journal);
  expect(await findBake(database, bake.id)).toEqual(bake);
});

test('a bake whose recipe exists nowhere is stored unlinked', async () => {
  const database = await openDatabaseWith({ bakes: [bake] });
  expect(await findBake(database, bake.id)).toEqual({ ...bake, recipeId: null });
});

test('a bake whose recipe exists nowhere is skipped the second time', async () => {
  const database = await openDatabaseWith({ bakes: [bake] });
  const counts = await previewImport(database, buildJournal({ bakes: [bake] }));
  expect(counts.bakes).toEqual({ add: 0, update: 0, skip: 1 });
});

test('a photo id of another stored bake is rejected', async () => {
  const database = await openDatabaseWith({ bakes: [bake] });
  const journal = buildJournal({ bakes: [{ ...bake, id: createId() }] });
  await expect(importJournal(database, journal)).rejects.toThrow(/photoOfAnotherBake/);
});

test('a photo id in two bakes of the file is rejected', async () => {
  const bakes = [bake, { ...bake, id: createId() }];
  await expect(openDatabaseWith({ bakes })).rejects.toThrow(/bakes\.1.*photoOfAnotherBake/);
});

test('a question that has a reply keeps it', async () => {
  const [question, reply] = fixtureJournal.advisorMessages;
  const database = await openDatabaseWith(fixtureJournal);
  const advisorMessages = [question, { ...reply, id: createId() }];
  const counts = await importJournal(database, buildJournal({ advisorMessages }));
  expect(counts.advisorMessages).toEqual({ add: 0, update: 0, skip: 2 });
});

test('a failure at any statement changes nothing', async () => {
  const connection = createTestSqlConnection();
  const database = await openDatabase(connection);
  const storedJournal = buildJournal({ recipes: [recipe], bakes: [bake] });
  await importJournal(database, storedJournal);
  const journal = {
    ...fixtureJournal,
    recipes: [...fixtureJournal.recipes, { ...recipe, stages: [], updatedAt: LATER }],
    bakes: [...fixtureJournal.bakes, { ...bake, photos: [], updatedAt: LATER }],
  };

  let failedSql = '';
  for (let failingIndex = 0; failedSql !== 'COMMIT'; failingIndex += 1) {
    let statementIndex = -1;
    connection.failStatements((sql) => {
      statementIndex += 1;
      if (statementIndex === failingIndex) failedSql = sql;
      return statementIndex === failingIndex;
    });
    await expect(importJournal(database, journal)).rejects.toThrow('disk is full');
    connection.failStatements(null);
    expect(await readJournal(database)).toEqual(storedJournal);
  }
});
