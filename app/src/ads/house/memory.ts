import { adHistorySchema } from '@crypto-news/core/ads/history';
import { z } from 'zod';
import { createDeviceValue } from '../../state/storedValue';

const MOST_HIDDEN = 1000;

const schema = z.object({ history: adHistorySchema, hiddenIds: z.array(z.string()) });
type Memory = z.infer<typeof schema>;

/** What this phone has seen and hidden. A change holds at once, ahead of the disk. */
export function createMemory() {
  const stored = createDeviceValue<Memory>('ad-history', schema, { history: {}, hiddenIds: [] });
  let memory: Memory | null = null;

  return {
    /** Null until it is read. Without it no cap could be kept, so no ad is shown. */
    get: () => memory,
    async load() {
      if (await stored.load()) memory ??= stored.get();
    },
    change(edit: (memory: Memory) => Partial<Memory>) {
      if (!memory) return;
      const { history, hiddenIds } = { ...memory, ...edit(memory) };
      memory = { history, hiddenIds: hiddenIds.slice(-MOST_HIDDEN) };
    },
    save() {
      if (memory) void stored.set(memory);
    },
  };
}
