import { useEffect, useEffectEvent, useState } from 'react';

import { queuePhotoFileDeletion } from '@/db/photoFileDeletions';
import { buildPhotoPath, type Photo } from '@/lib/bake';
import { createId } from '@/lib/ids';
import { MAX_PHOTO_COUNT } from '@/lib/limits';
import { useDatabase, useServices } from '@/state/appContext';

export type PhotoProblem = 'cameraDenied' | 'libraryDenied' | 'sourceFailed' | 'importFailed';

interface PhotoAttachmentOptions {
  /** The photos that the saved bake has. Their files are kept until the bake is saved without them. */
  storedPhotos: Photo[];
  getPhotos: () => Photo[];
  setPhotos: (photos: Photo[]) => void;
  persistDraft: () => Promise<void>;
  isDraftRestored: boolean;
}

export interface PhotoAttachments {
  problem: PhotoProblem | null;
  isImporting: boolean;
  /** Resolves to whether the camera may be opened. */
  requestCamera: () => Promise<boolean>;
  pickFromLibrary: () => Promise<void>;
  importPhotos: (sourceUris: string[]) => Promise<void>;
  removePhoto: (photo: Photo) => void;
  deleteUnsavedFiles: () => void;
}

/** Adds photos to a bake form and removes them, keeping their files in sync. */
export function usePhotoAttachments(options: PhotoAttachmentOptions): PhotoAttachments {
  const { storedPhotos, getPhotos, setPhotos, isDraftRestored } = options;
  const database = useDatabase();
  const { clock, photoSource, photoStorage } = useServices();
  const [problem, setProblem] = useState<PhotoProblem | null>(null);
  const [isImporting, setIsImporting] = useState(false);

  async function importPhoto(sourceUri: string): Promise<void> {
    const id = createId();
    const localUri = buildPhotoPath(id);
    // Saving the bake cancels the deletion, so a file is never orphaned when the app is killed.
    await queuePhotoFileDeletion(database, localUri);
    await photoStorage.importPhoto(sourceUri, localUri);
    const createdAt = new Date(clock.getNow()).toISOString();
    const photo: Photo = { id, localUri, remoteHandle: null, uploadState: 'pending', createdAt };
    setPhotos([...getPhotos(), photo]);
  }

  async function importPhotos(sourceUris: string[]): Promise<void> {
    setIsImporting(true);
    // One at a time: a decoded camera image takes tens of megabytes.
    for (const sourceUri of sourceUris) {
      if (getPhotos().length >= MAX_PHOTO_COUNT) break;
      await importPhoto(sourceUri).catch(() => setProblem('importFailed'));
    }
    setIsImporting(false);
  }

  async function requestCamera(): Promise<boolean> {
    try {
      const isGranted = await photoSource.requestCameraPermission();
      setProblem(isGranted ? null : 'cameraDenied');
      return isGranted;
    } catch {
      setProblem('sourceFailed');
      return false;
    }
  }

  async function pickFromLibrary(): Promise<void> {
    setProblem(null);
    // Android may destroy the activity behind the picker, and an untouched form has no draft yet.
    await options.persistDraft().catch(() => undefined);
    try {
      const selection = await photoSource.pickFromLibrary(MAX_PHOTO_COUNT - getPhotos().length);
      if (selection.status === 'denied') setProblem('libraryDenied');
      else await importPhotos(selection.uris);
    } catch {
      setProblem('sourceFailed');
    }
  }

  function deleteFileIfUnsaved(photo: Photo): void {
    if (storedPhotos.some(({ id }) => id === photo.id)) return;
    // After a failure the file is still queued for PhotoFileCleanup.
    photoStorage.deletePhoto(photo.localUri).catch(() => undefined);
  }

  function removePhoto(photo: Photo): void {
    setPhotos(getPhotos().filter(({ id }) => id !== photo.id));
    deleteFileIfUnsaved(photo);
  }

  const importPendingSelection = useEffectEvent(() =>
    photoSource.readPendingSelection().then(importPhotos, () => setProblem('sourceFailed')),
  );
  useEffect(() => {
    if (isDraftRestored) void importPendingSelection();
  }, [isDraftRestored]);

  return {
    problem,
    isImporting,
    requestCamera,
    pickFromLibrary,
    importPhotos,
    removePhoto,
    deleteUnsavedFiles: () => getPhotos().forEach(deleteFileIfUnsaved),
  };
}
