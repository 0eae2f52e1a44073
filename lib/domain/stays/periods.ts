import { addHours } from 'date-fns/addHours';
import { millisecondsInHour } from 'date-fns/constants';
import type { RateType } from '../records/lodging';
import type { Stay, StayPeriod } from '../records/stays';
import { Refusal } from '../refusals/refusal';
import { dayOf, daysBetween, fromWallTime, later, shiftDay, startOfDay, toWallTime } from '../time/calendar';
import type { Day, Instant, Period, WallTime } from '../time/calendar';
import { hasArrived } from './terms';

export const DAYS_IN_MONTH = 30;
const ARRIVAL_TIME = '14:00';
const DEPARTURE_TIME = '11:00';
const END_OF_NIGHT = '06:00';
const LONGEST_STAY_DAYS = 3660;

export const bookedPeriod = (stay: StayPeriod): Period => ({ start: stay.plannedStart, end: stay.plannedEnd });

/** Arrival and departure as they happened, or until then as they are booked. */
export function realPeriod(stay: Stay): Period {
  const start = stay.actualIn ?? stay.plannedStart;
  return { start, end: later(start, stay.actualOut ?? stay.plannedEnd) };
}

export const isSmallHours = ({ time }: WallTime): boolean => time < END_OF_NIGHT;

/** The first night of a guest who walks in. Before 06:00 it is the night under way, unless they are only early. */
export const firstNightOf = (arrival: WallTime, isEarlyArrival = false): Day =>
  isSmallHours(arrival) && !isEarlyArrival ? shiftDay(arrival.day, -1) : arrival.day;

/** Counts the hours, nights or months that a period is charged as. */
export function measure(
  rateType: RateType,
  { start, end }: Period,
  zone: string,
  firstNight = dayOf(start, zone),
): StayPeriod {
  const started =
    rateType === 'hour'
      ? (Date.parse(end) - Date.parse(start)) / millisecondsInHour
      : daysBetween(firstNight, dayOf(end, zone)) / (rateType === 'month' ? DAYS_IN_MONTH : 1);
  const units = Math.max(1, Math.ceil(started));
  const monthStarts = Array.from({ length: rateType === 'month' ? units : 0 }, (_, month) =>
    startOfDay(shiftDay(firstNight, month * DAYS_IN_MONTH), zone),
  );
  return { plannedStart: start, plannedEnd: end, firstNight, units, firstUnit: 0, monthStarts };
}

/** A stay over other dates. Nights keep their prices where only one end moves, and move along where both do. */
export function withDates(stay: Stay, period: Period, zone: string, firstNight?: Day): StayPeriod {
  const measured = measure(
    stay.rateType,
    period,
    zone,
    firstNight ?? (period.start === stay.plannedStart ? stay.firstNight : undefined),
  );
  const staysPut =
    stay.rateType === 'night' && (hasArrived(stay) || dayOf(period.end, zone) === dayOf(stay.plannedEnd, zone));
  return {
    ...measured,
    firstUnit: stay.firstUnit + (staysPut ? daysBetween(stay.firstNight, measured.firstNight) : 0),
  };
}

export function periodOf({
  plannedStart,
  plannedEnd,
  firstNight,
  units,
  firstUnit,
  monthStarts,
}: StayPeriod): StayPeriod {
  return { plannedStart, plannedEnd, firstNight, units, firstUnit, monthStarts };
}

export const isSamePeriod = (a: StayPeriod, b: StayPeriod): boolean =>
  JSON.stringify(periodOf(a)) === JSON.stringify(periodOf(b));

/** The same days and times, on another zone's clock. */
export function rezoned(period: StayPeriod, from: string, to: string): StayPeriod {
  const move = (instant: Instant): Instant => fromWallTime(toWallTime(instant, from), to);
  const { plannedStart, plannedEnd, monthStarts } = period;
  return {
    ...periodOf(period),
    plannedStart: move(plannedStart),
    plannedEnd: move(plannedEnd),
    monthStarts: monthStarts.map(move),
  };
}

/** How many of a stay's hours, nights or months lie behind a guest who is in. A month that has begun counts. */
export function unitsBehind(stay: Stay, now: Instant, zone: string): number {
  const nights = daysBetween(stay.firstNight, dayOf(now, zone));
  const hours = Math.floor((Date.parse(now) - Date.parse(stay.plannedStart)) / millisecondsInHour);
  return Math.max(0, { hour: hours, night: nights, month: Math.ceil(nights / DAYS_IN_MONTH) }[stay.rateType]);
}

export function checkPeriod({ start, end }: Period, zone: string): void {
  if (end <= start) throw new Refusal('stays.refused.endBeforeStart', { field: 'end' });
  if (daysBetween(dayOf(start, zone), dayOf(end, zone)) > LONGEST_STAY_DAYS) {
    throw new Refusal('stays.refused.tooLong', { field: 'end' });
  }
}

/** An hourly stay for today starts at once, and any other at the usual hour. */
export function defaultStart(rateType: RateType, day: Day, now: Instant, zone: string): WallTime {
  const clock = toWallTime(now, zone);
  return rateType === 'hour' && day === clock.day ? clock : { day, time: ARRIVAL_TIME };
}

/** The end of a stay of so many hours, nights or months. */
export function endAfter(
  rateType: RateType,
  start: WallTime,
  units: number,
  zone: string,
  firstNight = start.day,
): WallTime {
  if (rateType === 'hour') return toWallTime(addHours(fromWallTime(start, zone), units).toISOString(), zone);
  return { day: shiftDay(firstNight, units * (rateType === 'month' ? DAYS_IN_MONTH : 1)), time: DEPARTURE_TIME };
}

/** The end that keeps a stay as long as it was, after its start has moved. */
export function endAfterMoving(
  rateType: RateType,
  was: StayPeriod,
  start: WallTime,
  zone: string,
  firstNight = start.day,
): WallTime {
  if (rateType === 'hour') return endAfter('hour', start, was.units, zone);
  const { day, time } = toWallTime(was.plannedEnd, zone);
  const soonest = shiftDay(start.day, time > start.time ? 0 : 1);
  return { day: later(shiftDay(firstNight, daysBetween(was.firstNight, day)), soonest), time };
}
