import type { Row, TableName } from '../records/tables';
import { ascending, type Instant, type Period } from '../time/calendar';
import type { Books, View } from './books';
import { pendingRows } from './draft';

/** Something worked out from several rows, such as a stay or a folio. */
export interface Derived {
  id: string;
  /** The desk still has work to do on it. */
  isOpen: boolean;
  /** The first and the last moment that anything in it is dated or was entered. */
  firstAt: Instant;
  lastAt: Instant;
}

interface Derivation<Value, Table extends TableName> {
  tables: readonly Table[];
  /** What a row belongs to. */
  ownerOf(row: Row<Table>, table: Table): string | undefined;
  /** The others that a change to this one can change. */
  linkedTo?(books: Books, id: string): string[];
  /** A quick test that spares `open` working out the value. False where it can't tell. */
  isSurelyClosed?(books: Books, id: string): boolean;
  derive(books: Books, id: string): Value | undefined;
}

interface Cache<Value> {
  changed: Set<string>;
  stale: Set<string>;
  /** Stale too, but known to be closed. */
  closed: Set<string>;
  values: Map<string, Value>;
  open: Map<string, Value>;
}

interface DerivedIndex<Value> {
  view: View<unknown>;
  get(books: Books, id: string): Value | undefined;
  /** Those in memory, which all that are under way are. Oldest first, whatever order their rows were read in. */
  open(books: Books): Value[];
  /** Those whose life touches the period. */
  within(books: Books, period: Period): Value[];
  /** Works out up to `limit` of those that have changed, and says whether that was all. */
  refresh(books: Books, limit?: number): boolean;
}

export type Life = Pick<Derived, 'firstAt' | 'lastAt'>;

export const touches = ({ firstAt, lastAt }: Life, { start, end }: Period): boolean => firstAt < end && lastAt >= start;

export function lifeOf(moments: Iterable<Instant | undefined>): Life {
  let firstAt: Instant | undefined;
  let lastAt = '';
  for (const moment of moments) {
    if (moment === undefined) continue;
    if (firstAt === undefined || moment < firstAt) firstAt = moment;
    if (moment > lastAt) lastAt = moment;
  }
  return { firstAt: firstAt ?? lastAt, lastAt };
}

const oldestFirst = (a: Derived, b: Derived): number => ascending(a.firstAt, b.firstAt) || ascending(a.id, b.id);

/** Each value is worked out when it is first asked for, and again only after one of its rows has changed. */
export function derivedIndex<Value extends Derived, Table extends TableName>({
  tables,
  ownerOf,
  linkedTo = () => [],
  isSurelyClosed = () => false,
  derive,
}: Derivation<Value, Table>): DerivedIndex<Value> {
  const view: View<Cache<Value>, Table> = {
    tables,
    isPartial: true,
    create: () => ({ changed: new Set(), stale: new Set(), closed: new Set(), values: new Map(), open: new Map() }),
    update({ changed, stale, values }, before, after, table) {
      const row = after ?? before;
      const id = row && ownerOf(row, table);
      if (id !== undefined) (values.size > 0 ? changed : stale).add(id);
    },
  };

  function cacheOf(saved: Books): Cache<Value> {
    const cache = saved.view(view);
    for (const id of cache.changed) for (const each of [id, ...linkedTo(saved, id)]) cache.stale.add(each);
    cache.changed.clear();
    return cache;
  }

  function renew(saved: Books, { stale, values, open }: Cache<Value>, id: string): void {
    const value = derive(saved, id);
    if (value) values.set(id, value);
    else values.delete(id);
    if (value?.isOpen) open.set(id, value);
    else open.delete(id);
    stale.delete(id);
  }

  function refresh(saved: Books, limit = Infinity): boolean {
    const cache = cacheOf(saved);
    let done = 0;
    for (const id of cache.stale) {
      if (done++ >= limit) return false;
      renew(saved, cache, id);
    }
    return true;
  }

  function passOverClosed(saved: Books): void {
    const { stale, closed, values, open } = cacheOf(saved);
    for (const id of stale) {
      if (!isSurelyClosed(saved, id)) continue;
      for (const each of [stale, values, open]) each.delete(id);
      closed.add(id);
    }
  }

  function takeUpClosed(saved: Books): void {
    const { stale, closed } = cacheOf(saved);
    for (const id of closed) stale.add(id);
    closed.clear();
  }

  /** Those that the action under way has touched, which the cache knows nothing of. */
  const draftedIds = (books: Books): string[] =>
    tables
      .flatMap((table) => pendingRows(books, table).flatMap((row) => ownerOf(row, table) ?? []))
      .flatMap((id) => [id, ...linkedTo(books, id)]);

  function select(books: Books, among: 'values' | 'open', isWanted: (value: Value) => boolean): Value[] {
    const saved = books.draft?.saved ?? books;
    (among === 'open' ? passOverClosed : takeUpClosed)(saved);
    refresh(saved);
    const drafted = new Set(draftedIds(books));
    const found = [...drafted].flatMap((id) => derive(books, id) ?? []).filter(isWanted);
    for (const value of saved.view(view)[among].values())
      if (isWanted(value) && !drafted.has(value.id)) found.push(value);
    return found;
  }

  return {
    view,
    refresh,
    get(books, id) {
      if (books.draft && draftedIds(books).includes(id)) return derive(books, id);
      const saved = books.draft?.saved ?? books;
      const cache = cacheOf(saved);
      if (cache.stale.has(id) || !cache.values.has(id)) renew(saved, cache, id);
      return cache.values.get(id);
    },
    open: (books) => select(books, 'open', ({ isOpen }) => isOpen).sort(oldestFirst),
    within(books, period) {
      books.need({ tables, period });
      return select(books, 'values', (value) => touches(value, period));
    },
  };
}
