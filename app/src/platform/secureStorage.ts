import * as SecureStore from 'expo-secure-store';
import type { SecretKey } from '../storage/keys';

/** The background task needs the token while the phone is locked. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

/** `read` gives null only for a secret that is absent. One that cannot be read now rejects. */
export const secureStorage = {
  read: (key: SecretKey) => SecureStore.getItemAsync(key, OPTIONS),
  write: (key: SecretKey, value: string) => SecureStore.setItemAsync(key, value, OPTIONS),
  remove: (key: SecretKey) => SecureStore.deleteItemAsync(key, OPTIONS),
};
