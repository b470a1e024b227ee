import { AdPlaceholder } from './card/AdPlaceholder';
import type { AdSlot } from './slotTypes';

/** Shows where ads go, and makes no request. */
export const localSlot: AdSlot = {
  start: () => () => undefined,
  Card: AdPlaceholder,
  setExposure: () => undefined,
};
