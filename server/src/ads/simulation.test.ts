import { chooseAd } from '@crypto-news/core/ads/choose';
import { recordPlaced, recordView } from '@crypto-news/core/ads/history';
import { catalogOf, makeContext, NOW, seededRandom } from '@crypto-news/core/ads/testing/ads';
import { DAY, HOUR, SECOND } from '@crypto-news/core/time';
import { beforeAll, expect, test } from 'vitest';
import { isListed, toCatalogAds } from './listing';
import { AD_TEXT, sumOf } from './testing/adServer';

const DEVICES = 10_000;
const SPAN = 7 * DAY;
const TICK = 2 * SECOND;
const VISITS_PER_DAY = 2;
const SLOTS_PER_VISIT = 3;

const campaign = (id, changes) => ({
  id,
  state: 'active',
  isFinancial: false,
  categoryIds: [],
  startsAt: new Date(NOW),
  endsAt: new Date(NOW + SPAN),
  priority: 1,
  weight: 1,
  dailyCap: null,
  totalCap: null,
  goalViews: null,
  ads: [1, 2].map((n) => ({ ...AD_TEXT, id: `${id}-${n}`, state: 'active' })),
  views: 0,
  seen: [],
  ...changes,
});

const goals = [
  campaign('small goal', { priority: 3, goalViews: 2000 }),
  campaign('large goal', { priority: 3, goalViews: 40_000, dailyCap: 2 }),
  campaign('short goal', { priority: 3, goalViews: 5000, endsAt: new Date(NOW + 2 * DAY) }),
];
const capped = [
  campaign('daily', { priority: 2, dailyCap: 1 }),
  campaign('both', { priority: 2, dailyCap: 2, totalCap: 5 }),
];
const uncapped = [5, 3, 2].map((weight) => campaign(`weight ${weight}`, { weight }));
const campaigns = [...goals, ...capped, ...uncapped];

/**
 * Traffic swings ninefold over a day, and 7 in 10 cards are viewed. A view reaches the server in
 * 20 s, or in 6 hours from the one visit in 20 that loses its connection.
 */
beforeAll(() => {
  const random = seededRandom(3);
  const histories = Array.from({ length: DEVICES }, () => ({}));
  const arrivals = new Map();
  let dueVisits = 0;

  function visit(now, catalog) {
    const device = random(DEVICES);
    const arrival = now + (random(20) === 0 ? 6 * HOUR : 20 * SECOND);
    for (let slot = 0; slot < SLOTS_PER_VISIT; slot++) {
      const context = makeContext({ now, history: histories[device] });
      const { ad } = chooseAd(catalog, context, random(2 ** 31));
      histories[device] = recordPlaced(histories[device], ad);
      if (random(10) >= 7) continue;
      histories[device] = recordView(histories[device], ad, now);
      const viewed = campaigns.find(({ id }) => id === ad.campaignId);
      viewed.seen.push({ device, at: now });
      arrivals.set(arrival, [...(arrivals.get(arrival) ?? []), viewed]);
    }
  }

  const adsOf = new Map(campaigns.map((each) => [each, toCatalogAds(each)]));
  for (let now = NOW; now < NOW + SPAN; now += TICK) {
    for (const viewed of arrivals.get(now) ?? []) viewed.views++;
    arrivals.delete(now);
    const busyness = 1 + 0.8 * Math.sin((2 * Math.PI * now) / DAY);
    dueVisits += (busyness * DEVICES * VISITS_PER_DAY * TICK) / DAY;
    for (; dueVisits >= 1; dueVisits--) {
      const listed = campaigns.filter((each) => isListed(each, now));
      visit(now, catalogOf(listed.flatMap((each) => adsOf.get(each))));
    }
  }
}, 300_000);

test.each([...capped, goals[1]])(
  '$id: its caps are reached and never broken',
  ({ seen, dailyCap, totalCap }) => {
    const byDevice = Array.from({ length: DEVICES }, () => []);
    for (const { device, at } of seen) byDevice[device].push(at);
    const most = (count) => Math.max(...byDevice.map(count));
    const inDayFrom = (times) => (from) =>
      times.filter((at) => at >= from && at < from + DAY).length;
    expect(most((times) => Math.max(...times.map(inDayFrom(times))))).toBe(dailyCap);
    if (totalCap) expect(most((times) => times.length)).toBe(totalCap);
  },
);

test.each(uncapped)('$id: its share is within 2 points of its weight', ({ seen, weight }) => {
  const share = seen.length / uncapped.flatMap((each) => each.seen).length;
  expect(Math.abs(share - weight / sumOf(uncapped, 'weight'))).toBeLessThan(0.02);
});

test.each(goals)(
  '$id: it ends within 3%, and is about half done halfway',
  ({ seen, goalViews, endsAt }) => {
    expect(Math.abs(seen.length / goalViews - 1)).toBeLessThan(0.03);
    const firstHalf = seen.filter(({ at }) => at < (NOW + endsAt.getTime()) / 2);
    expect(Math.abs(firstHalf.length / goalViews - 0.5)).toBeLessThan(0.05);
  },
);
