import { alertListSchema, alertSchema, type Alert } from '@crypto-news/core/api/alerts';
import { request } from './request';

const editSchema = alertSchema.omit({ id: true, isPausedByLimit: true, lastTriggeredAt: true });

export const fetchAlerts = async (): Promise<Alert[]> =>
  (await request('/alerts', { schema: alertListSchema })).alerts;

export const putAlert = (alert: Alert): Promise<void> =>
  request(`/alerts/${alert.id}`, { method: 'PUT', body: editSchema.parse(alert) });

export const deleteAlert = (id: string): Promise<void> =>
  request(`/alerts/${id}`, { method: 'DELETE' });
