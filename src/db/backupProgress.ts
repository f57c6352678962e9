import type { BackupCounts, BackupProgress } from '@/lib/photoBackup';

import type { SqlExecutor } from './database';

const NO_PHOTOS: BackupCounts = {
  uploadedCount: 0,
  pendingCount: 0,
  failedCount: 0,
  missingCount: 0,
};

/** Returns the progress of one bake, or of the whole journal when `bakeId` is null. */
export async function readBackupProgress(
  executor: SqlExecutor,
  bakeId: string | null,
): Promise<BackupProgress> {
  const [counts] = await (bakeId === null
    ? countJournalPhotos(executor)
    : countBakePhotos(executor, bakeId));
  return { ...(counts ?? NO_PHOTOS), isQuotaFull: await hasQuotaFailure(executor) };
}

export async function hasQuotaFailure(executor: SqlExecutor): Promise<boolean> {
  const rows = await executor.query(
    `SELECT 1 FROM photo_upload_failures WHERE reason = 'quota' LIMIT 1`,
  );
  return rows.length > 0;
}

function countJournalPhotos(executor: SqlExecutor): Promise<BackupCounts[]> {
  return executor.query<BackupCounts>(
    `SELECT
       (SELECT photo_count FROM photo_totals WHERE upload_state = 'uploaded') AS uploadedCount,
       (SELECT photo_count FROM photo_totals WHERE upload_state = 'pending') AS pendingCount,
       (SELECT photo_count FROM photo_totals WHERE upload_state = 'failed') - count(*)
         AS failedCount,
       count(*) AS missingCount
     FROM photo_upload_failures WHERE reason = 'missing'`,
  );
}

function countBakePhotos(executor: SqlExecutor, bakeId: string): Promise<BackupCounts[]> {
  return executor.query<BackupCounts>(
    `SELECT
       count(*) FILTER (WHERE upload_state = 'uploaded') AS uploadedCount,
       count(*) FILTER (WHERE upload_state = 'pending') AS pendingCount,
       count(*) FILTER (WHERE upload_state = 'failed' AND reason IS NOT 'missing') AS failedCount,
       count(*) FILTER (WHERE reason = 'missing') AS missingCount
     FROM photos LEFT JOIN photo_upload_failures ON photo_id = id WHERE bake_id = ?`,
    [bakeId],
  );
}
