import type { Notification } from '@crypto-news/core/api/notifications';
import { navigationRef } from '../navigation/routes';
import { markRead, notificationLog } from './log';

/** Leads to the article or the coin that a notification is about. */
export function openNotification(notification: Notification): void {
  void markRead(notification.id);
  const event = notification.kind === 'alert' ? null : notification.event;
  const { coinId } = notification;
  if (event?.type === 'article') navigationRef.navigate('Article', { articleId: event.articleId });
  else if (coinId) navigationRef.navigate('Coin', { coinId });
  else navigationRef.navigate('Tabs', { screen: 'Markets' }, { pop: true });
}

/** For a tap on the system's notification, which may have just launched the app. */
export async function openNotificationById(id: string): Promise<void> {
  await notificationLog.load();
  const entry = notificationLog.get().find(({ notification }) => notification.id === id);
  const open = () =>
    entry ? openNotification(entry.notification) : navigationRef.navigate('Notifications');
  if (navigationRef.isReady()) return open();
  const stop = navigationRef.addListener('ready', () => {
    stop();
    open();
  });
}
