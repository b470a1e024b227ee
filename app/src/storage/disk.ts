import AsyncStorage from '@react-native-async-storage/async-storage';
import { reportError } from '../platform/crashReporter';
import { CACHES_PREFIX } from './keys';

/** Android writes a value over 2 MB but cannot read it back. A character takes up to 3 bytes. */
const MAX_VALUE_LENGTH = 650_000;

export const readText = (key: string): Promise<string | null> => AsyncStorage.getItem(key);

export async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeKeys(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** When the disk is full, the caches give way to anything that is not a cache. */
export async function writeText(key: string, text: string): Promise<void> {
  if (text.length > MAX_VALUE_LENGTH) throw new Error(`${key} is too large: ${text.length}`);
  try {
    await AsyncStorage.setItem(key, text);
  } catch (error) {
    if (key.startsWith(CACHES_PREFIX)) throw error;
    // No error code for a full disk is common to the platforms, so any failure is taken for one.
    reportError(error, 'saving, before emptying the caches');
    await removeKeys(await listKeys(CACHES_PREFIX));
    await AsyncStorage.setItem(key, text);
  }
}
