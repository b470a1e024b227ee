import { HOUR, isoTime, MINUTE, SECOND, type Clock } from '@crypto-news/core/time';
import { readBody } from '../../http/readBody';
import { retryTime } from '../../http/retryAfter';
import { NotOfferedError, ProviderError, RefusedError, WaitingError } from '../source';
import type { Access } from './description';

const TIMEOUT = 15 * SECOND;
const MOST_MEGABYTES = 32;
const USUAL_PAUSE = MINUTE;
const LONGEST_PAUSE = 24 * HOUR;

export interface Address extends Access {
  url: string;
  secret?: string;
}

async function readText({ body }: Response) {
  const bytes = await readBody(body, MOST_MEGABYTES);
  if (!bytes) throw new ProviderError(`the reply is over ${MOST_MEGABYTES} MB`);
  return new TextDecoder().decode(bytes);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Fetches JSON from one address, and sends it nothing while it has asked for a pause. */
export function createClient(address: Address, clock: Clock, stop: AbortSignal, timeout = TIMEOUT) {
  const { key, secret } = address;
  let pausedUntil = 0;

  async function send(path: string) {
    const url = new URL(address.url);
    const [pathname = '', query] = path.split(/\?(.*)/);
    url.pathname = url.pathname.replace(/\/+$/, '') + pathname;
    url.search = [url.search, query].filter(Boolean).join('&');
    const headers: Record<string, string> = { accept: 'application/json' };
    if (secret && key?.header) headers[key.header] = key.prefix + secret;
    if (secret && key?.query) url.searchParams.set(key.query, key.prefix + secret);

    const request = new AbortController();
    const abort = () => request.abort();
    const timer = setTimeout(abort, timeout);
    stop.addEventListener('abort', abort);
    try {
      // Following a redirect would hand the key to whatever host it names.
      const response = await fetch(url, { headers, signal: request.signal, redirect: 'manual' });
      return { response, text: await readText(response) };
    } catch (error) {
      if (error instanceof ProviderError) throw error;
      if (stop.aborted) throw new WaitingError('the server is stopping');
      if (request.signal.aborted) throw new ProviderError(`no reply in ${timeout / SECOND} s`);
      // The error's own message can quote the address or a header, and so the key.
      const { cause } = error as { cause?: { code?: string } };
      throw new ProviderError(`the request failed (${cause?.code ?? 'bad address or key'})`);
    } finally {
      clearTimeout(timer);
      stop.removeEventListener('abort', abort);
    }
  }

  async function meaningOf(reply: unknown, status: number) {
    for (const [index, { when, means }] of address.errors.entries()) {
      const isMatch = await when.evaluate(reply, { status }).catch(() => {
        throw new ProviderError(`errors.${index}.when: failed on this reply`);
      });
      if (isMatch) return means;
    }
  }

  function excerpt(text: string) {
    const forms = secret ? [secret, encodeURIComponent(secret)] : [];
    const safe = forms.reduce((rest, form) => rest.replaceAll(form, '[key]'), text);
    return safe.slice(0, 300).replace(/\s+/g, ' ');
  }

  return {
    assertNotPaused() {
      if (stop.aborted) throw new WaitingError('the server is stopping');
      if (clock.now() >= pausedUntil) return;
      throw new WaitingError(`the provider asked for a pause until ${isoTime(pausedUntil)}`);
    },

    async get(path: string): Promise<unknown> {
      const { response, text } = await send(path);
      const { status, ok } = response;
      const reply = parseJson(text);
      const meaning = reply === undefined ? undefined : await meaningOf(reply, status);
      if (ok && reply !== undefined && !meaning) return reply;

      const now = clock.now();
      const isLimited = status === 429 || meaning === 'rate-limit';
      const asked = retryTime(response.headers.get('retry-after'), now, LONGEST_PAUSE);
      pausedUntil = Math.max(pausedUntil, asked ?? (isLimited ? now + USUAL_PAUSE : 0));

      const said = `status ${status}: ${excerpt(text)}`;
      if (isLimited) throw new ProviderError(`rate limit, ${said}`);
      if (meaning) throw new ProviderError(said);
      if (status === 404) throw new NotOfferedError(said);
      if (status >= 400 && status < 500) throw new RefusedError(said);
      if (status >= 300 && status < 400) throw new ProviderError('redirected: check the address');
      throw new ProviderError(ok ? `not JSON, ${said}` : said);
    },
  };
}
