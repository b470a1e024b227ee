import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';

/** `body` is sent as it is when text, and as JSON otherwise. `hang` never answers. */
export type Failure =
  { status?: number; headers?: Record<string, string>; body?: unknown } | 'hang' | 'disconnect';

/** Serves what `answer` returns on a free loopback port, and 404 for undefined. */
export async function startJsonServer(answer: (url: URL, headers: IncomingHttpHeaders) => unknown) {
  const requests: string[] = [];
  let failures: { path: RegExp; failure: Failure }[] = [];

  const server = createServer((request, response) => {
    const url = new URL(request.url ?? '/', 'http://127.0.0.1');
    requests.push(url.pathname + url.search);
    const failure = failures.findLast(({ path }) => path.test(url.pathname))?.failure;
    if (failure === 'hang') return;
    if (failure === 'disconnect') return void request.socket.destroy();
    const body = failure ? (failure.body ?? {}) : answer(url, request.headers);
    const status = failure ? (failure.status ?? 200) : body === undefined ? 404 : 200;
    response.writeHead(status, { 'content-type': 'application/json', ...failure?.headers });
    response.end(typeof body === 'string' ? body : JSON.stringify(body ?? {}));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** The path and query of every request so far. */
    requests,
    /** Fails every request, or those whose path matches, until `recover()`. */
    fail(failure: Failure = { status: 500 }, path = /^/) {
      failures.push({ path, failure });
    },
    recover() {
      failures = [];
    },
    async close() {
      server.closeAllConnections();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
