import type { Books } from '../books/books';
import { currentTax, dayIn, propertyOf } from '../books/property';
import { sumOf } from '../money/arithmetic';
import { NEVER } from '../records/fields';
import type { Stay, StayPeriod } from '../records/stays';
import { daysBetween, type Day, type Period } from '../time/calendar';
import { stayHistories } from './history';
import { measure, withDates } from './periods';
import { quotedRuns, totalOfRuns } from './room-price';
import { termsAsBooked, withTax, type Terms } from './terms';

export interface Offer extends Pick<Stay, 'rateType' | 'rate' | 'firstHours'> {
  /** Of a stay that is booked already, whose own prices and discounts then count. */
  id?: string;
  /** Where it is not the day of the start. */
  firstNight?: Day;
}

/** What a room would come to over some dates, with its arithmetic. */
export interface Quote extends Pick<StayPeriod, 'units' | 'firstNight'> {
  days: number;
  /** The first hours are flat: they have one price between them. */
  parts: { units: number; unitPrice: number; isFlat: boolean }[];
  saved: number;
  tax: number;
  total: number;
}

const UNSAVED = { id: '', roomId: '', deviceId: '', updatedAt: NEVER, status: 'reserved', adults: 1 } as const;

function termsOver(books: Books, offer: Offer, dates: Period): Terms {
  const { timeZone } = propertyOf(books);
  const terms = offer.id && stayHistories.get(books, offer.id)?.terms;
  if (!terms)
    return termsAsBooked({ ...UNSAVED, ...offer, ...measure(offer.rateType, dates, timeZone, offer.firstNight) });
  const taxed = withTax(terms, currentTax(books));
  return { ...taxed, stay: { ...terms.stay, ...withDates(terms.stay, dates, timeZone) } };
}

export function quoteFor(books: Books, offer: Offer, dates: Period): Quote {
  const terms = termsOver(books, offer, dates);
  const { units, firstNight, firstHours } = terms.stay;
  const runs = quotedRuns(books, terms);
  const parts: Quote['parts'] = [];
  for (const { qty, unitPrice, isFlat } of runs) {
    const last = parts.at(-1);
    if (last && !last.isFlat && last.unitPrice === unitPrice) last.units += qty;
    else parts.push({ units: isFlat && firstHours ? firstHours.hours : qty, unitPrice, isFlat });
  }
  return {
    units,
    firstNight,
    parts,
    total: totalOfRuns(runs),
    days: Math.max(1, daysBetween(firstNight, dayIn(books, dates.end))),
    saved: sumOf(runs, ({ price, left }) => price.total - left.total),
    tax: sumOf(runs, ({ left }) => left.tax),
  };
}
