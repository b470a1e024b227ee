import type { IncomingMessage, Server } from 'node:http';
import {
  SOCKET_PROTOCOL,
  SOCKET_TOKEN_PREFIX,
  SOCKET_TOKEN_REFUSED,
} from '@crypto-news/core/api/socket';
import type { FastifyBaseLogger } from 'fastify';
import { WebSocketServer, type WebSocket } from 'ws';
import { bearerToken } from './bearer';

const MESSAGE_LIMIT_BYTES = 1024;

interface Handshake {
  log: FastifyBaseLogger;
  findOwnerId(token: string): Promise<string | undefined>;
  /** Without a token there is no owner, and the socket gets only what is open to all. */
  onOpen(socket: WebSocket, ownerId: string | undefined): void;
}

export function acceptSockets(server: Server, { log, findOwnerId, onOpen }: Handshake): void {
  const upgrader = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: MESSAGE_LIMIT_BYTES,
    handleProtocols: (offered) => offered.has(SOCKET_PROTOCOL) && SOCKET_PROTOCOL,
  });
  const noteFailure = (err: Error) => log.debug({ err }, 'A socket failed');

  server.on('upgrade', async (request, stream, head) => {
    stream.on('error', noteFailure);
    const refuse = (status: string) =>
      stream.end(`HTTP/1.1 ${status}\r\nConnection: close\r\n\r\n`, () => stream.destroy());
    if (request.url?.split('?')[0] !== '/ws') return refuse('404 Not Found');
    try {
      const token = offeredToken(request);
      const ownerId = token && (await findOwnerId(token));
      upgrader.handleUpgrade(request, stream, head, (socket) => {
        socket.on('error', noteFailure);
        // Apps cannot read a failed handshake's status, but they can read a close code.
        if (token && !ownerId) socket.close(SOCKET_TOKEN_REFUSED, 'token refused');
        else onOpen(socket, ownerId);
      });
    } catch (err) {
      log.error({ err }, 'Could not check the token of a socket');
      refuse('503 Service Unavailable');
    }
  });
}

function offeredToken({ headers }: IncomingMessage): string | undefined {
  const asProtocol = headers['sec-websocket-protocol']
    ?.split(/\s*,\s*/)
    .find((protocol) => protocol.startsWith(SOCKET_TOKEN_PREFIX));
  return bearerToken(headers) ?? asProtocol?.slice(SOCKET_TOKEN_PREFIX.length);
}
