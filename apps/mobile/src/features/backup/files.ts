import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { onErase } from '@/data';
import type { Files } from './files-type';

const UTIS = { 'application/json': 'public.json', 'text/csv': 'public.comma-separated-values-text' };

// An export cannot be removed once shared: Android resolves before the other app has read it.
const EXPORTS = 'exports';
// Where expo-document-picker puts its copies.
const PICKED = 'DocumentPicker';

function removeCacheFolder(name: string): void {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

onErase(async () => [EXPORTS, PICKED].forEach(removeCacheFolder));

export const files: Files = {
  async offer({ name, mimeType, text }) {
    const file = new File(Paths.cache, EXPORTS, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, UTI: UTIS[mimeType] });
  },
  async pick() {
    removeCacheFolder(PICKED);
    // Any type, since mail and cloud apps often mislabel JSON. The content decides.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    return assets?.[0] && new File(assets[0].uri);
  },
};
