import type { Row, TableName } from '../records/tables';
import type { Books, View } from './books';
import { pendingRows, unchanged } from './draft';
import { KEYS } from './keys';
import type { Want } from './shelf';

/** Finds a table's rows by a key. The array it returns changes with later commits: copy it to keep it. */
interface GroupIndex<Table extends TableName> {
  (books: Books, key: string): readonly Row<Table>[];
  /** Only among the rows in memory, which all that is under way is. */
  atHand(books: Books, key: string): readonly Row<Table>[];
  view: View<unknown>;
}

const NO_ROWS: readonly never[] = [];

type KeyOf<Table extends TableName> = (row: Row<Table>) => string | undefined;

/** A row whose key is undefined is left out of the index. */
function indexBy<Table extends TableName>(
  table: Table,
  keyOf: KeyOf<Table>,
  wantOf: (key: string) => Want,
): GroupIndex<Table> {
  const view: View<Map<string, Row<Table>[]>, Table> = {
    tables: [table],
    isPartial: true,
    create: () => new Map(),
    update(groups, before, after) {
      const oldKey = before && keyOf(before);
      if (before && oldKey !== undefined) {
        const group = groups.get(oldKey);
        group?.splice(group.lastIndexOf(before), 1);
      }
      const key = after && keyOf(after);
      if (!after || key === undefined) return;
      const group = groups.get(key);
      if (group) group.push(after);
      else groups.set(key, [after]);
    },
  };
  const atHand = (books: Books, key: string): readonly Row<Table>[] => {
    const saved = books.view(view).get(key) ?? NO_ROWS;
    const pending = pendingRows(books, table);
    return pending.length > 0 ? [...unchanged(saved, pending), ...pending.filter((row) => keyOf(row) === key)] : saved;
  };
  const find = (books: Books, key: string): readonly Row<Table>[] => {
    books.need(wantOf(key));
    return atHand(books, key);
  };
  return Object.assign(find, { atHand, view });
}

/** By one of the keys that history is filed under, so that only the part that holds it is read. */
export const keyIndex = <Table extends TableName>(table: Table, by: keyof typeof KEYS): GroupIndex<Table> =>
  indexBy(table, KEYS[by], (key) => ({ tables: [table], key }));

/** For rows that history never holds: those that are still open, and marks that are on no folio. */
export const openIndex = <Table extends TableName>(table: Table, keyOf: KeyOf<Table>): GroupIndex<Table> =>
  indexBy(table, keyOf, () => ({ tables: [] }));
