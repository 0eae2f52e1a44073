import type { Books } from '../books/books';
import { readGuest } from '../books/guests';
import { dayIn, propertyOf } from '../books/property';
import type { Room } from '../records/lodging';
import type { Stay } from '../records/stays';
import { isActive, staysAround } from '../stays/history';
import { sortedRooms } from './board';
import { isOverdue, stintsOf } from '../stays/occupancy';
import { firstNightOf } from '../stays/periods';
import {
  ascending,
  shiftDay,
  dayOf,
  daysBetween,
  periodOfDays,
  toWallTime,
  type Day,
  type Instant,
} from '../time/calendar';

/** Neighbouring days of one room that hold the same stays. A free day is a span of its own. */
export interface Span {
  day: Day;
  length: number;
  /** Earliest first. */
  stays: Stay[];
  /** Those of the first stay. */
  guestName: string | undefined;
  overdue: boolean;
}

export interface TimelineRow {
  room: Room;
  spans: Span[];
}

/**
 * Each room's stays by day. A stay fills the days whose nights it takes, or its one day if it takes none,
 * so the day of departure is free to book. An overdue guest fills today too.
 */
function staysByRoom(books: Books, days: Day[], now: Instant): Map<string, Stay[][]> {
  const { timeZone } = propertyOf(books);
  const [firstDay = '', lastDay = ''] = [days[0], days.at(-1)];
  const rooms = new Map<string, Stay[][]>();
  // A day longer, for a guest who came in the small hours of the last night.
  for (const stay of staysAround(books, periodOfDays(firstDay, shiftDay(lastDay, 1), timeZone))) {
    const stints = stintsOf(stay, now);
    stints.forEach(({ roomId, start, end }, index) => {
      const clock = toWallTime(start, timeZone);
      const first = daysBetween(firstDay, firstNightOf(clock, index > 0 || stay.firstNight >= clock.day));
      const lastNight = daysBetween(firstDay, dayOf(end, timeZone)) - 1;
      const last = index < stints.length - 1 ? lastNight : Math.max(first, lastNight + Number(isOverdue(stay, now)));
      if (last < Math.max(0, first) || first >= days.length) return;
      const columns = rooms.get(roomId) ?? days.map(() => []);
      rooms.set(roomId, columns);
      for (let column = first; column <= last; column++) columns[column]?.push(stay);
    });
  }
  return rooms;
}

const isSameStays = (a: Stay[], b: Stay[]): boolean =>
  a.length === b.length && a.every((stay, index) => stay === b[index]);

/** `days` follow one another. An archived room shows only where it has a stay. */
export function readTimeline(books: Books, days: Day[], now: Instant): TimelineRow[] {
  const byRoom = staysByRoom(books, days, now);
  const today = dayIn(books, now);
  const rooms = sortedRooms(books).filter((room) => !room.archived || byRoom.has(room.id));
  return rooms.map((room) => {
    const spans: Span[] = [];
    days.forEach((day, column) => {
      const held = byRoom.get(room.id)?.[column]?.sort((a, b) => ascending(a.plannedStart, b.plannedStart)) ?? [];
      // Tonight is free once all of today's guests have left.
      const stays = day === today && !held.some(isActive) ? [] : held;
      const [first] = stays;
      const previous = spans.at(-1);
      if (first && previous && isSameStays(previous.stays, stays)) previous.length++;
      else {
        const guestName = readGuest(books, first?.guestId)?.fullName;
        spans.push({ day, length: 1, stays, guestName, overdue: first !== undefined && isOverdue(first, now) });
      }
    });
    return { room, spans };
  });
}
