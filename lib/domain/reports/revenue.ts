import { moneyIn } from '../folio/folio';
import { sumOf } from '../money/arithmetic';
import { PAYMENT_METHODS, type Payment, type PaymentMethod } from '../records/ledger';
import { daysBetween, firstOfMonth, shiftDay, shiftMonth, startOfDay, type Day } from '../time/calendar';
import type { DayRange } from '../time/range';

export interface MethodTotal {
  method: PaymentMethod;
  received: number;
  refunded: number;
  total: number;
}

export function totalsByMethod(payments: Payment[]): MethodTotal[] {
  return PAYMENT_METHODS.map((method) => {
    const own = payments.filter((payment) => payment.method === method);
    const total = sumOf(own, moneyIn);
    const refunded = sumOf(own, ({ kind, amount }) => (kind === 'refund' ? amount : 0));
    return { method, received: total + refunded, refunded, total };
  });
}

export interface Bar {
  first: Day;
  total: number;
}

export interface Trend {
  unit: 'day' | 'month';
  bars: Bar[];
}

const MOST_DAILY_BARS = 62;

/** Revenue by the day, or by the month over a long range. The payments are those of the range, oldest first. */
export function revenueTrend(payments: Payment[], range: DayRange, zone: string): Trend {
  const unit = daysBetween(range.first, range.last) < MOST_DAILY_BARS ? 'day' : 'month';
  const bars: Bar[] = [];
  let index = 0;
  for (let first = range.first; first <= range.last;) {
    const next = unit === 'day' ? shiftDay(first, 1) : shiftMonth(firstOfMonth(first), 1);
    const end = startOfDay(next, zone);
    let total = 0;
    for (let payment = payments[index]; payment && payment.at < end; payment = payments[++index]) {
      total += moneyIn(payment);
    }
    bars.push({ first, total });
    first = next;
  }
  return { unit, bars };
}
