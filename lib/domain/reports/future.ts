import type { Books, View } from '../books/books';
import { isMarked } from '../books/marks';
import { voidOf } from '../books/voids';
import { dateOf } from '../folio/claims';
import { ledgerOf } from '../folio/ledger';
import type { FolioLine } from '../folio/lines';
import { isDatedAhead, replacementOf } from '../invoices/snapshots';
import { groupOf } from '../records/fields';
import { LINE_TABLES, type Row } from '../records/tables';
import { ascending, type Instant } from '../time/calendar';
import { startOfFuture } from '../time/clock';

/** Something that was saved on a clock set ahead, and still has that date. */
export type FutureEntry = { id: string; at: Instant } & (
  | { kind: 'line'; folioId: string; line: FolioLine }
  | { kind: 'stayChanges'; folioId: string }
  | { kind: 'invoices'; folioId: string; number: string }
  | { kind: 'shifts' | 'expenses'; folioId?: undefined }
);

const TABLES = [...LINE_TABLES, 'stayChanges', 'invoices', 'shifts', 'expenses'] as const;

/** Spares every other desk the search. History holds nothing from the future. */
const latestStamp: View<{ at: Instant }> = {
  tables: TABLES,
  isPartial: true,
  create: () => ({ at: '' }),
  update(latest, _before, row) {
    if (row && row.updatedAt > latest.at) latest.at = row.updatedAt;
  },
};

export function futureEntries(books: Books, now: Instant): FutureEntry[] {
  const future = startOfFuture(now);
  if (books.view(latestStamp).at <= future) return [];
  const stamped = <Table extends (typeof TABLES)[number]>(table: Table): Row<Table>[] =>
    books.atHand(table).filter(({ updatedAt }) => updatedAt > future);
  const entries: FutureEntry[] = [
    ...LINE_TABLES.flatMap((table) => stamped(table)).flatMap((row) => {
      const line = ledgerOf(books, row.stayId).lines.find(({ id, struck }) => id === row.id && !struck);
      return line ? { kind: 'line' as const, id: row.id, at: dateOf(row), folioId: row.stayId, line } : [];
    }),
    ...stamped('stayChanges')
      .filter((change) => !voidOf(books, change))
      .filter((change, index, all) => all.findIndex((other) => groupOf(other) === groupOf(change)) === index)
      .map(({ id, at, stayId: folioId }) => ({ kind: 'stayChanges' as const, id, at, folioId })),
    ...stamped('invoices')
      .filter((invoice) => isDatedAhead(invoice, now) && !replacementOf(books, invoice))
      .map(({ id, issuedAt: at, stayId: folioId, number }) => ({ kind: 'invoices' as const, id, at, folioId, number })),
    ...stamped('shifts').map(({ id, openedAt, closedAt = openedAt }) => ({
      kind: 'shifts' as const,
      id,
      at: openedAt > future ? openedAt : closedAt,
    })),
    ...stamped('expenses')
      .filter(({ id }) => !isMarked(books, 'deleted', id))
      .map(({ id, date }) => ({
        kind: 'expenses' as const,
        id,
        at: new Date(`${date.slice(0, 10)}T12:00Z`).toISOString(),
      }))
      .filter(({ at }) => at.slice(0, 10) > future.slice(0, 10)),
  ];
  return entries.filter(({ at }) => at > future).sort((a, b) => ascending(a.at, b.at) || ascending(a.id, b.id));
}
