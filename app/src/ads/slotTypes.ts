import type { CategoryId } from '@crypto-news/core/api/articles';
import type { Language } from '@crypto-news/core/api/common';
import type { ComponentType } from 'react';
import type { Unsubscribe } from '../platform/signal';

/** A place for an ad, and all that the slot learns of the feed around it. */
export interface AdPosition {
  /** The same for as long as the place has the same surroundings. */
  key: string;
  category: CategoryId | null;
  isBesideImportant: boolean;
}

/** What fills the feed's places for ads. */
export interface AdSlot {
  /** Called only for a reader without PRO. A slot that is not running sends nothing. */
  start(language: Language): Unsubscribe;
  /** Draws at once, at its final height. */
  Card: ComponentType<{ position: AdPosition }>;
  /** The keys of the places with any part on screen, and of those that the reader can really see. */
  setExposure(exposure: Exposure): void;
}

export interface Exposure {
  onScreen: string[];
  inView: string[];
}
