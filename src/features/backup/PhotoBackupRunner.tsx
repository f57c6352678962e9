import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useDatabase, useServices } from '@/state/appContext';
import { useCustomerId, useIsPro } from '@/state/entitlement';
import { reloadScope, useDatabaseQuery } from '@/state/queries';
import { useServerAccess } from '@/state/serverAccess';
import { useForegroundEffect } from '@/state/useForegroundEffect';

import { createBackupWorker, type BackupWorker } from './backupWorker';
import { downloadRequestStore } from './downloadRequests';

/** Runs the backup worker for as long as the app is open. */
export function PhotoBackupRunner(): null {
  const queryClient = useQueryClient();
  const worker = useBackupWorker();
  const customerId = useCustomerId();
  const serverAccess = useServerAccess();
  const isOnline = serverAccess !== 'offline';
  const canUpload = useIsPro() && serverAccess === 'available';

  useEffect(() => {
    if (!isOnline || customerId === null) return;
    worker.setConnection({ customerId, canUpload });
    return () => worker.setConnection(null);
  }, [worker, isOnline, customerId, canUpload]);

  useEffect(() => downloadRequestStore.subscribe(worker.wake), [worker]);
  useForegroundEffect(worker.resume);

  // A query in the 'journal' scope runs again after each write that can add or delete a photo.
  useDatabaseQuery(['journal', 'backupTrigger'], async () => {
    reloadScope(queryClient, 'backup');
    worker.wake();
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
