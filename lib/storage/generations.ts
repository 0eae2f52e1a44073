import type { Disk, WriteOptions } from '@/lib/device/disk-types';
import { createBooks, type Books } from '@/lib/domain/books/books';
import { folioIdOf, type Row, type TableName, type Tables } from '@/lib/domain/records/tables';
import { isActive, readStay } from '@/lib/domain/stays/history';
import type { History } from './history/history';
import { planShards, rowsOutside } from './history/plan';
import { HISTORY, writeShard, type Filed, type Shard } from './history/shards';
import { arrayOfLines, withChecksum } from './json';
import { manifestText, parseManifest, type Manifest } from './manifest';
import { FORMAT } from './migrations/formats';
import { partOf } from './progress';
import type { OnProgress, StoreEnv } from './store-types';
import { writeFolder, writeTableFiles } from './table-file';

const ROOT = 'books';

/** One numbered folder of tables with its journal. */
export interface Generation {
  number: number;
  /** The number at which these books began, by a fresh install or a restore. Folding keeps it. */
  origin: number;
}

export const folderOf = ({ number, origin }: Generation): string => `${ROOT}/${number}-${origin}`;
export const summariesPath = (folder: string): string => `${folder}/history.json`;
export const journalPath = (folder: string): string => `${folder}/journal.jsonl`;
export const manifestPath = (folder: string): string => `${folder}/manifest.json`;
export const sparePath = (folder: string): string => `${folder}/property-spare.json`;

type Head = Omit<Manifest, 'format' | 'tables' | 'history'>;

/** For when the manifest is damaged: a file's name says the format too, from the second on. */
export async function formatByName(disk: Disk, folder: string): Promise<number> {
  return Number((await disk.list(folder)).map((name) => /^format-(\d+)$/.exec(name)?.[1]).find(Boolean) ?? 1);
}

/** Newest first. */
export async function listGenerations(disk: Disk): Promise<Generation[]> {
  return (await disk.list(ROOT))
    .map((name) => /^(\d+)-(\d+)$/.exec(name))
    .flatMap((match) => (match ? [{ number: Number(match[1]), origin: Number(match[2]) }] : []))
    .sort((a, b) => b.number - a.number);
}

/** The generation that was folded into this one. */
export function parentOf(current: Generation, all: Generation[]): Generation | undefined {
  return all.find(({ number, origin }) => number === current.number - 1 && origin === current.origin);
}

/** The last generation of each set of books that a restore replaced, newest first. */
export function replacedGenerations(current: Generation, all: Generation[]): Generation[] {
  return all.filter(({ origin }, index) => origin < current.origin && origin !== all[index - 1]?.origin);
}

/** No amount can be read without the property's currency, or billed without its tax, so those rows are kept twice. */
export const SPARE_TABLES = ['property', 'taxSettings'] as const;

export function writeSpares(disk: Disk, folder: string, books: Books, options?: WriteOptions): Promise<void> {
  const rows = SPARE_TABLES.flatMap((table): Row[] => books.all(table));
  return disk.write(sparePath(folder), withChecksum(JSON.stringify(rows)), options);
}

/** A shard is named for the generation that wrote it. */
export async function shardsWrittenBy(disk: Disk, isWanted: (generation: Generation) => boolean): Promise<string[]> {
  const numberOf = (name: string): number => parseInt(name, 10);
  return (await disk.list(HISTORY))
    .filter((name) => isWanted({ number: numberOf(name), origin: Number(name.split('-')[1]) }))
    .sort((a, b) => numberOf(b) - numberOf(a));
}

/** Deletes the shards that no generation names. With a manifest in doubt, it deletes none. */
export async function sweepShards(disk: Disk): Promise<void> {
  const unnamed = new Set(await disk.list(HISTORY));
  const all = unnamed.size > 0 ? await listGenerations(disk) : [];
  if (all.length === 0) return;
  for (const generation of all) {
    const manifest = parseManifest(await disk.read(manifestPath(folderOf(generation))));
    if (!manifest) return;
    for (const name of manifest.history?.names ?? []) unnamed.delete(name);
  }
  for (const name of unnamed) await disk.remove(`${HISTORY}/${name}`);
}

function roomHeldBy(books: Books, row: Row, table: TableName): string | undefined {
  const stay = (table === 'stays' || table === 'stayChanges') && readStay(books, folioIdOf(row, table));
  return stay && isActive(stay) ? stay.roomId : undefined;
}

async function fill(disk: Disk, folder: string, desk: Tables, shards: Shard[], head: Head, onProgress?: OnProgress) {
  const unflushed = { flush: false };
  const books = createBooks(desk);
  const { written: tables } = await writeTableFiles(disk, folder, desk, {
    roomOf: (row, table) => roomHeldBy(books, row, table),
    onProgress,
  });
  let history: Manifest['history'];
  if (shards.length > 0) {
    const text = arrayOfLines(shards.map((shard) => JSON.stringify(shard)));
    await disk.write(summariesPath(folder), text, unflushed);
    history = { names: shards.map(({ name }) => name), digest: await disk.digest(summariesPath(folder), text) };
  }
  await writeSpares(disk, folder, books, unflushed);
  await disk.write(journalPath(folder), '', unflushed);
  await disk.write(`${folder}/format-${FORMAT}`, '', unflushed);
  await disk.write(manifestPath(folder), manifestText({ format: FORMAT, ...head, tables, history }), unflushed);
}

async function removeOlder(disk: Disk, current: Generation): Promise<void> {
  const all = await listGenerations(disk);
  const kept = [parentOf(current, all), ...replacedGenerations(current, all)];
  for (const generation of all) {
    if (generation.number < current.number && !kept.includes(generation)) await disk.remove(folderOf(generation));
  }
  await sweepShards(disk);
}

/** Files what has settled in new shards, and writes the rest as a generation. Nothing counts until that is in place. */
export async function writeGeneration(
  { disk, env }: { disk: Disk; env: StoreEnv },
  generation: Generation,
  history: History,
  head: Head,
  onProgress?: OnProgress,
): Promise<void> {
  const { number, origin } = generation;
  const tables = history.deskTables();
  const planned = await planShards(tables, env, onProgress);
  const filed: Filed[] = [];
  try {
    // An earlier try at this number may have left some.
    for (const name of await shardsWrittenBy(disk, (by) => by.number === number))
      await disk.remove(`${HISTORY}/${name}`);
    for (const [index, shard] of planned.entries()) {
      filed.push(await writeShard(disk, `${number}-${origin}-${index}`, shard));
      await onProgress?.(filed.length / (planned.length + 1));
    }
    const desk = rowsOutside(tables, planned);
    const shards = [...history.shards, ...filed.map(({ shard }) => shard)];
    const onFilling = partOf(onProgress, filed.length / (filed.length + 1), 1);
    await writeFolder(disk, folderOf(generation), (folder) => fill(disk, folder, desk, shards, head, onFilling));
  } catch (error) {
    // A move that reports an error may have happened all the same, and the next opening would read it.
    if (!(await listGenerations(disk)).some((found) => found.number === number)) {
      await sweepShards(disk).catch(() => undefined);
      throw error;
    }
  }
  history.file(filed);
  // The next generation clears up whatever this one can't.
  await removeOlder(disk, generation).catch(() => undefined);
}
