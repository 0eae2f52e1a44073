import type { Books } from '../books/books';
import { keyIndex } from '../books/group-index';
import { isMarked } from '../books/marks';
import { propertyOf } from '../books/property';
import type { Expense } from '../records/expenses';
import { isManager } from '../staff/roles';
import type { DayRange } from '../time/range';
import { ascending, dayOf, firstOfMonth, shiftDay, shiftMonth } from '../time/calendar';

export const expensesInMonth = keyIndex('expenses', 'month');

/** Oldest first, each dated with a day on the property's calendar, the deleted ones too. */
export function expensesDated(books: Books, { first, last }: DayRange): Expense[] {
  const { timeZone } = propertyOf(books);
  const found: Expense[] = [];
  // A backup may date an expense with an instant, whose day here can be the one before or after its day in UTC.
  const end = shiftDay(last, 1);
  for (let month = firstOfMonth(shiftDay(first, -1)); month <= end; month = shiftMonth(month, 1)) {
    for (const expense of expensesInMonth(books, month)) {
      const date = expense.date.includes('T') ? dayOf(expense.date, timeZone) : expense.date;
      if (date >= first && date <= last) found.push({ ...expense, date });
    }
  }
  return found.sort((a, b) => ascending(a.date, b.date) || ascending(a.updatedAt, b.updatedAt));
}

export const expensesWithin = (books: Books, range: DayRange): Expense[] =>
  expensesDated(books, range).filter(({ id }) => !isMarked(books, 'deleted', id));

/** Desk staff see their own only, since the rest holds wages. Newest first. */
export function expensesSeenBy(books: Books, range: DayRange, staffId: string | undefined): Expense[] {
  const seesAll = isManager(books, staffId);
  return expensesWithin(books, range)
    .filter((expense) => seesAll || (staffId !== undefined && expense.staffId === staffId))
    .reverse();
}
