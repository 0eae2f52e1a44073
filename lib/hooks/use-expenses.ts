import { deleteExpense, saveExpense } from '@/lib/actions/expenses';
import { expensesWithin } from '@/lib/domain/expenses/expenses';
import type { Expense } from '@/lib/domain/records/expenses';
import type { DayRange } from '@/lib/domain/time/range';
import { useAction } from './use-action';
import { useBooks } from './use-books';

/** Newest first. */
export const useExpenses = (range: DayRange): Expense[] => [...useBooks(expensesWithin, range)].reverse();

export const useSaveExpense = () => useAction(saveExpense);
export const useDeleteExpense = () => useAction(deleteExpense);
