import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { makePro } from '../billing/testing/plans';
import { startProvider } from '../testing/provider';
import { startServerProcess } from '../testing/serverProcess';
import { alertCalls } from './testing/alertServer';

const PATIENCE = { timeout: 30_000 };

test('a kill -9 neither loses nor repeats an alert', async () => {
  const provider = await startProvider();
  provider.setPrice('bitcoin', 99);
  const server = await startServerProcess({ MARKET_URL: provider.url, MARKET_POLL_SECONDS: '1' });
  onTestFinished(() => server.close().then(() => provider.close()));
  const price = async () => (await server.get('/coins')).body.coins[0]?.price;
  await expect.poll(price, PATIENCE).toBe(99);

  const device = alertCalls(await server.newDevice());
  await makePro(device);
  const ids = [];
  for (const upper of ['100', '200', '300']) {
    for (const repeat of Array(10).fill(['once', 'always']).flat()) {
      ids.push((await device.add({ upper, repeat })).id);
    }
  }
  const count = async () => (await device.notified()).length;

  // Crossed while the server was down.
  await server.kill();
  provider.setPrice('bitcoin', 101);
  await server.start();
  await expect.poll(count, PATIENCE).toBe(20);

  // Killed as it learns the price, which is just before the check, and then just after a check.
  for (const [next, type, total] of [
    [201, 'tick', 40],
    [301, 'notification', 60],
  ] as const) {
    const { socket, ofType } = await device.openSocket();
    provider.setPrice('bitcoin', next);
    while (!JSON.stringify(ofType(type)).match(`[,:]${next},`)) await once(socket, 'message');
    await server.kill();
    await server.start();
    await expect.poll(count, PATIENCE).toBe(total);
  }

  for (const next of [302, 303]) {
    provider.setPrice('bitcoin', next);
    await expect.poll(price, PATIENCE).toBe(next);
  }
  expect((await device.notified()).map(({ alertId }) => alertId).sort()).toEqual(ids.sort());
});
