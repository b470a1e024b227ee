import { DAY, isoTime } from '@crypto-news/core/time';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { candleLayers } from './candleLayers';
import { nearestSpot, plotCandles, plotLine } from './geometry';

// Leaves 200 across, and 168 from the highest price at 6 down to the lowest at 174.
const WIDTH = 212;

const day = (number) => isoTime(number * DAY);
const pointsOf = (prices) => prices.map((price, index) => [day(index), price]);
const candle = (number, [open, high, low, close]) => ({
  time: day(number),
  open,
  high,
  low,
  close,
});

describe('the line', () => {
  test.each([1, 1e-12, 1e12])('fills the plot with prices around %p', (unit) => {
    const plot = plotLine(pointsOf([2 * unit, unit, 3 * unit]), WIDTH);
    expect(plot).toMatchObject({
      line: 'M6 90L106 174L206 6',
      area: 'M6 90L106 174L206 6V180H6Z',
      low: unit,
      high: 3 * unit,
      isRising: true,
    });
  });

  test('places uneven points by their time', () => {
    const points = [0, 1, 10].map((number) => [day(number), 10 - number]);
    expect(plotLine(points, WIDTH)).toMatchObject({
      line: 'M6 6L26 22.8L206 174',
      isRising: false,
    });
  });

  test.each([[[5, 5]], [[0, 0]], [[1e-12, 1e-12]], [[0.3, 0.1 + 0.2]]])(
    'runs through the middle when flat: %p',
    (prices) => expect(plotLine(pointsOf(prices), WIDTH).line).toBe('M6 90L206 90'),
  );

  test('is a dot in the middle for one point, and nothing for none', () => {
    expect(plotLine(pointsOf([7]), WIDTH).spots).toEqual([{ x: 106, y: 90 }]);
    expect(plotLine([], WIDTH)).toBeNull();
  });
});

describe('candles', () => {
  test.each([1, 1e-12, 1e12])('have wicks outside their bodies with prices around %p', (unit) => {
    const times = (prices) => prices.map((price) => price * unit);
    const plot = plotCandles(
      [candle(0, times([2, 5, 1, 4])), candle(1, times([4, 4, 2, 3]))],
      WIDTH,
    );
    expect(plot).toMatchObject({
      rising: 'M53 6V48M53 132V174M46.5 48H59.5V132H46.5Z',
      falling: 'M159 48V48M159 90V132M152.5 48H165.5V90H152.5Z',
    });
  });

  test('leave a gap where the data has one', () => {
    const candles = [0, 1, 3].map((number) => candle(number, [1, 2, 1, 2]));
    expect(plotCandles(candles, 400).spots.map(({ x }) => x)).toEqual([50, 150, 350]);
  });

  test('are a dash in the middle for one flat candle, and nothing for none', () => {
    const plot = plotCandles([candle(0, [3, 3, 3, 3])], WIDTH);
    expect(candleLayers(plot, { gain: 'green', loss: 'red' })).toMatchObject([
      { path: 'M106 90V90M106 90V90M99.5 90H112.5V90H99.5Z', color: 'green', isFilled: false },
    ]);
    expect(plotCandles([], WIDTH)).toBeNull();
  });
});

test('the cursor takes the nearest spot, also beyond the edges', () => {
  const { spots } = plotLine(pointsOf([1, 2, 3]), WIDTH);
  expect([-50, 55, 57, 900].map((x) => nearestSpot(spots, x))).toEqual([0, 0, 1, 2]);
});

const RECORDED = join(__dirname, '../../../../shared/data/market');

function* recordedWindows(folder) {
  for (const file of readdirSync(join(RECORDED, folder))) {
    const rows = readFileSync(join(RECORDED, folder, file), 'utf8')
      .trim()
      .split('\n')
      .slice(1);
    const candles = rows.map((row) => {
      const [time, ...prices] = row.split(',');
      const [open, high, low, close] = prices.map(Number);
      // The server encloses a candle in the same way.
      const extremes = { high: Math.max(open, high, close), low: Math.min(open, low, close) };
      return { time: isoTime(Date.parse(time)), open, close, ...extremes };
    });
    for (let start = 0; start + 2 < candles.length; start += 120) {
      yield candles.slice(start, start + 120);
    }
  }
}

(existsSync(RECORDED) ? test : test.skip).each(['daily', 'intraday'])(
  'every recorded %s price can be read back from where it is drawn',
  (folder) => {
    const windows = [...recordedWindows(folder)];
    expect(windows.length).toBeGreaterThan(1);
    for (const candles of windows) {
      const plot = plotCandles(candles, 256);
      const line = plotLine(
        candles.map(({ time, close }) => [time, close]),
        256,
      );
      const missBy = ({ low, high }, y, price) =>
        Math.abs(y - (174 - (168 * (price - low)) / (high - low)));
      const wrong = candles.filter(({ open, high, low, close }, index) => {
        const spot = plot.spots[index];
        const [openY, closeY] = spot.isRising
          ? [spot.bodyBottom, spot.bodyTop]
          : [spot.bodyTop, spot.bodyBottom];
        const miss = Math.max(
          missBy(plot, spot.wickTop, high),
          missBy(plot, spot.wickBottom, low),
          missBy(plot, openY, open),
          missBy(plot, closeY, close),
          missBy(line, line.spots[index].y, close),
        );
        const room = (plot.spots[index + 1]?.x ?? 256 + plot.bodyWidth / 2) - spot.x;
        return !(miss < 0.01 && room >= plot.bodyWidth);
      });
      expect(wrong).toEqual([]);
      expect(plot.high).toBe(Math.max(...candles.map(({ high }) => high)));
      expect(plot.low).toBe(Math.min(...candles.map(({ low }) => low)));
    }
  },
);
