import type { Books } from '../books/books';
import { groupIndex } from '../books/group-index';
import type { Stay } from '../records/lodging';
import { Refusal } from '../refusals/refusal';
import { ascending, type Instant, type Period } from '../time/calendar';
import { bookedPeriod } from './pricing';

export const isActive = ({ status }: Stay): boolean => status === 'reserved' || status === 'checked_in';

export const isOverdue = (stay: Stay, now: Instant): boolean => stay.status === 'checked_in' && stay.plannedEnd < now;

const activeStaysIn = groupIndex('stays', (stay) => (isActive(stay) ? stay.roomId : undefined));

const staysByActivity = groupIndex('stays', (stay) => (isActive(stay) ? 'active' : undefined));

export const allActiveStays = (books: Books): readonly Stay[] => staysByActivity(books, 'active');

/** A room's checked-in and reserved stays, earliest first. */
export function activeStays(books: Books, roomId: string): Stay[] {
  return [...activeStaysIn(books, roomId)].sort((a, b) => ascending(a.plannedStart, b.plannedStart));
}

/** When an active stay needs its room: a guest who came early, or has not left, is in it regardless of the booking. */
export function occupiedPeriod(stay: Stay, now: Instant): Period {
  if (stay.status !== 'checked_in') return bookedPeriod(stay);
  const arrived = stay.actualIn ?? stay.plannedStart;
  return {
    start: arrived < stay.plannedStart ? arrived : stay.plannedStart,
    end: isOverdue(stay, now) ? now : stay.plannedEnd,
  };
}

const overlaps = (a: Period, b: Period): boolean => a.start < b.end && b.start < a.end;

function findConflict(books: Books, stay: Stay, now: Instant): Stay | undefined {
  const isIn = stay.status === 'checked_in';
  // For a guest who is in, only the time still to come can be in anybody's way.
  const wanted = isIn ? { start: now, end: occupiedPeriod(stay, now).end } : bookedPeriod(stay);
  return activeStays(books, stay.roomId).find(
    (other) =>
      other.id !== stay.id && ((isIn && other.status === 'checked_in') || overlaps(wanted, occupiedPeriod(other, now))),
  );
}

/** Reservations booked over another stay, which only syncing can bring about. */
export function hasClashingBookings(stays: Stay[]): boolean {
  let latestEnd = '';
  return stays.some((stay) => {
    const clashes = stay.plannedStart < latestEnd;
    if (stay.plannedEnd > latestEnd) latestEnd = stay.plannedEnd;
    return clashes;
  });
}

/** The room is taken. The form shows the stay that takes it. */
export class RoomTaken extends Refusal {
  constructor(
    readonly stayId: string,
    guestName: string,
    isIn: boolean,
  ) {
    super(isIn ? 'stays.refused.occupied' : 'stays.refused.overlap', { values: { guest: guestName } });
  }
}

export function checkRoomFree(books: Books, stay: Stay, now: Instant): void {
  const other = findConflict(books, stay, now);
  if (!other) return;
  throw new RoomTaken(other.id, books.get('guests', other.guestId)?.fullName ?? '?', other.status === 'checked_in');
}
