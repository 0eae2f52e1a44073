import { rowsAround } from '../books/around';
import type { Books, View } from '../books/books';
import { keyIndex, openIndex } from '../books/group-index';
import { isMarked } from '../books/marks';
import { ledgerOf } from '../folio/ledger';
import { counts, type FolioLine, type PaymentLine } from '../folio/lines';
import { sumOf } from '../money/arithmetic';
import { propertyOf } from '../books/property';
import type { Expense } from '../records/expenses';
import type { Payment } from '../records/ledger';
import type { Shift } from '../records/staff';
import { ascending, dayOf, isWithin, type Instant, type Period } from '../time/calendar';

export const drawerOf = (shift: Shift): string => shift.drawerId ?? shift.deviceId;

const shiftsByState = openIndex('shifts', (shift) => (shift.closedAt ? undefined : 'open'));

export const openShifts = (books: Books): Shift[] => [...shiftsByState(books, 'open')];

/** By their numbers, so that a shift closed on a wrong clock hides no later one. */
const inTurn = (a: Shift, b: Shift): number =>
  (a.number ?? 0) - (b.number ?? 0) || ascending(a.closedAt ?? '', b.closedAt ?? '');

const lastClosedByDrawer: View<Map<string, Shift>, 'shifts'> = {
  tables: ['shifts'],
  // Each drawer's last handover stays in memory.
  isPartial: true,
  create: () => new Map(),
  update(last, _, shift) {
    if (!shift?.closedAt) return;
    const known = last.get(drawerOf(shift));
    if (!known || known.id === shift.id || inTurn(known, shift) <= 0) last.set(drawerOf(shift), shift);
  },
};

export const lastHandoverOn = (books: Books, drawerId: string): Shift | undefined =>
  books.view(lastClosedByDrawer).get(drawerId);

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

export interface Cash {
  /** Deposits, payments and security deposits. */
  received: number;
  /** Refunds, and security that was returned. */
  refunded: number;
  /** Expenses paid from the drawer. */
  paidOut: number;
  net: number;
}

/** What some lines and expenses do to a drawer. */
export function cashOf(lines: FolioLine[], expenses: Expense[]): Cash {
  const received = sumOf(lines, ({ effect }) => Math.max(0, effect.drawer));
  const refunded = sumOf(lines, ({ effect }) => Math.max(0, -effect.drawer));
  const paidOut = sumOf(expenses, ({ amount }) => amount);
  return { received, refunded, paidOut, net: received - refunded - paidOut };
}

export interface ShiftCash extends Cash {
  /** Entered in this shift, but dated before the day that it opened. */
  backDated: number;
  expected: number;
}

const paymentsOfShift = keyIndex('payments', 'shiftId');
const expensesOfShift = keyIndex('expenses', 'shiftId');

/** The cash that has passed through a shift's drawer. */
export function shiftCash(books: Books, shift: Shift): ShiftCash {
  const folioIds = new Set(paymentsOfShift(books, shift.id).map(({ stayId }) => stayId));
  const lines = [...folioIds]
    .flatMap((id) => ledgerOf(books, id).lines)
    .filter((line): line is PaymentLine => line.type === 'payment' && line.record.shiftId === shift.id && counts(line));
  const cash = cashOf(
    lines.filter(({ record }) => !record.beforeShift),
    expensesOfShift(books, shift.id).filter(({ id }) => !isMarked(books, 'deleted', id)),
  );
  const backDated = sumOf(lines, ({ record, effect }) => (record.beforeShift ? effect.drawer : 0));
  return { ...cash, backDated, expected: shift.openingCash + cash.net };
}

/** What this device's drawer should hold, while a shift is open on it. */
export function expectedInDrawer(books: Books, deviceId: string): number | undefined {
  const shift = shiftOn(books, deviceId);
  return shift && shiftCash(books, shift).expected;
}

/** Those that were closed in a period, on any drawer, newest first. */
export const shiftsClosedWithin = (books: Books, period: Period): Shift[] =>
  rowsAround(books, 'shifts', period)
    .filter(({ closedAt }) => closedAt !== undefined && isWithin(closedAt, period))
    .sort((a, b) => ascending(b.closedAt ?? '', a.closedAt ?? '') || inTurn(b, a));
