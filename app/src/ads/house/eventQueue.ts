import {
  AD_EVENT_BATCH_LIMIT,
  adEventReceiptSchema,
  adEventSchema,
  type AdEvent,
} from '@crypto-news/core/api/ads';
import { SECOND } from '@crypto-news/core/time';
import { z } from 'zod';
import { backoffDelay } from '../../api/backoff';
import { hasStatus, reportUnlessOffline } from '../../api/errors';
import { request } from '../../api/request';
import { onForegroundChange } from '../../platform/foreground';
import { coalesce } from '../../platform/queues';
import type { Unsubscribe } from '../../platform/signal';
import { createDeviceValue } from '../../state/storedValue';

/** About 8,000 articles read offline. Past it, the oldest events go. */
const MOST_EVENTS = 2000;
const BATCH_WAIT = 5 * SECOND;

/** Events stay on disk until the server has answered for them; it counts a repeat once. */
export function createEventQueue() {
  const stored = createDeviceValue<AdEvent[]>('ad-events', z.array(adEventSchema), []);
  const unsaved: AdEvent[] = [];
  let isRunning = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function sendAfter(delay: number) {
    if (isRunning) timer ??= setTimeout(send, delay);
  }

  function stopWaiting() {
    clearTimeout(timer);
    timer = undefined;
  }

  /** Whether the batch is done with. */
  async function post(events: AdEvent[]) {
    try {
      const body = { events };
      await request('/ads/events', { method: 'POST', body, schema: adEventReceiptSchema });
      return true;
    } catch (error) {
      reportUnlessOffline(error, 'sending ad events');
      // A batch that can never be taken would hold up all the later ones.
      return hasStatus(error, 400);
    }
  }

  const save = () =>
    stored.change((events) =>
      unsaved.length > 0 ? [...events, ...unsaved.splice(0)].slice(-MOST_EVENTS) : undefined,
    );

  const send = coalesce(async () => {
    stopWaiting();
    if (!(await save())) return;
    while (isRunning && stored.get().length > 0) {
      const batch = new Set(stored.get().slice(0, AD_EVENT_BATCH_LIMIT));
      if (!(await post([...batch]))) return sendAfter(BATCH_WAIT + backoffDelay(failures++));
      failures = 0;
      if (!(await stored.change((events) => events.filter((event) => !batch.has(event))))) return;
    }
  });

  function add(event: AdEvent): void {
    unsaved.push(event);
    // `served` comes in mid-scroll, so it waits for the next write rather than cost a frame.
    if (event.type !== 'served') void save();
    // A tap often leaves the app, or ends in buying PRO, after which nothing is sent.
    if (event.type === 'click') void send();
    else sendAfter(BATCH_WAIT);
  }

  function start(): Unsubscribe {
    isRunning = true;
    void send();
    const stopWatching = onForegroundChange(send);
    return () => {
      isRunning = false;
      stopWaiting();
      stopWatching();
      void save();
    };
  }

  return { add, start };
}
