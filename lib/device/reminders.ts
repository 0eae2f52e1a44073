// Importing this registers for push only after getExpoPushTokenAsync has been called, and nothing here calls it.
import {
  AndroidImportance,
  SchedulableTriggerInputTypes,
  cancelAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { LocalNotification, NotificationAccess } from './reminders-types';

const CHANNEL = 'check-out';

// Without a handler, a notification is dropped while the app is open.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function nameChannel(name: string): Promise<void> {
  if (Platform.OS === 'android')
    await setNotificationChannelAsync(CHANNEL, { name, importance: AndroidImportance.HIGH });
}

export async function notificationAccess(): Promise<NotificationAccess> {
  // On Android `granted` is only the permission, while `status` also knows the app's switch in the settings.
  const { status, granted, canAskAgain } = await getPermissionsAsync();
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'askable' : 'blocked';
}

export async function askForNotifications(channelName: string): Promise<void> {
  // Android 13 asks only once the app has a channel.
  await nameChannel(channelName);
  await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

/** Puts these in the place of everything that is pending. */
export async function scheduleNotifications(notifications: LocalNotification[], channelName: string): Promise<void> {
  await nameChannel(channelName);
  await cancelAllScheduledNotificationsAsync();
  for (const { at, title, body } of notifications) {
    const date = Date.parse(at);
    // iOS rejects a moment that has just gone by.
    if (date <= Date.now()) continue;
    await scheduleNotificationAsync({
      content: { title, body, sound: true },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
    });
  }
}
