import { parse } from 'csv-parse/sync';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { adTotals } from '../tables';
import { startStaffDesk } from './testing/staffDesk';

let desk: Awaited<ReturnType<typeof startStaffDesk>>;
beforeAll(async () => {
  desk = await startStaffDesk();
});
afterAll(() => desk.server.close());

async function addCounted(changes = {}, ad = {}) {
  const { id, adId } = await desk.addCampaign(changes, [ad]);
  await desk.server.services.db.insert(adTotals).values([
    { adId, day: '2027-03-09', served: 10, viewable: 10, clicks: 5, hides: 1 },
    { adId, day: '2027-03-10', served: 990, viewable: 490, clicks: 5, reports: 2 },
  ]);
  return id;
}

test('the report takes rates from summed counts, and shows progress toward the goal', async () => {
  const id = await addCounted({ goalViews: 2000 });
  const { texts } = await desk.open(`/admin/ads/report?campaignId=${id}&language=`);
  const totals = ['1,000', '500', '50.0%', '10', '2.0%', '1', '2'];
  expect(texts('.tiles dd')).toEqual(totals);
  for (const table of ['By campaign', 'By ad', 'By language'])
    expect(texts(`[aria-label="${table}"] td.figure`)).toEqual(totals);
  expect(texts('[aria-label="By campaign"] td')[1]).toBe('500 of 2,000 (25%)');
  expect(texts('svg title')).toEqual([
    '2027-03-09: Served 10, Viewable 10, Clicks 5',
    '2027-03-10: Served 990, Viewable 490, Clicks 5',
  ]);
  const oneDay = await desk.open(`/admin/ads/report?campaignId=${id}&to=2027-03-09`);
  expect(oneDay.texts('.tiles dd')[0]).toBe('10');
});

test.each(['from=2027-03-10&to=2027-03-01', 'from=2020-01-01', 'to=yesterday'])(
  'the days %s are refused by name',
  async (query) => {
    const { status, texts } = await desk.open(`/admin/ads/report?${query}`);
    expect([status, texts('small.loss')]).toEqual([400, [expect.stringMatching(/^Last day: /)]]);
    expect((await desk.server.staff.get(`/admin/ads/report.csv?${query}`)).status).toBe(400);
  },
);

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('the CSV keeps %s as text', async (start) => {
  const text = `${start}, "عرض"; ещё`;
  const id = await addCounted({ name: text }, { title: text });
  const { body } = await desk.server.staff.get(`/admin/ads/report.csv?campaignId=${id}`);
  expect(parse(body, { columns: true })).toMatchObject([
    { day: '2027-03-09', campaignName: `'${text}`, title: `'${text}`, clickRate: '0.5' },
    { day: '2027-03-10', served: '990', viewable: '490', viewableRate: '0.494949' },
  ]);
});

test('a reported ad waits until staff have seen every report, and can be paused', async () => {
  const { id, adId } = await desk.addCampaign();
  const reader = await desk.server.newDevice();
  const report = (reason) =>
    reader.post('/ads/events', { events: [desk.event(adId, 'report', { reason })] });
  const decide = (verdict, page) =>
    desk.send(`/admin/ads/reported/${adId}`, { verdict, seen: page.valueOf('seen') });
  await report('scam');
  const first = await desk.open('/admin/ads/reported');
  await report('misleading');
  const second = await decide('keep', first);
  expect(second.texts('.badge')).toEqual(['Misleading: 1', 'Scam: 1']);
  expect(await desk.listed(id)).toHaveLength(1);
  expect((await decide('pause', second)).texts('article')).toEqual([]);
  expect(await desk.listed(id)).toEqual([]);
});
