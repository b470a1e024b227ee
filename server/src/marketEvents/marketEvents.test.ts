import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@crypto-news/core/time';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startAlertServer, type AlertServer } from '../alerts/testing/alertServer';
import { articles } from '../news/tables';

let world: AlertServer;
let device;
beforeAll(async () => void (world = await startAlertServer()));
afterAll(() => world.close());
beforeEach(async () => {
  world.clock.advance(2 * DAY);
  await world.server.services.db.delete(articles);
  device = await world.newDevice();
});

const events = async () => (await device.notified()).map(({ event }) => event);
const importantCount = () =>
  world.server.services.db.$count(articles, eq(articles.important, true));

async function publish(titles: string[], fields = {}) {
  const { db, jobs } = world.server.services;
  for (const title of titles) {
    const time = new Date(world.clock.advance(MINUTE));
    const source = { sourceId: randomUUID(), sourceName: 'Source' };
    const text = { title, excerpt: '', url: `https://example.org/${randomUUID()}`, language: 'en' };
    await db
      .insert(articles)
      .values({ ...source, ...text, publishedAt: time, collectedAt: time, ...fields });
  }
  await jobs.run('big-stories');
}

const STORY = [
  'Regulator approves first spot Solana fund',
  'First spot Solana fund wins as regulator approves it',
  'Breaking: regulator approves spot Solana fund',
  'Regulator finally approves a spot Solana fund',
];

test('a story is pushed when its fourth source arrives, and never again', async () => {
  await publish([...STORY.slice(0, 3), 'Solana fund manager opens office']);
  expect(await events()).toEqual([]);
  await publish(STORY.slice(3));
  world.clock.advance(5 * HOUR);
  await publish(STORY);
  expect(await events()).toMatchObject([{ type: 'article', title: STORY[0], language: 'en' }]);
  expect(await importantCount()).toBe(8);
});

test.each([
  ['one source repeating itself', () => ({ sourceId: 'same' })],
  ['a first collection', () => ({ isBacklog: true })],
  ['old items', () => ({ publishedAt: new Date(world.clock.now() - 3 * HOUR) })],
  ['sample articles', () => ({ isSample: true })],
])('nothing is pushed for %s', async (_name, fields) => {
  await publish(STORY, fields());
  expect(await events()).toEqual([]);
});

test('a language gets three stories a day, though all are marked', async () => {
  for (const word of ['alpha', 'bravo', 'delta', 'gamma']) {
    await publish(Array(4).fill(`${word}one ${word}two ${word}three`));
  }
  expect([(await events()).length, await importantCount()]).toEqual([3, 16]);
});

test('a sharp move in Bitcoin is pushed once, and a mild one never', async () => {
  for (const change1h of [4.9, -6, -7]) {
    world.provider.setCoin('bitcoin', { change1h });
    await world.poll();
  }
  expect(await events()).toEqual([{ type: 'move', change1h: -6, price: 99 }]);
});
