import { notificationListSchema, type Notification } from '@crypto-news/core/api/notifications';
import { request } from './request';

const listSchema = notificationListSchema.pick({ notifications: true });

export const fetchNewestNotifications = async (limit: number): Promise<Notification[]> =>
  (await request(`/notifications?limit=${limit}`, { schema: listSchema })).notifications;
