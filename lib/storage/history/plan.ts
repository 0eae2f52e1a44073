import { millisecondsInDay } from 'date-fns/constants';
import { createBooks, type Books } from '@/lib/domain/books/books';
import { lifeOf, type Life } from '@/lib/domain/books/derived-index';
import { keptGuestId } from '@/lib/domain/books/guests';
import { guestsNamedBy, tiesOf } from '@/lib/domain/books/keys';
import { ledgers } from '@/lib/domain/folio/ledger';
import { recentCharges } from '@/lib/domain/folio/recent-charges';
import { sumOf } from '@/lib/domain/money/arithmetic';
import {
  FOLIO_TABLES,
  folioIdOf,
  TABLE_NAMES,
  type Row,
  type TableName,
  type Tables,
} from '@/lib/domain/records/tables';
import { drawerOf, lastHandovers } from '@/lib/domain/staff/shifts';
import { stayHistories } from '@/lib/domain/stays/history';
import { ascending, toInstant, type Instant } from '@/lib/domain/time/calendar';
import type { OnProgress, StoreEnv } from '../store-types';

const QUIET_MS = 10 * millisecondsInDay;
/** A shard has up to twice as many, and is read between two frames. Fewer are not worth their files. */
const SHARD_ROWS = 1000;
const FOLIOS_PER_STEP = 200;

/** The tables whose rows leave memory with the folio that they are tied to. */
export const TIED_TABLES = [...FOLIO_TABLES, 'marks'] as const;

/** Rows that go into one shard together. */
interface Bundle extends Life {
  rows: [TableName, Row][];
}

export interface Planned extends Life {
  tables: Tables;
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

function closedFolios(books: Books): Bundle[] {
  const wanted = new Set([...books.all('quarantine'), ...recentCharges(books)].map(({ stayId }) => stayId));
  return tiedFolios(books).flatMap(({ folioIds, rows }) => {
    const parts = folioIds.flatMap((id) => [ledgers.get(books, id) ?? [], stayHistories.get(books, id) ?? []].flat());
    if (parts.some(({ id, isOpen }) => isOpen || wanted.has(id))) return [];
    const moments = [
      ...parts.flatMap(({ firstAt, lastAt }) => (lastAt ? [firstAt, lastAt] : [])),
      ...folioIds.map((id) => books.get('bikeRentals', id)?.end),
    ];
    return { rows, ...lifeOf(moments) };
  });
}

/** The rows of a table that no folio is worked out from. One without a moment stays in memory. */
const singly = <Table extends TableName>(
  books: Books,
  table: Table,
  momentOf: (row: Row<Table>) => Instant | undefined,
): Bundle[] =>
  books.all(table).flatMap((row) => {
    const at = momentOf(row);
    return at === undefined ? [] : { rows: [[table, row]], firstAt: at, lastAt: at };
  });

/** Cuts the bundles that have been quiet into shards of about one size, by period. */
function intoShards(bundles: Bundle[], quietSince: Instant, least: number): Bundle[][] {
  const quiet = bundles.filter(({ lastAt }) => lastAt < quietSince).sort((a, b) => ascending(a.lastAt, b.lastAt));
  const total = sumOf(quiet, ({ rows }) => rows.length);
  if (total < least) return [];
  const size = total / Math.ceil(total / (2 * least));
  const shards: Bundle[][] = [];
  let placed = 0;
  for (const bundle of quiet) {
    (shards[Math.floor(placed / size)] ??= []).push(bundle);
    placed += bundle.rows.length;
  }
  return shards.filter(Boolean);
}

function toPlanned(bundles: Bundle[]): Planned {
  const tables: Partial<Record<TableName, Row[]>> = {};
  for (const { rows } of bundles) for (const [table, row] of rows) (tables[table] ??= []).push(row);
  const moments = bundles.flatMap(({ firstAt, lastAt }) => (lastAt ? [firstAt, lastAt] : []));
  return { tables: tables as Tables, ...lifeOf(moments) };
}

/** `tables` without the rows that are in any of `parts`. */
export function rowsOutside(tables: Tables, parts: { tables: Tables }[]): Tables {
  const outside = (table: TableName): Row[] => {
    const taken = new Set(parts.flatMap((part): Row[] => part.tables[table] ?? []));
    return ((tables[table] ?? []) as Row[]).filter((row) => !taken.has(row));
  };
  return Object.fromEntries(TABLE_NAMES.map((table) => [table, outside(table)]));
}

/** Picks, from the rows that are in no shard, those that the desk has no more use for. */
export async function planShards(tables: Tables, env: StoreEnv, onProgress?: OnProgress): Promise<Planned[]> {
  const { shardRows = SHARD_ROWS } = env;
  if (sumOf(Object.values(tables), (rows) => rows.length) < shardRows) return [];
  const books = createBooks(tables);
  while (!ledgers.refresh(books, FOLIOS_PER_STEP)) await onProgress?.(0);
  const cut = (bundles: Bundle[]): Bundle[][] =>
    intoShards(bundles, toInstant(env.now().getTime() - QUIET_MS), shardRows);

  const folios = cut(closedFolios(books));
  await onProgress?.(0);
  const planned = folios.map(toPlanned);
  const left = rowsOutside(tables, planned);
  const staying = new Set(
    FOLIO_TABLES.flatMap((table) => left[table]?.flatMap((row) => [row.id, ...guestsNamedBy(row)]) ?? []),
  );
  for (const id of staying) staying.add(keptGuestId(books, id));
  // A guest is filed with the others of their last visit, so that one month's lists need few shards.
  const lastVisits = new Map<string, Instant>();
  for (const { rows, lastAt } of folios.flat()) {
    for (const [, row] of rows) for (const id of guestsNamedBy(row)) lastVisits.set(id, lastAt);
  }
  const drawers = new Set(books.all('shifts').map(drawerOf));
  const handovers = new Set([...drawers].flatMap((drawerId) => lastHandovers(books, drawerId)));
  const others = [
    singly(books, 'guests', ({ id, updatedAt }) => (staying.has(id) ? undefined : (lastVisits.get(id) ?? updatedAt))),
    singly(books, 'invoices', ({ stayId, issuedAt }) => (staying.has(stayId) ? undefined : issuedAt)),
    singly(books, 'shifts', (shift) => (handovers.has(shift) ? undefined : shift.closedAt)),
    singly(books, 'expenses', ({ date }) => date),
  ];
  return [...planned, ...others.flatMap(cut).map(toPlanned)];
}
