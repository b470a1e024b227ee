import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type IncomingMessage, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { generateRssFeed } from 'feedsmith';

interface TestItem {
  title: string;
  link: string;
  id?: string;
  date?: Date;
  description?: string;
}

export const rss = (items: TestItem[]): string =>
  generateRssFeed({
    title: 'Test feed',
    description: 'Stories for tests',
    items: items.map(({ id, date, ...item }) => ({ ...item, guid: { value: id }, pubDate: date })),
  });

/** Feeds on a free loopback port, and a sources file that lists them. */
export async function startFeedServer() {
  const answers = new Map<string, string | Buffer | RequestListener>();
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    requests.push(request);
    const answer = answers.get(request.url ?? '');
    if (typeof answer === 'function') return answer(request, response);
    response.writeHead(answer === undefined ? 404 : 200).end(answer);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const folder = mkdtempSync(join(tmpdir(), 'feeds-'));

  return {
    url,
    requests,
    /** Serves a document at `/name`, or lets a handler answer there. */
    serve(name: string, answer: string | Buffer | RequestListener) {
      answers.set(`/${name}`, answer);
    },
    reset() {
      answers.clear();
      requests.length = 0;
    },
    /** Writes a SOURCES_FILE of the served names, each with its language, and returns its path. */
    sourcesFile(languages: Record<string, string>) {
      const file = join(folder, 'sources.csv');
      const rows = Object.entries(languages).map(
        ([name, language]) => `${name},${url}/${name},${url},${language},news`,
      );
      writeFileSync(file, ['name,feed_url,home_url,language,kind', ...rows].join('\n'));
      return file;
    },
    async close() {
      server.closeAllConnections();
      await new Promise((resolve) => server.close(resolve));
      rmSync(folder, { recursive: true });
    },
  };
}
