import { expect, test } from 'vitest';
import { adCatalogSchema } from '../api/ads';
import { DAY, HOUR, isoTime } from '../time';
import { chooseAd } from './choose';
import { recordPlaced, recordView } from './history';
import { catalogOf, makeAd, makeContext, NOW } from './testing/ads';

const choose = (ads, changes = {}, seed = 1) =>
  chooseAd(catalogOf(ads), makeContext(changes), seed);
const seeds = (length) => Array.from({ length }, (_, seed) => seed);
const viewedAt = (ad, times) => times.reduce((history, at) => recordView(history, ad, at), {});

test.each([
  ['another language', { language: 'de' }, {}],
  ['another category', { categoryIds: ['defi'] }, { categoryId: 'nft' }],
  ['a category, in a mixed feed', { categoryIds: ['defi'] }, {}],
  ['a start still to come', { startsAt: isoTime(NOW + 1) }, {}],
  ['an end that has come', { endsAt: isoTime(NOW) }, {}],
  [
    'a financial promotion beside an important story',
    { isFinancial: true },
    { isBesideImportant: true },
  ],
  ['a hidden ad', { id: 'hidden' }, { hiddenIds: ['hidden'] }],
  ['a hidden campaign', { campaignId: 'hidden' }, { hiddenIds: ['hidden'] }],
])('%s neither shows nor starves a lower priority', (_name, changes, context) => {
  const [barred, live] = [makeAd({ priority: 9, weight: 1000, ...changes }), makeAd()];
  expect(choose([barred], context)).toBeNull();
  expect(choose([barred, live], context).ad).toBe(live);
});

test('an expired catalogue shows nothing', () => {
  expect(chooseAd({ ads: [makeAd()], expiresAt: isoTime(NOW) }, makeContext(), 1)).toBeNull();
});

test('priority beats any weight, wherever it is listed', () => {
  const [low, high] = [makeAd({ weight: 1000 }), makeAd({ priority: 2 })];
  expect([choose([low, high]).ad, choose([high, low]).ad]).toEqual([high, high]);
});

test('a seed repeats its choice, and shares follow weights and not the number of ads', () => {
  const heavy = makeAd({ weight: 3 });
  const ads = [heavy, ...seeds(5).map(() => makeAd({ campaignId: 'light' }))];
  const draw = () => seeds(10_000).map((seed) => choose(ads, {}, seed).ad === heavy);
  const wins = draw();
  expect(draw()).toEqual(wins);
  expect(Math.abs(wins.filter(Boolean).length / wins.length - 0.75)).toBeLessThan(0.02);
});

test('a campaign’s ads take turns', () => {
  const ads = seeds(3).map(() => makeAd({ campaignId: 'one' }));
  let history = recordPlaced({}, ads[0]);
  const order = seeds(6).map((seed) => {
    const { ad } = choose(ads, { history }, seed);
    history = recordPlaced(history, ad);
    return ads.indexOf(ad);
  });
  expect(order).toEqual([1, 2, 0, 1, 2, 0]);
});

test('loads spend no cap, but a card that waits for its view holds one', () => {
  const ad = makeAd({ dailyCap: 1, totalCap: 1 });
  const history = seeds(20).reduce((each) => recordPlaced(each, ad), {});
  expect(choose([ad], { history }).ad).toBe(ad);
  expect(choose([ad], { history, waitingCampaignIds: [ad.campaignId] })).toBeNull();
});

test('the daily cap covers a campaign’s ads for any 24 hours, and the total cap for good', () => {
  const ad = makeAd({ dailyCap: 2, totalCap: 3 });
  const ads = [ad, { ...ad, id: 'sibling' }];
  const history = viewedAt(ad, [NOW, NOW + HOUR]);
  expect(choose(ads, { history, now: NOW + DAY - 1 })).toBeNull();
  expect(choose(ads, { history, now: NOW + DAY })).not.toBeNull();
  expect(
    choose(ads, { history: recordView(history, ad, NOW + DAY), now: NOW + 90 * DAY }),
  ).toBeNull();
});

test('the reasons are the real ones', () => {
  const ad = makeAd({ categoryIds: ['defi'], dailyCap: 3, totalCap: 9 });
  const context = { categoryId: 'defi', history: viewedAt(ad, [NOW - 2 * DAY, NOW - HOUR]) };
  expect(choose([ad], context).reasons).toEqual({
    language: 'en',
    categoryId: 'defi',
    campaignsInDraw: 1,
    viewsToday: 1,
    dailyCap: 3,
    viewsInAll: 2,
    totalCap: 9,
  });
  expect(choose([makeAd(), makeAd()], context).reasons).toMatchObject({
    categoryId: null,
    campaignsInDraw: 2,
  });
});

test.each([
  { link: 'http://sponsor.example' },
  { link: 'javascript:void(0)' },
  { link: 'https://bank.example@sponsor.example' },
  { link: 'https:///sponsor.example' },
  { link: 'app:Settings' },
  { imageUrl: 'https://sponsor.example/pixel.png' },
  { imageUrl: '/ads/images/..' },
  { isFinancial: true },
  { title: 'x'.repeat(91) },
  { weight: 0 },
])('one bad ad is dropped alone: %j', (changes) => {
  const good = [makeAd({ link: 'app:Paywall' }), makeAd({ title: '🚀'.repeat(90) })];
  expect(adCatalogSchema.parse(catalogOf([makeAd(changes), null, ...good])).ads).toEqual(good);
});
