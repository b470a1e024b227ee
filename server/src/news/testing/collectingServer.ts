import { MINUTE } from '@crypto-news/core/time';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { createTestClock } from '../../testing/clock';
import { startTestServer, type TestServer } from '../../testing/server';
import { articles, sourceHealth, storyKeys } from '../tables';
import { startFeedServer } from './feedServer';

export const START = Date.parse('2026-06-01T12:00:00Z');

/** A server that collects the named loopback feeds, emptied before each test of the file. */
export async function setUpCollectingServer(languages: Record<string, string>) {
  const clock = createTestClock(START);
  const feeds = await startFeedServer();
  let server: TestServer;

  beforeAll(async () => {
    const env = { SOURCES_FILE: feeds.sourcesFile(languages) };
    server = await startTestServer({ env, clock, isSample: false });
  });
  beforeEach(async () => {
    clock.set(START);
    feeds.reset();
    for (const table of [articles, sourceHealth, storyKeys]) await server.services.db.delete(table);
  });
  afterAll(async () => {
    await server.close();
    await feeds.close();
  });

  return {
    clock,
    feeds,
    server: () => server,
    async collectAfter(minutes = 5) {
      clock.advance(minutes * MINUTE);
      await server.services.jobs.run('collect-news');
    },
    stored: () => server.services.db.select().from(articles).orderBy(articles.title, articles.id),
    async health(name: string) {
      const isNamed = eq(sourceHealth.feedUrl, `${feeds.url}/${name}`);
      return (await server.services.db.select().from(sourceHealth).where(isNamed))[0];
    },
  };
}
