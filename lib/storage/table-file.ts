import type { Disk } from '@/lib/device/disk-types';
import type { Row, TableName } from '@/lib/domain/records/tables';
import type { Damage } from './damage';
import { tablePath } from './generations';
import { parseJson } from './json';
import type { Manifest } from './manifest';
import { FORMAT, hasTable, schemasOf } from './migrations/formats';
import { checkRows, salvageLine } from './salvage';

interface TableFile {
  rows: Row[];
  damage: Damage[];
  /** The file is exactly as this version of the app wrote it. */
  trusted: boolean;
  /** The file is gone or lacks rows, as after a power cut. */
  cutShort: boolean;
}

export async function readTableFile(
  disk: Disk,
  folder: string,
  table: TableName,
  manifest: Manifest | undefined,
  format: number,
): Promise<TableFile> {
  const written = manifest?.tables[table];
  // The version that wrote this generation did not have the table yet.
  if (manifest ? !written : !hasTable(format, table)) return { rows: [], damage: [], trusted: true, cutShort: false };

  const path = tablePath(folder, table);
  const text = (await disk.read(path)) ?? '';
  const parsed = parseJson(text);
  const digest = written?.digest && (await disk.digest(path, text));
  const changed = Boolean(digest) && digest !== written?.digest;
  if (digest && !changed && format === FORMAT && Array.isArray(parsed)) {
    return { rows: parsed as Row[], damage: [], trusted: true, cutShort: false };
  }

  const candidates = Array.isArray(parsed) ? parsed : text.split('\n').flatMap(salvageLine);
  const rows = new Map<string, Row>();
  const damage: Damage[] = [];
  checkRows(table, candidates, rows, damage, schemasOf(format));
  const hasEnd = text.trimEnd().endsWith(']');
  const lacksRows = written ? candidates.length < written.rows : !hasEnd;
  if (lacksRows) damage.push({ table, raw: '', reason: 'missing' });
  else if (changed && damage.length === 0 && written?.rows !== 0) damage.push({ table, raw: '', reason: 'changed' });
  return { rows: [...rows.values()], damage, trusted: false, cutShort: lacksRows || !hasEnd };
}
