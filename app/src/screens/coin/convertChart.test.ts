import { converterTo } from '@crypto-news/core/portfolio/rates';
import { convertChart } from './convertChart';

const [FRIDAY, SUNDAY, MONDAY] = ['06', '08', '09'].map((day) => `2026-03-${day}T12:00:00Z`);
const CHART = {
  points: [FRIDAY, SUNDAY, MONDAY].map((time) => [time, 100]),
  candles: [{ time: FRIDAY, open: 100, high: 400, low: 50, close: 200 }],
};
const inEuros = (rates) => convertChart(CHART, converterTo('EUR', { EUR: Object.entries(rates) }));

test('each price takes the rate of its own day, and a weekend takes Friday’s', () => {
  const { points, candles, isApproximate } = inEuros({ '2026-03-06': 0.5, '2026-03-09': 0.75 });
  expect(points.map(([, price]) => price)).toEqual([50, 50, 75]);
  expect(candles).toEqual([{ time: FRIDAY, open: 50, high: 200, low: 25, close: 100 }]);
  expect(isApproximate).toBe(false);
});

test('the newest rate stands in for missing ones, and the chart is marked', () => {
  const { points, isApproximate } = inEuros({ '2026-03-09': 0.75 });
  expect(points.map(([, price]) => price)).toEqual([75, 75, 75]);
  expect(isApproximate).toBe(true);
});
