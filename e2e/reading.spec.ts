import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY, HOUR } from '@crypto-news/core/time';
import { expect } from '@playwright/test';
import { startServerProcess } from '../server/src/testing/serverProcess';
import { test as base } from './support/onboarded';

const FUNDS = 'Bitcoin funds take in a record sum';
const MINERS = 'Bitcoin miners move north';
const BRIDGE = 'A bridge reopens after its audit';
const GERMAN = 'Bitcoin steigt auf ein Jahreshoch';
const FEEDS = [
  { name: 'Morning Wire', language: 'en', ages: { [FUNDS]: HOUR, [MINERS]: 3 * DAY } },
  { name: 'Chain Post', language: 'en', ages: { [BRIDGE]: 2 * HOUR } },
  { name: 'Tagesblock', language: 'de', ages: { [GERMAN]: 3 * HOUR } },
];

function rss(origin, { name, ages }) {
  const items = Object.entries<number>(ages).map(
    ([title, age]) => `<item><title>${title}</title><link>${origin}/story/${age}</link>
      <description>The desk reports on what happened, and on what comes next.</description>
      <pubDate>${new Date(Date.now() - age).toUTCString()}</pubDate></item>`,
  );
  return `<rss version="2.0"><channel><title>${name}</title>${items.join('')}</channel></rss>`;
}

/** Each publisher has an origin of its own, so that none waits for its turn. */
async function startPublisher(feed) {
  const server = createServer((request, response) =>
    response.end(request.url === '/feed' ? rss(origin, feed) : 'The whole story'),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { server, row: `${feed.name},${origin}/feed,${feed.language}` };
}

/** The tests change nothing on the server, so they share one that has collected the feeds. */
const test = base.extend<object, { newsUrl: string }>({
  newsUrl: [
    async ({}, provide) => {
      const publishers = await Promise.all(FEEDS.map(startPublisher));
      const folder = await mkdtemp(join(tmpdir(), 'sources-'));
      const SOURCES_FILE = join(folder, 'sources.csv');
      const rows = ['name,feed_url,language', ...publishers.map(({ row }) => row)];
      await writeFile(SOURCES_FILE, rows.join('\n'));
      const server = await startServerProcess({ SOURCES_FILE });
      const titles = async () => (await server.get('/articles')).body.articles.map((a) => a.title);
      try {
        await expect.poll(titles, { timeout: 60_000 }).toEqual([FUNDS, BRIDGE, GERMAN, MINERS]);
        await provide(server.url);
      } finally {
        await server.close();
        for (const publisher of publishers) publisher.server.close();
        await rm(folder, { recursive: true });
      }
    },
    { scope: 'worker', timeout: 240_000 },
  ],
  baseURL: ({ newsUrl }, provide) => provide(newsUrl),
});

const button = (page, name) => page.getByRole('button', { name, exact: true });
const cards = (page) => page.getByTestId('article-card').filter({ visible: true });
const card = (page, title) => cards(page).filter({ hasText: title });

async function bookmark(page, title) {
  await card(page, title).click();
  await button(page, 'Bookmark').click();
  await expect(button(page, 'Remove bookmark')).toBeVisible();
  await button(page, 'Back').click();
}

async function swipe(page, row, distance) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 20 - distance, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

test('acceptance check 2: a bookmark is listed, and swiping it away leaves the empty state', async ({
  page,
}) => {
  await page.goto('/app/feed');
  await bookmark(page, FUNDS);
  await button(page, 'Menu').click();
  await page.getByText('Bookmarks', { exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Bookmarks' })).toBeVisible();
  await expect(cards(page)).toHaveText([new RegExp(FUNDS)]);

  await swipe(page, card(page, FUNDS), 220);
  await expect(page.getByText('Bookmark news to read later')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(card(page, FUNDS)).toBeVisible();
});

test('bookmarks come last saved first, and outlive their articles', async ({ page }) => {
  await page.goto('/app/feed');
  await bookmark(page, FUNDS);
  await bookmark(page, BRIDGE);
  await page.route(/\/articles\/[\w-]+$/, (route) =>
    route.request().isNavigationRequest()
      ? route.continue()
      : route.fulfill({ status: 404, json: { error: { code: 'not-found', message: 'Gone' } } }),
  );
  await page.goto('/app/bookmarks');
  await expect(cards(page)).toHaveText([new RegExp(BRIDGE), new RegExp(FUNDS)]);

  await card(page, FUNDS).click();
  await expect(page).toHaveURL(/articles/);
  await page.reload();
  await button(page, 'Remove bookmark').click();
  await expect(button(page, 'Bookmark')).toBeVisible();
  await expect(page.getByRole('heading', { name: FUNDS })).toBeVisible();
  await page.reload();
  await expect(page.getByText('This article is no longer here')).toBeVisible();
});

test('an article opens its source and shares its link', async ({ page, context }) => {
  await page.addInitScript(() => {
    navigator.share = async ({ url }) => sessionStorage.setItem('shared', url);
  });
  await page.goto('/app/feed');
  await card(page, FUNDS).click();
  await button(page, 'Share').click();
  const opened = context.waitForEvent('page');
  await button(page, 'Read full').click();
  const source = await opened;
  await expect(source).toHaveURL(new RegExp(`/story/${HOUR}$`));
  expect(await page.evaluate(() => sessionStorage.getItem('shared'))).toBe(source.url());
});

test('search finds coins and articles, by language and date', async ({ page }) => {
  await page.goto('/app/search');
  await page.getByRole('searchbox').fill('bitcoin');
  await expect(page.getByTestId('coin-bitcoin')).toBeVisible();
  await expect(cards(page)).toHaveText([new RegExp(FUNDS), new RegExp(MINERS)]);

  await button(page, 'Any time').click();
  await page.getByRole('radio', { name: 'Past 24 hours' }).click();
  await expect(cards(page)).toHaveText([new RegExp(FUNDS)]);
  await button(page, 'My languages').click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(cards(page)).toHaveText([new RegExp(GERMAN)]);

  await page.getByRole('searchbox').fill('marmalade');
  await expect(page.getByText('No matches')).toBeVisible();
});

test('feed settings change the feed, and are kept', async ({ page }) => {
  const toggle = (name) => page.getByRole('switch', { name });
  await page.goto('/app/feed');
  await button(page, 'Feed settings').click();
  await toggle('English').click();
  await expect(page.getByText('Keep at least one switched on.')).toBeVisible();
  await toggle('Deutsch').click();
  await page.getByRole('button', { name: 'Mute sources' }).click();
  await toggle('Morning Wire').click();
  await expect(toggle('Morning Wire')).not.toBeChecked();

  await page.goto('/app/feed');
  await expect(cards(page)).toHaveText([new RegExp(BRIDGE), new RegExp(GERMAN)]);
  await button(page, 'Feed settings').click();
  await toggle('Bitcoin').click();
  await expect(toggle('Bitcoin')).not.toBeChecked();
  await expect(toggle('Markets')).toBeChecked();
});

test.describe('on a first launch', () => {
  test.use({ isFirstLaunch: true });

  test('acceptance check 1: choosing German leaves only the collected German article', async ({
    page,
  }) => {
    await page.goto('/app/');
    await page.getByRole('radio', { name: 'Deutsch' }).click();
    for (const step of [1, 2, 3, 4]) {
      await expect(page.getByRole('img', { name: `Schritt ${step} von 5` })).toBeVisible();
      await button(page, 'Weiter').click();
    }
    await button(page, 'Mitteilungen erlauben').click();
    await expect(cards(page)).toHaveText([new RegExp(GERMAN)]);
  });
});
