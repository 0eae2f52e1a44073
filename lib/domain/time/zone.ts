import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay } from 'date-fns/constants';
import { findZone } from './zone-list';

const isAccepted = (name: string): boolean => Number.isFinite(tzOffset(name, new Date(0)));

const acceptedNames = new Map<string, string | undefined>();

// iOS rejects some names that it knows by another, and tzOffset then gives NaN without a word.
function acceptedName(zone: string): string | undefined {
  if (!acceptedNames.has(zone)) {
    acceptedNames.set(zone, isAccepted(zone) ? zone : findZone(zone)?.aliases.find(isAccepted));
  }
  return acceptedNames.get(zone);
}

export function isKnownZone(zone: string): boolean {
  return acceptedName(zone) !== undefined;
}

function askOffset(zone: string, epochMs: number): number {
  const name = acceptedName(zone);
  if (name === undefined) throw new RangeError(`Unknown time zone: ${zone}`);
  return Math.round(tzOffset(name, new Date(epochMs)) * 60_000);
}

// Asking Intl is slow, and the answer seldom changes within a day.
const offsetsAtMidnight = new Map<string, number>();

function offsetOn(zone: string, utcDay: number): number {
  const key = `${utcDay} ${zone}`;
  const offset = offsetsAtMidnight.get(key) ?? askOffset(zone, utcDay * millisecondsInDay);
  offsetsAtMidnight.set(key, offset);
  return offset;
}

/** How far the zone's clocks are ahead of UTC at a moment, in milliseconds. */
export function zoneOffset(zone: string, epochMs: number): number {
  const utcDay = Math.floor(epochMs / millisecondsInDay);
  const offset = offsetOn(zone, utcDay);
  return offset === offsetOn(zone, utcDay + 1) ? offset : askOffset(zone, epochMs);
}
