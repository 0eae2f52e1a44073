import type { Disk } from '@/lib/device/disk-types';
import type { Books } from '@/lib/domain/books/books';
import { folioIdOf, type Row, type TableName } from '@/lib/domain/records/tables';
import { isActive, readStay } from '@/lib/domain/stays/history';
import type { Damage } from './damage';
import { arrayOfLines, checksum, parseJson } from './json';
import type { Written } from './manifest';
import { FORMAT, schemasOf } from './migrations/formats';
import { labelOf, verifyRows, writeChecks, type Check, type Checks } from './row-checks';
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

function roomHeldBy(books: Books, row: Row, table: TableName): string | undefined {
  const stay = (table === 'stays' || table === 'stayChanges') && readStay(books, folioIdOf(row, table));
  return stay && isActive(stay) ? stay.roomId : undefined;
}

export async function writeTableFiles(
  disk: Disk,
  folder: string,
  books: Books,
  tables: TableName[],
  onProgress?: OnProgress,
): Promise<Written> {
  const written: Written = {};
  const checks: Checks = {};
  for (const [index, table] of tables.entries()) {
    const path = tablePath(folder, table);
    const rows: Row[] = books.all(table);
    const lines = rows.map((row) => JSON.stringify(row));
    const text = `${arrayOfLines(lines)}\n`;
    await disk.write(path, text, { flush: false });
    written[table] = { rows: lines.length, digest: await disk.digest(path, text) };
    checks[table] = rows.map((row, place): Check => [
      checksum(lines[place] ?? ''),
      ...labelOf(row, table, roomHeldBy(books, row, table)),
    ]);
    if (lines.length > 0) await onProgress?.((index + 1) / tables.length);
  }
  await writeChecks(disk, folder, checks);
  return written;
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
  const checks = (await source.checks())?.[table];
  if (checks) return { ...verifyRows(table, candidates, checks), ...state };

  const rows = new Map<string, Row>();
  const damage: Damage[] = [];
  checkRows(table, candidates, rows, damage, schemasOf(format));
  if (lacksRows) damage.push({ table, raw: '', reason: 'missing' });
  else if (changed && damage.length === 0 && written?.rows !== 0) damage.push({ table, raw: '', reason: 'changed' });
  return { rows: [...rows.values()], damage, ...state };
}
