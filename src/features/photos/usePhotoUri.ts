import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { requestPhotoDownload } from '@/features/backup/downloadRequests';
import type { Photo } from '@/lib/bake';
import type { PhotoSize, PhotoStorage } from '@/services/photoStorage';
import { useServices } from '@/state/appContext';

export type PhotoReference = Pick<Photo, 'id' | 'localUri'>;

/**
 * Returns undefined while loading, and null when there is no photo or its file is missing. A
 * missing file is requested from the backup, and its URI follows if it arrives.
 */
export function usePhotoUri(
  photo: PhotoReference | undefined,
  size: PhotoSize,
): string | null | undefined {
  const { photoStorage } = useServices();
  const query = useQuery({
    queryKey: ['photoFiles', photo?.localUri, size],
    queryFn: () => (photo ? resolvePhotoUri(photoStorage, photo.localUri, size) : null),
    enabled: photo !== undefined,
  });

  const missingPhotoId = query.data === null ? photo?.id : undefined;
  useEffect(() => {
    if (missingPhotoId === undefined) return undefined;
    return requestPhotoDownload(missingPhotoId);
  }, [missingPhotoId]);

  return photo === undefined || query.isError ? null : query.data;
}

/** The full-size file stands in for a missing thumbnail. */
async function resolvePhotoUri(
  photoStorage: PhotoStorage,
  localUri: string,
  size: PhotoSize,
): Promise<string | null> {
  const uri = await photoStorage.resolveUri(localUri, size);
  return uri === null && size === 'thumbnail' ? photoStorage.resolveUri(localUri, 'full') : uri;
}
