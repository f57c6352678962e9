export type PhotoSize = 'full' | 'thumbnail';

const MAX_EDGE_PIXELS: Record<PhotoSize, number> = { full: 2048, thumbnail: 480 };

/** Returns the factor that fits `image` within `size`. An image is never enlarged. */
export function computeResizeFactor(
  image: { width: number; height: number },
  size: PhotoSize,
): number {
  return Math.min(1, MAX_EDGE_PIXELS[size] / Math.max(image.width, image.height));
}

/** Photo files, addressed by `Photo.localUri`. Each photo is a JPEG and its thumbnail. */
export interface PhotoStorage {
  /** Re-encodes a camera or library image as an upright JPEG with no metadata, and stores it. */
  importPhoto(sourceUri: string, localUri: string): Promise<void>;
  /** Returns a URI that an image view can load, or null when the file is missing. */
  resolveUri(localUri: string, size: PhotoSize): Promise<string | null>;
  /** Returns the full-size JPEG, or null when the file is missing. */
  readPhoto(localUri: string): Promise<ArrayBuffer | null>;
  /** Stores a downloaded full-size JPEG and makes its thumbnail. */
  writePhoto(localUri: string, jpegBytes: ArrayBuffer): Promise<void>;
  /** Succeeds when the file is already missing. */
  deletePhoto(localUri: string): Promise<void>;
  deleteAllPhotos(): Promise<void>;
}
