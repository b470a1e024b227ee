import type { Chart, ChartRange, ExchangeQuote } from '@crypto-news/core/api/chart';
import { DAY, isoTime, MINUTE } from '@crypto-news/core/time';
import { ceilTo, floorTo, RANGES } from './ranges';
import type { Bar, Point } from './source';

const MOST_POINTS = 400;
const MOST_CANDLES = 120;
const MOST_EXCHANGES = 50;
/** How far from the other exchanges a price may be. Local premiums stay within it. */
const WIDEST_SPREAD = 1.2;
/** A price this near the end of a period is stamped with that end. */
const CLOSING_MARGIN = 5 * MINUTE;
/** Weekly candles start on Mondays. */
const FIRST_MONDAY = 4 * DAY;

const median = (values: number[]) => values.toSorted((a, b) => a - b)[(values.length - 1) >> 1];

/** Oldest first. Of two with the same time, the later in the list stands. */
function inOrder<Item>(items: Item[], timeOf: (item: Item) => number) {
  const byTime = new Map(items.map((item) => [timeOf(item), item]));
  return [...byTime.values()].sort((a, b) => timeOf(a) - timeOf(b));
}

/** The usual distance between neighbouring times, or 0 with fewer than two. */
export function usualStep(times: number[]) {
  const sorted = inOrder(times, Number);
  return median(sorted.slice(1).map((time, index) => time - (sorted[index] ?? time))) ?? 0;
}

/** The last price of each period that has ended. One from well before the end keeps its time. */
export function closesOf(points: Point[], step: number, now: number): Point[] {
  const sorted = inOrder(points, ([time]) => time);
  const lastByEnd = new Map(sorted.map((point) => [ceilTo(step, point[0]), point]));
  return [...lastByEnd]
    .filter(([end]) => end <= now)
    .map(([end, [time, price]]) => [end - time <= CLOSING_MARGIN ? end : time, price]);
}

function widen(bars: Bar[], width: number) {
  const byStart = new Map<number, Bar>();
  for (const bar of bars) {
    const time = floorTo(width, bar.time - FIRST_MONDAY) + FIRST_MONDAY;
    const { open, high, low } = byStart.get(time) ?? bar;
    const extremes = { high: Math.max(high, bar.high), low: Math.min(low, bar.low) };
    byStart.set(time, { time, open, ...extremes, close: bar.close });
  }
  return [...byStart.values()];
}

/** Each move between two points belongs to the period in which it ended. */
function barsFromPoints(points: Point[], width: number) {
  const moves = points.map(([time, close], index) => {
    const open = points[index - 1]?.[1] ?? close;
    return enclosed({ time: time - 1, open, high: close, low: close, close });
  });
  return widen(moves.length > 1 ? moves.slice(1) : moves, width);
}

/** An unfinished candle can close outside its own high and low. */
function enclosed({ time, open, high, low, close }: Bar): Bar {
  const prices = [open, high, low, close];
  return { time, open, high: Math.max(...prices), low: Math.min(...prices), close };
}

function pointsFromBars(bars: Bar[], now: number) {
  const width = usualStep(bars.map((bar) => bar.time));
  const closes = bars.map((bar): Point => [Math.min(bar.time + width, now), bar.close]);
  const opening = bars.slice(0, 1).map((bar): Point => [bar.time, bar.open]);
  return inOrder([...opening, ...closes], ([time]) => time);
}

/** Keeps the first and the last point, and the lowest and highest of each stretch between. */
function thinned(points: Point[]) {
  if (points.length <= MOST_POINTS) return points;
  const stretch = Math.ceil(points.length / (MOST_POINTS / 2 - 1));
  const kept = new Set([points[0], points.at(-1)]);
  for (let start = 0; start < points.length; start += stretch) {
    const byPrice = points.slice(start, start + stretch).sort((a, b) => a[1] - b[1]);
    kept.add(byPrice[0]).add(byPrice.at(-1));
  }
  return points.filter((point) => kept.has(point));
}

/** Makes both charts from whichever the source gave. */
export function toChart(
  given: { points: Point[]; bars: Bar[] },
  range: ChartRange,
  now: number,
): Chart {
  const { candle } = RANGES[range];
  const points = inOrder(given.points, ([time]) => time);
  const bars = inOrder(given.bars, (bar) => bar.time).map(enclosed);
  const line = points.length > 0 ? points : pointsFromBars(bars, now);
  const fitted = bars.length > MOST_CANDLES ? widen(bars, candle) : bars;
  const candles = bars.length > 0 ? fitted : barsFromPoints(points, candle);
  return {
    points: thinned(line).map(([time, price]) => [isoTime(time), price]),
    candles: candles.map((bar) => ({ ...bar, time: isoTime(bar.time) })),
    asOf: isoTime(now),
  };
}

/** The busiest first, without those whose price is far from the busiest ones' middle. */
export function popularExchanges(quotes: ExchangeQuote[]) {
  const byVolume = quotes.toSorted((a, b) => (b.volume24h ?? 0) - (a.volume24h ?? 0));
  const prices = byVolume.slice(0, MOST_EXCHANGES).map((quote) => quote.price);
  const usual = (prices.length > 2 ? median(prices) : prices[0]) ?? 0;
  return byVolume
    .filter(({ price }) => price <= usual * WIDEST_SPREAD && price >= usual / WIDEST_SPREAD)
    .slice(0, MOST_EXCHANGES);
}
