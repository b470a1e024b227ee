import { and, eq, lte, sum } from 'drizzle-orm';
import { z } from 'zod';
import { loadCampaigns } from '../campaigns';
import { adComplaints, ads } from '../tables';
import type { Desk } from './desk';
import { ReportedAds } from './pages/ReportedAds';
import { REPORTED_PATH } from './paths';

const params = z.object({ adId: z.uuid() });
const body = z.object({ verdict: z.enum(['keep', 'pause']), seen: z.coerce.number().int() });

export function addReportedRoutes({ staff, sendPage, refresh, db }: Desk) {
  staff.get(REPORTED_PATH, async (_request, reply) => {
    const complaints = await db.select().from(adComplaints).orderBy(adComplaints.reason);
    const page = <ReportedAds complaints={complaints} all={await loadCampaigns(db)} />;
    return sendPage(reply, 'Reported ads', page);
  });

  staff.post(`${REPORTED_PATH}/:adId`, { schema: { params, body } }, async (request, reply) => {
    const { adId } = request.params;
    const { verdict, seen } = request.body;
    const isOfAd = eq(adComplaints.adId, adId);
    if (verdict === 'pause') {
      await db
        .update(ads)
        .set({ state: 'paused' })
        .where(and(eq(ads.id, adId), eq(ads.state, 'active')));
      await refresh();
    }
    // Reports that came after the page was read keep the ad in the queue.
    const total = db
      .select({ total: sum(adComplaints.count) })
      .from(adComplaints)
      .where(isOfAd);
    await db.delete(adComplaints).where(and(isOfAd, lte(total, seen)));
    return reply.redirect(REPORTED_PATH, 303);
  });
}
