import { STORAGE_NAME } from '../storage-name';
import type { SecretStore } from './sessions';

const KEY = `${STORAGE_NAME}.sessions`;

// Browsers have no keychain. This storage is open to the app's own origin alone.
export const secrets: SecretStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (value) => localStorage.setItem(KEY, value),
};
