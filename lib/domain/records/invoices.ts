import { z } from 'zod';
import { id, instant, optional, stamped } from './fields';

export const invoiceSchema = stamped.extend({
  stayId: id,
  number: z.string().min(1),
  issuedAt: instant,
  total: z.int(),
  pdfUri: optional(z.string()),
});

export type Invoice = z.output<typeof invoiceSchema>;
