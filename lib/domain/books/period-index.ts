import type { Row, TableName } from '../records/tables';
import { ascending, shiftDay, type Instant, type Period } from '../time/calendar';
import type { Books, View } from './books';
import { groupIndex } from './group-index';

/** Finds a table's rows within a period, oldest first, without reading the rest. */
export function periodIndex<Table extends TableName>(
  table: Table,
  instantOf: (row: Row<Table>) => Instant,
): { (books: Books, period: Period): Row<Table>[]; view: View<unknown> } {
  const onUtcDay = groupIndex(table, (row) => instantOf(row).slice(0, 10));
  const within = (books: Books, { start, end }: Period): Row<Table>[] => {
    const rows: Row<Table>[] = [];
    for (let day = start.slice(0, 10); day < end; day = shiftDay(day, 1)) {
      for (const row of onUtcDay(books, day)) {
        if (instantOf(row) >= start && instantOf(row) < end) rows.push(row);
      }
    }
    return rows.sort((a, b) => ascending(instantOf(a), instantOf(b)));
  };
  return Object.assign(within, { view: onUtcDay.view });
}
