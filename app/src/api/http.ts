import { errorSchema } from '@crypto-news/core/api/common';
import { SECOND } from '@crypto-news/core/time';
import type { z } from 'zod';
import { setOnline } from '../platform/connectivity';
import { ApiError } from './errors';
import { serverAddress } from './serverAddress';

const DEFAULT_TIMEOUT = 15 * SECOND;

export interface RequestOptions<Reply> {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Null and undefined values are left out. */
  query?: Record<string, string | number | boolean | null | undefined>;
  body?: unknown;
  /** Without it, the reply's body is ignored. */
  schema?: z.ZodType<Reply>;
  signal?: AbortSignal;
  /** In ms, until the whole reply is read. */
  timeout?: number;
}

function addressOf(path: string, query: RequestOptions<unknown>['query'] = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value == null ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return `${serverAddress()}${path}${pairs.length > 0 ? '?' : ''}${pairs.join('&')}`;
}

async function exchange(path: string, options: RequestOptions<unknown>, token: string | null) {
  const { method = 'GET', body, signal, timeout = DEFAULT_TIMEOUT } = options;
  const address = addressOf(path, options.query);
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, timeout);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();
  try {
    const response = await fetch(address, {
      method,
      headers: {
        ...(token !== null && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
      signal: controller.signal,
    });
    const text = await response.text();
    setOnline(true);
    return { status: response.status, isOk: response.ok, text };
  } catch (cause) {
    if (signal?.aborted) throw new ApiError('cancelled', { cause });
    if (controller.signal.aborted) throw new ApiError('timeout', { cause });
    setOnline(false);
    throw new ApiError('offline', { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

/** One request, with the given token. Most callers want `request`, which sees to the token. */
export async function send<Reply = void>(
  path: string,
  options: RequestOptions<Reply>,
  token: string | null,
): Promise<Reply> {
  const { status, isOk, text } = await exchange(path, options, token);
  let refusal;
  try {
    if (isOk) return options.schema?.parse(JSON.parse(text)) as Reply;
    refusal = errorSchema.parse(JSON.parse(text)).error;
  } catch (cause) {
    // A proxy's error page lands here too, and its status still says whether to try again.
    throw new ApiError('bad-reply', { status, cause, message: `Unexpected ${status} reply` });
  }
  throw new ApiError('refused', { status, ...refusal });
}
