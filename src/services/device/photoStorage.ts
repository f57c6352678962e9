import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { PhotoSize, PhotoStorage } from '../photoStorage';

const MAX_EDGE_PIXELS: Record<PhotoSize, number> = { full: 2048, thumbnail: 480 };
const JPEG_QUALITY = 0.82;

function getPhotoFile(localUri: string, size: PhotoSize): File {
  const path = size === 'full' ? localUri : localUri.replace(/\.jpg$/, '.thumbnail.jpg');
  return new File(Paths.document, path);
}

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

async function encodeJpeg(sourceUri: string, localUri: string, size: PhotoSize): Promise<void> {
  const source = await ImageManipulator.manipulate(sourceUri).renderAsync();
  const scale = Math.min(1, MAX_EDGE_PIXELS[size] / Math.max(source.width, source.height));
  const resized = await ImageManipulator.manipulate(source)
    .resize({ width: Math.round(source.width * scale) })
    .renderAsync();
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  await new File(uri).move(getPhotoFile(localUri, size), { overwrite: true });
}

export const devicePhotoStorage: PhotoStorage = {
  async importPhoto(sourceUri, localUri) {
    getPhotoDirectory().create({ idempotent: true });
    await encodeJpeg(sourceUri, localUri, 'full');
    await encodeJpeg(getPhotoFile(localUri, 'full').uri, localUri, 'thumbnail');
  },

  async resolveUri(localUri, size) {
    const file = getPhotoFile(localUri, size);
    return file.exists ? file.uri : null;
  },

  async readPhoto(localUri) {
    const file = getPhotoFile(localUri, 'full');
    return file.exists ? file.arrayBuffer() : null;
  },

  async writePhoto(localUri, jpegBytes) {
    getPhotoDirectory().create({ idempotent: true });
    const file = getPhotoFile(localUri, 'full');
    file.write(new Uint8Array(jpegBytes));
    await encodeJpeg(file.uri, localUri, 'thumbnail');
  },

  async deletePhoto(localUri) {
    for (const file of [getPhotoFile(localUri, 'full'), getPhotoFile(localUri, 'thumbnail')]) {
      if (file.exists) file.delete();
    }
  },

  async deleteAllPhotos() {
    const directory = getPhotoDirectory();
    if (directory.exists) directory.delete();
  },
};
