import type { Candle, Chart } from '@crypto-news/core/api/chart';

export const CHART_HEIGHT = 180;
/** Room for the cursor's dot at the edges. */
const INSET = 6;
const WIDEST_BODY = 14;
const BODY_SHARE = 0.7;
/** A candle that closed where it opened is still a visible dash. */
const THINNEST = 1;
/** Prices closer than this share of themselves differ only by rounding. */
const FLAT_WITHIN = 1e-9;

/** Where a point, or a candle's close, is drawn. */
export interface Spot {
  x: number;
  y: number;
}

/** Maps the values' range onto `from`…`to`. Values with no range go in the middle. */
function scale(values: number[], from: number, to: number) {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const isFlat = high - low <= Math.abs(high) * FLAT_WITHIN;
  const place = (value: number) =>
    from + (to - from) * (isFlat ? 0.5 : (value - low) / (high - low));
  return { low, high, place };
}

const priceScale = (prices: number[]) => scale(prices, CHART_HEIGHT - INSET, INSET);
const short = (length: number) => Number(length.toFixed(2));

/** Points are placed by their time, since a long series is thinned unevenly. Null with none. */
export function plotLine(points: Chart['points'], width: number) {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;
  const across = scale([Date.parse(first[0]), Date.parse(last[0])], INSET, width - INSET);
  const { low, high, place } = priceScale(points.map(([, price]) => price));
  const spots = points.map(([time, price]) => ({
    x: short(across.place(Date.parse(time))),
    y: short(place(price)),
  }));
  const line = `M${spots.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  const area = `${line}V${CHART_HEIGHT}H${spots[0]?.x}Z`;
  return { spots, low, high, line, area, isRising: last[1] >= first[1] };
}
export type LinePlot = NonNullable<ReturnType<typeof plotLine>>;

/** Candles are placed by their time too, so a gap in the data shows as one. Null with none. */
export function plotCandles(candles: Candle[], width: number) {
  if (candles.length === 0) return null;
  const times = candles.map(({ time }) => Date.parse(time));
  const steps = times.slice(1).map((time, index) => time - (times[index] ?? time));
  const usualStep = steps.sort((a, b) => a - b)[(steps.length - 1) >> 1] ?? 1;
  const slot = width / ((Math.max(...times) - Math.min(...times)) / usualStep + 1);
  const bodyWidth = Math.max(THINNEST, Math.min(slot * BODY_SHARE, WIDEST_BODY));
  const margin = Math.max(slot / 2, INSET);
  const across = scale(times, margin, width - margin);
  const { low, high, place } = priceScale(candles.flatMap((candle) => [candle.low, candle.high]));

  const spots = candles.map(({ time, open, high, low, close }) => ({
    x: across.place(Date.parse(time)),
    y: place(close),
    wickTop: place(high),
    bodyTop: place(Math.max(open, close)),
    bodyBottom: place(Math.min(open, close)),
    wickBottom: place(low),
    isRising: close >= open,
  }));

  function outline({ x, wickTop, bodyTop, bodyBottom, wickBottom }: (typeof spots)[number]) {
    // The stroke adds its own width to the body.
    const half = (bodyWidth - THINNEST) / 2;
    const [middle, start, end] = [x, x - half, x + half].map(short);
    const [top, bottom] = [bodyTop, bodyBottom].map(short);
    const wicks = `M${middle} ${short(wickTop)}V${top}M${middle} ${bottom}V${short(wickBottom)}`;
    return `${wicks}M${start} ${top}H${end}V${bottom}H${start}Z`;
  }
  const pathOf = (isRising: boolean) =>
    spots.flatMap((spot) => (spot.isRising === isRising ? outline(spot) : [])).join('');

  return { spots, low, high, bodyWidth, rising: pathOf(true), falling: pathOf(false) };
}
export type CandlePlot = NonNullable<ReturnType<typeof plotCandles>>;

/** The index of the spot nearest to `x`. */
export function nearestSpot(spots: Spot[], x: number): number {
  const distances = spots.map((spot) => Math.abs(spot.x - x));
  return distances.indexOf(Math.min(...distances));
}
