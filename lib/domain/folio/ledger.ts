import { latestRow, type Books } from '../books/books';
import { groupIndex } from '../books/group-index';
import { periodIndex } from '../books/period-index';
import { sumOf } from '../money/arithmetic';
import type { Charge, Payment, Void } from '../records/ledger';
import type { Tables } from '../records/tables';
import type { Period } from '../time/calendar';
import { moneyIn, type FolioRows } from './folio';

const chargesOf = groupIndex('charges', (charge) => charge.stayId);
const paymentsOf = groupIndex('payments', (payment) => payment.stayId);
const voidsOf = groupIndex('voids', (entry) => entry.stayId);
export const paymentsWithin = periodIndex('payments', (payment) => payment.at);

/** Whether a line came from a version of a stay or a rental that gave way to another device's. */
function isSuperseded(books: Books, pending: Tables, { id, sourceId, deviceId, updatedAt }: Charge | Void): boolean {
  if (sourceId === undefined) return false;
  const source = latestRow(books, pending, 'stays', sourceId) ?? latestRow(books, pending, 'bikeRentals', sourceId);
  if (source?.lineIds?.includes(id) !== false) return false;
  // An older version from the line's own device is no rival: it is what damage left of the newer one.
  return source.deviceId !== deviceId || source.updatedAt >= updatedAt;
}

/** The id of the void on a superseded charge. It is worked out and never stored, so every device has the same. */
export const SUPERSEDED = 'superseded';

function supersedingVoid({ id: targetId, stayId, date: at }: Charge): Void {
  return { id: SUPERSEDED, stayId, targetId, reason: '', at, updatedAt: at, deviceId: '' };
}

/** A folio's rows. `pending` are rows that the action under way has yet to commit. */
export function folioRows(books: Books, folioId: string, pending: Tables = {}): FolioRows {
  const withPending = <Line extends { stayId: string }>(saved: readonly Line[], added?: Line[]): readonly Line[] =>
    added ? [...saved, ...added.filter((line) => line.stayId === folioId)] : saved;
  const charges = withPending(chargesOf(books, folioId), pending.charges);
  const voids = withPending(voidsOf(books, folioId), pending.voids).filter(
    (each) => !isSuperseded(books, pending, each),
  );
  for (const charge of charges) if (isSuperseded(books, pending, charge)) voids.push(supersedingVoid(charge));
  return { charges, payments: withPending(paymentsOf(books, folioId), pending.payments), voids };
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
