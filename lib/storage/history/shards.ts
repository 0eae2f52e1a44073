import type { Disk } from '@/lib/device/disk-types';
import { newestRecord } from '@/lib/domain/books/backup-due';
import type { TotalsView } from '@/lib/domain/books/books';
import type { Life } from '@/lib/domain/books/derived-index';
import { keysOf } from '@/lib/domain/books/keys';
import type { OpenSum, Totals } from '@/lib/domain/books/shelf';
import { methodCounts } from '@/lib/domain/folio/payment-rules';
import { directoryOf } from '@/lib/domain/guests/directory';
import { usedNumbers } from '@/lib/domain/invoices/numbers';
import type { Guest } from '@/lib/domain/records/lodging';
import { TABLE_NAMES, type Row, type Tables } from '@/lib/domain/records/tables';
import { digestView } from '@/lib/domain/sync/digest';
import { UNKNOWN_TABLE, type Damage } from '../damage';
import type { Written } from '../manifest';
import { FORMAT } from '../migrations/formats';
import { checksIn } from '../row-checks';
import { readTableFile, tablePath, writeFolder, writeTableFiles } from '../table-file';
import { filterOf } from './key-filter';
import type { Planned } from './plan';

export const HISTORY = 'history';

const folderOf = (name: string): string => `${HISTORY}/${name}`;
const directoryPath = (folder: string): string => `${folder}/directory.txt`;

/** What is known of a folder of old records without reading it. The folder never changes. */
export interface Shard extends Life {
  name: string;
  tables: Written;
  /** A filter of its rows' keys. */
  keys: string;
  /** The last commit that wrote any of its rows. */
  seq: number;
  totals: Record<string, Totals | undefined>;
  /** Of its folios that are not settled. */
  openSums?: OpenSum[];
  /** The digest of its directory of guests. Without a sound one, a search reads the guests themselves. */
  directory?: string;
}

export interface Filed {
  shard: Shard;
  tables: Tables;
}

function totalsOf(view: TotalsView, tables: Tables): Totals {
  const totals = view.create();
  for (const table of view.tables) for (const row of tables[table] ?? []) view.update(totals, undefined, row, table);
  return totals;
}

async function writeDirectory(disk: Disk, folder: string, guests: Guest[]): Promise<string | undefined> {
  const text = directoryOf(guests);
  await disk.write(directoryPath(folder), text, { flush: false });
  return disk.digest(directoryPath(folder), text);
}

export async function readDirectory(disk: Disk, { name, directory }: Shard): Promise<string | undefined> {
  const path = directoryPath(folderOf(name));
  const text = directory && (await disk.read(path).catch(() => undefined));
  return text && (await disk.digest(path, text)) === directory ? text : undefined;
}

export async function writeShard(disk: Disk, name: string, { tables, ...known }: Planned): Promise<Filed> {
  const rows = Object.values<Row[]>(tables).flat();
  const { written, digest, directory } = await writeFolder(disk, folderOf(name), async (folder) => ({
    ...(await writeTableFiles(disk, folder, tables)),
    directory: tables.guests && (await writeDirectory(disk, folder, tables.guests)),
  }));
  const views: TotalsView[] = [methodCounts, usedNumbers, newestRecord];
  const shard: Shard = {
    name,
    ...known,
    tables: written,
    keys: filterOf(keysOf(rows)),
    seq: rows.reduce((last, { seq = 0 }) => Math.max(last, seq), 0),
    directory,
    totals: {
      ...Object.fromEntries(views.map((view) => [view.name, totalsOf(view, tables)])),
      [digestView.name]: digest,
    },
  };
  return { shard, tables };
}

interface ShardRead {
  tables: Tables;
  damage: Damage[];
  /** Every file is as it was written. */
  trusted: boolean;
}

/** Without `written`, as when its summary is lost, the folder says what it should hold. */
export async function readShard(disk: Disk, name: string, written: Written | undefined): Promise<ShardRead> {
  const folder = folderOf(name);
  const checks = checksIn(disk, folder);
  const listed = written ?? (await checks());
  const files = listed ? [] : await disk.list(folder);
  const present = TABLE_NAMES.filter((table) => listed?.[table] ?? files.includes(`${table}.json`));
  const read = await Promise.all(
    present.map((table) => readTableFile(disk, { folder, table, written: written?.[table], format: FORMAT, checks })),
  );
  return {
    tables: Object.fromEntries(present.map((table, index) => [table, read[index]?.rows])),
    damage:
      present.length > 0
        ? read.flatMap(({ damage }) => damage)
        : [{ table: UNKNOWN_TABLE, raw: '', reason: 'missing' }],
    trusted: read.every(({ trusted }) => trusted),
  };
}

/** Compares its files with their digests, and parses none. */
export async function isIntact(disk: Disk, { name, tables }: Shard): Promise<boolean> {
  for (const table of TABLE_NAMES.filter((each) => tables[each])) {
    if ((await disk.digest(tablePath(folderOf(name), table))) !== tables[table]?.digest) return false;
  }
  return true;
}
