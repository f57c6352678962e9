import type { SqlExecutor } from './database';

interface BackupDeletion {
  photoId: string;
  dueAt: number;
}

/** Gives `dueAt` to the deletions that were queued since the last call. */
export async function scheduleNewDeletions(executor: SqlExecutor, dueAt: number): Promise<void> {
  await executor.query(
    `UPDATE photo_backup_deletions SET due_at = ? WHERE state <> 'confirmed' AND due_at IS NULL`,
    [dueAt],
  );
}

export async function postponeDeletions(executor: SqlExecutor, dueAt: number): Promise<void> {
  await executor.query(`UPDATE photo_backup_deletions SET due_at = ? WHERE state <> 'confirmed'`, [
    dueAt,
  ]);
}

export async function findNextDeletion(executor: SqlExecutor): Promise<BackupDeletion | null> {
  const [deletion] = await executor.query<BackupDeletion>(
    `SELECT photo_id AS photoId, due_at AS dueAt FROM photo_backup_deletions
     WHERE state <> 'confirmed' AND due_at IS NOT NULL ORDER BY due_at LIMIT 1`,
  );
  return deletion ?? null;
}

/** Returns false when the deletion was cancelled, in which case it must not be sent. */
export async function markDeletionSent(executor: SqlExecutor, photoId: string): Promise<boolean> {
  const rows = await executor.query(
    `UPDATE photo_backup_deletions SET state = 'sent' WHERE photo_id = ? RETURNING photo_id`,
    [photoId],
  );
  return rows.length > 0;
}

export async function markDeletionConfirmed(executor: SqlExecutor, photoId: string): Promise<void> {
  await executor.query(
    `UPDATE photo_backup_deletions SET state = 'confirmed' WHERE photo_id = ? AND state = 'sent'`,
    [photoId],
  );
}

/** Deletes every photo row and leaves the server copies. Earlier deletions stay queued. */
export async function deletePhotosKeepingBackups(transaction: SqlExecutor): Promise<void> {
  const rows = await transaction.query<{ id: string }>('DELETE FROM photos RETURNING id');
  await transaction.query(
    'DELETE FROM photo_backup_deletions WHERE photo_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(rows.map((row) => row.id))],
  );
}
