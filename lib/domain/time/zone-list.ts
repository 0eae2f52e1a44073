import ZONE_TABLE from '@/lib/i18n/regions/zones.json';

interface Zone {
  name: string;
  /** Every name for the same clock. */
  aliases: string[];
  country?: string;
  /** The largest, in English. */
  cities: string[];
}

// Bundled, because Hermes cannot list zones.
export const ZONES: Zone[] = [
  ...Object.entries(ZONE_TABLE).map(([name, zone]) => ({ ...zone, name, aliases: [name, ...zone.aliases] })),
  { name: 'UTC', aliases: ['UTC', 'Etc/UTC', 'GMT', 'Etc/GMT'], cities: [] },
];

export function findZone(name: string): Zone | undefined {
  return ZONES.find((zone) => zone.name === name) ?? ZONES.find((zone) => zone.aliases.includes(name));
}
