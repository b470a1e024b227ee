import { z } from 'zod';
import {
  ALERT_REPEATS,
  ALERT_STATES,
  ALERT_TYPES,
  findFaults,
  type AlertFault,
} from '../alerts/rule';
import { boundSchema } from '../money/amountSchemas';
import { Decimal } from '../money/decimal';
import { coinIdSchema, fiatSchema, timeSchema } from './common';

export const alertSchema = z.object({
  id: z.uuid(),
  /** Names one save. A save that repeats an `editId` changes nothing. */
  editId: z.uuid(),
  type: z.enum(ALERT_TYPES),
  coinId: coinIdSchema.nullable(),
  lower: boundSchema.nullable(),
  upper: boundSchema.nullable(),
  currency: fiatSchema,
  repeat: z.enum(ALERT_REPEATS),
  state: z.enum(ALERT_STATES),
  /** Paused by the free limit and not by its owner, so it comes back with PRO. */
  isPausedByLimit: z.boolean().optional(),
  createdAt: timeSchema,
  lastTriggeredAt: timeSchema.nullable(),
});
export type Alert = z.infer<typeof alertSchema>;

export const alertListSchema = z.object({ alerts: z.array(alertSchema) });

const CAUSES: Record<AlertFault, string> = {
  noCoin: 'is needed, except for btcDominance',
  noBound: 'at least one of lower and upper is needed',
  notBelowUpper: 'must be less than upper',
  notPercentage: 'must be a percentage below 100',
};

const givenBound = z.preprocess(
  (bound) => (typeof bound === 'number' ? new Decimal(bound).toString() : bound),
  boundSchema.nullable().default(null),
);

/**
 * The body of a save. `state` asks for the alert to be on (`active`, the default) or off
 * (`paused`); `triggered` leaves its state as it is. `createdAt` counts for a new alert only.
 */
export const alertEditSchema = alertSchema
  .pick({ editId: true, type: true, repeat: true })
  .extend({
    coinId: coinIdSchema.nullable().default(null),
    lower: givenBound,
    upper: givenBound,
    currency: fiatSchema.nullish(),
    state: z.enum(ALERT_STATES).nullish(),
    createdAt: timeSchema.nullish(),
  })
  .superRefine((edit, context) => {
    for (const [field, fault] of Object.entries(findFaults(edit))) {
      context.addIssue({ code: 'custom', path: [field], message: CAUSES[fault] });
    }
  });
export type AlertEdit = z.infer<typeof alertEditSchema>;
