import { expect } from '@playwright/test';
import { test } from './support/withProvider';

test('acceptance check 6: a price that passes its bound notifies, and triggers a once alert', async ({
  page,
  provider,
}) => {
  provider.setPrice('bitcoin', 99);
  await page.goto('/app/alert?coinId=bitcoin');
  await expect(page.getByText('$99.00').filter({ visible: true })).toBeVisible();
  await page.getByRole('textbox', { name: 'Above' }).fill('100');
  await page.getByRole('button', { name: 'Save alert' }).click();
  await page.getByRole('tab', { name: 'Alerts' }).click();
  const card = page.getByRole('group', { name: 'BTC price', exact: true });
  await expect(card.getByText('Active', { exact: true })).toBeVisible();

  provider.setPrice('bitcoin', 101);
  await expect(page.getByText('BTC rose above $100')).toBeVisible();
  await expect(card.getByText('Triggered', { exact: true })).toBeVisible();
});
