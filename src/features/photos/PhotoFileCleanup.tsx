import { useEffect } from 'react';

import { deleteDraftsOfDeletedBakes } from '@/db/bakeDrafts';
import type { Database } from '@/db/database';
import { dequeuePhotoFileDeletion, listDeletablePhotoFiles } from '@/db/photoFileDeletions';
import type { PhotoStorage } from '@/services/photoStorage';
import { useDatabase, useServices } from '@/state/appContext';

async function deleteQueuedPhotoFiles(
  database: Database,
  photoStorage: PhotoStorage,
): Promise<void> {
  const localUris = await database.runTransaction(async (transaction) => {
    await deleteDraftsOfDeletedBakes(transaction);
    return listDeletablePhotoFiles(transaction);
  });
  // Each file is independent: one that fails stays queued for the next launch.
  await Promise.allSettled(
    localUris.map(async (localUri) => {
      await photoStorage.deletePhoto(localUri);
      await dequeuePhotoFileDeletion(database, localUri);
    }),
  );
}

/** Deletes unreferenced photo files at launch, when no Undo can still need them. */
export function PhotoFileCleanup(): null {
  const database = useDatabase();
  const { photoStorage } = useServices();
  useEffect(() => {
    // The queue is unchanged after a failure, so the next launch retries.
    deleteQueuedPhotoFiles(database, photoStorage).catch(() => undefined);
  }, [database, photoStorage]);
  return null;
}
