import { DAY, HOUR, isoTime, utcDate, type Clock } from '@crypto-news/core/time';
import { floorTo, multiples, RANGES } from '../ranges';
import { NotOfferedError, type CoinRef, type MarketSource, type Point } from '../source';
import { PEGGED_CURRENCIES, SAMPLE_COINS, SAMPLE_RATES } from './figures';
import { wander } from './wander';

const START = Date.UTC(2013, 0);
const POINTS_PER_CHART = 1440;
const VENUES = ['A', 'B', 'C', 'D', 'E', 'F'].map((letter) => `Sample Exchange ${letter}`);
const QUOTES = ['USDT', 'USD', 'EUR'];

const rounded = (value: number, digits = 7) => Number(value.toPrecision(digits));
const wholeMarket = wander('market');

const coins = SAMPLE_COINS.map(([id, symbol, name, usualPrice, billions]) => {
  const own = wander(id);
  const trading = wander(`${id} volume`);
  const isStable = usualPrice === 1;
  const independence = id === 'bitcoin' ? 0.3 : 1;
  const drift = (time: number) =>
    isStable ? own(time) / 400 : wholeMarket(time) + own(time) * independence;
  return {
    id,
    symbol,
    name,
    supply: Math.round((billions * 1e9) / usualPrice),
    priceAt: (time: number) => rounded(usualPrice * Math.exp(drift(time))),
    volumeAt: (time: number) => Math.round(billions * 4e7 * Math.exp(3 * trading(time))),
  };
});

function sampleCoin({ id }: CoinRef) {
  const coin = coins.find((candidate) => candidate.id === id);
  if (!coin) throw new NotOfferedError(`The sample market has no coin ${id}`);
  return coin;
}

function listAt(time: number) {
  return coins.map(({ priceAt, volumeAt, ...coin }) => {
    const price = priceAt(time);
    const changeOver = (span: number) => rounded((price / priceAt(time - span) - 1) * 100, 4);
    return {
      ...coin,
      providerId: coin.id,
      providerRank: null,
      price,
      change1h: changeOver(HOUR),
      change24h: changeOver(DAY),
      change7d: changeOver(7 * DAY),
      marketCap: Math.round(price * coin.supply),
      volume24h: volumeAt(time),
    };
  });
}

function rateOn(currency: string) {
  const usual = SAMPLE_RATES[currency];
  if (usual === undefined) throw new NotOfferedError(`The sample market has no ${currency}`);
  const drift = PEGGED_CURRENCIES.has(currency) ? () => 0 : wander(currency);
  return (time: number) => rounded(usual * Math.exp(drift(floorTo(DAY, time)) / 7), 5);
}

/** An invented market that depends on nothing but the time. */
export function createSampleSource(clock: Clock, pollSeconds = 3): MarketSource {
  const pointsOf = (coin: CoinRef, times: number[]) => {
    const { priceAt } = sampleCoin(coin);
    return times.map((time): Point => [time, priceAt(time)]);
  };

  return {
    id: 'sample',
    ratesId: 'sample',
    name: 'Sample prices',
    isSample: true,
    intervals: { poll: pollSeconds, rates: 60 },
    closesStart: () => START,

    poll() {
      const now = clock.now();
      const list = listAt(now);
      const totalMarketCap = list.reduce((sum, coin) => sum + coin.marketCap, 0);
      const bitcoinCap = list.find((coin) => coin.id === 'bitcoin')?.marketCap ?? 0;
      const btcDominance = rounded((bitcoinCap / totalMarketCap) * 100, 5);
      return {
        coins: async () => ({ coins: list }),
        global: async () => ({ totalMarketCap, btcDominance, updatedAt: isoTime(now) }),
      };
    },

    async rates() {
      const now = clock.now();
      const rates = Object.keys(SAMPLE_RATES).map((code) => [code, rateOn(code)(now)]);
      return { date: utcDate(now), rates: Object.fromEntries(rates) };
    },

    async rateHistory(currency, from) {
      const rateAt = rateOn(currency);
      const days = multiples(DAY, from, clock.now());
      return { from, entries: days.map((day) => [utcDate(day), rateAt(day)]) };
    },

    async closes(coin, step, from) {
      const times = multiples(step === 'day' ? DAY : HOUR, from, clock.now());
      return { from, entries: pointsOf(coin, times) };
    },

    async chart(coin, range) {
      const now = clock.now();
      const { span } = RANGES[range];
      const times = [...multiples(span / POINTS_PER_CHART, now - span, now), now];
      return { points: pointsOf(coin, times), bars: [] };
    },

    async exchanges(coin) {
      const now = clock.now();
      const { priceAt, volumeAt } = sampleCoin(coin);
      const quotes = QUOTES.filter((quote) => quote !== coin.symbol);
      return VENUES.map((exchange, index) => ({
        exchange,
        pair: `${coin.symbol}/${quotes[index % quotes.length]}`,
        price: rounded(priceAt(now) * (1 + wander(exchange)(now) / 200)),
        volume24h: Math.round(volumeAt(now) / (index + 2) ** 2),
      }));
    },
  };
}
