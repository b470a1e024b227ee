import { readFileSync } from 'node:fs';
import { shippedPath } from '../../paths';
import { sharedData } from '../../testing/sharedData';
import { startJsonServer } from './jsonServer';

export const recorded = (file: string) =>
  JSON.parse(readFileSync(sharedData(`market/replies/${file}.json`), 'utf8'));

/** Per example description: the recording that answers each path and query. */
const SHAPES = {
  'paged-list': {
    list: 'coingecko/coins-markets',
    listPath: /^\/coins\/markets\?.*(&page=1$|&ids=)/,
    setPrice: (row, price: number) => (row.current_price = price),
    replies: [
      [/^\/coins\/markets/, 'coingecko/coins-markets-small-caps'],
      [/^\/global/, 'coingecko/global'],
      [/^\/coins\/bitcoin\/market_chart.*(daily|days=36\d)/, 'coingecko/market-chart-bitcoin-366d'],
      [/^\/coins\/bitcoin\/market_chart.*days=1$/, 'coingecko/market-chart-bitcoin-1d'],
      [/^\/coins\/bitcoin\/market_chart/, 'coingecko/market-chart-bitcoin-30d'],
      [/^\/coins\/bitcoin\/ohlc.*days=7$/, 'coingecko/ohlc-bitcoin-7d'],
      [/^\/coins\/bitcoin\/tickers/, 'coingecko/tickers-bitcoin'],
      [/^\/v1\/latest/, 'frankfurter/v1-latest-usd'],
      [/^\/v2\/rates/, 'frankfurter/v2-range-eur-usd'],
    ],
  },
  'single-list': {
    list: 'coinpaprika/tickers',
    listPath: /^\/tickers/,
    setPrice: (row, price: number) => (row.quotes.USD.price = price),
    replies: [
      [/^\/global/, 'coinpaprika/global'],
      [/^\/coins\/btc-bitcoin\/ohlcv/, 'coinpaprika/ohlcv-bitcoin-30d'],
      [/^\/coins\/eth-ethereum\/ohlcv/, 'coinpaprika/ohlcv-ethereum-90d'],
      [/^\/coins\/eth-ethereum\/markets/, 'coinpaprika/markets-ethereum'],
      [/^\/latest\.json/, 'openexchangerates/latest'],
    ],
  },
} as const;

/** Serves one provider's recorded replies on loopback. `env` connects a server to it. */
export async function serveRecordings(shape: keyof typeof SHAPES) {
  const { list, listPath, replies, setPrice } = SHAPES[shape];
  const coins = recorded(list);
  const server = await startJsonServer(({ pathname, search }) => {
    if (listPath.test(pathname + search)) return coins;
    const reply = replies.find(([path]) => path.test(pathname + search));
    return reply && recorded(reply[1]);
  });
  return {
    ...server,
    env: {
      MARKET_URL: server.url,
      MARKET_RATES_URL: server.url,
      MARKET_CONFIG: shippedPath(`examples/market/${shape}.yaml`),
    },
    /** By the provider's own id. */
    setPrice: (id: string, price: number) =>
      void setPrice(
        coins.find((coin) => coin.id === id),
        price,
      ),
  };
}
