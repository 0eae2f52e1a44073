import { deleteExpense, saveExpense } from '@/lib/actions/expenses';
import { expensesWithin } from '@/lib/domain/expenses';
import type { Expense } from '@/lib/domain/records/expenses';
import type { DayRange } from '@/lib/domain/reports/range';
import { useAction } from './use-action';
import { useBooks } from './use-books';

/** Newest first. */
export const useExpenses = (range: DayRange): Expense[] =>
  useBooks(['expenses', range], (books) => expensesWithin(books, range).reverse());

export const useSaveExpense = () => useAction(saveExpense);
export const useDeleteExpense = () => useAction(deleteExpense);
