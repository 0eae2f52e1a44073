import { z } from 'zod';
import { amount, day, id, instant, optional, stamped, text } from './fields';

export const HOUSEKEEPING_STATES = ['clean', 'dirty', 'out_of_order'] as const;
export const RATE_TYPES = ['night', 'hour', 'month'] as const;

/** One price for the first hours of an hourly stay, after which the hourly rate applies. */
export const firstHoursSchema = z.object({ hours: z.int().min(1), price: amount });

export const roomSchema = stamped.extend({
  name: z.string().min(1),
  type: text,
  capacity: z.int().min(1),
  rateHour: optional(amount),
  rateNight: optional(amount),
  rateMonth: optional(amount),
  firstHours: optional(firstHoursSchema),
  archived: z.boolean().default(false),
  createdAt: optional(instant),
});

/** Under the room's id, and apart from the room, so that a check-out never overwrites a new rate. */
export const housekeepingSchema = stamped.extend({
  state: z.enum(HOUSEKEEPING_STATES),
  /** The check-out or the move that left it dirty, whose undoing makes it clean again. */
  causeId: optional(id),
});

export const guestSchema = stamped.extend({
  fullName: z.string().min(1),
  idType: text,
  idNumber: text,
  nationality: text,
  phone: optional(z.string()),
  birthDate: optional(day),
  docImageUri: optional(z.string()),
  note: optional(z.string()),
});

export type Housekeeping = (typeof HOUSEKEEPING_STATES)[number];
export type RoomRecord = z.output<typeof roomSchema>;
export type Room = RoomRecord & { housekeeping: Housekeeping };
export type FirstHours = z.output<typeof firstHoursSchema>;
export type Guest = z.output<typeof guestSchema>;
export type RateType = (typeof RATE_TYPES)[number];
