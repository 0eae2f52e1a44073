import { sumOf } from '@/lib/domain/money/arithmetic';
import type { OnProgress } from './store-types';

export const BACKUP_VERSION = 1;
export const BACKUP_LIMIT_MB = 200;
export const BACKUP_LIMIT_BYTES = BACKUP_LIMIT_MB * 1_000_000;

const ROWS_PER_STEP = 2000;

/** Works through tables a slice at a time, and reports between slices so that the screen can paint. */
export async function inSteps<Name, Item>(
  tables: [Name, Item[]][],
  work: (table: Name, slice: Item[]) => void,
  onProgress?: OnProgress,
): Promise<void> {
  const total = sumOf(tables, ([, rows]) => rows.length);
  let done = 0;
  for (const [table, rows] of tables) {
    for (let start = 0; start < rows.length; start += ROWS_PER_STEP) {
      const slice = rows.slice(start, start + ROWS_PER_STEP);
      work(table, slice);
      done += slice.length;
      await onProgress?.(done / total);
    }
  }
}
