import { randomUUID } from 'node:crypto';
import { isoTime } from '@crypto-news/core/time';
import { createTestClock } from '../../testing/clock';
import { startTestServer } from '../../testing/server';
import { adCampaigns, ads } from '../tables';

export const AD_TEXT = {
  language: 'en',
  title: 'Title',
  body: 'Body',
  button: 'Open',
  link: 'https://sponsor.example/',
} as const;

export const sumOf = (rows, field: string) => rows.reduce((sum, row) => sum + row[field], 0);

export async function startAdServer(env = {}) {
  const clock = createTestClock('2027-03-10T12:00:00Z');
  const server = await startTestServer({ clock, env });

  /** An active campaign, with an ad for each of `adChanges`. */
  async function addCampaign(changes = {}, adChanges = [{}]) {
    const { db } = server.services;
    const [campaign] = await db
      .insert(adCampaigns)
      .values({ name: 'Internal name', sponsor: 'Sponsor', state: 'active', ...changes })
      .returning();
    const rows = adChanges.map((ad) => ({ ...AD_TEXT, campaignId: campaign.id, ...ad }));
    const [ad] = await db.insert(ads).values(rows).returning();
    await server.subjects.ads.refresh();
    return { id: campaign.id, adId: ad.id };
  }

  return {
    server,
    clock,
    addCampaign,
    event: (adId: string, type: string, changes = {}) => ({
      placementId: randomUUID(),
      adId,
      type,
      at: isoTime(clock.now()),
      ...changes,
    }),
    listed: async (campaignId: string) =>
      (await server.get('/ads/catalog')).body.ads.filter((ad) => ad.campaignId === campaignId),
    rows: async (campaignId: string) =>
      (await server.staff.get(`/admin/api/ads/report?campaignId=${campaignId}`)).body.rows,
  };
}
