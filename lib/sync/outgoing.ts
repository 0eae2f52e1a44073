import type { Books, View } from '@/lib/domain/books/books';
import { SYNCED_TABLES, type Row, type TableName } from '@/lib/domain/records/tables';

export type Entry = [table: TableName, row: Row];

type ChangeLog = View<Map<Row, TableName>> & { since: number };

const changeLog = (since: number): ChangeLog => ({
  since,
  tables: SYNCED_TABLES,
  isPartial: true,
  create: () => new Map(),
  update(log, before, after, table) {
    if (before) log.delete(before);
    if (after?.seq !== undefined && after.seq > since) log.set(after, table);
  },
});

// Built by one pass over the rows in memory, on the first sync after launch.
const logs = new WeakMap<Books, ChangeLog>();

/** A log that reaches back to a commit, or further. */
export function changeLogFrom(books: Books, since: number): ChangeLog {
  const known = logs.get(books);
  const log = known && known.since <= since ? known : changeLog(since);
  logs.set(books, log);
  return log;
}

/** The rows written after a commit, but for those of the commit that the peer itself sent. */
export function rowsAfter(books: Books, since: number, except?: number): Entry[] {
  books.need({ tables: SYNCED_TABLES, afterSeq: since });
  return Array.from(books.view(changeLogFrom(books, since)), ([row, table]): Entry => [table, row]).filter(
    ([, { seq = 0 }]) => seq > since && seq !== except,
  );
}
