import { LEDGER_TABLES, contentOf, type Row, type TableName } from '../records/tables';
import { checkOutsOf } from '../folio/moves';
import { ascending } from '../time/calendar';

const isDeleted = ({ deleted }: { deleted?: boolean }): number[] => [Number(deleted === true)];

/** How far a record has gone along steps that an edit made without knowing of them must not take back. */
const PROGRESS: { [Table in TableName]?: (row: Row<Table>) => number[] } = {
  stays: (stay) => [checkOutsOf(stay), stay.moves ?? 0, Number(stay.status === 'checked_in')],
  guests: (guest) => [guest.documentsRemoved ?? 0],
  bikeRentals: (rental) => [Number(rental.end !== undefined)],
  shifts: (shift) => [Number(shift.closedAt !== undefined)],
  channels: isDeleted,
  expenses: isDeleted,
};

/** Whether one version of a record replaces another. The order is total, so every device keeps the same one. */
export function supersedes<Table extends TableName>(table: Table, row: Row<Table>, other: Row<Table>): boolean {
  const progressOf: ((version: Row<Table>) => number[]) | undefined = PROGRESS[table];
  const reached = progressOf?.(other);
  const lead = progressOf?.(row)
    .map((step, index) => step - (reached?.[index] ?? 0))
    .find(Boolean);
  const later = ascending(row.updatedAt, other.updatedAt) || ascending(row.deviceId, other.deviceId);
  // A folio line is never edited, so of one that two devices posted, the first stands.
  const isLine = LEDGER_TABLES.some((ledger) => ledger === table);
  return (lead || (isLine ? -later : later) || ascending(contentOf(row), contentOf(other))) > 0;
}
