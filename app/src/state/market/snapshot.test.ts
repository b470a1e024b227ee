import { installDisk } from '../../storage/testing/disk';
import { readMarketCache, writeMarketCache } from './cache';
import { NO_MARKET, withList, withTick } from './snapshot';

const at = (minute) => `2025-01-01T00:0${minute}:00.000Z`;
const coin = (id, price) => ({
  id,
  symbol: id,
  name: id,
  rank: 1,
  price,
  change1h: 0,
  change24h: 0,
  change7d: 0,
  marketCap: 0,
  volume24h: 0,
  supply: null,
  iconUrl: null,
});
const list = (coins, sourceId = 'one') => ({
  coins,
  asOf: at(0),
  source: sourceId,
  sourceId,
  isSample: false,
  refreshSeconds: 60,
});
const global = { totalMarketCap: 1, btcDominance: 50, updatedAt: at(0) };
const rates = { date: '2025-01-01', rates: { EUR: 0.9 } };
const held = withList(NO_MARKET, list([coin('a', 1), coin('b', 2)]), global, rates);
const tick = (more) => ({
  sourceId: 'one',
  previousAsOf: at(0),
  asOf: at(1),
  coins: [['a', 5, 0, 0, 0, 0, 0]],
  stale: [],
  global,
  ...more,
});

test('a tick replaces only the coins that changed', () => {
  const next = withTick(held, tick());
  expect(next.coins.get('a')).toEqual(coin('a', 5));
  expect(next.coins.get('b')).toBe(held.coins.get('b'));
  expect(next.listed).toBe(held.listed);
});

test('coins that swap places are reordered by the tick alone', () => {
  const next = withTick(held, tick({ ranks: [['a', 2]] }));
  expect(next.listed.map(({ id, rank }) => `${rank}${id}`)).toEqual(['1b', '2a']);
  expect([...next.coins.values()].map(({ price }) => price)).toEqual([2, 5]);
});

test('a coin left out of an update keeps its price and time, until it is back', () => {
  const next = withTick(held, tick({ stale: [{ asOf: at(0), ids: ['b'] }] }));
  expect(next.coins.get('b')).toMatchObject({ price: 2, asOf: at(0) });
  const later = withTick(next, tick({ previousAsOf: at(1), asOf: at(2) }));
  expect(later.coins.get('b').asOf).toBeUndefined();
});

test('a tick after a missed one, or of another source, is not applied', () => {
  expect(withTick(held, tick({ previousAsOf: at(1), asOf: at(2) }))).toBeNull();
  expect(withTick(held, tick({ sourceId: 'two' }))).toBeNull();
});

test('rates that could not be fetched are kept only from the same source', () => {
  expect(withList(held, list([]), null, null)).toMatchObject({ rates, global });
  expect(withList(held, list([], 'two'), null, null)).toMatchObject({ rates: null, global: null });
});

test('5,000 coins come back from the cache, and a save cut short mixes no sources', async () => {
  const disk = installDisk();
  const coins = Array.from({ length: 5000 }, (_, index) => coin(`coin-${index}`, index));
  const market = withList(NO_MARKET, list(coins), global, rates);
  await writeMarketCache(market);
  expect(await readMarketCache()).toEqual(market);

  const key = 'v1/cache/market/4';
  disk.values.set(key, disk.values.get(key).replaceAll('"one"', '"two"'));
  expect((await readMarketCache()).coins.size).toBe(4000);
});
