import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { and, eq, gt } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { MarketSnapshot } from './market';
import type { KnownCoin } from './merge';
import type { MarketSource } from './source';
import { marketSnapshots } from './tables';

export interface KnownMarket extends MarketSnapshot {
  coins: ReadonlyMap<string, KnownCoin>;
}

/** What one poll leaves behind. */
export interface Update extends Pick<MarketSnapshot, 'source' | 'global' | 'rates'> {
  asOf: string;
  ratesId: string;
  coins: KnownCoin[];
}

const NO_RATES = { date: null, rates: {} };

export const toSnapshot = (source: MarketSource, update?: Update): KnownMarket => ({
  sourceId: source.id,
  isSample: source.isSample,
  source: update?.source ?? source.name,
  asOf: update?.asOf ?? null,
  coins: new Map(update?.coins.map((coin) => [coin.id, coin])),
  global: update?.global ?? { totalMarketCap: null, btcDominance: null, updatedAt: null },
  rates: update?.ratesId === source.ratesId ? update.rates : NO_RATES,
});

export async function saveUpdate(db: Database, sourceId: string, update: Update) {
  const content = await promisify(gzip)(JSON.stringify(update), { level: 1 });
  const row = { asOf: new Date(update.asOf), content };
  await db
    .insert(marketSnapshots)
    .values({ sourceId, ...row })
    .onConflictDoUpdate({ target: marketSnapshots.sourceId, set: row });
}

export async function loadUpdateAfter(db: Database, sourceId: string, asOf: string | null) {
  const [row] = await db
    .select({ content: marketSnapshots.content })
    .from(marketSnapshots)
    .where(
      and(eq(marketSnapshots.sourceId, sourceId), gt(marketSnapshots.asOf, new Date(asOf ?? 0))),
    );
  return row && (JSON.parse((await promisify(gunzip)(row.content)).toString()) as Update);
}
