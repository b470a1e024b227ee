import { coinIdSchema, fiatSchema, timeSchema } from '@crypto-news/core/api/common';
import { boundSchema } from '@crypto-news/core/money/amountSchemas';
import { z } from 'zod';
import { request } from './request';

export const alertSchema = z.object({
  id: z.uuid(),
  editId: z.uuid(),
  type: z.enum(['price', 'marketCap', 'btcDominance']),
  coinId: coinIdSchema.nullable(),
  lower: boundSchema.nullable(),
  upper: boundSchema.nullable(),
  currency: fiatSchema,
  repeat: z.enum(['once', 'always']),
  state: z.enum(['active', 'triggered', 'paused']),
  isPausedByLimit: z.boolean().optional(),
  createdAt: timeSchema,
  lastTriggeredAt: timeSchema.nullable(),
});
export type Alert = z.infer<typeof alertSchema>;

const listSchema = z.object({ alerts: z.array(alertSchema) });
const editSchema = alertSchema.omit({ id: true, isPausedByLimit: true, lastTriggeredAt: true });

export const fetchAlerts = async (): Promise<Alert[]> =>
  (await request('/alerts', { schema: listSchema })).alerts;

export const putAlert = (alert: Alert): Promise<void> =>
  request(`/alerts/${alert.id}`, { method: 'PUT', body: editSchema.parse(alert) });

export const deleteAlert = (id: string): Promise<void> =>
  request(`/alerts/${id}`, { method: 'DELETE' });
