import { expect, test } from 'vitest';
import { Decimal } from '../money/decimal';
import { isFarFromMarket, marketPriceAt } from './marketPrice';
import { NOW } from './testing/trades';

const quotes = {
  latest: { price: 105432.12945, time: NOW },
  closes: [
    ['2025-06-01T00:00:00Z', 100],
    ['2025-06-02T00:00:00Z', 0.000012345678],
  ],
  rates: { EUR: [['2025-05-30', 0.9]] },
} as const;

test.each([
  ['2025-06-10T12:00:00Z', 'USD', '105432.13'],
  ['2025-06-01T03:00:00Z', 'EUR', '90'],
  ['2025-06-01T22:00:00Z', 'USD', '0.0000123457'],
  ['2025-06-05T00:00:00Z', 'USD', undefined],
  ['2025-06-01T03:00:00Z', 'GBP', undefined],
])('the market price at %s in %s is %s', (time, currency, price) => {
  expect(marketPriceAt(Date.parse(time), currency, quotes)?.toFixed()).toBe(price);
});

test('a price is suspect from ten times off, either way, unless it is 0', () => {
  const suspect = ['0', '10', '10.01', '999', '1000'].filter((price) =>
    isFarFromMarket(price, new Decimal(100)),
  );
  expect(suspect).toEqual(['10', '1000']);
});
