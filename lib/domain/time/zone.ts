import { tzOffset } from '@date-fns/tz';
import RAW_ZONES from '@vvo/tzdb/raw-time-zones.json';
import { millisecondsInDay } from 'date-fns/constants';

interface Zone {
  name: string;
  /** Other names for the same clock. */
  aliases: string[];
  country: string;
  cities: string[];
}

// Bundled, because Hermes cannot list zones.
export const ZONES: Zone[] = [
  ...RAW_ZONES.map((zone) => ({
    name: zone.name,
    aliases: zone.group,
    country: zone.countryName,
    cities: zone.mainCities,
  })),
  { name: 'UTC', aliases: ['Etc/UTC', 'GMT', 'Etc/GMT'], country: '', cities: [] },
];

export function findZone(name: string): Zone | undefined {
  return ZONES.find((zone) => zone.name === name) ?? ZONES.find((zone) => zone.aliases.includes(name));
}

const acceptedNames = new Map<string, string | undefined>();

// iOS rejects some names that it knows by another, and tzOffset then gives NaN without a word.
function acceptedName(zone: string): string | undefined {
  if (!acceptedNames.has(zone)) {
    const names = [zone, ...(findZone(zone)?.aliases ?? [])];
    acceptedNames.set(
      zone,
      names.find((name) => Number.isFinite(tzOffset(name, new Date(0)))),
    );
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
