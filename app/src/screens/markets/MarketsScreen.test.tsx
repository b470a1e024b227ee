import { HOUR, isoTime } from '@crypto-news/core/time';
import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import { Profiler } from 'react';
import { navigationRef } from '../../navigation/routes';
import { NO_MARKET, withList, withTick } from '../../state/market/snapshot';
import { useMarket } from '../../state/market/store';
import { pinRecords } from '../../state/pins';
import { setPreferences } from '../../state/preferences';
import { renderScreens } from '../../testing/renderScreens';
import { MarketsScreen } from './MarketsScreen';

const NOW = new Date(2026, 2, 5, 14, 30).getTime();
const GLOBAL = { totalMarketCap: 2e12, btcDominance: 50, updatedAt: null };
const FIGURES = { change1h: 0.25, change24h: 1.2, change7d: -3.4, marketCap: 1, volume24h: 1 };
const COINS = [
  { id: 'bitcoin', symbol: 'BTC', name: 'Bitcoin', price: 50_000 },
  { id: 'tether', symbol: 'USDT', name: 'Tether', price: null, change24h: null },
  { id: 'ethereum', symbol: 'ETH', name: 'Ethereum', price: 2500, asOf: isoTime(NOW - HOUR) },
].map((coin, index) => ({ ...FIGURES, rank: index + 1, iconUrl: null, supply: null, ...coin }));

const onDraw = jest.fn();
const Markets = () => (
  <Profiler id="markets" onRender={onDraw}>
    <MarketsScreen />
  </Profiler>
);

async function open(about = {}) {
  const list = { coins: COINS, asOf: isoTime(NOW), source: 'Acme', sourceId: 'acme', ...about };
  const rates = { date: '2026-03-05', rates: { EUR: 0.9 } };
  useMarket.setState({ ...withList(NO_MARKET, list, GLOBAL, rates), status: 'ready' });
  await renderScreens({ Markets, Coin: () => null });
}

const row = (id) => within(screen.getByTestId(`coin-${id}`));
const order = () => screen.getAllByTestId(/^coin-/).map(({ props }) => props.testID.slice(5));
const press = (role, name) => fireEventAsync.press(screen.getByRole(role, { name }));

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  useMarket.setState(useMarket.getInitialState());
  await setPreferences({ fiat: 'USD', changeWindow: '24h' });
  await pinRecords.edit((pins) => ({ remove: pins.map(({ id }) => id) }));
});

test('shows the figures in the chosen currency and window, and a dash for unknown', async () => {
  await setPreferences({ fiat: 'EUR' });
  await open();
  expect(screen.getByText('€1.80T')).toBeOnTheScreen();
  expect(screen.getByText('Data: Acme')).toBeOnTheScreen();
  expect(row('bitcoin').getByText('€45,000.00')).toBeOnTheScreen();
  expect(row('tether').getAllByText('—')).toHaveLength(2);
  await press('radio', '7d');
  expect(row('bitcoin').getByText('−3.40%')).toBeOnTheScreen();
});

test('without a rate, prices stay in dollars and say so', async () => {
  await setPreferences({ fiat: 'CHF' });
  await open();
  expect(row('bitcoin').getByText('$50,000.00')).toBeOnTheScreen();
  expect(screen.getByText(/no rate for CHF/)).toBeOnTheScreen();
});

test('a coin that lags behind the list shows its own time', async () => {
  await open();
  expect(row('ethereum').getByText('as of 1:30 PM')).toBeOnTheScreen();
  expect(row('bitcoin').queryByText(/as of/)).toBeNull();
});

test('old sample prices are named as both', async () => {
  await open({ isSample: true, asOf: isoTime(NOW - 3 * HOUR) });
  expect(screen.getByText('Sample prices')).toBeOnTheScreen();
  expect(screen.getByText('Prices as of 11:30 AM')).toBeOnTheScreen();
});

test('goes from loading to failed to empty', async () => {
  await renderScreens({ Markets });
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  await act(() => useMarket.setState({ status: 'failed', failedAt: NOW }));
  expect(screen.getByText('Couldn’t load prices')).toBeOnTheScreen();
  await act(() => useMarket.setState({ status: 'ready', failedAt: null }));
  expect(screen.getByText('No prices yet')).toBeOnTheScreen();
});

test('a screen reader can pin coins and reorder them', async () => {
  await open();
  await press('button', 'Pin Tether');
  await press('button', 'Pin Ethereum');
  expect(order()).toEqual(['ethereum', 'tether', 'bitcoin']);

  const top = row('ethereum').getAllByRole('button')[0];
  expect(top.props.accessibilityActions).toEqual([{ name: 'moveDown', label: 'Move down' }]);
  await fireEventAsync(top, 'accessibilityAction', { nativeEvent: { actionName: 'moveDown' } });
  expect(order()).toEqual(['tether', 'ethereum', 'bitcoin']);
});

test('a tick draws nothing while the tab is hidden, and shows on return', async () => {
  await open();
  await act(() => navigationRef.navigate('Coin', { coinId: 'bitcoin' }));
  onDraw.mockClear();
  const tick = {
    sourceId: 'acme',
    previousAsOf: isoTime(NOW),
    asOf: isoTime(NOW + 1000),
    coins: [['bitcoin', 51_000, 1, 2, 3, 4, 5]],
    stale: [],
    global: { ...GLOBAL, btcDominance: 51 },
  };
  await act(() => useMarket.setState((market) => withTick(market, tick)));
  expect(onDraw).not.toHaveBeenCalled();

  await act(() => navigationRef.goBack());
  expect(row('bitcoin').getByText('$51,000.00')).toBeOnTheScreen();
  expect(screen.getByText('51.00%')).toBeOnTheScreen();
});
