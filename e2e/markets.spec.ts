import { expect, type Page } from '@playwright/test';
import { test } from './support/withProvider';

const row = (page: Page, coinId: string) => page.getByTestId(`coin-${coinId}`);

/** The list reuses its rows, so their order is read from where they are drawn. */
const topCoins = (page: Page, count: number) =>
  page.getByTestId(/^coin-/).evaluateAll(
    (rows, count) =>
      rows
        .toSorted((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.getAttribute('data-testid')?.replace('coin-', ''))
        .slice(0, count),
    count,
  );

test.beforeEach(async ({ page }) => {
  await page.goto('/app/markets');
  await expect(row(page, 'bitcoin')).toBeVisible();
});

test('acceptance check 3: a coin is found, pinned, and still on top after a restart', async ({
  page,
}) => {
  await page.getByRole('searchbox').fill('eth');
  await expect.poll(() => topCoins(page, 1)).toEqual(['ethereum']);

  await row(page, 'ethereum').hover();
  await page.mouse.down();
  await expect(page.getByRole('button', { name: 'Unpin Ethereum', exact: true })).toBeVisible();
  await page.mouse.up();

  await page.getByRole('button', { name: 'Clear' }).click();
  await expect.poll(() => topCoins(page, 2)).toEqual(['ethereum', 'bitcoin']);

  await page.reload();
  await expect.poll(() => topCoins(page, 2)).toEqual(['ethereum', 'bitcoin']);
});

test('pins are dragged into an order that survives a restart', async ({ page }) => {
  await page.getByRole('button', { name: 'Pin Bitcoin', exact: true }).click();
  await page.getByRole('button', { name: 'Pin Ethereum', exact: true }).click();
  await expect.poll(() => topCoins(page, 2)).toEqual(['ethereum', 'bitcoin']);

  await page.getByTestId('grip-ethereum').hover();
  const { x = 0, y = 0 } = (await page.getByTestId('grip-bitcoin').boundingBox()) ?? {};
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 50, { steps: 20 });
  await expect.poll(() => topCoins(page, 2)).toEqual(['bitcoin', 'ethereum']);
  const stored = () =>
    page.evaluate(() =>
      JSON.stringify(Object.entries(localStorage).filter(([key]) => key.includes('/pins'))),
    );
  const before = await stored();
  await page.mouse.up();
  await expect.poll(stored).not.toBe(before);

  await page.reload();
  await expect(page.getByTestId('grip-ethereum')).toBeVisible();
  await expect.poll(() => topCoins(page, 2)).toEqual(['bitcoin', 'ethereum']);
});

test('a search with no match says so', async ({ page }) => {
  await page.getByRole('searchbox').fill('no such coin');
  await expect(page.getByText('No matches')).toBeVisible();
});

test('offline, prices stay and show their time', async ({ page, context }) => {
  await context.setOffline(true);
  await expect(page.getByText(/^Offline · prices as of /)).toBeVisible();
  await expect(page.getByTestId('price-bitcoin')).toContainText('$');
});
