import { isMarked } from '@/lib/domain/books/marks';
import { dayIn } from '@/lib/domain/books/property';
import { checkAboveZero } from '@/lib/domain/folio/payment-rules';
import type { Expense } from '@/lib/domain/records/expenses';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { shiftOn } from '@/lib/domain/staff/shifts';
import { tidyLine } from '@/lib/domain/text/text';
import { shiftMonth, type Day } from '@/lib/domain/time/calendar';
import { ask, checkManager, mark, type Desk } from './desk';

/** The shift that was open when it was first saved, unless the cash had left before the day of its opening count. */
function payingShift({ books, deviceId }: Desk, date: Day, before: Expense | undefined): string | undefined {
  if (before?.fromDrawer) return before.shiftId;
  const shift = shiftOn(books, deviceId);
  return shift && date >= dayIn(books, shift.openedAt) ? shift.id : undefined;
}

/** Anybody may record an expense. Changing one could hide it as well as deleting would, so both are a manager's. */
export function saveExpense(
  desk: Desk,
  input: Pick<Expense, 'id' | 'date' | 'category' | 'amount' | 'note'> & { fromDrawer?: boolean },
): Expense {
  const before = desk.books.get('expenses', input.id);
  if (before) checkManager(desk);
  if (isMarked(desk.books, 'deleted', input.id)) throw new Refusal('common.refused.notFound');
  const category = tidyLine(input.category);
  if (!category) throw new Refusal('input.required', { field: 'category' });
  checkAboveZero(input.amount);
  const today = dayIn(desk.books, desk.now);
  if (input.date !== before?.date && (input.date > today || input.date < shiftMonth(today, -12)))
    ask(desk, input.date > today ? 'expenses.ask.future' : 'expenses.ask.old', {
      field: 'date',
      values: { year: input.date.slice(0, 4) },
    });
  const fromDrawer = input.fromDrawer || undefined;
  return desk.put('expenses', {
    ...input,
    category,
    fromDrawer,
    shiftId: fromDrawer && payingShift(desk, input.date, before),
    staffId: before ? before.staffId : desk.staffId,
    editedBy: before && desk.staffId,
  });
}

export function deleteExpense(desk: Desk, id: string): void {
  checkManager(desk);
  mark(desk, 'deleted', desk.need('expenses', id).id);
}
