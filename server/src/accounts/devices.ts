import { randomUUID } from 'node:crypto';
import { tokenSchema } from '@crypto-news/core/api/common';
import { MINUTE } from '@crypto-news/core/time';
import type { Http } from '../http/http';
import { isDirectLoopback } from '../http/loopback';
import type { Services } from '../services';
import { owners, tokens } from './tables';
import { hashToken, newToken } from './tokens';

/** Per address. A mobile network puts many phones behind one. */
const NEW_DEVICES_PER_MINUTE = 120;

export function registerDevices(http: Http, { db, clock }: Services): void {
  const rateLimit = {
    max: NEW_DEVICES_PER_MINUTE,
    timeWindow: MINUTE,
    allowList: isDirectLoopback,
  };
  http.post(
    '/devices',
    { config: { rateLimit }, schema: { response: { 200: tokenSchema } } },
    async () => {
      const id = randomUUID();
      const token = newToken();
      await db.transaction(async (tx) => {
        await tx.insert(owners).values({ id, kind: 'device', createdAt: new Date(clock.now()) });
        await tx.insert(tokens).values({ hash: hashToken(token), ownerId: id });
      });
      return { token };
    },
  );
}
