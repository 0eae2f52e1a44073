import type { TableName } from '../records/tables';
import type { Period } from '../time/calendar';

/** The rows of some tables: all of them, or those that one of the other fields picks. */
export interface Want {
  tables: readonly TableName[];
  /** One of a row's `KEYS`. */
  key?: string;
  /** The rows of the stays and folios whose life touches it, and the invoices and shifts dated in it. */
  period?: Period;
  /** The rows written after this commit. */
  afterSeq?: number;
}

export type Totals = Record<string, number | undefined>;

/** The records that are on the disk and not in memory. */
export interface Shelf {
  /** Throws if any of them may be wanted. The store then reads those, and has the question asked again. */
  need(want: Want): void;
  count(table: TableName): number;
  /** A view's totals for each part of them. */
  totals(name: string, tables: readonly TableName[]): Totals[];
}

export const NO_SHELF: Shelf = { need: () => undefined, count: () => 0, totals: () => [] };
