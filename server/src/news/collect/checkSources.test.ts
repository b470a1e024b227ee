import { expect, it, onTestFinished } from 'vitest';
import { rss, startFeedServer } from '../testing/feedServer';
import { checkSources } from './checkSources';
import { readSources } from './sourcesFile';

it('prints each source’s health, and passes only when all work', async () => {
  const feeds = await startFeedServer();
  onTestFinished(feeds.close);
  feeds.serve('alive', rss([{ title: 'Up', link: '/a', date: new Date('2026-01-02') }]));
  const sources = readSources(feeds.sourcesFile({ alive: 'en', dead: 'de' }));
  const lines: string[] = [];

  expect(await checkSources(sources, (line) => lines.push(line))).toBe(false);
  expect(lines.toSorted()).toEqual([
    `FAILED  dead (de) ${feeds.url}/dead  Answered with status 404`,
    'Working: 1 of 2',
    `ok      alive (en) ${feeds.url}/alive  items: 1, newest: 2026-01-02`,
  ]);
  expect(await checkSources(sources.slice(0, 1), (line) => lines.push(line))).toBe(true);
});
