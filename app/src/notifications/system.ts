import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { i18n } from '../i18n/i18n';
import type { Permission, SystemNotifications } from './systemTypes';

const CHANNEL_ID = 'alerts';
const TASK_NAME = 'pick-up-notifications';
/** The least that the platforms allow. The default is 12 hours. */
const TASK_MINUTES = 15;

const toPermission = ({ granted, status }: Notifications.PermissionResponse): Permission =>
  granted ? 'granted' : status === Notifications.PermissionStatus.DENIED ? 'denied' : 'unasked';

/** Android shows neither its prompt nor a notification without a channel. iOS ignores the call. */
const ensureChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('notifications:title'),
    importance: Notifications.AndroidImportance.HIGH,
  });

export const system: SystemNotifications = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async askPermission() {
    await ensureChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  async raise(identifier, content) {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { ...content, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  onTap(listener) {
    const handle = (response: Notifications.NotificationResponse | null) => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    };
    handle(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    return () => subscription.remove();
  },

  defineBackgroundWork: (work) =>
    defineTask(TASK_NAME, async () =>
      (await work()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
    ),

  scheduleBackgroundWork: () => registerTaskAsync(TASK_NAME, { minimumInterval: TASK_MINUTES }),
};
