import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from './files-type';

const DOWNLOAD_START_MS = 60_000;

export const files: Files = {
  async offer({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: `${mimeType};charset=utf-8` }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
  },
  pick: async () => (await getDocumentAsync({ base64: false })).assets?.[0]?.file,
};
