import {
  coinListSchema,
  marketGlobalSchema,
  ratesSchema,
  tickSchema,
  type Tick,
} from '@crypto-news/core/api/market';
import { MINUTE } from '@crypto-news/core/time';
import { reportUnlessOffline } from '../../api/errors';
import { keepFresh } from '../../api/keepFresh';
import { request } from '../../api/request';
import { onMessage } from '../../api/socket';
import { clock } from '../../platform/clock';
import { onForegroundChange } from '../../platform/foreground';
import { coalesce } from '../../platform/queues';
import { readMarketCache, writeMarketCache } from './cache';
import { withList, withTick } from './snapshot';
import { useMarket } from './store';

const CACHE_INTERVAL = MINUTE;

let cachedAt = -Infinity;
/** False until all three parts are fetched, and again once one is known to be out of date. */
let isComplete = false;

const saveToCache = coalesce(async () => {
  const { status, failedAt, ...snapshot } = useMarket.getState();
  cachedAt = clock.now();
  await writeMarketCache(snapshot);
});

function orNull<Reply>(reply: Promise<Reply>): Promise<Reply | null> {
  return reply.catch((error) => {
    reportUnlessOffline(error, 'fetching the market');
    return null;
  });
}

/** Fetches the list, the global figures and the rates. What is held stays where that fails. */
export const refreshMarket: () => Promise<boolean> = coalesce(async () => {
  const asOfBefore = useMarket.getState().asOf;
  const [list, global, rates] = await Promise.all([
    orNull(request('/coins', { schema: coinListSchema })),
    orNull(request('/global', { schema: marketGlobalSchema })),
    orNull(request('/rates', { schema: ratesSchema })),
  ]);
  const held = useMarket.getState();
  isComplete = list !== null && global !== null && rates !== null;
  if (!list) {
    const status = held.status === 'ready' ? 'ready' : 'failed';
    useMarket.setState({ status, failedAt: clock.now() });
    return false;
  }
  const isOvertaken = held.asOf !== asOfBefore && (held.asOf ?? '') > (list.asOf ?? '');
  if (isOvertaken && held.sourceId === list.sourceId) {
    void refreshMarket();
    return true;
  }
  useMarket.setState({ ...withList(held, list, global, rates), status: 'ready', failedAt: null });
  if (list.asOf !== asOfBefore || held.rates !== useMarket.getState().rates) void saveToCache();
  return isComplete;
});

function applyTick(tick: Tick): void {
  const next = withTick(useMarket.getState(), tick);
  if (next) useMarket.setState({ ...next, failedAt: null });
  if (!next || tick.hasListChanged || !isComplete) void refreshMarket();
  else if (clock.now() - cachedAt >= CACHE_INTERVAL) void saveToCache();
}

export async function loadMarket(): Promise<void> {
  const cached = await readMarketCache();
  if (cached && useMarket.getState().status !== 'ready') {
    useMarket.setState({ ...cached, status: 'ready' });
  }
}

export function startMarket(): void {
  onMessage(tickSchema, applyTick);
  onForegroundChange((isForeground) => !isForeground && void saveToCache());
  keepFresh(refreshMarket);
}
