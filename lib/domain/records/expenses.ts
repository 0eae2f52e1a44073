import { z } from 'zod';
import { amount, day, flag, id, instant, optional, stamped, text } from './fields';

export const expenseSchema = stamped.extend({
  date: z.union([day, instant]),
  category: text,
  amount,
  note: text,
  /** Who recorded it, and who last changed it. */
  staffId: optional(id),
  editedBy: optional(id),
  /** Paid in cash from the drawer, during the shift that `shiftId` names if one was open. */
  fromDrawer: flag,
  shiftId: optional(id),
});

export type Expense = z.output<typeof expenseSchema>;
