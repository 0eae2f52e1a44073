import type { Books, View } from '../books/books';
import { groupIndex } from '../books/group-index';
import { isMarked } from '../books/marks';
import { ledgerOf } from '../folio/ledger';
import { counts, type PaymentLine } from '../folio/lines';
import { sumOf } from '../money/arithmetic';
import { propertyOf } from '../books/property';
import type { Payment } from '../records/ledger';
import type { Shift } from '../records/staff';
import { ascending, dayOf, type Instant } from '../time/calendar';

export const drawerOf = (shift: Shift): string => shift.drawerId ?? shift.deviceId;

const shiftsByState = groupIndex('shifts', (shift) => (shift.closedAt ? undefined : 'open'));

export const openShifts = (books: Books): Shift[] => [...shiftsByState(books, 'open')];

const lastClosedByDrawer: View<Map<string, Shift>, 'shifts'> = {
  tables: ['shifts'],
  create: () => new Map(),
  update(last, _, shift) {
    if (!shift?.closedAt) return;
    const known = last.get(drawerOf(shift));
    if (known?.id === shift.id || (known?.closedAt ?? '') <= shift.closedAt) last.set(drawerOf(shift), shift);
  },
};

/** This drawer's last handover, after another drawer's if that is newer. */
export function lastHandovers(books: Books, drawerId: string): Shift[] {
  return [...books.view(lastClosedByDrawer).values()]
    .sort((a, b) => ascending(b.closedAt ?? '', a.closedAt ?? ''))
    .filter((shift, index) => index === 0 || drawerOf(shift) === drawerId);
}

export const shiftOn = (books: Books, deviceId: string): Shift | undefined =>
  openShifts(books).find((shift) => drawerOf(shift) === deviceId);

/** Ties money to a shift. What is dated before the day that it opened was in its opening count already. */
export function inShift(
  books: Books,
  shift: Shift | undefined,
  at: Instant,
  now: Instant,
): Pick<Payment, 'shiftId' | 'beforeShift'> {
  const { timeZone } = propertyOf(books);
  const isBefore = shift && at !== now && dayOf(at, timeZone) < dayOf(shift.openedAt, timeZone);
  return { shiftId: shift?.id, beforeShift: isBefore || undefined };
}

export interface ShiftCash {
  /** Deposits, payments and security deposits. */
  received: number;
  /** Refunds, and security that was returned. */
  refunded: number;
  /** Expenses paid from the drawer. */
  paidOut: number;
  /** Entered in this shift, but dated before the day that it opened. */
  backDated: number;
  expected: number;
}

const paymentsOfShift = groupIndex('payments', (payment) => payment.shiftId);
const expensesOfShift = groupIndex('expenses', (expense) => expense.shiftId);

/** The cash that has passed through a shift's drawer. */
export function shiftCash(books: Books, shift: Shift): ShiftCash {
  const folioIds = new Set(paymentsOfShift(books, shift.id).map(({ stayId }) => stayId));
  const lines = [...folioIds]
    .flatMap((id) => ledgerOf(books, id).lines)
    .filter((line): line is PaymentLine => line.type === 'payment' && line.record.shiftId === shift.id && counts(line));
  const own = lines.filter(({ record }) => !record.beforeShift);
  const received = sumOf(own, ({ effect }) => Math.max(0, effect.drawer));
  const net = sumOf(own, ({ effect }) => effect.drawer);
  const paidOut = sumOf(expensesOfShift(books, shift.id), ({ id, amount }) =>
    isMarked(books, 'deleted', id) ? 0 : amount,
  );
  return {
    received,
    refunded: received - net,
    paidOut,
    backDated: sumOf(lines, ({ effect }) => effect.drawer) - net,
    expected: shift.openingCash + net - paidOut,
  };
}
