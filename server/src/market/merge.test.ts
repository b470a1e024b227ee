import { HOUR, isoTime } from '@crypto-news/core/time';
import { expect, test } from 'vitest';
import { mergeCoins } from './merge';

const NOW = Date.UTC(2026, 2, 10);
const listed = (id, fields = {}) => ({
  id,
  providerId: id,
  providerRank: null,
  price: 1,
  marketCap: null,
  ...fields,
});
const pairs = (coins, field) => coins.map((coin) => [coin.id, coin[field]]);

test('two coins with one slug keep their ids when their ranks swap', () => {
  const cream = (providerId, providerRank) => listed('cream', { providerId, providerRank });
  const first = mergeCoins([], [cream('b-cream', 2), cream('a-cream', 1)], NOW);
  const second = mergeCoins(first, [cream('b-cream', 1), cream('a-cream', 2)], NOW + 1);
  expect(pairs(first, 'providerId')).toEqual([
    ['cream', 'a-cream'],
    ['b-cream', 'b-cream'],
  ]);
  expect(pairs(second, 'providerId')).toEqual(pairs(first, 'providerId').reverse());
});

test('an alias moves a coin to its id', () => {
  const first = mergeCoins([], [listed('xrp', { providerId: 'xrp-xrp' })], NOW);
  const aliased = listed('ripple', { providerId: 'xrp-xrp', isAliased: true });
  expect(pairs(mergeCoins(first, [aliased], NOW + 1), 'providerId')).toEqual([
    ['ripple', 'xrp-xrp'],
  ]);
});

test('unranked coins follow by market cap, up to 5,000', () => {
  const many = Array.from({ length: 5200 }, (_, n) => listed(`c${n}`, { marketCap: n + 1 }));
  const coins = mergeCoins([], [...many, listed('top', { providerRank: 1 })], NOW);
  expect(coins).toHaveLength(5000);
  expect(pairs(coins.slice(0, 3), 'rank')).toEqual([
    ['top', 1],
    ['c5199', 2],
    ['c5198', 3],
  ]);
});

test("a lagging price shows the provider's time until it moves", () => {
  const lagging = (price) => [listed('a', { price, providerTime: NOW - HOUR })];
  const first = mergeCoins([], lagging(1), NOW);
  expect(first[0].asOf).toBe(isoTime(NOW - HOUR));
  const moved = mergeCoins(first, lagging(2), NOW + 1);
  expect(mergeCoins(moved, lagging(2), NOW + 2)[0].asOf).toBe(isoTime(NOW + 1));
});
