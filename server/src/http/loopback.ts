import type { FastifyRequest } from 'fastify';

const PROXY_HEADERS = ['forwarded', 'via', 'x-forwarded-for', 'x-forwarded-host', 'x-real-ip'];

export const isLoopbackHost = (host: string): boolean =>
  /^(localhost|(::ffff:)?127(\.\d{1,3}){3}|::1|\[::1\])$/i.test(host);

/** From this machine, for a loopback name: not through a proxy, a tunnel or a rebound domain. */
export const isDirectLoopback = ({ socket, headers, hostname }: FastifyRequest): boolean =>
  isLoopbackHost(socket.remoteAddress ?? '') &&
  isLoopbackHost(hostname) &&
  PROXY_HEADERS.every((name) => headers[name] === undefined);
