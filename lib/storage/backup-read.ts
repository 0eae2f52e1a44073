import { checkRoom } from '@/lib/device/disk-space';
import { createBooks } from '@/lib/domain/books/books';
import { sumOf } from '@/lib/domain/money/arithmetic';
import { instant } from '@/lib/domain/records/fields';
import type { Row, TableName, Tables } from '@/lib/domain/records/tables';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { isKnownZone } from '@/lib/domain/time/zone';
import { BACKUP_LIMIT_BYTES, BACKUP_LIMIT_GB } from './backup-format';
import { parseBackup, type BackupFile, type BackupParts } from './backup-parse';
import { isTableName, toQuarantine, type Damage } from './damage';
import { isObject } from './json';
import { schemasOf, upgrade } from './migrations/formats';
import { pictureNames } from './pictures';
import { partOf } from './progress';
import { checkRows, ofUnknownTable } from './salvage';
import type { Contents, OnProgress, StoreEnv } from './store-types';

export interface Backup extends Contents {
  createdAt: string | undefined;
  /** How many rows this reading set aside. They are in `tables.quarantine`, with those set aside before. */
  damagedRows: number;
  /** How many pictures its records name that the file does not hold. */
  picturesMissing: number;
  /** The file no longer holds what the app wrote. */
  isChanged: boolean;
}

const ROWS_PER_STEP = 2000;

async function checkTables(parts: BackupParts, damage: Damage[], onProgress?: OnProgress): Promise<Tables> {
  const sound = new Map<TableName, Map<string, Row>>();
  const checkSlice = (table: string, candidates: unknown[]): void => {
    if (isTableName(table)) {
      const rows = sound.get(table) ?? new Map<string, Row>();
      sound.set(table, rows);
      checkRows(table, candidates, rows, damage, schemasOf(parts.version));
    } else damage.push(...candidates.map((row) => ofUnknownTable(table, row)));
  };
  const total = sumOf(parts.tables, ([, candidates]) => candidates.length);
  let done = 0;
  for (const [table, candidates] of parts.tables) {
    for (let start = 0; start < candidates.length; start += ROWS_PER_STEP) {
      const slice = candidates.slice(start, start + ROWS_PER_STEP);
      checkSlice(table, slice);
      done += slice.length;
      await onProgress?.(done / total);
    }
  }
  return Object.fromEntries(Array.from(sound, ([table, rows]) => [table, [...rows.values()]]));
}

function checkCounts({ counts, tables }: BackupParts, damage: Damage[]): void {
  const found = new Map(tables);
  for (const [table, count] of Object.entries(isObject(counts) ? counts : {})) {
    if (isTableName(table) && (found.get(table)?.length ?? 0) < Number(count)) {
      damage.push({ table, raw: '', reason: 'missing' });
    }
  }
}

function countMissingPictures(tables: Tables, parts: BackupParts): number {
  const held = new Set(parts.pictureNames);
  return pictureNames({ all: (table) => tables[table] ?? [] }).filter((name) => !held.has(name)).length;
}

function checkProperty({ property: [property, ...others] = [] }: Tables, parts: BackupParts, damage: Damage[]): void {
  if (!property) {
    const wasThere = parts.salvaged || damage.some(({ table }) => table === 'property');
    throw new Refusal(wasThere ? 'data.restore.damagedProperty' : 'data.restore.notBackup');
  }
  if (others.length > 0) throw new Refusal('data.restore.twoProperties');
  if (!isKnownZone(property.timeZone)) {
    throw new Refusal('data.restore.unknownZone', { values: { zone: property.timeZone } });
  }
}

/** Refuses a file unread, if it is over the limit or there is no room to restore it. */
export function checkBackupSize({ size }: BackupFile, freeBytes: number): void {
  if (size > BACKUP_LIMIT_BYTES) throw new Refusal('data.restore.tooLarge', { values: { limit: BACKUP_LIMIT_GB } });
  checkRoom(size, freeBytes);
}

/** Checks a backup file and changes nothing. Refuses, by its cause, a file that can't be restored. */
export async function readBackup(file: BackupFile, env: StoreEnv, onProgress?: OnProgress): Promise<Backup> {
  await onProgress?.(0);
  const parts = await parseBackup(file, partOf(onProgress, 0, 0.7));
  const damage: Damage[] = [];
  const asWritten = await checkTables(parts, damage, partOf(onProgress, 0.7, 1));
  checkCounts(parts, damage);
  checkProperty(asWritten, parts, damage);
  const tables = upgrade(asWritten, parts.version);
  const folios = createBooks({ stays: tables.stays, bikeRentals: tables.bikeRentals, folios: tables.folios });
  const setAside = toQuarantine([...damage, ...parts.damagedPictures], folios, env);
  return {
    tables: { ...tables, quarantine: [...(tables.quarantine ?? []), ...setAside] },
    pictures: parts.pictures,
    createdAt: instant.safeParse(parts.createdAt).data,
    damagedRows: setAside.length,
    picturesMissing: countMissingPictures(tables, parts),
    isChanged: !(parts.matchesChecksum ?? (!parts.salvaged && setAside.length === 0)),
  };
}
