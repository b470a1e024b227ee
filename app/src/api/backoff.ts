import { SECOND } from '@crypto-news/core/time';

const LONGEST_DELAY = 30 * SECOND;

/** Doubles from a second. The random half keeps phones from all returning in the same instant. */
export function backoffDelay(failures: number): number {
  const ceiling = Math.min(SECOND * 2 ** failures, LONGEST_DELAY);
  return (ceiling * (1 + Math.random())) / 2;
}
