import { chartSchema, exchangesSchema } from '@crypto-news/core/api/chart';
import { coinListSchema, tickSchema } from '@crypto-news/core/api/market';
import { DAY, HOUR, isoTime, MINUTE } from '@crypto-news/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { createTestClock } from '../testing/clock';
import { createDatabase, hasPostgres, startPostgres } from '../testing/postgres';
import { startProvider } from '../testing/provider';
import { startTestServer } from '../testing/server';
import { startJsonServer } from './testing/jsonServer';
import { startMarketServer } from './testing/marketServer';

const soon = { timeout: 30_000 };

async function start(time = '2026-03-10T12:30:00Z') {
  const clock = createTestClock(time);
  const provider = await startProvider({ clock });
  onTestFinished(() => provider.close());
  const asked = (part) => provider.requests.filter((path) => path.includes(part)).length;
  return { provider, asked, ...(await startMarketServer({ MARKET_URL: provider.url }, clock)) };
}

test('the sample market moves, and its list, closes and charts agree', async () => {
  const { body, coin, poll, server } = await startMarketServer();
  const list = coinListSchema.parse(await body('/coins'));
  expect(list).toMatchObject({ isSample: true, source: 'Sample prices' });
  expect(list.coins.length).toBeGreaterThanOrEqual(100);
  expect(list.coins[0]).toMatchObject({ id: 'bitcoin', rank: 1 });
  expect(Object.keys((await body('/rates')).rates)).toEqual(
    expect.arrayContaining(['EUR', 'RUB', 'AED', 'SAR', 'EGP']),
  );

  await poll(30 * MINUTE);
  const { price } = await coin('bitcoin');
  expect(price).not.toBe(list.coins[0].price);
  const { closes } = await body('/coins/bitcoin/closes?from=2023-01-01');
  expect(closes[0][0]).toBe('2023-01-01T00:00:00.000Z');
  expect(closes.at(-1)).toEqual(['2026-03-10T13:00:00.000Z', price]);
  const chart = chartSchema.parse(await body('/coins/bitcoin/chart?range=1d'));
  expect(chart.candles).toHaveLength(48);
  expect([chart.points.at(-1)?.[1], chart.candles.at(-1)?.close]).toEqual([price, price]);
  expect(exchangesSchema.parse(await body('/coins/tether/exchanges')).exchanges).toHaveLength(6);

  for (const [path, field] of [
    ['/coins/bitcoin/chart?range=2d', 'range'],
    ['/coins/bitcoin/closes?from=soon', 'from'],
    ['/rates/history?currency=euro', 'currency'],
  ]) {
    expect(await server.get(path)).toMatchObject({ status: 400, body: { error: { field } } });
  }
  expect((await body('/coins/nothing/closes')).error.code).toBe('unknown-coin');
});

test("a provider with only the spec's example coin works, and gains a history", async () => {
  const example = {
    id: 'bitcoin',
    symbol: 'BTC',
    name: 'Bitcoin',
    rank: 1,
    price: 30000,
    change24h: 1.2,
    marketCap: 580000000000,
  };
  const provider = await startJsonServer(({ pathname }) =>
    pathname === '/coins' ? { coins: [example] } : undefined,
  );
  onTestFinished(() => provider.close());
  const clock = createTestClock('2026-03-10T22:59:30Z');
  const { body, poll } = await startMarketServer({ MARKET_URL: provider.url }, clock);
  const unknown = { change1h: null, change7d: null, volume24h: null, supply: null, iconUrl: null };
  expect((await body('/coins')).coins).toEqual([{ ...example, ...unknown }]);
  expect(await body('/global')).toEqual({
    totalMarketCap: null,
    btcDominance: null,
    updatedAt: null,
  });
  expect((await body('/coins/bitcoin/chart?range=1d')).error.code).toBe('not-offered');
  expect((await body('/coins/bitcoin/exchanges')).error.code).toBe('not-offered');

  example.price = 31000;
  await poll(HOUR);
  example.price = 32000;
  await poll(MINUTE);
  const midnight = ['2026-03-11T00:00:00.000Z', 31000];
  expect(await body('/coins/bitcoin/closes')).toEqual({
    closes: [['2026-03-10T23:00:00.000Z', 30000], midnight],
    isComplete: true,
  });
  clock.advance(3 * DAY);
  expect((await body('/coins/bitcoin/closes')).closes).toEqual([midnight]);
});

test('an update reaches sockets and listeners, and a coin left out keeps its time', async () => {
  const { server, provider, poll, body, coin } = await start();
  const { asOf } = await body('/coins');
  const { ofType } = await server.openSocket();
  const heard = [];
  server.subjects.market.onUpdate(({ coins }) => void heard.push(coins.get('bitcoin').price));
  provider.setPrice('bitcoin', 51_000);
  provider.removeCoin('solana');
  provider.setPrice('ripple', 0);
  await poll();

  expect(heard).toEqual([51_000]);
  expect(await coin('solana')).toMatchObject({ price: 100, asOf });
  expect(await coin('ripple')).toMatchObject({ price: 0.5, asOf });
  await expect.poll(() => ofType('tick').length, soon).toBe(1);
  expect(tickSchema.parse(ofType('tick')[0])).toMatchObject({
    previousAsOf: asOf,
    coins: [['bitcoin', 51_000, 0.25, 1.2, -3.4, 1e12, 4e10]],
    stale: [{ asOf, ids: ['solana', 'ripple'] }],
    hasListChanged: false,
  });

  const { headers } = await server.get('/coins');
  expect(headers.get('content-encoding')).toBe('gzip');
  const again = () => server.get('/coins', undefined, { 'if-none-match': headers.get('etag') });
  expect((await again()).status).toBe(304);
  await poll(7 * DAY);
  expect((await again()).status).toBe(200);
  expect(await coin('solana')).toBeUndefined();
});

test('a failing provider costs only freshness, across a restart too', async () => {
  const { server, provider, poll, body, coin, asked } = await start();
  const good = await body('/coins');
  const junk = ['<html>', { coins: 'none' }, { coins: [] }, { coins: [{ id: 5 }] }];
  for (const failure of [{ status: 500 }, 'disconnect', ...junk.map((body) => ({ body }))]) {
    provider.fail(failure);
    await poll(5 * MINUTE);
    expect(await body('/coins')).toEqual(good);
  }
  await server.restart();
  expect(await body('/coins')).toEqual(good);

  provider.fail({ status: 429, headers: { 'retry-after': '119' } });
  await poll();
  provider.recover();
  provider.setPrice('bitcoin', 49_000);
  const before = asked('/');
  await poll(118_000);
  expect(asked('/')).toBe(before);
  provider.fail('hang', /global/);
  await poll(1000);
  expect((await coin('bitcoin')).price).toBe(49_000);
});

test('history is fetched once, kept, and never mixed with another source', async () => {
  const { server, provider, body, asked, clock, poll } = await start();
  const path = '/coins/bitcoin/closes?from=2023-03-01';
  const ratesPath = '/rates/history?currency=EUR&from=2023-03-01';
  provider.fail({ status: 500 }, /closes/);
  expect(await body(path)).toEqual({ closes: [], isComplete: false });
  provider.recover();
  provider.requests.length = 0;
  clock.advance(MINUTE);

  const twenty = (each) => Promise.all(Array.from({ length: 20 }, () => body(each)));
  const [[closes], [rates]] = await Promise.all([twenty(path), twenty(ratesPath)]);
  expect(closes.closes[0]).toEqual(['2023-03-01T00:00:00.000Z', 40_000]);
  expect(closes.closes.slice(-48).map(([time]) => time)).toEqual(
    Array.from({ length: 48 }, (_, n) => isoTime(Date.parse('2026-03-08T13:00Z') + n * HOUR)),
  );
  expect(rates.rates).toHaveLength(1106);
  expect([asked('/closes'), asked('/rates/history')]).toEqual([2, 1]);

  provider.fail({ status: 500 });
  await server.restart();
  expect([await body(path), await body(ratesPath)]).toEqual([closes, rates]);
  provider.recover();
  await poll(10 * DAY);
  expect((await body(ratesPath)).rates).toHaveLength(1116);

  await server.restart({ MARKET_URL: `${provider.url}/other` });
  await poll();
  expect(await body('/coins')).toMatchObject({ coins: [], asOf: null });
  expect((await body(ratesPath)).rates).toEqual([]);
});

test('history that the provider lacked is fetched once it has it', async () => {
  const { provider, body, asked, clock } = await start();
  const path = '/rates/history?currency=GBP&from=2026-03-01';
  provider.fail({ status: 404 }, /history/);
  await body(path);
  expect(await body(path)).toEqual({ rates: [['2026-03-10', 0.8]], isComplete: true });
  expect(asked('/rates/history')).toBe(1);
  provider.recover();
  clock.advance(HOUR);
  expect((await body(path)).rates).toHaveLength(10);
});

test('closes that polls have recorded cost no call, and a gap does', async () => {
  const { body, asked, poll } = await start('2026-03-10T22:59:00Z');
  const path = '/coins/bitcoin/closes?from=2026-03-01';
  await body(path);
  for (let hour = 0; hour < 3; hour++) await poll(HOUR);
  expect((await body(path)).closes.at(-1)).toEqual(['2026-03-11T01:00:00.000Z', 50_000]);
  expect(asked('/closes')).toBe(2);
  await poll(5 * HOUR);
  await body(path);
  expect(asked('/closes')).toBe(3);
});

test('many phones cost one chart call, and the last chart outlives a failure', async () => {
  const { server, provider, body, asked, clock } = await start();
  const path = '/coins/ethereum/chart?range=7d';
  const [chart] = await Promise.all(Array.from({ length: 50 }, () => body(path)));
  expect(chart.candles.length).toBeGreaterThan(40);
  expect(asked('/chart')).toBe(1);
  provider.fail({ status: 500 });
  clock.advance(HOUR);
  expect(await body(path)).toEqual(chart);
  expect((await server.get('/coins/bitcoin/chart?range=7d')).status).toBe(503);
});

test.skipIf(!hasPostgres)('two servers on one PostgreSQL poll once, and both tick', async () => {
  const [postgres, provider] = await Promise.all([startPostgres(), startProvider()]);
  const env = { DATABASE_URL: await createDatabase(postgres.url), MARKET_URL: provider.url };
  const servers = [await startTestServer({ env }), await startTestServer({ env })];
  onTestFinished(async () => {
    await Promise.all([...servers, provider].map((each) => each.close()));
    await postgres.stop();
  });
  const heardBy = [];
  servers.forEach((server, index) =>
    server.subjects.market.onUpdate(() => void heardBy.push(index)),
  );
  const { ofType } = await servers[1].openSocket();
  await servers[0].services.jobs.run('market');
  await expect.poll(() => ofType('tick').length, soon).toBe(1);
  expect((await servers[1].get('/coins')).body).toEqual((await servers[0].get('/coins')).body);
  expect(provider.requests.filter((path) => path === '/coins')).toHaveLength(1);
  expect(heardBy).toEqual([0]);
});
