import { TABLE_NAMES, type Changes, type Row, type TableName, type Tables } from '../records/tables';

/**
 * Something derived from tables, such as an index. It is built on first use and from then on
 * updated in place, so that the cost of a commit does not grow with history.
 */
export interface View<State, Table extends TableName = TableName> {
  tables: readonly Table[];
  create(): State;
  /** `before` is absent for a new row, and `after` for a removed one. */
  update(state: State, before: Row<Table> | undefined, after: Row<Table> | undefined, table: Table): void;
}

/** Every record of the property, to read. */
export interface Books {
  get<Table extends TableName>(table: Table, id: string | undefined): Row<Table> | undefined;
  all<Table extends TableName>(table: Table): Row<Table>[];
  count(table: TableName): number;
  /** A view knows saved rows only. */
  view<State, Table extends TableName>(view: View<State, Table>): State;
  /** Builds a little more of a view, and says whether it is complete. */
  prepare(view: View<unknown>): boolean;
  /** While an action is under way: the books without it, and the rows that it has put so far. */
  draft?: { saved: Books; pending: Tables };
}

export interface WritableBooks extends Books {
  apply(changes: Changes): void;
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

export function createBooks(tables: Tables = {}): WritableBooks {
  const rows = Object.fromEntries(TABLE_NAMES.map((table) => [table, keyById(tables[table] ?? [])])) as {
    [Table in TableName]: Map<string, Row<Table>>;
  };
  const views = new Map<View<unknown>, Derived>();

  function write<Table extends TableName>(table: Table, id: string, after: Row<Table> | undefined): void {
    const before = rows[table].get(id);
    if (after) rows[table].set(id, after);
    else rows[table].delete(id);
    for (const [view, { state, backlog }] of views) {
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

  return {
    get: (table, id) => (id === undefined ? undefined : rows[table].get(id)),
    all: (table) => Array.from(rows[table].values()),
    count: (table) => rows[table].size,
    view<State, Table extends TableName>(view: View<State, Table>): State {
      const { state, backlog } = views.get(view) ?? begin(view);
      while (backlog.length > 0) backlog.shift()?.();
      return state as State;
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
  };
}
