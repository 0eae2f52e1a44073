import type { Books, View } from '@/lib/domain/books/books';
import { TABLE_NAMES, type Row, type TableName } from '@/lib/domain/records/tables';
import type { Checkpoint } from './station';

export type Entry = [table: TableName, row: Row];

/** What a device has set aside stays on it. */
export const SYNCED_TABLES = TABLE_NAMES.filter((table) => table !== 'quarantine');

type ChangeLog = View<Map<Row, TableName>> & { since: number };

const changeLog = (since: number): ChangeLog => ({
  since,
  tables: SYNCED_TABLES,
  create: () => new Map(),
  update(log, before, after, table) {
    if (before) log.delete(before);
    if (after?.seq !== undefined && after.seq > since) log.set(after, table);
  },
});

// Built by one pass over the books, on the first sync after launch.
const logs = new WeakMap<Books, ChangeLog>();

/** The rows that a peer may lack: those written since the checkpoint, or without one, all. */
export function rowsToSend(books: Books, checkpoint: Checkpoint | undefined): Entry[] {
  if (!checkpoint) return SYNCED_TABLES.flatMap((table) => books.all(table).map((row): Entry => [table, row]));
  const { sent, merged } = checkpoint;
  const known = logs.get(books);
  const log = known && known.since <= sent ? known : changeLog(sent);
  logs.set(books, log);
  return Array.from(books.view(log), ([row, table]): Entry => [table, row]).filter(
    ([, { seq = 0 }]) => seq > sent && seq !== merged,
  );
}
