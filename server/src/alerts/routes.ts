import {
  alertEditSchema,
  alertListSchema,
  alertSchema,
  type Alert,
} from '@crypto-news/core/api/alerts';
import { MINUTE } from '@crypto-news/core/time';
import { requireOwner } from '../accounts/guards';
import { limitPerOwner } from '../accounts/limitPerOwner';
import type { Http } from '../http/http';
import { deleteAlert, saveAlert } from './edits';
import type { AlertServices } from './freeLimit';
import { listAlerts } from './queries';
import type { AlertRow } from './tables';

/** Enough for a phone to send a large set of alerts again. */
const WRITES_PER_MINUTE = 3000;

/** The reply's schema drops the columns that are the server's own. */
const toAlert = (row: AlertRow): Alert => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
  lastTriggeredAt: row.lastTriggeredAt?.toISOString() ?? null,
});

export function registerAlertRoutes(
  http: Http,
  services: AlertServices,
  announce: (ownerId: string) => void,
): void {
  const onRequest = requireOwner(services);
  const write = { onRequest, config: limitPerOwner(WRITES_PER_MINUTE, MINUTE) };
  const params = alertSchema.pick({ id: true });

  http.get(
    '/alerts',
    { onRequest, schema: { response: { 200: alertListSchema } } },
    async ({ owner }) => ({ alerts: (await listAlerts(services.db, owner.id)).map(toAlert) }),
  );

  http.put(
    '/alerts/:id',
    { ...write, schema: { params, body: alertEditSchema, response: { 200: alertSchema } } },
    async ({ owner, params: { id }, body }) => {
      const saved = await saveAlert(services, owner.id, id, body);
      announce(owner.id);
      return toAlert(saved);
    },
  );

  http.delete('/alerts/:id', { ...write, schema: { params } }, async (request, reply) => {
    await deleteAlert(services, request.owner.id, request.params.id);
    announce(request.owner.id);
    return reply.code(204).send();
  });
}
