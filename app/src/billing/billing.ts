import type { Billing } from './billingTypes';
import { localBilling } from './localBilling';

/** The one place that chooses how this build sells PRO. */
export const billing: Billing = localBilling;
