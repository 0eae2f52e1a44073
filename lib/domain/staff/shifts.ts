import { millisecondsInDay } from 'date-fns/constants';
import type { Books, View } from '../books/books';
import { groupIndex } from '../books/group-index';
import { periodIndex } from '../books/period-index';
import { moneyIn } from '../folio/folio';
import { isVoided } from '../folio/ledger';
import { sumOf } from '../money/arithmetic';
import { propertyOf } from '../books/property';
import type { Shift } from '../records/staff';
import { ascending, dayOf, startOfDay, toInstant, type Instant } from '../time/calendar';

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

export interface ShiftCash {
  /** Deposits and payments. */
  received: number;
  refunded: number;
  /** Entered in this shift, but dated before the day that it opened. The opening count already holds it. */
  backDated: number;
  expected: number;
}

// A payment is never edited, so its stamp says when and on which device it was entered.
const paymentsEntered = periodIndex('payments', (payment) => payment.updatedAt);

/** The cash that has passed through an open shift's drawer. */
export function shiftCash(books: Books, shift: Shift, now: Instant): ShiftCash {
  const { timeZone } = propertyOf(books);
  const firstDay = startOfDay(dayOf(shift.openedAt, timeZone), timeZone);
  // A day ahead, for lines that were stamped before the clock was set back.
  const end = toInstant(Math.max(Date.parse(now), Date.parse(shift.openedAt)) + millisecondsInDay);
  const cash = paymentsEntered(books, { start: shift.openedAt, end }).filter(
    (payment) => payment.method === 'cash' && payment.deviceId === drawerOf(shift) && !isVoided(books, payment),
  );
  const own = cash.filter(({ at }) => at >= firstDay);
  const received = sumOf(own, ({ kind, amount }) => (kind === 'refund' ? 0 : amount));
  const net = sumOf(own, moneyIn);
  return {
    received,
    refunded: received - net,
    backDated: sumOf(cash, moneyIn) - net,
    expected: shift.openingCash + net,
  };
}
