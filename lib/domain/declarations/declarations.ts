import type { Books } from '../books/books';
import { propertyOf } from '../books/property';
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

export interface Declaration {
  /** Who was in which room during the range, by arrival. A guest who moved has a row for each room. */
  rows: (Stint & { stay: Stay })[];
  /** Their guests who lack a required field. */
  gaps: { guest: Guest; missing: DeclarationField[] }[];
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
    .sort((a, b) => ascending(a.start, b.start) || ascending(a.stay.id, b.stay.id));

  const chosen = books.all('declarationSettings')[0]?.requiredFields ?? [];
  const required = DECLARATION_FIELDS.filter((field) => chosen.includes(field));
  const gaps = Array.from(new Set(rows.map(({ stay }) => stay.guestId)))
    .flatMap((id) => books.get('guests', id) ?? [])
    .map((guest) => ({ guest, missing: required.filter((field) => !guest[field]) }))
    .filter(({ missing }) => missing.length > 0);
  const incomplete = books.all('quarantine').some(({ table }) => ['stays', 'stayChanges', 'guests'].includes(table));
  return { rows, gaps, incomplete };
}
