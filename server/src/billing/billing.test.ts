import { DAY, isoTime } from '@crypto-news/core/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { alertCalls } from '../alerts/testing/alertServer';
import { createTestClock } from '../testing/clock';
import { startTestServer, type TestServer } from '../testing/server';
import { requirePro } from './entitlement';
import { makePro } from './testing/plans';

const FREE = { plan: 'free', expiresAt: null };
const clock = createTestClock('2026-03-10T12:00:00Z');
let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ clock })));
afterAll(() => server.close());

const entitlementOf = async (client) => (await client.get('/entitlement')).body;
const buy = (client, headers = {}) =>
  client.post('/billing/local/purchase', { plan: 'monthly' }, headers);

test('the first purchase is a 7-day trial, for its owner alone, and only once', async () => {
  const [device, other] = [await server.newDevice(), await server.newDevice()];
  const socket = await device.openSocket();
  const changes = () => socket.ofType('changed').filter(({ subject }) => subject === 'entitlement');
  expect((await device.get('/billing/local/offer')).body).toEqual({ hasTrial: true });

  const trial = { plan: 'trial', expiresAt: isoTime(clock.now() + 7 * DAY) };
  const replies = await Promise.all([buy(device), buy(device)]);
  expect(replies.map(({ body }) => body)).toEqual([trial, trial]);
  expect((await device.post('/billing/local/restore')).body).toEqual(trial);
  expect(await entitlementOf(other)).toEqual(FREE);

  clock.advance(7 * DAY);
  expect(await entitlementOf(device)).toEqual(FREE);
  await server.services.jobs.run('lapses');
  await expect.poll(changes).toHaveLength(3);
  expect((await device.get('/billing/local/offer')).body).toEqual({ hasTrial: false });
  expect((await buy(device)).body).toEqual({
    plan: 'pro',
    expiresAt: isoTime(clock.now() + 30 * DAY),
  });
});

test('the PRO guard answers 401, then 402, and lets a trial in', async () => {
  const device = await server.newDevice();
  const guard = (token: string) =>
    requirePro(server.services)({ headers: { authorization: `Bearer ${token}` } } as never);
  await expect(guard('unknown')).rejects.toMatchObject({ statusCode: 401 });
  await expect(guard(device.token)).rejects.toMatchObject({ statusCode: 402 });
  await makePro(device);
  await expect(guard(device.token)).resolves.toBeUndefined();
});

test('an adopted purchase serves the account, and no longer the device', async () => {
  const owners = [await server.newDevice(), await server.newDevice()];
  await makePro(owners[0]);
  const [from, to] = await Promise.all(owners.map(server.ownerId));
  await server.subjects.billing.adopt(from, to);
  expect(await Promise.all(owners.map(entitlementOf))).toMatchObject([FREE, { plan: 'trial' }]);
});

test('the stand-in sells nothing through a proxy', async () => {
  const device = await server.newDevice();
  expect((await buy(device, { 'x-forwarded-for': '203.0.113.7' })).status).toBe(403);
  expect(await entitlementOf(device)).toEqual(FREE);
});

test('the stand-in’s purchases work only while it is on', async () => {
  const device = alertCalls(await server.newDevice());
  await makePro(device);
  await Promise.all([1, 2, 3, 4].map(() => device.add()));
  async function restart(STAND_INS: string) {
    await server.restart({ PUBLIC_URL: 'https://news.example', STAND_INS });
    await server.services.jobs.run('lapses');
    return [(await entitlementOf(device)).plan, (await device.states()).includes('held')];
  }

  expect(await restart('market')).toEqual(['free', true]);
  expect((await buy(device)).status).toBe(403);
  expect(await restart('market,billing')).toEqual(['trial', false]);
});
