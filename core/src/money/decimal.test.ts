import { expect, test } from 'vitest';
import { Decimal, divide, settle } from './decimal';

test.each(['1e20', '1', '1e-4', '1e-60'])('a third of %s keeps 38 significant digits', (value) => {
  expect(divide(new Decimal(value), new Decimal(3)).precision()).toBeGreaterThanOrEqual(38);
});

test('settling restores a figure that quotients had blurred', () => {
  const perEuro = divide(new Decimal(1), new Decimal('0.9'));
  expect(settle(perEuro.times('9.0045')).toString()).toBe('10.005');
});
