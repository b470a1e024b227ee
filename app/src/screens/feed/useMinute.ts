import { MINUTE } from '@crypto-news/core/time';
import { useSyncExternalStore } from 'react';
import { clock } from '../../platform/clock';

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribe(listener: () => void) {
  if (listeners.size === 0) timer = setInterval(() => listeners.forEach((tell) => tell()), MINUTE);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

const endOfMinute = () => Math.ceil(clock.now() / MINUTE) * MINUTE;

/** The time to the minute, so that ages keep up on a screen that stays open. All share one timer. */
export const useMinute = (): number => useSyncExternalStore(subscribe, endOfMinute);
