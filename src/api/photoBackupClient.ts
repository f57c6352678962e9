import { ApiError, type Schemas } from './errors';
import type { HttpClient } from './httpClient';

// Long enough for a full-size photo on a slow mobile connection.
const TRANSFER_TIMEOUT_MS = 60_000;

/** Each request rejects with an ApiError. */
export interface PhotoBackupClient {
  /** Creates or replaces the server copy, and returns its handle. */
  uploadPhoto(photoId: string, jpegBytes: ArrayBuffer): Promise<string>;
  /** Rejects with code 'not_found' when there is no server copy. */
  downloadPhoto(photoId: string): Promise<ArrayBuffer>;
  /** Succeeds when there is no server copy. */
  deletePhoto(photoId: string): Promise<void>;
}

/** Response bodies are checked, because a Wi-Fi sign-in page answers 200 too. */
export function createPhotoBackupClient(httpClient: HttpClient): PhotoBackupClient {
  return {
    async uploadPhoto(photoId, jpegBytes) {
      const backup = await httpClient.sendAuthenticated<Schemas['PhotoBackup']>({
        method: 'PUT',
        url: buildPhotoUrl(photoId),
        data: jpegBytes,
        headers: { 'Content-Type': 'image/jpeg' },
        timeoutMs: TRANSFER_TIMEOUT_MS,
      });
      if (typeof backup.handle !== 'string') throw new ApiError('unreachable');
      return backup.handle;
    },

    async downloadPhoto(photoId) {
      const bytes = await httpClient.sendAuthenticated<ArrayBuffer>({
        method: 'GET',
        url: buildPhotoUrl(photoId),
        responseType: 'arraybuffer',
        timeoutMs: TRANSFER_TIMEOUT_MS,
      });
      if (!hasJpegSignature(bytes)) throw new ApiError('unreachable');
      return bytes;
    },

    async deletePhoto(photoId) {
      await httpClient.sendAuthenticated({ method: 'DELETE', url: buildPhotoUrl(photoId) });
    },
  };
}

function buildPhotoUrl(photoId: string): string {
  return `/photos/${encodeURIComponent(photoId)}`;
}

function hasJpegSignature(bytes: ArrayBuffer): boolean {
  const [firstByte, secondByte] = new Uint8Array(bytes);
  return firstByte === 0xff && secondByte === 0xd8;
}
