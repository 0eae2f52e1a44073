import type { Disk } from '@/lib/device/disk-types';
import { createBooks, type Books, type WritableBooks } from '@/lib/domain/books/books';
import { TABLE_NAMES, TABLE_SCHEMAS, type Row, type TableName, type Tables } from '@/lib/domain/records/tables';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { UNKNOWN_TABLE, toQuarantine, type Damage } from './damage';
import {
  folderOf,
  formatByName,
  journalPath,
  manifestPath,
  parentOf,
  sparePropertyPath,
  type Generation,
} from './generations';
import { readJournal } from './journal';
import { parseChecked } from './json';
import { parseManifest, type Manifest } from './manifest';
import { FORMAT, schemasOf, upgrade } from './migrations/formats';
import type { StoreEnv } from './store-types';
import { readTableFile } from './table-file';

interface Loaded {
  /** With whatever was damaged already in `quarantine`. */
  books: WritableBooks;
  manifest: Manifest | undefined;
  /** That of the files. */
  format: number;
  seq: number;
  damaged: boolean;
  /** Every table was exactly as this version of the app wrote it. */
  trusted: boolean;
  journalLength: number;
  journalEndsOpen: boolean;
}

/** The spare can be one commit behind, so it wins only over a row that is no newer. */
async function withSpareProperty(disk: Disk, folder: string, books: WritableBooks): Promise<WritableBooks> {
  const text = await disk.read(sparePropertyPath(folder));
  const [spare] = TABLE_SCHEMAS.property.array().safeParse(parseChecked(text ?? '')).data ?? [];
  if (!spare || books.all('property').some((row) => (row.seq ?? 0) > (spare.seq ?? 0))) return books;
  return createBooks({ ...tablesOf(books), property: [spare] });
}

export function tablesOf(books: Books): Tables {
  return Object.fromEntries(TABLE_NAMES.map((table) => [table, books.all(table)]));
}

function highestSeq(books: WritableBooks): number {
  return TABLE_NAMES.flatMap((table): Row[] => books.all(table)).reduce((seq, row) => Math.max(seq, row.seq ?? 0), 0);
}

/** The rows are left in the generation's own format. */
async function readGeneration(disk: Disk, generation: Generation, all: Generation[], env: StoreEnv): Promise<Loaded> {
  const folder = folderOf(generation);
  const manifest = parseManifest(await disk.read(manifestPath(folder)));
  const format = manifest?.format ?? (await formatByName(disk, folder));
  if (format > FORMAT) throw new Refusal('data.open.newer');
  const parent = parentOf(generation, all);
  let parentLoad: Promise<Loaded> | undefined;

  /** The parent's tables with its journal are what this generation's tables were written from. */
  async function rebuild(table: TableName): Promise<Row[] | undefined> {
    if (!parent) return undefined;
    const { books, damaged } = await (parentLoad ??= loadGeneration(disk, parent, all, env, { to: format }));
    const isWhole = manifest ? books.count(table) === manifest.tables[table]?.rows : !damaged;
    return isWhole ? books.all(table) : undefined;
  }

  const tables: { [Table in TableName]?: Row[] } = {};
  let damage: Damage[] = [];
  let trusted = true;
  for (const table of TABLE_NAMES) {
    const file = await readTableFile(disk, folder, table, manifest, format);
    const rebuilt = file.cutShort ? await rebuild(table) : undefined;
    tables[table] = rebuilt ?? file.rows;
    if (!rebuilt) damage = damage.concat(file.damage);
    trusted &&= file.trusted;
  }

  let books = createBooks(tables as Tables);
  const journalText = await disk.read(journalPath(folder));
  if (journalText === undefined) damage.push({ table: UNKNOWN_TABLE, raw: '', reason: 'missing' });
  const journal = readJournal(journalText ?? '', manifest?.seq, damage, schemasOf(format));
  for (const changes of journal.commits) books.apply(changes);

  const damaged = damage.length > 0;
  if (damaged) {
    books = await withSpareProperty(disk, folder, books);
    books.apply({ put: { quarantine: toQuarantine(damage, books, env) } });
  }
  return {
    books,
    manifest,
    format,
    seq: manifest && !damaged ? journal.seq : Math.max(journal.seq, highestSeq(books)),
    damaged,
    trusted,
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
  return read.format < FORMAT
    ? { ...read, books: createBooks(upgrade(tablesOf(read.books), read.format, options)) }
    : read;
}
