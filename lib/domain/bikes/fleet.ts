import { millisecondsInDay } from 'date-fns/constants';
import type { Books } from '../books/books';
import { groupIndex } from '../books/group-index';
import { openBalances } from '../folio/balances';
import type { Bike, BikeRental } from '../records/bikes';
import type { Guest, Room, Stay } from '../records/lodging';
import { allActiveStays } from '../stays/occupancy';
import { naturalKey } from '../text/text';
import { ascending, type Period } from '../time/calendar';

const openRentalsOf = groupIndex('bikeRentals', (rental) => (rental.end ? undefined : rental.bikeId));
const rentalsByState = groupIndex('bikeRentals', (rental) => (rental.end ? undefined : 'open'));

/** Each started 24 hours, and at least one. */
export const rentalDays = ({ start, end }: Period): number =>
  Math.max(1, Math.ceil((Date.parse(end) - Date.parse(start)) / millisecondsInDay));

/** It follows from the rentals, so that no edit of the bike on another device can make it wrong. */
export function bikeStatus(books: Books, bike: Bike): Bike['status'] {
  if (openRentalsOf(books, bike.id).length > 0) return 'rented';
  return bike.status === 'maintenance' ? 'maintenance' : 'available';
}

export interface Fleet {
  bikes: Bike[];
  /** Oldest first. After a sync, two can name one bike. */
  out: BikeRental[];
  /** Returned, with money still due or still to hand back. */
  unsettledIds: string[];
}

export function readFleet(books: Books): Fleet {
  const { due, credit } = openBalances(books);
  return {
    bikes: books
      .all('bikes')
      .map((bike) => ({ ...bike, status: bikeStatus(books, bike) }))
      .sort((a, b) => ascending(naturalKey(a.plate), naturalKey(b.plate))),
    out: [...rentalsByState(books, 'open')].sort((a, b) => ascending(a.start, b.start)),
    unsettledIds: [...due.folios, ...credit.folios]
      .map(({ id }) => id)
      .filter((id) => books.get('bikeRentals', id)?.end),
  };
}

export interface InHouseStay {
  stay: Stay;
  guest: Guest;
  room: Room | undefined;
}

export function inHouseStays(books: Books): InHouseStay[] {
  return allActiveStays(books).flatMap((stay) => {
    const guest = books.get('guests', stay.guestId);
    return guest && stay.status === 'checked_in' ? [{ stay, guest, room: books.get('rooms', stay.roomId) }] : [];
  });
}
