import { countPhotos, type BackupProgress } from '@/lib/photoBackup';
import type { ServerAccess } from '@/state/serverAccess';

export type BackupStatus =
  | { kind: 'locked' | 'lapsed' | 'unregistered' | 'signedOut' | 'empty' | 'full' }
  | { kind: 'offline' | 'uploading' | 'failed' | 'missing' | 'complete'; photoCount: number };

/** Returns the highest-priority status that applies to `progress`. */
export function selectBackupStatus(
  progress: BackupProgress,
  isPro: boolean,
  serverAccess: ServerAccess,
): BackupStatus {
  const { uploadedCount, pendingCount, failedCount, missingCount } = progress;
  if (!isPro) return { kind: uploadedCount > 0 ? 'lapsed' : 'locked' };
  if (serverAccess === 'unregistered' || serverAccess === 'signedOut')
    return { kind: serverAccess };
  if (countPhotos(progress) === 0) return { kind: 'empty' };
  if (progress.isQuotaFull && pendingCount + failedCount > 0) return { kind: 'full' };
  if (failedCount > 0) return { kind: 'failed', photoCount: failedCount };
  if (pendingCount > 0) {
    return { kind: serverAccess === 'offline' ? 'offline' : 'uploading', photoCount: pendingCount };
  }
  if (missingCount > 0) return { kind: 'missing', photoCount: missingCount };
  return { kind: 'complete', photoCount: uploadedCount };
}
