import { z } from 'zod';
import { MAX_AMOUNT } from '../money/arithmetic';
import { amount, id, instant, optional, percent, stamped, text } from './fields';

export const PAYMENT_METHODS = ['cash', 'card', 'transfer', 'other'] as const;

const folioLine = stamped.extend({
  /** The folio that holds the line: the id of a stay, or of a bike rental. */
  stayId: id,
  staffId: optional(id),
});

/** The stay or rental whose change posted the line. The line counts while that record's `lineIds` list it. */
const sourceId = optional(id);

export const chargeSchema = folioLine
  .extend({
    kind: z.enum(['room', 'service', 'extra', 'bike', 'fee', 'discount']),
    description: text,
    qty: z.number().min(0).max(MAX_AMOUNT),
    unitPrice: amount,
    taxRate: percent,
    taxIncluded: z.boolean().default(false),
    date: instant,
    /** On a discount: the charge that it reduces. */
    targetId: optional(id),
    /** On a discount for a shortened stay: the hours, nights or months given back. */
    unitsReturned: optional(z.number().positive()),
    /** On a discount made with a refund: that refund. */
    refundId: optional(id),
    /** The number of the stay's state move that posted the line. */
    move: optional(z.int().min(1)),
    sourceId,
    /** On a line that the app words itself, in place of a description. */
    label: optional(z.enum(['night', 'hour', 'month', 'cancelled', 'no_show', 'refund'])),
  })
  .refine((charge) => charge.qty * charge.unitPrice <= MAX_AMOUNT, { path: ['qty'], error: 'Amount too large' });

export const paymentSchema = folioLine.extend({
  kind: z.enum(['deposit', 'payment', 'refund']),
  method: z.enum(PAYMENT_METHODS),
  amount,
  at: instant,
  note: optional(z.string()),
});

export const voidSchema = folioLine.extend({
  targetId: id,
  /** Empty where the line was undone rather than voided with a typed reason. */
  reason: text,
  at: instant,
  sourceId,
});

export type Charge = z.output<typeof chargeSchema>;
export type Payment = z.output<typeof paymentSchema>;
export type Void = z.output<typeof voidSchema>;
export type PaymentMethod = Payment['method'];
