import { HOUR, MINUTE } from '@crypto-news/core/time';
import pLimit from 'p-limit';
import type { Market } from '../../market/market';
import type { Services } from '../../services';
import { settleSamples } from '../sampleArticles';
import { listOrigins } from './addresses';
import { download } from './download';
import { saveHealth, withHealth, type SourceWithHealth } from './health';
import { toLine } from './markup';
import { askedRetryTime, originKey, originRestsUntil, visitSources } from './origins';
import { readFeed } from './readFeed';
import { SourceError } from './sourceError';
import type { Source } from './sourcesFile';
import { storeItems } from './storeItems';

const INTERVAL = 5 * MINUTE;
const LONGEST_BACKOFF = 6 * HOUR;
const CAUSE_LENGTH = 200;

const backoff = (failures: number) => Math.min(INTERVAL * 2 ** (failures - 1), LONGEST_BACKOFF);
const dueTime = ({ health }: SourceWithHealth) => health?.dueAt.getTime() ?? 0;

/** Returns the work of one round: to collect every source that is due. */
export function createCollector(services: Services, market: Market, sources: Source[]) {
  const { db, clock, log } = services;
  const listed = listOrigins(sources);
  // Two feeds may bring one story at the same moment.
  const oneAtATime = pLimit(1);

  function outcome(feedUrl: string, wait: number, error?: SourceError) {
    const now = clock.now();
    return {
      feedUrl,
      checkedAt: new Date(now),
      dueAt: new Date(Math.max(now + wait, askedRetryTime(error, now))),
      originRestsUntil: new Date(originRestsUntil(feedUrl, now, error)),
      error: error ? toLine(error.message, CAUSE_LENGTH) : null,
    };
  }

  async function collect(source: SourceWithHealth, stopping: AbortSignal) {
    const { feedUrl, health } = source;
    const { etag, lastModified } = health ?? {};
    const found = await download(feedUrl, { listed, stopping, etag, lastModified });
    const result = outcome(feedUrl, INTERVAL);
    const success = { ...result, failures: 0, succeededAt: result.checkedAt };
    await oneAtATime(async () => {
      if (!found) return saveHealth(db, success);
      const items = readFeed(found, listed);
      const { coins } = market.snapshot();
      const now = clock.now();
      const added = await db.transaction(async (tx) => {
        const count = await storeItems(tx, {
          source,
          items,
          coins,
          now,
          isBacklog: !health?.readAt,
        });
        await saveHealth(tx, {
          ...success,
          etag: found.etag,
          lastModified: found.lastModified,
          itemCount: items.length,
          readAt: new Date(now),
        });
        return count;
      });
      if (added > 0) await settleSamples(services);
    });
    return result;
  }

  async function recordFailure({ feedUrl, health }: SourceWithHealth, err: unknown) {
    const isTheirs = err instanceof SourceError;
    if (!isTheirs) log.error({ err, feedUrl }, 'A feed could not be stored');
    const error = isTheirs ? err : new SourceError('Could not be stored: see the server log');
    const failures = (health?.failures ?? 0) + 1;
    const result = outcome(feedUrl, backoff(failures), error);
    await saveHealth(db, { ...result, failures });
    return result;
  }

  return async (stopping: AbortSignal) => {
    const all = await withHealth(db, sources);
    const rests = new Map<string, number>();
    const restEnd = (feedUrl: string) => rests.get(originKey(feedUrl)) ?? 0;
    const noteRest = ({ feedUrl, originRestsUntil: until }: ReturnType<typeof outcome>) =>
      rests.set(originKey(feedUrl), Math.max(restEnd(feedUrl), until.getTime()));
    for (const { health } of all) if (health) noteRest(health);

    // Longest overdue first, so that all of a limited origin's feeds get a turn.
    const due = all.filter((source) => dueTime(source) <= clock.now());
    due.sort((a, b) => dueTime(a) - dueTime(b));
    await visitSources(due, async (source) => {
      if (stopping.aborted || clock.now() < restEnd(source.feedUrl)) return;
      try {
        noteRest(await collect(source, stopping));
      } catch (error) {
        if (!stopping.aborted) noteRest(await recordFailure(source, error));
      }
    });
  };
}
