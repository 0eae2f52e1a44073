import { z } from 'zod';
import { amount, id, instant, optional, stamped, text } from './fields';

export const ROLES = ['desk', 'manager'] as const;

export const staffSchema = stamped.extend({
  name: z.string().min(1),
  role: z.enum(ROLES),
  pinHash: z.string().min(1),
  /** Of a manager's recovery code. */
  recoveryHash: optional(z.string()),
  active: z.boolean(),
});

export const shiftSchema = stamped.extend({
  staffId: id,
  /** The device that the shift was opened on. Each device has a cash drawer of its own. */
  drawerId: optional(id),
  /** Counts the shifts of its drawer. */
  number: optional(z.int()),
  openedAt: instant,
  closedAt: optional(instant),
  closedBy: optional(id),
  openingCash: amount,
  closingCash: optional(amount),
  /** As it stood at closing, so that a later void does not rewrite the handover. */
  expectedCash: optional(z.int()),
  note: text,
});

export type Staff = z.output<typeof staffSchema>;
export type Shift = z.output<typeof shiftSchema>;
