import type { Books } from '../books/books';
import { groupIndex } from '../books/group-index';
import { needsReview, readAccount, type Account } from './account';
import { sumOf, priceLine } from '../money/arithmetic';
import { currentTax, propertyOf } from '../books/property';
import type { BikeRental } from '../records/bikes';
import type { Charge } from '../records/ledger';
import type { Stay } from '../records/lodging';
import type { Instant } from '../time/calendar';
import { unitsAtCheckOut, type PriceBasis } from './moves';
import { draftRepricing, roomCharges } from './room-charges';

export interface CheckOutOption {
  units: number;
  /** What the room comes to, after discounts and with tax. */
  roomTotal: number;
  /** The folio as it would stand. */
  account: Account;
}

export interface CheckOutTerms extends Record<PriceBasis, CheckOutOption> {
  /** The time used prices differently from the time booked. */
  differs: boolean;
  /** Undefined when the guest stayed longer: then the desk must choose. */
  suggested: PriceBasis | undefined;
  bikesOut: BikeRental[];
  /** Settled, with nothing to decide or to mention. */
  needsNoPrompt: boolean;
}

const openRentalsOf = groupIndex('bikeRentals', (rental) => (rental.end ? undefined : rental.guestId));

export function checkOutTerms(books: Books, stay: Stay, now: Instant): CheckOutTerms {
  const account = readAccount(books, stay.id);
  const units = unitsAtCheckOut(stay, now, propertyOf(books).timeZone);
  const drafts = draftRepricing(stay, account.folio, { from: units.booked, to: units.used }, currentTax(books));
  const charges = drafts.map((draft, index): Charge => ({
    ...draft,
    id: `draft-${index}`,
    stayId: stay.id,
    date: now,
    updatedAt: now,
    deviceId: '',
  }));
  const option = (basis: PriceBasis, priced: Account): CheckOutOption => ({
    units: units[basis],
    roomTotal: sumOf(roomCharges(priced.folio), ({ left }) => left),
    account: priced,
  });
  const differs = drafts.some((draft) => priceLine(draft).total > 0);
  const bikesOut = [...openRentalsOf(books, stay.guestId)];
  return {
    booked: option('booked', account),
    used: option('used', readAccount(books, stay.id, { charges })),
    differs,
    suggested: differs && units.used > units.booked ? undefined : 'booked',
    bikesOut,
    needsNoPrompt: account.standing === 'settled' && !differs && !needsReview(account) && bikesOut.length === 0,
  };
}
