import { AD_EVENT_BATCH_LIMIT, adEventReceiptSchema } from '@crypto-news/core/api/ads';
import { languageSchema } from '@crypto-news/core/api/common';
import { HOUR, MINUTE, SECOND } from '@crypto-news/core/time';
import { z } from 'zod';
import { requireOwner } from '../accounts/guards';
import { limitPerOwner } from '../accounts/limitPerOwner';
import type { Admin } from '../admin/registerAdmin';
import type { Http } from '../http/http';
import type { Services } from '../services';
import { createCatalog } from './catalog';
import { prunePlacements } from './counting';
import { addHouseCampaigns } from './house';
import { createIntake } from './intake';
import { queryReport, reportQuerySchema } from './report';

const PACING_PAUSE = 2 * SECOND;
const BATCH_LIMIT_BYTES = 256 * 1024;
const BATCHES_PER_MINUTE = 600;

export async function registerAds(http: Http, services: Services, { admin }: { admin: Admin }) {
  const { db, clock, jobs } = services;
  await addHouseCampaigns(db);
  const catalog = await createCatalog(services);
  const takeEvents = createIntake(services);

  http.get(
    '/ads/catalog',
    { schema: { querystring: z.object({ language: languageSchema.optional() }) } },
    async (request, reply) => {
      (await catalog.replies()).get(request.query.language)?.(request, reply);
      return reply;
    },
  );

  http.post(
    '/ads/events',
    {
      onRequest: requireOwner(services),
      config: limitPerOwner(BATCHES_PER_MINUTE, MINUTE),
      bodyLimit: BATCH_LIMIT_BYTES,
      schema: {
        // Each event is checked alone, so that a bad one does not cost its batch.
        body: z.object({ events: z.array(z.unknown()).max(AD_EVENT_BATCH_LIMIT) }),
        response: { 200: adEventReceiptSchema },
      },
    },
    ({ owner, body }) => takeEvents(owner.id, body.events),
  );

  admin.addApi((staff) =>
    staff.get(
      '/admin/api/ads/report',
      { schema: { querystring: reportQuerySchema } },
      ({ query }) => queryReport(db, query),
    ),
  );

  jobs.every('ad-pacing', PACING_PAUSE, catalog.pace);
  jobs.every('ad-pruning', HOUR, () => prunePlacements(db, clock.now()));
  return { refresh: catalog.refresh };
}

export type Ads = Awaited<ReturnType<typeof registerAds>>;
