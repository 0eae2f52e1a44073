import type { z } from 'zod';
import { TABLE_SCHEMAS, type TableName, type Tables } from '@/lib/domain/records/tables';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { keepsEveryBalance } from './format-1/balances';
import { FORMAT_1_SCHEMAS, type OldTables } from './format-1/schemas';
import { toFormat2 } from './format-1/upgrade';

/** Of the store and of backups alike. Raise it, with a migration, whenever a stored row would be read differently. */
export const FORMAT = 2;

export type Schemas = Record<TableName, z.ZodType<{ id: string }>>;

/** Rows by table, in whichever format they were read. */
type AnyTables = Partial<Record<TableName, unknown[]>>;

/** From one format to the next. The same tables always give the same result, so desks that upgrade apart agree. */
interface Migration {
  /** Of the tables that the next format changed. */
  schemas: Partial<Schemas>;
  /** The tables that the next format added. */
  added: TableName[];
  upgrade(tables: AnyTables): AnyTables;
  keepsEveryBalance(before: AnyTables, after: AnyTables): boolean;
}

// Functions, so that a launch with nothing to upgrade evaluates none of it.
const MIGRATIONS: Record<number, () => Migration> = {
  1: () => ({
    schemas: FORMAT_1_SCHEMAS,
    added: ['housekeeping', 'stayChanges', 'folios', 'adjustments', 'marks'],
    upgrade: (tables) => toFormat2(tables as OldTables),
    keepsEveryBalance: (before, after) => keepsEveryBalance(before as OldTables, after as Tables),
  }),
};

export const schemasOf = (format: number): Schemas =>
  format < FORMAT ? { ...schemasOf(format + 1), ...MIGRATIONS[format]?.().schemas } : TABLE_SCHEMAS;

export const hasTable = (format: number, table: TableName): boolean =>
  format >= FORMAT || (!MIGRATIONS[format]?.().added.includes(table) && hasTable(format + 1, table));

interface UpgradeOptions {
  to?: number;
  /** For a rescue, which saves whatever can be read. */
  unchecked?: boolean;
}

/** Refuses rather than change any balance. */
export function upgrade(tables: Tables, from: number, { to = FORMAT, unchecked }: UpgradeOptions = {}): Tables {
  const migration = from < to ? MIGRATIONS[from]?.() : undefined;
  if (!migration) return tables;
  const next = migration.upgrade(tables);
  if (!unchecked && !migration.keepsEveryBalance(tables, next)) throw new Refusal('data.open.upgrade');
  return upgrade(next as Tables, from + 1, { to, unchecked });
}
