import type { Disk } from '@/lib/device/disk-types';
import { TABLE_NAMES, contentOf, type Row, type TableName, type Tables } from '@/lib/domain/records/tables';
import { digestView, type Digest } from '@/lib/domain/sync/digest';
import { hashText } from '@/lib/domain/text/hash';
import type { Damage } from './damage';
import { arrayOfLines, parseJson } from './json';
import type { Written } from './manifest';
import { FORMAT, schemasOf } from './migrations/formats';
import { labelOf, sumOfRow, verifyRows, writeChecks, type Check, type Checks } from './row-checks';
import { checkRows, salvageLine } from './salvage';
import type { OnProgress } from './store-types';

const SCRATCH = 'books/scratch';

export const tablePath = (folder: string, table: TableName): string => `${folder}/${table}.json`;

/** Fills a folder aside and moves it into place, so that it is there whole or not at all. The move flushes it. */
export async function writeFolder<Result>(
  disk: Disk,
  folder: string,
  fill: (scratch: string) => Promise<Result>,
): Promise<Result> {
  await disk.remove(SCRATCH);
  try {
    const result = await fill(SCRATCH);
    await disk.moveFolder(SCRATCH, folder);
    return result;
  } catch (error) {
    await disk.remove(SCRATCH).catch(() => undefined);
    throw error;
  }
}

interface Filing {
  /** The room that a row keeps occupied, which stays so if the row is damaged. */
  roomOf?(row: Row, table: TableName): string | undefined;
  onProgress?: OnProgress;
}

/** Writes a file for each table that `tables` has, and the checks of them all. Gives sync's digest of the rows too. */
export async function writeTableFiles(
  disk: Disk,
  folder: string,
  tables: Tables,
  { roomOf, onProgress }: Filing = {},
): Promise<{ written: Written; digest: Digest }> {
  const written: Written = {};
  const digest: Digest = {};
  const checks: Checks = {};
  const names = TABLE_NAMES.filter((table) => tables[table]);
  for (const [index, table] of names.entries()) {
    const lines: string[] = [];
    const rowChecks: Check[] = (checks[table] = []);
    let sum = 0;
    for (const row of tables[table] ?? []) {
      const content = contentOf(row);
      const hash = hashText(content);
      lines.push(row.seq === undefined ? content : `${content.slice(0, -1)},"seq":${row.seq}}`);
      rowChecks.push([sumOfRow(hash, row.seq), ...labelOf(row, table, roomOf?.(row, table))]);
      sum = digestView.combine(sum, hash);
    }
    const path = tablePath(folder, table);
    const text = `${arrayOfLines(lines)}\n`;
    await disk.write(path, text, { flush: false });
    written[table] = { rows: lines.length, digest: await disk.digest(path, text) };
    digest[table] = sum;
    if (lines.length > 0) await onProgress?.((index + 1) / names.length);
  }
  await writeChecks(disk, folder, checks);
  return { written, digest };
}

interface TableSource {
  folder: string;
  table: TableName;
  written: Written[string] | undefined;
  format: number;
  checks(): Promise<Checks | undefined>;
}

interface TableFile {
  rows: Row[];
  damage: Damage[];
  /** The file is exactly as this version of the app wrote it. */
  trusted: boolean;
  /** The file is gone or lacks rows. */
  cutShort: boolean;
}

export async function readTableFile(disk: Disk, source: TableSource): Promise<TableFile> {
  const { folder, table, written, format } = source;
  const path = tablePath(folder, table);
  const text = (await disk.read(path)) ?? '';
  const parsed = parseJson(text);
  const digest = written?.digest && (await disk.digest(path, text));
  const changed = Boolean(digest) && digest !== written?.digest;
  if (digest && !changed && format === FORMAT && Array.isArray(parsed)) {
    return { rows: parsed as Row[], damage: [], trusted: true, cutShort: false };
  }

  const candidates = Array.isArray(parsed) ? parsed : text.split('\n').flatMap(salvageLine);
  const hasEnd = text.trimEnd().endsWith(']');
  const lacksRows = written ? candidates.length < written.rows : !hasEnd;
  const state = { trusted: false, cutShort: lacksRows || !hasEnd };
  const checks = await source.checks();
  if (checks?.[table]) return { ...verifyRows(table, candidates, checks), ...state };

  const rows = new Map<string, Row>();
  const damage: Damage[] = [];
  checkRows(table, candidates, rows, damage, schemasOf(format));
  if (lacksRows) damage.push({ table, raw: '', reason: 'missing' });
  else if (changed && damage.length === 0 && written?.rows !== 0) damage.push({ table, raw: '', reason: 'changed' });
  return { rows: [...rows.values()], damage, ...state };
}
