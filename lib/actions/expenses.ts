import { isMarked } from '@/lib/domain/books/marks';
import { checkAboveZero } from '@/lib/domain/folio/payment-rules';
import type { Expense } from '@/lib/domain/records/expenses';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { shiftOn } from '@/lib/domain/staff/shifts';
import { tidyLine } from '@/lib/domain/text/text';
import { checkManager, mark, type Desk } from './desk';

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
  const fromDrawer = input.fromDrawer || undefined;
  // It stays with the shift that was open when it was first saved.
  const shiftId = fromDrawer && (before?.fromDrawer ? before.shiftId : shiftOn(desk.books, desk.deviceId)?.id);
  return desk.put('expenses', {
    ...input,
    category,
    fromDrawer,
    shiftId,
    staffId: before ? before.staffId : desk.staffId,
  });
}

export function deleteExpense(desk: Desk, id: string): void {
  checkManager(desk);
  mark(desk, 'deleted', desk.need('expenses', id).id);
}
