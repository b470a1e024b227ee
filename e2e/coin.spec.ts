import { expect, type Page } from '@playwright/test';
import { test } from './support/withProvider';

const chart = (page: Page, kind: 'Line' | 'Candle') =>
  page.getByRole('img', { name: new RegExp(`^${kind} chart from`) });
const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();
const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** How many pixels of the Skia canvas, as it is seen, are clearly green and clearly red. */
async function candlePixels(page: Page) {
  const picture = await chart(page, 'Candle').locator('canvas').screenshot();
  return page.evaluate(
    async (bytes) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context?.drawImage(image, 0, 0);
      const data = context?.getImageData(0, 0, image.width, image.height).data ?? [];
      const counts = { green: 0, red: 0 };
      for (let at = 0; at < data.length; at += 4) {
        const redness = (data[at] ?? 0) - (data[at + 1] ?? 0);
        if (Math.abs(redness) > 40) counts[redness > 0 ? 'red' : 'green'] += 1;
      }
      return counts;
    },
    [...picture],
  );
}

const expectCandles = (page: Page) =>
  expect
    .poll(async () => Math.min(...Object.values(await candlePixels(page))))
    .toBeGreaterThan(300);

test('acceptance check 4: candles render, and the choice persists on other coins', async ({
  page,
}) => {
  const engineRequests: string[] = [];
  page.on('request', (request) => {
    if (/skia|canvaskit/i.test(request.url())) engineRequests.push(request.url());
  });
  await page.goto('/app/markets');
  await page.getByTestId('coin-bitcoin').click();
  await expect(chart(page, 'Line')).toBeVisible();
  expect(engineRequests).toEqual([]);

  await choose(page, 'Candle chart');
  await expectCandles(page);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByTestId('coin-shiba-inu').click();
  await expect(page.getByTestId('detail-price')).toHaveText('$0.00002000');
  await expectCandles(page);

  await page.goto('/app/coins/ethereum');
  await expect(page.getByRole('radio', { name: 'Candle chart' })).toBeChecked();
  await expectCandles(page);
});

test('dragging reads the prices of the range that is shown', async ({ page, provider }) => {
  const points = [100, 300, 200].map((price, day) => [`2026-03-0${day + 1}T00:00:00Z`, price]);
  await page.goto('/app/coins/bitcoin');
  await expect(chart(page, 'Line')).toBeVisible();
  await page.route('**/chart?range=1y', (route) =>
    route.fulfill({ json: { points, candles: [], asOf: '2026-03-03T00:00:00Z' } }),
  );
  await choose(page, '1Y');
  await expect(chart(page, 'Line')).toHaveAccessibleName(
    'Line chart from Mar 1, 2026 to Mar 3, 2026. Low $100.00, high $300.00.',
  );

  const readout = page.getByTestId('chart-readout');
  await chart(page, 'Line').hover();
  await page.mouse.down();
  await expect(readout).toHaveText('Mar 2, 2026$300.00');
  const { y = 0, height = 0 } = (await chart(page, 'Line').boundingBox()) ?? {};
  await page.mouse.move(385, y + height / 2, { steps: 10 });
  await expect(readout).toHaveText('Mar 3, 2026$200.00');
  await page.mouse.up();
  await expect(readout).toBeHidden();

  await choose(page, 'Candle chart');
  await expect(page.getByText('There are no prices for this range.')).toBeVisible();
  provider.setPrice('bitcoin', 51_000);
  await expect(page.getByTestId('detail-price')).toHaveText('$51,000.00');
});

test('the tabs show figures, news and exchanges, and the buttons open their forms', async ({
  page,
}) => {
  await page.goto('/app/coins/bitcoin');
  await expect(page.getByRole('group', { name: 'Market cap' })).toContainText('$1.00T');
  await expect(page.getByRole('group', { name: 'Supply, BTC' })).toContainText('20.00M');
  await openTab(page, 'News');
  await expect(page.getByText(/Bitcoin .+/).first()).toBeVisible();
  await openTab(page, 'Prices');
  await expect(page.getByRole('listitem')).toHaveText([
    'North Exchange$50,000.00BTC/USD24h volume $900.00M',
    'South Exchange$50,050.00BTC/EUR24h volume $200.00M',
  ]);

  for (const name of ['Add alert', 'Add to portfolio']) {
    await page.getByRole('button', { name }).click();
    await expect(page.getByRole('button', { name: /^Coin: .*Bitcoin/ })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
  }
});

test('says so when the provider lacks a call or the coin', async ({ page, provider }) => {
  provider.fail({ status: 404 }, /exchanges$/);
  await page.goto('/app/coins/bitcoin');
  await openTab(page, 'Prices');
  await expect(page.getByText('doesn’t offer prices by exchange')).toBeVisible();
  await page.goto('/app/coins/no-such-coin');
  await expect(page.getByText('This coin isn’t listed')).toBeVisible();
});

test('offline, it opens from the phone’s copy with its time, and recovers by itself', async ({
  page,
}) => {
  let isOffline = false;
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app') || pathname.endsWith('.wasm'),
    (route) => (isOffline ? route.abort() : route.continue()),
  );
  await page.routeWebSocket(/./, (socket) =>
    isOffline ? socket.close() : socket.connectToServer(),
  );
  await page.goto('/app/coins/bitcoin');
  await expect(chart(page, 'Line')).toBeVisible();
  await openTab(page, 'Prices');
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .toMatch(/^(?=.*cache\/market\/)(?=.*cache\/charts\/)(?=.*cache\/exchanges\/)/);

  isOffline = true;
  await page.reload();
  await expect(page.getByText(/^Offline · prices as of/).last()).toBeVisible();
  await expect(page.getByText(/^Chart as of/)).toBeVisible();
  await choose(page, 'Candle chart');
  await expect(chart(page, 'Candle').locator('path')).toHaveCount(3);
  await openTab(page, 'Prices');
  await expect(page.getByText('North Exchange')).toBeVisible();
  await expect(page.getByText(/^Exchange prices as of/)).toBeVisible();
  await choose(page, '7D');
  await expect(page.getByText('Couldn’t load the chart')).toBeVisible();

  isOffline = false;
  await expect(chart(page, 'Candle')).toBeVisible({ timeout: 60_000 });
});
