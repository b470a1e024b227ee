import { registerDevices } from './accounts/devices';
import type { Http } from './http/http';
import type { Services } from './services';

/** Registers each subject's routes and jobs, and hands it the other subjects that it needs. */
export async function registerSubjects(http: Http, services: Services) {
  registerDevices(http, services);
  return {};
}
