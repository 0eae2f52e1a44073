import { z } from 'zod';
import { flag, id, instant, optional, percent, stamped, text } from './fields';
import { chargeSchema } from './ledger';
import { propertySchema } from './property';

export const businessSchema = propertySchema.pick({
  name: true,
  address: true,
  taxId: true,
  logoUri: true,
  currency: true,
  currencyDigits: true,
  timeZone: true,
});

const naming = z.object({
  kind: chargeSchema.shape.kind,
  label: chargeSchema.shape.label,
  description: optional(z.string()),
  /** The hours, nights or months that it is for. */
  units: optional(z.number()),
  /** On rent: when its month starts. */
  month: optional(instant),
});

const invoiceLineSchema = naming.extend({
  /** On a discount: the charge that it reduces. */
  target: optional(naming),
  date: instant,
  qty: z.number(),
  unitPrice: z.int(),
  taxRate: percent,
  taxIncluded: flag,
  /** Below zero on a discount. */
  net: z.int(),
  tax: z.int(),
});

const customerSchema = z.object({
  name: z.string().min(1),
  taxId: optional(z.string()),
  address: optional(z.string()),
});

/** Copies of all that an invoice shows, so that no later edit changes it. Payments are read from the folio. */
const snapshotSchema = z.object({
  business: businessSchema,
  taxLabel: text,
  guestName: optional(z.string()),
  /** Who is billed, where that is not the guest. */
  customer: optional(customerSchema),
  roomName: optional(z.string()),
  period: optional(z.object({ start: instant, end: instant })),
  lines: z.array(invoiceLineSchema),
  incomplete: flag,
});

export const invoiceSchema = stamped.extend({
  /** The folio that it bills. */
  stayId: id,
  number: z.string().min(1),
  /** The count inside the number. */
  sequence: optional(z.int().min(1)),
  issuedAt: instant,
  total: z.int(),
  /** The numbers of the invoices that this one takes the place of. */
  replaces: optional(z.array(z.string())),
  /** Why it replaces them. */
  reason: optional(z.string()),
  snapshot: optional(snapshotSchema),
  pdfUri: optional(z.string()),
});

export type Invoice = z.output<typeof invoiceSchema>;
export type Snapshot = z.output<typeof snapshotSchema>;
export type Customer = z.output<typeof customerSchema>;
export type InvoiceLine = z.output<typeof invoiceLineSchema>;
export type ChargeNaming = z.output<typeof naming>;
