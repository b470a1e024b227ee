import { expect, test } from 'vitest';
import { moneyFormat } from './format';

const en = moneyFormat('en');
const plain = (text: string) => text.replace(/\u00a0/g, ' ');

test.each([
  ['en', '$1,234,567.51', '+1.20%', '$1.23T'],
  ['de', '1.234.567,51 $', '+1,20 %', '1,23 Bio. $'],
  ['es', '1.234.567,51 $', '+1,20 %', '1,23 B $'],
  ['ru', '1 234 567,51 $', '+1,20 %', '1,23 трлн $'],
  ['ar', '\u2066$1,234,567.51\u2069', '\u2066+1.20%\u2069', '\u2066$1.23T\u2069'],
] as const)('%s has its own notation', (language, money, percent, cap) => {
  const format = moneyFormat(language);
  expect(plain(format.money('1234567.505', 'USD'))).toBe(money);
  expect(plain(format.signedPercent(1.2).text)).toBe(percent);
  expect(plain(format.compact(1.234e12, 'USD'))).toBe(cap);
});

test('money is rounded once, half up, on exact digits', () => {
  expect(en.money(1.005, 'USD')).toBe('$1.01');
  expect(en.money('-1.005', 'EUR')).toBe('−€1.01');
  expect(en.money('9007199254740993.12', 'USD')).toBe('$9,007,199,254,740,993.12');
  expect(plain(en.money('0.123456785', 'BTC'))).toBe('0.12345679 BTC');
  expect(plain(en.money(5, 'CHF'))).toBe('5.00 CHF');
});

test.each([
  [64210.555, '$64,210.56'],
  [0.5, '$0.5000'],
  [0.99996, '$1.00'],
  [0.099996, '$0.1000'],
  [0.0000231, '$0.00002310'],
  [3.84e-18, '$0.000000000000000003840'],
  [0, '$0.00'],
])('the unit price %d is %s', (price, text) => {
  expect(en.price(price, 'USD')).toBe(text);
});

test('a short price counts a long run of zeros', () => {
  expect(en.shortPrice(3.84e-18, 'USD')).toBe('$0.0₁₇3840');
  expect(en.shortPrice(0.0000231, 'USD')).toBe('$0.00002310');
});

test('sign and trend follow the digits shown', () => {
  expect(en.signedMoney('10000', 'USD')).toEqual({ text: '+$10,000.00', trend: 'gain' });
  expect(en.signedMoney('-0.005', 'USD')).toEqual({ text: '−$0.01', trend: 'loss' });
  expect(en.signedMoney('-0.004', 'USD')).toEqual({ text: '$0.00', trend: 'flat' });
  expect(en.signedPercent(-0.001)).toEqual({ text: '0.00%', trend: 'flat' });
});

test('unknown is a dash, never zero', () => {
  expect(en.signedMoney(null, 'USD')).toEqual({ text: '—', trend: 'unknown' });
  expect([en.price(undefined, 'USD'), en.compact(NaN), en.quantity(null)]).toEqual(['—', '—', '—']);
});

test('a quantity has up to 8 places, and dust is not shown as 0', () => {
  expect(en.quantity('1234.500000004')).toBe('1,234.5');
  expect(plain(en.quantity('0.000000003', 'ETH'))).toBe('0.000000003 ETH');
});

test('a compact figure carries over to the next scale', () => {
  expect([999.5, 999_999, 19_800_000, 4.2e17].map((figure) => en.compact(figure))).toEqual([
    '999.50',
    '1.00M',
    '19.80M',
    '420,000.00T',
  ]);
});
