import AsyncStorage from '@react-native-async-storage/async-storage';
import { useStorageProblems } from '../problems';

/** Puts an empty disk behind AsyncStorage, which a test can fill up, damage or cut the power to. */
export function installDisk() {
  const disk = {
    values: new Map<string, string>(),
    /** In characters. */
    capacity: Infinity,
    /** After this many changes the app is dead, and nothing more reaches the disk. */
    changesLeft: Infinity,
    unreadable: new Set<string>(),
    used: () => [...disk.values.values()].reduce((sum, value) => sum + value.length, 0),
    keys: (part: string) => [...disk.values.keys()].filter((key) => key.includes(part)),
  };
  const change = () => {
    if (disk.changesLeft-- <= 0) throw new Error('killed');
  };
  Object.assign(AsyncStorage, {
    getAllKeys: async () => [...disk.values.keys()],
    async getItem(key: string) {
      if (disk.unreadable.has(key)) throw new Error('I/O error');
      return disk.values.get(key) ?? null;
    },
    async setItem(key: string, value: string) {
      change();
      const growth = value.length - (disk.values.get(key)?.length ?? 0);
      if (disk.used() + growth > disk.capacity) throw new Error('database or disk is full');
      disk.values.set(key, value);
    },
    async multiRemove(keys: string[]) {
      for (const key of keys) {
        change();
        disk.values.delete(key);
      }
    },
  });
  useStorageProblems.setState({ problems: [] });
  return disk;
}

export const problems = () => useStorageProblems.getState().problems;
