import type { SqlExecutor } from './database';

/** Inserting a photo row with the same `localUri` cancels the deletion. */
export async function queuePhotoFileDeletion(
  executor: SqlExecutor,
  localUri: string,
): Promise<void> {
  await executor.query('INSERT INTO photo_file_deletions VALUES (?) ON CONFLICT DO NOTHING', [
    localUri,
  ]);
}

/** Returns the queued files that no draft refers to. */
export async function listDeletablePhotoFiles(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.query<{ localUri: string }>(
    `SELECT local_uri AS localUri FROM photo_file_deletions
     WHERE NOT EXISTS (SELECT 1 FROM drafts WHERE instr(form_values, local_uri))`,
  );
  return rows.map((row) => row.localUri);
}

export async function dequeuePhotoFileDeletion(
  executor: SqlExecutor,
  localUri: string,
): Promise<void> {
  await executor.query('DELETE FROM photo_file_deletions WHERE local_uri = ?', [localUri]);
}
