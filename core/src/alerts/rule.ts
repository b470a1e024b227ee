import { Decimal } from '../money/decimal';

export const ALERT_TYPES = ['price', 'marketCap', 'btcDominance'] as const;
export const ALERT_REPEATS = ['once', 'always'] as const;
export const ALERT_STATES = ['active', 'triggered', 'paused'] as const;

/** The figure that an alert follows. Dominance has no coin, and its currency plays no part. */
export interface Watched {
  type: (typeof ALERT_TYPES)[number];
  coinId: string | null;
  currency: string;
}

export interface Range {
  lower: string | null;
  upper: string | null;
}

export type AlertFault = 'noCoin' | 'noBound' | 'notBelowUpper' | 'notPercentage';
type Faults = Partial<Record<'coinId' | keyof Range, AlertFault>>;

/** The rules between an alert's fields. A bound that could not be read is undefined. */
export function findFaults(rule: Pick<Watched, 'type' | 'coinId'> & Partial<Range>): Faults {
  const { type, coinId, lower, upper } = rule;
  const isDominance = type === 'btcDominance';
  const faults: Faults = {};
  if (!isDominance && !coinId) faults.coinId = 'noCoin';
  if (lower === null && upper === null) faults.upper = 'noBound';
  if (lower && upper && new Decimal(lower).gte(upper)) faults.lower = 'notBelowUpper';
  if (isDominance && lower && new Decimal(lower).gte(100)) faults.lower = 'notPercentage';
  if (isDominance && upper && new Decimal(upper).gte(100)) faults.upper = 'notPercentage';
  return faults;
}
