import { millisecondsInDay } from 'date-fns/constants';
import { LEDGER_TABLES, TABLE_NAMES } from '../records/tables';
import { toInstant, type Instant } from '../time/calendar';
import type { Books, TotalsView } from './books';
import { findProperty } from './property';

const DUE_AFTER_MS = 7 * millisecondsInDay;

/** The last backup that this device made. The first release did not note whose books it held. */
export interface LastCopy {
  at: Instant;
  propertyId?: string;
}

export const newestRecord: TotalsView = {
  name: 'newest',
  combine: Math.max,
  tables: TABLE_NAMES,
  create: () => ({}),
  update(newest, _before, after) {
    if (after) newest.ms = Math.max(newest.ms ?? 0, Date.parse(after.updatedAt));
  },
};

export const isCopyOf = (books: Books, { propertyId }: LastCopy): boolean =>
  propertyId === undefined || propertyId === findProperty(books)?.id;

/** Why to ask for a backup, once there is money in the books: they have none, or have run a week ahead of it. */
export function backupDue(books: Books, last: LastCopy | undefined, now: Instant): 'never' | 'old' | undefined {
  if (LEDGER_TABLES.every((table) => books.count(table) === 0)) return undefined;
  if (!last || !isCopyOf(books, last)) return 'never';
  const since = (moment: Instant): number => Date.parse(moment) - Date.parse(last.at);
  // A backup that was made on a clock set far ahead says nothing of how old it is.
  if (since(now) < -millisecondsInDay) return 'old';
  return since(now) >= DUE_AFTER_MS && since(toInstant(books.view(newestRecord).ms ?? 0)) >= DUE_AFTER_MS
    ? 'old'
    : undefined;
}
