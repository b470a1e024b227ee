import { SECOND } from '@crypto-news/core/time';

/** Times one unbroken second for each placement id. Give it all the ids in view, at each change. */
export function createViewTimers(onViewed: (id: string) => void) {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  return (idsInView: string[]): void => {
    for (const [id, timer] of timers) {
      if (idsInView.includes(id)) continue;
      clearTimeout(timer);
      timers.delete(id);
    }
    for (const id of idsInView) {
      if (!timers.has(id)) timers.set(id, setTimeout(onViewed, SECOND, id));
    }
  };
}
