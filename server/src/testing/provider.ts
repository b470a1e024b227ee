import { chartRangeSchema, type ExchangeQuote } from '@crypto-news/core/api/chart';
import type { Coin } from '@crypto-news/core/api/market';
import { DAY, HOUR, isoTime, utcDate, type Clock } from '@crypto-news/core/time';
import { multiples, RANGES } from '../market/ranges';
import { startJsonServer } from '../market/testing/jsonServer';

/** Id, ticker, name, price and supply. */
const COINS: [string, string, string, number, number][] = [
  ['bitcoin', 'BTC', 'Bitcoin', 50_000, 20e6],
  ['ethereum', 'ETH', 'Ethereum', 2500, 120e6],
  ['tether', 'USDT', 'Tether', 1, 120e9],
  ['binancecoin', 'BNB', 'BNB', 500, 150e6],
  ['solana', 'SOL', 'Solana', 100, 500e6],
  ['ripple', 'XRP', 'XRP', 0.5, 60e9],
  ['dogecoin', 'DOGE', 'Dogecoin', 0.125, 150e9],
  ['cardano', 'ADA', 'Cardano', 0.4, 35e9],
  ['tron', 'TRX', 'TRON', 0.15, 85e9],
  ['shiba-inu', 'SHIB', 'Shiba Inu', 0.00002, 590e12],
  ['chainlink', 'LINK', 'Chainlink', 15, 600e6],
  ['polkadot', 'DOT', 'Polkadot', 5, 1.5e9],
  ['litecoin', 'LTC', 'Litecoin', 80, 75e6],
  ['ethereum-classic', 'ETC', 'Ethereum Classic', 20, 150e6],
];
const RATES = { EUR: 0.9, GBP: 0.8, JPY: 150, CHF: 0.85, RUB: 90, AED: 3.6725, SAR: 3.75, EGP: 50 };
const HISTORY = 6 * 365 * DAY;

/**
 * A provider in our own API's shapes, for MARKET_URL. Its figures stay put until a test sets them.
 * Every past close is 80% of the coin's first price, and every past rate is today's.
 */
export async function startProvider({ clock = Date as Clock } = {}) {
  const coins = new Map<string, Coin>();
  const closes = new Map<string, (time: number) => number | null>();
  const pastRates = new Map<string, (date: string) => number | null>();
  const exchanges = new Map<string, ExchangeQuote[]>();
  const rates: Record<string, number> = { ...RATES };
  const global = { totalMarketCap: 2e12, btcDominance: 50 };

  /** Changes a coin's fields, or adds the coin. */
  function setCoin(id: string, fields: Partial<Coin>) {
    const unknown = { price: null, marketCap: null, volume24h: null, supply: null, iconUrl: null };
    const changes = { change1h: 0.25, change24h: 1.2, change7d: -3.4 };
    const blank = { id, symbol: id.toUpperCase(), name: id, rank: coins.size + 1 };
    coins.set(id, { ...blank, ...unknown, ...changes, ...coins.get(id), ...fields });
  }

  for (const [id, symbol, name, price, supply] of COINS) {
    const marketCap = price * supply;
    setCoin(id, { symbol, name, price, supply, marketCap, volume24h: marketCap / 25 });
    closes.set(id, () => (price * 4) / 5);
  }

  function chart(price: number, span: number) {
    const step = span / 48;
    const at = (time: number) => price * (1 + 0.03 * Math.sin(time / step / 4));
    const times = multiples(step, clock.now() - span, clock.now());
    return {
      points: times.map((time) => [isoTime(time), at(time)]),
      candles: times.map((time) => {
        const [open, close] = [at(time), at(time + step)];
        const [high, low] = [Math.max(open, close) * 1.004, Math.min(open, close) * 0.996];
        return { time: isoTime(time), open, high, low, close };
      }),
    };
  }

  const usualExchanges = ({ symbol }: Coin, price: number) => [
    { exchange: 'North Exchange', pair: `${symbol}/USD`, price, volume24h: 9e8 },
    { exchange: 'South Exchange', pair: `${symbol}/EUR`, price: price * 1.001, volume24h: 2e8 },
  ];

  function answer({ pathname, searchParams }: URL) {
    const now = clock.now();
    const asOf = isoTime(now);
    const from = Math.max(Date.parse(searchParams.get('from') ?? '') || 0, now - HISTORY);
    if (pathname === '/coins') return { coins: [...coins.values()], source: 'Test Market' };
    if (pathname === '/global') return { ...global, updatedAt: asOf };
    if (pathname === '/rates') return { date: utcDate(now), rates };
    if (pathname === '/rates/history') {
      const currency = searchParams.get('currency') ?? '';
      const rateOn = pastRates.get(currency) ?? (() => rates[currency]);
      const days = multiples(DAY, from, now).map(utcDate);
      return { rates: days.map((date) => [date, rateOn(date)]).filter(([, rate]) => rate) };
    }

    const [, id = '', call] = /^\/coins\/([^/]+)\/(\w+)$/.exec(pathname) ?? [];
    const coin = coins.get(id);
    if (call === 'closes' && closes.has(id)) {
      const recent = Math.max(from, now - 2 * DAY);
      const times = new Set([...multiples(DAY, from, recent), ...multiples(HOUR, recent, now)]);
      const all = [...times].map((time) => [isoTime(time), closes.get(id)?.(time)]);
      return { closes: all.filter(([, close]) => close) };
    }
    if (!coin?.price) return undefined;
    if (call === 'chart') {
      return {
        ...chart(coin.price, RANGES[chartRangeSchema.parse(searchParams.get('range'))].span),
        asOf,
      };
    }
    if (call === 'exchanges') {
      return { exchanges: exchanges.get(id) ?? usualExchanges(coin, coin.price), asOf };
    }
  }

  return {
    ...(await startJsonServer(answer)),
    setCoin,
    setPrice: (id: string, price: number | null) => setCoin(id, { price }),
    removeCoin: (id: string) => void coins.delete(id),
    setGlobal: (fields: Partial<typeof global>) => void Object.assign(global, fields),
    setRate: (currency: string, perUsd: number) => void (rates[currency] = perUsd),
    /** Set history before it is first asked for: the server keeps what it has fetched. */
    setCloses: (id: string, closeAt: (time: number) => number | null) =>
      void closes.set(id, closeAt),
    setPastRates: (currency: string, rateOn: (date: string) => number | null) =>
      void pastRates.set(currency, rateOn),
    setExchanges: (id: string, quotes: ExchangeQuote[]) => void exchanges.set(id, quotes),
  };
}

export type Provider = Awaited<ReturnType<typeof startProvider>>;
