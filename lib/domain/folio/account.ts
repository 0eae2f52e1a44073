import type { Books } from '../books/books';
import { readGuest } from '../books/guests';
import { readRoom } from '../books/rooms';
import type { Standing } from '../books/shelf';
import type { BikeRental } from '../records/bikes';
import type { Guest, Room } from '../records/lodging';
import type { Stay } from '../records/stays';
import { hasGap } from '../stays/changes';
import { readStay, stayHistories } from '../stays/history';
import { quotedRuns, totalOfRuns, type Run } from '../stays/room-price';
import { neverCame } from '../stays/terms';
import type { Instant } from '../time/calendar';
import type { Concern } from './concerns';
import { computeFolio, type Folio } from './folio';
import { ledgerOf } from './ledger';
import { counts, type FolioLine } from './lines';
import { mayHaveLostRows, wasOnAFolio } from './lost';
import { readRental } from './rentals';

export type { Standing };

/** Whose a folio is. Any part can be missing, where its row was set aside as unreadable. */
export interface FolioOwner {
  id: string;
  /** Also on a payer's folio, whose id is not the stay's. */
  stay?: Stay;
  rental?: BikeRental;
  guest?: Guest;
  room?: Room;
  /** The company or agency that owes this folio in the guest's place. */
  payer?: string;
  /** It holds a balance from before the app. */
  isOpening?: boolean;
}

/** A folio together with its owner: what every screen shows a balance from. */
export interface Account extends FolioOwner {
  folio: Folio;
  standing: Standing;
  concerns: Concern[];
  /** One of its entries was set aside, so the balance may be wrong. */
  incomplete: boolean;
  /** More has gone back than came in, as refunds on two devices can bring about. */
  overRefunded: boolean;
  /** Discounts made on two devices together exceed their charge. */
  overDiscounted: boolean;
}

/** Whether any folio's row was set aside, so that totals over folios may be wrong. */
export const totalsIncomplete = (books: Books): boolean => books.all('quarantine').some(wasOnAFolio);

/** What a folio is for. Unlike its owner, that needs no guest, who may be in the history. */
export const stayOrRentalOf = (books: Books, id: string): Pick<FolioOwner, 'stay' | 'rental'> => ({
  stay: readStay(books, books.get('folios', id)?.stayId ?? id),
  rental: readRental(books, id),
});

export function ownerOf(books: Books, id: string): FolioOwner {
  const record = books.get('folios', id);
  const { stay, rental } = stayOrRentalOf(books, id);
  const guest = readGuest(books, (stay ?? rental ?? record)?.guestId);
  return {
    id,
    stay,
    rental,
    guest,
    room: readRoom(books, stay?.roomId),
    payer: record?.payer,
    isOpening: record?.guestId !== undefined,
  };
}

/** Nothing has been billed yet, so money taken is a deposit rather than credit. */
export function holdsDeposit({ stay, rental }: Pick<FolioOwner, 'stay' | 'rental'>): boolean {
  return stay?.status === 'reserved' || (rental !== undefined && rental.end === undefined);
}

export function standingOf(
  owner: Pick<FolioOwner, 'stay' | 'rental'>,
  { balance, toCome }: Pick<Folio, 'balance' | 'toCome'>,
): Standing {
  if (balance === 0) return owner.stay?.status === 'reserved' ? 'noDeposit' : 'settled';
  if (balance > 0) return 'due';
  if (holdsDeposit(owner)) return 'held';
  return toCome > 0 ? 'ahead' : 'credit';
}

const isOverDiscounted = (line: FolioLine): boolean =>
  line.type === 'charge' && line.kind !== 'discount' && counts(line) && line.left.total < 0;

export function readAccount(books: Books, id: string, now: Instant): Account {
  const owner = ownerOf(books, id);
  const { lines, concerns } = ledgerOf(books, id);
  const folio = computeFolio(lines, now);
  const changes = (owner.stay && stayHistories.get(books, owner.stay.id)?.changes) ?? [];
  const incomplete = mayHaveLostRows(books, id, owner.stay, owner.rental) || hasGap(changes);
  return {
    ...owner,
    folio,
    concerns,
    standing: standingOf(owner, folio),
    incomplete,
    // A lost line explains either of these better than a second desk does.
    overRefunded: !incomplete && (folio.refundable < 0 || folio.security < 0),
    overDiscounted: !incomplete && lines.some(isOverDiscounted),
  };
}

export const needsReview = (account: Account): boolean =>
  account.incomplete || account.overRefunded || account.overDiscounted || account.concerns.length > 0;

export function accountExists({ stay, rental, isOpening, folio }: Account): boolean {
  return stay !== undefined || rental !== undefined || isOpening === true || folio.lines.length > 0;
}

/** The folio's part of the whole stay's room, billed or not. */
export function roomRunsOf(books: Books, { id, stay }: FolioOwner): Run[] {
  const terms = stay && !neverCame(stay) && stayHistories.get(books, stay.id)?.terms;
  return terms ? quotedRuns(books, terms).filter(({ folioId }) => folioId === id) : [];
}

/** What the folio will come to if nothing changes. */
export function expectedTotal(books: Books, account: Account): number {
  const room = account.stay?.status === 'reserved' ? totalOfRuns(roomRunsOf(books, account)) : 0;
  return account.folio.billed + account.folio.toCome + room;
}
