import { isoTime } from '@crypto-news/core/time';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { request } from '../../api/request';
import { plotLine } from '../../charts/geometry';
import { NO_MARKET, withList } from '../../state/market/snapshot';
import { useMarket } from '../../state/market/store';
import { setPreferences } from '../../state/preferences';
import { renderScreens } from '../../testing/renderScreens';
import { CoinScreen } from './CoinScreen';

jest.mock('../../api/request');
jest.mock('../../charts/geometry', () => {
  const geometry = jest.requireActual('../../charts/geometry');
  return { ...geometry, plotLine: jest.fn(geometry.plotLine) };
});

const NOW = Date.parse('2026-03-05T12:00:00Z');
const YESTERDAY = '2026-03-04T12:00:00Z';
const REPLIES = {
  '/coins/bitcoin/chart': {
    points: [YESTERDAY, isoTime(NOW)].map((time) => [time, 100]),
    candles: [{ time: YESTERDAY, open: 100, high: 120, low: 80, close: 110 }],
    asOf: isoTime(NOW),
  },
  '/rates/history': { rates: [['2026-03-04', 0.8]], isComplete: true },
};

function listBitcoinAt(price) {
  const coins = [
    { id: 'bitcoin', symbol: 'BTC', name: 'Bitcoin', rank: 1, price, marketCap: 2e12 },
  ];
  const list = { coins, asOf: isoTime(NOW), source: 'Acme', sourceId: 'acme' };
  const rates = { date: '2026-03-05', rates: { EUR: 0.9 } };
  useMarket.setState({ ...withList(NO_MARKET, list, {}, rates), status: 'ready' });
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  request.mockImplementation(async (path) => REPLIES[path]);
  await setPreferences({ fiat: 'EUR', chartStyle: 'line' });
  listBitcoinAt(100);
  const client = new QueryClient();
  await renderScreens({
    Coin: (props) => (
      <QueryClientProvider client={client}>
        <CoinScreen {...props} route={{ params: { coinId: 'bitcoin' } }} />
      </QueryClientProvider>
    ),
  });
  const layout = { width: 300, height: 250 };
  await fireEventAsync(await screen.findByText(/^Chart as of/), 'layout', {
    nativeEvent: { layout },
  });
  await screen.findByRole('img', { name: /^Line chart.*Low €80.00, high €90.00/ });
});

test('shows the figures and both charts in the chosen currency, at each day’s rate', async () => {
  expect(screen.getByTestId('detail-price')).toHaveTextContent('€90.00');
  expect(screen.getByText('€1.80T')).toBeOnTheScreen();
  await fireEventAsync.press(screen.getByRole('radio', { name: 'Candle chart' }));
  const name = /^Candle chart.*Low €64.00, high €96.00/;
  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});

test('a new price leaves the chart as it is', async () => {
  plotLine.mockClear();
  const { coins } = useMarket.getState();
  const ticked = new Map(coins).set('bitcoin', { ...coins.get('bitcoin'), price: 200 });
  await act(async () => useMarket.setState({ coins: ticked }));
  expect(screen.getByTestId('detail-price')).toHaveTextContent('€180.00');
  expect(plotLine).not.toHaveBeenCalled();
});
