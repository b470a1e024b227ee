import { DAY, SECOND } from '@crypto-news/core/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTestClock } from '../testing/clock';
import { startTestServer, type TestServer } from '../testing/server';
import { pushTokens } from './tables';

const clock = createTestClock('2026-03-10T12:00:00Z');
let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ clock })));
afterAll(() => server.close());

const facts = (price: number) =>
  ({
    kind: 'marketEvent',
    alertId: null,
    coinId: 'bitcoin',
    event: { type: 'move', change1h: -6, price },
  }) as const;
const notify = (ownerId: string | null, prices: number[]) =>
  server.subjects.push.notify(async () =>
    prices.map((price) => ({ ownerId, facts: facts(price) })),
  );

async function read(client, query = '') {
  const { body } = await client.get(`/notifications?${query}`);
  return { ...body, prices: body.notifications.map(({ event }) => event.price) };
}

async function newOwner() {
  clock.advance(SECOND);
  const device = await server.newDevice();
  return [device, await server.ownerId(device)] as const;
}

test('the log gives the newest, or pages on from a cursor', async () => {
  const [device, id] = await newOwner();
  const empty = await read(device);
  await notify(id, [1, 2, 3]);
  expect(await read(device, 'limit=2')).toMatchObject({ prices: [2, 3], hasMore: false });
  const first = await read(device, `limit=2&after=${empty.cursor}`);
  expect(first).toMatchObject({ prices: [1, 2], hasMore: true });
  const last = await read(device, `limit=2&after=${first.cursor}`);
  expect(last).toMatchObject({ prices: [3], hasMore: false });
  expect(await read(device, `after=${last.cursor}`)).toMatchObject({
    prices: [],
    cursor: last.cursor,
  });
  expect((await device.get('/notifications?after=x')).body.error.field).toBe('after');
});

test('a reader that follows the cursor misses nothing written meanwhile', async () => {
  const [device, id] = await newOwner();
  const prices = Array.from({ length: 60 }, (_, index) => index);
  let isWriting = true;
  const writing = Promise.all(prices.map((price) => notify(id, [price])));
  void writing.finally(() => (isWriting = false));
  const seen = [];
  for (let cursor = '0', isLast = false; !isLast;) {
    isLast = !isWriting;
    const page = await read(device, `after=${cursor}`);
    seen.push(...page.prices);
    cursor = page.cursor;
  }
  expect(seen.sort((a, b) => a - b)).toEqual(prices);
});

test('a market event reaches everyone who was there for it', async () => {
  const [device] = await newOwner();
  const socket = await device.openSocket();
  await notify(null, [7]);
  await expect
    .poll(() => socket.ofType('notification'))
    .toMatchObject([{ notification: facts(7) }]);
  const [newcomer] = await newOwner();
  expect([(await read(device)).prices, (await read(newcomer)).prices]).toEqual([[7], []]);
});

test('the log keeps an owner’s newest 10,000, for 30 days', async () => {
  const [device, id] = await newOwner();
  await notify(id, [...Array(10_002).keys()]);
  await server.services.jobs.run('notification-pruning');
  expect((await read(device, 'after=0&limit=1')).prices).toEqual([2]);
  clock.advance(30 * DAY + 1);
  await server.services.jobs.run('notification-pruning');
  expect((await read(device)).prices).toEqual([]);
});

test('a push token belongs to the owner that registered it last', async () => {
  const [[first], [second, ownerId]] = [await newOwner(), await newOwner()];
  for (const device of [first, second]) await device.put('/push/token', { token: 'abc' });
  expect(await server.services.db.select().from(pushTokens)).toMatchObject([
    { token: 'abc', ownerId },
  ]);
});

test('a rate limit counts each owner apart, though they share an address', async () => {
  const [[busy], [other]] = [await newOwner(), await newOwner()];
  const register = async (device) => (await device.put('/push/token', { token: 'xyz' })).status;
  const statuses = await Promise.all(Array.from({ length: 61 }, () => register(busy)));
  expect(statuses.sort()).toEqual([...Array(60).fill(204), 429]);
  expect(await register(other)).toBe(204);
});
