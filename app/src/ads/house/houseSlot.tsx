import { useEffect, useSyncExternalStore } from 'react';
import { AdCard } from '../card/AdCard';
import { AdPlaceholder } from '../card/AdPlaceholder';
import type { AdPosition, AdSlot } from '../slotTypes';
import { createDelivery } from './delivery';
import { openLink } from './openLink';

/** Our own server's campaigns, chosen on the phone. */
export function createHouseSlot(): AdSlot {
  const delivery = createDelivery();

  function HouseCard({ position }: { position: AdPosition }) {
    // Chosen while drawing, so that the list's first measure of the card is its last.
    const placement = useSyncExternalStore(delivery.subscribe, () => delivery.fill(position));
    useEffect(() => {
      if (placement) delivery.serve(placement);
    }, [placement]);

    if (!placement) return <AdPlaceholder />;
    return (
      <AdCard
        key={placement.id}
        ad={placement.ad}
        reasons={placement.reasons}
        isHidden={placement.isHidden}
        onOpen={() => {
          openLink(placement.ad.link);
          delivery.tap(placement);
        }}
        onHide={() => delivery.hide(placement)}
        onUndoHide={() => delivery.undoHide(placement)}
        onReport={(reason) => delivery.report(placement, reason)}
      />
    );
  }

  return { start: delivery.start, setExposure: delivery.setExposure, Card: HouseCard };
}
