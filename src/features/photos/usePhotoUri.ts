import { useQuery } from '@tanstack/react-query';

import type { Photo } from '@/lib/bake';
import type { PhotoSize } from '@/services/photoStorage';
import { useServices } from '@/state/appContext';

export type PhotoReference = Pick<Photo, 'id' | 'localUri'>;

/** Returns undefined while loading, and null when there is no photo or its file is missing. */
export function usePhotoUri(
  photo: PhotoReference | undefined,
  size: PhotoSize,
): string | null | undefined {
  const { photoStorage } = useServices();
  const query = useQuery({
    queryKey: ['photoFiles', photo?.localUri, size],
    queryFn: () => (photo ? photoStorage.resolveUri(photo.localUri, size) : null),
    enabled: photo !== undefined,
  });
  return photo === undefined || query.isError ? null : query.data;
}
