import type { SqlConnection } from '@/services/sqlConnection';

import { ADVISOR_SCHEMA } from './v1/advisor';
import { BACKUP_SCHEMA } from './v1/backup';
import { JOURNAL_SCHEMA } from './v1/journal';
import { PHOTO_SCHEMA } from './v1/photos';
import { PREFERENCE_SCHEMA } from './v1/preferences';
import { TIMER_SCHEMA } from './v1/timers';

/** Entry N takes the database from version N to N + 1. A released entry is never edited. */
const MIGRATIONS = [
  [
    JOURNAL_SCHEMA,
    PHOTO_SCHEMA,
    PREFERENCE_SCHEMA,
    TIMER_SCHEMA,
    ADVISOR_SCHEMA,
    BACKUP_SCHEMA,
  ].join('\n'),
];

export const DATABASE_VERSION = MIGRATIONS.length;

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number) {
    super(`Database version ${storedVersion} is newer than supported version ${DATABASE_VERSION}`);
  }
}

export async function migrateDatabase(
  connection: SqlConnection,
  runAtomically: (work: () => Promise<void>) => Promise<void>,
): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > DATABASE_VERSION) throw new NewerDatabaseError(storedVersion);

  for (let version = storedVersion; version < DATABASE_VERSION; version += 1) {
    await runAtomically(() =>
      connection.executeScript(`${MIGRATIONS[version]}\nPRAGMA user_version = ${version + 1};`),
    );
  }
}
