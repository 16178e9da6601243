import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY, PhotoError, type PhotoStore, shrunkSize } from './photo-store-type';

const folder = (): Directory => new Directory(Paths.document, 'photos');
const fileOf = (id: string): File => new File(folder(), `${id}.jpg`);

export const photoStore: PhotoStore = {
  async keep(id, sourceUri) {
    // The system's decoder reads HEIC and applies the EXIF orientation.
    const original = await ImageManipulator.manipulate(sourceUri)
      .renderAsync()
      .catch(() => Promise.reject(new PhotoError('notAnImage')));
    const shrunk = await ImageManipulator.manipulate(original).resize(shrunkSize(original)).renderAsync();
    const saved = await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    original.release();
    shrunk.release();
    folder().create({ idempotent: true });
    await new File(saved.uri).move(fileOf(id));
  },
  bytes: (id) => fileOf(id).bytes(),
  uri: async (id) => (fileOf(id).exists ? fileOf(id).uri : undefined),
  async remove(id) {
    if (fileOf(id).exists) fileOf(id).delete();
  },
  ids: async () =>
    folder().exists
      ? folder()
          .list()
          .map(({ name }) => name.replace(/\.jpg$/, ''))
      : [],
};
