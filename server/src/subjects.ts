import { registerDevices } from './accounts/devices';
import { registerAdmin } from './admin/registerAdmin';
import { registerAds } from './ads/registerAds';
import { registerAdStaff } from './ads/staff/registerAdStaff';
import { registerAlerts } from './alerts/registerAlerts';
import { registerBilling } from './billing/registerBilling';
import type { Http } from './http/http';
import { registerMarket } from './market/registerMarket';
import { registerCollection } from './news/collect/registerCollection';
import { registerMarketEvents } from './marketEvents/registerMarketEvents';
import { registerNews } from './news/registerNews';
import { registerSearch } from './news/searchRoutes';
import { registerSourceList } from './news/sourceList';
import { registerPush } from './push/registerPush';
import type { Services } from './services';

/** Registers each subject's routes and jobs, and hands it the other subjects that it needs. */
export async function registerSubjects(http: Http, services: Services) {
  registerDevices(http, services);
  const admin = registerAdmin(http, services);
  const market = await registerMarket(http, services);
  await registerNews(http, services);
  const billing = registerBilling(http, services);
  const push = registerPush(http, services);
  const alerts = registerAlerts(http, services, { market, billing, push });
  const ads = await registerAds(http, services, { admin });
  registerAdStaff(http, services, { admin, ads });
  registerSearch(http, services);
  registerSourceList(http, services);
  registerCollection(services, { market, admin });
  registerMarketEvents(services, { market, push });
  return { admin, ads, market, billing, push, alerts };
}
