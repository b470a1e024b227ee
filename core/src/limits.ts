import type { Entitlement } from './api/entitlement';
import { DAY } from './time';

export const FREE_LIMITS = { activeAlerts: 3, portfolios: 1, coinsPerPortfolio: 10 } as const;

/** How long past its end an entitlement stands while it cannot be verified. */
const UNVERIFIED_GRACE = 7 * DAY;

/** The server reports `free` once it knows of a lapse, so a paid plan past its end is unverified. */
export function isPro({ plan, expiresAt }: Entitlement, now: number): boolean {
  if (plan === 'free') return false;
  return expiresAt === null || now < Date.parse(expiresAt) + UNVERIFIED_GRACE;
}
