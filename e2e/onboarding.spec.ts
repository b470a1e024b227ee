import { articlePageSchema } from '@crypto-news/core/api/articles';
import { expect, type Page } from '@playwright/test';
import { test } from './support/withProvider';

test.use({ isFirstLaunch: true });

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

test('acceptance check 1: choosing German gives a feed of German articles only', async ({
  page,
}) => {
  await page.goto('/app/');
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  for (const step of [1, 2, 3, 4]) {
    await expect(page.getByRole('img', { name: `Schritt ${step} von 5` })).toBeVisible();
    await button(page, 'Weiter').click();
  }
  await button(page, 'Mitteilungen erlauben').click();

  const titlesIn = async (language: string) => {
    const reply = await page.request.get(`/articles?language=${language}&limit=100`);
    return articlePageSchema.parse(await reply.json()).articles.map(({ title }) => title);
  };
  const german = await titlesIn('de');
  expect(await titlesIn('en,ru,es,ar'), 'there is other news to leave out').not.toEqual([]);
  const cards = page.getByTestId('article-card');
  await expect(cards.nth(4)).toBeAttached();
  const shown = await cards.allTextContents();
  expect(shown.filter((text) => !german.some((title) => text.includes(title)))).toEqual([]);
});

test('what is chosen in onboarding and Settings outlives a restart', async ({ page }) => {
  await page.goto('/app/');
  await button(page, 'Next').click();
  const english = page.getByRole('switch', { name: 'English' });
  await english.click();
  await page.getByRole('switch', { name: 'Español' }).click();
  await expect(page.getByRole('switch', { name: 'Español' })).toBeChecked();
  await expect(english, 'the only language cannot be switched off').toBeChecked();
  await button(page, 'Next').click();
  await button(page, 'Currency: USD').click();
  await page.getByRole('radio', { name: /^EUR/ }).click();
  await button(page, 'Next').click();
  await page.getByRole('checkbox', { name: 'Bitcoin' }).click();
  await expect(page.getByRole('checkbox', { name: 'Bitcoin' })).toBeChecked();
  await button(page, 'Next').click();
  await page.getByRole('switch', { name: /^Market events/ }).click();
  await button(page, 'Not now').click();
  await expect(page.getByRole('tab', { name: 'Feed' })).toHaveAttribute('aria-selected', 'true');

  await page.goto('/app/settings');
  await expect(button(page, 'Currency EUR')).toBeVisible();
  await expect(button(page, /^Free plan/)).toBeVisible();
  await expect(page.getByRole('switch', { name: /^Market events/ })).not.toBeChecked();
  await expect(page.getByRole('switch', { name: /^Alerts/ })).toBeChecked();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await button(page, 'App language English').click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Dunkel' })).toBeChecked();
});
