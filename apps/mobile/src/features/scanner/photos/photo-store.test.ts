import { photoStore } from './photo-store';

const mockFiles = new Map();
jest.mock('expo-file-system', () => {
  class File {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return [...mockFiles.keys()].some((uri) => uri.startsWith(this.uri));
    }
    create() {}
    list() {
      return [...mockFiles.keys()].map((uri) => ({ name: uri.split('/').pop() }));
    }
    move({ uri }) {
      mockFiles.set(uri, mockFiles.get(this.uri));
      this.delete();
    }
    delete() {
      mockFiles.delete(this.uri);
    }
  }
  return { File, Directory: File, Paths: { document: 'documents' } };
});
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (source) => ({
      size: { width: 6000, height: 8000 },
      resize(size) {
        return { ...this, size };
      },
      async renderAsync() {
        if (source === 'notes.txt') throw new Error('Cannot decode');
        const saveAsync = async ({ format }) =>
          mockFiles.set('cache/1', { ...this.size, format }) && { uri: 'cache/1' };
        return { ...this.size, release() {}, saveAsync };
      },
    }),
  },
}));

test('a 48-megapixel HEIC is kept as a small JPEG, until it is removed', async () => {
  await photoStore.keep('a', 'photo.heic');
  expect([...mockFiles]).toEqual([['documents/photos/a.jpg', { width: 1650, height: 2200, format: 'jpeg' }]]);
  expect(await photoStore.ids()).toEqual(['a']);
  await photoStore.remove('a');
  expect(await photoStore.uri('a')).toBeUndefined();
});

test('a file that is no picture is named as such', async () => {
  await expect(photoStore.keep('b', 'notes.txt')).rejects.toMatchObject({ code: 'notAnImage' });
});
