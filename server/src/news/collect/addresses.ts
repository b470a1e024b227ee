import ipaddr from 'ipaddr.js';
import type { Source } from './sourcesFile';

const MOST_CHARACTERS = 2000;

/** The origins that the operator wrote. Only these may be on a private network. */
export type ListedOrigins = ReadonlySet<string>;

export const listOrigins = (sources: Source[]): ListedOrigins =>
  new Set(sources.flatMap(({ feedUrl, homeUrl }) => [feedUrl, homeUrl].map(originOf)));

const originOf = (address: string) => new URL(address).origin;

/** As far as an IP address or a name shows it without a lookup. */
export function isPrivateHost(hostname: string): boolean {
  const host = hostname.replace(/^\[|\]$|\.$/g, '');
  if (ipaddr.isValid(host)) return ipaddr.process(host).range() !== 'unicast';
  return !host.includes('.') || /\.(localhost|local|internal|lan|home\.arpa)$/.test(host);
}

export function resolveAddress(address: string | null | undefined, base: string) {
  const text = address?.trim();
  if (!text || !URL.canParse(text, base)) return undefined;
  const url = new URL(text, base);
  url.username = url.password = '';
  return /^https?:$/.test(url.protocol) && url.href.length <= MOST_CHARACTERS ? url : undefined;
}

/** An address out of a feed, made absolute, if it is one that a reader's phone may open. */
export function readerAddress(address: string | undefined, base: string, listed: ListedOrigins) {
  const url = resolveAddress(address, base);
  return url && (listed.has(url.origin) || !isPrivateHost(url.hostname)) ? url.href : undefined;
}
