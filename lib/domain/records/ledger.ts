import { z } from 'zod';
import { MAX_AMOUNT } from '../money/arithmetic';
import { amount, entry, flag, id, instant, optional, percent, span, stamped, text } from './fields';

export const PAYMENT_METHODS = ['cash', 'card', 'transfer', 'other'] as const;

const line = entry.extend({
  /** When it was saved, where that is not its date. */
  enteredAt: optional(instant),
  /**
   * What it uses up, which can happen only once. Of two lines that claim the same, the first counts.
   * With an `offset` it claims only its own amount, from that far into a credit, a debt or a deposit.
   */
  claim: optional(z.object({ key: id, offset: optional(z.int().min(0)) })),
});

export const chargeSchema = line
  .extend({
    /** A room's lines are worked out from the stay. Only those of upgraded books are stored. */
    kind: z.enum(['room', 'service', 'extra', 'bike', 'fee', 'discount']),
    description: text,
    qty: z.number().min(0).max(MAX_AMOUNT),
    unitPrice: amount,
    taxRate: percent,
    taxIncluded: z.boolean().default(false),
    date: instant,
    /** On a discount: the charge that it reduces, and how much of it is tax. */
    targetId: optional(id),
    taxPart: optional(amount),
    /** On a discount that bills an earlier one again: that one. Its amount counts the other way. */
    endsId: optional(id),
    /** Added to a reservation: billed on arrival, and dropped if the guest never comes. */
    booked: flag,
    /** On a bike's charge. */
    returnedAt: optional(instant),
    /** On a line that the app words itself, in place of a description. */
    label: optional(z.enum(['night', 'hour', 'month', 'cancelled', 'no_show', 'refund', 'discountEnded'])),
    /** On a stored room line: the time that it stands for. */
    span: optional(span),
    /** Counts only while the stay's `carried` change lists it. */
    carried: flag,
  })
  .refine((charge) => charge.qty * charge.unitPrice <= MAX_AMOUNT, { path: ['qty'], error: 'Amount too large' });

/** Money that changes hands. */
export const paymentSchema = line.extend({
  kind: z.enum(['deposit', 'payment', 'refund', 'security', 'security_return']),
  method: z.enum(PAYMENT_METHODS),
  amount,
  at: instant,
  note: optional(z.string()),
  /** The shift that was open on the device when it was saved. */
  shiftId: optional(id),
  /** Dated before the day that its shift opened, so the opening count already holds it. */
  beforeShift: flag,
  /** How many of the same amount the desk could see on the folio. Two with one count were entered unaware of each other. */
  alikeSeen: optional(z.int().min(0)),
});

/** A change to what is owed or held, with nothing sold and no money changing hands. */
export const adjustmentSchema = line.extend({
  kind: z.enum([
    'security_applied',
    'credit_out',
    'credit_in',
    'write_off',
    'payer_kept',
    'opening_debt',
    'opening_credit',
  ]),
  amount,
  at: instant,
  note: optional(z.string()),
  /** On moved credit: the folio at the other end. */
  otherFolioId: optional(id),
  /** How the money behind it came in, and so how it would go back. */
  method: optional(z.enum(PAYMENT_METHODS)),
});

export const voidSchema = entry.extend({
  /** A line, a change of the stay, or the void that this one takes back. */
  targetId: id,
  cause: z.enum(['mistake', 'corrected', 'undone']),
  reason: optional(z.string().min(1)),
  at: instant,
  /** On the void of a room line that is worked out: the time that it makes free, and the change that billed it. */
  spans: optional(z.array(span)),
  changeId: optional(id),
  /** As on a charge. */
  carried: flag,
});

/** A folio that is neither a stay's nor a rental's: a payer's part of a stay, or a guest's opening balance. */
export const folioSchema = stamped.extend({
  stayId: optional(id),
  payer: optional(z.string().min(1)),
  guestId: optional(id),
});

export type Charge = z.output<typeof chargeSchema>;
export type Payment = z.output<typeof paymentSchema>;
export type Adjustment = z.output<typeof adjustmentSchema>;
export type Void = z.output<typeof voidSchema>;
export type PaymentMethod = Payment['method'];
