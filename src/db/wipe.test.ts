import { EXPORT_V1_TEXT, parseFileText } from '@test/journalFile';
import { createTestSqlConnection } from '@test/sqlConnection';

import { linkBackupAccount } from './backupAccount';
import { deleteBake } from './bakes';
import { openDatabase, type Database } from './database';
import { saveDraft } from './drafts';
import { importJournal } from './journalImport';
import { saveSettings } from './settings';
import { wipeDatabase } from './wipe';

const KEPT_TABLES = [
  'settings',
  'backup_account',
  // Queues of files to delete, which their workers drain.
  'photo_backup_deletions',
  'photo_file_deletions',
  // Fixed rows whose counts return to 0.
  'photo_totals',
];

const journal = parseFileText(EXPORT_V1_TEXT);
const [bakeWithPhotos] = journal.bakes;

async function openPopulatedDatabase(connection = createTestSqlConnection()) {
  const database = await openDatabase(connection);
  await importJournal(database, journal);
  await saveSettings(database, { theme: 'dark', tempUnit: 'F' });
  await saveDraft(database, 'recipe:new', { name: 'Half-typed' });
  await linkBackupAccount(database, 'customer');
  await database.query(`INSERT INTO timers VALUES ('timer', 'Proof', 1000, 1000, NULL, 0, NULL)`);
  await database.query(
    `INSERT INTO photo_upload_failures (photo_id, reason, attempt_count) VALUES (?, 'error', 1)`,
    [bakeWithPhotos.photos[1].id],
  );
  return database;
}

async function countRowsOfWipedTables(database: Database) {
  const tables = await database.query<{ name: string }>(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'`,
  );
  const rowCounts = [];
  for (const { name } of tables.filter((table) => !KEPT_TABLES.includes(table.name))) {
    rowCounts.push({ name, rowCount: (await database.query(`SELECT 1 FROM ${name}`)).length });
  }
  return rowCounts;
}

function listServerDeletions(database: Database) {
  return database.query('SELECT photo_id AS id FROM photo_backup_deletions ORDER BY photo_id');
}

// A new table fails here until it is in KEPT_TABLES, or is both populated above and wiped.
test.each(['keep', 'delete'] as const)(
  'every table is wiped or deliberately kept, with backup handling %s',
  async (backupHandling) => {
    const database = await openPopulatedDatabase();
    const countsBefore = await countRowsOfWipedTables(database);
    expect(countsBefore.filter(({ rowCount }) => rowCount === 0)).toEqual([]);

    await wipeDatabase(database, backupHandling);

    const countsAfter = await countRowsOfWipedTables(database);
    expect(countsAfter.filter(({ rowCount }) => rowCount > 0)).toEqual([]);
  },
);

test('the settings stay', async () => {
  const database = await openPopulatedDatabase();
  await wipeDatabase(database, 'keep');
  expect(await database.query('SELECT theme FROM settings')).toEqual([{ theme: 'dark' }]);
});

test('keeping the backups queues no server deletion', async () => {
  const database = await openPopulatedDatabase();
  await wipeDatabase(database, 'keep');
  expect(await listServerDeletions(database)).toEqual([]);
});

test('keeping the backups leaves earlier server deletions queued', async () => {
  const database = await openPopulatedDatabase();
  await deleteBake(database, bakeWithPhotos.id);
  await wipeDatabase(database, 'keep');
  expect(await listServerDeletions(database)).toHaveLength(2);
});

test('deleting the backups queues each photo', async () => {
  const database = await openPopulatedDatabase();
  await wipeDatabase(database, 'delete');
  expect(await listServerDeletions(database)).toEqual(
    bakeWithPhotos.photos.map(({ id }) => ({ id })),
  );
});

test('a failure at the last table deletes nothing', async () => {
  const connection = createTestSqlConnection();
  const database = await openPopulatedDatabase(connection);
  const countsBefore = await countRowsOfWipedTables(database);
  connection.failStatements((sql) => sql === 'DELETE FROM recipes');
  await expect(wipeDatabase(database, 'keep')).rejects.toThrow('disk is full');
  expect(await countRowsOfWipedTables(database)).toEqual(countsBefore);
});
