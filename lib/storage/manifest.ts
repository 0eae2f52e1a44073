import { z } from 'zod';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { isObject, parseChecked, withChecksum } from './json';
import { FORMAT } from './migrations/formats';

const manifestSchema = z.object({
  format: z.int().min(1),
  epoch: z.string(),
  seq: z.int(),
  safetyCopyAt: z.string().optional(),
  tables: z.record(z.string(), z.object({ rows: z.int(), digest: z.string().optional() })),
  /** The shards that hold the rest of the books, and the digest of the file that has their summaries. */
  history: z.object({ names: z.array(z.string()), digest: z.string().optional() }).optional(),
});

/** What the tables of a generation were when they were written. */
export type Manifest = z.output<typeof manifestSchema>;

export type Written = Manifest['tables'];

export function manifestText(manifest: Manifest): string {
  return withChecksum(JSON.stringify(manifest));
}

/** Undefined for one that is missing or damaged. */
export function parseManifest(text: string | undefined): Manifest | undefined {
  const value = parseChecked(text ?? '');
  if (isObject(value) && Number(value.format) > FORMAT) throw new Refusal('data.open.newer');
  return manifestSchema.safeParse(value).data;
}
