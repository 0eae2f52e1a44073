import { millisecondsInDay } from 'date-fns/constants';
import type { Books } from '../books/books';
import { readGuest } from '../books/guests';
import { openIndex } from '../books/group-index';
import { readRoom } from '../books/rooms';
import { openSums } from '../folio/open-sums';
import { readRental } from '../folio/rentals';
import type { Bike, BikeRental } from '../records/bikes';
import type { Guest, Room } from '../records/lodging';
import type { Stay } from '../records/stays';
import { allActiveStays } from '../stays/history';
import { naturalKey } from '../text/text';
import { ascending, later, type Instant, type Period } from '../time/calendar';

const rentalsByState = openIndex('bikeRentals', (rental) => (rental.end ? undefined : 'open'));

/** Out or booked, oldest first. After a sync, two can name one bike. */
const openRentals = (books: Books): BikeRental[] =>
  rentalsByState(books, 'open')
    .filter(({ id }) => !readRental(books, id)?.end)
    .sort((a, b) => ascending(a.start, b.start));

export const hasStarted = ({ start }: BikeRental, now: Instant): boolean => start <= now;

/** The rental that has a bike for some of a period. One that is out keeps it until it is back, however late. */
export function rentalDuring(
  books: Books,
  wanted: Period & Pick<BikeRental, 'id' | 'bikeId'>,
  now: Instant,
): BikeRental | undefined {
  return openRentals(books).find((other) => {
    if (other.id === wanted.id || other.bikeId !== wanted.bikeId) return false;
    const areBothOut = hasStarted(other, now) && wanted.start <= now;
    return areBothOut || (other.start < wanted.end && wanted.start < later(other.plannedEnd ?? now, now));
  });
}

/** Each started 24 hours, and at least one. */
export const rentalDays = ({ start, end }: Period): number =>
  Math.max(1, Math.ceil((Date.parse(end) - Date.parse(start)) / millisecondsInDay));

/** It follows from the rentals, so that no edit of the bike on another device can make it wrong. */
function bikeStatus(bike: Bike, out: BikeRental[]): Bike['status'] {
  if (out.some(({ bikeId }) => bikeId === bike.id)) return 'rented';
  return bike.status === 'maintenance' ? 'maintenance' : 'available';
}

export interface Fleet {
  bikes: Bike[];
  out: BikeRental[];
  /** Those that start later. */
  booked: BikeRental[];
  /** Returned, with money still due or still to hand back. */
  unsettledIds: string[];
}

export function readFleet(books: Books, now: Instant): Fleet {
  const rentals = openRentals(books);
  const out = rentals.filter((rental) => hasStarted(rental, now));
  return {
    bikes: books
      .all('bikes')
      .map((bike) => ({ ...bike, status: bikeStatus(bike, out) }))
      .sort((a, b) => ascending(naturalKey(a.plate), naturalKey(b.plate))),
    out,
    booked: rentals.filter((rental) => !hasStarted(rental, now)),
    unsettledIds: openSums(books, now)
      .filter(({ isRental, isAdvance }) => isRental && !isAdvance)
      .map(({ id }) => id)
      .reverse(),
  };
}

export interface InHouseStay {
  stay: Stay;
  guest: Guest;
  room: Room | undefined;
}

export function inHouseStays(books: Books): InHouseStay[] {
  return allActiveStays(books).flatMap((stay) => {
    const guest = readGuest(books, stay.guestId);
    return guest && stay.status === 'checked_in' ? [{ stay, guest, room: readRoom(books, stay.roomId) }] : [];
  });
}
