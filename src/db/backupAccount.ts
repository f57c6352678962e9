import type { Database, SqlExecutor } from './database';

/**
 * Records the account that backup uses, and returns true when it changed. A new account has none
 * of the previous one's photos.
 */
export function linkBackupAccount(database: Database, customerId: string): Promise<boolean> {
  return database.runTransaction(async (transaction) => {
    const [account] = await transaction.query<{ customerId: string }>(
      'SELECT customer_id AS customerId FROM backup_account',
    );
    if (account?.customerId === customerId) return false;
    if (account) await resetPhotoBackup(transaction);
    await transaction.query('INSERT INTO backup_account VALUES (1, ?)', [customerId]);
    return true;
  });
}

/** Marks every photo as not backed up, for when the server account no longer exists. */
export async function resetPhotoBackup(transaction: SqlExecutor): Promise<void> {
  await transaction.query(
    `UPDATE photos SET upload_state = 'pending', remote_handle = NULL
     WHERE upload_state IN ('uploaded', 'failed')`,
  );
  await transaction.query('DELETE FROM photo_upload_failures');
  await transaction.query('DELETE FROM photo_backup_deletions');
  await transaction.query('DELETE FROM backup_account');
}
