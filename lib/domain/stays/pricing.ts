import { addHours } from 'date-fns/addHours';
import { millisecondsInHour } from 'date-fns/constants';
import { MAX_AMOUNT, priceLine, type Priced, type TaxTerms } from '../money/arithmetic';
import { RATE_TYPES, type RateType, type Room, type Stay } from '../records/lodging';
import { Refusal } from '../refusals/refusal';
import { dayOf, daysBetween, fromWallTime, shiftDay, toWallTime } from '../time/calendar';
import type { Day, Instant, Period, WallTime } from '../time/calendar';

const DAYS_IN_MONTH = 30;
const ARRIVAL_TIME = '14:00';
const DEPARTURE_TIME = '11:00';
const LONGEST_STAY_DAYS = 3660;

const RATE_FIELDS = { hour: 'rateHour', night: 'rateNight', month: 'rateMonth' } as const;

export const rateOf = (room: Room, rateType: RateType): number | undefined => room[RATE_FIELDS[rateType]];

export const offeredRateTypes = (room: Room): RateType[] =>
  RATE_TYPES.filter((rateType) => rateOf(room, rateType) !== undefined);

export const bookedPeriod = (stay: Stay): Period => ({ start: stay.plannedStart, end: stay.plannedEnd });

const calendarDays = ({ start, end }: Period, zone: string): number =>
  daysBetween(dayOf(start, zone), dayOf(end, zone));

/** The hours, nights or months that a period is charged as. */
export function unitsOf(rateType: RateType, period: Period, zone: string): number {
  const started =
    rateType === 'hour'
      ? (Date.parse(period.end) - Date.parse(period.start)) / millisecondsInHour
      : calendarDays(period, zone) / (rateType === 'month' ? DAYS_IN_MONTH : 1);
  return Math.max(1, Math.ceil(started));
}

/** From arrival until now. A guest who came after midnight has still had the booked night that was under way. */
export function usedPeriod(stay: Stay, now: Instant, zone: string): Period {
  const start = stay.actualIn ?? stay.plannedStart;
  const { day, time } = toWallTime(start, zone);
  const cameOvernight = stay.rateType !== 'hour' && time < DEPARTURE_TIME && dayOf(stay.plannedStart, zone) < day;
  return { start: cameOvernight ? fromWallTime({ day: shiftDay(day, -1), time }, zone) : start, end: now };
}

export interface Quote extends Priced {
  rateType: RateType;
  rate: number;
  units: number;
  days: number;
}

export function quoteStay(
  { rateType, rate }: Pick<Stay, 'rateType' | 'rate'>,
  period: Period,
  zone: string,
  tax: TaxTerms,
): Quote {
  const units = unitsOf(rateType, period, zone);
  return {
    rateType,
    rate,
    units,
    days: calendarDays(period, zone),
    ...priceLine({ qty: units, unitPrice: rate, ...tax }),
  };
}

export function checkPeriod(period: Period, zone: string): void {
  if (period.end <= period.start) throw new Refusal('stays.refused.endBeforeStart', { field: 'end' });
  if (calendarDays(period, zone) > LONGEST_STAY_DAYS) throw new Refusal('stays.refused.tooLong', { field: 'end' });
}

export function checkLineSize({ qty, unitPrice }: { qty: number; unitPrice: number }): void {
  if (qty * unitPrice > MAX_AMOUNT) throw new Refusal('folio.refused.lineTooLarge', { amount: MAX_AMOUNT });
}

/** An hourly stay for today starts at once, and any other at the usual hour. */
export function defaultStart(rateType: RateType, day: Day, now: Instant, zone: string): WallTime {
  const clock = toWallTime(now, zone);
  return rateType === 'hour' && day === clock.day ? clock : { day, time: ARRIVAL_TIME };
}

/** The end of a stay of so many hours, nights or months. */
export function endAfter(rateType: RateType, start: WallTime, units: number, zone: string): WallTime {
  if (rateType === 'hour') return toWallTime(addHours(fromWallTime(start, zone), units).toISOString(), zone);
  return { day: shiftDay(start.day, units * (rateType === 'month' ? DAYS_IN_MONTH : 1)), time: DEPARTURE_TIME };
}

/** The end that keeps a stay as long as it was, after its start has moved. */
export function endAfterMoving(rateType: RateType, was: Period, start: WallTime, zone: string): WallTime {
  if (rateType === 'hour') return endAfter('hour', start, unitsOf('hour', was, zone), zone);
  const { time } = toWallTime(was.end, zone);
  return { day: shiftDay(start.day, Math.max(calendarDays(was, zone), time > start.time ? 0 : 1)), time };
}
