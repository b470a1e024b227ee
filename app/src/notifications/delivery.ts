import { notificationMessageSchema, type Notification } from '@crypto-news/core/api/notifications';
import { create } from 'zustand';
import { reportUnlessOffline } from '../api/errors';
import { keepFresh } from '../api/keepFresh';
import { fetchNewestNotifications } from '../api/notifications';
import { onMessage } from '../api/socket';
import { reportError } from '../platform/crashReporter';
import { onForegroundChange, useForeground } from '../platform/foreground';
import { syncAlerts } from '../state/alerts/sync';
import { loadMarket } from '../state/market/live';
import { currentOwner, onOwnerChange } from '../state/owner';
import { preferenceRecords, usePreferences } from '../state/preferences';
import { MAX_ENTRIES, receive } from './log';
import { refreshPermission, usePermission } from './permission';
import { system } from './system';
import { describe } from './wording';

/** What the in-app banner has yet to show, newest first. */
export const useBanner = create<{ waiting: Notification[] }>(() => ({ waiting: [] }));
export const dismissBanner = () => useBanner.setState({ waiting: [] });

function showInApp(fresh: Notification[]): void {
  useBanner.setState(({ waiting }) => ({ waiting: [...fresh, ...waiting] }));
  if (fresh.some(({ kind }) => kind === 'alert')) void syncAlerts();
}

async function showInSystem(fresh: Notification[]): Promise<void> {
  await loadMarket();
  const { uiLanguage } = usePreferences.getState();
  for (const one of [...fresh].reverse()) await system.raise(one.id, describe(one, uiLanguage));
}

async function pickUp(announce: (fresh: Notification[]) => unknown): Promise<boolean> {
  const owner = currentOwner();
  try {
    const notifications = await fetchNewestNotifications(MAX_ENTRIES);
    if (owner === currentOwner()) await receive(notifications, announce);
    return true;
  } catch (error) {
    reportUnlessOffline(error, 'picking up notifications');
    return false;
  }
}

/** The background task. It may be all of the app that runs, so it loads what it needs. */
export async function pickUpInBackground(): Promise<boolean> {
  await Promise.all([preferenceRecords.load(), refreshPermission()]);
  // Without the permission they stay unannounced, for the banner to show on opening.
  const isPermitted = usePermission.getState().permission === 'granted';
  const announce = useForeground.getState().isForeground ? showInApp : showInSystem;
  const results = await Promise.all([!isPermitted || pickUp(announce), syncAlerts()]);
  return results.every(Boolean);
}

export function startNotifications(): void {
  onMessage(notificationMessageSchema, ({ notification }) => receive([notification], showInApp));
  const pickUpNow = keepFresh(() => pickUp(showInApp));
  onOwnerChange(() => {
    dismissBanner();
    void pickUpNow();
  });
  onForegroundChange((isForeground) => isForeground && void refreshPermission());
  void refreshPermission();
  system.scheduleBackgroundWork().catch((error) => reportError(error, 'scheduling the task'));
}
