import type { SlicedContent } from '@/lib/device/save-file-types';
import type { Books } from '@/lib/domain/books/books';
import { withHousekeeping } from '@/lib/domain/books/rooms';
import { sumOf } from '@/lib/domain/money/arithmetic';
import { TABLE_NAMES, contentOf, type Row, type TableName } from '@/lib/domain/records/tables';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { bookingAsShown } from '@/lib/domain/stays/history';
import { BACKUP_LIMIT_BYTES, BACKUP_LIMIT_GB, BackupChecksum, SLICE_BYTES } from './backup-format';
import { FORMAT } from './migrations/formats';
import { pictureNames } from './pictures';
import type { OnProgress, Store } from './store-types';

export interface BackupContent extends SlicedContent {
  /** Known once the slices have been taken. */
  picturesUnreadable: number;
}

type Snapshot = [TableName, Row[]][];

/** A stay and a room are shown as they now are, to anybody who reads the file. Restoring takes the records behind them. */
function shownRows(books: Books, table: TableName): Row[] {
  if (table === 'stays') return books.all(table).map((booking) => bookingAsShown(books, booking));
  return table === 'rooms' ? books.all(table).map((room) => withHousekeeping(books, room)) : books.all(table);
}

const rowsToBackUp = (books: Books): Snapshot => TABLE_NAMES.map((table) => [table, shownRows(books, table)]);

const SAMPLED_ROWS = 100;
const ROWS_PER_RUN = 200;

function estimateBytes(rows: Row[]): number {
  const stride = Math.ceil(rows.length / SAMPLED_ROWS);
  const sample = rows.filter((_, index) => index % stride === 0);
  return stride * sumOf(sample, (row) => contentOf(row).length + ',\n'.length);
}

function checkSize(bytes: number): void {
  if (bytes > BACKUP_LIMIT_BYTES) throw new Refusal('data.backup.tooLarge', { values: { limit: BACKUP_LIMIT_GB } });
}

/** The document in runs of text. Each row and picture has a line, so that damage to one leaves the others readable. */
async function* textOf(snapshot: Snapshot, pictures: AsyncIterable<object>, createdAt: Date): AsyncGenerator<string> {
  const checksum = new BackupChecksum();
  const json = (name: string, value: unknown): string => {
    checksum.add(name, value);
    return JSON.stringify(value);
  };
  const field = (name: string, value: unknown): string => `"${name}": ${json(name, value)}`;
  const lineBreak = (index: number): string => (index === 0 ? '\n' : ',\n');

  const counts = Object.fromEntries(snapshot.map(([table, rows]) => [table, rows.length]));
  yield `{${field('version', FORMAT)}, ${field('createdAt', createdAt.toISOString())},\n`;
  yield `${field('counts', counts)},\n"tables": {`;
  for (const [place, [table, rows]] of snapshot.entries()) {
    yield `${lineBreak(place)}"${table}": [`;
    for (let start = 0; start < rows.length; start += ROWS_PER_RUN) {
      const lines = rows.slice(start, start + ROWS_PER_RUN).map((row) => json(table, { ...row, seq: undefined }));
      yield lineBreak(start) + lines.join(',\n');
    }
    yield '\n]';
  }
  yield '\n},\n"pictures": [';
  let written = 0;
  for await (const picture of pictures) yield lineBreak(written++) + json('pictures', picture);
  yield `\n],\n"checksum": "${checksum.toString()}"\n}\n`;
}

/** The books as they are now, ready to be written. Refuses at once if they are too large for a backup. */
export async function prepareBackup(
  { read, pictures }: Pick<Store, 'read' | 'pictures'>,
  createdAt: Date,
  onProgress?: OnProgress,
): Promise<BackupContent> {
  // Taken at one moment, so that a commit made meanwhile is wholly in it or wholly left out.
  const { snapshot, names } = await read((books) => {
    books.need({ tables: TABLE_NAMES });
    return { snapshot: rowsToBackUp(books), names: pictureNames(books) };
  });

  let size = sumOf(snapshot, ([, rows]) => estimateBytes(rows));
  for (const name of names) {
    size += await pictures.size(name);
    checkSize(size);
    await onProgress?.(0);
  }

  async function* readPictures(): AsyncGenerator<object> {
    content.picturesUnreadable = 0;
    for (const name of names) {
      const data = await pictures.read(name);
      if (data) yield { name, data };
      else content.picturesUnreadable++;
    }
  }

  async function* slices(): AsyncGenerator<Uint8Array> {
    let written = 0;
    let waiting = '';
    const takeSlice = (): Uint8Array => {
      const bytes = new TextEncoder().encode(waiting);
      waiting = '';
      checkSize((written += bytes.length));
      return bytes;
    };
    for await (const text of textOf(snapshot, readPictures(), createdAt)) {
      waiting += text;
      if (waiting.length >= SLICE_BYTES) yield takeSlice();
      await onProgress?.(Math.min(1, written / Math.max(1, size)));
    }
    yield takeSlice();
  }

  const content = { size, slices, picturesUnreadable: 0 };
  return content;
}
