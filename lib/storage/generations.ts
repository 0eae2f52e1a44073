import type { Disk } from '@/lib/device/disk-types';
import type { Books } from '@/lib/domain/books/books';
import { TABLE_NAMES, type TableName } from '@/lib/domain/records/tables';
import { arrayOfLines, withChecksum } from './json';
import { manifestText, type Manifest } from './manifest';
import { FORMAT } from './migrations/formats';
import type { OnProgress } from './store-types';

const ROOT = 'books';
const SCRATCH = `${ROOT}/scratch`;

/** One numbered folder of tables with its journal. */
export interface Generation {
  number: number;
  /** The number at which these books began, by a fresh install or a restore. Folding keeps it. */
  origin: number;
}

export const folderOf = ({ number, origin }: Generation): string => `${ROOT}/${number}-${origin}`;
export const tablePath = (folder: string, table: TableName): string => `${folder}/${table}.json`;
export const journalPath = (folder: string): string => `${folder}/journal.jsonl`;
export const manifestPath = (folder: string): string => `${folder}/manifest.json`;
export const sparePropertyPath = (folder: string): string => `${folder}/property-spare.json`;

type Head = Omit<Manifest, 'format' | 'tables'>;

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

/** Moves it out of the way first, so that half of one is never found. */
export async function removeGeneration(disk: Disk, generation: Generation): Promise<void> {
  await disk.remove(SCRATCH);
  await disk.moveFolder(folderOf(generation), SCRATCH);
  await disk.remove(SCRATCH);
}

/** No amount can be read without the property's currency, so its row is kept twice. */
export function writeSpareProperty(disk: Disk, folder: string, books: Books): Promise<void> {
  return disk.write(sparePropertyPath(folder), withChecksum(JSON.stringify(books.all('property'))));
}

async function writeScratch(disk: Disk, books: Books, head: Head, onProgress?: OnProgress) {
  const tables: Manifest['tables'] = {};
  await disk.remove(SCRATCH);
  for (const [index, table] of TABLE_NAMES.entries()) {
    const path = tablePath(SCRATCH, table);
    const lines = books.all(table).map((row) => JSON.stringify(row));
    const text = `${arrayOfLines(lines)}\n`;
    await disk.write(path, text);
    tables[table] = { rows: lines.length, digest: await disk.digest(path, text) };
    if (lines.length > 0) await onProgress?.((index + 1) / TABLE_NAMES.length);
  }
  await writeSpareProperty(disk, SCRATCH, books);
  await disk.write(journalPath(SCRATCH), '');
  await disk.write(`${SCRATCH}/format-${FORMAT}`, '');
  await disk.write(manifestPath(SCRATCH), manifestText({ format: FORMAT, ...head, tables }));
}

async function removeOlder(disk: Disk, current: Generation): Promise<void> {
  const all = await listGenerations(disk);
  const kept = [parentOf(current, all), ...replacedGenerations(current, all)];
  for (const generation of all) {
    if (generation.number < current.number && !kept.includes(generation)) await disk.remove(folderOf(generation));
  }
}

/** Writes the books aside and moves them into place, so that the generation is there whole or not at all. */
export async function writeGeneration(
  disk: Disk,
  generation: Generation,
  books: Books,
  head: Head,
  onProgress?: OnProgress,
): Promise<void> {
  try {
    await writeScratch(disk, books, head, onProgress);
    await disk.moveFolder(SCRATCH, folderOf(generation));
  } catch (error) {
    // A move that reports an error may have happened all the same, and the next opening would read it.
    if (!(await listGenerations(disk)).some(({ number }) => number === generation.number)) {
      await disk.remove(SCRATCH).catch(() => undefined);
      throw error;
    }
  }
  // The next generation clears up whatever this one can't.
  await removeOlder(disk, generation).catch(() => undefined);
}
