import type { OutgoingFile } from '@/lib/device/save-file-types';
import { propertyOf } from '@/lib/domain/books/property';
import type { Booking } from '@/lib/domain/records/stays';
import { changesOf } from '@/lib/domain/stays/changes';
import { checkPeriod, measure } from '@/lib/domain/stays/periods';
import { dayOf, shiftDay, type Period } from '@/lib/domain/time/calendar';
import type { Store } from '@/lib/storage/store-types';
import { dataFile } from './backup';
import { checkManager, type Actor, type Desk } from './desk';
import type { Posted } from './posting';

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

type RebookInput = Partial<Booking> & Pick<Booking, 'id' | 'roomId' | 'rateType' | 'rate'> & Period;

/** Enters a lost booking under its old id, so that the stay's changes and lines apply to it again. */
export function rebook(
  desk: Desk,
  { start, end, status = 'reserved', actualIn, actualOut, ...booking }: RebookInput,
): Posted {
  checkManager(desk);
  const { id, rateType, adults, firstNight } = booking;
  if (desk.books.get('stays', id)) return { account: desk.account(id) };
  const { timeZone } = propertyOf(desk.books);
  checkPeriod({ start, end }, timeZone);
  const cameAfterMidnight = firstNight === shiftDay(dayOf(start, timeZone), -1);
  // Where the stay has changes, they say what became of it.
  const outcome =
    changesOf(desk.books, id).length > 0 ? { status: 'reserved' as const } : { status, actualIn, actualOut };
  desk.put('stays', {
    ...booking,
    ...measure(rateType, { start, end }, timeZone, cameAfterMidnight ? firstNight : undefined),
    ...outcome,
    adults: adults || 1,
  });
  return { account: desk.account(id) };
}
