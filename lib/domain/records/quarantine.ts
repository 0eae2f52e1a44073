import { z } from 'zod';
import { id, instant, optional, stamped } from './fields';

export const quarantineSchema = stamped.extend({
  table: z.string(),
  rawJson: z.string(),
  error: z.string(),
  foundAt: instant,
  /** The folio that lost this row, where that can still be read from it. */
  stayId: optional(id),
});

export type QuarantineRecord = z.output<typeof quarantineSchema>;
