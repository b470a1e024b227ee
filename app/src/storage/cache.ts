import { z } from 'zod';
import { reportError } from '../platform/crashReporter';
import { createQueue } from '../platform/queues';
import { listKeys, readText, removeKeys, writeText } from './disk';
import { cacheKey, type CacheName } from './keys';

/** The key and length of each entry, newest first. */
const indexSchema = z.array(z.tuple([z.string(), z.number()]));

async function readCached<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
  try {
    const text = await readText(key);
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch (error) {
    reportError(error, 'reading a cache');
    return null;
  }
}

/**
 * Values by id, at most `maxLength` characters in all; the longest unwritten go first. Any entry
 * can vanish, so neither call fails: an entry that cannot be read or written is a miss.
 */
export function createCache<Value>(name: CacheName, schema: z.ZodType<Value>, maxLength: number) {
  const indexKey = cacheKey(name);
  const entryKey = (id: string) => `${indexKey}/${id}`;
  const enqueue = createQueue();

  async function write(key: string, text: string) {
    const older = ((await readCached(indexKey, indexSchema)) ?? []).filter(([k]) => k !== key);
    const entries = text.length > maxLength ? older : [[key, text.length] as const, ...older];
    let total = 0;
    const kept = new Map(entries.filter(([, length]) => (total += length) <= maxLength));
    await removeKeys((await listKeys(`${indexKey}/`)).filter((stored) => !kept.has(stored)));
    await writeText(indexKey, JSON.stringify([...kept]));
    if (kept.has(key)) await writeText(key, text);
  }

  return {
    get: (id: string): Promise<Value | null> => enqueue(() => readCached(entryKey(id), schema)),
    set: (id: string, value: Value): Promise<void> =>
      enqueue(() => write(entryKey(id), JSON.stringify(value))).catch((error) =>
        reportError(error, `writing to ${indexKey}`),
      ),
  };
}
