import { adCatalogSchema } from '@crypto-news/core/api/ads';
import { LANGUAGES } from '@crypto-news/core/api/common';
import { DAY, HOUR, MINUTE } from '@crypto-news/core/time';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test, vi } from 'vitest';
import { loadCampaigns } from './campaigns';
import { isOutranked, whyNotShowing } from './status';
import { adCampaigns } from './tables';
import { startAdServer } from './testing/adServer';

const { server, clock, addCampaign, event, listed } = await startAdServer();
afterAll(() => server.close());

const later = (milliseconds) => new Date(clock.now() + milliseconds);
const load = async (id) => (await loadCampaigns(server.services.db)).find((each) => each.id === id);
const causes = async (id) => whyNotShowing(await load(id), clock.now());
const pace = () => server.services.jobs.run('ad-pacing');

async function setState(id, state) {
  await server.services.db.update(adCampaigns).set({ state }).where(eq(adCampaigns.id, id));
  await server.subjects.ads.refresh();
}

test.each(LANGUAGES)('a new server has three house campaigns in %s', async (language) => {
  const { ads } = adCatalogSchema.parse(
    (await server.get(`/ads/catalog?language=${language}`)).body,
  );
  expect(ads.map((ad) => `${ad.language} ${ad.link}`)).toEqual(
    ['Paywall', 'AlertForm', 'Portfolios'].map((screen) => `${language} app:${screen}`),
  );
});

test('an unknown language is named, and an unchanged catalogue is not sent again', async () => {
  expect((await server.get('/ads/catalog?language=xx')).body.error.field).toBe('language');
  const etag = (await server.get('/ads/catalog')).headers.get('etag');
  expect((await server.get('/ads/catalog', undefined, { 'if-none-match': etag })).status).toBe(304);
});

test('pausing tells open apps, and a restart does not bring a house campaign back', async () => {
  const [{ campaignId }] = (await server.get('/ads/catalog')).body.ads;
  const { ofType } = await (await server.newDevice()).openSocket();
  await setState(campaignId, 'paused');
  expect(await listed(campaignId)).toEqual([]);
  await vi.waitFor(
    () => expect(ofType('changed')).toEqual([{ type: 'changed', subject: 'ads' }]),
    5000,
  );
  await server.restart();
  expect((await server.get('/ads/catalog')).body.ads).toHaveLength(10);
});

test('the catalogue always has most of its hour left', async () => {
  for (const pause of [9 * MINUTE, 9 * MINUTE, DAY]) {
    clock.advance(pause);
    const left = Date.parse((await server.get('/ads/catalog')).body.expiresAt) - clock.now();
    expect(left).toBeGreaterThan(50 * MINUTE);
    expect(left).toBeLessThanOrEqual(HOUR);
  }
});

test('a bad ad is left out alone, and internal fields are never listed', async () => {
  const { id, adId } = await addCampaign({ goalViews: 987654321 }, [
    {},
    { link: 'ftp://sponsor.example' },
  ]);
  const ads = await listed(id);
  expect(ads.map((ad) => ad.id)).toEqual([adId]);
  expect(JSON.stringify(ads)).not.toMatch(/Internal name|987654321/);
});

test.each([
  ['draft', () => ({ state: 'draft' }), [{}]],
  ['not-started', () => ({ startsAt: later(2 * HOUR) }), [{}]],
  ['ended', () => ({ endsAt: later(0) }), [{}]],
  ['no-ads', () => ({}), [{ state: 'paused' }]],
  [
    'no-risk-warning',
    () => ({ isFinancial: true }),
    [{ riskWarning: 'Risky' }, { language: 'de' }],
  ],
])('a campaign is not listed, and staff learn why: %s', async (cause, changes, ads) => {
  const { id } = await addCampaign(changes(), ads);
  expect([await listed(id), await causes(id)]).toEqual([[], [cause]]);
});

test('a scheduled campaign is listed before its start and unlisted at its end', async () => {
  const { id } = await addCampaign({ startsAt: later(62 * MINUTE), endsAt: later(65 * MINUTE) });
  const counts = [];
  for (const minutes of [0, 3, 61, 1]) {
    clock.advance(minutes * MINUTE);
    await pace();
    counts.push((await listed(id)).length);
  }
  expect(counts).toEqual([0, 1, 1, 0]);
});

test('a goal is released by the hour, spent by views only, and stopped at', async () => {
  const { id, adId } = await addCampaign({
    goalViews: 190,
    startsAt: later(0),
    endsAt: later(20 * HOUR),
  });
  const device = await server.newDevice();
  async function after(length, type) {
    await device.post('/ads/events', { events: Array.from({ length }, () => event(adId, type)) });
    await pace();
    return [(await listed(id)).length, ...(await causes(id))];
  }
  expect(await after(300, 'served')).toEqual([1]);
  expect(await after(9, 'viewable')).toEqual([1]);
  expect(await after(1, 'viewable')).toEqual([0, 'ahead-of-pace']);
  clock.advance(HOUR);
  expect(await after(0, 'viewable')).toEqual([1]);
  clock.advance(17 * HOUR);
  expect(await after(179, 'viewable')).toEqual([1]);
  expect(await after(1, 'viewable')).toEqual([0, 'goal-reached']);
});

test('only a live, unlimited campaign of higher priority outranks another', async () => {
  const low = await load((await addCampaign({ priority: 5 })).id);
  const high = await load((await addCampaign({ priority: 6 })).id);
  const outranks = (changes) => isOutranked(low, [low, { ...high, ...changes }], clock.now());
  expect(outranks({})).toBe(true);
  const yielding = [
    { dailyCap: 3 },
    { endsAt: later(0) },
    { categoryIds: ['defi'] },
    { priority: 5 },
  ];
  expect(yielding.filter(outranks)).toEqual([]);
});
