import type { Books, View } from '../books/books';
import { expensesInMonth } from '../expenses/expenses';
import { ledgers } from '../folio/ledger';
import { methodCounts } from '../folio/payment-rules';
import { latestView } from '../folio/recent-charges';
import { bookingsOf } from '../guests/balance';
import { directoryView } from '../guests/search';

const FOLIOS_PER_STEP = 50;

const VIEWS: View<unknown>[] = [
  methodCounts,
  ledgers.view,
  directoryView,
  bookingsOf.view,
  latestView,
  expensesInMonth.view,
];

/** Builds the indexes that the board does not need, a short step at a time. */
export function* warmUpSteps(books: Books): Generator<void> {
  for (const view of VIEWS) while (!books.prepare(view)) yield;
  while (!ledgers.refresh(books, FOLIOS_PER_STEP)) yield;
}
