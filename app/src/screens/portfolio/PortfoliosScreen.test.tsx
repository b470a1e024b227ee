import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { ledgerReplayer } from '@crypto-news/core/portfolio/ledger';
import { newId } from '../../platform/ids';
import { useEntitlement } from '../../state/entitlement';
import { withList, NO_MARKET } from '../../state/market/snapshot';
import { useMarket } from '../../state/market/store';
import { createPortfolio } from '../../state/portfolio/portfolioEdits';
import { tradeRecords } from '../../state/portfolio/records';
import { ThemeProvider } from '../../theme/theme';
import { AssetScreen } from './AssetScreen';
import { PortfoliosScreen } from './PortfoliosScreen';
import { TradeFormScreen } from './TradeFormScreen';

jest.mock('../../api/request', () => ({
  request: async () => ({ closes: [], rates: [], isComplete: true }),
}));
jest.mock('@crypto-news/core/portfolio/ledger', () => {
  const ledger = jest.requireActual('@crypto-news/core/portfolio/ledger');
  return { ...ledger, ledgerReplayer: jest.fn(ledger.ledgerReplayer) };
});

const Stack = createNativeStackNavigator();

function setPrice(price) {
  const coins = [
    { id: 'bitcoin', symbol: 'BTC', name: 'Bitcoin', rank: 1, price },
    { id: 'ethereum', symbol: 'ETH', name: 'Ethereum', rank: 2, price: 10 },
  ];
  const list = { coins, asOf: new Date().toISOString(), source: 'Test', sourceId: 'test' };
  useMarket.setState({ ...withList(NO_MARKET, list, null, null), status: 'ready' });
}

async function show(trades) {
  const portfolioId = await createPortfolio('Main');
  const save = trades.map(([coinId, side, quantity, price], index) => {
    const time = `2025-06-0${index + 1}T12:00:00Z`;
    const same = { portfolioId, priceCurrency: 'USD', tradedAt: time, enteredAt: time };
    return { ...same, id: newId(), coinId, side, quantity, price };
  });
  await tradeRecords.edit(() => ({ save }));
  useEntitlement.setState({ status: 'pro' });
  setPrice(35_000);
  render(
    <QueryClientProvider
      client={new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })}
    >
      <ThemeProvider choice="light">
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="Portfolios" component={PortfoliosScreen} />
            <Stack.Screen name="Asset" component={AssetScreen} />
            <Stack.Screen name="TradeForm" component={TradeFormScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </ThemeProvider>
    </QueryClientProvider>,
  );
  await screen.findByText(/^Unknown for this period/, {}, { timeout: 30_000 });
}

const figure = (label) => within(screen.getByLabelText(label));

test('a tick changes the figures without replaying the trades', async () => {
  await show([
    ['bitcoin', 'buy', '2', '30000'],
    ['bitcoin', 'sell', '1', '40000'],
  ]);
  expect(figure('Total P/L').getByText('+$15,000.00')).toBeTruthy();
  ledgerReplayer.mockClear();
  await act(async () => setPrice(10_000));
  expect(figure('Total P/L').getByText('−$10,000.00')).toBeTruthy();
  expect(ledgerReplayer).not.toHaveBeenCalled();
});

test('a coin that a sync left oversold is left out, and leads to the trade to fix', async () => {
  await show([
    ['bitcoin', 'buy', '1', '30000'],
    ['ethereum', 'buy', '1', '10'],
    ['ethereum', 'sell', '3', '10'],
  ]);
  expect(figure('Total value').getByText('$35,000.00')).toBeTruthy();
  expect(screen.getByText('All totals leave out ETH: more was sold than held.')).toBeTruthy();

  fireEvent.press(screen.getByText('More sold than held'));
  fireEvent.press(await screen.findByText('Fix this trade'));
  fireEvent.press(await screen.findByText(/^Sell all: 1\sETH$/));
  fireEvent.press(screen.getByText('Save trade'));
  expect(await screen.findByText(/^Sold 1\sETH$/)).toBeTruthy();
  expect(screen.queryByText('Fix this trade')).toBeNull();
});
