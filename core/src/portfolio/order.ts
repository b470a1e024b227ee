import type { LedgerTrade } from './schemas';

type Placed = Pick<LedgerTrade, 'id' | 'tradedAt' | 'enteredAt'>;

export interface Timed<T extends Placed = LedgerTrade> {
  trade: T;
  time: number;
}

export const timed = <T extends Placed>(trade: T): Timed<T> => ({
  trade,
  time: Date.parse(trade.tradedAt),
});

/** By code unit, since `localeCompare` differs between devices. */
export const compareIds = (a = '', b = ''): number => (a < b ? -1 : Number(a > b));

const entryTime = ({ enteredAt }: Placed) => (enteredAt ? Date.parse(enteredAt) : 0);

export const compareTimed = (a: Timed<Placed>, b: Timed<Placed>): number =>
  a.time - b.time || entryTime(a.trade) - entryTime(b.trade) || compareIds(a.trade.id, b.trade.id);

/** Oldest first, and ties in the order entered, so that every device replays alike. */
export const inReplayOrder = <T extends Placed>(trades: readonly T[]): Timed<T>[] =>
  trades.map(timed).sort(compareTimed);

/** After every other trade's, even when the clock was set back or two saves share a millisecond. */
export const nextEntryTime = (trades: readonly LedgerTrade[], now: number): number =>
  trades.reduce((time, trade) => Math.max(time, entryTime(trade) + 1), now);

/** The index of the last item at or before `time` in a list sorted by time, or -1. */
export function indexAt<T>(items: readonly T[], time: number, timeOf: (item: T) => number): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (timeOf(items[middle] as T) <= time) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}
