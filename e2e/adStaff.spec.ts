import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import sharp from 'sharp';
import { ADMIN_TOKEN } from '../server/src/testing/storage';
import { test } from './support/withProvider';

const TITLE = 'Keep your keys <b>offline</b>';

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();
const follow = (page: Page, name: string) => page.getByRole('link', { name, exact: true }).click();
const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });

async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(`axe.run({ preload: false })`);
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}

test('staff create a campaign, preview it, see it in the app, pause it and read its report', async ({
  page: app,
  context,
}) => {
  const staff = await context.newPage();
  await staff.setViewportSize({ width: 1280, height: 900 });

  await test.step('sign in', async () => {
    await staff.goto('/admin');
    await fill(staff, { 'Admin token': ADMIN_TOKEN });
    await press(staff, 'Sign in');
    await follow(staff, 'Campaigns');
  });

  await test.step('create the campaign', async () => {
    await follow(staff, 'New campaign');
    await fill(staff, { Name: 'Spring wallets', Sponsor: 'Harbour', 'Goal of views': '5000' });
    await press(staff, 'Save campaign');
    await expect(staff.getByRole('alert')).toContainText('Goal of views: needs a start and an end');
    await expectAccessible(staff);
    const day = (offset: number) => new Date(Date.now() + offset * 86_400_000).toISOString();
    await fill(staff, { 'Start (UTC)': day(-1).slice(0, 16), 'End (UTC)': day(6).slice(0, 16) });
    await press(staff, 'Save campaign');
    await expect(staff.getByRole('status')).toContainText('It has no running ad');
  });

  await test.step('write, preview and start its ad', async () => {
    await follow(staff, 'New ad');
    await fill(staff, {
      Title: TITLE,
      Body: 'A wallet that fits in a pocket.',
      Button: 'See prices',
      Link: 'app:Markets',
    });
    const create = { width: 1600, height: 1200, channels: 3, background: '#1E3A8A' } as const;
    const buffer = await sharp({ create }).png().toBuffer();
    await field(staff, 'Image').setInputFiles({
      name: 'wallet.png',
      mimeType: 'image/png',
      buffer,
    });
    await press(staff, 'Preview');
    await expect(field(staff, 'Preview').getByText(TITLE)).toHaveCount(4);
    await expectAccessible(staff);
    await press(staff, 'Save ad');
    await press(staff, 'Start campaign');
    await expect(staff.getByRole('status')).toHaveText('Showing to readers.');
  });

  await test.step('see it in the app, and tap it', async () => {
    await app.bringToFront();
    const catalog = app.waitForResponse(/\/ads\/catalog/);
    await app.goto('/app/feed');
    await catalog;
    await app.getByTestId('article-card').first().hover();
    const card = app.getByTestId('ad-open').filter({ hasText: TITLE }).first();
    await expect(async () => {
      await app.mouse.wheel(0, 200);
      await expect(card).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [50] });
    await expect(card.locator('img').first()).toHaveJSProperty('naturalWidth', 1200);
    await card.click();
    await expect(app).toHaveURL(/markets/);
  });

  await test.step('pause it', async () => {
    const catalog = app.waitForResponse(/\/ads\/catalog/);
    await press(staff, 'Pause campaign');
    await expect(staff.getByRole('status')).toContainText('It is paused.');
    await app.getByRole('tab', { name: 'Feed' }).click();
    expect(await (await catalog).text()).not.toContain('Harbour');
    await expect(app.getByText(TITLE)).toHaveCount(0);
  });

  await test.step('read and export the report', async () => {
    await follow(staff, 'See report');
    const total = (name: string) =>
      field(staff, 'Totals').locator(`dt:has(:text-is("${name}")) + dd`);
    await expect(async () => {
      await staff.reload();
      await expect(total('Clicks')).toHaveText('1', { timeout: 1000 });
    }).toPass();
    await expect(total('Viewable')).toHaveText('1');
    await expect(field(staff, 'By campaign')).toContainText('1 of 5,000');
    await expectAccessible(staff);
    const download = staff.waitForEvent('download');
    await press(staff, 'Export CSV');
    const csv = await readFile(await (await download).path(), 'utf8');
    expect(csv).toMatch(/^\uFEFF.*day/);
    expect(csv).toContain(TITLE);
  });

  await press(staff, 'Sign out');
  await expect(field(staff, 'Admin token')).toBeVisible();
});
