import type { Disk } from '@/lib/device/disk-types';
import type { Books, WritableBooks } from '@/lib/domain/books/books';
import { sumOf } from '@/lib/domain/money/arithmetic';
import { TABLE_NAMES, TABLE_SCHEMAS, type Row, type TableName, type Tables } from '@/lib/domain/records/tables';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { UNKNOWN_TABLE, toQuarantine, type Damage } from './damage';
import {
  SPARE_TABLES,
  folderOf,
  formatByName,
  journalPath,
  manifestPath,
  parentOf,
  shardsWrittenBy,
  sparePath,
  summariesPath,
  type Generation,
} from './generations';
import { History } from './history/history';
import type { Shard } from './history/shards';
import { readJournal } from './journal';
import { parseChecked, parseJson } from './json';
import { parseManifest, type Manifest } from './manifest';
import { FORMAT, hasTable, schemasOf, upgrade } from './migrations/formats';
import { checksIn } from './row-checks';
import type { StoreEnv } from './store-types';
import { readTableFile } from './table-file';

interface Loaded {
  /** Its books have whatever was found damaged already in `quarantine`. */
  history: History;
  manifest: Manifest | undefined;
  /** That of the files. */
  format: number;
  seq: number;
  damaged: boolean;
  /** Every file was exactly as this version of the app wrote it. */
  trusted: boolean;
  journalLength: number;
  journalEndsOpen: boolean;
}

export function tablesOf(books: Books): Tables {
  return Object.fromEntries(TABLE_NAMES.map((table) => [table, books.all(table)]));
}

/** A spare can be one commit behind, so it wins only over a row that is no newer. Gives the ids of those that did. */
async function applySpares(disk: Disk, folder: string, books: WritableBooks): Promise<string[]> {
  const spares = [parseChecked((await disk.read(sparePath(folder))) ?? '')].flat();
  return SPARE_TABLES.flatMap((table) => {
    const [spare] = spares.flatMap((row): Row[] => [TABLE_SCHEMAS[table].safeParse(row).data ?? []].flat());
    if (!spare || books.all(table).some((row) => (row.seq ?? 0) > (spare.seq ?? 0))) return [];
    books.forget({ [table]: books.all(table) });
    books.apply({ put: { [table]: [spare] } });
    return spare.id;
  });
}

function highestSeq(books: Books): number {
  return TABLE_NAMES.flatMap((table): Row[] => books.all(table)).reduce((seq, row) => Math.max(seq, row.seq ?? 0), 0);
}

/** Undefined unless they are exactly as they were written. */
async function readSummaries(disk: Disk, folder: string, manifest: Manifest | undefined): Promise<Shard[] | undefined> {
  if (!manifest?.history) return manifest && [];
  const text = (await disk.read(summariesPath(folder))) ?? '';
  const { digest } = manifest.history;
  const isSound = digest !== undefined && digest === (await disk.digest(summariesPath(folder), text));
  return isSound ? (parseJson(text) as Shard[] | undefined) : undefined;
}

/** The rows are left in the generation's own format. */
async function readGeneration(disk: Disk, generation: Generation, all: Generation[], env: StoreEnv): Promise<Loaded> {
  const folder = folderOf(generation);
  const manifest = parseManifest(await disk.read(manifestPath(folder)));
  const format = manifest?.format ?? (await formatByName(disk, folder));
  if (format > FORMAT) throw new Refusal('data.open.newer');
  const checks = checksIn(disk, folder);
  const readTable = async (table: TableName) => ({
    table,
    ...(await readTableFile(disk, { folder, table, written: manifest?.tables[table], format, checks })),
  });
  // The version that wrote this generation may not have had every table yet.
  const present = TABLE_NAMES.filter((table) => (manifest ? manifest.tables[table] : hasTable(format, table)));
  const [shards, journalText, files] = await Promise.all([
    readSummaries(disk, folder, manifest),
    disk.read(journalPath(folder)),
    Promise.all(present.map(readTable)),
  ]);

  // The parent's books with its journal are what this generation was written from, shards and all.
  const parent = files.some(({ cutShort }) => cutShort) && parentOf(generation, all);
  const before = parent && (await loadWhole(disk, parent, all, env, { to: format }));
  for (const file of files.filter(({ cutShort }) => cutShort)) {
    const { table } = file;
    const rows = shards && sumOf([manifest, ...shards], (part) => part?.tables[table]?.rows ?? 0);
    if (!before || (rows === undefined ? before.damaged : before.history.books.count(table) !== rows)) continue;
    Object.assign(file, { rows: before.history.books.all(table), damage: [] });
  }

  const history = new History(disk, env, Object.fromEntries(files.map(({ table, rows }) => [table, rows])), shards);
  const isOwn = ({ number, origin }: Generation): boolean =>
    origin === generation.origin && number <= generation.number;
  if (!shards) await history.salvage(manifest?.history?.names ?? (await shardsWrittenBy(disk, isOwn)));
  else if (before) await history.reopen(shards.map(({ name }) => name));

  const { books } = history;
  const damage: Damage[] = files.flatMap((file) => file.damage);
  if (journalText === undefined) damage.push({ table: UNKNOWN_TABLE, raw: '', reason: 'missing' });
  const journal = readJournal(journalText ?? '', manifest?.seq, damage, schemasOf(format));
  for (const changes of journal.commits) {
    await history.reopenFor(changes);
    books.apply(changes);
  }

  if (damage.length > 0) {
    await history.read();
    const mended = await applySpares(disk, folder, books);
    // A tax row that was set aside would stop all billing, which the spare makes needless.
    const lasting = damage.filter(
      ({ table, saved }) => table !== 'taxSettings' || !mended.includes(saved?.rowId ?? ''),
    );
    const changes = { put: { quarantine: toQuarantine(lasting, books, env) } };
    await history.reopenFor(changes);
    books.apply(changes);
  }
  return {
    history,
    manifest,
    format,
    seq: manifest && damage.length === 0 ? journal.seq : Math.max(journal.seq, highestSeq(books)),
    damaged: damage.length > 0 || history.found.damage,
    trusted: shards !== undefined && files.every(({ trusted }) => trusted) && !history.found.changes,
    journalLength: journalText?.length ?? 0,
    journalEndsOpen: journal.endsOpen,
  };
}

/** Reads a generation, replays its journal and upgrades it. It writes nothing, and rejects if a file can't be read. */
export async function loadGeneration(
  disk: Disk,
  generation: Generation,
  all: Generation[],
  env: StoreEnv,
  options?: Parameters<typeof upgrade>[2],
): Promise<Loaded> {
  const read = await readGeneration(disk, generation, all, env);
  if (read.format === FORMAT) return read;
  await read.history.read();
  return { ...read, history: new History(disk, env, upgrade(tablesOf(read.history.books), read.format, options)) };
}

/** With all its history in memory. */
export const loadWhole: typeof loadGeneration = async (...args) => {
  const loaded = await loadGeneration(...args);
  await loaded.history.read();
  return loaded;
};
