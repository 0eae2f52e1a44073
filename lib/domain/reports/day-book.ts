import type { Books } from '../books/books';
import { propertyOf } from '../books/property';
import { expensesWithin } from '../expenses/expenses';
import { sumEffects } from '../folio/effects';
import { linesWithin, takingsOf } from '../folio/ledger';
import { isMoney, type MoneyLine } from '../folio/lines';
import { cashOf, type Cash } from '../staff/shifts';
import { periodOfDays, type Instant } from '../time/calendar';
import type { DayRange } from '../time/range';
import { amendmentsWithin, type Amendment } from './amendments';
import { totalsByMethod, type MethodTotal } from './revenue';

/** What an owner asks each evening, for a day or a month. */
export interface DayBook {
  revenue: number;
  billed: number;
  /** Only those that were used. */
  methods: MethodTotal[];
  cash: Cash;
  /** Money that came in, went back or became revenue, newest first. */
  moves: MoneyLine[];
  amendments: Amendment[];
}

export const movesMoney = ({ effect }: MoneyLine): boolean => effect.money !== 0 || effect.revenue !== 0;

export function readDayBook(books: Books, range: DayRange, now: Instant): DayBook {
  const period = periodOfDays(range.first, range.last, propertyOf(books).timeZone);
  const lines = linesWithin(books, period, now);
  const takings = takingsOf(lines);
  const paidOut = expensesWithin(books, range).filter(({ fromDrawer }) => fromDrawer);
  return {
    revenue: takings.total,
    billed: sumEffects(lines).billed,
    methods: totalsByMethod(takings.lines).filter(({ received, refunded }) => received + refunded > 0),
    cash: cashOf(lines, paidOut),
    moves: lines.filter(isMoney).filter(movesMoney).reverse(),
    amendments: amendmentsWithin(books, period),
  };
}
