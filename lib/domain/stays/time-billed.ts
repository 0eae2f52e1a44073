import { millisecondsInMinute } from 'date-fns/constants';
import type { RateType } from '../records/lodging';
import type { Stay, StayPeriod } from '../records/stays';
import { dayOf, fromWallTime, later, toInstant, toWallTime, type Instant } from '../time/calendar';
import { endAfterMoving, firstNightOf, periodOf, withDates } from './periods';

/** How far from its booked start an hourly stay can begin without a question. */
const HOURLY_LEEWAY_MS = 30 * millisecondsInMinute;

/** `booked` keeps the booked price, `used` runs from the arrival to the booked end, `moved` starts the booked hours now. */
export type ArrivalBasis = 'booked' | 'used' | 'moved';

interface ArrivalChoices {
  /** The guest comes at another time than booked, so the desk is asked. */
  asks: boolean;
  periods: { booked: StayPeriod } & Partial<Record<ArrivalBasis, StayPeriod>>;
}

/** Whether a guest booked from this moment would by now be more than a little late. */
export const startsInPast = (rateType: RateType, start: Instant, now: Instant, zone: string): boolean =>
  rateType === 'hour' ? Date.parse(now) - Date.parse(start) > HOURLY_LEEWAY_MS : dayOf(start, zone) < dayOf(now, zone);

const lateness = (stay: Stay, arrival: Instant): number => Date.parse(arrival) - Date.parse(stay.plannedStart);

/** The time that can be billed to a guest who arrives at a moment. */
export function arrivalChoices(stay: Stay, arrival: Instant, zone: string, isEarlyArrival?: boolean): ArrivalChoices {
  const clock = toWallTime(arrival, zone);
  const night = firstNightOf(clock, isEarlyArrival);
  const isHourly = stay.rateType === 'hour';
  const isOnTime = isHourly
    ? Math.abs(lateness(stay, arrival)) <= HOURLY_LEEWAY_MS
    : clock.day === dayOf(stay.plannedStart, zone) || night === stay.firstNight;
  const isOver = arrival >= stay.plannedEnd;
  if (isOnTime && !isOver) return { asks: false, periods: { booked: periodOf(stay) } };

  const end = isHourly
    ? toInstant(Date.parse(stay.plannedEnd) + lateness(stay, arrival))
    : fromWallTime(endAfterMoving(stay.rateType, stay, clock, zone, night), zone);
  const moved = withDates(stay, { start: arrival, end }, zone, night);
  if (isOver) return { asks: true, periods: { booked: moved } };
  const used = withDates(stay, { start: arrival, end: stay.plannedEnd }, zone, night);
  if (arrival < stay.plannedStart) return { asks: true, periods: { booked: moved, used } };
  return { asks: true, periods: { booked: periodOf(stay), used, ...(isHourly && { moved }) } };
}

/** From the start of the time billed until the guest leaves. Hours count from an arrival that was a little late. */
export function timeUsed(stay: Stay, departure: Instant, zone: string): StayPeriod {
  const arrival = stay.actualIn ?? stay.plannedStart;
  const fromArrival = stay.rateType === 'hour' && lateness(stay, arrival) <= HOURLY_LEEWAY_MS;
  const start = fromArrival ? later(arrival, stay.plannedStart) : stay.plannedStart;
  return withDates(stay, { start, end: later(start, departure) }, zone, stay.firstNight);
}
