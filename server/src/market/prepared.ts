import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';

const TAKES_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

/** Serialises and compresses a reply once, however many phones then ask for it. */
export async function prepareJson(body: object) {
  const plain = Buffer.from(JSON.stringify(body));
  const zipped = await promisify(gzip)(plain);
  const tag = `"${createHash('sha1').update(plain).digest('base64url')}"`;
  const common = { etag: `W/${tag}`, 'cache-control': 'no-cache', vary: 'accept-encoding' };

  return ({ headers }: Pick<FastifyRequest, 'headers'>, reply: FastifyReply): void => {
    reply.headers(common);
    if (headers['if-none-match']?.includes(tag)) return void reply.code(304).send();
    const isZipped = TAKES_GZIP.test(headers['accept-encoding'] ?? '');
    if (isZipped) reply.header('content-encoding', 'gzip');
    reply.header('content-type', 'application/json; charset=utf-8').send(isZipped ? zipped : plain);
  };
}
