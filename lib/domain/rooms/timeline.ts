import type { Books, View } from '../books/books';
import { propertyOf } from '../books/property';
import type { Room, Stay } from '../records/lodging';
import { sortedRooms } from './board';
import { allActiveStays, isOverdue, occupiedPeriod } from '../stays/occupancy';
import { ascending, shiftDay, startOfDay, type Day, type Instant, type Period } from '../time/calendar';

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

const pastPeriod = (stay: Stay): Period => ({
  start: stay.actualIn ?? stay.plannedStart,
  end: stay.actualOut ?? stay.plannedEnd,
});

const monthOf = (instant: Instant): number => Number(instant.slice(0, 4)) * 12 + Number(instant.slice(5, 7));

function eachMonth({ start, end }: Period, visit: (month: number) => void): void {
  const first = monthOf(start);
  for (let month = first, last = Math.max(first, monthOf(end)); month <= last; month++) visit(month);
}

/** Each stay that has ended, under every UTC month that it touches. */
export const pastStays: View<Map<number, Stay[]>, 'stays'> = {
  tables: ['stays'],
  create: () => new Map(),
  update(months, before, after) {
    if (before?.status === 'checked_out') {
      eachMonth(pastPeriod(before), (month) =>
        months.set(month, months.get(month)?.filter((stay) => stay !== before) ?? []),
      );
    }
    if (after?.status === 'checked_out') {
      eachMonth(pastPeriod(after), (month) => months.get(month)?.push(after) ?? months.set(month, [after]));
    }
  },
};

/**
 * Each room's stays by day. A stay fills the days whose nights it takes, or its one day if it takes none,
 * so the day of departure is free to book. An overdue guest fills today too.
 */
function staysByRoom(books: Books, days: Day[], now: Instant): Map<string, Stay[][]> {
  const { timeZone } = propertyOf(books);
  const midnights = [...days, ...days.slice(-1).map((day) => shiftDay(day, 1))].map((day) => startOfDay(day, timeZone));
  // From -1, before the first day, to the number of days, after the last.
  const columnOf = (instant: Instant): number => midnights.filter((midnight) => midnight <= instant).length - 1;
  const nearby = new Set(allActiveStays(books));
  eachMonth({ start: midnights[0] ?? now, end: midnights.at(-1) ?? now }, (month) =>
    books
      .view(pastStays)
      .get(month)
      ?.forEach((stay) => nearby.add(stay)),
  );

  const rooms = new Map<string, Stay[][]>();
  for (const stay of nearby) {
    const { start, end } = stay.status === 'checked_out' ? pastPeriod(stay) : occupiedPeriod(stay, now);
    const first = columnOf(start);
    const last = Math.max(first, columnOf(end) - (isOverdue(stay, now) ? 0 : 1));
    if (last < 0 || first >= days.length) continue;
    const columns = rooms.get(stay.roomId) ?? days.map(() => []);
    rooms.set(stay.roomId, columns);
    for (let column = first; column <= last; column++) columns[column]?.push(stay);
  }
  return rooms;
}

const isSameStays = (a: Stay[], b: Stay[]): boolean =>
  a.length === b.length && a.every((stay, index) => stay === b[index]);

/** `days` follow one another. An archived room shows only where it has a stay. */
export function readTimeline(books: Books, days: Day[], now: Instant): TimelineRow[] {
  const byRoom = staysByRoom(books, days, now);
  const rooms = sortedRooms(books).filter((room) => !room.archived || byRoom.has(room.id));
  return rooms.map((room) => {
    const spans: Span[] = [];
    days.forEach((day, column) => {
      const stays = byRoom.get(room.id)?.[column]?.sort((a, b) => ascending(a.plannedStart, b.plannedStart)) ?? [];
      const [first] = stays;
      const previous = spans.at(-1);
      if (first && previous && isSameStays(previous.stays, stays)) previous.length++;
      else {
        const guestName = books.get('guests', first?.guestId)?.fullName;
        spans.push({ day, length: 1, stays, guestName, overdue: first !== undefined && isOverdue(first, now) });
      }
    });
    return { room, spans };
  });
}
