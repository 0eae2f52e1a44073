import { deleteExpense, saveExpense } from '@/lib/actions/expenses';
import { expensesSeenBy } from '@/lib/domain/expenses/expenses';
import type { Expense } from '@/lib/domain/records/expenses';
import type { DayRange } from '@/lib/domain/time/range';
import { screenOwner, useSignedInStaff } from '@/lib/stores/staff-store';
import { useAction } from './use-action';
import { useBooks } from './use-books';

export const useExpenses = (range: DayRange): Expense[] =>
  useBooks(expensesSeenBy, range, useSignedInStaff(screenOwner));

export const useSaveExpense = () => useAction(saveExpense);
export const useDeleteExpense = () => useAction(deleteExpense);
