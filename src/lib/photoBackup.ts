/** 'missing' is a photo that is neither on the phone nor on the server. */
export type UploadFailureReason = 'error' | 'quota' | 'missing';

/** Each photo is in exactly one count. */
export interface BackupProgress {
  uploadedCount: number;
  pendingCount: number;
  failedCount: number;
  missingCount: number;
  isQuotaFull: boolean;
}

const UPLOAD_RETRY_DELAYS_MS = [3_000, 15_000, 60_000];
const MAX_DELAY_MS = 60_000;

/** Longer than the Undo notice of a deleted bake. */
export const DELETION_DELAY_MS = 12_000;
export const DELETION_RETRY_DELAY_MS = MAX_DELAY_MS;

/** Returns when to retry after `attemptCount` failed attempts, or null when no retry is left. */
export function computeRetryTime(attemptCount: number, now: number): number | null {
  const delayMs = UPLOAD_RETRY_DELAYS_MS[attemptCount - 1];
  return delayMs === undefined ? null : now + delayMs;
}

/** A `dueAt` beyond the longest delay means that the clock was set back, and counts as due. */
export function computeRemainingDelay(dueAt: number | null, now: number): number {
  const delayMs = (dueAt ?? now) - now;
  return delayMs > 0 && delayMs <= MAX_DELAY_MS ? delayMs : 0;
}

export function countPhotos(progress: BackupProgress): number {
  const { uploadedCount, pendingCount, failedCount, missingCount } = progress;
  return uploadedCount + pendingCount + failedCount + missingCount;
}
