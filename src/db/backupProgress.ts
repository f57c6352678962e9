import type { BackupProgress } from '@/lib/photoBackup';

import type { SqlExecutor } from './database';
import { queryDocuments, toJsonBoolean } from './jsonRows';

const HAS_QUOTA_FAILURE = `EXISTS (SELECT 1 FROM photo_upload_failures WHERE reason = 'quota')`;

const JOURNAL_PROGRESS_QUERY = `
  SELECT json_object(
    'uploadedCount', (SELECT photo_count FROM photo_totals WHERE upload_state = 'uploaded'),
    'pendingCount', (SELECT photo_count FROM photo_totals WHERE upload_state = 'pending'),
    'failedCount', (SELECT photo_count FROM photo_totals WHERE upload_state = 'failed') - count(*),
    'missingCount', count(*),
    'isQuotaFull', ${toJsonBoolean(HAS_QUOTA_FAILURE)}
  ) AS document
  FROM photo_upload_failures WHERE reason = 'missing'`;

const BAKE_PROGRESS_QUERY = `
  SELECT json_object(
    'uploadedCount', count(*) FILTER (WHERE upload_state = 'uploaded'),
    'pendingCount', count(*) FILTER (WHERE upload_state = 'pending'),
    'failedCount', count(*) FILTER (WHERE upload_state = 'failed' AND reason IS NOT 'missing'),
    'missingCount', count(*) FILTER (WHERE reason = 'missing'),
    'isQuotaFull', ${toJsonBoolean(HAS_QUOTA_FAILURE)}
  ) AS document
  FROM photos LEFT JOIN photo_upload_failures ON photo_id = id WHERE bake_id = ?`;

/** Returns the progress of one bake, or of the whole journal when `bakeId` is null. */
export async function readBackupProgress(
  executor: SqlExecutor,
  bakeId: string | null,
): Promise<BackupProgress> {
  const [progress] = await (bakeId === null
    ? queryDocuments<BackupProgress>(executor, JOURNAL_PROGRESS_QUERY)
    : queryDocuments<BackupProgress>(executor, BAKE_PROGRESS_QUERY, [bakeId]));
  if (!progress) throw new Error('The backup progress query returned no row');
  return progress;
}

export async function hasQuotaFailure(executor: SqlExecutor): Promise<boolean> {
  return (await executor.query(`SELECT 1 WHERE ${HAS_QUOTA_FAILURE}`)).length > 0;
}

export async function listUploadedPhotoUris(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.query<{ localUri: string }>(
    `SELECT local_uri AS localUri FROM photos WHERE upload_state = 'uploaded'`,
  );
  return rows.map((row) => row.localUri);
}
