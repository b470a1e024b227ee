import { gzipSync } from 'node:zlib';
import { DAY, HOUR, MINUTE } from '@crypto-news/core/time';
import { eq } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { readAdminToken } from '../../admin/token';
import { startTestServer } from '../../testing/server';
import { articles, storyKeys } from '../tables';
import { setUpCollectingServer, START } from '../testing/collectingServer';
import { rss } from '../testing/feedServer';

const { clock, feeds, server, collectAfter, stored, health } = await setUpCollectingServer({
  one: 'en',
  two: 'en',
});
const story = { title: 'Bitcoin climbs', link: 'https://news.example/a', id: '1' };
const another = { title: 'Ethereum falls', link: 'https://news.example/b', id: '2' };
const titles = async () => (await stored()).map(({ title }) => title);
const requestsTo = (name: string) => feeds.requests.filter(({ url }) => url === `/${name}`);

async function collect(items: Parameters<typeof rss>[0]) {
  feeds.serve('one', rss(items));
  await collectAfter();
}

describe('collection', () => {
  it('serves tagged articles, and marks those of a first collection as backlog', async () => {
    await collect([story]);
    await collect([another, story]);
    expect(await stored()).toMatchObject([
      { title: story.title, isBacklog: true, coinIds: ['bitcoin'], sourceId: 'one' },
      { title: another.title, isBacklog: false, coinIds: ['ethereum'] },
    ]);
    const page = await (await fetch(`${server().url}/articles?language=en`)).json();
    expect(page).toMatchObject({ articles: [{ url: another.link }, { url: story.link }] });
  });

  it('asks every five minutes, and only for what changed', async () => {
    const validators = { etag: '"v1"', 'last-modified': 'Mon, 01 Jun 2026 10:00:00 GMT' };
    feeds.serve('one', ({ headers }, response) => {
      if (headers['if-none-match'] === '"v1"') response.writeHead(304).end();
      else response.writeHead(200, validators).end(rss([story]));
    });
    for (const minutes of [0, 4, 1, 5]) await collectAfter(minutes);
    expect(requestsTo('one').map(({ headers }) => headers['if-modified-since'])).toEqual([
      undefined,
      validators['last-modified'],
      validators['last-modified'],
    ]);
    expect(await health('one')).toMatchObject({ error: null, itemCount: 1 });
  });

  it('backs off to six hours, and recovers', async () => {
    const waits = [];
    for (let round = 0; round < 9; round++) {
      await collectAfter(waits.at(-1) ?? 0);
      waits.push(((await health('one')).dueAt.getTime() - clock.now()) / MINUTE);
    }
    expect(waits).toEqual([5, 10, 20, 40, 80, 160, 320, 360, 360]);
    feeds.serve('one', rss([story]));
    await collectAfter(360);
    expect(await health('one')).toMatchObject({ error: null, failures: 0 });
    expect(await stored()).toMatchObject([{ isBacklog: true }]);
  });

  it.each([
    [429, '7200'],
    [503, new Date(START + 2 * HOUR).toUTCString()],
  ])('honours Retry-After with status %i', async (status, retryAfter) => {
    feeds.serve('one', (_, out) => out.writeHead(status, { 'retry-after': retryAfter }).end());
    await collectAfter(0);
    await collectAfter(119);
    expect([requestsTo('one').length, requestsTo('two').length]).toEqual([1, 2]);
    await collectAfter(1);
    expect(requestsTo('one')).toHaveLength(2);
  });

  it('rests a whole origin for a minute after status 429, across a restart', async () => {
    feeds.serve('two', rss([]));
    feeds.serve('one', (_, response) => response.writeHead(500).end());
    await collectAfter(0);
    await collectAfter(5);
    await collectAfter(9.5);
    feeds.serve('one', (_, response) => response.writeHead(429).end());
    await collectAfter(4.5);
    await server().restart();
    const asked = requestsTo('two').length;
    await collectAfter(0.75);
    expect(requestsTo('two')).toHaveLength(asked);
    await collectAfter(0.25);
    expect(requestsTo('two')).toHaveLength(asked + 1);
  });
});

describe('one article a story', () => {
  const date = new Date(START - HOUR);
  const russian = { title: 'Биткоин растёт', link: 'https://news.example/биткоин', id: '1', date };
  const encoded = encodeURI(russian.link).toLowerCase().replace('https://', 'http://www.');

  it.each([
    ['an edited title', { title: 'Биткоин снова растёт' }],
    ['a changed id', { id: '9' }],
    ['an edited title and link', { title: 'Рост', link: 'https://news.example/рост' }],
    ['a changed id and link', { id: '9', link: 'https://news.example/2026/рост' }],
    ['tracking', { id: '9', title: 'Рост', link: `${russian.link}?utm_source=x&fbclid=1#ref=rss` }],
    ['another spelling of the link', { id: '9', title: 'Рост', link: `${encoded}/` }],
  ])('survives %s', async (_, change) => {
    await collect([russian]);
    const [{ id }] = await stored();
    await collect([{ ...russian, ...change }]);
    expect(await stored()).toMatchObject([{ id, title: { ...russian, ...change }.title }]);
  });

  it.each([
    ['one id for all', (n: number) => ({ id: 'same', link: `https://news.example/${n}` })],
    ['the front page for all', () => ({ link: 'https://news.example/' })],
    ['one page for all', (n: number) => ({ id: `${n}`, link: 'https://news.example/log' })],
    ['links that differ in the query', (n: number) => ({ link: `https://news.example/?p=${n}` })],
    ['links that differ in the fragment', (n: number) => ({ link: `https://news.example/l#${n}` })],
  ])('keeps stories apart with %s', async (_, identify) => {
    const items = ['ارتفاع', 'انخفاض', 'استقرار', 'تقلب'].map((title, n) => ({
      title,
      date,
      ...identify(n),
    }));
    await collect(items.slice(0, 3));
    await collect(items.slice(1));
    expect(await stored()).toHaveLength(4);
  });

  it('keeps a title that returns each day', async () => {
    await collect([{ ...story, date: new Date(START - DAY) }]);
    await collect([{ ...another, title: story.title, date }]);
    expect(await stored()).toHaveLength(2);
  });

  it('stores once what one feed lists twice and another repeats', async () => {
    feeds.serve('two', rss([{ ...story, link: `${story.link}?ref=two` }]));
    await collect([story, { ...story, id: '9' }]);
    expect(await titles()).toEqual([story.title]);
  });

  it('dates an item with no date or a future one by when it was first seen', async () => {
    const items = [story, { ...another, date: new Date(START + DAY) }];
    await collect(items);
    const publishedAt = new Date(clock.now());
    await collect(items);
    expect(await stored()).toMatchObject([{ publishedAt }, { publishedAt }]);
  });
});

describe('retention', () => {
  async function cleanAfter(days: number) {
    clock.advance(days * DAY);
    await server().services.jobs.run('remove-old-news');
  }

  it('goes by the time collected, spares comments, and brings nothing back', async () => {
    const { db } = server().services;
    const items = [{ ...story, date: new Date('2015-01-01') }, another];
    await collect(items);
    await db.update(articles).set({ commentCount: 1 }).where(eq(articles.url, another.link));
    await cleanAfter(89);
    expect(await stored()).toHaveLength(2);
    await cleanAfter(2);
    await collect(items);
    expect(await titles()).toEqual([another.title]);

    await collect([]);
    await cleanAfter(91);
    const [{ id }] = await stored();
    expect(await db.selectDistinct({ id: storyKeys.articleId }).from(storyKeys)).toEqual([{ id }]);
  });
});

describe('a bad source', () => {
  const bomb = gzipSync(Buffer.alloc(11 * 2 ** 20, ' '));
  const cases: [string, Parameters<typeof feeds.serve>[1]][] = [
    ['Answered with status 500', (_, out) => out.writeHead(500).end()],
    ['Not a feed: a web page', '<!DOCTYPE html><html><body>Just a moment</body></html>'],
    ['Not a feed', ''],
    ['Larger than 10 MB', (_, out) => out.writeHead(200, { 'content-encoding': 'gzip' }).end(bomb)],
    ['Redirects more than 5 times', (_, out) => out.writeHead(302, { location: '/one' }).end()],
    ['The request failed', ({ socket }) => socket.destroy()],
    ['No item has both', rss([{ title: 'Click', link: 'javascript:alert(1)' }])],
  ];

  it.each(cases)('costs only itself, and staff see "%s"', async (cause, answer) => {
    feeds.serve('one', answer);
    feeds.serve('two', rss([story]));
    await collectAfter();
    expect(await titles()).toEqual([story.title]);
    const headers = { authorization: `Bearer ${readAdminToken(server().services.settings)}` };
    const page = await (await fetch(`${server().url}/admin/sources`, { headers })).text();
    expect(page).toContain(cause);
    expect(page).toMatch(/Failing: 1.*Working: 1/);
  });

  it('is shown to staff only', async () => {
    expect((await fetch(`${server().url}/admin/sources`)).status).toBe(401);
  });
});

it('collects nothing with --sample', async () => {
  const sample = await startTestServer({ env: { SOURCES_FILE: server().env.SOURCES_FILE } });
  onTestFinished(() => sample.close());
  await expect(sample.services.jobs.run('collect-news')).rejects.toThrow('No job');
});
