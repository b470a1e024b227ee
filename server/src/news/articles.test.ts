import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { CATEGORY_IDS } from '@crypto-news/core/api/articles';
import { LANGUAGES } from '@crypto-news/core/api/common';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { makeTemporaryFolder, removeFolder } from '../testing/dataFolder';
import { startTestServer } from '../testing/server';
import { settleSamples } from './sampleArticles';
import { articles } from './tables';

const realArticle = (name: string, publishedAt: Date) => ({
  sourceId: 'gazette',
  sourceName: 'Gazette',
  title: name,
  excerpt: '',
  url: `https://gazette.example/${name}`,
  language: 'en' as const,
  publishedAt,
  collectedAt: publishedAt,
});

async function readAll(server, query: string, betweenPages = async () => undefined) {
  const all = [];
  let cursor = '';
  do {
    const { body } = await server.get(`/articles?${query}&cursor=${cursor}`);
    all.push(...body.articles);
    cursor = body.nextCursor;
    await betweenPages();
  } while (cursor);
  return all;
}

describe('GET /articles', () => {
  let server;
  let samples;
  beforeAll(async () => {
    server = await startTestServer();
    samples = await readAll(server, 'language=&category=&limit=100');
  });
  afterEach(() => server.services.db.delete(articles).where(eq(articles.isSample, false)));
  afterAll(() => server.close());

  test.each(LANGUAGES)('has labelled samples in %s, in every category', (language) => {
    const own = samples.filter((article) => article.language === language);
    expect(new Set(own.map(({ title }) => title)).size).toBe(275);
    expect(own.every(({ isSample }) => isSample)).toBe(true);
    expect(own.filter(({ important }) => important)).toHaveLength(15);
    expect(new Set(own.flatMap(({ categoryIds }) => categoryIds))).toEqual(new Set(CATEGORY_IDS));
  });

  test('lists the newest first', () => {
    const times = samples.map(({ publishedAt }) => publishedAt);
    expect(times).toEqual([...times].sort().reverse());
  });

  test.each([
    ['language=de', (a) => a.language === 'de'],
    ['language=de,ar', (a) => ['de', 'ar'].includes(a.language)],
    ['language=de&language=ar', (a) => ['de', 'ar'].includes(a.language)],
    ['category=nft,bitcoin', (a) => /nft|bitcoin/.test(a.categoryIds.join())],
    ['coin=solana&language=es', (a) => a.coinIds.includes('solana') && a.language === 'es'],
    ['language=en&muted=sample-en-1,sample-en-3', (a) => a.sourceId === 'sample-en-2'],
  ])('filters by %s', async (query, matches) => {
    const expected = samples.filter(matches);
    expect(expected.length).toBeGreaterThan(0);
    expect(await readAll(server, `${query}&limit=100`)).toEqual(expected);
  });

  test('gives each article once, with equal times and news arriving between pages', async () => {
    const { db } = server.services;
    const names = ['a', 'b', 'c', 'd', 'e', 'f'];
    const add = (name, time) =>
      db.insert(articles).values({ ...realArticle(name, new Date(time)), coinIds: ['rare'] });
    for (const name of names) await add(name, 1000);
    let arrivals = 0;
    const read = await readAll(server, 'coin=rare&limit=2', () => add(`new${arrivals++}`, 2000));
    expect(read.map(({ title }) => title).sort()).toEqual(names);
    expect(arrivals).toBe(3);
  });

  test.each([
    ['language=fr', 'language.0'],
    ['category=cooking', 'category.0'],
    ['cursor=yesterday', 'cursor'],
    [`cursor=0000-01-01T00:00:00.000Z_${crypto.randomUUID()}`, 'cursor'],
    ['limit=101', 'limit'],
    ['muted=a%00b', 'muted.0'],
  ])('refuses %s, naming the field', async (query, field) => {
    const reply = await server.get(`/articles?${query}`);
    expect(reply).toMatchObject({ status: 400, body: { error: { field } } });
  });

  test('gives one article by its id, or 404', async () => {
    expect((await server.get(`/articles/${samples[7].id}`)).body).toEqual(samples[7]);
    expect((await server.get(`/articles/${crypto.randomUUID()}`)).status).toBe(404);
  });
});

test('without --sample, samples show only on a local set-up and until a real article', async () => {
  const folder = await makeTemporaryFolder();
  onTestFinished(() => removeFolder(folder));
  const SOURCES_FILE = join(folder, 'sources.csv');
  await writeFile(SOURCES_FILE, 'name,feed_url,home_url,language,kind\n');
  const server = await startTestServer({ isSample: false, env: { SOURCES_FILE } });
  onTestFinished(() => server.close());
  const firstPage = async () => (await server.get('/articles')).body.articles;
  expect(await firstPage()).toHaveLength(24);

  await server.restart({ PUBLIC_URL: 'https://news.example', STAND_INS: 'market' });
  expect(await firstPage()).toEqual([]);

  await server.restart({ PUBLIC_URL: '' });
  expect(await firstPage()).toHaveLength(24);
  await server.services.db.insert(articles).values(realArticle('real', new Date(0)));
  await settleSamples(server.services);
  expect(await firstPage()).toMatchObject([{ title: 'real', isSample: false }]);
});
