import { divide, ZERO, type Decimal } from '../money/decimal';

/** Null is unknown, which is never the same as zero. */
export type Known = Decimal | null;

export const percentOf = (part: Known, whole: Known): Known =>
  part && whole && !whole.isZero() ? divide(part.times(100), whole) : null;

/** Leaves out the unknown figures, and is unknown when they all are. */
export function sumOfKnown(figures: Known[]): Known {
  const known = figures.filter((figure) => figure !== null);
  if (known.length === 0 && figures.length > 0) return null;
  return known.reduce((sum, figure) => sum.plus(figure), ZERO);
}

/** Nothing is worth 0 at any price, known or not. */
export function worth(quantity: Decimal, usdPrice: Known, fromUsd: Known): Known {
  if (quantity.isZero()) return ZERO;
  return usdPrice && fromUsd && quantity.times(usdPrice).times(fromUsd);
}
