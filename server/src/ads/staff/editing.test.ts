import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { picture, startStaffDesk } from './testing/staffDesk';

let desk: Awaited<ReturnType<typeof startStaffDesk>>;
beforeAll(async () => {
  desk = await startStaffDesk();
});
afterAll(() => desk.server.close());

test('a campaign reaches readers only while it runs, and says why when it does not', async () => {
  const { id, path, texts } = await desk.saveCampaign({ categoryIds: 'defi', dailyCap: ' 3 ' });
  expect(texts('[role=status] li')).toEqual([
    expect.stringContaining('draft'),
    expect.stringContaining('no running ad'),
  ]);
  await desk.saveAd(id, { body: ' Two\r\nlines ' });
  expect(await desk.listed(id)).toEqual([]);
  expect((await desk.move(path, 'active')).texts('[role=status]')).toEqual(['Showing to readers.']);
  expect(await desk.listed(id)).toMatchObject([
    { body: 'Two lines', categoryIds: ['defi'], dailyCap: 3, totalCap: null },
  ]);
  await desk.move(path, 'paused');
  await desk.saveCampaign({ name: 'Edited from an old tab' }, id);
  expect(await desk.listed(id)).toEqual([]);
  await desk.move(path, 'archived');
  expect((await desk.open('/admin/ads')).texts('td a')).not.toContain('Edited from an old tab');
  expect((await desk.open('/admin/ads?archived')).texts('td a')).toEqual([
    'Edited from an old tab',
  ]);
});

test('times are UTC, and come back in the form as they were typed', async () => {
  const { id, path } = await desk.saveCampaign({ startsAt: '2027-03-10T12:30' });
  await desk.saveAd(id);
  expect((await desk.move(path, 'active')).texts('[role=status] li')).toEqual([
    'Its start has not come yet.',
  ]);
  expect(await desk.listed(id)).toMatchObject([{ startsAt: '2027-03-10T12:30:00.000Z' }]);
  expect((await desk.open(`${path}/edit`)).valueOf('startsAt')).toBe('2027-03-10T12:30');
});

test.each([
  ['Name', { name: ' ' }],
  ['Name', { name: 'a\u0001b' }],
  ['Sponsor', { sponsor: 'x'.repeat(26) }],
  ['Weight', { weight: '0' }],
  ['Daily cap', { dailyCap: '101' }],
  ['Total cap', { totalCap: '1.000' }],
  ['Start (UTC)', { startsAt: '2027-02-30T10:00' }],
  ['End (UTC)', { startsAt: '2027-03-02T10:00', endsAt: '2027-03-01T10:00' }],
  ['Goal of views', { goalViews: '1000' }],
])('a campaign with a bad %s is refused, and keeps what was typed: %o', async (label, fields) => {
  const { status, faults, valueOf, path } = await desk.saveCampaign(fields);
  expect(status).toBe(400);
  expect(faults.map((fault) => fault.split(':')[0])).toEqual([label]);
  for (const [name, value] of Object.entries(fields)) expect(valueOf(name)).toBe(value);
  expect((await desk.open(path)).status).toBe(404);
});

test.each([
  ['title', 90],
  ['body', 140],
  ['button', 15],
  ['riskWarning', 600],
])('%s takes %i characters and no more', async (name, most) => {
  const { id } = await desk.addCampaign();
  expect((await desk.saveAd(id, { [name]: '🚀'.repeat(most) })).status).toBe(200);
  const refused = await desk.saveAd(id, { [name]: 'x'.repeat(most + 1) });
  expect(refused.faults).toEqual([expect.stringContaining(`1 to ${most} characters`)]);
  expect(refused.valueOf(name)).toHaveLength(most + 1);
  expect(await desk.listed(id)).toHaveLength(2);
});

test.each(['http://sponsor.example/', 'javascript:void(0)', 'app:Settings', ''])(
  'the link "%s" is refused',
  async (link) => {
    const { faults } = await desk.saveAd((await desk.addCampaign()).id, { link });
    expect(faults).toEqual([expect.stringMatching(/^Link: must be an https address/)]);
  },
);

test('a form sent twice makes one ad, which keeps its language and its campaign', async () => {
  const [own, other] = [await desk.addCampaign(), await desk.addCampaign()];
  await desk.saveAd(own.id, { title: 'New', language: 'de' }, own.adId);
  expect((await desk.saveAd(other.id, {}, own.adId)).status).toBe(404);
  expect(await desk.listed(own.id)).toMatchObject([{ title: 'New', language: 'en' }]);
});

test('a preview shows both themes and directions as text, and saves nothing', async () => {
  const { id } = await desk.addCampaign();
  const title = '"><img src=x><b>Bold</b>';
  const { texts } = await desk.saveAd(id, { title, intent: 'preview' });
  for (const theme of ['light', 'dark'])
    for (const dir of ['ltr', 'rtl'])
      expect(texts(`.${theme} [dir=${dir}] strong`)).toEqual([title]);
  expect(await desk.listed(id)).toHaveLength(1);
});

test('a financial promotion cannot go live without a warning in each language', async () => {
  const { id, path } = await desk.saveCampaign();
  await desk.saveAd(id, { riskWarning: 'You can lose it all.' });
  const german = await desk.saveAd(id, { language: 'de' });
  await desk.move(path, 'active');
  await desk.saveCampaign({ isFinancial: 'on' }, id);
  expect(await desk.listed(id)).toEqual([]);
  await desk.move(path, 'paused');
  expect((await desk.move(path, 'active')).texts('[role=alert]')).toEqual([
    'Not started. Add a risk warning in German first.',
  ]);
  expect((await desk.saveAd(id, { riskWarning: ' ' })).faults).toEqual([
    'Risk warning: is needed for a financial promotion.',
  ]);
  await desk.move(german.path, 'paused');
  await desk.move(path, 'active');
  expect((await desk.move(german.path, 'active')).status).toBe(409);
  expect(await desk.listed(id)).toMatchObject([{ riskWarning: 'You can lose it all.' }]);
});

test('an image outlives a refused form, and is served resized and without metadata', async () => {
  const { id, adId } = await desk.addCampaign();
  const image = await picture()
    .withExif({ IFD0: { Artist: 'Someone' } })
    .jpeg()
    .toBuffer();
  const imageId = (await desk.saveAd(id, { image, title: '' }, adId)).valueOf('imageId');
  await desk.saveAd(id, { imageId }, adId);
  const [{ imageUrl }] = await desk.listed(id);
  const reply = await fetch(desk.server.url + imageUrl);
  expect(reply.headers.get('content-type')).toBe('image/webp');
  const { width, height, exif } = await sharp(await reply.arrayBuffer()).metadata();
  expect([width, height, exif]).toEqual([1200, 628, undefined]);
  await desk.saveAd(id, { imageId, removesImage: 'on' }, adId);
  expect(await desk.listed(id)).toMatchObject([{ imageUrl: null }]);
  expect((await desk.server.get('/ads/images/none.webp')).status).toBe(404);
});

test.each([
  ['could not be read', async () => Buffer.from('not a picture')],
  ['could not be read', async () => (await picture().png().toBuffer()).subarray(0, 2000)],
  ['JPEG, PNG or WebP', async () => Buffer.from('<svg width="1200" height="628"/>')],
  ['is 100 × 50', () => picture(100, 50).png().toBuffer()],
  ['at most 10 MB', async () => Buffer.alloc(11 * 1024 * 1024)],
])('a bad image is refused with "%s", and the text is kept', async (cause, make) => {
  const { id } = await desk.addCampaign();
  const { faults, valueOf } = await desk.saveAd(id, { image: await make(), title: 'Kept' });
  expect(faults).toEqual([expect.stringContaining(cause)]);
  expect(valueOf('title')).toBe('Kept');
  expect(await desk.listed(id)).toHaveLength(1);
});

test('nobody else can read or change anything', async () => {
  const { id, adId } = await desk.addCampaign();
  const reader = await desk.server.newDevice();
  const campaign = `/campaigns/${id}`;
  for (const [caller, status] of [
    [desk.server, 401],
    [reader, 403],
  ]) {
    for (const path of ['', campaign, '/report', '/report.csv', '/reported'])
      expect((await caller.get(`/admin/ads${path}`)).status).toBe(status);
    for (const path of [`${campaign}/state`, `${campaign}/ads/${adId}/state`, `/reported/${adId}`])
      expect((await caller.post(`/admin/ads${path}`, { state: 'paused' })).status).toBe(status);
  }
  expect(await desk.listed(id)).toHaveLength(1);
});
