import { expect, type Page } from '@playwright/test';
import { test } from './support/withProvider';

const card = (page: Page, title: string) =>
  page.getByTestId('article-card').filter({ hasText: title });
const chip = (page: Page, name: string) => page.getByRole('radio', { name });

const NEWEST = 'What moves the price of Bitcoin,';
const isArticleList = (url: URL) => url.pathname === '/articles';

async function scrollTo(page: Page, target: ReturnType<Page['getByText']>) {
  await expect(async () => {
    await page.getByTestId('feed').evaluate((list) => list.scrollBy(0, 700));
    await expect(target).toBeInViewport({ timeout: 150 });
  }).toPass({ intervals: [0] });
}

test.beforeEach(async ({ page }) => {
  await page.goto('/app');
  await expect(card(page, NEWEST)).toBeInViewport();
});

test('a category narrows the feed, and a failed page is tried again without losing the list', async ({
  page,
}) => {
  const isLaterPage = (url: URL) => isArticleList(url) && url.searchParams.has('cursor');
  await page.route(isLaterPage, (route) => route.fulfill({ status: 503 }));
  await chip(page, 'NFT').click();
  await expect(card(page, 'Paying for an NFT with XRP')).toBeInViewport();
  await expect(page.getByTestId('article-card').filter({ hasNotText: 'NFT' })).toHaveCount(0);

  await scrollTo(page, page.getByText('Couldn’t load more articles.'));
  await page.unroute(isLaterPage);
  await page.getByRole('button', { name: 'Try again' }).click();
  await scrollTo(page, page.getByText('No more articles'));
  await expect(card(page, 'Paying for an NFT with Dai')).toBeInViewport();
});

test('a refresh shows new articles at the top', async ({ page }) => {
  await page.route(isArticleList, async (route) => {
    const json = await (await route.fetch()).json();
    const arrivals = [1, 2, 3].map((number) => ({
      ...json.articles[0],
      id: crypto.randomUUID(),
      title: `Arrival ${number}`,
    }));
    await route.fulfill({ json: { ...json, articles: [...arrivals, ...json.articles] } });
  });
  await chip(page, 'My feed').click();
  await expect(card(page, 'Arrival 1')).toBeInViewport({ ratio: 1 });
});

test('with the server out of reach, a restart shows the saved articles and says so', async ({
  page,
}) => {
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('cache/feed/')),
  );
  await page.route(isArticleList, (route) => route.abort());
  await page.reload();
  await expect(card(page, NEWEST)).toBeInViewport();
  await expect(page.getByText('Showing saved articles.')).toBeVisible();

  await chip(page, 'DeFi').click();
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
  await page.unroute(isArticleList);
  await chip(page, 'DeFi').click();
  await expect(card(page, 'Lending BNB in DeFi')).toBeInViewport();
  await expect(page.getByText('Showing saved articles.')).toBeHidden();
});
