import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import type { Ad } from '../../api/ads';
import type { AdContext } from '../choose';

export const NOW = Date.parse('2027-03-10T12:00:00Z');

export const makeAd = (changes = {}): Ad => ({
  id: crypto.randomUUID(),
  campaignId: crypto.randomUUID(),
  language: 'en',
  sponsor: 'Sponsor',
  title: 'Title',
  body: 'Body',
  button: 'Open',
  link: 'https://sponsor.example/',
  imageUrl: null,
  isFinancial: false,
  riskWarning: null,
  categoryIds: [],
  startsAt: null,
  endsAt: null,
  priority: 1,
  weight: 1,
  dailyCap: null,
  totalCap: null,
  ...changes,
});

export const makeContext = (changes = {}): AdContext => ({
  now: NOW,
  language: 'en',
  categoryId: null,
  isBesideImportant: false,
  history: {},
  hiddenIds: [],
  ...changes,
});

export const catalogOf = (ads: Ad[]) => ({ ads, expiresAt: '2030-01-01T00:00:00Z' });

/** Gives whole numbers from 0 up to, and not including, `end`. */
export function seededRandom(seed: number) {
  const generator = xoroshiro128plus(seed);
  return (end: number) => uniformInt(generator, 0, end - 1);
}
