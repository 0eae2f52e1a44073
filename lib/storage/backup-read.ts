import type { PickedFile } from '@/lib/device/pick-file-types';
import { createBooks } from '@/lib/domain/books/books';
import { instant } from '@/lib/domain/records/fields';
import type { Row, TableName, Tables } from '@/lib/domain/records/tables';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { isKnownZone } from '@/lib/domain/time/zone';
import { BACKUP_LIMIT_BYTES, BACKUP_LIMIT_MB, inSteps } from './backup-format';
import { parseBackup, type BackupParts } from './backup-parse';
import { UNKNOWN_TABLE, isTableName, toQuarantine, type Damage } from './damage';
import { isObject } from './json';
import { isPicture } from './pictures';
import { checkRows, rawText } from './salvage';
import type { Contents, OnProgress, StoreEnv } from './store-types';

export interface Backup extends Contents {
  createdAt: string | undefined;
  /** How many rows this reading set aside. They are in `tables.quarantine`, with those set aside before. */
  damagedRows: number;
}

async function checkTables(parts: BackupParts, damage: Damage[], onProgress?: OnProgress): Promise<Tables> {
  const sound = new Map<TableName, Map<string, Row>>();
  const checkSlice = (table: string, candidates: unknown[]): void => {
    if (isTableName(table)) {
      const rows = sound.get(table) ?? new Map<string, Row>();
      sound.set(table, rows);
      checkRows(table, candidates, rows, damage);
    } else {
      damage.push(
        ...candidates.map((row): Damage => ({
          table: UNKNOWN_TABLE,
          raw: rawText(row),
          reason: 'unknown',
          detail: table === UNKNOWN_TABLE ? undefined : table,
        })),
      );
    }
  };
  await inSteps(parts.tables, checkSlice, onProgress);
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

function checkPictures(parts: BackupParts, damage: Damage[]): Contents['pictures'] {
  const pictures = new Map<string, string>();
  for (const entry of parts.pictures) {
    if (isObject(entry) && typeof entry.name === 'string' && typeof entry.data === 'string' && isPicture(entry.data)) {
      pictures.set(entry.name, entry.data);
    } else {
      damage.push({ table: 'guests', raw: rawText(entry), reason: 'picture' });
    }
  }
  return pictures;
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

/** Checks a backup file and changes nothing. Refuses, by its cause, a file that can't be restored. */
export async function readBackup(
  file: Pick<PickedFile, 'size' | 'text'>,
  env: StoreEnv,
  onProgress?: OnProgress,
): Promise<Backup> {
  if (file.size > BACKUP_LIMIT_BYTES) {
    throw new Refusal('data.restore.tooLarge', { values: { limit: BACKUP_LIMIT_MB } });
  }
  await onProgress?.(0);
  const text = await file.text().catch(() => {
    throw new Refusal('data.restore.unreadable');
  });
  const parts = parseBackup(text);
  const damage: Damage[] = [];
  const tables = await checkTables(parts, damage, onProgress);
  checkCounts(parts, damage);
  checkProperty(tables, parts, damage);
  const pictures = checkPictures(parts, damage);
  const setAside = toQuarantine(damage, createBooks({ stays: tables.stays, bikeRentals: tables.bikeRentals }), env);
  return {
    tables: { ...tables, quarantine: [...(tables.quarantine ?? []), ...setAside] },
    pictures,
    createdAt: instant.safeParse(parts.createdAt).data,
    damagedRows: setAside.length,
  };
}
