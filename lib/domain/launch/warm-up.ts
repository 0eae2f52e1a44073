import type { Books, View } from '../books/books';
import { findProperty, propertyOf } from '../books/property';
import { expensesInMonth } from '../expenses/expenses';
import { computeFolio } from '../folio/folio';
import { guestViews } from '../folio/guest-folios';
import { ledgers } from '../folio/ledger';
import { methodCounts } from '../folio/payment-rules';
import { latestView } from '../folio/recent-charges';
import { directoryView } from '../guests/directory';
import { readDayBook } from '../reports/day-book';
import { readPosition } from '../reports/debts';
import { dayOf, startOfDay, type Instant } from '../time/calendar';
import { dayRange } from '../time/range';

const FOLIOS_PER_STEP = 20;

const FOR_A_PAYMENT: View<unknown>[] = [methodCounts, ...guestViews, ledgers.view];
const FOR_LATER: View<unknown>[] = [expensesInMonth.view, latestView, directoryView];

function* addUpToday(books: Books, now: Instant): Generator<void> {
  const { timeZone } = propertyOf(books);
  const day = dayOf(now, timeZone);
  const today = startOfDay(day, timeZone);
  for (const { lines } of ledgers.open(books)) yield void computeFolio(lines, today);
  yield void readDayBook(books, dayRange(day), today);
  readPosition(books, today);
}

/** Builds the indexes and the sums that the board does not need, a short step at a time. */
export function* warmUpSteps(books: Books, now: Instant): Generator<void> {
  for (const view of FOR_A_PAYMENT) while (!books.prepare(view)) yield;
  while (!ledgers.refresh(books, FOLIOS_PER_STEP)) yield;
  for (const view of FOR_LATER) while (!books.prepare(view)) yield;
  if (findProperty(books)) yield* addUpToday(books, now);
}
