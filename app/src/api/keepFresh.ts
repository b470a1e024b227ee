import { SECOND } from '@crypto-news/core/time';
import { onForegroundChange, useForeground } from '../platform/foreground';
import { backoffDelay } from './backoff';
import { onChanged, onConnect, useSocket } from './socket';

const POLL_INTERVAL = 20 * SECOND;
/** A socket that connects within this time saves fetching twice, once before it and once after. */
const CONNECT_WAIT = SECOND;

/**
 * Calls `refresh` whenever the server may hold something new: on each connection, when it says
 * that `subject` changed, and at intervals while the socket is down. `refresh` never rejects; it
 * gives false to be called again, with backoff. Returns a function that calls it now.
 */
export function keepFresh(refresh: () => Promise<boolean>, subject?: string): () => Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function runAfter(delay: number) {
    clearTimeout(timer);
    if (useForeground.getState().isForeground) timer = setTimeout(run, delay);
  }

  async function run() {
    clearTimeout(timer);
    failures = (await refresh()) ? 0 : failures + 1;
    if (failures > 0) runAfter(backoffDelay(failures));
    else if (!useSocket.getState().isConnected) runAfter(POLL_INTERVAL);
  }

  onConnect(run);
  if (subject) onChanged(subject, run);
  useSocket.subscribe(({ isConnected }) => !isConnected && runAfter(backoffDelay(2)));
  onForegroundChange(() => runAfter(CONNECT_WAIT));
  runAfter(CONNECT_WAIT);
  return run;
}
