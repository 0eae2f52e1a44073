import type { Row } from '../records/tables';
import type { Period } from '../time/calendar';
import type { Books } from './books';

/** The invoices that were issued in a period, or the shifts that were closed in it, and some others. */
export function rowsAround<Table extends 'invoices' | 'shifts'>(
  books: Books,
  table: Table,
  period: Period,
): Row<Table>[] {
  books.need({ tables: [table], period });
  return books.atHand(table);
}
