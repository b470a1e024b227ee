import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { LANGUAGES } from '../api/common';
import { priceSchema, quantitySchema } from './amountSchemas';
import { Decimal } from './decimal';
import { moneyFormat } from './format';
import { parseAmount, type AmountContext } from './parseAmount';

const read = (text: string, context: Partial<AmountContext> = {}) =>
  parseAmount(text, { language: 'en', kind: 'price', unit: 'USD', ...context });

describe.each(LANGUAGES)('in %s', (language) => {
  test.each([
    ['0,5', '0.5'],
    ['0.5', '0.5'],
    ['0,500', '0.5'],
    ['0.500', '0.5'],
    ['.5', '0.5'],
    ['5,', '5'],
    ['+5', '5'],
    ['1,234.50', '1234.5'],
    ['1.234,50', '1234.5'],
    ['1 234,5', '1234.5'],
    ['1\u202f234,567', '1234.567'],
    ["1'234.5", '1234.5'],
    ['1,234,567', '1234567'],
    ['1.234.567', '1234567'],
    ['1234,567', '1234.567'],
    ['1e-8', '0.00000001'],
    ['1.234E-5', '0.00001234'],
    ['١٢٣٤٫٥', '1234.5'],
    ['١٬٢٣٤', '1234'],
    ['١٫٢٣٤', '1.234'],
    ['۱۲،۵', '12.5'],
    [' $1,234.50\n', '1234.5'],
    ['1.234,50\u00a0US$', '1234.5'],
    ['\u200f12 usd', '12'],
    ['0', '0'],
  ])('%j reads as %s', (text, value) => {
    expect(read(text, { language })).toEqual({ ok: true, value });
  });

  test('what the app writes reads back the same', () => {
    const format = moneyFormat(language);
    const amounts = fc
      .tuple(fc.bigInt(1n, 10n ** 22n), fc.integer({ min: 0, max: 18 }))
      .map(([digits, places]) => new Decimal(String(digits)).shiftedBy(-places).toFixed());
    fc.assert(
      fc.property(amounts, (value) => {
        for (const text of [format.editable(value), format.exact(value, 'EUR')]) {
          expect(read(text, { language, unit: 'EUR' })).toMatchObject({ value });
        }
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

test.each([
  ['en', '30,000', '30000', '30'],
  ['de', '1.250', '1250', '1.25'],
  ['es', '1.250', '1250', '1.25'],
  ['ar', '٣٠,٠٠٠', '30000', '30'],
  ['ru', '1.250', '1.25', '1250'],
  ['en', '1.250', '1.25', undefined],
  ['de', '30,000', '30', undefined],
] as const)('in %s, %s reads as %s, or else %s', (language, text, value, otherReading) => {
  expect(read(text, { language })).toEqual({ ok: true, value, otherReading });
});

test.each([
  ['  ', 'empty'],
  ['abc', 'not-a-number'],
  ['30k', 'not-a-number'],
  ['.', 'not-a-number'],
  ['0x10', 'not-a-number'],
  ['Infinity', 'not-a-number'],
  ['0.0₅12', 'not-a-number'],
  ['1,23,4', 'bad-grouping'],
  ['1.2.3', 'bad-grouping'],
  ['12 34', 'bad-grouping'],
  ['1,234 567', 'bad-grouping'],
  ['€5', 'other-currency'],
  ['CA$5', 'other-currency'],
  ['5 EUR', 'other-currency'],
  ['-5', 'negative'],
  ['−$5', 'negative'],
  ['1e999999', 'too-large'],
  ['1e24', 'too-large'],
  ['1e-999999', 'too-many-decimals'],
])('%j is refused as %s', (text, reason) => {
  expect(read(text)).toEqual({ ok: false, reason });
});

test('a quantity is above 0, has 18 places, and takes its own ticker only', () => {
  const quantity = (text: string, unit = 'BTC') => read(text, { kind: 'quantity', unit });
  expect(quantity('0')).toEqual({ ok: false, reason: 'zero' });
  expect(quantity('1e-18')).toEqual({ ok: true, value: '0.000000000000000001' });
  expect(quantity('1e-19')).toEqual({ ok: false, reason: 'too-many-decimals' });
  expect(quantity('0.5 btc')).toEqual({ ok: true, value: '0.5' });
  expect(quantity('$100')).toEqual({ ok: false, reason: 'other-currency' });
  expect(quantity('21 1INCH', '1INCH')).toEqual({ ok: true, value: '21' });
  expect(quantity('21INCH', '1INCH').ok).toBe(false);
  expect(quantity('142', '42')).toEqual({ ok: true, value: '142' });
  expect(quantity('4 000', '4')).toEqual({ ok: true, value: '4000' });
});

test('whatever is accepted passes the schema of its kind', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'00123456789.., e-$٥٫'), maxLength: 12 });
  fc.assert(
    fc.property(typed, (text) => {
      const price = read(text);
      const quantity = read(text, { kind: 'quantity' });
      if (price.ok) priceSchema.parse(price.value);
      if (quantity.ok) quantitySchema.parse(quantity.value);
    }),
    { seed: 2, numRuns: 3000 },
  );
});
