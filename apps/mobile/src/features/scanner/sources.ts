import { Asset } from 'expo-asset';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { StorageError } from '@/data';
import { showToast } from '@/ui';
import { PhotoError } from './photos/photo-store-type';
import { addScan } from './queue/actions';
import { useText } from './strings';

const MOST_IMPORTED_AT_ONCE = 50;

function explain(error: unknown): void {
  const isFull =
    (error instanceof StorageError && error.code === 'diskFull') || /quota|space/i.test(String(error));
  showToast(useText.now(error instanceof PhotoError ? error.code : isFull ? 'storage' : 'photoFailed'));
}

export function scanPhoto(uri: Promise<string> | string): Promise<void> {
  return addScan(uri).catch(explain);
}

export async function scanFromLibrary(): Promise<void> {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      selectionLimit: MOST_IMPORTED_AT_ONCE,
    });
    await Promise.all((assets ?? []).map(({ uri }) => scanPhoto(uri)));
  } catch {
    showToast(useText.now('notAnImage'));
  }
}

/** The sample goes through the same reader as any photo. */
export function scanSample(): Promise<void> {
  const asset = Asset.fromModule(require('../../../assets/sample-ticket.jpg'));
  const uri = asset.downloadAsync().then(({ localUri, uri }) => localUri ?? uri);
  return addScan(uri, { sample: true }).catch(explain);
}
