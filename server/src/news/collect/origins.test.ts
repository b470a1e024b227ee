import { setImmediate as nextTurn } from 'node:timers/promises';
import { HOUR, MINUTE } from '@crypto-news/core/time';
import { expect, it } from 'vitest';
import { originKey, originRestsUntil, visitSources } from './origins';
import { SourceError } from './sourceError';

const REDDIT = 'https://www.reddit.com/r/Bitcoin/.rss';
const BLOG = 'https://blog.example/feed';
const limited = new SourceError('', { status: 429, retryAfter: '3600' });

it('rests Reddit for a minute after each request, or as long as it asks', () => {
  expect(originKey('https://old.reddit.com/r/btc.rss')).toBe(originKey(REDDIT));
  expect(originRestsUntil(REDDIT, 0)).toBe(MINUTE);
  expect(originRestsUntil(REDDIT, 0, limited)).toBe(HOUR);
  expect(originRestsUntil('https://notreddit.com/feed', 0)).toBe(0);
});

it.each([
  [REDDIT, 1],
  [BLOG, 4],
])('visits feeds at %s %i at a time', async (feedUrl, atOnce) => {
  let open = 0;
  const counts = await visitSources(
    Array.from({ length: 10 }, () => ({ feedUrl })),
    async () => {
      const count = ++open;
      await nextTurn();
      open--;
      return count;
    },
  );
  expect(Math.max(...counts)).toBe(atOnce);
});
