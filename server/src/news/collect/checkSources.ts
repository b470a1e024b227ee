import { setTimeout as sleep } from 'node:timers/promises';
import { utcDate } from '@crypto-news/core/time';
import { listOrigins, type ListedOrigins } from './addresses';
import { download } from './download';
import { toLine } from './markup';
import { originGap, originKey, visitSources } from './origins';
import { readFeed } from './readFeed';
import { SourceError } from './sourceError';
import type { Source } from './sourcesFile';

async function describeFeed(feedUrl: string, listed: ListedOrigins) {
  const found = await download(feedUrl, { listed });
  if (!found) throw new SourceError('Answered with status 304');
  const items = readFeed(found, listed);
  const newest = Math.max(0, ...items.map(({ time = 0 }) => time));
  return `items: ${items.length}${newest ? `, newest: ${utcDate(newest)}` : ''}`;
}

/** Reads each feed once, stores nothing, and prints a line for each. True if all work. */
export async function checkSources(sources: Source[], print: (line: string) => void) {
  const listed = listOrigins(sources);
  const asked = new Set<string>();
  const paced = sources.filter(({ feedUrl }) => originGap(feedUrl) > 0).length;
  if (paced > 1) print(`Reddit's ${paced} feeds are read one a minute.`);

  const results = await visitSources(sources, async ({ name, language, feedUrl }) => {
    if (asked.has(originKey(feedUrl))) await sleep(originGap(feedUrl));
    asked.add(originKey(feedUrl));
    const label = `${name} (${language}) ${feedUrl}`;
    try {
      print(`ok      ${label}  ${await describeFeed(feedUrl, listed)}`);
      return true;
    } catch (error) {
      print(`FAILED  ${label}  ${toLine((error as Error).message, 200)}`);
      return false;
    }
  });
  const working = results.filter(Boolean).length;
  print(`Working: ${working} of ${sources.length}`);
  return working === sources.length;
}
