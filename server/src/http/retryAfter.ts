import { SECOND } from '@crypto-news/core/time';

/** The time that a `Retry-After` header names, in seconds or as a date, at most `longest` away. */
export function retryTime(header: string | null, now: number, longest: number) {
  if (!header) return undefined;
  const time = /^\d+$/.test(header) ? now + Number(header) * SECOND : Date.parse(header);
  return Number.isNaN(time) ? undefined : Math.min(time, now + longest);
}
