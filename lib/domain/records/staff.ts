import { z } from 'zod';
import { amount, id, instant, optional, stamped, text } from './fields';

export const staffSchema = stamped.extend({
  name: z.string().min(1),
  role: z.enum(['manager', 'desk']),
  pinHash: z.string().min(1),
  active: z.boolean(),
});

export const shiftSchema = stamped.extend({
  staffId: id,
  openedAt: instant,
  closedAt: optional(instant),
  openingCash: amount,
  closingCash: optional(amount),
  note: text,
});

export type Staff = z.output<typeof staffSchema>;
export type Shift = z.output<typeof shiftSchema>;
