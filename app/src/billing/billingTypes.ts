import type { PlanId } from '@crypto-news/core/api/billing';
import type { Entitlement } from '@crypto-news/core/api/entitlement';

export interface Plan {
  id: PlanId;
  /** For one month or one year, as a decimal string. */
  price: string;
  currency: string;
  /** Whether this user's first days on it are free. */
  hasTrial: boolean;
}

export interface Billing {
  /** Nothing is charged, and the Paywall must say so. */
  isTest: boolean;
  /** Empty where nothing can be bought. */
  getPlans(): Promise<Plan[]>;
  /** Null if the user backed out. */
  purchase(plan: PlanId): Promise<Entitlement | null>;
  restore(): Promise<Entitlement>;
  entitlement(): Promise<Entitlement>;
}
