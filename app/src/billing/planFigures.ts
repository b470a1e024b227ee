import { Decimal, divide } from '@crypto-news/core/money/decimal';
import type { Plan } from './billingTypes';

const MONTHS = { monthly: 1, yearly: 12 };

export const pricePerMonth = ({ id, price }: Plan): Decimal =>
  divide(new Decimal(price), new Decimal(MONTHS[id]));

/** Against paying monthly, in whole percent, rounded down so that it never promises too much. */
export function savingOf(plan: Plan, plans: Plan[]): number {
  const monthly = plans.find(({ id, currency }) => id === 'monthly' && currency === plan.currency);
  if (!monthly) return 0;
  const usual = pricePerMonth(monthly);
  const saving = divide(usual.minus(pricePerMonth(plan)).times(100), usual);
  return saving.gt(0) ? saving.integerValue(Decimal.ROUND_DOWN).toNumber() : 0;
}
