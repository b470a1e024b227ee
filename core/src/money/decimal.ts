import BigNumber from 'bignumber.js';

const QUOTIENT_PLACES = 42;
/** A quotient this many powers of ten below 1 still has 38 significant digits. */
const SPARE_PLACES = 3;
const SETTLED_DIGITS = 32;

/** Sums and products are exact. Divide with `divide`: `.div` starves small quotients of digits. */
export const Decimal = BigNumber.clone({
  DECIMAL_PLACES: QUOTIENT_PLACES,
  ROUNDING_MODE: BigNumber.ROUND_HALF_UP,
  // Never in exponent form, so that `toString` and JSON give plain decimal strings.
  EXPONENTIAL_AT: 1e9,
});
export type Decimal = BigNumber;

/** A JSON number counts as the digits it was written with. */
export type DecimalValue = Decimal | string | number;

export const ZERO = new Decimal(0);

/** At least 38 significant digits, however small the quotient. The divisor must not be 0. */
export function divide(dividend: Decimal, divisor: Decimal): Decimal {
  const shift = (divisor.e ?? 0) - (dividend.e ?? 0);
  if (shift <= SPARE_PLACES) return dividend.div(divisor);
  return dividend.shiftedBy(shift).div(divisor).shiftedBy(-shift);
}

/**
 * Drops the guard digits of a figure built from quotients. 90 × (1 ÷ 0.9) becomes 100 again, and
 * a true half cent is not shown rounded down because it came out as …4999.
 */
export const settle = (value: Decimal): Decimal => value.precision(SETTLED_DIGITS);
