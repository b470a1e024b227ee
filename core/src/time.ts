export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
}

export const isoTime = (time: number): string => new Date(time).toISOString();

export const utcDate = (time: number): string => isoTime(time).slice(0, 10);
