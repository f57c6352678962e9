import { linkBackupAccount } from '@/db/backupAccount';
import { findNextDeletion, scheduleNewDeletions } from '@/db/backupDeletions';
import { hasQuotaFailure } from '@/db/backupProgress';
import { findNextUpload } from '@/db/photoUploads';
import { computeRemainingDelay, DELETION_DELAY_MS } from '@/lib/photoBackup';

import { completeDownloadRequests, downloadRequestStore } from './downloadRequests';
import {
  backUpPhoto,
  deleteServerCopy,
  restorePhoto,
  type TransferContext,
} from './photoTransfers';

export interface BackupConnection {
  customerId: string;
  /** Downloads and deletions do not need Pro. */
  canUpload: boolean;
}

export interface BackupWorker {
  /** Null, for offline or no server session, stops the worker after its current request. */
  setConnection(connection: BackupConnection | null): void;
  /** Checks the queues for new work. */
  processQueues(): void;
  /** Like `processQueues`, and also gives each failed download one more attempt. */
  retryAndProcessQueues(): void;
}

interface BackupTask {
  delayMs: number;
  run: () => Promise<void>;
}

/** Sends one request at a time, so that two requests for the same photo never overlap. */
export function createBackupWorker(context: TransferContext, onProgress: () => void): BackupWorker {
  const { database, clock } = context;
  const failedDownloadIds = new Set<string>();
  let connection: BackupConnection | null = null;
  let isRunning = false;
  let isRunPending = false;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function findDownloadTask(): BackupTask | null {
    const { requests } = downloadRequestStore.getState();
    const request = requests.find(({ photoId }) => !failedDownloadIds.has(photoId));
    if (!request) return null;
    const { photoId } = request;
    return {
      delayMs: 0,
      run: () =>
        restorePhoto(context, photoId).then(
          () => completeDownloadRequests(photoId),
          () => void failedDownloadIds.add(photoId),
        ),
    };
  }

  async function findDeletionTask(): Promise<BackupTask | null> {
    await scheduleNewDeletions(database, clock.getNow() + DELETION_DELAY_MS);
    const deletion = await findNextDeletion(database);
    if (!deletion) return null;
    return {
      delayMs: computeRemainingDelay(deletion.dueAt, clock.getNow()),
      run: () => deleteServerCopy(context, deletion.photoId),
    };
  }

  /** The whole queue waits for a retry, so that a server outage does not fail every photo. */
  async function findUploadTask(): Promise<BackupTask | null> {
    if (!connection?.canUpload || (await hasQuotaFailure(database))) return null;
    const upload = await findNextUpload(database);
    if (!upload) return null;
    return {
      delayMs: computeRemainingDelay(upload.retryAt, clock.getNow()),
      run: () => backUpPhoto(context, upload, () => connection !== null),
    };
  }

  async function findNextTask(): Promise<BackupTask | null> {
    const download = findDownloadTask();
    if (download) return download;
    const deletion = await findDeletionTask();
    const upload = await findUploadTask();
    if (!deletion || !upload) return deletion ?? upload;
    return deletion.delayMs <= upload.delayMs ? deletion : upload;
  }

  async function runDueTasks(): Promise<void> {
    const startingConnection = connection;
    if (!startingConnection) return;
    if (await linkBackupAccount(database, startingConnection.customerId)) onProgress();

    for (let task = await findNextTask(); task; task = await findNextTask()) {
      if (connection !== startingConnection) return;
      if (task.delayMs > 0) {
        timeoutId = setTimeout(processQueues, task.delayMs);
        return;
      }
      await task.run();
      onProgress();
    }
  }

  async function runUntilIdle(): Promise<void> {
    isRunning = true;
    while (isRunPending) {
      isRunPending = false;
      clearTimeout(timeoutId);
      // The queues are in the database, so the next run repeats a task that was interrupted.
      await runDueTasks().catch(() => undefined);
    }
    isRunning = false;
  }

  function processQueues(): void {
    isRunPending = true;
    if (!isRunning) void runUntilIdle();
  }

  function retryAndProcessQueues(): void {
    failedDownloadIds.clear();
    processQueues();
  }

  return {
    setConnection(newConnection) {
      connection = newConnection;
      retryAndProcessQueues();
    },
    processQueues,
    retryAndProcessQueues,
  };
}
