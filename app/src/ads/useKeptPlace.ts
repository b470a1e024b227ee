import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import { useEntitlement } from '../state/entitlement';
import type { FeedRow } from './interleave';

/**
 * FlashList keeps the reader's place by its top row. When that row is an ad and the ads go, the
 * article after it takes its place.
 */
export function useKeptPlace(list: RefObject<FlashListRef<FeedRow> | null>, rows: FeedRow[]) {
  const heir = useRef<string | undefined>(undefined);

  // Straight from the store, while the list still has its ads.
  useEffect(
    () =>
      useEntitlement.subscribe(({ status }) => {
        const data = list.current?.props.data;
        if (status === 'free' || !list.current || !data?.length) return;
        const top = list.current.getFirstVisibleIndex();
        if (data[top]?.kind === 'ad') heir.current = data[top + 1]?.key;
      }),
    [list],
  );

  useEffect(() => {
    if (heir.current === undefined) return;
    const index = rows.findIndex(({ key }) => key === heir.current);
    heir.current = undefined;
    if (index >= 0) void list.current?.scrollToIndex({ index, animated: false });
  }, [list, rows]);
}
