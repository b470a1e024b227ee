import { expect, type Page } from '@playwright/test';
import { findScroller, serveLongFeed } from './longFeed';

const STEP = 200;

/**
 * Opens a feed of 200 stories and stops the page's clock, so that a card is on screen for exactly
 * as long as the test says, however slow the machine.
 */
export async function openLongFeed(page: Page) {
  await serveLongFeed(page, 200, 20);
  // Behind the server, which refuses events from the future.
  const start = Date.now() - 30 * 60_000;
  await page.clock.install({ time: start });
  await page.goto('/app/feed');
  const scroller = await findScroller(page);
  await page.waitForLoadState('networkidle');
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);

  /** The cards with any part on screen, from the top. An ad's name is `ad` and its words. */
  const look = () =>
    scroller.evaluate((list) => {
      const frame = list.getBoundingClientRect();
      return [...list.querySelectorAll('[data-testid=article-card], [data-testid=ad-slot]')]
        .map((card) => ({ card, box: card.getBoundingClientRect() }))
        .filter(({ box }) => box.bottom > frame.top && box.top < frame.bottom)
        .map(({ card, box }) => ({
          name: /Story \d+/.exec(card.textContent)?.[0] ?? `ad ${card.textContent}`,
          top: Math.round(box.top - frame.top),
          y: Math.round(box.top - frame.top + list.scrollTop),
        }))
        .sort((a, b) => a.top - b.top);
    });

  /** Takes 50 ms of the page's time. */
  async function scrollBy(distance: number) {
    await scroller.evaluate(async (list, by) => {
      const before = list.scrollTop;
      list.scrollTop += by;
      if (list.scrollTop === before) return;
      await new Promise((done) => list.addEventListener('scroll', done, { once: true }));
    }, distance);
    await page.clock.runFor(50);
  }

  /** Flings until the story is on screen. Gives each card passed, by its distance from the top. */
  async function flingTo(story: number, direction: 1 | -1 = 1) {
    const passed = new Map<number, string>();
    await expect(async () => {
      for (let step = 0; step < 200; step++) {
        const cards = await look();
        for (const { y, name } of cards) passed.set(y, name);
        if (cards.some(({ name }) => name === `Story ${story}`)) return;
        await scrollBy(direction * STEP);
      }
      throw new Error(`Story ${story} did not come`);
    }).toPass({ timeout: 150_000 });
    return [...passed].sort(([a], [b]) => a - b);
  }

  /** Brings the ad after this story wholly on screen, `top` below the list's edge. */
  async function showAdAfter(story: number, top = 200) {
    await flingTo(story + 1);
    const ad = (await look()).find(({ name }) => name.startsWith('ad '));
    await scrollBy((ad?.top ?? NaN) - top);
  }

  return { look, scrollBy, flingTo, showAdAfter };
}
