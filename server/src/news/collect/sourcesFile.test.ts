import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LANGUAGES } from '@crypto-news/core/api/common';
import { afterAll, expect, it } from 'vitest';
import { readSources } from './sourcesFile';

const folder = mkdtempSync(join(tmpdir(), 'sources-'));
afterAll(() => rmSync(folder, { recursive: true }));

function read(content: string | Buffer) {
  const file = join(folder, 'sources.csv');
  writeFileSync(file, content);
  return readSources(file);
}

const HEADER = 'name,feed_url,home_url,language,kind';
const ROW = 'Börse Heute,https://a.example/rss,https://a.example/,de,news';
const CLEAN = `${HEADER}\n${ROW}\n`;

it('ships over 300 sources, in every language, a social network among them', () => {
  const sources = readSources();
  expect(new Set(sources.map(({ id }) => id)).size).toBeGreaterThan(300);
  expect(new Set(sources.map(({ language }) => language))).toEqual(new Set(LANGUAGES));
  expect(sources.some(({ kind }) => kind === 'social')).toBe(true);
});

it.each([
  ['clean', CLEAN],
  ['with a byte order mark and CRLF', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
  ['with semicolons', `sep=;\n${CLEAN.replaceAll(',', ';')}`],
  ['as Unicode text', Buffer.from(`\uFEFF${CLEAN.replaceAll(',', '\t')}`, 'utf16le')],
  ['with a title and empty rows', `Our feeds,,,,\n\n${HEADER}\n,,,,\n${ROW}\n\n`],
  ['with quotes', CLEAN.replace(/[^,\n]+/g, '"$&"')],
  ['with more columns', `note,${HEADER}\n"a, b",${ROW}`],
  ['typed loosely', `Name, Feed URL, Home URL, Language, Kind\n${ROW.replace(',de', ' , DE')}`],
  ['with a control character', CLEAN.replace('Heute', 'Heute\0')],
  ['with a feed twice', CLEAN + ROW],
])('reads a file saved %s', (_, content) => {
  expect(read(content)).toEqual([
    {
      id: 'börse-heute',
      name: 'Börse Heute',
      feedUrl: 'https://a.example/rss',
      homeUrl: 'https://a.example/',
      language: 'de',
      kind: 'news',
    },
  ]);
});

it('takes a file with no rows', () => expect(read(HEADER)).toEqual([]));

it.each([
  [CLEAN.replace(',de', ',fr'), 'line 2: language "fr" must be one of en, ru, de, es, ar'],
  [`Title\n\n${CLEAN.replace('https', 'ftp')}`, 'line 4: feed_url "ftp://a.example/rss" must be'],
  [ROW, 'no row names the columns name, feed_url, language'],
  [Buffer.from(CLEAN, 'latin1'), 'save it as "CSV UTF-8"'],
])('names fault %#', (content, message) => expect(() => read(content)).toThrow(message));
