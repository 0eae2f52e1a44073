import { z } from 'zod';
import { amount, day, id, instant, lineIds, optional, percent, stamped, text } from './fields';

export const HOUSEKEEPING_STATES = ['clean', 'dirty', 'out_of_order'] as const;
export const RATE_TYPES = ['night', 'hour', 'month'] as const;
const STAY_STATUSES = ['reserved', 'checked_in', 'checked_out', 'cancelled', 'no_show'] as const;

export const roomSchema = stamped.extend({
  name: z.string().min(1),
  type: text,
  capacity: z.int().min(1),
  rateHour: optional(amount),
  rateNight: optional(amount),
  rateMonth: optional(amount),
  housekeeping: z.enum(HOUSEKEEPING_STATES),
  archived: z.boolean().default(false),
  createdAt: optional(instant),
});

export const guestSchema = stamped.extend({
  fullName: z.string().min(1),
  idType: text,
  idNumber: text,
  nationality: text,
  phone: optional(z.string()),
  birthDate: optional(day),
  docImageUri: optional(z.string()),
  /** Keeps an edit on another device from bringing a removed picture back. */
  documentsRemoved: optional(z.int().min(0)),
  note: optional(z.string()),
});

export const staySchema = stamped.extend({
  roomId: id,
  guestId: id,
  channelId: optional(id),
  /** The channel's percentage on the day of booking. */
  commissionPct: optional(percent),
  rateType: z.enum(RATE_TYPES),
  rate: amount,
  plannedStart: instant,
  plannedEnd: instant,
  actualIn: optional(instant),
  actualOut: optional(instant),
  status: z.enum(STAY_STATUSES),
  /** How many state moves the stay has made, undoing included. Sync uses it to tell a move from an edit. */
  moves: optional(z.int().min(0)),
  /** How many of those were check-outs. */
  checkOuts: optional(z.int().min(0)),
  lineIds,
  adults: z.int().min(1).default(1),
  createdBy: optional(id),
});

export type Room = z.output<typeof roomSchema>;
export type Guest = z.output<typeof guestSchema>;
export type Stay = z.output<typeof staySchema>;
export type Housekeeping = Room['housekeeping'];
export type RateType = Stay['rateType'];
export type StayStatus = Stay['status'];
