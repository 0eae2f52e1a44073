import { useEffect } from 'react';
import { AppState } from 'react-native';
import { checkManager } from '@/lib/actions/desk';
import { askForNotifications, notificationAccess, scheduleNotifications } from '@/lib/device/reminders';
import type { LocalNotification } from '@/lib/device/reminders-types';
import { roomList } from '@/lib/documents/room-list';
import type { Books } from '@/lib/domain/books/books';
import { comingReminders, roomNamesOf, todaysReminder, type Reminder } from '@/lib/domain/rooms/reminders';
import { i18n } from '@/lib/i18n';
import type { Store } from '@/lib/storage/store-types';
import { useReminderDelivery, useReminderSettings, type Delivery } from '@/lib/stores/reminder-store';
import { currentActor } from './use-action';
import { useBooks } from './use-books';
import { currentInstant, useNow } from './use-now';
import { useStore } from './use-store';

/** Long enough for a save to have painted, and for a run of saves to count as one. */
const QUIET_MS = 1500;

/** They name rooms and no guests, since a lock screen shows them to anybody. */
function notificationsFor(books: Books): LocalNotification[] {
  return comingReminders(books, useReminderSettings.getState().time, currentInstant()).map((reminder) => {
    const body = roomList(i18n.t, roomNamesOf(books, reminder));
    return { at: reminder.at, title: i18n.t('reminders.today'), body };
  });
}

export async function allowNotifications(): Promise<void> {
  await askForNotifications(i18n.t('reminders.title'));
  // The schedule follows the settings, so this also brings it up to date.
  useReminderSettings.setState({ hasAsked: true });
}

/** Gives the function that brings the system's pending notifications in line with the books. */
function scheduleKeeper(store: Store): () => Promise<Delivery> {
  let wanted: string | undefined;
  let scheduled: string | undefined;
  return async () => {
    wanted ??= JSON.stringify(await store.read(notificationsFor));
    let access = await notificationAccess();
    if (access === 'unsupported') return access;
    const notifications = await store.read(notificationsFor);
    const before = wanted;
    wanted = JSON.stringify(notifications);
    // The moment to ask is when the desk has just made something to be reminded of.
    const isNews = wanted !== before && notifications.length > 0;
    if (access === 'askable' && isNews && !useReminderSettings.getState().hasAsked) {
      await allowNotifications();
      access = await notificationAccess();
    }
    // Without permission nothing stays pending, or it would be stale by the time permission came back.
    const pending = access === 'granted' ? notifications : [];
    if (JSON.stringify(pending) !== scheduled) {
      scheduled = undefined;
      await scheduleNotifications(pending, i18n.t('reminders.title'));
      scheduled = JSON.stringify(pending);
    }
    return access;
  };
}

export function useReminderSchedule(): void {
  const store = useStore();
  useEffect(() => {
    const keepUp = scheduleKeeper(store);
    let queue = Promise.resolve();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const now = (): void => {
      clearTimeout(timer);
      queue = queue
        .then(keepUp)
        .catch((): Delivery => 'failed')
        .then((delivery) => useReminderDelivery.setState({ delivery }));
    };
    const soon = (): void => {
      clearTimeout(timer);
      timer = setTimeout(now, QUIET_MS);
    };
    now();
    const stopCommits = store.subscribe(soon);
    const stopSettings = useReminderSettings.subscribe(now);
    i18n.on('languageChanged', soon);
    // Timers stop in the background, and permission may have changed by the time the app is back.
    const switching = AppState.addEventListener('change', now);
    return () => {
      clearTimeout(timer);
      stopCommits();
      stopSettings();
      i18n.off('languageChanged', soon);
      switching.remove();
    };
  }, [store]);
}

export const useDelivery = (): Delivery => useReminderDelivery(({ delivery }) => delivery);

export const useReminderTime = (): string => useReminderSettings(({ time }) => time);

export function useSetReminderTime(): (time: string) => void {
  const store = useStore();
  return (time) => {
    checkManager({ books: store.books, staffId: currentActor().staffId });
    useReminderSettings.setState({ time });
  };
}

type TodaysReminder = Reminder & { rooms: string[]; isDue: boolean };

function readTodaysReminder(books: Books, time: string, now: string): TodaysReminder | undefined {
  const reminder = todaysReminder(books, time, now);
  return reminder && { ...reminder, rooms: roomNamesOf(books, reminder), isDue: reminder.at <= now };
}

export const useTodaysReminder = (): TodaysReminder | undefined =>
  useBooks(readTodaysReminder, useReminderTime(), useNow());

/** The rooms for the board's banner: those of today's reminder, once it is due and where no notification brings it. */
export function useBannerRooms(): string[] {
  const delivery = useDelivery();
  const reminder = useTodaysReminder();
  return delivery !== undefined && delivery !== 'granted' && reminder?.isDue ? reminder.rooms : [];
}
