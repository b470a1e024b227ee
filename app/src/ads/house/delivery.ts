import { recordView } from '@crypto-news/core/ads/history';
import type { AdEvent, AdReportReason } from '@crypto-news/core/api/ads';
import type { Language } from '@crypto-news/core/api/common';
import { isoTime, SECOND } from '@crypto-news/core/time';
import { clock } from '../../platform/clock';
import { createSignal, type Unsubscribe } from '../../platform/signal';
import type { Exposure } from '../slotTypes';
import { createCatalog } from './catalog';
import { createEventQueue } from './eventQueue';
import { createMemory } from './memory';
import { createPlacements, type Placement } from './placements';
import { createViewTimers } from './viewTimers';

/** Campaigns end and catalogues expire with no word from the server. */
const REVIEW_INTERVAL = 5 * SECOND;

/** Keeps the feed's places filled, and counts what the reader does with each. */
export function createDelivery() {
  const changed = createSignal();
  const catalog = createCatalog(review);
  const memory = createMemory();
  const events = createEventQueue();
  const placements = createPlacements(catalog, memory);
  let exposure: Exposure = { onScreen: [], inView: [] };

  const awaitingView = () =>
    exposure.inView
      .flatMap((key) => placements.peek(key) ?? [])
      .filter(
        ({ counted, isHidden }) => counted.has('served') && !counted.has('viewable') && !isHidden,
      );

  const setTimed = createViewTimers((id) => {
    const placement = awaitingView().find((waiting) => waiting.id === id);
    if (placement) view(placement);
  });
  const timeViews = () => setTimed(awaitingView().map(({ id }) => id));

  function review() {
    placements.review(exposure.onScreen);
    timeViews();
    changed.emit();
  }

  /** False if this placement has had such an event. */
  function count({ id, ad, counted }: Placement, type: AdEvent['type'], reason?: AdReportReason) {
    if (counted.has(type)) return false;
    counted.add(type);
    events.add({ placementId: id, adId: ad.id, type, at: isoTime(clock.now()), reason });
    return true;
  }

  function view(placement: Placement) {
    if (!count(placement, 'viewable')) return;
    memory.change(({ history }) => ({ history: recordView(history, placement.ad, clock.now()) }));
    memory.save();
    review();
  }

  /** The whole campaign goes, or its next ad would come in the hidden one's stead. */
  function setHidden(placement: Placement, isHidden: boolean) {
    const { campaignId } = placement.ad;
    memory.change(({ hiddenIds }) => ({
      hiddenIds: hiddenIds.filter((id) => id !== campaignId).concat(isHidden ? campaignId : []),
    }));
    memory.save();
    placements.replace({ ...placement, isHidden });
    review();
  }

  return {
    subscribe: changed.subscribe,
    fill: placements.fill,
    start(language: Language): Unsubscribe {
      const stops = [catalog.start(language), events.start()];
      const timer = setInterval(review, REVIEW_INTERVAL);
      void memory.load().then(review);
      return () => {
        stops.forEach((stop) => stop());
        clearInterval(timer);
        setTimed([]);
      };
    },
    setExposure(next: Exposure) {
      exposure = next;
      timeViews();
    },
    serve(placement: Placement) {
      count(placement, 'served');
      timeViews();
    },
    tap(placement: Placement) {
      view(placement);
      count(placement, 'click');
    },
    hide(placement: Placement) {
      count(placement, 'hide');
      setHidden(placement, true);
    },
    undoHide(placement: Placement) {
      if (placement.counted.has('hide')) count(placement, 'unhide');
      setHidden(placement, false);
    },
    report(placement: Placement, reason: AdReportReason) {
      count(placement, 'report', reason);
      setHidden(placement, true);
    },
  };
}
