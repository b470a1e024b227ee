import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import { portfolioScreens } from './support/portfolio';
import { test } from './support/withProvider';

test.use({ isFirstLaunch: true, contextOptions: { reducedMotion: 'reduce' } });

async function expectAccessible(page: Page, screen: string) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  // A paged list always has one more loading row at its end, out of sight.
  await expect(page.getByRole('progressbar').first()).not.toBeInViewport();
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ resultTypes: ['violations'] })`,
  );
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes: [first] }) => `${id}: ${first?.html} ${first?.failureSummary}`);
  expect.soft(serious, screen).toEqual([]);
}

test('axe finds nothing serious on any screen', async ({ page }) => {
  test.slow();
  const { button, field, asset, addTrade } = portfolioScreens(page);
  const openTab = (name: string) => page.getByRole('tab', { name }).click();
  /** Opens a screen over the present one, checks it and comes back. */
  async function visit(screen: string, open: () => Promise<void>) {
    await open();
    await expect(button('Back')).toBeVisible();
    await expectAccessible(page, screen);
    await button('Back').click();
    await expect(button('Menu')).toBeVisible();
  }

  await page.goto('/app/');
  for (const step of [1, 2, 3, 4, 5]) {
    await expect(page.getByRole('img', { name: `Step ${step} of 5` })).toBeVisible();
    await expectAccessible(page, `Onboarding, step ${step}`);
    await button(/^(Next|Allow notifications)$/).click();
  }

  for (const tab of ['Feed', 'Markets', 'Alerts', 'Portfolios']) {
    await openTab(tab);
    await expectAccessible(page, tab);
  }
  await visit('Trade form', () => button('Add trade').click());
  await addTrade({ coin: 'Bitcoin', quantity: '2', price: '30000' });
  await expectAccessible(page, 'Portfolios, with a trade');
  await visit('Asset', () => asset('BTC').click());

  for (const name of ['Search', 'Bookmarks', 'Notifications', 'Settings']) {
    await visit(name, async () => {
      await button('Menu').click();
      await page.getByRole('menuitem', { name }).click();
    });
  }

  for (const path of ['pro', 'feed-settings', 'coins/bitcoin', 'alert?coinId=bitcoin']) {
    await page.goto(`/app/${path}`);
    await expectAccessible(page, path);
  }
  await field('Above').fill('900000');
  await button('Save alert').click();
  await openTab('Alerts');
  await expect(page.getByText('Active', { exact: true })).toBeVisible();
  await expectAccessible(page, 'Alerts, with an alert');

  const { articles } = await (await page.request.get('/articles?language=en')).json();
  await page.goto(`/app/articles/${articles[0].id}`);
  await expect(page.getByRole('heading', { name: articles[0].title })).toBeVisible();
  await expectAccessible(page, 'Article');
});
