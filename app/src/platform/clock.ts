import type { Clock } from '@crypto-news/core/time';
import { useEffect, useState } from 'react';

export const clock: Clock = { now: () => Date.now() };

/** The time, renewed every `interval` ms, for ages and deadlines on screen. */
export function useNow(interval: number): number {
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), interval);
    return () => clearInterval(timer);
  }, [interval]);
  return now;
}
