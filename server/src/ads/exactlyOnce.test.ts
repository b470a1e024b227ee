import { randomUUID } from 'node:crypto';
import { seededRandom } from '@crypto-news/core/ads/testing/ads';
import { DAY, isoTime } from '@crypto-news/core/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { hasPostgres, startPostgres } from '../testing/postgres';
import { startTestServer } from '../testing/server';
import { startServerProcess } from '../testing/serverProcess';
import { adCampaigns } from './tables';

const BATCH = 500;
const SENDERS = 4;
const FIGURES = { served: 'served', viewable: 'viewable', click: 'clicks' };

/** Batches that hold each of `count` events twice, shuffled, and the totals that they should give. */
async function prepare(server, count) {
  const random = seededRandom(7);
  const { ads } = (await server.get('/ads/catalog')).body;
  const events = [];
  const expected = {};
  while (events.length < count) {
    const at = isoTime(Date.now() - random(6) * DAY);
    const placement = { placementId: randomUUID(), adId: ads[random(ads.length)].id, at };
    const totals = (expected[`${at.slice(0, 10)} ${placement.adId}`] ??= {
      served: 0,
      viewable: 0,
      clicks: 0,
    });
    const steps = Math.min(random(10) === 0 ? 3 : 1 + random(2), count - events.length);
    for (const [type, figure] of Object.entries(FIGURES).slice(0, steps)) {
      events.push({ ...placement, type });
      totals[figure]++;
    }
  }
  const shuffled = [...events, ...events]
    .map((event) => ({ event, place: random(2 ** 31) }))
    .sort((a, b) => a.place - b.place)
    .map(({ event }) => event);
  const batches = [];
  for (let start = 0; start < shuffled.length; start += BATCH) {
    const { token } = await server.newDevice();
    batches.push({ token, events: shuffled.slice(start, start + BATCH) });
  }
  return { batches, expected };
}

/** As phones do: a batch leaves the queue once it is answered. Ends when the server is gone. */
async function drain(server, queue, onAnswer = () => undefined) {
  async function sender() {
    for (let batch; (batch = queue.pop()); onAnswer()) {
      const [sent] = await Promise.allSettled([
        server.as(batch.token).post('/ads/events', { events: batch.events }),
      ]);
      if (sent.status === 'rejected') return queue.push(batch);
      expect(sent.value.body).toEqual({ accepted: BATCH, refused: [] });
    }
  }
  await Promise.all(Array.from({ length: SENDERS }, sender));
}

async function totalsOf(server) {
  const { rows } = (await server.staff.get('/admin/api/ads/report')).body;
  return Object.fromEntries(
    rows.map(({ day, adId, served, viewable, clicks }) => [
      `${day} ${adId}`,
      { served, viewable, clicks },
    ]),
  );
}

test('100,000 events, sent twice and shuffled, count once through a kill -9', async () => {
  const server = await startServerProcess();
  onTestFinished(() => server.close());
  const { batches, expected } = await prepare(server, 100_000);
  const half = batches.length / 2;
  let killed;
  await drain(server, batches, () => void (batches.length < half && (killed ??= server.kill())));
  await killed;
  expect(batches.length).toBeGreaterThan(half / 2);
  await server.start();
  await drain(server, batches);
  expect(await totalsOf(server)).toEqual(expected);
}, 300_000);

test.skipIf(!hasPostgres)('two servers on one database count once and share a pause', async () => {
  const postgres = await startPostgres();
  const start = () => startTestServer({ env: { DATABASE_URL: postgres.url } });
  const [one, two] = await Promise.all([start(), start()]);
  onTestFinished(async () => {
    await Promise.all([one.close(), two.close()]);
    await postgres.stop();
  });
  const { batches, expected } = await prepare(one, 5000);
  const reversed = batches.map((batch) => ({ ...batch, events: batch.events.toReversed() }));
  await Promise.all([drain(one, batches), drain(two, reversed)]);
  expect(await totalsOf(two)).toEqual(expected);

  const { ofType } = await (await two.newDevice()).openSocket();
  await one.services.db.update(adCampaigns).set({ state: 'paused' });
  await one.subjects.ads.refresh();
  await vi.waitFor(() => expect(ofType('changed')).toHaveLength(1), 5000);
  expect((await two.get('/ads/catalog')).body.ads).toEqual([]);
});
