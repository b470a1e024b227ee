import { fiatSchema, languageSchema } from '@crypto-news/core/api/common';
import { getLocales } from 'expo-localization';
import { z } from 'zod';
import { create } from 'zustand';
import { idFromName } from '../platform/ids';
import { createRecordStore } from './records';

const preferencesSchema = z.object({
  /** Of the news. */
  languages: z.array(languageSchema),
  categoryIds: z.array(z.string()),
  mutedSourceIds: z.array(z.string()),
  fiat: fiatSchema,
  changeWindow: z.enum(['1h', '24h', '7d']),
  chartStyle: z.enum(['line', 'candle']),
  pushMarketEvents: z.boolean(),
  pushAlerts: z.boolean(),
  theme: z.enum(['system', 'light', 'dark']),
  uiLanguage: languageSchema,
});
export type Preferences = z.infer<typeof preferencesSchema>;

const phoneLanguage =
  getLocales().flatMap(
    ({ languageCode }) => languageSchema.safeParse(languageCode).data ?? [],
  )[0] ?? 'en';

const DEFAULTS: Preferences = {
  languages: [phoneLanguage],
  categoryIds: [],
  mutedSourceIds: [],
  fiat: 'USD',
  changeWindow: '24h',
  chartStyle: 'line',
  pushMarketEvents: true,
  pushAlerts: true,
  theme: 'system',
  uiLanguage: phoneLanguage,
};

const RECORD_ID = idFromName('preferences');

/** One record, holding only what the user chose, so that the rest follows the defaults. */
export const preferenceRecords = createRecordStore(
  'preferences',
  preferencesSchema.partial().extend({ id: z.uuid() }),
);

/** Read it as `usePreferences((p) => p.fiat)`, and change it with `setPreferences`. */
export const usePreferences = create<Preferences>(() => DEFAULTS);

preferenceRecords.store.subscribe(({ content }) => {
  const { id, ...chosen } = content.items[0] ?? { id: RECORD_ID };
  usePreferences.setState({ ...DEFAULTS, ...chosen });
});

/** Pass a function where the change builds on the present value, as when toggling in a list. */
export function setPreferences(
  change: Partial<Preferences> | ((current: Preferences) => Partial<Preferences>),
): Promise<boolean> {
  return preferenceRecords.edit(([chosen]) => {
    const changed = typeof change === 'function' ? change({ ...DEFAULTS, ...chosen }) : change;
    return { save: [{ ...chosen, ...changed, id: RECORD_ID }] };
  });
}
