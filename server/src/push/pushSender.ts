import type { Notification } from '@crypto-news/core/api/notifications';
import { and, desc, eq, notInArray } from 'drizzle-orm';
import type { Services } from '../services';
import { pushTokens } from './tables';

const TOKENS_PER_OWNER = 20;

/** Delivers what the log already holds, so a send that fails only makes a notification late. */
export interface PushSender {
  register(token: string, userId: string): Promise<void>;
  /** A null `userId` is everyone. */
  send(userId: string | null, payload: Notification): Promise<void>;
}

/** Reaches open apps over their sockets. A closed one picks its notifications up from the log. */
export const createLocalPushSender = ({ db, clock, sockets }: Services): PushSender => ({
  async register(token, ownerId) {
    const set = { ownerId, registeredAt: new Date(clock.now()) };
    await db
      .insert(pushTokens)
      .values({ token, ...set })
      .onConflictDoUpdate({ target: pushTokens.token, set });
    const isOwn = eq(pushTokens.ownerId, ownerId);
    const newest = db
      .select({ token: pushTokens.token })
      .from(pushTokens)
      .where(isOwn)
      .orderBy(desc(pushTokens.registeredAt))
      .limit(TOKENS_PER_OWNER);
    await db.delete(pushTokens).where(and(isOwn, notInArray(pushTokens.token, newest)));
  },

  async send(userId, notification) {
    const message = { type: 'notification', notification };
    if (userId === null) sockets.toAll(message);
    else sockets.toOwner(userId, message);
  },
});
