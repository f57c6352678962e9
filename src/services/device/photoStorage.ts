import { Directory, File, Paths } from 'expo-file-system';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

import { computeResizeFactor, type PhotoSize, type PhotoStorage } from '../photoStorage';

const JPEG_QUALITY = 0.82;

function getPhotoFile(localUri: string, size: PhotoSize): File {
  const path = size === 'full' ? localUri : localUri.replace(/\.jpg$/, '.thumbnail.jpg');
  return new File(Paths.document, path);
}

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

async function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/**
 * The manipulator applies EXIF rotation when it decodes, and writes no metadata. Decoded images
 * are released at once, because each holds tens of megabytes that the garbage collector cannot see.
 */
async function encodeJpeg(sourceUri: string, localUri: string, size: PhotoSize): Promise<void> {
  const source = await renderImage(ImageManipulator.manipulate(sourceUri));
  let resized: ImageRef | undefined;
  try {
    const scale = computeResizeFactor(source, size);
    const width = Math.max(1, Math.round(source.width * scale));
    resized = await renderImage(ImageManipulator.manipulate(source).resize({ width }));
    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    await new File(uri).move(getPhotoFile(localUri, size), { overwrite: true });
  } finally {
    resized?.release();
    source.release();
  }
}

function deletePhotoFiles(localUri: string): void {
  for (const file of [getPhotoFile(localUri, 'full'), getPhotoFile(localUri, 'thumbnail')]) {
    if (file.exists) file.delete();
  }
}

/** Runs `writeFullSize`, then makes the thumbnail. A failure of either leaves no file. */
async function storePhoto(localUri: string, writeFullSize: () => Promise<void>): Promise<void> {
  getPhotoDirectory().create({ idempotent: true });
  try {
    await writeFullSize();
    await encodeJpeg(getPhotoFile(localUri, 'full').uri, localUri, 'thumbnail');
  } catch (error) {
    deletePhotoFiles(localUri);
    throw error;
  }
}

export const devicePhotoStorage: PhotoStorage = {
  importPhoto: (sourceUri, localUri) =>
    storePhoto(localUri, () => encodeJpeg(sourceUri, localUri, 'full')),

  writePhoto: (localUri, jpegBytes) =>
    storePhoto(localUri, async () =>
      getPhotoFile(localUri, 'full').write(new Uint8Array(jpegBytes)),
    ),

  async resolveUri(localUri, size) {
    const file = getPhotoFile(localUri, size);
    return file.exists ? file.uri : null;
  },

  async readPhoto(localUri) {
    const file = getPhotoFile(localUri, 'full');
    return file.exists ? file.arrayBuffer() : null;
  },

  async deletePhoto(localUri) {
    deletePhotoFiles(localUri);
  },

  async deleteAllPhotos() {
    const directory = getPhotoDirectory();
    if (directory.exists) directory.delete();
  },
};
