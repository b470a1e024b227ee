import { expect, type Page } from '@playwright/test';
import { test } from './support/withProvider';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function saveAlert(page: Page, upper: string) {
  await page.goto('/app/alert?coinId=bitcoin');
  await page.getByRole('textbox', { name: 'Above' }).fill(upper);
  await button(page, 'Save alert').click();
}

test('the trial lifts the alert limit, keeps the draft, and outlives a restart', async ({
  page,
}) => {
  const active = page.getByText('Active', { exact: true });
  for (const count of [1, 2, 3]) {
    await saveAlert(page, `${count}000000`);
    await page.getByRole('tab', { name: 'Alerts' }).click();
    await expect(active).toHaveCount(count);
  }
  await saveAlert(page, '4000000');
  await expect(page.getByText('The free plan keeps 3 alerts active')).toBeVisible();
  await expect(page.getByText('Test purchase: nothing is charged.')).toBeVisible();
  await button(page, 'Start 7-day free trial').click();

  await expect(page.getByRole('textbox', { name: 'Above' })).toHaveValue('4000000');
  await button(page, 'Save alert').click();
  await page.getByRole('tab', { name: 'Alerts' }).click();
  await expect(active).toHaveCount(4);

  await page.goto('/app/pro');
  await expect(page.getByRole('heading', { name: 'You’re trying PRO' })).toBeVisible();
});

test('with nothing to restore, or offline, the Paywall says so and stays', async ({ page }) => {
  await page.goto('/app/pro');
  await button(page, 'Restore purchases').click();
  await expect(page.getByText('No active subscription was found.')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Start 7-day free trial').click();
  await expect(page.getByRole('alert')).toContainText('Check your connection');
});
