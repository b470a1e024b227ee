import { startSocket } from '../api/socket';
import { startNotifications } from '../notifications/delivery';
import { startAlerts } from './alerts/sync';
import { deviceSettings } from './deviceSettings';
import { loadEntitlement, startEntitlement } from './entitlement';
import { loadMarket, startMarket } from './market/live';
import { pinRecords } from './pins';
import { preferenceRecords } from './preferences';

let started: Promise<void> | undefined;

async function start(): Promise<void> {
  // Only what the first screen needs. Any other store is read when a screen first uses it.
  await Promise.all([
    deviceSettings.load(),
    preferenceRecords.load(),
    pinRecords.load(),
    loadEntitlement(),
  ]);
  void loadMarket();
  startMarket();
  startEntitlement();
  startAlerts();
  startNotifications();
  startSocket();
}

/** Resolves once stored data is loaded, without waiting for the server. It never rejects. */
export const startApp = (): Promise<void> => (started ??= start());
