import { ApiError } from '@/api/errors';
import type { PhotoBackupClient } from '@/api/photoBackupClient';

import type { StandInSettings } from '../standInSettings';

interface FakePhotoBackupClient extends PhotoBackupClient {
  /** The server copies, keyed by photo id. */
  files: Map<string, ArrayBuffer>;
}

export function createFakePhotoBackupClient(settings: StandInSettings): FakePhotoBackupClient {
  const files = new Map<string, ArrayBuffer>();

  function assertServerIsUp(): void {
    if (settings.backup === 'error') throw new ApiError('server_error');
  }

  return {
    files,
    async uploadPhoto(photoId, jpegBytes) {
      assertServerIsUp();
      if (settings.backup === 'full') throw new ApiError('photo_quota_exceeded');
      files.set(photoId, jpegBytes);
      return photoId;
    },
    async downloadPhoto(photoId) {
      assertServerIsUp();
      const jpegBytes = files.get(photoId);
      if (!jpegBytes) throw new ApiError('not_found');
      return jpegBytes;
    },
    async deletePhoto(photoId) {
      assertServerIsUp();
      files.delete(photoId);
    },
  };
}
