import { createBooks, type Books, type WritableBooks } from '@/lib/domain/books/books';
import { forBatch } from '@/lib/domain/records/batch';
import { SYNCED_TABLES, TABLE_SCHEMAS, contentOf, type Row, type TableName } from '@/lib/domain/records/tables';
import { supersedes } from '@/lib/domain/sync/precedence';
import type { Damage } from '@/lib/storage/damage';
import { checkRow, ofUnknownTable } from '@/lib/storage/salvage';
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

const outranks = (row: Row, held: Row | undefined): boolean => !held || supersedes(row, held);

export const isNews = (books: Books, table: TableName, row: Row): boolean => outranks(row, books.get(table, row.id));

/** Says whether any of the rows was news. */
export function receiveRows({ rows, damage }: Inbox, books: Books, packed: Packed): boolean {
  // Any history that they need is asked for first, so that nothing is noted twice when this runs again.
  const arrived = unpack(packed).map(({ name, candidates }) => {
    const table = SYNCED_TABLES.find((each) => each === name);
    const versions = candidates.map(({ id }) => (table && typeof id === 'string' ? books.get(table, id) : undefined));
    return { name, table, candidates, versions };
  });
  let hasNews = false;
  for (const { name, table, candidates, versions } of arrived) {
    if (!table) {
      damage.push(...candidates.map((candidate) => ofUnknownTable(name, candidate)));
      continue;
    }
    const schema = forBatch(TABLE_SCHEMAS[table], candidates.length);
    const news = candidates.flatMap((candidate, index) => {
      const held = versions[index];
      if (held && contentOf(held) === contentOf(candidate)) return [];
      const row = checkRow(table, candidate, damage, schema);
      return row && outranks(row, held) && outranks(row, rows.held(table, row.id)) ? row : [];
    });
    rows.apply({ put: { [table]: news } });
    hasNews ||= news.length > 0;
  }
  return hasNews;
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
