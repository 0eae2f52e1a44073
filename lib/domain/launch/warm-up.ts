import type { Books, View } from '../books/books';
import { expensesInMonth } from '../expenses/expenses';
import { refreshBalances, summariesView } from '../folio/balances';
import { paymentsWithin } from '../folio/ledger';
import { latestView } from '../folio/recent-charges';
import { staysOf } from '../guests/balance';
import { directoryView, searchGuests } from '../guests/search';
import { chargesWithin } from '../reports/billing';
import { pastStays } from '../rooms/timeline';

const FOLIOS_PER_STEP = 50;

const VIEWS: View<unknown>[] = [
  summariesView,
  paymentsWithin.view,
  directoryView,
  staysOf.view,
  latestView,
  pastStays,
  chargesWithin.view,
  expensesInMonth.view,
];

/** Builds the indexes that the board does not need, a short step at a time. */
export function* warmUpSteps(books: Books): Generator<void> {
  for (const view of VIEWS) while (!books.prepare(view)) yield;
  while (!refreshBalances(books, FOLIOS_PER_STEP)) yield;
  searchGuests(books, '');
}
