import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

const inventArticle = (number: number) => ({
  id: randomUUID(),
  ...{ sourceId: 'test', sourceName: 'Test Wire', url: 'https://example.com/', imageUrl: null },
  title: `Story ${number}. ${'The market moved again. '.repeat(1 + (number % 3))}`,
  ...{ excerpt: '', language: 'en', categoryIds: ['markets'], coinIds: [] },
  publishedAt: new Date(Date.now() - 86_400_000).toISOString(),
  ...{ reactionCounts: {}, commentCount: 0, important: false, isSample: false },
});

/** Answers for the feed with stories numbered from 1, in cards of three heights. */
export async function serveLongFeed(page: Page, count: number, pageSize: number): Promise<void> {
  const all = Array.from({ length: count }, (_, index) => inventArticle(index + 1));
  await page.route(
    ({ pathname }) => pathname === '/articles',
    (route) => {
      const start = Number(new URL(route.request().url()).searchParams.get('cursor'));
      const end = start + pageSize;
      const nextCursor = end < count ? String(end) : null;
      return route.fulfill({ json: { articles: all.slice(start, end), nextCursor } });
    },
  );
}

/** The element that scrolls, which is inside the list's own. */
export async function findScroller(page: Page) {
  const card = page.getByTestId('article-card').first();
  return card.evaluateHandle((start) => {
    let element: Element = start;
    while (element.parentElement && getComputedStyle(element).overflowY !== 'auto') {
      element = element.parentElement;
    }
    return element;
  });
}
