import { HOUR } from '@crypto-news/core/time';
import type { MarketSnapshot } from '../market/market';
import type { Push } from '../push/registerPush';
import { takeAllowance } from './allowance';

const WATCHED_COINS = ['bitcoin', 'ethereum'];
const SHARP_PERCENT_AN_HOUR = 5;
/** One move stays in the hourly change for an hour, and often runs on for longer. */
const REST = 6 * HOUR;

export async function pushSharpMoves(push: Push, market: MarketSnapshot, now: number) {
  if (market.isSample) return;
  for (const coinId of WATCHED_COINS) {
    const coin = market.coins.get(coinId);
    if (!coin || now - Date.parse(coin.asOf) > HOUR) continue;
    const { price, change1h } = coin;
    if (!price || change1h === null || Math.abs(change1h) < SHARP_PERCENT_AN_HOUR) continue;
    await push.notify(async (tx) => {
      const allowance = { channel: 'move', subject: coinId, restMs: REST };
      if (!(await takeAllowance(tx, allowance, now))) return [];
      const event = { type: 'move', change1h, price } as const;
      return [{ ownerId: null, facts: { kind: 'marketEvent', alertId: null, coinId, event } }];
    });
  }
}
