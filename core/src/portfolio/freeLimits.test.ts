import { expect, test } from 'vitest';
import { coinsPastLimit, goesPastCoinLimit, isPastPortfolioLimit } from './freeLimits';
import { buy, sell } from './testing/trades';

const coins = (count: number) =>
  Array.from({ length: count }, (_, index) => buy('1', 1, { coinId: `coin-${index + 1}` }));

test('an eleventh holding needs PRO, and more of the first ten does not', () => {
  expect(goesPastCoinLimit(coins(9), { after: buy('1', 2) })).toBe(false);
  expect(goesPastCoinLimit(coins(10), { after: buy('1', 2) })).toBe(true);
  expect(goesPastCoinLimit(coins(10), { after: buy('1', 2, { coinId: 'coin-10' }) })).toBe(false);
});

test('a coin that was sold off frees its place', () => {
  const trades = [...coins(10), sell('1', 2, { coinId: 'coin-3' })];
  expect(goesPastCoinLimit(trades, { after: buy('1', 3) })).toBe(false);
});

test('correcting the coin of the tenth holding adds none', () => {
  const before = buy('1', 1);
  const change = { before, after: { ...before, coinId: 'ethereum' } };
  expect(goesPastCoinLimit([...coins(9), before], change)).toBe(false);
});

test('after a lapse the first ten coins entered stay usable, and any can be sold', () => {
  const trades = coins(12).reverse();
  expect(coinsPastLimit(trades)).toEqual(['coin-11', 'coin-12']);
  expect(goesPastCoinLimit(trades, { after: buy('1', 2, { coinId: 'coin-1' }) })).toBe(false);
  expect(goesPastCoinLimit(trades, { after: buy('1', 2, { coinId: 'coin-11' }) })).toBe(true);
  expect(goesPastCoinLimit(trades, { after: sell('1', 2, { coinId: 'coin-11' }) })).toBe(false);
});

test('after a lapse the oldest portfolio stays usable', () => {
  const portfolios = ['2025', '2024'].map((id) => ({
    id,
    name: id,
    displayCurrency: 'USD',
    createdAt: `${id}-01-01T00:00:00Z`,
  }));
  expect(portfolios.map(({ id }) => isPastPortfolioLimit(portfolios, id))).toEqual([true, false]);
});
