import {
  notificationTarget,
  type ScheduledReminder,
} from '@hakobicho/domain/contract/notifications/notifications';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { t } from '../src/i18n/messages/notifications';
import type { LocalNotification, PushPermission, PushService } from '../src/services/push';

const CHANNEL_ID = 'reminders';

let lastOperation: Promise<void> = Promise.resolve();

/** Serializes changes to the schedule, so that an unfinished one cannot add reminders after sign-out. */
function enqueueOperation(operation: () => Promise<void>): Promise<void> {
  lastOperation = lastOperation.then(operation, operation);
  return lastOperation;
}

/** Android 13 shows no permission prompt until a channel exists. Does nothing on iOS. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<PushPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  return (await Notifications.getExactAlarmPermissionsAsync()).granted ? 'granted' : 'inexact';
}

function buildContent({
  title,
  body,
  businessId,
  targetRoute,
  targetId,
}: LocalNotification): Notifications.NotificationContentInput {
  // iOS stores `data` as a property list, which has no null.
  return { title, body, sound: true, data: { businessId, targetRoute, ...(targetId && { targetId }) } };
}

async function replaceSchedule(reminders: ScheduledReminder[]): Promise<void> {
  await createChannel();
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const reminder of reminders) {
    const date = Date.parse(reminder.fireAt);
    if (date <= Date.now()) continue;
    await Notifications.scheduleNotificationAsync({
      content: buildContent(reminder),
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
    });
  }
}

// Without a handler, a notification that fires while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const pushService: PushService = {
  getPermission,
  async register() {
    await createChannel();
    await Notifications.requestPermissionsAsync();
  },
  async openSettings() {
    if ((await getPermission()) === 'inexact') await Notifications.requestExactAlarmPermissionsAsync();
    else await Linking.openSettings();
  },
  scheduleLocal: (reminders) => enqueueOperation(() => replaceSchedule(reminders)),
  showNow: (notification) =>
    enqueueOperation(async () => {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        content: buildContent(notification),
        trigger: { channelId: CHANNEL_ID },
      });
    }),
  clearAll: () =>
    enqueueOperation(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    }),
  onOpen(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      // Otherwise the next subscriber would open the same target again.
      Notifications.clearLastNotificationResponse();
      const target = notificationTarget.safeParse(notification.request.content.data);
      if (target.success) listener(target.data);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
