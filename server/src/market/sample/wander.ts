import { createHash } from 'node:crypto';
import { DAY, HOUR, MINUTE, SECOND } from '@crypto-news/core/time';

/** Each layer's period and size. Sizes grow about as the root of time, as in a random walk. */
const LAYERS: [period: number, size: number][] = [
  [4 * SECOND, 0.0003],
  [MINUTE, 0.0007],
  [9 * MINUTE, 0.002],
  [50 * MINUTE, 0.004],
  [5 * HOUR, 0.009],
  [29 * HOUR, 0.02],
  [6 * DAY, 0.045],
  [33 * DAY, 0.1],
  [190 * DAY, 0.22],
];

/**
 * A repeatable path around 0 that looks like a price's logarithm. Any instant can be read
 * directly, so the list, the closes and the charts agree with no stored state.
 */
export function wander(name: string): (time: number) => number {
  const digest = createHash('sha512').update(name).digest();
  const layers = LAYERS.map(([period, size], index) => ({
    period,
    size,
    seed: digest.readInt32LE(index * 4),
  }));
  return (time) =>
    layers.reduce((sum, { period, size, seed }) => {
      const position = time / period + seed / 2 ** 32;
      const knot = Math.floor(position);
      const [before, after] = [scatter(seed + knot), scatter(seed + knot + 1)];
      return sum + size * (before + (after - before) * (position - knot));
    }, 0);
}

/** Spreads neighbouring integers over -1 to 1. */
function scatter(integer: number) {
  let bits = Math.imul(integer ^ (integer >>> 16), 0x45d9f3b);
  bits = Math.imul(bits ^ (bits >>> 16), 0x45d9f3b);
  return (bits ^ (bits >>> 16)) / 2 ** 31;
}
