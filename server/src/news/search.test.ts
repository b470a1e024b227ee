import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../testing/server';
import { articles } from './tables';

const TITLES = {
  en: [
    'Miners are selling as BTC/USD slips',
    'Exchange’s wallet hacked - Ether stolen',
    'ETH fees fall',
    'Bitcoin miners merge',
  ],
  ru: ['Биржи приостановили вывод биткоина', 'Объём торгов вырос'],
  de: ['Börsen melden Zuflüsse in den Bitcoin-ETF'],
  es: ['Los inversores compran criptomonedas tras la regulación'],
  ar: ['ارتفاع سعر البيتكوين اليوم', 'توقعات للإيثريوم بعد التَّرقية'],
};
const dayOf = (place: number) => `2025-03-${20 - place}T12:00:00.000Z`;

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  await server.services.db.delete(articles);
  await server.services.db.insert(articles).values(
    Object.entries(TITLES).flatMap(([language, titles]) =>
      titles.map((title, place) => ({
        language,
        title,
        excerpt: title === 'ETH fees fall' ? 'Rollups took the traffic.' : '',
        sourceId: 'wire',
        sourceName: 'Wire',
        url: `https://wire.example/${language}/${place}`,
        publishedAt: new Date(dayOf(place)),
        collectedAt: new Date(),
      })),
    ),
  );
});
afterAll(() => server.close());

const search = (query) => server.get(`/search?${new URLSearchParams(query)}`);
const titles = async (query) => (await search(query)).body.articles.map(({ title }) => title);

test.each([
  ['miner sells', TITLES.en[0]],
  ['usd', TITLES.en[0]],
  ["exchange's hack", TITLES.en[1]],
  ['ether', TITLES.en[1]],
  ['rollup', TITLES.en[2]],
  ['БИРЖА биткоин', TITLES.ru[0]],
  ['объем', TITLES.ru[1]],
  ['borse', TITLES.de[0]],
  ['Börse'.normalize('NFD'), TITLES.de[0]],
  ['etf bitcoin', TITLES.de[0]],
  ['criptomoneda', TITLES.es[0]],
  ['regulacion', TITLES.es[0]],
  ['بيتكوين', TITLES.ar[0]],
  ['السعر', TITLES.ar[0]],
  ['ايثريوم', TITLES.ar[1]],
  ['ترقية', TITLES.ar[1]],
])('"%s" finds its article and no other', async (q, title) => {
  expect(await titles({ q })).toEqual([title]);
});

test('a pasted headline finds itself', async () => {
  for (const q of Object.values(TITLES).flat()) expect(await titles({ q })).toEqual([q]);
});

test('filters by language and by date', async () => {
  expect(await titles({ q: 'bitcoin' })).toEqual([TITLES.de[0], TITLES.en[3]]);
  expect(await titles({ q: 'bitcoin', language: 'en,ru' })).toEqual([TITLES.en[3]]);
  expect(await titles({ q: 'bitcoin', from: dayOf(0) })).toEqual([TITLES.de[0]]);
  expect(await titles({ q: 'bitcoin', to: dayOf(3) })).toEqual([TITLES.en[3]]);
});

test('pages, newest first', async () => {
  const first = (await search({ q: 'miners', limit: 1 })).body;
  const second = (await search({ q: 'miners', limit: 1, cursor: first.nextCursor })).body;
  expect(first.articles).toMatchObject([{ title: TITLES.en[0] }]);
  expect(second).toMatchObject({ articles: [{ title: TITLES.en[3] }], nextCursor: null });
});

test.each(['the', '%', "'", '\\', '!&|:*(', 'zzz\0zzz', '🚀'])(
  'takes %j as text that matches nothing',
  async (q) => {
    expect(await titles({ q })).toEqual([]);
  },
);

test.each([
  ['q', {}],
  ['q', { q: '  ' }],
  ['q', { q: 'a'.repeat(201) }],
  ['language.0', { q: 'btc', language: 'fr' }],
  ['from', { q: 'btc', from: 'yesterday' }],
  ['to', { q: 'btc', to: '0000-01-01T00:00:00Z' }],
  ['cursor', { q: 'btc', cursor: 'next' }],
])('refuses a bad %s by name', async (field, query) => {
  expect(await search(query)).toMatchObject({ status: 400, body: { error: { field } } });
});
