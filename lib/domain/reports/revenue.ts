import { sumEffects } from '../folio/effects';
import type { MoneyLine } from '../folio/lines';
import { PAYMENT_METHODS, type PaymentMethod } from '../records/ledger';
import { daysBetween, firstOfMonth, shiftDay, shiftMonth, startOfDay, type Day } from '../time/calendar';
import type { DayRange } from '../time/range';

/** Security that is applied to a bill is revenue, though no money comes in that day. */
export type RevenueSource = PaymentMethod | 'security';

export const sourceOf = (line: MoneyLine): RevenueSource => (line.type === 'payment' ? line.record.method : 'security');

export interface MethodTotal {
  method: RevenueSource;
  received: number;
  refunded: number;
  total: number;
}

export function totalsByMethod(takings: MoneyLine[]): MethodTotal[] {
  return [...new Set([...PAYMENT_METHODS, ...takings.map(sourceOf)])].map((method) => {
    const { received, refunded, revenue } = sumEffects(takings.filter((line) => sourceOf(line) === method));
    return { method, received, refunded, total: revenue };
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
export function revenueTrend(payments: MoneyLine[], range: DayRange, zone: string): Trend {
  const unit = daysBetween(range.first, range.last) < MOST_DAILY_BARS ? 'day' : 'month';
  const bars: Bar[] = [];
  let index = 0;
  for (let first = range.first; first <= range.last;) {
    const next = unit === 'day' ? shiftDay(first, 1) : shiftMonth(firstOfMonth(first), 1);
    const end = startOfDay(next, zone);
    let total = 0;
    for (let payment = payments[index]; payment && payment.at < end; payment = payments[++index]) {
      total += payment.effect.revenue;
    }
    bars.push({ first, total });
    first = next;
  }
  return { unit, bars };
}
