import type { Row, TableName, Tables } from '../records/tables';
import type { Books } from './books';

const NO_ROWS: readonly never[] = [];

export function pendingRows<Table extends TableName>(books: Books, table: Table): readonly Row<Table>[] {
  const rows: Row<Table>[] | undefined = books.draft?.pending[table];
  return rows ?? NO_ROWS;
}

/** Saved rows, less those that have a pending version. */
export function unchanged<Each extends { id: string }>(saved: readonly Each[], pending: readonly Each[]): Each[] {
  const ids = new Set(pending.map(({ id }) => id));
  return saved.filter(({ id }) => !ids.has(id));
}

interface Draft extends Books {
  draft: NonNullable<Books['draft']>;
  put<Table extends TableName>(table: Table, row: Row<Table>): void;
}

/** Books to try an action on. What is put in them leaves the books that they were made from as they are. */
export function draftOf(books: Books): Draft {
  const saved = books.draft?.saved ?? books;
  const pending: Tables = { ...books.draft?.pending };
  const draft: Draft = {
    ...saved,
    draft: { saved, pending },
    get: (table, id) => pendingRows(draft, table).find((row) => row.id === id) ?? saved.get(table, id),
    all: (table) => [...unchanged(saved.all(table), pendingRows(draft, table)), ...pendingRows(draft, table)],
    atHand: (table) => [...unchanged(saved.atHand(table), pendingRows(draft, table)), ...pendingRows(draft, table)],
    count: (table) => saved.count(table) + pendingRows(draft, table).filter(({ id }) => !saved.get(table, id)).length,
    put: (table, row) => Object.assign(pending, { [table]: [...unchanged(pendingRows(draft, table), [row]), row] }),
  };
  return draft;
}
