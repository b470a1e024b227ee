import { createHouseSlot } from './house/houseSlot';
import { localSlot } from './localSlot';
import type { AdSlot } from './slotTypes';

/** The one place that chooses where this build's ads come from. */
export const adSlot: AdSlot =
  process.env.EXPO_PUBLIC_ADS === 'local' ? localSlot : createHouseSlot();
