import { deletePhotosKeepingBackups } from './backupDeletions';
import type { Database } from './database';

export type BackupHandling = 'keep' | 'delete';

/** Foreign keys and triggers empty the tables that depend on these. */
const ROOT_TABLES = ['timers', 'drafts', 'advisor_messages', 'bakes', 'recipes'];

/** Deletes the journal and keeps the settings. 'delete' queues the server copies for deletion. */
export function wipeDatabase(database: Database, backupHandling: BackupHandling): Promise<void> {
  return database.runTransaction(async (transaction) => {
    if (backupHandling === 'keep') await deletePhotosKeepingBackups(transaction);
    for (const tableName of ROOT_TABLES) await transaction.query(`DELETE FROM ${tableName}`);
  });
}
