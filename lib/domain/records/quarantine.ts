import { z } from 'zod';
import { id, instant, optional, stamped } from './fields';

export const quarantineSchema = stamped.extend({
  table: z.string(),
  rawJson: z.string(),
  error: z.string(),
  foundAt: instant,
  /** The folio that lost this row, where that is known. */
  stayId: optional(id),
  /** The id that the row was saved with, where that is known. */
  rowId: optional(id),
  /** The room that its stay held, or that it asked for. */
  roomId: optional(id),
});

export type QuarantineRecord = z.output<typeof quarantineSchema>;

/** The first value of a field that can still be read from a damaged row, as text. */
export function fieldIn(rawJson: string, field: string): string | undefined {
  const whole = new RegExp(`"${field}"\\s*:\\s*"([^"]+)"\\s*[,}]`);
  // A number, or text whose quotes or colon are damaged.
  const loose = new RegExp(`"${field}[^\\w\\u00c0-\\uffff+,-]{1,4}([\\w\\u00c0-\\uffff+-][^",}]*)`);
  return (whole.exec(rawJson) ?? loose.exec(rawJson))?.[1];
}
