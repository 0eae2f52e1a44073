import { Refusal } from '../refusals/refusal';
import { firstOfMonth, lastOfMonth, shiftMonth, type Day } from './calendar';

/** Days on the property's calendar, both included. */
export interface DayRange {
  first: Day;
  last: Day;
}

const MAX_YEARS = 10;

export const dayRange = (day: Day): DayRange => ({ first: day, last: day });

export const monthRange = (day: Day): DayRange => ({ first: firstOfMonth(day), last: lastOfMonth(day) });

export const QUICK_RANGES = {
  today: dayRange,
  thisMonth: monthRange,
  lastMonth: (today) => monthRange(shiftMonth(today, -1)),
  thisQuarter(today) {
    const first = shiftMonth(firstOfMonth(today), -((Number(today.slice(5, 7)) - 1) % 3));
    return { first, last: lastOfMonth(shiftMonth(first, 2)) };
  },
  thisYear: (today) => ({ first: `${today.slice(0, 4)}-01-01`, last: `${today.slice(0, 4)}-12-31` }),
} satisfies Record<string, (today: Day) => DayRange>;

export type QuickRange = keyof typeof QUICK_RANGES;

export function rangeRefusal({ first, last }: DayRange): Refusal | undefined {
  if (last < first) return new Refusal('reports.refused.backwards', { field: 'last' });
  if (last < shiftMonth(first, MAX_YEARS * 12)) return undefined;
  return new Refusal('reports.refused.tooLong', { field: 'last', values: { years: MAX_YEARS } });
}

export function checkRange(range: DayRange): void {
  const refusal = rangeRefusal(range);
  if (refusal) throw refusal;
}
