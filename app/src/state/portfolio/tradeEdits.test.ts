import { newId } from '../../platform/ids';
import { installDisk, problems } from '../../storage/testing/disk';
import { useEntitlement } from '../entitlement';
import { createPortfolio, deletePortfolio } from './portfolioEdits';
import { portfolioRecords, tradeRecords } from './records';
import { deleteTrade, moveTrades, saveTrade } from './tradeEdits';

jest.mock('../../platform/crashReporter');

const disk = installDisk();
let portfolioId;

const trade = (side, quantity, fields = {}) => ({
  id: newId(),
  portfolioId,
  coinId: 'bitcoin',
  side,
  quantity,
  price: '100',
  priceCurrency: 'USD',
  tradedAt: '2025-06-01T12:00:00.000Z',
  ...fields,
});

beforeEach(async () => {
  disk.capacity = Infinity;
  useEntitlement.setState({ status: 'free' });
  for (const { id } of portfolioRecords.getItems()) await deletePortfolio(id);
  portfolioId = await createPortfolio('Main');
});

test('two quick sells cannot both spend the same coin', async () => {
  await saveTrade(trade('buy', '1'));
  const outcomes = await Promise.all([
    saveTrade(trade('sell', '1')),
    saveTrade(trade('sell', '1')),
  ]);
  expect(outcomes).toEqual(['saved', 'not-enough-balance']);
  expect(tradeRecords.getItems()).toHaveLength(2);
});

test('an edited buy keeps its place before a sell of the same minute', async () => {
  const bought = trade('buy', '1');
  await saveTrade(bought);
  await saveTrade(trade('sell', '1'));
  expect(await saveTrade({ ...bought, price: '90' })).toBe('saved');
  expect(await deleteTrade(bought.id)).toBe('not-enough-balance');
});

test('coins in another portfolio cannot be sold, and go with that portfolio', async () => {
  useEntitlement.setState({ status: 'pro' });
  const otherId = await createPortfolio('Other');
  await saveTrade(trade('buy', '1', { portfolioId: otherId }));
  expect(await saveTrade(trade('sell', '1'))).toBe('not-enough-balance');
  await deletePortfolio(otherId);
  expect(tradeRecords.getItems()).toEqual([]);
});

test('after a lapse a later portfolio takes deletes only', async () => {
  useEntitlement.setState({ status: 'pro' });
  const bought = trade('buy', '1', { portfolioId: await createPortfolio('Other') });
  await saveTrade(bought);
  useEntitlement.setState({ status: 'free' });
  expect(await saveTrade({ ...bought, quantity: '2' })).toBe('past-portfolio-limit');
  expect(await deleteTrade(bought.id)).toBe('saved');
});

test('pointing a holding at another coin moves its trades and no others', async () => {
  await saveTrade(trade('buy', '1', { coinId: 'matic-network' }));
  await saveTrade(trade('buy', '1'));
  await moveTrades(portfolioId, 'matic-network', 'polygon');
  const coinIds = tradeRecords.getItems().map(({ coinId }) => coinId);
  expect(coinIds.sort()).toEqual(['bitcoin', 'polygon']);
});

test('a save on a full disk fails openly and changes nothing', async () => {
  disk.capacity = 0;
  expect(await saveTrade(trade('buy', '1'))).toBe('failed');
  expect(problems()).toHaveLength(1);
  expect(tradeRecords.getItems()).toEqual([]);
});
