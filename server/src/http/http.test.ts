import { once } from 'node:events';
import { SOCKET_PROTOCOL, SOCKET_TOKEN_REFUSED } from '@crypto-news/core/api/socket';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { startTestServer, type TestServer } from '../testing/server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe('requests', () => {
  test('health and the API description answer', async () => {
    expect((await server.get('/health')).status).toBe(200);
    expect((await server.get('/openapi.json')).body.paths).toHaveProperty('/devices');
  });

  test.each([
    ['/nowhere', 404, 'not-found'],
    ['/%E0%A4%A', 400, 'invalid-request'],
  ])('%s gets the error shape', async (path, status, code) => {
    expect(await server.get(path)).toMatchObject({ status, body: { error: { code } } });
  });

  test('a body past the limit is refused, naming the limit', async () => {
    const { status, body } = await server.post('/devices', 'x'.repeat(70_000));
    expect([status, body.error.message]).toEqual([413, expect.stringContaining('65536')]);
  });

  test('an address that makes devices by the hundred is told how long to wait', async () => {
    const register = () => server.post('/devices', undefined, { via: 'a proxy' });
    const replies = await Promise.all(Array.from({ length: 121 }, register));
    const refused = replies.filter(({ status }) => status === 429);
    expect(refused).toHaveLength(1);
    expect(refused[0].body.error.retryAfterSeconds).toBeGreaterThan(0);
  });
});

describe('sockets', () => {
  const open = (token: string) =>
    new WebSocket(`${server.url.replace('http', 'ws')}/ws`, [SOCKET_PROTOCOL, `bearer.${token}`]);

  test("an owner's message reaches that owner alone", async () => {
    const [first, second] = [await server.newDevice(), await server.newDevice()];
    const [mine, theirs] = [await first.openSocket(), await second.openSocket()];
    server.services.sockets.toOwner(await server.ownerId(first), { type: 'private' });
    server.services.sockets.toAll({ type: 'public' });
    await expect
      .poll(() => [mine, theirs].flatMap((socket) => socket.ofType('public')))
      .toHaveLength(2);
    expect([mine.ofType('private').length, theirs.ofType('private').length]).toEqual([1, 0]);
  });

  test('a browser sends its token as a subprotocol, which is not echoed', async () => {
    const socket = open((await server.newDevice()).token);
    await once(socket, 'message');
    expect(socket.protocol).toBe(SOCKET_PROTOCOL);
  });

  test('an unknown token is closed as refused', async () => {
    expect((await once(open('unknown'), 'close'))[0]).toBe(SOCKET_TOKEN_REFUSED);
  });

  test('junk closes the socket, with the cause', async () => {
    const { socket } = await server.openSocket();
    socket.send('junk');
    const [code, reason] = await once(socket, 'close');
    expect([code, String(reason)]).toEqual([1008, expect.stringContaining('join')]);
  });

  test('a client that stops reading is dropped, and the others carry on', async () => {
    const [stalled, reading] = [await server.openSocket(), await server.openSocket()];
    stalled.socket.pause();
    const sent = 60;
    for (let count = 1; count <= sent; count++) {
      await server.services.sockets.toAllHere({ type: 'large', text: 'x'.repeat(500_000) });
      await expect.poll(() => reading.ofType('large').length, { interval: 2 }).toBe(count);
    }
    stalled.socket.resume();
    await once(stalled.socket, 'close');
    expect(stalled.ofType('large').length).toBeLessThan(sent);
  });
});
