import type { Row, TableName } from '../records/tables';
import type { Books, View } from './books';
import { pendingRows, unchanged } from './draft';

/** Finds a table's rows by a key. The array it returns changes with later commits: copy it to keep it. */
interface GroupIndex<Table extends TableName> {
  (books: Books, key: string): readonly Row<Table>[];
  view: View<unknown>;
}

const NO_ROWS: readonly never[] = [];

/** A row whose key is undefined is left out of the index. */
export function groupIndex<Table extends TableName>(
  table: Table,
  keyOf: (row: Row<Table>) => string | undefined,
): GroupIndex<Table> {
  const view: View<Map<string, Row<Table>[]>, Table> = {
    tables: [table],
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
  const find = (books: Books, key: string): readonly Row<Table>[] => {
    const saved = books.view(view).get(key) ?? NO_ROWS;
    const pending = pendingRows(books, table);
    return pending.length > 0 ? [...unchanged(saved, pending), ...pending.filter((row) => keyOf(row) === key)] : saved;
  };
  return Object.assign(find, { view });
}
