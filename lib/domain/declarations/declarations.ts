import type { Books } from '../books/books';
import { propertyOf } from '../books/property';
import type { Guest, Stay } from '../records/lodging';
import { checkRange, type DayRange } from '../time/range';
import { ascending, periodOfDays, type Instant } from '../time/calendar';

/** What a business may require of each guest, besides the name. */
export const DECLARATION_FIELDS = ['idType', 'idNumber', 'nationality', 'birthDate', 'phone'] as const;
export type DeclarationField = (typeof DECLARATION_FIELDS)[number];

export const arrivalOf = (stay: Stay): Instant => stay.actualIn ?? stay.plannedStart;

export const departureOf = (stay: Stay): Instant => stay.actualOut ?? stay.plannedEnd;

export interface Declaration {
  /** The stays whose guest was in the house during the range, by arrival. */
  stays: Stay[];
  /** Their guests who lack a required field. */
  gaps: { guest: Guest; missing: DeclarationField[] }[];
  /** A stay or a guest was set aside. */
  incomplete: boolean;
}

export function buildDeclaration(books: Books, range: DayRange, now: Instant): Declaration {
  checkRange(range);
  const { start, end } = periodOfDays(range.first, range.last, propertyOf(books).timeZone);
  const stayedInto = (stay: Stay): boolean =>
    stay.status === 'checked_in' ? now >= start : stay.status === 'checked_out' && departureOf(stay) >= start;
  const stays = books
    .all('stays')
    .filter((stay) => stayedInto(stay) && arrivalOf(stay) < end)
    .sort((a, b) => ascending(arrivalOf(a), arrivalOf(b)));

  const chosen = books.all('declarationSettings')[0]?.requiredFields ?? [];
  const required = DECLARATION_FIELDS.filter((field) => chosen.includes(field));
  const gaps = Array.from(new Set(stays.map(({ guestId }) => guestId)))
    .flatMap((id) => books.get('guests', id) ?? [])
    .map((guest) => ({ guest, missing: required.filter((field) => !guest[field]) }))
    .filter(({ missing }) => missing.length > 0);
  const incomplete = books.all('quarantine').some(({ table }) => table === 'stays' || table === 'guests');
  return { stays, gaps, incomplete };
}
