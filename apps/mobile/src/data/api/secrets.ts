import * as SecureStore from 'expo-secure-store';
import { STORAGE_NAME } from '../storage-name';
import type { SecretStore } from './sessions';

const KEY = `${STORAGE_NAME}.sessions`;
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: SecretStore = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (value) => SecureStore.setItemAsync(KEY, value, OPTIONS),
};
