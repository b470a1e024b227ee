import { z } from 'zod';
import { ALERT_TYPES } from '../alerts/rule';
import { coinIdSchema, fiatSchema, languageSchema, timeSchema } from './common';

// A notification holds facts and no sentences: the app words them in its own language.

const crossingSchema = z.object({
  kind: z.literal('alert'),
  alertId: z.uuid(),
  alertType: z.enum(ALERT_TYPES),
  coinId: coinIdSchema.nullable(),
  side: z.enum(['above', 'below']),
  /** The bound and the value are in `currency`, or in percent for dominance. */
  bound: z.string(),
  value: z.number(),
  currency: fiatSchema,
  isSample: z.boolean(),
});

const marketEventSchema = z.object({
  kind: z.literal('marketEvent'),
  alertId: z.null(),
  coinId: coinIdSchema.nullable(),
  event: z.discriminatedUnion('type', [
    z.object({
      type: z.literal('article'),
      articleId: z.string(),
      title: z.string(),
      language: languageSchema,
    }),
    /** The coin's change over an hour, in percent, and its price in USD. */
    z.object({ type: z.literal('move'), change1h: z.number(), price: z.number() }),
  ]),
});

export type NotificationFacts = z.infer<typeof crossingSchema | typeof marketEventSchema>;

const stamp = { id: z.uuid(), createdAt: timeSchema };
export const notificationSchema = z.discriminatedUnion('kind', [
  crossingSchema.extend(stamp),
  marketEventSchema.extend(stamp),
]);
export type Notification = z.infer<typeof notificationSchema>;

export const notificationMessageSchema = z.object({
  type: z.literal('notification'),
  notification: notificationSchema,
});

const MOST_PER_PAGE = 1000;

/** Without `after`, the newest. With the `cursor` of an earlier reply, those recorded since. */
export const notificationQuerySchema = z.object({
  after: z
    .string()
    .regex(/^\d{1,15}$/, 'must be the cursor of an earlier reply')
    .optional(),
  limit: z.coerce.number().int().min(1).max(MOST_PER_PAGE).default(MOST_PER_PAGE),
});
export type NotificationQuery = z.infer<typeof notificationQuerySchema>;

/** Oldest first. While `hasMore`, ask again after `cursor`. */
export const notificationListSchema = z.object({
  notifications: z.array(notificationSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
});
