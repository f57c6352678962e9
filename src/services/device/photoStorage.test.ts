import { devicePhotoStorage as storage } from './photoStorage';

const LOCAL_URI = 'photos/loaf.jpg';
const SOURCE_URI = 'file:///cache/IMG_1.heic';
const FULL_URI = 'file:///documents/photos/loaf.jpg';
const THUMBNAIL_URI = 'file:///documents/photos/loaf.thumbnail.jpg';

// Each file holds a description of its image.
const mockFiles = new Map();
const mockPaths = { document: '' };
const mockNative = { liveObjectCount: 0, remainingSaveCount: Infinity };

jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    listUris() {
      return [...mockFiles.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
    }
    get exists() {
      return this.listUris().length > 0;
    }
    create() {}
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      this.listUris().forEach((uri) => mockFiles.delete(uri));
    }
    write(bytes) {
      mockFiles.set(this.uri, { width: 2048, height: 1536, bytes });
    }
    async arrayBuffer() {
      return mockFiles.get(this.uri).bytes.buffer;
    }
    async move(destination) {
      mockFiles.set(destination.uri, mockFiles.get(this.uri));
      mockFiles.delete(this.uri);
    }
  }
  return {
    File: Entry,
    Directory: Entry,
    get Paths() {
      return mockPaths;
    },
  };
});

jest.mock('expo-image-manipulator', () => {
  function allocateObject(members) {
    mockNative.liveObjectCount += 1;
    return { ...members, release: () => void (mockNative.liveObjectCount -= 1) };
  }
  function createImage({ width, height }) {
    async function saveAsync({ format }) {
      if (mockNative.remainingSaveCount-- <= 0) throw new Error('No space left on device');
      mockFiles.set('file:///cache/output', { width, height, format });
      return { uri: 'file:///cache/output' };
    }
    return allocateObject({ width, height, saveAsync });
  }
  function manipulate(source) {
    let size = typeof source === 'string' ? mockFiles.get(source) : source;
    const context = allocateObject({
      renderAsync: async () => createImage(size),
      resize({ width }) {
        size = { width, height: (size.height * width) / size.width };
        return context;
      },
    });
    return context;
  }
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});

beforeEach(() => {
  mockFiles.clear();
  mockFiles.set(SOURCE_URI, { width: 3024, height: 4032, format: 'heic' });
  mockPaths.document = 'file:///documents';
  Object.assign(mockNative, { liveObjectCount: 0, remainingSaveCount: Infinity });
});

test('a HEIC portrait is stored as a 2048 px JPEG and a 480 px thumbnail', async () => {
  await storage.importPhoto(SOURCE_URI, LOCAL_URI);

  expect(mockFiles.get(FULL_URI)).toEqual({ width: 1536, height: 2048, format: 'jpeg' });
  expect(mockFiles.get(THUMBNAIL_URI)).toEqual({ width: 360, height: 480, format: 'jpeg' });
});

test('a small image is not enlarged', async () => {
  mockFiles.set(SOURCE_URI, { width: 800, height: 600 });
  await storage.importPhoto(SOURCE_URI, LOCAL_URI);

  expect(mockFiles.get(FULL_URI)).toMatchObject({ width: 800, height: 600 });
});

test('an import releases every native image', async () => {
  await storage.importPhoto(SOURCE_URI, LOCAL_URI);

  expect(mockNative.liveObjectCount).toBe(0);
});

test('a disk that fills before the thumbnail leaves no photo file', async () => {
  mockNative.remainingSaveCount = 1;

  await expect(storage.importPhoto(SOURCE_URI, LOCAL_URI)).rejects.toThrow('No space');
  expect([...mockFiles.keys()]).toEqual([SOURCE_URI]);
});

test('photos still load after the document directory moves', async () => {
  await storage.importPhoto(SOURCE_URI, LOCAL_URI);
  mockPaths.document = 'file:///updated';
  mockFiles.set('file:///updated/photos/loaf.jpg', mockFiles.get(FULL_URI));

  expect(await storage.resolveUri(LOCAL_URI, 'full')).toBe('file:///updated/photos/loaf.jpg');
});

test('a missing photo has no URI and no bytes', async () => {
  expect(await storage.resolveUri(LOCAL_URI, 'thumbnail')).toBeNull();
  expect(await storage.readPhoto(LOCAL_URI)).toBeNull();
});

test('a downloaded photo keeps its bytes and gets a thumbnail', async () => {
  await storage.writePhoto(LOCAL_URI, new Uint8Array([1, 2, 3]).buffer);

  expect([...new Uint8Array(await storage.readPhoto(LOCAL_URI))]).toEqual([1, 2, 3]);
  expect(await storage.resolveUri(LOCAL_URI, 'thumbnail')).toBe(THUMBNAIL_URI);
});

test('deletePhoto removes both files, and succeeds when repeated', async () => {
  await storage.importPhoto(SOURCE_URI, LOCAL_URI);
  await storage.deletePhoto(LOCAL_URI);
  await storage.deletePhoto(LOCAL_URI);

  expect([...mockFiles.keys()]).toEqual([SOURCE_URI]);
});

test('deleteAllPhotos removes only the photo directory', async () => {
  await storage.importPhoto(SOURCE_URI, LOCAL_URI);
  mockFiles.set('file:///documents/SQLite/journal.db', {});
  await storage.deleteAllPhotos();

  expect([...mockFiles.keys()]).toEqual([SOURCE_URI, 'file:///documents/SQLite/journal.db']);
});
