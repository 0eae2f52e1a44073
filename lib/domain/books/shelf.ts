import type { TableName } from '../records/tables';
import type { Instant, Period } from '../time/calendar';

/** The rows of some tables: all of them, or those that one of the other fields picks. */
export interface Want {
  tables: readonly TableName[];
  /** One of a row's `KEYS`. */
  key?: string;
  /** The rows of the stays and folios whose life touches it, and the invoices and shifts dated in it. */
  period?: Period;
  /** The rows written after this commit. */
  afterSeq?: number;
  /** The rows of these parts of the history, by name. */
  parts?: string[];
}

export type Totals = Record<string, number | undefined>;

/** `held` and `noDeposit` are a reservation's, and `ahead` is rent paid before its month. */
export type Standing = 'due' | 'credit' | 'settled' | 'held' | 'ahead' | 'noDeposit';

/** What lists and totals need of a folio that is under way or not settled. */
export interface OpenSum {
  id: string;
  balance: number;
  standing: Standing;
  owedSince?: Instant;
  security: number;
  /** The credit that another folio could use. */
  freeCredit: number;
  guestId?: string;
  payer?: string;
  isRental?: true;
  /** It is a reservation, or a rental under way. */
  isAdvance?: true;
  lastAt: Instant;
}

/** The guests in one part of the history, a line each. */
export interface Directory {
  part: string;
  lines: string;
}

/** The records that are on the disk and not in memory. */
export interface Shelf {
  /** Throws if any of them may be wanted. The store then reads those, and has the question asked again. */
  need(want: Want): void;
  count(table: TableName): number;
  /** A view's totals for each part of them. */
  totals(name: string, tables: readonly TableName[]): Totals[];
  /** These two are worked out when their rows are filed, so a change to what they would say needs a new format. */
  openSums(): OpenSum[];
  directories(): Directory[];
}

export const NO_SHELF: Shelf = {
  need: () => undefined,
  count: () => 0,
  totals: () => [],
  openSums: () => [],
  directories: () => [],
};
