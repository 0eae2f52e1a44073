import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { zoneOffset } from './zone';

/** A moment, as Date.toISOString writes it. Instants compare as strings. */
export type Instant = string;
/** A calendar day, as 2027-06-10. */
export type Day = string;

/** What the property's calendar and clock show. */
export interface WallTime {
  day: Day;
  /** As 14:00. */
  time: string;
}

/** From `start` up to, but not including, `end`. */
export interface Period {
  start: Instant;
  end: Instant;
}

export const toInstant = (epochMs: number): Instant => new Date(epochMs).toISOString();

export function toWallTime(instant: Instant, zone: string): WallTime {
  const epochMs = Date.parse(instant);
  const shifted = toInstant(epochMs + zoneOffset(zone, epochMs));
  return { day: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

/** A time that clocks show twice is the first of the two. One that they skip moves forward. */
export function fromWallTime({ day, time }: WallTime, zone: string): Instant {
  const asUtc = Date.parse(`${day}T${time}:00.000Z`);
  const early = asUtc - zoneOffset(zone, asUtc - millisecondsInDay);
  const late = asUtc - zoneOffset(zone, asUtc + millisecondsInDay);
  const shows = (epochMs: number): boolean => epochMs + zoneOffset(zone, epochMs) === asUtc;
  return toInstant(!shows(early) && shows(late) ? late : early);
}

export const dayOf = (instant: Instant, zone: string): Day => toWallTime(instant, zone).day;

/** The day as a Date for date-fns. Noon keeps it clear of the device's own clock changes. */
export const dayAsDate = (day: Day): Date => new Date(`${day}T12:00:00`);

const dateAsDay = (date: Date): Day => lightFormat(date, 'yyyy-MM-dd');

export const shiftDay = (day: Day, days: number): Day => dateAsDay(addDays(dayAsDate(day), days));

export const shiftMonth = (day: Day, months: number): Day => dateAsDay(addMonths(dayAsDate(day), months));

export const firstOfMonth = (day: Day): Day => `${day.slice(0, 8)}01`;

export const lastOfMonth = (day: Day): Day => shiftDay(shiftMonth(firstOfMonth(day), 1), -1);

export const daysBetween = (first: Day, last: Day): number =>
  differenceInCalendarDays(dayAsDate(last), dayAsDate(first));

export const startOfDay = (day: Day, zone: string): Instant => fromWallTime({ day, time: '00:00' }, zone);

/** The whole of the days from `first` to `last`, both included. */
export function periodOfDays(first: Day, last: Day, zone: string): Period {
  return { start: startOfDay(first, zone), end: startOfDay(shiftDay(last, 1), zone) };
}

export const isWithin = (moment: Instant, { start, end }: Period): boolean => moment >= start && moment < end;

/** Sorts instants, days and other ASCII keys, far faster than localeCompare. */
export const ascending = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

export const earlier = (a: Instant, b: Instant): Instant => (a < b ? a : b);

export const later = (a: Instant, b: Instant): Instant => (a > b ? a : b);
