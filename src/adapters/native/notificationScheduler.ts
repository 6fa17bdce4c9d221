// Local notifications only: no push token is requested. expo-notifications presents a notification that arrives in the
// foreground by default, so no handler is set.
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationRequest, NotificationScheduler } from '../../services/notificationScheduler';

/** Both platforms replace a pending notification that has the same identifier. */
const NOTIFICATION_ID = 'good-wash-day';
const CHANNEL_ID = 'good-wash-day';
/** Shown in Android's notification settings. */
const CHANNEL_NAME = 'Evening before a good day';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: CHANNEL_NAME,
    importance: AndroidImportance.DEFAULT,
  });
}

/** An Android user can block the channel while the app's permission stays granted. */
async function isAndroidChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === AndroidImportance.NONE;
}

async function hasPermission(): Promise<boolean> {
  const { granted } = await getPermissionsAsync();
  return granted && !(await isAndroidChannelBlocked());
}

async function requestPermission(): Promise<boolean> {
  // Android 13 shows the permission prompt only once a channel exists.
  await createAndroidChannel();
  await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return hasPermission();
}

async function scheduleNotification({ forDate, triggerAt, title, body }: NotificationRequest): Promise<string> {
  await createAndroidChannel();
  return scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: { title, body, sound: true, data: { forDate } },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: triggerAt, channelId: CHANNEL_ID },
  });
}

function addOpenListener(listener: (forDate: string) => void): () => void {
  // The library stores each tap as the last response and then emits an event. The event of a launch tap can come before
  // or after the subscription, so both paths read and clear the stored response, which reports the tap exactly once.
  function consumeLastResponse(): void {
    const response = getLastNotificationResponse();
    if (!response) return;
    clearLastNotificationResponse();
    const forDate = response.notification.request.content.data?.forDate;
    if (typeof forDate === 'string') listener(forDate);
  }

  const subscription = addNotificationResponseReceivedListener(consumeLastResponse);
  consumeLastResponse();
  return () => subscription.remove();
}

export function createNotificationScheduler(): NotificationScheduler {
  return {
    hasPermission,
    requestPermission,
    schedule: scheduleNotification,
    cancel: () => cancelScheduledNotificationAsync(NOTIFICATION_ID),
    addOpenListener,
  };
}
