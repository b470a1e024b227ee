import type { Chart } from '@crypto-news/core/api/chart';
import type { Converter } from '@crypto-news/core/portfolio/rates';

/** Each price at the rate of its own day. `isApproximate` says that the newest had to stand in. */
export function convertChart({ points, candles }: Chart, converter: Converter) {
  let isApproximate = false;
  function rateAt(time: string) {
    const rate = converter.from('USD', Date.parse(time));
    if (!rate) isApproximate = true;
    return (rate ?? converter.fromUsdNow)?.toNumber() ?? 1;
  }
  return {
    points: points.map(([time, price]): [string, number] => [time, price * rateAt(time)]),
    candles: candles.map(({ time, open, high, low, close }) => {
      const rate = rateAt(time);
      return { time, open: open * rate, high: high * rate, low: low * rate, close: close * rate };
    }),
    isApproximate,
  };
}
