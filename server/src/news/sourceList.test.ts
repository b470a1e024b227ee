import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../testing/server';

test('lists each publisher once, and the sample sources while their articles show', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'sources-'));
  const SOURCES_FILE = join(folder, 'sources.csv');
  await writeFile(
    SOURCES_FILE,
    `name,feed_url,home_url,language,kind
Wire,http://127.0.0.1/en,https://wire.example,en,news
Bulletin,http://127.0.0.1/es,https://bulletin.example,es,news
Wire,http://127.0.0.1/de,https://wire.example,de,news`,
  );
  const server = await startTestServer({ env: { SOURCES_FILE }, isSample: false });
  onTestFinished(async () => {
    await server.close();
    await rm(folder, { recursive: true });
  });

  const { sources } = (await server.get('/sources')).body;
  expect(sources.slice(-2)).toEqual([
    { id: 'bulletin', name: 'Bulletin', homeUrl: 'https://bulletin.example', languages: ['es'] },
    { id: 'wire', name: 'Wire', homeUrl: 'https://wire.example', languages: ['en', 'de'] },
  ]);
  const [sample] = (await server.get('/articles?language=ru')).body.articles;
  expect(sources).toContainEqual({
    id: sample.sourceId,
    name: sample.sourceName,
    homeUrl: null,
    languages: ['ru'],
  });
});
