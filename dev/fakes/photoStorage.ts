import type { PhotoStorage } from '@/services/photoStorage';

import type { StandInSettings } from '../standInSettings';

interface MemoryPhotoStorage extends PhotoStorage {
  /** Keyed by localUri. An imported photo's bytes are the text of its source URI. */
  files: Map<string, ArrayBuffer>;
}

export function assertDiskHasSpace(settings: StandInSettings): void {
  if (settings.disk === 'full') throw new Error('ENOSPC: no space left on device');
}

export function createMemoryPhotoStorage(settings: StandInSettings): MemoryPhotoStorage {
  const files = new Map<string, ArrayBuffer>();

  async function writePhoto(localUri: string, jpegBytes: ArrayBuffer): Promise<void> {
    assertDiskHasSpace(settings);
    files.set(localUri, jpegBytes);
  }

  return {
    files,
    writePhoto,
    importPhoto: (sourceUri, localUri) =>
      writePhoto(localUri, new TextEncoder().encode(sourceUri).buffer),
    resolveUri: async (localUri, size) =>
      files.has(localUri) ? `memory://${size}/${localUri}` : null,
    readPhoto: async (localUri) => files.get(localUri) ?? null,
    deletePhoto: async (localUri) => void files.delete(localUri),
    deleteAllPhotos: async () => files.clear(),
  };
}
