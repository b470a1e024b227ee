import { DAY, HOUR, isoTime, MINUTE } from '@crypto-news/core/time';
import { expect, test } from 'vitest';
import { closesOf, popularExchanges, toChart } from './series';

const T = Date.UTC(2026, 2, 9);

test('closes are stamped by when they closed, and an unfinished period has none', () => {
  const points = [
    [T + DAY - 1000, 2],
    [T, 1],
    [T + DAY + 3 * HOUR, 3],
    [T + 2 * DAY + 1, 4],
  ];
  expect(closesOf(points, DAY, T + 2 * DAY + HOUR)).toEqual([
    [T, 1],
    [T + DAY, 2],
    [T + DAY + 3 * HOUR, 3],
  ]);
});

test('candles are built from points in any order', () => {
  const points = [5, 9, 4, 6, 7].map((price, n) => [T + n * 10 * MINUTE, price]).reverse();
  expect(toChart({ points, bars: [] }, '1d', T + HOUR).candles).toEqual([
    { time: isoTime(T), open: 5, high: 9, low: 4, close: 6 },
    { time: isoTime(T + 30 * MINUTE), open: 6, high: 7, low: 6, close: 7 },
  ]);
});

test('a candle that closes below its low is mended, and candles give a line', () => {
  const bars = [
    { time: T + DAY, open: 6, high: 7, low: 5, close: 4 },
    { time: T, open: 5, high: 8, low: 5, close: 6 },
  ];
  const { candles, points } = toChart({ points: [], bars }, '7d', T + DAY + HOUR);
  expect(candles[1]).toMatchObject({ low: 4, close: 4 });
  expect(points).toEqual([
    [isoTime(T), 5],
    [isoTime(T + DAY), 6],
    [isoTime(T + DAY + HOUR), 4],
  ]);
});

test('a long line is thinned without losing its peak or its ends', () => {
  const points = Array.from({ length: 5000 }, (_, n) => [T + n * MINUTE, n === 1234 ? 99 : 1]);
  const line = toChart({ points, bars: [] }, '7d', T + 7 * DAY).points;
  expect(line.length).toBeLessThanOrEqual(400);
  for (const n of [0, 1234, 4999])
    expect(line).toContainEqual([isoTime(points[n][0]), points[n][1]]);
});

test('exchanges go by volume, and an outlier goes however busy it is', () => {
  const quotes = [
    [100, 5],
    [1.4e6, 99],
    [101, 9],
    [99, null],
    [2, 1],
  ].map(([price, volume24h]) => ({ price, volume24h }));
  expect(popularExchanges(quotes).map(({ price }) => price)).toEqual([101, 100, 99]);
});
