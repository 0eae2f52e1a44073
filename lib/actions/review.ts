import type { OutgoingFile } from '@/lib/device/save-file-types';
import type { Store } from '@/lib/storage/store-types';
import { dataFile } from './backup';
import { checkManager, type Actor } from './desk';

export function exportSetAside({ books }: Store, actor: Actor, ids: string[]): OutgoingFile {
  checkManager({ books, staffId: actor.staffId });
  const records = ids
    .flatMap((id) => books.get('quarantine', id) ?? [])
    .map(({ table, error, foundAt, stayId, rawJson }) => ({ table, error, foundAt, stayId, rawJson }));
  return dataFile('review', JSON.stringify(records, null, 2), books, actor);
}

export function deleteSetAside(store: Store, { staffId }: Actor, ids: string[]): Promise<void> {
  return store.commit((books) => {
    checkManager({ books, staffId });
    return { put: {}, remove: { quarantine: ids } };
  });
}
