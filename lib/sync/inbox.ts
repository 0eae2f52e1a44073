import { createBooks, type Books, type WritableBooks } from '@/lib/domain/books/books';
import { SYNCED_TABLES, contentOf, type Row, type TableName } from '@/lib/domain/records/tables';
import { supersedes } from '@/lib/domain/sync/precedence';
import { UNKNOWN_TABLE, isTableName, type Damage } from '@/lib/storage/damage';
import { checkRow, rawText } from '@/lib/storage/salvage';
import type { Packed } from './messages';
import { unpack } from './packing';
import { eachInSlices } from './slices';

/** What a peer has sent that is news. Nothing is written, or shown, until all of it has come. */
export interface Inbox {
  /** The books that it came from and is meant for. After a restore on either side it is of no use. */
  epochs: string;
  rows: WritableBooks;
  damage: Damage[];
}

export const createInbox = (epochs: string): Inbox => ({ epochs, rows: createBooks(), damage: [] });

export function isNews(books: Books, table: TableName, row: Row): boolean {
  const held = books.get(table, row.id);
  return !held || supersedes(row, held);
}

/** Says whether any of the rows was news. */
export function receiveRows({ rows, damage }: Inbox, books: Books, packed: Packed): boolean {
  const put: Record<string, Row[]> = {};
  const arrived = [...unpack(packed)];
  // Any history that they need is asked for first, so that nothing is noted twice when this runs again.
  for (const [name, { id }] of arrived) if (isTableName(name)) books.get(name, String(id));
  for (const [name, candidate] of arrived) {
    const table = SYNCED_TABLES.find((each) => each === name);
    if (!table) {
      damage.push({ table: UNKNOWN_TABLE, raw: rawText(candidate), reason: 'unknown', detail: name });
      continue;
    }
    const held = books.get(table, String(candidate.id));
    if (held && contentOf(held) === contentOf(candidate)) continue;
    const row = checkRow(table, candidate, damage);
    if (row && isNews(books, table, row) && isNews(rows, table, row)) (put[table] ??= []).push(row);
  }
  rows.apply({ put });
  return Object.keys(put).length > 0;
}

/** Visits each row of a table that is still news, with the version that it would replace. */
export function eachNews(
  { rows }: Inbox,
  books: Books,
  table: TableName,
  visit: (held: Row | undefined, row: Row) => void,
): Promise<void> {
  return eachInSlices(rows.all(table), (row) => isNews(books, table, row) && visit(books.get(table, row.id), row));
}
