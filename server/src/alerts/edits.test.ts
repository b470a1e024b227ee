import { randomUUID } from 'node:crypto';
import { DAY, isoTime, SECOND } from '@crypto-news/core/time';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { lapse, makePro } from '../billing/testing/plans';
import { newEdit, startAlertServer, type AlertServer } from './testing/alertServer';

let world: AlertServer;
let device;
beforeAll(async () => void (world = await startAlertServer()));
afterAll(() => world.close());
beforeEach(async () => {
  await world.moveTo(99);
  device = await world.newDevice();
});

async function addMany(count: number, owner = device) {
  const ids = [];
  while (ids.length < count) {
    world.clock.advance(SECOND);
    ids.push((await owner.add()).id);
  }
  return ids;
}

test('every route needs a token before it reads anything', async () => {
  const { get, put, delete: remove } = world.server;
  const calls = [get('/alerts'), get('/notifications'), put('/alerts/x', {}), remove('/alerts/x')];
  expect((await Promise.all(calls)).map(({ status }) => status)).toEqual([401, 401, 401, 401]);
});

test('optional fields may be absent or null, and the server’s own are ignored', async () => {
  const [id, editId] = [randomUUID(), randomUUID()];
  const sent = { editId, type: 'btcDominance', coinId: 'bitcoin', lower: 45.5, repeat: 'always' };
  const extra = { state: null, lastTriggeredAt: '2020-01-01T00:00:00Z', isPausedByLimit: true };
  const { body } = await device.put(`/alerts/${id}`, { ...sent, ...extra });
  expect(body).toEqual({
    ...sent,
    id,
    coinId: null,
    lower: '45.5',
    upper: null,
    currency: 'USD',
    state: 'active',
    isPausedByLimit: false,
    createdAt: isoTime(world.clock.now()),
    lastTriggeredAt: null,
  });
  expect(await device.list()).toEqual([body]);
});

test.each([
  [{ upper: null }, 'upper'],
  [{ upper: '0' }, 'upper'],
  [{ upper: -5 }, 'upper'],
  [{ upper: '1e999999' }, 'upper'],
  [{ lower: 'abc' }, 'lower'],
  [{ lower: '100.0' }, 'lower'],
  [{ coinId: null }, 'coinId'],
  [{ type: 'btcDominance' }, 'upper'],
  [{ currency: 'BTC' }, 'currency'],
  [{ editId: undefined }, 'editId'],
])('%j is refused, naming %s', async (fields, field) => {
  const { status, body } = await device.save(randomUUID(), fields);
  expect([status, body.error.field]).toEqual([400, field]);
  expect(await device.list()).toEqual([]);
});

test('a repeated editId changes nothing after a firing, a later edit or a delete', async () => {
  const path = `/alerts/${randomUUID()}`;
  const first = newEdit({ state: 'active' });
  await device.put(path, first);
  await world.moveTo(101);
  expect((await device.put(path, first)).body.state).toBe('triggered');

  await device.put(path, newEdit({ upper: '200', state: 'paused' }));
  expect((await device.put(path, first)).body).toMatchObject({ upper: '200', state: 'paused' });

  expect((await device.delete(path)).status).toBe(204);
  expect((await device.put(path, first)).status).toBe(410);
  expect((await device.delete(path)).status).toBe(204);
  expect(await device.list()).toEqual([]);
  expect(await device.notified()).toHaveLength(1);
});

test('only the server triggers an alert, and one sent again as triggered stays off', async () => {
  await device.save((await addMany(1))[0], { state: 'triggered' });
  world.clock.advance(SECOND);
  await device.add({ state: 'triggered' });
  expect(await device.states()).toEqual(['active', 'triggered']);
});

test('one owner cannot see or touch another’s alert, even by its id', async () => {
  const mine = await device.add();
  const other = await world.newDevice();
  await other.save(mine.id, { editId: mine.editId, upper: '500' });
  await other.delete(`/alerts/${mine.id}`);
  expect(await device.list()).toEqual([mine]);
  await world.moveTo(101);
  expect([await other.list(), await other.notified()]).toEqual([[], []]);
});

describe('the free limit', () => {
  test('holds under saves that arrive together', async () => {
    const saves = Array.from({ length: 12 }, () => device.save(randomUUID()));
    const statuses = (await Promise.all(saves)).map(({ status }) => status);
    expect(statuses.sort()).toEqual([...Array(3).fill(200), ...Array(9).fill(402)]);
    expect(await device.list()).toHaveLength(3);
  });

  test('counts only active alerts, and lets a refused save be sent again', async () => {
    const [first] = await addMany(3);
    expect((await device.save(first, { upper: '500' })).status).toBe(200);
    const { id } = await device.add({ state: 'paused' });
    const switchOn = newEdit();
    expect((await device.put(`/alerts/${id}`, switchOn)).status).toBe(402);
    await world.moveTo(101);
    expect((await device.put(`/alerts/${id}`, switchOn)).body.state).toBe('active');
  });

  test('a lapse keeps the oldest three, and renewing restores what it paused', async () => {
    await makePro(device);
    const ids = await addMany(7);
    await device.save(ids[0], { state: 'paused' });
    world.clock.advance(7 * DAY);
    await world.server.services.jobs.run('lapses');
    const on = ['active', 'active', 'active'];
    expect(await device.states()).toEqual(['paused', ...on, 'held', 'held', 'held']);
    expect((await device.save(ids[6])).status).toBe(402);

    await device.delete(`/alerts/${ids[1]}`);
    expect(await device.states()).toEqual(['paused', ...on, 'held', 'held']);
    await makePro(device);
    expect(await device.states()).toEqual(['paused', ...on, 'active', 'active']);
  });

  test('a held alert is silent, and waits for a new crossing once resumed', async () => {
    await makePro(device);
    await addMany(4);
    await lapse(world.server, device);
    await world.moveTo(101);
    await makePro(device);
    await world.moveTo(102);
    expect(await device.states()).toEqual(['triggered', 'triggered', 'triggered', 'active']);
  });
});

test('an account adopts a device’s alerts, within its plan, and their history', async () => {
  const account = await world.newDevice();
  const fired = await device.add({ upper: '99.5' });
  await world.moveTo(99.75);
  const own = [...(await addMany(2)), ...(await addMany(2, account))];
  await device.save(own[2], { upper: '777' });

  const [from, to] = await Promise.all([device, account].map(world.server.ownerId));
  await world.server.subjects.alerts.adopt(from, to);
  expect(await device.list()).toEqual([]);
  expect(await account.states()).toEqual(['triggered', 'active', 'active', 'active', 'held']);
  expect((await account.save(fired.id, { editId: fired.editId })).body.state).toBe('triggered');
  await world.moveTo(101);
  const ids = (await account.notified()).map(({ alertId }) => alertId);
  expect(ids.sort()).toEqual([fired.id, ...own.slice(0, 3)].sort());
});
