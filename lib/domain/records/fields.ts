import { z } from 'zod';
import { MAX_AMOUNT } from '../money/arithmetic';

const NEVER = '1970-01-01T00:00:00.000Z';

export const id = z.string().min(1);
export const amount = z.int().min(0).max(MAX_AMOUNT);
export const percent = z.number().min(0).max(100);
export const day = z.iso.date();

/** Normalised to UTC with milliseconds, so that instants compare and sort as strings. */
export const instant = z.iso.datetime({ offset: true }).transform((value) => new Date(value).toISOString());

/** A field that may be left out or null. */
export function optional<Schema extends z.ZodType>(schema: Schema) {
  return schema
    .nullable()
    .transform((value) => value ?? undefined)
    .optional();
}

export const text = z
  .string()
  .nullish()
  .transform((value) => value ?? '');

/** The folio lines that this version of a stay or a rental has posted. */
export const lineIds = optional(z.array(id));

/** What every record carries. Saving fills in all but the id. */
export const stamped = z.object({
  id,
  updatedAt: instant.default(NEVER),
  deviceId: text,
  /** The commit on this device that last wrote the row. It means nothing on another device. */
  seq: optional(z.int().min(0)),
});
