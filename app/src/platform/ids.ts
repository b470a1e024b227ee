import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { getRandomValues } from 'expo-crypto';

function formatUuid(bytes: Uint8Array, version: 4 | 8): string {
  return bytesToHex(bytes.subarray(0, 16)).replace(
    /^(.{8})(.{4}).(.{3}).(.{3})(.{12})$/,
    `$1-$2-${version}$3-8$4-$5`,
  );
}

/** Not `randomUUID`, which browsers withhold from a page served over http on a local network. */
export const newId = (): string => formatUuid(getRandomValues(new Uint8Array(16)), 4);

/** The same UUID on every device, so that two phones that pin one coin make one record. */
export const idFromName = (name: string): string => formatUuid(sha256(utf8ToBytes(name)), 8);
