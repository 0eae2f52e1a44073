import { z } from 'zod';
import { TABLE_SCHEMAS, type TableName } from '@/lib/domain/records/tables';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { checksum, isObject, parseChecked, withChecksum } from './json';

const STORE_FORMAT = 1;

const manifestSchema = z.object({
  epoch: z.string(),
  seq: z.int(),
  safetyCopyAt: z.string().optional(),
  tables: z.record(z.string(), z.object({ rows: z.int(), digest: z.string().optional(), shape: z.int() })),
});

/** What the tables of a generation were when they were written. */
export type Manifest = z.output<typeof manifestSchema>;

/** Changes when a table gains or loses a field, so that rows written before are read through the schema again. */
export function shapeOf(table: TableName): number {
  const fields = Object.entries<z.ZodType>(TABLE_SCHEMAS[table].shape);
  return checksum(fields.map(([name, field]) => `${name} ${field.def.type}`).join());
}

export function manifestText(manifest: Manifest): string {
  return withChecksum(JSON.stringify({ format: STORE_FORMAT, ...manifest }));
}

/** Undefined for one that is missing or damaged. */
export function parseManifest(text: string | undefined): Manifest | undefined {
  const value = parseChecked(text ?? '');
  if (isObject(value) && Number(value.format) > STORE_FORMAT) throw new Refusal('data.open.newer');
  return manifestSchema.safeParse(value).data;
}
