import { z } from 'zod';
import { amount, day, instant, stamped, text } from './fields';

export const expenseSchema = stamped.extend({
  date: z.union([day, instant]),
  category: text,
  amount,
  note: text,
  deleted: z.boolean().optional(),
});

export type Expense = z.output<typeof expenseSchema>;
