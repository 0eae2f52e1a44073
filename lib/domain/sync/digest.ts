import type { TotalsView } from '../books/books';
import { SYNCED_TABLES, contentOf, type Row } from '../records/tables';
import { hashText } from '../text/hash';

/**
 * For each table, the sum of its rows' hashes in 32 bits. Order does not matter, so a commit moves it without
 * reading any other row, and the digests of two parts of a table add up to that of the whole.
 */
export type Digest = Partial<Record<string, number>>;

export const hashOf = (row: object | undefined): number => (row ? hashText(contentOf(row)) : 0);

/** A sum once a row has been added, replaced or removed. */
export const sumAfter = (sum = 0, before: Row | undefined, after: Row | undefined): number =>
  (sum - hashOf(before) + hashOf(after)) | 0;

export const digestView: TotalsView = {
  name: 'digest',
  combine: (one, other) => (one + other) | 0,
  tables: SYNCED_TABLES,
  create: () => ({}),
  update(digest, before, after, table) {
    digest[table] = sumAfter(digest[table], before, after);
  },
};

/** Zero where a table is the same in both. It stays as it is while both gain the same rows. */
export const gapIn = (table: string, one: Digest, other: Digest): number =>
  Math.abs(((one[table] ?? 0) - (other[table] ?? 0)) | 0);
