import type { LocalNotification, NotificationAccess } from './reminders-types';

/** A closed page can't show a notification without a push service, so a browser gets the board's banner. */
export const notificationAccess = async (): Promise<NotificationAccess> => 'unsupported';

export async function askForNotifications(_channelName: string): Promise<void> {}

export async function scheduleNotifications(_notifications: LocalNotification[], _channelName: string): Promise<void> {}
