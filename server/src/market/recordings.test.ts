import { describe, expect, onTestFinished, test } from 'vitest';
import { parseSettings } from '../settings';
import { createTestClock } from '../testing/clock';
import { hasSharedData } from '../testing/sharedData';
import { checkProvider } from './check';
import { readProvider } from './chooseSource';
import { startMarketServer } from './testing/marketServer';
import { recorded, serveRecordings } from './testing/recordings';

async function serve(shape) {
  const provider = await serveRecordings(shape);
  onTestFinished(() => provider.close());
  return provider;
}

describe.skipIf(!hasSharedData)('on recorded replies', () => {
  test('the paged list, and then the single list, price the same coin ids', async () => {
    const [paged, single] = [await serve('paged-list'), await serve('single-list')];
    const clock = createTestClock('2022-02-23T11:32:00Z');
    const { server, body, coin, poll } = await startMarketServer(paged.env, clock);
    const prices = () =>
      Promise.all(['bitcoin', 'ripple', 'binancecoin'].map(async (id) => (await coin(id)).price));
    const flat = (id) =>
      recorded('coingecko/coins-markets').find((row) => row.id === id).current_price;
    expect(await prices()).toEqual([38938, flat('ripple'), flat('binancecoin')]);
    expect((await body('/global')).btcDominance).toBe(39.82852819801374);
    expect((await body('/rates')).rates.EUR).toBe(0.8531);

    const { closes } = await body('/coins/bitcoin/closes?from=2022-01-29');
    expect(closes[1]).toEqual(['2022-01-30T00:00:00.000Z', 38232.17873217708]);
    const { candles } = await body('/coins/bitcoin/chart?range=7d');
    expect(candles.at(-1)).toMatchObject({ time: '2021-05-15T12:00:00.000Z', close: 49675.91 });
    const { points } = await body('/coins/bitcoin/chart?range=1d');
    expect(points.at(-1)[0]).toBe('2021-05-15T14:39:54.955Z');
    const { exchanges } = await body('/coins/bitcoin/exchanges');
    expect(exchanges.filter(({ pair }) => !/^(BTC|XBT)\//.test(pair))).toEqual([]);
    expect(exchanges).toHaveLength(50);

    await server.restart(single.env);
    await poll();
    const tickers = recorded('coinpaprika/tickers');
    const nested = (id) => tickers.find((row) => row.id === id).quotes.USD.price;
    expect(await prices()).toEqual(['btc-bitcoin', 'xrp-xrp', 'bnb-binance-coin'].map(nested));
    const { coins } = await body('/coins');
    expect(coins.map(({ rank }) => rank)).toEqual(
      tickers.map(({ rank }) => rank).sort((a, b) => a - b),
    );
    expect(coins.filter(({ marketCap }) => marketCap === null)).toHaveLength(2042);
    expect((await body('/rates')).rates).not.toHaveProperty('BTC');
    expect((await body('/coins/bitcoin/closes?from=2021-07-01')).closes[0]).toEqual([
      '2021-07-23T00:00:00.000Z',
      32385.271828910285,
    ]);
    expect((await body('/coins/bitcoin/chart?range=1d')).error.code).toBe('not-offered');
    const quotes = (await body('/coins/ethereum/exchanges')).exchanges;
    expect(quotes[0]).toMatchObject({ exchange: 'Binance', pair: 'ETH/USDT' });
    expect(quotes.filter(({ price }) => price < 2200 || price > 3100)).toEqual([]);
  });

  test('market:check passes the example, and names a field that a reply lacks', async () => {
    const provider = await serve('paged-list');
    async function check() {
      const lines = [];
      const options = { ...readProvider(parseSettings(provider.env)), clock: Date };
      return [await checkProvider(options, (line) => lines.push(line)), lines.join('\n')];
    }
    expect(await check()).toEqual([true, expect.stringContaining('"EUR":0.8531')]);
    provider.fail({ body: [{ id: 'bitcoin', name: 'Bitcoin' }] }, /markets/);
    expect(await check()).toEqual([
      false,
      expect.stringMatching(/calls.coins: map: row 1: symbol/),
    ]);
  });
});
