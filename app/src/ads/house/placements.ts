import { chooseAd, mayShow, type AdChoice, type AdContext } from '@crypto-news/core/ads/choose';
import { recordPlaced } from '@crypto-news/core/ads/history';
import type { AdEvent } from '@crypto-news/core/api/ads';
import { clock } from '../../platform/clock';
import { newId } from '../../platform/ids';
import type { AdPosition } from '../slotTypes';
import type { createCatalog } from './catalog';
import type { createMemory } from './memory';

const MOST_PLACES = 1000;

/** One ad in one place. It is replaced, not edited, when what its card shows changes. */
export interface Placement extends AdChoice {
  id: string;
  position: AdPosition;
  isHidden: boolean;
  counted: Set<AdEvent['type']>;
}

/** Which ad is in which place. Null is a place that had nothing to show. */
export function createPlacements(
  source: ReturnType<typeof createCatalog>,
  memory: ReturnType<typeof createMemory>,
) {
  const places = new Map<string, Placement | null>();

  /** Null while no ad may be shown at all. */
  function inputsFor({ category, isBesideImportant }: AdPosition) {
    const { catalog, language } = source.get() ?? {};
    const remembered = memory.get();
    const now = clock.now();
    if (!catalog || !remembered || !language || now >= Date.parse(catalog.expiresAt)) return null;
    const slot = { categoryId: category, isBesideImportant };
    const context: AdContext = { ...remembered, ...slot, now, language };
    return { catalog, context };
  }

  function choose(position: AdPosition): Placement | null {
    const inputs = inputsFor(position);
    const id = newId();
    const choice = inputs && chooseAd(inputs.catalog, inputs.context, parseInt(id.slice(0, 8), 16));
    if (!choice) return null;
    memory.change(({ history }) => ({ history: recordPlaced(history, choice.ad) }));
    return { ...choice, id, position, isHidden: false, counted: new Set() };
  }

  /** The placement with its ad as it is now, or null if it must go. */
  function renew(placement: Placement): Placement | null {
    // The card that was hidden stays, to offer the undo.
    if (placement.isHidden) return placement;
    const inputs = inputsFor(placement.position);
    const ad = inputs?.catalog.ads.find(({ id }) => id === placement.ad.id);
    if (!inputs || !ad) return null;
    // Seeing a card again spends no cap.
    const history = placement.counted.has('viewable') ? {} : inputs.context.history;
    if (!mayShow(ad, { ...inputs.context, history })) return null;
    return ad === placement.ad ? placement : { ...placement, ad };
  }

  return {
    peek: (key: string) => places.get(key) ?? null,
    replace: (placement: Placement) => void places.set(placement.position.key, placement),

    /** Chooses on the first call, and gives the same on later ones. */
    fill(position: AdPosition): Placement | null {
      if (!places.has(position.key)) {
        const [oldest] = places.keys();
        if (oldest && places.size >= MOST_PLACES) places.delete(oldest);
        places.set(position.key, choose(position));
      }
      return places.get(position.key) ?? null;
    },

    /** Frees the places whose ad may no longer show, and the empty ones that can change unseen. */
    review(keysOnScreen: string[]): void {
      for (const [key, placement] of places) {
        const renewed = placement && renew(placement);
        if (renewed) places.set(key, renewed);
        else if (placement || !keysOnScreen.includes(key)) places.delete(key);
      }
    },
  };
}
