import type { Books, View } from '../books/books';
import { expensesInMonth } from '../expenses/expenses';
import { guestViews } from '../folio/guest-folios';
import { ledgers } from '../folio/ledger';
import { methodCounts } from '../folio/payment-rules';
import { latestView } from '../folio/recent-charges';
import { directoryView } from '../guests/search';

const FOLIOS_PER_STEP = 20;

const FOR_A_PAYMENT: View<unknown>[] = [methodCounts, ...guestViews, ledgers.view];
const FOR_LATER: View<unknown>[] = [expensesInMonth.view, latestView, directoryView];

/** Builds the indexes that the board does not need, a short step at a time. */
export function* warmUpSteps(books: Books): Generator<void> {
  for (const view of FOR_A_PAYMENT) while (!books.prepare(view)) yield;
  while (!ledgers.refresh(books, FOLIOS_PER_STEP)) yield;
  for (const view of FOR_LATER) while (!books.prepare(view)) yield;
}
