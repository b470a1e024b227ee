import { afterAll, beforeEach, expect, it } from 'vitest';
import { startFeedServer } from '../testing/feedServer';
import { download } from './download';

const [feeds, unlisted] = await Promise.all([startFeedServer(), startFeedServer()]);
const listed = new Set([feeds.url]);
const address = `${feeds.url}/feed`;
const redirectTo = (location: string) =>
  feeds.serve('feed', (_, response) => response.writeHead(301, { location }).end());

beforeEach(() => unlisted.reset());
afterAll(() => Promise.all([feeds.close(), unlisted.close()]));

it.each(['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]'])(
  'follows no redirect to an unlisted private origin written as %s',
  async (host) => {
    redirectTo(unlisted.url.replace('127.0.0.1', host));
    await expect(download(address, { listed })).rejects.toThrow('Leads to a private network');
    expect(unlisted.requests).toEqual([]);
  },
);

it('follows a redirect to an origin that the operator listed', async () => {
  unlisted.serve('moved', 'Here');
  redirectTo(`${unlisted.url}/moved`);
  const found = await download(address, { listed: new Set([feeds.url, unlisted.url]) });
  expect(found).toMatchObject({ text: 'Here', url: `${unlisted.url}/moved` });
});

it('follows only http(s)', async () => {
  redirectTo('data:text/xml,<rss/>');
  await expect(download(address, { listed })).rejects.toThrow('not an http(s) address');
});

it.each([
  ['never answers', false],
  ['never finishes', true],
])('gives up on a source that %s', async (_, starts) => {
  feeds.serve('feed', (_request, response) => starts && response.write('<rss>'));
  await expect(download(address, { listed, timeLimit: 200 })).rejects.toThrow('No full answer');
});

it('lets go at once when the server stops', async () => {
  const stop = new AbortController();
  feeds.serve('feed', () => stop.abort());
  await expect(download(address, { listed, stopping: stop.signal })).rejects.toThrow('aborted');
});

it('reads the encoding that the feed declares', async () => {
  const text = '<?xml version="1.0" encoding="ISO-8859-1"?><rss>Börse</rss>';
  feeds.serve('feed', Buffer.from(text, 'latin1'));
  expect(await download(address, { listed })).toMatchObject({ text });
});
