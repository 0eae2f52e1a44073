import { millisecondsInDay } from 'date-fns/constants';
import { createBooks } from '@/lib/domain/books/books';
import { lifeOf, type Life } from '@/lib/domain/books/derived-index';
import { keptGuestId } from '@/lib/domain/books/guests';
import { guestsNamedBy } from '@/lib/domain/books/keys';
import { isMarked } from '@/lib/domain/books/marks';
import type { OpenSum } from '@/lib/domain/books/shelf';
import { ledgers } from '@/lib/domain/folio/ledger';
import { sumOf } from '@/lib/domain/money/arithmetic';
import { FOLIO_TABLES, TABLE_NAMES, type Row, type TableName, type Tables } from '@/lib/domain/records/tables';
import { drawerOf, lastHandovers } from '@/lib/domain/staff/shifts';
import { ascending, toInstant, type Instant } from '@/lib/domain/time/calendar';
import type { OnProgress, StoreEnv } from '../store-types';
import { pastFolios, singly, type Bundle } from './bundles';

const QUIET_MS = 10 * millisecondsInDay;
/** A shard has up to twice as many, and is read between two frames. Fewer are not worth their files. */
const SHARD_ROWS = 1000;
/** Each guest that a search shows may be in another shard, so theirs are smaller. */
const GUESTS_SHARE = 0.5;
const FOLIOS_PER_STEP = 200;

export interface Planned extends Life {
  tables: Tables;
  openSums?: OpenSum[];
}

/** Cuts the bundles that have been quiet into shards of about one size, by period. */
function intoShards(bundles: Bundle[], quietSince: Instant, least: number, most: number): Bundle[][] {
  const quiet = bundles.filter(({ lastAt }) => lastAt < quietSince).sort((a, b) => ascending(a.lastAt, b.lastAt));
  const total = sumOf(quiet, ({ rows }) => rows.length);
  if (total < least) return [];
  const size = total / Math.ceil(total / most);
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
  const openSums = bundles.flatMap((bundle) => bundle.openSums ?? []);
  return { tables: tables as Tables, ...lifeOf(moments), ...(openSums.length > 0 && { openSums }) };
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
  const now = env.now().getTime();
  const cut = (bundles: Bundle[], most = 2 * shardRows): Bundle[][] =>
    intoShards(bundles, toInstant(now - QUIET_MS), shardRows, most);

  // What is not settled is filed apart, and so are its guests, so that a search of the debts needs few shards.
  const past = pastFolios(books, toInstant(now));
  const folios = [...cut(past.filter(({ openSums }) => !openSums)), ...cut(past.filter(({ openSums }) => openSums))];
  const debtors = new Set(past.flatMap(({ openSums = [] }) => openSums.map(({ guestId }) => guestId)));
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
  const guests = [true, false].map((isDebtor) =>
    singly(books, 'guests', ({ id, updatedAt }) =>
      debtors.has(id) !== isDebtor || staying.has(id) || isMarked(books, 'merged', id)
        ? undefined
        : (lastVisits.get(id) ?? updatedAt),
    ),
  );
  const others = [
    singly(books, 'invoices', ({ stayId, issuedAt }) => (staying.has(stayId) ? undefined : issuedAt)),
    singly(books, 'shifts', (shift) => (handovers.has(shift) ? undefined : shift.closedAt)),
    singly(books, 'expenses', ({ date }) => date),
  ];
  const rest = [
    ...guests.flatMap((each) => cut(each, shardRows * GUESTS_SHARE)),
    ...others.flatMap((each) => cut(each)),
  ];
  return [...planned, ...rest.map(toPlanned)];
}
