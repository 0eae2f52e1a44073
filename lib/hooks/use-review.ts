import { deleteSetAside, exportSetAside, rebook } from '@/lib/actions/review';
import { shareFile } from '@/lib/device/save-file';
import type { Books } from '@/lib/domain/books/books';
import { readLostRow, type LostRow } from '@/lib/domain/folio/lost-row';
import type { QuarantineRecord } from '@/lib/domain/records/quarantine';
import type { TableName } from '@/lib/domain/records/tables';
import { UNKNOWN_TABLE, isTableName, reasonOf, type DamageReason } from '@/lib/storage/damage';
import { currentActor, useAction } from './use-action';
import { useBooks, useSelected } from './use-books';
import { useStore } from './use-store';

export interface SetAside extends QuarantineRecord, LostRow {
  folioId?: string;
  table: TableName | typeof UNKNOWN_TABLE;
  reason: DamageReason;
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
      reason: reasonOf(record),
      ...readLostRow(books, record),
      folioId: record.stayId,
      table: isTableName(record.table) ? record.table : UNKNOWN_TABLE,
      stayId: books.get('stays', record.stayId)?.id,
    }));
}

export const useSetAside = (): SetAside[] => useBooks(readSetAside);

function readLost(books: Books, recordId: string | undefined): LostRow | undefined {
  const record = books.get('quarantine', recordId);
  return record && readLostRow(books, record);
}

export const useLostRow = (recordId: string | undefined): LostRow | undefined => useBooks(readLost, recordId);

export const useRebook = () => useAction(rebook);

export function useReview(): Record<'share' | 'remove', (ids: string[]) => Promise<void>> {
  const store = useStore();
  return {
    share: async (ids) => shareFile(exportSetAside(store, currentActor(), ids)),
    remove: (ids) => deleteSetAside(store, currentActor(), ids),
  };
}
