import { randomUUID } from 'node:crypto';
import {
  notificationListSchema,
  notificationQuerySchema,
} from '@crypto-news/core/api/notifications';
import { HOUR, isoTime, MINUTE } from '@crypto-news/core/time';
import { z } from 'zod';
import { requireOwner } from '../accounts/guards';
import { limitPerOwner } from '../accounts/limitPerOwner';
import type { Database } from '../db/database';
import type { Http } from '../http/http';
import type { Services } from '../services';
import { pruneLog, readLog, record, type Addressed } from './notificationLog';
import { createLocalPushSender } from './pushSender';

export interface Push {
  /**
   * Runs `cause` in a transaction, logs the notifications that it returns in the same one, and
   * sends them after the commit.
   */
  notify(cause: (tx: Database) => Promise<Addressed[]>): Promise<Addressed[]>;
}

const pushTokenSchema = z.object({
  token: z.string().regex(/^[!-~]{1,1024}$/, 'must be 1 to 1,024 printable ASCII characters'),
});

export function registerPush(http: Http, services: Services): Push {
  const { db, clock, log, jobs } = services;
  const sender = createLocalPushSender(services);
  const onRequest = requireOwner(services);

  http.get(
    '/notifications',
    {
      onRequest,
      schema: { querystring: notificationQuerySchema, response: { 200: notificationListSchema } },
    },
    ({ owner, query }) => readLog(db, owner.id, query),
  );

  http.put(
    '/push/token',
    { onRequest, config: limitPerOwner(60, MINUTE), schema: { body: pushTokenSchema } },
    async ({ owner, body }, reply) => {
      await sender.register(body.token, owner.id);
      return reply.code(204).send();
    },
  );

  jobs.every('notification-pruning', HOUR, () => pruneLog(db, clock.now()));

  return {
    async notify(cause) {
      const { entries, createdAt } = await db.transaction(async (tx) => {
        const entries = (await cause(tx)).map((entry) => ({ ...entry, id: randomUUID() }));
        const createdAt = isoTime(clock.now());
        if (entries.length > 0) await record(tx, entries, createdAt);
        return { entries, createdAt };
      });
      for (const { id, ownerId, facts } of entries) {
        sender
          .send(ownerId, { ...facts, id, createdAt })
          .catch((err) => log.error({ err }, 'Could not send a notification'));
      }
      return entries;
    },
  };
}
