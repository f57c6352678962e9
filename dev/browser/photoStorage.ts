import { computeResizeFactor, type PhotoSize, type PhotoStorage } from '@/services/photoStorage';

import { assertDiskHasSpace } from '../fakes/photoStorage';
import type { StandInSettings } from '../standInSettings';

const CACHE_NAME = 'photos';
const PHOTO_SIZES: PhotoSize[] = ['full', 'thumbnail'];

async function encodeJpeg(source: Blob, size: PhotoSize): Promise<Blob> {
  const bitmap = await createImageBitmap(source);
  const scale = computeResizeFactor(bitmap, size);
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg' });
}

async function findFile(localUri: string, size: PhotoSize): Promise<Response | undefined> {
  return (await caches.open(CACHE_NAME)).match(`/${size}/${localUri}`);
}

/** Keeps photos in the browser's Cache Storage, since expo-file-system has no browser build. */
export function createBrowserPhotoStorage(settings: StandInSettings): PhotoStorage {
  async function storePhoto(source: Blob, localUri: string): Promise<void> {
    assertDiskHasSpace(settings);
    const cache = await caches.open(CACHE_NAME);
    for (const size of PHOTO_SIZES) {
      await cache.put(`/${size}/${localUri}`, new Response(await encodeJpeg(source, size)));
    }
  }

  return {
    importPhoto: async (sourceUri, localUri) =>
      storePhoto(await (await fetch(sourceUri)).blob(), localUri),
    writePhoto: (localUri, jpegBytes) => storePhoto(new Blob([jpegBytes]), localUri),
    readPhoto: async (localUri) => (await findFile(localUri, 'full'))?.arrayBuffer() ?? null,
    async resolveUri(localUri, size) {
      const response = await findFile(localUri, size);
      return response ? URL.createObjectURL(await response.blob()) : null;
    },
    async deletePhoto(localUri) {
      const cache = await caches.open(CACHE_NAME);
      await Promise.all(PHOTO_SIZES.map((size) => cache.delete(`/${size}/${localUri}`)));
    },
    deleteAllPhotos: async () => void (await caches.delete(CACHE_NAME)),
  };
}
