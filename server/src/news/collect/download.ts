import { SECOND } from '@crypto-news/core/time';
import { decodeBuffer } from 'encoding-sniffer';
import { Agent, fetch, type Response } from 'undici';
import { readBody } from '../../http/readBody';
import { resolveAddress, type ListedOrigins } from './addresses';
import { createPublicAgent } from './publicAgent';
import { SourceError } from './sourceError';

const MOST_MEGABYTES = 10;
const MOST_REDIRECTS = 5;
const TIME_LIMIT = 20 * SECOND;
const REDIRECTS = [301, 302, 303, 307, 308];
const HEADERS = {
  'user-agent': 'CryptoNews/0.1 (feed reader)',
  accept:
    'application/rss+xml, application/atom+xml, application/feed+json, application/xml;q=0.9, */*;q=0.8',
};

const listedAgent = new Agent();
const publicAgent = createPublicAgent();

interface Options {
  listed: ListedOrigins;
  etag?: string | null;
  lastModified?: string | null;
  stopping?: AbortSignal;
  timeLimit?: number;
}

async function follow(address: string, options: Options, signal: AbortSignal) {
  const { listed, etag, lastModified } = options;
  const headers = {
    ...HEADERS,
    ...(etag && { 'if-none-match': etag }),
    ...(lastModified && { 'if-modified-since': lastModified }),
  };
  let url = new URL(address);
  for (let redirects = 0; redirects <= MOST_REDIRECTS; redirects++) {
    const dispatcher = listed.has(url.origin) ? listedAgent : publicAgent;
    const response = await fetch(url, { dispatcher, headers, signal, redirect: 'manual' });
    if (!REDIRECTS.includes(response.status)) return response;
    await response.body?.cancel();
    const next = resolveAddress(response.headers.get('location'), url.href);
    if (!next) throw new SourceError('Redirects to something that is not an http(s) address');
    url = next;
  }
  throw new SourceError(`Redirects more than ${MOST_REDIRECTS} times`);
}

async function read({ status, ok, headers, body, url }: Response) {
  if (status === 304) return null;
  if (!ok) {
    await body?.cancel();
    const reply = { status, retryAfter: headers.get('retry-after') };
    throw new SourceError(`Answered with status ${status}`, reply);
  }
  const bytes = await readBody(body, MOST_MEGABYTES);
  if (!bytes) throw new SourceError(`Larger than ${MOST_MEGABYTES} MB`);
  const charset = /charset="?([\w-]+)/i.exec(headers.get('content-type') ?? '')?.[1];
  return {
    url,
    text: decodeBuffer(bytes, { transportLayerEncodingLabel: charset, defaultEncoding: 'utf-8' }),
    etag: headers.get('etag'),
    lastModified: headers.get('last-modified'),
  };
}

/** Null when the document is unchanged. Every failure is a `SourceError`. */
export async function download(address: string, options: Options) {
  const { stopping, timeLimit = TIME_LIMIT } = options;
  const request = new AbortController();
  const stop = () => request.abort();
  const tooSlow = new SourceError(`No full answer within ${timeLimit / SECOND} seconds`);
  const timer = setTimeout(() => request.abort(tooSlow), timeLimit);
  stopping?.addEventListener('abort', stop);
  try {
    return await read(await follow(address, options, request.signal));
  } catch (error) {
    const cause = ((error as Error).cause ?? error) as NodeJS.ErrnoException;
    if (cause instanceof SourceError) throw cause;
    throw new SourceError(`The request failed: ${cause.message || cause.code}`);
  } finally {
    clearTimeout(timer);
    stopping?.removeEventListener('abort', stop);
  }
}
