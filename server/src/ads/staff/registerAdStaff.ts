import type { Admin } from '../../admin/registerAdmin';
import type { Http } from '../../http/http';
import type { Services } from '../../services';
import type { Ads } from '../registerAds';
import { addAdRoutes } from './adRoutes';
import { addCampaignRoutes } from './campaignRoutes';
import type { Desk } from './desk';
import { serveImages } from './images';
import { CAMPAIGNS_PATH, REPORT_PATH, REPORTED_PATH } from './paths';
import { addReportedRoutes } from './reportedRoutes';
import { addReportRoutes } from './reportRoutes';

export function registerAdStaff(
  http: Http,
  services: Services,
  { admin, ads }: { admin: Admin; ads: Ads },
) {
  const addSection = (title: string, path: string, addRoutes: (desk: Desk) => unknown) =>
    admin.addSection({ title, path }, (staff, sendPage) =>
      addRoutes({ ...services, staff, sendPage, refresh: ads.refresh }),
    );

  serveImages(http, services.db);
  addSection('Campaigns', CAMPAIGNS_PATH, async (desk) => {
    addCampaignRoutes(desk);
    await addAdRoutes(desk);
  });
  addSection('Ad report', REPORT_PATH, addReportRoutes);
  addSection('Reported ads', REPORTED_PATH, addReportedRoutes);
}
