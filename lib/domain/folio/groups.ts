import type { Books } from '../books/books';
import { keyIndex } from '../books/group-index';
import { groupOf } from '../records/fields';
import { LEDGER_TABLES, type Row } from '../records/tables';
import { ledgerOf } from './ledger';
import { counts, type PaymentLine } from './lines';

export type Entry = Row<(typeof LEDGER_TABLES)[number]>;

const groupIndexes = LEDGER_TABLES.map((table) => ({ table, find: keyIndex(table, 'groupId') }));

/** The entries that stand and fall together. The first of them has the group's id as its own. */
export const entriesOf = (books: Books, groupId: string): Entry[] =>
  groupIndexes.flatMap(({ table, find }) => [books.get(table, groupId) ?? [], find(books, groupId)].flat());

/** The parts of one payment or refund, on whichever folios they are, that still count. */
export function receiptLines(books: Books, { record }: PaymentLine): PaymentLine[] {
  const folioIds = new Set(entriesOf(books, groupOf(record)).map(({ stayId }) => stayId));
  return [...folioIds]
    .flatMap((id) => ledgerOf(books, id).lines)
    .filter(
      (line): line is PaymentLine =>
        line.type === 'payment' && counts(line) && groupOf(line.record) === groupOf(record),
    );
}
