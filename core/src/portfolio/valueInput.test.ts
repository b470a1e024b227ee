import { expect, test } from 'vitest';
import { Decimal } from '../money/decimal';
import cases from './fixtures/cases.json';
import published from './fixtures/published.json';
import { valueInput, valueInputSchema } from './valueInput';

const value = (input: unknown) => valueInput(valueInputSchema.parse(input));

/** Puts the expected text in place of each figure that is near enough, so a diff shows the rest. */
function aligned(actual: unknown, expected: unknown, name = ''): unknown {
  if (typeof actual === 'string' && typeof expected === 'string' && name !== 'error') {
    const relative = new Decimal(expected).abs().times(name === 'averageCost' ? 1e-9 : 1e-10);
    const allowed = { quantity: 0, averageCost: relative }[name] ?? Decimal.max(relative, 1e-10);
    return new Decimal(actual).minus(expected).abs().lte(allowed) ? expected : actual;
  }
  if (!actual || typeof actual !== 'object') return actual;
  const figures = Object.entries(actual);
  return Object.fromEntries(
    figures.map(([key, x]) => [key, aligned(x, Object(expected)[key], key)]),
  );
}

test.each(cases)('$name', ({ input, expect: expected }) => {
  expect(aligned(value(input), expected)).toEqual(expected);
});

test.each(published)('$name', ({ currency, trades, currentPrice, tolerance, expect: expected }) => {
  const output = value({
    now: '2026-01-01T00:00:00Z',
    currency,
    trades: trades.map((trade) => ({ ...trade, coinId: 'coin', priceCurrency: currency })),
    prices: { coin: currentPrice ?? '1' },
    rates: { [currency]: [['2026-01-01', '1']] },
  });
  for (const [name, figure] of Object.entries(expected)) {
    const gap = new Decimal(Object(output).assets.coin[name]).minus(figure).abs();
    expect(gap.toNumber(), name).toBeLessThanOrEqual(Number(tolerance));
  }
});

test.each(['2025-06-01 12:00:00Z', '2025-06-01T14:00:00+0200', '2025-06-01T07:00:00.000-05:00'])(
  '%s is noon in UTC',
  (now) => {
    const input = valueInputSchema.parse({ now, currency: 'USD', trades: [], prices: {} });
    expect(Date.parse(input.now)).toBe(Date.UTC(2025, 5, 1, 12));
  },
);
