import { readFileSync } from 'node:fs';
import { DAY, isoTime, SECOND } from '@crypto-news/core/time';
import { parse } from 'csv-parse/sync';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { startProvider } from '../testing/provider';
import { hasSharedData, sharedData } from '../testing/sharedData';
import { alertSeries } from './tables';
import { startAlertServer, type AlertServer } from './testing/alertServer';

let world: AlertServer;
let device;
beforeAll(async () => void (world = await startAlertServer()));
afterAll(() => world.close());
beforeEach(async () => {
  await world.moveTo(99);
  device = await world.newDevice();
});

const values = async () => (await device.notified()).map(({ value }) => value);
const runJob = (name: string) => world.server.services.jobs.run(name);
async function walk(...prices) {
  for (const price of prices) await world.moveTo(price);
}

test('a once alert fires once, with its facts, in the log and over the socket', async () => {
  const { id } = await device.add();
  const socket = await device.openSocket();
  await walk(101);
  const createdAt = isoTime(world.clock.now());
  await walk(99, 102);

  const notification = {
    id: expect.any(String),
    kind: 'alert',
    alertId: id,
    alertType: 'price',
    coinId: 'bitcoin',
    side: 'above',
    bound: '100',
    value: 101,
    currency: 'USD',
    isSample: false,
    createdAt,
  };
  expect(await device.notified()).toEqual([notification]);
  expect(await device.list()).toMatchObject([{ state: 'triggered', lastTriggeredAt: createdAt }]);
  await expect.poll(() => socket.ofType('changed')).toMatchObject([{ subject: 'alerts' }]);
  expect(socket.ofType('notification')).toMatchObject([{ notification }]);
});

test.each([
  ['a value on a bound is inside', { lower: '90' }, [100, 90, 100.01, 100, 89.99], [100.01, 89.99]],
  ['it fires again only after coming back', {}, [101, 105, 101, 99, 103], [101, 103]],
  ['one saved outside waits', { upper: '50' }, [120, 51, 50, 52], [52]],
  ['a jump across the range is a crossing', { lower: '90' }, [101, 80, 102], [101, 80, 102]],
  ['a paused one is silent', { state: 'paused' }, [101], []],
  ['a missing value does not fire', { lower: '90' }, [null, 0, -5, 95], []],
  ['a missing value does not re-arm', {}, [101, null, 0, -5, 102], [101]],
  ['tiny prices are exact', { lower: '0.00000000000000000384' }, [3.84e-18, 3.83e-18], [3.83e-18]],
])('%s', async (_name, fields, prices, fired) => {
  await device.add({ repeat: 'always', ...fields });
  await walk(...prices);
  expect(await values()).toEqual(fired);
});

test('a bound is compared exactly, in its own currency', async () => {
  // As floats, 99.9 × 0.9 is 89.91000000000001.
  await device.add({ currency: 'EUR', upper: '89.91' });
  await walk(99.9);
  expect(await values()).toEqual([]);
  await walk(99.91);
  expect(await device.notified()).toMatchObject([{ value: 89.919, currency: 'EUR' }]);
});

test('market cap and dominance fire on their own figures', async () => {
  await device.add({ type: 'marketCap', coinId: 'ethereum', upper: '400000000000' });
  await device.add({ type: 'btcDominance', coinId: null, upper: null, lower: '45' });
  world.provider.setCoin('ethereum', { marketCap: 4.1e11 });
  await world.poll();
  world.provider.setGlobal({ btcDominance: 44.5 });
  await world.poll(DAY);
  expect(await device.notified()).toMatchObject([
    { alertType: 'marketCap', side: 'above', value: 4.1e11 },
    { alertType: 'btcDominance', coinId: null, side: 'below', bound: '45', value: 44.5 },
  ]);
});

test('the first value of a coin only sets the side', async () => {
  await device.add({ coinId: 'newcomer' });
  for (const price of [150, 160, 90, 170]) {
    world.provider.setPrice('newcomer', price);
    await world.poll();
  }
  expect(await values()).toEqual([170]);
});

test('a coin that lost its price is not fired by a change of rate', async () => {
  await device.add({ currency: 'GBP', upper: '80' });
  world.provider.setRate('GBP', 0.9);
  await world.moveTo(null, DAY);
  expect(await values()).toEqual([]);
  await walk(99);
  expect(await values()).toEqual([89.1]);
});

test.each([
  ['is notified when it ends', [99, 102], [101, 102]],
  ['is dropped if the value came back', [99, 102, 98], [101]],
  ['counts a jump there and back', [80, 103], [101, 103]],
])('a crossing inside the minute %s', async (_name, prices, fired) => {
  await device.add({ repeat: 'always', lower: '90' });
  await walk(101);
  const firedAt = world.clock.now();
  for (const price of prices) await world.moveTo(price, SECOND);
  world.clock.set(firedAt + 60 * SECOND - 1);
  await runJob('alerts');
  expect(await values()).toEqual([101]);
  world.clock.advance(1);
  await runJob('alerts');
  expect(await values()).toEqual(fired);
});

test('an update that a slower process checks late moves nothing', async () => {
  const { market, alerts } = world.server.subjects;
  const older = market.snapshot();
  await device.add({ repeat: 'always' });
  await walk(101);
  await device.add();
  await alerts.check(older);
  await walk(102);
  expect(await values()).toEqual([101]);
});

test('a firing whose notification cannot be saved is undone, and comes later', async () => {
  const { db } = world.server.services;
  const { market, alerts } = world.server.subjects;
  await device.add();
  const snapshot = market.snapshot();
  const coins = new Map([['bitcoin', { ...snapshot.coins.get('bitcoin'), price: 101 }]]);
  await db.execute(sql`alter table notifications add constraint broken check (false) not valid`);
  await expect(alerts.check({ ...snapshot, coins })).rejects.toThrow();
  await db.execute(sql`alter table notifications drop constraint broken`);
  expect(await device.states()).toEqual(['active']);
  await walk(101);
  expect(await values()).toEqual([101]);
});

test('pruning drops only the figures that no alert follows', async () => {
  const { id } = await device.add({ coinId: 'tron' });
  await device.add({ coinId: 'cardano', upper: null, lower: '0.3' });
  await device.save(id, { coinId: 'tron', state: 'paused' });
  await runJob('alert-pruning');
  const series = await world.server.services.db.select().from(alertSeries);
  expect(series.map(({ coinId }) => coinId)).not.toContain('tron');

  await device.save(id, { coinId: 'tron' });
  world.provider.setPrice('tron', 200);
  world.provider.setPrice('cardano', 0.2);
  await world.poll();
  expect((await values()).sort()).toEqual([0.2, 200]);
});

test('a new provider’s first value only sets the side', async () => {
  const other = await startProvider({ clock: world.clock });
  onTestFinished(async () => {
    await world.server.restart({ MARKET_URL: world.provider.url });
    await other.close();
  });
  await device.add();
  await world.server.restart({ MARKET_URL: other.url });
  for (const price of [101, 99, 102]) {
    other.setPrice('bitcoin', price);
    await world.poll();
  }
  expect(await values()).toEqual([102]);
});

test.skipIf(!hasSharedData)('the crash of August 2024 notifies five times', async () => {
  const hours = parse(readFileSync(sharedData('market/intraday/bitcoin.csv')), { columns: true });
  const replay = await startAlertServer('2024-07-01T00:00:00Z');
  onTestFinished(replay.close);
  const owner = await replay.newDevice();
  for (const [index, { time, close }] of hours.entries()) {
    await replay.moveTo(Number(close), Date.parse(time) - replay.clock.now());
    if (index === 0) await owner.add({ lower: '55000', upper: '60000', repeat: 'always' });
  }
  expect(await owner.notified()).toHaveLength(5);
});
