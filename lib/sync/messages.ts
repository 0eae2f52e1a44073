import { z } from 'zod';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { parseJson } from '@/lib/storage/json';

/** Rises when a message or a record changes shape, since an older app would drop the fields that it doesn't know. */
export const PROTOCOL_VERSION = 2;

/** In bytes: a message from a device that has yet to prove itself, and any later one. */
export const LIMITS = { stranger: 1000, peer: 16_000_000 };

/** The only message in the clear. Every version has to keep its first three fields. */
export const greetingSchema = z.object({
  version: z.int(),
  deviceId: z.string().regex(/^[\w-]{1,64}$/),
  name: z.string().max(100),
  pairing: z.boolean().optional(),
  /** A public key for this connection alone. A search sends none, nor does a device that refuses. */
  key: z.string().optional(),
});

/** The first sealed message, which proves the secret. */
export const helloSchema = z.object({
  /** The sender's clock, in milliseconds. */
  now: z.int(),
  /** From a caller: nobody asked for this sync. */
  isAutomatic: z.boolean().optional(),
  /** From the device that answers: it syncs only when somebody asks. */
  declines: z.boolean().optional(),
});

export const introSchema = z.object({
  /** Absent on a fresh device. */
  property: z.object({ id: z.string(), currency: z.string(), currencyDigits: z.int() }).optional(),
  epoch: z.string(),
  hasCheckpoint: z.boolean(),
});

// Not item by item, since each row is validated once it is unpacked.
const list = z.custom<unknown[]>(Array.isArray);
const lists = z.custom<unknown[][]>((rows) => Array.isArray(rows) && rows.every(Array.isArray));

const packedSchema = z.object({
  values: list,
  /** A row has, for each of the fields, the place of its value. */
  tables: z.array(z.object({ name: z.string(), fields: z.array(z.string()), rows: lists })),
});

export const rowsSchema = z.object({ rows: packedSchema, isLast: z.boolean() });
export const digestSchema = z.object({ sums: z.record(z.string(), z.int().optional()), futileGap: z.int().optional() });
export const bucketsSchema = z.array(z.int());
export const wantedSchema = z.object({ pictures: z.array(z.string()) });
export const pictureSchema = z.object({ data: z.string().nullable() });
export const doneSchema = z.object({ merged: z.int() });

export type Greeting = z.output<typeof greetingSchema>;
export type Intro = z.output<typeof introSchema>;
export type Packed = z.output<typeof packedSchema>;

export const encode = (message: unknown): Uint8Array => new TextEncoder().encode(JSON.stringify(message));

export function decode<Message>(schema: z.ZodType<Message>, bytes: Uint8Array): Message {
  const { success, data } = schema.safeParse(parseJson(new TextDecoder().decode(bytes)));
  if (!success) throw new Refusal('sync.failed.malformed');
  return data;
}
