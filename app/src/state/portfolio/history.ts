import type { Series } from '@crypto-news/core/portfolio/rates';
import { DAY, HOUR, MINUTE, SECOND } from '@crypto-news/core/time';
import { useQueries, type QueryState } from '@tanstack/react-query';
import { z } from 'zod';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { clock } from '../../platform/clock';
import { useMarket } from '../market/store';

/** The latest points may have been late or provisional, so a refresh asks for them again. */
const OVERLAP = 7 * DAY;
const FIRST_RETRY = 3 * SECOND;
const CHECK_INTERVAL = 10 * MINUTE;

export const heldHistorySchema = z.object({
  sourceId: z.string(),
  /** The span for which the server had given all there is. */
  complete: z.object({ from: z.number(), to: z.number() }).nullable(),
  points: z.array(z.tuple([z.string(), z.number()])),
});
type Held = z.infer<typeof heldHistorySchema>;
export type Points = Held['points'];

interface Source {
  name: string;
  read(id: string): Promise<Held | null>;
  write(id: string, held: Held): Promise<unknown>;
  fetch(id: string, from: number): Promise<{ points: Points; isComplete: boolean }>;
  /** Drops the points that nothing will read again. */
  thin?(points: Points, now: number): Points;
}

function refreshDelay({ state }: { state: QueryState<boolean> }): number {
  if (state.data && !state.error) return CHECK_INTERVAL;
  const tries = state.dataUpdateCount + state.errorUpdateCount;
  return Math.min(FIRST_RETRY * 2 ** tries, CHECK_INTERVAL);
}

function merge(older: Points, newer: Points): Points {
  const byTime = new Map([...older, ...newer].map((point) => [Date.parse(point[0]), point]));
  return [...byTime].sort(([a], [b]) => a - b).map(([, point]) => point);
}

/** Past rates or closes by id: read from the phone first, and fetched only where that falls short. */
export function createHistory({ name, read, write, fetch, thin = (points) => points }: Source) {
  const useHeld = create<ReadonlyMap<string, Held>>(() => new Map());
  const hold = (id: string, held: Held) =>
    useHeld.setState((all) => new Map(all).set(id, held), true);

  function heldFrom(sourceId: string, id: string) {
    const held = useHeld.getState().get(id);
    return held?.sourceId === sourceId ? held : undefined;
  }

  /** Gives false when asking again may bring more. */
  async function complete(id: string, from: number, sourceId: string): Promise<boolean> {
    const stored = useHeld.getState().has(id) ? null : await read(id);
    if (stored && !useHeld.getState().has(id)) hold(id, stored);
    if (sourceId === '') return true;

    const now = clock.now();
    const span = heldFrom(sourceId, id)?.complete;
    const reachesBack = span && span.from <= from;
    if (reachesBack && Math.abs(now - span.to) < HOUR) return true;

    const fetchFrom = reachesBack ? Math.max(span.from, Math.min(span.to, now) - OVERLAP) : from;
    const { points, isComplete } = await fetch(id, fetchFrom);
    if (sourceId !== useMarket.getState().sourceId) return false;

    const old = heldFrom(sourceId, id);
    const widened = { from: Math.min(from, old?.complete?.from ?? from), to: now };
    const held = {
      sourceId,
      complete: isComplete ? widened : (old?.complete ?? null),
      points: thin(merge(old?.points ?? [], points), now),
    };
    hold(id, held);
    await write(id, held);
    return isComplete;
  }

  /** `needs` has the earliest time wanted for each id. `series` stays the same while its data does. */
  return function useHistory(needs: Record<string, number>) {
    const sourceId = useMarket((market) => market.sourceId);
    const isLoading = useQueries({
      queries: Object.entries(needs).map(([id, from]) => ({
        queryKey: [name, sourceId, id, from],
        queryFn: () => complete(id, from, sourceId),
        refetchInterval: refreshDelay,
      })),
      combine: (results) => results.some((result) => !result.isFetched),
    });
    const series = useHeld(
      useShallow((all) => {
        const entries = Object.keys(needs).flatMap((id) => {
          const held = all.get(id);
          // Without a coin list there is no source to tell apart from the one that was kept.
          const isUsable = held && (sourceId === '' || held.sourceId === sourceId);
          return isUsable ? [[id, held.points] as const] : [];
        });
        return Object.fromEntries<Series>(entries);
      }),
    );
    return { series, isLoading };
  };
}
