import { JPEG_QUALITY, PhotoError, type PhotoStore, shrunkSize } from './photo-store-type';

const MAX_FILE_BYTES = 60 * 1024 * 1024;

const shelf = (): Promise<Cache> => caches.open('ticket-photos');
const pathOf = (id: string): string => `/photos/${id}`;
const shownUris = new Map<string, string>();

async function decode(file: Blob): Promise<ImageBitmap> {
  if (file.size > MAX_FILE_BYTES) throw new PhotoError('tooLarge');
  try {
    return await createImageBitmap(file);
  } catch {
    const isHeic = /^ftyp(hei|hev|mif1)/.test(await file.slice(4, 12).text());
    throw new PhotoError(isHeic ? 'heic' : 'notAnImage');
  }
}

export const photoStore: PhotoStore = {
  // expo-image-manipulator encodes a full-size PNG at each step here, which stalls the viewfinder.
  async keep(id, sourceUri) {
    const original = await decode(await (await fetch(sourceUri)).blob());
    URL.revokeObjectURL(sourceUri);
    const { width, height } = shrunkSize(original);
    const canvas = new OffscreenCanvas(width, height);
    const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
    // A screenshot's transparent parts would otherwise turn black.
    pen.fillStyle = 'white';
    pen.fillRect(0, 0, width, height);
    pen.imageSmoothingQuality = 'high';
    pen.drawImage(original, 0, 0, width, height);
    original.close();
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    await (await shelf()).put(pathOf(id), new Response(jpeg));
  },
  async bytes(id) {
    const stored = await (await shelf()).match(pathOf(id));
    if (!stored) throw new PhotoError('notAnImage');
    return new Uint8Array(await stored.arrayBuffer());
  },
  async uri(id) {
    const stored = shownUris.has(id) ? undefined : await (await shelf()).match(pathOf(id));
    if (stored) shownUris.set(id, URL.createObjectURL(await stored.blob()));
    return shownUris.get(id);
  },
  async remove(id) {
    URL.revokeObjectURL(shownUris.get(id) ?? '');
    shownUris.delete(id);
    await (await shelf()).delete(pathOf(id));
  },
  ids: async () => (await (await shelf()).keys()).map(({ url }) => url.slice(url.lastIndexOf('/') + 1)),
};
