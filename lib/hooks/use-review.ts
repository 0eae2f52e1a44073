import { deleteSetAside, exportSetAside } from '@/lib/actions/review';
import { shareFile } from '@/lib/device/save-file';
import type { Books } from '@/lib/domain/books/books';
import type { QuarantineRecord } from '@/lib/domain/records/quarantine';
import type { TableName } from '@/lib/domain/records/tables';
import { UNKNOWN_TABLE, isTableName, reasonOf, type DamageReason } from '@/lib/storage/damage';
import { currentActor } from './use-action';
import { useBooks, useSelected } from './use-books';
import { useStore } from './use-store';

export interface SetAside extends QuarantineRecord {
  table: TableName | typeof UNKNOWN_TABLE;
  reason: DamageReason;
  detail: string;
  /** The stay that lost this line, where it is on the device. */
  stayId?: string;
}

export const useSetAsideCount = (): number => useSelected((books) => books.count('quarantine'));

/** Newest first. */
function readSetAside(books: Books): SetAside[] {
  return books
    .all('quarantine')
    .reverse()
    .map((record) => ({
      ...record,
      ...reasonOf(record),
      table: isTableName(record.table) ? record.table : UNKNOWN_TABLE,
      stayId: books.get('stays', record.stayId)?.id,
    }));
}

export const useSetAside = (): SetAside[] => useBooks(readSetAside);

export function useReview(): Record<'share' | 'remove', (ids: string[]) => Promise<void>> {
  const store = useStore();
  return {
    share: async (ids) => shareFile(exportSetAside(store, currentActor(), ids)),
    remove: (ids) => deleteSetAside(store, currentActor(), ids),
  };
}
