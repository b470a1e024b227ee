import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type RefObject } from 'react';
import { AppState, Platform } from 'react-native';
import { useCovers } from '../components/covers';
import type { FeedRow } from './interleave';
import type { AdSlot, Exposure } from './slotTypes';

const NOTHING: Exposure = { onScreen: [], inView: [] };

/** iOS is `inactive`, and Android blurs, under the notification shade or a system prompt. */
function watchAttention(onChange: (hasAttention: boolean) => void) {
  const subscriptions = [AppState.addEventListener('change', (to) => onChange(to === 'active'))];
  if (Platform.OS === 'android') {
    subscriptions.push(
      AppState.addEventListener('blur', () => onChange(false)),
      AppState.addEventListener('focus', () => onChange(true)),
    );
  }
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

function locate(list: FlashListRef<FeedRow>, heights: Map<string, number>): Exposure {
  const exposure: Exposure = { onScreen: [], inView: [] };
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const windowHeight = list.getWindowSize().height;
  const scrolled = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  for (let index = startIndex; index <= endIndex; index++) {
    const row = list.props.data?.[index];
    const layout = row?.kind === 'ad' && list.getLayout(index);
    if (!layout) continue;
    exposure.onScreen.push(row.key);
    // The card's own height, since the row's includes the gap below it.
    const height = heights.get(row.key) ?? 0;
    const top = layout.y - scrolled;
    const shown = Math.min(top + height, windowHeight) - Math.max(top, 0);
    // A card over twice as tall as the window can never show half; filling the window stands in.
    if (shown > 0 && shown >= Math.min(height / 2, windowHeight)) exposure.inView.push(row.key);
  }
  return exposure;
}

/**
 * Tells the slot which cards can be seen. FlashList's own viewability goes by index, and knows
 * nothing of other tabs, sheets or the background.
 */
export function useExposure(slot: AdSlot, listRef: RefObject<FlashListRef<FeedRow> | null>) {
  const isFocused = useIsFocused();
  const heights = useRef(new Map<string, number>());
  const gates = useRef({ isFocused, hasAttention: AppState.currentState !== 'background' });

  const measure = useCallback(() => {
    const { isFocused, hasAttention } = gates.current;
    const isOpen = isFocused && hasAttention && useCovers.getState().ids.length === 0;
    const { onScreen, inView } =
      listRef.current && heights.current.size > 0
        ? locate(listRef.current, heights.current)
        : NOTHING;
    slot.setExposure({ onScreen, inView: isOpen ? inView : [] });
  }, [slot, listRef]);

  useEffect(() => {
    gates.current.isFocused = isFocused;
    measure();
  }, [isFocused, measure]);

  useEffect(() => {
    const stops = [
      useCovers.subscribe(measure),
      watchAttention((hasAttention) => {
        gates.current.hasAttention = hasAttention;
        measure();
      }),
    ];
    return () => {
      stops.forEach((stop) => stop());
      slot.setExposure(NOTHING);
    };
  }, [slot, measure]);

  /** Null when the card is no longer drawn. */
  const setHeight = useCallback(
    (key: string, height: number | null) => {
      if (height === null) heights.current.delete(key);
      else heights.current.set(key, height);
      measure();
    },
    [measure],
  );

  return { measure, setHeight };
}
