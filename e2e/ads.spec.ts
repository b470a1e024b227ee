import { expect, type Page } from '@playwright/test';
import { ADMIN_TOKEN } from '../server/src/testing/storage';
import { openLongFeed } from './support/feedReader';
import { test } from './support/withProvider';

const WATCH_SHIFTS = `
  window.layoutShift = 0;
  new PerformanceObserver((list) => {
    for (const { value } of list.getEntries()) window.layoutShift += value;
  }).observe({ type: 'layout-shift' });`;

const isAd = (name: string) => name.startsWith('ad ');

/** The report's totals, once the app has sent all that it holds. */
async function readReport(page: Page) {
  await expect(async () => {
    await page.clock.fastForward(5000);
    expect(await page.evaluate(() => localStorage['v1/device/ad-events'])).toBe('[]');
  }).toPass();
  const headers = { authorization: `Bearer ${ADMIN_TOKEN}` };
  const { rows } = await (await page.request.get('/admin/api/ads/report', { headers })).json();
  const sum = (figure: string) => rows.reduce((total, row) => total + row[figure], 0);
  return { served: sum('served'), viewable: sum('viewable'), clicks: sum('clicks') };
}

/** Of the drawn cards with this test id, the one on screen. */
async function tapOnScreen(page: Page, testId: string) {
  for (const target of await page.getByTestId(testId).all()) {
    const box = await target.boundingBox();
    if (box && box.y > 100 && box.y < 700) return target.click();
  }
  throw new Error(`No ${testId} is on screen`);
}

const setVisibility = (page: Page, state: string) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

function watchAdRequests(page: Page) {
  const paths: string[] = [];
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (pathname.startsWith('/ads')) paths.push(pathname);
  });
  return paths;
}

test('200 articles have an ad after every 8, nothing shifts, and the report is what was done', async ({
  page,
}) => {
  const requests = watchAdRequests(page);
  const feed = await openLongFeed(page);
  await page.evaluate(WATCH_SHIFTS);
  requests.length = 0;

  const passed = new Map<number, string>();
  for (const story of [9, 41, 97, 200]) {
    for (const [y, name] of await feed.flingTo(story)) passed.set(y, name);
    if (story === 200) break;
    await feed.showAdAfter(story - 1);
    await page.clock.fastForward(1500);
  }
  await feed.scrollBy(1000);
  for (const { y, name } of await feed.look()) passed.set(y, name);

  const rows = [...passed].sort(([a], [b]) => a - b).map(([, name]) => (isAd(name) ? 'ad' : name));
  const stories = Array.from({ length: 200 }, (_, index) => `Story ${index + 1}`);
  expect(rows).toEqual(stories.flatMap((name, index) => (index % 8 === 7 ? [name, 'ad'] : name)));
  for (const [y, name] of await feed.flingTo(165, -1)) expect(name).toBe(passed.get(y));
  expect(await page.evaluate('window.layoutShift')).toBe(0);
  expect(requests).not.toContain('/ads/catalog');

  await feed.showAdAfter(168);
  await tapOnScreen(page, 'ad-open');
  await page.clock.runFor(500);
  await expect(page).not.toHaveURL(/feed$/);
  expect(await readReport(page)).toEqual({ served: 25, viewable: 4, clicks: 1 });
});

test('flings, two glimpses, a sheet, another tab and the background count no view', async ({
  page,
}) => {
  const feed = await openLongFeed(page);
  const leave = () => feed.scrollBy(600);

  await feed.showAdAfter(24);
  await page.clock.runFor(500);
  await leave();
  await feed.scrollBy(-600);
  await page.clock.runFor(700);
  await leave();

  await feed.showAdAfter(32);
  await setVisibility(page, 'hidden');
  await page.clock.fastForward(3000);
  await setVisibility(page, 'visible');

  await page.getByRole('tab', { name: 'Markets' }).click();
  await page.clock.fastForward(3000);
  await page.getByRole('tab', { name: 'Feed' }).click();
  await page.clock.runFor(200);

  await tapOnScreen(page, 'ad-menu');
  await page.clock.runFor(1500);
  await expect(page.getByText('Why this ad')).toBeVisible();
  expect(await readReport(page)).toMatchObject({ viewable: 0, clicks: 0 });

  // The same card does count once the sheet is gone.
  await page.keyboard.press('Escape');
  await page.clock.resume();
  await expect.poll(async () => (await readReport(page)).viewable).toBe(1);
});

async function removeAds(page: Page) {
  await page.clock.resume();
  await tapOnScreen(page, 'ad-menu');
  await page.getByText('Remove ads').click();
  await page.getByRole('button', { name: 'Start 7-day free trial' }).click();
  await expect(page).toHaveURL(/feed$/);
  await expect(page.getByTestId('ad-slot')).toHaveCount(0);
}

test('a purchase removes the ads in place, and a PRO run makes no request to /ads', async ({
  page,
}) => {
  const requests = watchAdRequests(page);
  const feed = await openLongFeed(page);
  await feed.showAdAfter(16);
  const [{ name, top }] = await feed.look();
  await removeAds(page);
  await expect.poll(async () => (await feed.look())[0]).toMatchObject({ name, top });

  requests.length = 0;
  const pro = await openLongFeed(page);
  const names = (await pro.flingTo(25)).map(([, name]) => name);
  await page.clock.fastForward(60_000);
  expect(names.filter(isAd)).toEqual([]);
  expect(requests).toEqual([]);
});

test('when the ad at the top of the screen goes, the next article takes its place', async ({
  page,
}) => {
  const feed = await openLongFeed(page);
  await feed.showAdAfter(24, -2);
  await page.clock.runFor(300);
  await removeAds(page);
  await expect
    .poll(async () => (await feed.look()).find(({ top }) => top >= 0))
    .toMatchObject({ name: 'Story 25', top: 0 });
});
