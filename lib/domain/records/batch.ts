import { z } from 'zod';

/** Compiling a schema costs about as much as reading this many rows with it. */
const WORTH_COMPILING = 100;

const compiled = new Map<z.ZodType, z.ZodType>();

/**
 * The schema to read this many rows with. Compiled, it gives the same rows and errors four times as fast without a JIT.
 * Where the engine can't compile, zod hands it back as it is.
 */
export function forBatch<Schema extends z.ZodType>(schema: Schema, rows: number): Schema {
  if (rows >= WORTH_COMPILING && !compiled.has(schema)) compiled.set(schema, z.compile(schema));
  return (compiled.get(schema) ?? schema) as Schema;
}
