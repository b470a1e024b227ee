import { notificationSchema, type Notification } from '@crypto-news/core/api/notifications';
import { z } from 'zod';
import { createQueue } from '../platform/queues';
import { currentOwner } from '../state/owner';
import { usePreferences } from '../state/preferences';
import { createOwnedValue } from '../state/storedValue';

export const MAX_ENTRIES = 100;

const entrySchema = z.object({ notification: notificationSchema, isRead: z.boolean() });
export type LogEntry = z.infer<typeof entrySchema>;

/** Newest first. Whatever is in it has been announced, and is not announced again. */
export const notificationLog = createOwnedValue('notification-log', z.array(entrySchema), []);

export const useUnreadCount = (): number =>
  notificationLog.useSelected(({ content }) => content.filter(({ isRead }) => !isRead).length);

/** Without an id, all of them. */
export function markRead(id?: string): Promise<boolean> {
  const isMeant = ({ notification, isRead }: LogEntry) =>
    !isRead && (id === undefined || notification.id === id);
  return notificationLog.change((entries) =>
    entries.some(isMeant)
      ? entries.map((entry) => (isMeant(entry) ? { ...entry, isRead: true } : entry))
      : undefined,
  );
}

function withNew(entries: LogEntry[], notifications: Notification[]): LogEntry[] {
  const known = new Set(entries.map(({ notification }) => notification.id));
  const added = notifications.filter(({ id }) => !known.has(id));
  const timeOf = ({ notification }: LogEntry) => Date.parse(notification.createdAt);
  return [...entries, ...added.map((notification) => ({ notification, isRead: false }))]
    .sort((a, b) => timeOf(b) - timeOf(a))
    .slice(0, MAX_ENTRIES);
}

function isWanted({ kind }: Notification): boolean {
  const { pushAlerts, pushMarketEvents } = usePreferences.getState();
  return kind === 'alert' ? pushAlerts : pushMarketEvents;
}

/** The server sends every story to everyone, since only the phone knows its reader's languages. */
function isReadable(notification: Notification): boolean {
  if (notification.kind === 'alert' || notification.event.type === 'move') return true;
  return usePreferences.getState().languages.includes(notification.event.language);
}

const enqueue = createQueue();
/** Keeps a full disk, which stops the log, from announcing the same ones at every fetch. */
const announced = new Set<string>();

/** Announces those that are new and switched on, newest first, and then logs all that are new. */
export function receive(
  notifications: Notification[],
  announce: (fresh: Notification[]) => unknown,
): Promise<void> {
  const file = notificationLog.fileOf(currentOwner());
  return enqueue(async () => {
    await file.load();
    const entries = file.store.getState().content;
    const fresh = withNew(entries, notifications.filter(isReadable))
      .filter((entry) => !entries.includes(entry))
      .map(({ notification }) => notification);
    if (fresh.length === 0) return;
    const due = fresh.filter((one) => isWanted(one) && !announced.has(one.id));
    if (due.length > 0) await announce(due);
    for (const { id } of due) announced.add(id);
    await file.change((current) => withNew(current, fresh));
  });
}
