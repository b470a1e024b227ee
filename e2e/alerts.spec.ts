import { expect, type Page } from '@playwright/test';
import { test } from './support/withProvider';

const card = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const bound = (page: Page, name: string) => page.getByRole('textbox', { name });
const save = (page: Page) => page.getByRole('button', { name: 'Save alert' }).click();

async function addAlert(page: Page, ticker: string, upper: string) {
  await page.getByRole('button', { name: 'Add alert' }).click();
  await page.getByRole('button', { name: /^Coin:/ }).click();
  await page.getByRole('searchbox').fill(ticker);
  await page.getByRole('button', { name: new RegExp(` ${ticker} #`) }).click();
  await bound(page, 'Above').fill(upper);
  await save(page);
}

test.beforeEach(async ({ page }) => {
  await page.goto('/app/alerts');
});

test('acceptance check 5: a free user’s fourth alert opens the Paywall', async ({ page }) => {
  for (const ticker of ['BTC', 'ETH', 'SOL']) {
    await addAlert(page, ticker, '900000');
    await expect(card(page, `${ticker} price`).getByText('Active', { exact: true })).toBeVisible();
  }
  await addAlert(page, 'XRP', '7');
  await expect(page).toHaveURL(/\/app\/pro/);

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(bound(page, 'Above')).toHaveValue('7');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Active: 3 of 3')).toBeVisible();
  await expect(card(page, 'XRP price')).toHaveCount(0);
});

test('an alert saved offline is not active until the server has it', async ({ page }) => {
  await addAlert(page, 'BTC', '900000');
  await expect(card(page, 'BTC price').getByText('Active', { exact: true })).toBeVisible();
  await page.context().setOffline(true);
  await addAlert(page, 'ETH', '900000');
  await expect(card(page, 'ETH price')).toContainText('Not active yet');

  await page.context().setOffline(false);
  await expect(card(page, 'ETH price').getByText('Active', { exact: true })).toBeVisible();
});

test('a bad range is explained beside its field, and outlives a restart', async ({ page }) => {
  await page.goto('/app/alert?coinId=bitcoin');
  await bound(page, 'Above').fill('5');
  await expect(page.getByText('already outside this range')).toBeVisible();
  await bound(page, 'Below').fill('9');
  await save(page);
  await expect(page.getByText('“Below” must be less than “Above”.')).toBeVisible();

  await page.reload();
  await expect(bound(page, 'Below')).toHaveValue('9');
});

test('an alert is paused by its switch, and deleted only after a question', async ({ page }) => {
  await addAlert(page, 'BTC', '900000');
  await page.getByRole('switch', { name: 'BTC price' }).click();
  await expect(card(page, 'BTC price')).toContainText('Paused');
  await page.getByRole('button', { name: 'Delete alert: BTC price' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No alerts yet')).toBeVisible();
  await page.reload();
  await expect(page.getByText('No alerts yet')).toBeVisible();
});
