import { coinIdSchema, fiatSchema, timeSchema } from '@crypto-news/core/api/common';
import { z } from 'zod';
import { alertSchema } from './alerts';
import { request } from './request';

const common = { id: z.string(), createdAt: timeSchema, coinId: coinIdSchema.nullable() };

export const notificationSchema = z.discriminatedUnion('kind', [
  z.object({
    ...common,
    kind: z.literal('alert'),
    alertId: z.uuid(),
    alertType: alertSchema.shape.type,
    side: z.enum(['above', 'below']),
    bound: z.string(),
    value: z.number(),
    currency: fiatSchema,
    isSample: z.boolean(),
  }),
  z.object({
    ...common,
    kind: z.literal('marketEvent'),
    title: z.string(),
    articleId: z.string().nullable(),
  }),
]);
export type Notification = z.infer<typeof notificationSchema>;

export const notificationMessageSchema = z.object({
  type: z.literal('notification'),
  notification: notificationSchema,
});

const listSchema = z.object({ notifications: z.array(notificationSchema) });

export const fetchNotifications = async (): Promise<Notification[]> =>
  (await request('/notifications', { schema: listSchema })).notifications;
