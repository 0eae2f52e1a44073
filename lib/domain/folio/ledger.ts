import type { Books } from '../books/books';
import { groupIndex } from '../books/group-index';
import { periodIndex } from '../books/period-index';
import { sumOf } from '../money/arithmetic';
import type { Payment } from '../records/ledger';
import type { Tables } from '../records/tables';
import type { Period } from '../time/calendar';
import { moneyIn, type FolioRows } from './folio';

const chargesOf = groupIndex('charges', (charge) => charge.stayId);
const paymentsOf = groupIndex('payments', (payment) => payment.stayId);
const voidsOf = groupIndex('voids', (entry) => entry.stayId);
const paymentsWithin = periodIndex('payments', (payment) => payment.at);

/** A folio's rows. `pending` are rows that the action under way has yet to commit. */
export function folioRows(books: Books, folioId: string, pending: Tables = {}): FolioRows {
  const withPending = <Line extends { stayId: string }>(saved: readonly Line[], added?: Line[]): readonly Line[] =>
    added ? [...saved, ...added.filter((line) => line.stayId === folioId)] : saved;
  return {
    charges: withPending(chargesOf(books, folioId), pending.charges),
    payments: withPending(paymentsOf(books, folioId), pending.payments),
    voids: withPending(voidsOf(books, folioId), pending.voids),
  };
}

export function isVoided(books: Books, line: { id: string; stayId: string }): boolean {
  return voidsOf(books, line.stayId).some((entry) => entry.targetId === line.id);
}

export interface Takings {
  /** Deposits, payments and refunds, oldest first, voided ones left out. */
  payments: Payment[];
  /** Money received, less refunds. */
  total: number;
}

export function takingsWithin(books: Books, period: Period): Takings {
  const payments = paymentsWithin(books, period).filter((payment) => !isVoided(books, payment));
  return { payments, total: sumOf(payments, moneyIn) };
}
