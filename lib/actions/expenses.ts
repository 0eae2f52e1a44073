import { checkAboveZero } from '@/lib/domain/folio/payment-rules';
import type { Expense } from '@/lib/domain/records/expenses';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { tidyLine } from '@/lib/domain/text/text';
import { checkManager, type Desk } from './desk';

/** Anybody may record an expense. Changing one could hide it as well as deleting would, so both are a manager's. */
export function saveExpense(desk: Desk, input: Pick<Expense, 'id' | 'date' | 'category' | 'amount' | 'note'>): Expense {
  const before = desk.books.get('expenses', input.id);
  if (before) checkManager(desk);
  if (before?.deleted) throw new Refusal('common.refused.notFound');
  const category = tidyLine(input.category);
  if (!category) throw new Refusal('input.required', { field: 'category' });
  checkAboveZero(input.amount);
  return desk.put('expenses', { ...input, category });
}

export function deleteExpense(desk: Desk, id: string): void {
  checkManager(desk);
  desk.put('expenses', { ...desk.need('expenses', id), deleted: true });
}
