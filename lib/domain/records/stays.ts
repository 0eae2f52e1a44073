import { z } from 'zod';
import { amount, day, entry, flag, id, instant, optional, percent, span, stamped, taxTerms } from './fields';
import { RATE_TYPES, firstHoursSchema } from './lodging';

export const stayStatus = z.enum(['reserved', 'checked_in', 'checked_out', 'cancelled', 'no_show']);

/** The time that is billed, already counted, so that no bill depends on today's time zone. */
const periodSchema = z.object({
  plannedStart: instant,
  plannedEnd: instant,
  /** The day that nights and months count from. It is the day before the start for a guest who came after midnight. */
  firstNight: day,
  /** Hours, nights or months. */
  units: z.int().min(1),
  /** The number of the first of them. It moves with the start, so that each night keeps its own price. */
  firstUnit: z.int().default(0),
  /** When each month falls due. */
  monthStarts: z.array(instant).default([]),
});

const stayFields = periodSchema.extend({
  roomId: id,
  /** An hourly walk-in need not give a name. */
  guestId: optional(id),
  channelId: optional(id),
  /** The channel's percentage on the day of booking. */
  commissionPct: optional(percent),
  rateType: z.enum(RATE_TYPES),
  rate: amount,
  firstHours: optional(firstHoursSchema),
  status: stayStatus,
  actualIn: optional(instant),
  actualOut: optional(instant),
  adults: z.int().min(1).default(1),
});

/** A backup shows a stay as it now is, with the booking's own values, where they differ, under `asBooked`. */
const asBooked = (row: unknown): unknown =>
  typeof row === 'object' && row !== null && 'asBooked' in row ? { ...row, ...Object(row.asBooked) } : row;

/** The booking as it was made, at the room's own rate. It is never edited: see `stayChangeSchema`. */
export const bookingSchema = z.preprocess(
  asBooked,
  stamped.extend({ ...stayFields.shape, createdBy: optional(id), createdAt: optional(instant) }),
);

/** With neither a percentage nor shares, it takes its slot's discount away again. */
const roomDiscountSchema = z.object({
  /** Which of the stay's discounts it is. Two desks that each give the next one fill the same slot. */
  slot: z.int(),
  percent: optional(percent),
  /** Where the room is split with a payer: the folio whose part the percentage is of. */
  folioId: optional(id),
  /** An amount, as it was spread over the time booked. */
  shares: optional(z.array(span.extend({ amount }))),
});

const change = entry.extend({
  at: instant,
  /** Sorts a stay's changes. It follows the clock, but is above that of every change that the desk had seen. */
  order: z.int(),
  /** The latest changes that the desk had seen. */
  after: z.array(id),
  reason: optional(z.string().min(1)),
});

/** Each holds one thing, as absolute values. `tax` is for the time that the change brings onto the bill. */
export const stayChangeSchema = z.discriminatedUnion('kind', [
  // Without `realAt`, it undoes a move.
  change.extend({ kind: z.literal('status'), status: stayStatus, realAt: optional(instant), tax: optional(taxTerms) }),
  change.extend({ kind: z.literal('arrival'), realAt: instant }),
  change.extend({ kind: z.literal('departure'), realAt: instant }),
  change.extend({ kind: z.literal('period'), period: periodSchema, tax: optional(taxTerms) }),
  // Without `since`, the guest never was in the room before.
  change.extend({ kind: z.literal('room'), roomId: id, since: optional(instant) }),
  // `listed` marks a room's own price, as opposed to one that was agreed.
  change.extend({ kind: z.literal('price'), rate: amount, from: optional(z.int()), listed: flag }),
  change.extend({ kind: z.literal('firstHours'), firstHours: optional(firstHoursSchema), listed: flag }),
  change.extend({ kind: z.literal('discount'), discount: roomDiscountSchema }),
  // Without `folioId`, the guest pays.
  change.extend({ kind: z.literal('payer'), span, folioId: optional(id) }),
  change.extend({ kind: z.literal('guest'), guestId: id }),
  change.extend({ kind: z.literal('party'), adults: z.int().min(1), companionIds: z.array(id) }),
  change.extend({ kind: z.literal('channel'), channelId: optional(id), commissionPct: optional(percent) }),
  // Where a stay stood on one desk when its books were upgraded, and the stored entries that bill it that far.
  change.extend({
    kind: z.literal('carried'),
    stay: stayFields,
    billed: z.array(span.extend({ chargeId: optional(id), rate: amount, ...taxTerms.shape })),
    discounts: z.array(z.object({ id, targetId: id, amount })),
    entryIds: z.array(id),
  }),
]);

export type Booking = z.output<typeof bookingSchema>;
export type StayPeriod = z.output<typeof periodSchema>;
export type StayStatus = z.output<typeof stayStatus>;
export type RoomDiscount = z.output<typeof roomDiscountSchema>;
export type StayChange = z.output<typeof stayChangeSchema>;
export type ChangeOf<Kind extends StayChange['kind']> = Extract<StayChange, { kind: Kind }>;

type WithoutCommon<Change> = Change extends unknown ? Omit<Change, keyof typeof change.shape> : never;

/** What a change says, without who made it and when. */
export type ChangeDraft = WithoutCommon<StayChange>;

/** The booking with its changes applied. `rate` is the price of its last hour, night or month. */
export interface Stay extends Booking {
  /** The rooms that the guest has moved out of, and when, oldest first. */
  formerRooms: { roomId: string; until: string }[];
  companionIds: string[];
}
