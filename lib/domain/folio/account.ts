import { latestRow, type Books } from '../books/books';
import { groupIndex } from '../books/group-index';
import type { BikeRental } from '../records/bikes';
import type { Guest, Room, Stay } from '../records/lodging';
import { LEDGER_TABLES, TABLE_NAMES, type Tables } from '../records/tables';
import { computeFolio, liveCharges, type Folio } from './folio';
import { folioRows } from './ledger';

export type Standing = 'due' | 'credit' | 'settled' | 'held';

/** Whose a folio is. Any part can be missing, where its row was set aside as unreadable. */
export interface FolioOwner {
  id: string;
  stay?: Stay;
  rental?: BikeRental;
  guest?: Guest;
  room?: Room;
}

/** A folio together with its owner: what every screen shows a balance from. */
export interface Account extends FolioOwner {
  folio: Folio;
  standing: Standing;
  /** One of its lines was set aside, so the balance may be wrong. */
  incomplete: boolean;
  /** Refunds made on two devices together exceed what was received. */
  overRefunded: boolean;
  /** Discounts made on two devices together exceed their charge. */
  overDiscounted: boolean;
}

const UNKNOWN_FOLIO = '';
const OTHER_TABLES: string[] = TABLE_NAMES.filter((table) => !LEDGER_TABLES.some((ledger) => ledger === table));

// A row whose table cannot be told may have been a folio line too.
const lostLines = groupIndex('quarantine', ({ table, stayId }) =>
  OTHER_TABLES.includes(table) ? undefined : (stayId ?? UNKNOWN_FOLIO),
);

/** Whether any folio line was set aside, so that totals over folios may be wrong. */
export function totalsIncomplete(books: Books): boolean {
  return books.all('quarantine').some(({ table }) => !OTHER_TABLES.includes(table));
}

export function ownerOf(books: Books, id: string, pending: Tables = {}): FolioOwner {
  const stay = latestRow(books, pending, 'stays', id);
  const rental = latestRow(books, pending, 'bikeRentals', id);
  const guest = latestRow(books, pending, 'guests', (stay ?? rental)?.guestId);
  return { id, stay, rental, guest, room: latestRow(books, pending, 'rooms', stay?.roomId) };
}

/** Nothing has been billed yet, so money taken is a deposit rather than credit. */
export function holdsDeposit({ stay, rental }: Pick<FolioOwner, 'stay' | 'rental'>): boolean {
  return stay?.status === 'reserved' || (rental !== undefined && rental.end === undefined);
}

export function standingOf(owner: Pick<FolioOwner, 'stay' | 'rental'>, balance: number): Standing {
  if (balance === 0) return 'settled';
  if (balance > 0) return 'due';
  return holdsDeposit(owner) ? 'held' : 'credit';
}

export function readAccount(books: Books, id: string, pending?: Tables): Account {
  const owner = ownerOf(books, id, pending);
  const folio = computeFolio(folioRows(books, id, pending));
  return {
    ...owner,
    folio,
    standing: standingOf(owner, folio.balance),
    incomplete: lostLines(books, id).length > 0,
    overRefunded: folio.refunded > folio.received,
    overDiscounted: liveCharges(folio).some(({ left }) => left < 0),
  };
}

export const needsReview = (account: Account): boolean =>
  account.incomplete || account.overRefunded || account.overDiscounted;

export function accountExists({ stay, rental, folio }: Account): boolean {
  return stay !== undefined || rental !== undefined || folio.lines.length > 0;
}
