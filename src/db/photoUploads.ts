import type { UploadFailureReason } from '@/lib/photoBackup';

import type { Database, SqlExecutor } from './database';

export interface PhotoUpload {
  id: string;
  localUri: string;
  /** The number of failed attempts so far. */
  attemptCount: number;
  reason: UploadFailureReason | null;
  retryAt: number | null;
}

interface UploadFailure {
  reason: UploadFailureReason;
  attemptCount: number;
  /** Null marks the photo as failed. */
  retryAt: number | null;
}

const SELECT_UPLOADS = `
  SELECT id, local_uri AS localUri, coalesce(attempt_count, 0) AS attemptCount, reason,
    retry_at AS retryAt
  FROM photos LEFT JOIN photo_upload_failures ON photo_id = id`;

export async function findUpload(
  executor: SqlExecutor,
  photoId: string,
): Promise<PhotoUpload | null> {
  const [upload] = await executor.query<PhotoUpload>(`${SELECT_UPLOADS} WHERE id = ?`, [photoId]);
  return upload ?? null;
}

/** Returns the oldest pending photo, whether or not its retry is due. */
export async function findNextUpload(executor: SqlExecutor): Promise<PhotoUpload | null> {
  const [upload] = await executor.query<PhotoUpload>(
    `${SELECT_UPLOADS} WHERE upload_state = 'pending' ORDER BY created_at, id LIMIT 1`,
  );
  return upload ?? null;
}

export function markUploaded(database: Database, photoId: string, handle: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.query(
      `UPDATE photos SET upload_state = 'uploaded', remote_handle = ? WHERE id = ?`,
      [handle, photoId],
    );
    await transaction.query('DELETE FROM photo_upload_failures WHERE photo_id = ?', [photoId]);
  });
}

/** Does nothing for a photo that has been deleted. */
export function recordUploadFailure(
  database: Database,
  photoId: string,
  { reason, attemptCount, retryAt }: UploadFailure,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.query(
      'UPDATE photos SET upload_state = ?, remote_handle = NULL WHERE id = ?',
      [retryAt === null ? 'failed' : 'pending', photoId],
    );
    await transaction.query(
      `INSERT OR REPLACE INTO photo_upload_failures (photo_id, reason, attempt_count, retry_at)
       SELECT id, ?, ?, ? FROM photos WHERE id = ?`,
      [reason, attemptCount, retryAt, photoId],
    );
  });
}

/** Requeues the failed photos of one bake, or of the whole journal when `bakeId` is null. */
export function requeueFailedUploads(database: Database, bakeId: string | null): Promise<void> {
  const condition = `upload_state = 'failed' AND bake_id = coalesce(?, bake_id)`;
  return database.runTransaction(async (transaction) => {
    await transaction.query(
      `DELETE FROM photo_upload_failures
       WHERE photo_id IN (SELECT id FROM photos WHERE ${condition})`,
      [bakeId],
    );
    await transaction.query(`UPDATE photos SET upload_state = 'pending' WHERE ${condition}`, [
      bakeId,
    ]);
    // A quota failure in any bake holds the whole queue.
    await requeueQuotaFailures(transaction);
  });
}

export async function requeueQuotaFailures(transaction: SqlExecutor): Promise<void> {
  await transaction.query(
    `UPDATE photos SET upload_state = 'pending'
     WHERE id IN (SELECT photo_id FROM photo_upload_failures WHERE reason = 'quota')`,
  );
  await transaction.query(`DELETE FROM photo_upload_failures WHERE reason = 'quota'`);
}
