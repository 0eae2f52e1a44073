import type { Books } from '../books/books';
import { findProperty } from '../books/property';
import type { Stay } from '../records/stays';
import { allActiveStays } from '../stays/history';
import { ascending, dayOf, fromWallTime, type Day, type Instant } from '../time/calendar';

/** iOS keeps no more pending notifications than this. */
const MOST_PENDING = 64;

export interface Reminder {
  day: Day;
  at: Instant;
  /** The guests who are in and booked to leave that day, earliest first. */
  stays: Stay[];
}

/** One for each day that a checked-in stay ends, at `time` on the property's clock, nearest first. */
function allReminders(books: Books, time: string): Reminder[] {
  const zone = findProperty(books)?.timeZone;
  if (!zone) return [];
  const inHouse = allActiveStays(books).filter(({ status }) => status === 'checked_in');
  inHouse.sort((a, b) => ascending(a.plannedEnd, b.plannedEnd) || ascending(a.id, b.id));
  const reminders: Reminder[] = [];
  for (const stay of inHouse) {
    const day = dayOf(stay.plannedEnd, zone);
    const last = reminders.at(-1);
    if (last?.day === day) last.stays.push(stay);
    else reminders.push({ day, at: fromWallTime({ day, time }, zone), stays: [stay] });
  }
  return reminders;
}

export function comingReminders(books: Books, time: string, now: Instant): Reminder[] {
  return allReminders(books, time)
    .filter(({ at }) => at > now)
    .slice(0, MOST_PENDING);
}

export function todaysReminder(books: Books, time: string, now: Instant): Reminder | undefined {
  const zone = findProperty(books)?.timeZone;
  const today = zone && dayOf(now, zone);
  return allReminders(books, time).find(({ day }) => day === today);
}

export function roomNamesOf(books: Books, { stays }: Reminder): string[] {
  return [...new Set(stays.map(({ roomId }) => books.get('rooms', roomId)?.name ?? '?'))];
}
