import { TABLE_NAMES, type Changes, type Row, type TableName, type Tables } from '../records/tables';
import { NO_SHELF, type Shelf, type Totals } from './shelf';

/**
 * Something derived from tables, such as an index. It is built on first use and from then on
 * updated in place, so that the cost of a commit does not grow with history.
 */
export interface View<State, Table extends TableName = TableName> {
  tables: readonly Table[];
  /** It makes do with the rows in memory. Any other view has its tables read whole first, history and all. */
  isPartial?: boolean;
  create(): State;
  /** `before` is absent for a new row, and `after` for a removed one. */
  update(state: State, before: Row<Table> | undefined, after: Row<Table> | undefined, table: Table): void;
}

/** Numbers that are kept with each part of the history, so that the whole is known without reading it. */
export interface TotalsView<Table extends TableName = TableName> extends View<Totals, Table> {
  /** What they are stored under. It changes whenever their meaning does. */
  name: string;
  combine(one: number, other: number): number;
}

/** Every record of the property, to read. No answer comes from part of them: see `Shelf`. */
export interface Books {
  get<Table extends TableName>(table: Table, id: string | undefined): Row<Table> | undefined;
  all<Table extends TableName>(table: Table): Row<Table>[];
  count(table: TableName): number;
  need: Shelf['need'];
  /** What is known of the rows that are not in memory. */
  shelved: Pick<Shelf, 'openSums' | 'directories'>;
  /** Only the rows in memory. */
  atHand<Table extends TableName>(table: Table): Row<Table>[];
  /** A view knows saved rows only. */
  view<State, Table extends TableName>(view: View<State, Table>): State;
  /** Builds a little more of a view, and says whether it is complete. */
  prepare(view: View<unknown>): boolean;
  /** While an action is under way: the books without it, and the rows that it has put so far. */
  draft?: { saved: Books; pending: Tables };
}

export interface WritableBooks extends Books {
  apply(changes: Changes): void;
  /** As `get`, among the rows in memory. */
  held: Books['get'];
  /** Takes in rows that the shelf had. A view is given their totals, where those are known, rather than each row. */
  recall(tables: Tables, totals: Record<string, Totals | undefined>): void;
  /** Drops from memory rows that the shelf has. */
  forget(tables: Tables): void;
}

function keyById(rows: readonly Row[]): Map<string, Row> {
  const byId = new Map<string, Row>();
  for (const row of rows) byId.set(row.id, row);
  return byId;
}

const ROWS_PER_STEP = 500;

/** A view's state, and the updates that it has yet to hear, in order. */
interface Derived {
  state: unknown;
  backlog: (() => void)[];
}

const hasTotals = (view: object): view is TotalsView => 'combine' in view;

function combined({ combine }: TotalsView, parts: Totals[], whole: Totals = {}): Totals {
  for (const part of parts) {
    for (const [key, value = 0] of Object.entries(part)) whole[key] = combine(whole[key] ?? 0, value);
  }
  return whole;
}

export function createBooks(tables: Tables = {}, shelf: Shelf = NO_SHELF): WritableBooks {
  const rows = Object.fromEntries(TABLE_NAMES.map((table) => [table, keyById(tables[table] ?? [])])) as {
    [Table in TableName]: Map<string, Row<Table>>;
  };
  const views = new Map<View<unknown>, Derived>();

  function write<Table extends TableName>(table: Table, id: string, after: Row<Table> | undefined, told = views): void {
    const before = rows[table].get(id);
    if (after) rows[table].set(id, after);
    else rows[table].delete(id);
    for (const [view, { state, backlog }] of told) {
      if (!view.tables.includes(table)) continue;
      if (backlog.length > 0) backlog.push(() => view.update(state, before, after, table));
      else view.update(state, before, after, table);
    }
  }

  function begin(view: View<unknown>): Derived {
    const derived: Derived = { state: view.create(), backlog: [] };
    for (const table of view.tables) {
      const present = Array.from<Row>(rows[table].values());
      const add = (row: Row): void => view.update(derived.state, undefined, row, table);
      for (let start = 0; start < present.length; start += ROWS_PER_STEP) {
        derived.backlog.push(() => present.slice(start, start + ROWS_PER_STEP).forEach(add));
      }
    }
    views.set(view, derived);
    return derived;
  }

  const held: Books['get'] = (table, id) => (id === undefined ? undefined : rows[table].get(id));
  const atHand: Books['atHand'] = (table) => Array.from(rows[table].values());

  return {
    held,
    atHand,
    need: shelf.need,
    shelved: shelf,
    get(table, id) {
      const row = held(table, id);
      if (!row && id !== undefined) shelf.need({ tables: [table], key: id });
      return row;
    },
    all(table) {
      shelf.need({ tables: [table] });
      return atHand(table);
    },
    count: (table) => rows[table].size + shelf.count(table),
    view<State, Table extends TableName>(view: View<State, Table>): State {
      if (!view.isPartial && !hasTotals(view)) shelf.need({ tables: view.tables });
      const { state, backlog } = views.get(view) ?? begin(view);
      while (backlog.length > 0) backlog.shift()?.();
      if (!hasTotals(view)) return state as State;
      return combined(view, [state as Totals, ...shelf.totals(view.name, view.tables)]) as State;
    },
    prepare(view) {
      const { backlog } = views.get(view) ?? begin(view);
      backlog.shift()?.();
      return backlog.length === 0;
    },
    apply({ put, remove }) {
      for (const table of TABLE_NAMES) {
        for (const row of put[table] ?? []) write(table, row.id, row);
      }
      for (const id of remove?.quarantine ?? []) write('quarantine', id, undefined);
    },
    recall(shelved, totals) {
      const told = new Map(views);
      for (const [view, { state }] of views) {
        const known = hasTotals(view) && totals[view.name];
        if (!known) continue;
        combined(view, [known], state as Totals);
        told.delete(view);
      }
      for (const table of TABLE_NAMES) for (const row of shelved[table] ?? []) write(table, row.id, row, told);
    },
    forget(shelved) {
      for (const table of TABLE_NAMES) for (const { id } of shelved[table] ?? []) rows[table].delete(id);
      views.clear();
    },
  };
}
