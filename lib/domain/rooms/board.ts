import type { Books } from '../books/books';
import { readAccount, type Account } from '../folio/account';
import { amountDue } from '../folio/folio';
import { sumOf } from '../money/arithmetic';
import { propertyOf } from '../books/property';
import { withHousekeeping } from '../books/rooms';
import type { Room } from '../records/lodging';
import type { Stay } from '../records/stays';
import { isRoomInDoubt } from '../stays/doubt';
import { allActiveStays } from '../stays/history';
import { activeStays, hasClashingBookings, isOverdue } from '../stays/occupancy';
import { naturalKey } from '../text/text';
import { ascending, dayOf, shiftDay, startOfDay, type Instant } from '../time/calendar';
import { isMissed } from './desk-lists';

export type RoomState = 'occupied' | 'reserved' | 'vacant' | 'dirty' | 'out_of_order';

export interface RoomStatus {
  room: Room;
  state: RoomState;
  /** More than one only after two devices each checked a guest in. */
  occupants: Account[];
  reservations: Stay[];
  /** Those of them whose day has passed. */
  missed: Stay[];
  /** The guest whom the tile shows: the one who is in, or else the one expected by today. */
  featured: Account | undefined;
  overdue: boolean;
  doubleBooked: boolean;
  /** A stay that may hold it was set aside, so it counts as occupied. */
  inDoubt: boolean;
}

/** Every room, archived ones too, in the order of their names. */
export function sortedRooms(books: Books): Room[] {
  return books
    .all('rooms')
    .map((room) => withHousekeeping(books, room))
    .sort((a, b) => ascending(naturalKey(a.name), naturalKey(b.name)));
}

function startOfTomorrow(books: Books, now: Instant): Instant {
  const { timeZone } = propertyOf(books);
  return startOfDay(shiftDay(dayOf(now, timeZone), 1), timeZone);
}

function stateOf(room: Room, isOccupied: boolean, isExpected: boolean): RoomState {
  if (isOccupied) return 'occupied';
  if (room.housekeeping !== 'clean') return room.housekeeping;
  return isExpected ? 'reserved' : 'vacant';
}

export function roomStatus(
  books: Books,
  room: Room,
  now: Instant,
  tomorrow = startOfTomorrow(books, now),
  active = allActiveStays(books),
): RoomStatus {
  const stays = activeStays(books, room.id, active);
  const checkedIn = stays.filter((stay) => stay.status === 'checked_in');
  const reservations = stays.filter((stay) => stay.status === 'reserved');
  const occupants = checkedIn.map((stay) => readAccount(books, stay.id, now));
  const missed = reservations.filter((stay) => isMissed(stay, now, propertyOf(books).timeZone));
  // A guest who is late keeps the room, but hides nobody who is due today.
  const expected =
    reservations.find((stay) => stay.plannedStart < tomorrow && !missed.includes(stay)) ??
    missed.find(({ plannedEnd }) => plannedEnd > now);
  const inDoubt = isRoomInDoubt(books, room.id);
  return {
    room,
    inDoubt,
    state: stateOf(room, occupants.length > 0 || inDoubt, expected !== undefined),
    occupants,
    reservations,
    missed,
    featured: occupants[0] ?? (expected && readAccount(books, expected.id, now)),
    overdue: checkedIn.some((stay) => isOverdue(stay, now)),
    doubleBooked: occupants.length < 2 && hasClashingBookings(stays.filter((stay) => stay.plannedEnd > now)),
  };
}

export interface Board {
  tiles: RoomStatus[];
  /** What the guests who are in owe. */
  dueInHouse: number;
  /** Active stays whose room's row was set aside, which no tile would show. */
  roomless: Account[];
}

export function readBoard(books: Books, now: Instant): Board {
  const tomorrow = startOfTomorrow(books, now);
  const active = allActiveStays(books);
  const tiles = sortedRooms(books)
    .map((room) => roomStatus(books, room, now, tomorrow, active))
    // Another device can archive a room while this one books it.
    .filter((tile) => !tile.room.archived || tile.occupants.length + tile.reservations.length > 0);
  const roomless = active
    .filter((stay) => !books.get('rooms', stay.roomId))
    .map((stay) => readAccount(books, stay.id, now));
  const inHouse = [
    ...tiles.flatMap((tile) => tile.occupants),
    ...roomless.filter(({ stay }) => stay?.status === 'checked_in'),
  ];
  return { tiles, roomless, dueInHouse: sumOf(inHouse, ({ folio }) => amountDue(folio)) };
}
