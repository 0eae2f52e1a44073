import type { Books } from '@/lib/domain/books/books';
import { lifeOf, type Life } from '@/lib/domain/books/derived-index';
import { tiesOf } from '@/lib/domain/books/keys';
import type { OpenSum } from '@/lib/domain/books/shelf';
import { ledgers } from '@/lib/domain/folio/ledger';
import { openSumOf } from '@/lib/domain/folio/open-sums';
import { recentCharges } from '@/lib/domain/folio/recent-charges';
import { FOLIO_TABLES, folioIdOf, type Row, type TableName } from '@/lib/domain/records/tables';
import { stayHistories } from '@/lib/domain/stays/history';
import type { Instant } from '@/lib/domain/time/calendar';

/** The tables whose rows leave memory with the folio that they are tied to. */
export const TIED_TABLES = [...FOLIO_TABLES, 'marks'] as const;

export const isTied = (table: TableName): boolean => TIED_TABLES.some((each) => each === table);

/** Rows that go into one shard together. */
export interface Bundle extends Life {
  rows: [TableName, Row][];
  openSums?: OpenSum[];
}

interface Tied {
  folioIds: string[];
  rows: Bundle['rows'];
}

/** Whole folios, together with all those that share a stay, a receipt or a claim with them. */
function tiedFolios(books: Books): Tied[] {
  const parents = new Map<string, string>();
  function rootOf(key: string): string {
    let root = key;
    for (let next = parents.get(root); next !== undefined; next = parents.get(root)) root = next;
    if (root !== key) parents.set(key, root);
    return root;
  }
  const folios = new Map<string, Bundle['rows']>();
  for (const table of TIED_TABLES) {
    for (const row of books.all(table)) {
      const id = folioIdOf(row, table);
      if (id === undefined) continue;
      if (!folios.get(id)?.push([table, row])) folios.set(id, [[table, row]]);
      const root = rootOf(id);
      for (const key of tiesOf(row)) {
        const other = key === id ? root : rootOf(key);
        if (other !== root) parents.set(other, root);
      }
    }
  }
  const groups = new Map<string, Tied>();
  for (const [id, rows] of folios) {
    const group = groups.get(rootOf(id)) ?? { folioIds: [], rows: [] };
    groups.set(rootOf(id), group);
    group.folioIds.push(id);
    for (const entry of rows) group.rows.push(entry);
  }
  return [...groups.values()];
}

/** Those that are over, settled or not. */
export function pastFolios(books: Books, now: Instant): Bundle[] {
  const wanted = new Set([...books.all('quarantine'), ...recentCharges(books)].map(({ stayId }) => stayId));
  return tiedFolios(books).flatMap(({ folioIds, rows }) => {
    const own = folioIds.flatMap((id) => ledgers.get(books, id) ?? []);
    const stays = folioIds.flatMap((id) => stayHistories.get(books, id) ?? []);
    const rentals = folioIds.flatMap((id) => books.get('bikeRentals', id) ?? []);
    const isUnderWay = stays.some(({ isOpen }) => isOpen) || rentals.some(({ end }) => !end);
    if (isUnderWay || folioIds.some((id) => wanted.has(id))) return [];
    const moments = [
      ...[...own, ...stays].flatMap(({ firstAt, lastAt }) => (lastAt ? [firstAt, lastAt] : [])),
      ...rentals.map(({ end }) => end),
    ];
    const openSums = own.filter(({ isOpen }) => isOpen).map((ledger) => openSumOf(books, ledger, now));
    return { rows, ...lifeOf(moments), ...(openSums.length > 0 && { openSums }) };
  });
}

/** The rows of a table that no folio is worked out from. One without a moment stays in memory. */
export const singly = <Table extends TableName>(
  books: Books,
  table: Table,
  momentOf: (row: Row<Table>) => Instant | undefined,
): Bundle[] =>
  books.all(table).flatMap((row) => {
    const at = momentOf(row);
    return at === undefined ? [] : { rows: [[table, row]], firstAt: at, lastAt: at };
  });
