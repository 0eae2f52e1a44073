import type { Books } from '../books/books';
import { readGuest } from '../books/guests';
import type { Stay } from '../records/stays';
import { Refusal } from '../refusals/refusal';
import { ascending, earlier, later, type Instant, type Period } from '../time/calendar';
import { isRoomInDoubt } from './doubt';
import { allActiveStays } from './history';
import { realPeriod } from './periods';

export const wrongStatus = ({ status }: Stay): Refusal => new Refusal(`stays.refused.status.${status}`);

export const isOverdue = (stay: Stay, now: Instant): boolean => stay.status === 'checked_in' && stay.plannedEnd < now;

/** A room's checked-in and reserved stays, earliest first. */
export function activeStays(books: Books, roomId: string, all = allActiveStays(books)): Stay[] {
  return all.filter((stay) => stay.roomId === roomId).sort((a, b) => ascending(a.plannedStart, b.plannedStart));
}

/** When a stay needs a room. A guest who has not left is in it regardless of the booking. */
function occupiedPeriod(stay: Stay, now: Instant): Period {
  const { start, end } = realPeriod(stay);
  return { start, end: isOverdue(stay, now) ? later(start, now) : end };
}

export interface Stint extends Period {
  roomId: string;
}

/** The rooms of a stay, each with its time, oldest first. */
export function stintsOf(stay: Stay, now: Instant): Stint[] {
  const whole = occupiedPeriod(stay, now);
  let end = whole.start;
  return [...stay.formerRooms, { roomId: stay.roomId, until: whole.end }].map(({ roomId, until }) => {
    const start = end;
    end = later(start, earlier(until, whole.end));
    return { roomId, start, end };
  });
}

const overlaps = (a: Period, b: Period): boolean => a.start < b.end && b.start < a.end;

function findConflict(books: Books, stay: Stay, now: Instant, isGoingBack: boolean): Stay | undefined {
  const isIn = stay.status === 'checked_in';
  const { start, end } = occupiedPeriod(stay, now);
  // For a guest who is in, only the time still to come can be in anybody's way.
  const wanted = { start: isIn || isGoingBack ? later(start, now) : start, end };
  const wantsTime = !isGoingBack || end > now;
  return activeStays(books, stay.roomId).find(
    (other) =>
      other.id !== stay.id &&
      ((isIn && other.status === 'checked_in') || (wantsTime && overlaps(wanted, occupiedPeriod(other, now)))),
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
    guest: string | undefined,
    isIn: boolean,
  ) {
    const cause = isIn ? 'occupied' : 'overlap';
    super(`stays.refused.${guest ? cause : 'taken'}`, { values: { guest: guest ?? '' } });
  }
}

/** A stay that is `goingBack` to how it was, by an undo, is refused only where another has since taken the room. */
export function checkRoomFree(books: Books, stay: Stay, now: Instant, { goingBack = false } = {}): void {
  if (isRoomInDoubt(books, stay.roomId, stay.id)) throw new Refusal('data.review.roomInDoubt');
  const other = findConflict(books, stay, now, goingBack);
  if (!other) return;
  throw new RoomTaken(other.id, readGuest(books, other.guestId)?.fullName, other.status === 'checked_in');
}
