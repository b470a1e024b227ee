import { coinListSchema, marketGlobalSchema, ratesSchema } from '@crypto-news/core/api/market';
import { z } from 'zod';
import { createCache } from '../../storage/cache';
import { NO_MARKET, withList, type Snapshot } from './snapshot';

/** A coin takes about 300 characters, so a part stays well inside Android's limit for a value. */
const COINS_PER_PART = 1000;
const MAX_LENGTH = 2_000_000;

const partSchema = coinListSchema.extend({
  global: marketGlobalSchema.nullable(),
  rates: ratesSchema.nullable(),
  partCount: z.int(),
});
const cache = createCache('market', partSchema, MAX_LENGTH);

export async function writeMarketCache({ listed, coins, ...about }: Snapshot): Promise<void> {
  const all = [...coins.values()];
  const partCount = Math.ceil(all.length / COINS_PER_PART);
  // The top coins are written last, since the cache drops its oldest entries first.
  for (let index = partCount - 1; index >= 0; index -= 1) {
    const part = all.slice(index * COINS_PER_PART, (index + 1) * COINS_PER_PART);
    await cache.set(String(index), { ...about, coins: part, partCount });
  }
}

export async function readMarketCache(): Promise<Snapshot | null> {
  const first = await cache.get('0');
  if (!first) return null;
  const { global, rates, partCount, ...list } = first;
  for (let index = 1; index < partCount; index += 1) {
    const part = await cache.get(String(index));
    // A save that was cut short leaves parts of another time, or even of another source.
    if (part?.sourceId === list.sourceId && part.asOf === list.asOf) list.coins.push(...part.coins);
  }
  return withList(NO_MARKET, list, global, rates);
}
