import { findFaults } from '@crypto-news/core/alerts/rule';
import { alertSchema } from '@crypto-news/core/api/alerts';
import type { Language } from '@crypto-news/core/api/common';
import { moneyFormat } from '@crypto-news/core/money/format';
import { parseAmount } from '@crypto-news/core/money/parseAmount';
import { z } from 'zod';
import { unitOf } from '../../notifications/wording';
import type { AlertRule } from '../../state/alerts/edits';
import { createDrafts } from '../../state/drafts';

/** The form's fields, with the bounds as typed. */
const valuesSchema = alertSchema
  .pick({ type: true, coinId: true, currency: true, repeat: true })
  .extend({ lower: z.string(), upper: z.string() });
export type AlertValues = z.infer<typeof valuesSchema>;

export const alertDrafts = createDrafts('alert', valuesSchema);

export function toValues(rule: AlertRule, language: Language): AlertValues {
  const text = (bound: string | null) => (bound ? moneyFormat(language).editable(bound) : '');
  return valuesSchema.parse({ ...rule, lower: text(rule.lower), upper: text(rule.upper) });
}

/** `rule` is null if anything is at fault. An amount that cannot be read has its field to say why. */
export function readValues(values: AlertValues, language: Language) {
  const isDominance = values.type === 'btcDominance';
  const read = (text: string) => {
    const reading = parseAmount(text, { language, kind: 'bound', unit: unitOf(values) });
    return reading.ok ? reading.value : reading.reason === 'empty' ? null : undefined;
  };
  const [lower, upper] = [read(values.lower), read(values.upper)];

  const faults = findFaults({ ...values, lower, upper });

  const isSound = lower !== undefined && upper !== undefined && Object.keys(faults).length === 0;
  const coinId = isDominance ? null : values.coinId;
  const rule: AlertRule | null = isSound ? { ...values, coinId, lower, upper } : null;
  return { rule, faults, isLowerAtFault: lower === undefined || 'lower' in faults };
}
