import type { RateType } from '../records/lodging';
import { fromWallTime, type Day, type Instant, type WallTime } from '../time/calendar';
import { defaultStart, endAfter, endAfterMoving, firstNightOf, measure } from './periods';

/** The times of a booking while it is being entered. */
export interface BookingTimes {
  rateType: RateType;
  start: WallTime;
  end: WallTime;
  /** When "Check in now" was chosen. It stands in for the start, which is kept in case it is unchosen. */
  walkInAt?: WallTime;
  /** For a start in the past: whether the guest came then. */
  arrived?: 'yes' | 'no';
  earlyArrival: boolean;
}

export const arrivalOf = ({ walkInAt, start }: BookingTimes): WallTime => walkInAt ?? start;

export const isGuestHere = ({ walkInAt, arrived }: BookingTimes): boolean =>
  walkInAt !== undefined || arrived === 'yes';

export const firstNightFor = (times: BookingTimes): Day =>
  firstNightOf(arrivalOf(times), times.earlyArrival || !isGuestHere(times));

function oneUnit(times: BookingTimes, zone: string): WallTime {
  return endAfter(times.rateType, arrivalOf(times), 1, zone, firstNightFor(times));
}

/** One hour, night or month, from the usual time on a day or from a walk-in. */
export function usualTimes(
  rateType: RateType,
  day: Day,
  now: Instant,
  zone: string,
  walkInAt?: WallTime,
): BookingTimes {
  const start = defaultStart(rateType, day, now, zone);
  const times = { rateType, start, end: start, walkInAt, arrived: undefined, earlyArrival: false };
  return { ...times, end: oneUnit(times, zone) };
}

/** The times after a choice. A date that was typed stays, and the others follow the choice. */
export function retimed(
  before: BookingTimes,
  choice: Partial<BookingTimes>,
  typed: { start?: boolean; end?: boolean },
  now: Instant,
  zone: string,
): Pick<BookingTimes, 'start' | 'end'> {
  const next = { ...before, ...choice };
  const { rateType } = next;
  const isNewRate = rateType !== before.rateType;
  const start = isNewRate && !typed.start ? defaultStart(rateType, next.start.day, now, zone) : next.start;
  if (typed.end) return { start, end: next.end };
  if (isNewRate) return { start, end: oneUnit({ ...next, start }, zone) };
  const dates = { start: fromWallTime(arrivalOf(before), zone), end: fromWallTime(before.end, zone) };
  const was = measure(rateType, dates, zone, firstNightFor(before));
  return { start, end: endAfterMoving(rateType, was, arrivalOf(next), zone, firstNightFor(next)) };
}
