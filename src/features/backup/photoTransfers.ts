import { getApiErrorCode, type ApiErrorCode } from '@/api/errors';
import { markDeletionConfirmed, markDeletionSent, postponeDeletions } from '@/db/backupDeletions';
import type { Database } from '@/db/database';
import {
  findUpload,
  markUploaded,
  recordUploadFailure,
  requeueQuotaFailures,
  type PhotoUpload,
} from '@/db/photoUploads';
import { computeRetryTime, DELETION_RETRY_DELAY_MS } from '@/lib/photoBackup';
import type { Services } from '@/state/services';

export interface TransferContext extends Pick<
  Services,
  'clock' | 'photoBackupClient' | 'photoStorage'
> {
  database: Database;
  onFileRestored: (localUri: string) => void;
}

// These refuse the account and not the photo, so they use none of its retries.
const ACCOUNT_ERROR_CODES: (ApiErrorCode | null)[] = [
  'not_authenticated',
  'account_deleted',
  'pro_required',
];

/** Makes one attempt at a pending photo. Rejects with a failure that must not use a retry. */
export async function backUpPhoto(
  context: TransferContext,
  upload: PhotoUpload,
  isOnline: () => boolean,
): Promise<void> {
  const { database, photoBackupClient, photoStorage, clock } = context;
  try {
    const jpegBytes = await photoStorage.readPhoto(upload.localUri);
    // An imported photo has no file, but may have been uploaded after the export was made.
    if (!jpegBytes) return await downloadPhoto(context, upload);
    const handle = await photoBackupClient.uploadPhoto(upload.id, jpegBytes);
    await markUploaded(database, upload.id, handle);
  } catch (error) {
    const code = getApiErrorCode(error);
    if (!isOnline() || ACCOUNT_ERROR_CODES.includes(code)) throw error;
    const attemptCount = upload.attemptCount + 1;
    const isQuotaFull = code === 'photo_quota_exceeded';
    await recordUploadFailure(database, upload.id, {
      reason: isQuotaFull ? 'quota' : 'error',
      attemptCount,
      retryAt: isQuotaFull ? null : computeRetryTime(attemptCount, clock.getNow()),
    });
  }
}

/** Downloads a photo whose file is missing, unless the server is known not to have it. */
export async function restorePhoto(context: TransferContext, photoId: string): Promise<void> {
  const upload = await findUpload(context.database, photoId);
  if (!upload || upload.reason === 'missing') return;
  if (await context.photoStorage.resolveUri(upload.localUri, 'full')) return;
  await downloadPhoto(context, upload);
}

async function downloadPhoto(context: TransferContext, upload: PhotoUpload): Promise<void> {
  const { database, photoBackupClient, photoStorage } = context;
  try {
    const jpegBytes = await photoBackupClient.downloadPhoto(upload.id);
    // The file of a photo that was deleted during the download would never be cleaned up.
    if (!(await findUpload(database, upload.id))) return;
    await photoStorage.writePhoto(upload.localUri, jpegBytes);
    context.onFileRestored(upload.localUri);
    // The server's handle for a photo is its id.
    await markUploaded(database, upload.id, upload.id);
  } catch (error) {
    if (getApiErrorCode(error) !== 'not_found') throw error;
    await recordUploadFailure(database, upload.id, {
      reason: 'missing',
      attemptCount: upload.attemptCount + 1,
      retryAt: null,
    });
  }
}

export async function deleteServerCopy(context: TransferContext, photoId: string): Promise<void> {
  const { database, photoBackupClient, clock } = context;
  if (!(await markDeletionSent(database, photoId))) return;
  try {
    await photoBackupClient.deletePhoto(photoId);
  } catch {
    // Every deletion waits, so that a server outage costs one request per delay.
    await postponeDeletions(database, clock.getNow() + DELETION_RETRY_DELAY_MS);
    return;
  }
  await database.runTransaction(async (transaction) => {
    await markDeletionConfirmed(transaction, photoId);
    await requeueQuotaFailures(transaction);
  });
}
