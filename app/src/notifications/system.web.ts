import type { SystemNotifications } from './systemTypes';

/** A browser gets the in-app banner and the log only, which need no permission. */
export const system: SystemNotifications = {
  getPermission: async () => 'granted',
  askPermission: async () => 'granted',
  raise: async () => undefined,
  onTap: () => () => undefined,
  defineBackgroundWork: () => undefined,
  scheduleBackgroundWork: async () => undefined,
};
