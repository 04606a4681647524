import * as BackgroundTask from 'expo-background-task';
import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { createServiceError } from './createServiceError';

const TOKEN_KEY = 'push:token';
const CHANNEL_ID = 'updates';
const TASK_NAME = 'check-notifications';
// The shortest interval that Android accepts. Both systems may wait longer.
const TASK_INTERVAL_MINUTES = 15;

async function requestPermission() {
  // Android 13 shows its prompt only once a channel exists. iOS ignores this.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Approvals and order updates',
    importance: Notifications.AndroidImportance.HIGH,
  });
  // Each system decides whether to prompt. Android 13 reports `denied` even
  // before the first prompt, so the status cannot decide it here.
  const { granted } = await Notifications.requestPermissionsAsync();
  if (!granted) {
    throw createServiceError('permission_denied', 'Notifications are denied');
  }
}

function onNotification(handler) {
  const getData = notification => notification.request.content.data;

  function handleResponse({ notification }) {
    // Otherwise the next subscriber would open the same record again.
    Notifications.clearLastNotificationResponse();
    handler({ data: getData(notification), isOpened: true });
  }

  const subscriptions = [
    Notifications.addNotificationResponseReceivedListener(handleResponse),
    Notifications.addNotificationReceivedListener(notification =>
      handler({ data: getData(notification), isOpened: false }),
    ),
  ];
  // The tap that started the app came before any listener.
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscriptions.forEach(subscription => subscription.remove());
}

/**
 * Creates the push service, which uses no vendor: its token only names this
 * installation, and every notification is local. Call it while the bundle
 * loads, since the system can start the app just to run `onBackgroundTask`.
 */
export function createPush({ storage, onBackgroundTask }) {
  TaskManager.defineTask(TASK_NAME, () =>
    onBackgroundTask().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a notification without sound.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    /** Asks for permission, starts the background task, and returns the installation's token. */
    async register() {
      await requestPermission();
      await BackgroundTask.registerTaskAsync(TASK_NAME, {
        minimumInterval: TASK_INTERVAL_MINUTES,
      });
      const token = (await storage.getItem(TOKEN_KEY)) ?? randomUUID();
      await storage.setItem(TOKEN_KEY, token);
      return token;
    },

    /** Removes the banners of a user who has signed out, and stops the background task. */
    async unregister() {
      await Notifications.dismissAllNotificationsAsync();
      await BackgroundTask.unregisterTaskAsync(TASK_NAME);
    },

    showNotification: ({ id, title, body, data }) =>
      Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data },
        trigger: { channelId: CHANNEL_ID },
      }),

    /** Calls `handler({data, isOpened})` when a notification shows or is tapped. Returns a function that unsubscribes. */
    onNotification,
  };
}
