import type { Trend } from '@crypto-news/core/money/format';
import type { Tone } from './colors';

export const TREND_TONES: Record<Trend, Tone> = {
  gain: 'gain',
  loss: 'loss',
  flat: 'muted',
  unknown: 'muted',
};
