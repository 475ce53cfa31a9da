import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Reminder, ReminderPermission, ReminderService } from '../system';

const CHANNEL_ID = 'daily-reminder';

function mapPermission(response: Notifications.NotificationPermissionsStatus): ReminderPermission {
  const isStatusDenied = response.status === Notifications.PermissionStatus.DENIED;
  // On Android `granted` stays true when the learner switches the app's notifications off.
  if (response.granted) return isStatusDenied ? 'denied' : 'granted';
  // Android 13 and later report the status "denied" before the first request.
  return response.canAskAgain ? 'undetermined' : 'denied';
}

async function createChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** iOS turns a DATE trigger into an interval, which ignores travel. Android has no CALENDAR trigger. */
function createTrigger(time: Date): Notifications.NotificationTriggerInput {
  if (Platform.OS === 'android') {
    return { type: Notifications.SchedulableTriggerInputTypes.DATE, date: time, channelId: CHANNEL_ID };
  }
  return {
    type: Notifications.SchedulableTriggerInputTypes.CALENDAR,
    year: time.getFullYear(),
    month: time.getMonth() + 1,
    day: time.getDate(),
    hour: time.getHours(),
    minute: time.getMinutes(),
    repeats: false,
  };
}

function getIdentifier({ date }: Reminder): string {
  return `reminder-${date}`;
}

/** A request replaces the one with its identifier, so an interrupted run leaves no day without a reminder. */
async function replaceSchedule(reminders: Reminder[], channelName: string): Promise<void> {
  const identifiers = reminders.map(getIdentifier);
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!identifiers.includes(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (reminders.length > 0) await createChannel(channelName);
  for (const reminder of reminders) {
    const { title, body, url, time } = reminder;
    await Notifications.scheduleNotificationAsync({
      identifier: getIdentifier(reminder),
      content: { title, body, data: { url }, sound: true },
      trigger: createTrigger(time),
    });
  }
}

export function createDeviceReminders(): ReminderService {
  const mutex = new Mutex();
  // Without a handler, a reminder that falls due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission: async () => mapPermission(await Notifications.getPermissionsAsync()),
    async requestPermission(channelName) {
      // Android shows no prompt until a channel exists.
      await createChannel(channelName);
      return mapPermission(await Notifications.requestPermissionsAsync());
    },
    setSchedule: (reminders, channelName) =>
      mutex.runExclusive(() => replaceSchedule(reminders, channelName)),
    openSystemSettings: () => Linking.openSettings(),
  };
}

/** Reports the link of each tapped reminder, starting with one that launched the app. */
export function subscribeToReminderUrls(listener: (url: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const url = response.notification.request.content.data?.url;
    if (typeof url === 'string') listener(url);
  }
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
