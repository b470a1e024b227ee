import { DAY, MINUTE } from '@crypto-news/core/time';
import { expect, test } from 'vitest';
import { createSpending } from './shares';
import { startMarketServer } from './testing/marketServer';

test('a share holds by the minute and the day, across a restart, and apart from others', async () => {
  const { server, clock } = await startMarketServer();
  async function granted(share = 'charts') {
    const spend = () => createSpending(server.services)(share, { perMinute: 3, perDay: 5 });
    return (await Promise.all(Array.from({ length: 10 }, spend))).filter(Boolean).length;
  }
  expect(await granted()).toBe(3);
  await server.restart();
  clock.advance(MINUTE);
  expect([await granted(), await granted('history')]).toEqual([2, 3]);
  clock.advance(DAY);
  expect(await granted()).toBe(3);
});
