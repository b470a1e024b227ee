import { readText, removeKeys, writeText } from '../storage/disk';
import type { SecretKey } from '../storage/keys';

/** Browsers have no keychain, so secrets sit in the origin's storage with the rest. */
export const secureStorage = {
  read: (key: SecretKey) => readText(key),
  write: (key: SecretKey, value: string) => writeText(key, value),
  remove: (key: SecretKey) => removeKeys([key]),
};
