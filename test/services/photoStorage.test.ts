import { createPhotoStorage } from '@/services/photoStorage';

// An image file's content is its width; any other content cannot be decoded.
const mockFiles = new Map();

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));

jest.mock('expo-file-system', () => {
  class File {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
      this.name = this.uri.split('/').at(-1);
    }
    get exists() {
      return mockFiles.has(this.uri);
    }
    write(content) {
      mockFiles.set(this.uri, content);
    }
    async bytes() {
      return mockFiles.get(this.uri);
    }
    async move(destination) {
      destination.write(await this.bytes());
      this.delete();
    }
    delete() {
      if (!mockFiles.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    }
  }
  class Directory extends File {
    create() {}
    list() {
      return [...mockFiles.keys()]
        .filter((uri) => uri.startsWith(this.uri))
        .map((uri) => new File(uri));
    }
  }
  return { File, Directory, Paths: { document: 'documents' } };
});

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { WEBP: 'webp' },
  ImageManipulator: {
    manipulate(sourceUri) {
      let width = mockFiles.get(sourceUri);
      async function saveAsync() {
        mockFiles.set('cache/resized.webp', width);
        return { uri: 'cache/resized.webp' };
      }
      return {
        resize(size) {
          width = size.width;
          return this;
        },
        async renderAsync() {
          if (typeof width !== 'number') throw new Error(`${sourceUri} cannot be decoded`);
          return { width, saveAsync, release() {} };
        },
        release() {},
      };
    },
  },
}));

const photoStorage = createPhotoStorage();

beforeEach(() => mockFiles.clear());

test.each([
  [4032, 800],
  [300, 300],
])('importing a photo %i px wide leaves one file, %i px wide', async (width, expectedWidth) => {
  mockFiles.set('cache/picked.jpg', width);

  expect(await photoStorage.importPhoto('cache/picked.jpg')).toBe('uuid.webp');
  expect([...mockFiles]).toEqual([['documents/photos/uuid.webp', expectedWidth]]);
});

test('an undecodable photo rejects and leaves no file', async () => {
  mockFiles.set('cache/picked.svg', '<svg/>');

  await expect(photoStorage.importPhoto('cache/picked.svg')).rejects.toThrow('cannot be decoded');
  expect(mockFiles.size).toBe(0);
});

test('written bytes read back unchanged', async () => {
  const fileName = await photoStorage.writePhoto(Uint8Array.of(1, 2));

  expect(await photoStorage.readPhoto(fileName)).toEqual(Uint8Array.of(1, 2));
});

test('photos are listed by file name', async () => {
  await photoStorage.writePhoto(Uint8Array.of(1));

  expect(await photoStorage.listPhotos()).toEqual(['uuid.webp']);
});

test('deleting a missing photo resolves', async () => {
  await expect(photoStorage.deletePhoto('missing.webp')).resolves.toBeUndefined();
});
