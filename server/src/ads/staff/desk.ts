import type { SendPage } from '../../admin/registerAdmin';
import type { Database } from '../../db/database';
import { notFound } from '../../http/errors';
import type { Http } from '../../http/http';
import type { Services } from '../../services';
import { loadCampaigns } from '../campaigns';

/** What the routes of a staff section work with. */
export interface Desk extends Services {
  staff: Http;
  sendPage: SendPage;
  /** Tells readers of an edit. */
  refresh(): Promise<void>;
}

export async function findCampaign(db: Database, id: string) {
  const all = await loadCampaigns(db);
  const campaign = all.find((each) => each.id === id);
  if (!campaign) throw notFound('campaign');
  return { campaign, all };
}
