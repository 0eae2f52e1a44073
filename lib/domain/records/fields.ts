import { z } from 'zod';
import { MAX_AMOUNT } from '../money/arithmetic';

/** The stamp of a row from a backup that gave none. */
export const NEVER = '1970-01-01T00:00:00.000Z';

export const id = z.string().min(1);
export const amount = z.int().min(0).max(MAX_AMOUNT);
export const percent = z.number().min(0).max(100);
export const day = z.iso.date();

/** Of valid instants, only those in UTC with milliseconds have their "Z" where `NEVER` has it. */
const isNormal = (value: string): boolean => value[NEVER.length - 1] === 'Z';

/** Normalised to UTC with milliseconds, so that instants compare and sort as strings. */
export const instant = z.iso
  .datetime({ offset: true })
  .transform((value) => (isNormal(value) ? value : new Date(value).toISOString()));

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

/** A field that is either true or left out. */
export const flag = z.literal(true).optional();

/** Hours, nights or months of a stay by their numbers: from `from` up to, but not including, `to`. */
export const span = z.object({ from: z.int(), to: z.int() });
export type Span = z.output<typeof span>;

export const taxTerms = z.object({ taxRate: percent, taxIncluded: z.boolean() });

/** What every record carries. Saving fills in all but the id. */
export const stamped = z.object({
  id,
  updatedAt: instant.default(NEVER),
  /** What the clock said, where `updatedAt` had to be later to follow the version before. */
  writtenAt: optional(instant),
  deviceId: text,
  /** The commit on this device that last wrote the row. It means nothing on another device. */
  seq: optional(z.int().min(0)),
});

/** What every entry in a folio carries. Entries are only ever added. */
export const entry = stamped.extend({
  /** The folio that holds it: a stay's id, a bike rental's, or that of a row in `folios`. */
  stayId: id,
  staffId: optional(id),
  /** The manager who gave their PIN for it. */
  approvedBy: optional(id),
  /** Shared by entries that stand and fall together, such as the parts of one receipt. */
  groupId: optional(id),
});

export const groupOf = (row: { id: string; groupId?: string }): string => row.groupId ?? row.id;
