import { expect } from '@playwright/test';
import { serveRecordings } from '../server/src/market/testing/recordings';
import { startServerProcess, type ServerProcess } from '../server/src/testing/serverProcess';
import { hasSharedData } from '../server/src/testing/sharedData';
import { test as base } from './support/onboarded';
import { portfolioScreens } from './support/portfolio';

const soon = { timeout: 30_000 };

const test = base.extend<{
  shape: Parameters<typeof serveRecordings>[0];
  provider: Awaited<ReturnType<typeof serveRecordings>>;
  server: ServerProcess;
}>({
  shape: ['paged-list', { option: true }],
  async provider({ shape }, provide) {
    const provider = await serveRecordings(shape);
    await provide(provider);
    await provider.close();
  },
  async server({ provider }, provide) {
    const server = await startServerProcess({ ...provider.env, MARKET_POLL_SECONDS: '2' });
    await provide(server);
    await server.close();
  },
  baseURL: ({ server }, provide) => provide(server.url),
});

test.skip(!hasSharedData, 'The recorded replies are absent');
test.slow();

for (const [shape, bitcoinId, price, valueOfTwo] of [
  ['paged-list', 'bitcoin', '$38,938', '$77,876.00'],
  ['single-list', 'btc-bitcoin', '$44,456.51', '$88,913.03'],
] as const) {
  test.describe(`the recorded ${shape}`, () => {
    test.use({ shape });

    test('fills Markets and values a portfolio', async ({ page }) => {
      await page.goto('/app/markets');
      await expect(page.getByTestId('coin-bitcoin')).toContainText(price, soon);
      const { addTrade, figure } = portfolioScreens(page);
      await page.goto('/app/portfolios');
      await addTrade({ coin: 'Bitcoin', quantity: '2', price: '30000' });
      await expect(figure('Total value')).toHaveText(valueOfTwo);
    });

    test('fires an alert when a price is moved', async ({ page, provider }) => {
      await page.goto('/app/alerts');
      await page.getByRole('button', { name: 'Add alert' }).click();
      await page.getByRole('button', { name: /^Coin:/ }).click();
      await page.getByRole('searchbox').fill('Bitcoin');
      await page.getByRole('button', { name: /^Bitcoin BTC #/ }).click();
      await page.getByRole('textbox', { name: 'Above' }).fill('50000');
      await page.getByRole('button', { name: 'Save alert' }).click();
      const card = page.getByRole('group', { name: 'BTC price', exact: true });
      await expect(card.getByText('Active', { exact: true })).toBeVisible(soon);
      provider.setPrice(bitcoinId, 50_001);
      await expect(card).toContainText('Triggered', soon);
    });
  });
}

test('switching lists keeps the BTC, XRP and BNB holdings priced', async ({ page, server }) => {
  const { addTrade, figure } = portfolioScreens(page);
  await page.goto('/app/portfolios');
  for (const coin of ['Bitcoin', 'XRP', 'BNB']) await addTrade({ coin, quantity: '1', price: '1' });
  await expect(figure('Total value')).toHaveText('$39,319.58');

  const other = await serveRecordings('single-list');
  try {
    await server.kill();
    await server.start(other.env);
    await expect(figure('Total value')).toHaveText('$44,841.95', soon);
  } finally {
    await other.close();
  }
});
