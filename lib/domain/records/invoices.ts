import { z } from 'zod';
import { id, instant, optional, stamped, text } from './fields';
import { chargeSchema, paymentSchema } from './ledger';
import { roomSchema } from './lodging';
import { propertySchema } from './property';

/** Copies of all that an invoice shows, so that no later edit changes it. */
const snapshotSchema = z.object({
  business: propertySchema.pick({
    name: true,
    address: true,
    taxId: true,
    logoUri: true,
    currency: true,
    currencyDigits: true,
    timeZone: true,
  }),
  taxLabel: text,
  guestName: optional(z.string()),
  room: optional(roomSchema),
  period: optional(z.object({ start: instant, end: instant })),
  /** Without voided lines. */
  charges: z.array(chargeSchema),
  payments: z.array(paymentSchema),
  standing: z.enum(['due', 'credit', 'settled', 'held']),
  incomplete: z.boolean(),
});

export const invoiceSchema = stamped.extend({
  /** The id of a stay, or of a bike rental. */
  stayId: id,
  number: z.string().min(1),
  /** The count inside the number. */
  sequence: optional(z.int().min(1)),
  issuedAt: instant,
  total: z.int(),
  /** The numbers of the invoices that this one takes the place of. */
  replaces: optional(z.array(z.string())),
  snapshot: optional(snapshotSchema),
  pdfUri: optional(z.string()),
});

export type Invoice = z.output<typeof invoiceSchema>;
export type Snapshot = z.output<typeof snapshotSchema>;
