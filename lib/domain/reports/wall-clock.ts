import { millisecondsInDay } from 'date-fns/constants';
import { toInstant, type Instant } from '../time/calendar';
import { zoneOffset } from '../time/zone';

/** Writes many instants as 2027-06-10 14:00. It asks for the zone's offset by the day, as each asking is slow. */
export function wallClock(zone: string): (instant: Instant) => string {
  const offsets = new Map<number, number>();
  const offsetOn = (utcDay: number): number => {
    const offset = offsets.get(utcDay) ?? zoneOffset(zone, utcDay * millisecondsInDay);
    offsets.set(utcDay, offset);
    return offset;
  };
  return (instant) => {
    const epochMs = Date.parse(instant);
    const utcDay = Math.floor(epochMs / millisecondsInDay);
    const clocksChange = offsetOn(utcDay) !== offsetOn(utcDay + 1);
    const shifted = toInstant(epochMs + (clocksChange ? zoneOffset(zone, epochMs) : offsetOn(utcDay)));
    return `${shifted.slice(0, 10)} ${shifted.slice(11, 16)}`;
  };
}
