import { DAY, MINUTE } from '@crypto-news/core/time';
import pLimit from 'p-limit';
import { retryTime } from '../../http/retryAfter';
import type { SourceError } from './sourceError';

const REDDIT = 'reddit.com';
const AT_ONCE = 32;
const AT_ONCE_PER_ORIGIN = 4;

/** Sources with the same key share a limit. */
export function originKey(feedUrl: string): string {
  const { hostname, origin } = new URL(feedUrl);
  return `.${hostname}`.endsWith(`.${REDDIT}`) ? REDDIT : origin;
}

/** The least time between two requests to the source's origin. */
export const originGap = (feedUrl: string): number => (originKey(feedUrl) === REDDIT ? MINUTE : 0);

export const askedRetryTime = (error: SourceError | undefined, now: number): number =>
  retryTime(error?.reply?.retryAfter ?? null, now, DAY) ?? now;

/** When the origin's other sources may be asked, after this one has answered. */
export function originRestsUntil(feedUrl: string, now: number, error?: SourceError): number {
  const gap = originGap(feedUrl);
  // Reddit limits the client as a whole. Elsewhere one feed's long wait is its own.
  if (gap > 0) return Math.max(now + gap, askedRetryTime(error, now));
  return error?.reply?.status === 429 ? now + MINUTE : 0;
}

/** Visits all the sources, a few of one origin at a time. */
export function visitSources<Listed extends { feedUrl: string }, Result>(
  sources: Listed[],
  visit: (source: Listed) => Promise<Result>,
) {
  const overall = pLimit(AT_ONCE);
  const limits = new Map<string, ReturnType<typeof pLimit>>();
  return Promise.all(
    sources.map((source) => {
      const key = originKey(source.feedUrl);
      const limit = limits.get(key) ?? pLimit(originGap(source.feedUrl) ? 1 : AT_ONCE_PER_ORIGIN);
      limits.set(key, limit);
      return limit(() => overall(() => visit(source)));
    }),
  );
}
