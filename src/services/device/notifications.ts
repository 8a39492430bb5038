import { Mutex } from 'async-mutex';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '@/i18n';

import type { LocalNotification, NotificationPermission, Notifications } from '../notifications';

// The library forbids ":" and "-" in a category identifier.
const DOSE_CATEGORY = 'dose';
const TAKEN_ACTION = 'taken';
// Android 14 denies exact alarms to a new installation.
const EXACT_ALARM_API_LEVEL = 34;
// iOS turns a date into an interval, and rejects one that has run out by the time it is set.
const MIN_DELAY_MS = 2_000;

// Keeps an earlier plan from being scheduled over a later one, or after signing out.
const schedulingMutex = new Mutex();

ExpoNotifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const notifications: Notifications = {
  getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),

  async requestPermission() {
    // Android shows no prompt until the app has a channel.
    await registerChannelsAndActions();
    return toPermission(await ExpoNotifications.requestPermissionsAsync());
  },

  openExactAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_API_LEVEL
      ? () =>
          startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
            data: `package:${Constants.expoConfig?.android?.package}`,
          })
      : null,

  replaceScheduled: (planned) =>
    schedulingMutex.runExclusive(async () => {
      await registerChannelsAndActions();
      // Cancelling only obsolete ones leaves the rest in place if the app is suspended midway.
      const plannedIds = new Set(planned.map(({ id }) => id));
      for (const { identifier } of await ExpoNotifications.getAllScheduledNotificationsAsync()) {
        if (plannedIds.has(identifier)) continue;
        await ExpoNotifications.cancelScheduledNotificationAsync(identifier);
      }
      // Unchanged ones are set again too: Android drops alarms when an app is force-stopped.
      for (const notification of planned) await scheduleNotification(notification);
    }),

  async dismissDelivered(isObsolete) {
    const delivered = await ExpoNotifications.getPresentedNotificationsAsync();
    const ids = delivered.map(({ request }) => request.identifier).filter(isObsolete);
    await Promise.all(ids.map((id) => ExpoNotifications.dismissNotificationAsync(id)));
  },

  cancelAll: () =>
    schedulingMutex.runExclusive(async () => {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await ExpoNotifications.dismissAllNotificationsAsync();
    }),

  subscribeToResponses(listener) {
    function reportResponse(response: ExpoNotifications.NotificationResponse): void {
      ExpoNotifications.clearLastNotificationResponse();
      listener({
        action: response.actionIdentifier === TAKEN_ACTION ? 'taken' : 'open',
        data: response.notification.request.content.data,
      });
    }

    const launchResponse = ExpoNotifications.getLastNotificationResponse();
    if (launchResponse) reportResponse(launchResponse);
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportResponse);
    return () => subscription.remove();
  },
};

function toPermission(
  status: ExpoNotifications.NotificationPermissionsStatus,
): NotificationPermission {
  return { isGranted: status.granted, canRequest: status.canAskAgain };
}

async function registerChannelsAndActions(): Promise<void> {
  await ExpoNotifications.setNotificationCategoryAsync(DOSE_CATEGORY, [
    {
      identifier: TAKEN_ACTION,
      buttonTitle: t('reminders:takenAction'),
      // A terminated app receives the response only if the action opens it.
      options: { opensAppToForeground: true, isAuthenticationRequired: true },
    },
  ]);
  if (Platform.OS !== 'android') return;
  const { HIGH, DEFAULT } = ExpoNotifications.AndroidImportance;
  for (const channel of ['doses', 'appointments', 'trackers'] as const) {
    await ExpoNotifications.setNotificationChannelAsync(channel, {
      name: t(`reminders:channels.${channel}.title`),
      importance: channel === 'trackers' ? DEFAULT : HIGH,
    });
  }
}

async function scheduleNotification(notification: LocalNotification): Promise<void> {
  const { id, fireAt, channel, title, body, hasTakenAction, data } = notification;
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data,
      sound: true,
      ...(hasTakenAction && { categoryIdentifier: DOSE_CATEGORY }),
    },
    trigger: {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      date: Math.max(fireAt, Date.now() + MIN_DELAY_MS),
      channelId: channel,
    },
  });
}
