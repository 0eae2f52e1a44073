import type { Books } from '@/lib/domain/books/books';
import { TABLE_NAMES, contentOf, type Row, type TableName } from '@/lib/domain/records/tables';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { BACKUP_LIMIT_BYTES, BACKUP_LIMIT_MB, BACKUP_VERSION, inSteps } from './backup-format';
import { arrayOfLines } from './json';
import { pictureNames } from './pictures';
import type { OnProgress, Pictures } from './store-types';

export interface WrittenBackup {
  text: string;
  /** The oldest pictures, which would have taken the file past the limit. */
  picturesLeftOut: number;
  picturesUnreadable: number;
}

interface Options {
  onProgress?: OnProgress;
  limitBytes?: number;
}

/** More than the version, the date, the counts, the table names and the brackets take. */
const FRAME_BYTES = 2000;

const sizeOf = (lines: string): number => new TextEncoder().encode(lines).length + ',\n'.length;

export async function writeBackup(
  { books, pictures }: { books: Books; pictures: Pictures },
  createdAt: Date,
  { onProgress, limitBytes = BACKUP_LIMIT_BYTES }: Options = {},
): Promise<WrittenBackup> {
  // Taken before the first pause, so that a commit made meanwhile is wholly left out.
  const snapshot = TABLE_NAMES.map((table): [TableName, Row[]] => [table, books.all(table)]);
  const names = pictureNames(books);

  const slices = new Map(TABLE_NAMES.map((table): [TableName, string[]] => [table, []]));
  let room = limitBytes - FRAME_BYTES;
  const addSlice = (table: TableName, rows: Row[]): void => {
    const lines = rows.map(contentOf).join(',\n');
    slices.get(table)?.push(lines);
    room -= sizeOf(lines);
    if (room < 0) throw new Refusal('data.backup.tooLarge', { values: { limit: BACKUP_LIMIT_MB } });
  };
  await inSteps(snapshot, addSlice, onProgress && ((done) => onProgress(names.length > 0 ? done / 2 : done)));

  const pictureLines: string[] = [];
  let picturesUnreadable = 0;
  for (const [index, name] of names.entries()) {
    const data = await pictures.read(name);
    if (data) {
      const line = JSON.stringify({ name, data });
      room -= sizeOf(line);
      if (room < 0) break;
      pictureLines.push(line);
    } else picturesUnreadable++;
    await onProgress?.(0.5 + (index + 1) / names.length / 2);
  }

  const text = [
    `{"version": ${BACKUP_VERSION}, "createdAt": "${createdAt.toISOString()}",`,
    `"counts": ${JSON.stringify(Object.fromEntries(snapshot.map(([table, rows]) => [table, rows.length])))},`,
    '"tables": {',
    Array.from(slices, ([table, lines]) => `"${table}": ${arrayOfLines(lines)}`).join(',\n'),
    '},',
    `"pictures": ${arrayOfLines(pictureLines)}`,
    '}\n',
  ].join('\n');
  return { text, picturesUnreadable, picturesLeftOut: names.length - pictureLines.length - picturesUnreadable };
}
