import { buildRecipe } from '@dev/sample/builders';
import { createTestSqlConnection, openTestDatabase } from '@test/sqlConnection';

import { openDatabase } from './database';
import { DATABASE_VERSION, NewerDatabaseError } from './migrations';
import { findRecipe, saveRecipe, writeRecipes } from './recipes';

test('a new database is migrated to the current version', async () => {
  const database = await openTestDatabase();

  expect(await database.query('PRAGMA user_version')).toEqual([{ user_version: DATABASE_VERSION }]);
});

test('a database from a newer version is refused and left as it was', async () => {
  const connection = createTestSqlConnection();
  await connection.executeScript(`PRAGMA user_version = ${DATABASE_VERSION + 1}`);

  await expect(openDatabase(connection)).rejects.toThrow(NewerDatabaseError);
  expect(await connection.query('SELECT name FROM sqlite_schema', [])).toEqual([]);
});

test('a migration that fails creates no table', async () => {
  const connection = createTestSqlConnection();
  connection.failStatements((sql) => sql === 'COMMIT');

  await expect(openDatabase(connection)).rejects.toThrow('disk is full');
  expect(await connection.query('SELECT name FROM sqlite_schema', [])).toEqual([]);
});

test('a failed transaction does not affect one that overlaps it', async () => {
  const database = await openTestDatabase();
  const [failedRecipe, savedRecipe] = [buildRecipe(), buildRecipe()];

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await writeRecipes(transaction, [failedRecipe]);
      throw new Error('Interrupted');
    }),
    saveRecipe(database, savedRecipe),
  ]);

  expect(await findRecipe(database, failedRecipe.id)).toBeNull();
  expect(await findRecipe(database, savedRecipe.id)).toEqual(savedRecipe);
});
