import { z } from 'zod';
import { timeSchema } from './common';

export const entitlementSchema = z.object({
  plan: z.enum(['free', 'trial', 'pro']),
  expiresAt: timeSchema.nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
