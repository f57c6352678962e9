import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useDatabase, useServices } from '@/state/appContext';
import { useCustomerId, useIsPro } from '@/state/entitlement';
import { reloadScope, useDatabaseQuery } from '@/state/queries';
import { useHasPendingPurchase } from '@/state/serverAccess';
import { useForegroundEffect } from '@/state/useForegroundEffect';

import { createBackupWorker, type BackupWorker } from './backupWorker';
import { downloadRequestStore } from './downloadRequests';

/** Runs the backup worker for as long as the app is open. */
export function PhotoBackupRunner(): null {
  const queryClient = useQueryClient();
  const { networkMonitor } = useServices();
  const worker = useBackupWorker();
  const customerId = useCustomerId();
  const hasPendingPurchase = useHasPendingPurchase();
  const canUpload = useIsPro() && !hasPendingPurchase;

  useEffect(() => {
    if (customerId === null) return;
    // Not useIsOnline, which assumes a connection until the system has reported.
    const unsubscribe = networkMonitor.subscribe((isOnline) =>
      worker.setConnection(isOnline ? { customerId, canUpload } : null),
    );
    return () => {
      unsubscribe();
      worker.setConnection(null);
    };
  }, [worker, networkMonitor, customerId, canUpload]);

  useEffect(() => downloadRequestStore.subscribe(worker.processQueues), [worker]);
  useForegroundEffect(worker.retryAndProcessQueues);

  // A query in the 'journal' scope runs again after each write that can add or delete a photo.
  useDatabaseQuery(['journal', 'backupTrigger'], async () => {
    reloadScope(queryClient, 'backup');
    worker.processQueues();
    return null;
  });

  return null;
}

function useBackupWorker(): BackupWorker {
  const services = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();

  function reloadPhoto(localUri: string): void {
    void queryClient.invalidateQueries({ queryKey: ['photoFiles', localUri] });
  }

  const [worker] = useState(() =>
    createBackupWorker({ ...services, database, onFileRestored: reloadPhoto }, () =>
      reloadScope(queryClient, 'backup'),
    ),
  );
  return worker;
}
