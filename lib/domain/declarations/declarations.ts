import type { Books } from '../books/books';
import { readGuest } from '../books/guests';
import { propertyOf } from '../books/property';
import { hasFeature, type Tier } from '../plans/plans';
import type { Guest } from '../records/lodging';
import type { Stay } from '../records/stays';
import { staysAround } from '../stays/history';
import { stintsOf, type Stint } from '../stays/occupancy';
import { hasArrived } from '../stays/terms';
import { checkRange, type DayRange } from '../time/range';
import { ascending, periodOfDays, type Instant } from '../time/calendar';

/** What a business may require of each guest, besides the name. */
export const DECLARATION_FIELDS = ['idType', 'idNumber', 'nationality', 'birthDate', 'phone'] as const;
export type DeclarationField = (typeof DECLARATION_FIELDS)[number];

function chosenFields(books: Books): DeclarationField[] {
  const chosen = books.all('declarationSettings')[0]?.requiredFields ?? [];
  return DECLARATION_FIELDS.filter((field) => chosen.includes(field));
}

/** None on a plan without declarations. */
export const requiredFields = (books: Books, tier: Tier): DeclarationField[] =>
  hasFeature(tier, 'declarations') ? chosenFields(books) : [];

export const fieldsLacking = (guest: Guest | undefined, required: DeclarationField[]): DeclarationField[] =>
  guest ? required.filter((field) => !guest[field]) : [];

/** The stay's other guests, each once, whatever has been merged or corrected since they were named. */
export function companionsOf(books: Books, { guestId, companionIds }: Stay): Guest[] {
  const byId = new Map(companionIds.flatMap((id) => readGuest(books, id) ?? []).map((guest) => [guest.id, guest]));
  byId.delete(readGuest(books, guestId)?.id ?? '');
  return [...byId.values()];
}

export interface Declaration {
  /** Who was in which room during the range, by arrival: a row for each person, and for each room that they had. */
  rows: (Stint & { stay: Stay; guest: Guest | undefined })[];
  stayCount: number;
  /** The guests who lack a required field. */
  gaps: { guest: Guest; missing: DeclarationField[] }[];
  /** The stays with more adults than names. */
  unnamed: string[];
  /** A stay or a guest was set aside. */
  incomplete: boolean;
}

export function buildDeclaration(books: Books, range: DayRange, now: Instant): Declaration {
  checkRange(range);
  const { start, end } = periodOfDays(range.first, range.last, propertyOf(books).timeZone);
  const rows = staysAround(books, { start, end })
    .filter((stay) => hasArrived(stay) && (stay.actualOut ?? now) >= start)
    .flatMap((stay) => stintsOf(stay, now).map((stint) => ({ ...stint, stay })))
    .filter((row) => row.end >= start && row.start < end)
    .sort((a, b) => ascending(a.start, b.start) || ascending(a.stay.id, b.stay.id))
    .flatMap((row) =>
      [readGuest(books, row.stay.guestId), ...companionsOf(books, row.stay)].map((guest) => ({ ...row, guest })),
    );

  const required = chosenFields(books);
  const gaps = [...new Map(rows.flatMap(({ guest }) => (guest ? [[guest.id, guest] as const] : []))).values()]
    .map((guest) => ({ guest, missing: fieldsLacking(guest, required) }))
    .filter(({ missing }) => missing.length > 0);
  const stays = [...new Set(rows.map(({ stay }) => stay))];
  const unnamed = stays.filter((stay) => stay.adults > (stay.guestId ? 1 : 0) + companionsOf(books, stay).length);
  const incomplete = books.all('quarantine').some(({ table }) => ['stays', 'stayChanges', 'guests'].includes(table));
  return { rows, stayCount: stays.length, gaps, unnamed: unnamed.map(({ id }) => id), incomplete };
}
