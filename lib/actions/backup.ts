import type { Disk } from '@/lib/device/disk-types';
import type { OutgoingFile } from '@/lib/device/save-file-types';
import type { Books } from '@/lib/domain/books/books';
import { findProperty } from '@/lib/domain/books/property';
import type { Staff } from '@/lib/domain/records/staff';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { managersToRemember } from '@/lib/domain/staff/profiles';
import { toWallTime } from '@/lib/domain/time/calendar';
import { isKnownZone } from '@/lib/domain/time/zone';
import { i18n } from '@/lib/i18n';
import { prepareBackup, type BackupContent } from '@/lib/storage/backup-write';
import { rescueBooks } from '@/lib/storage/rescue';
import type { OnProgress, Store, StoreEnv } from '@/lib/storage/store-types';
import { checkManager, type Actor } from './desk';

type FileOf<Content> = OutgoingFile & { content: Content };

type MadeBackup = FileOf<BackupContent>;

export const envOf = ({ now, newId }: Actor): StoreEnv => ({ now: () => new Date(now), newId });

/** A JSON file named for what it is, in the user's language, then for the time on the property's clock and its name. */
export function dataFile<Content extends OutgoingFile['content']>(
  kind: 'backup' | 'review',
  content: Content,
  books: Books,
  { now }: Pick<Actor, 'now'>,
): FileOf<Content> {
  const property = findProperty(books);
  const { day, time } = toWallTime(now, property && isKnownZone(property.timeZone) ? property.timeZone : 'UTC');
  const name = `${i18n.t(`data.file.names.${kind}`)} ${day} ${time.replace(':', '')} ${property?.name ?? ''}`.trim();
  return { name: `${name}.json`, mimeType: 'application/json', content };
}

/** Asks nobody's leave, so it is only for a destination that a manager has chosen. */
export async function backupOf(
  source: Pick<Store, 'books' | 'read' | 'pictures'>,
  actor: Pick<Actor, 'now'>,
  onProgress?: OnProgress,
): Promise<MadeBackup> {
  const { books } = source;
  return dataFile('backup', await prepareBackup(source, new Date(actor.now), onProgress), books, actor);
}

export async function makeBackup(store: Store, actor: Actor, onProgress?: OnProgress): Promise<MadeBackup> {
  checkManager({ books: store.books, staffId: actor.staffId });
  return backupOf(store, actor, onProgress);
}

/** One of these managers has to give their PIN first. */
export class PinNeeded extends Refusal {
  constructor(readonly managers: Staff[]) {
    super('common.refused.managerOnly');
  }
}

/**
 * A backup straight from the files, for when the app has crashed or the store won't open. The staff table may be what
 * is damaged, so the managers that the device remembers come first.
 */
export async function rescueBackup(
  disk: Disk,
  actor: Actor,
  remembered: Staff[],
  onProgress?: OnProgress,
): Promise<MadeBackup> {
  const rescued = await rescueBooks(disk, envOf(actor));
  const managers = remembered.length > 0 ? remembered : managersToRemember(rescued.books, []);
  const staffId = actor.approvedBy ?? actor.staffId;
  if (managers.length > 0 && !managers.some(({ id }) => id === staffId)) throw new PinNeeded(managers);
  // With no manager's PIN left to ask for, only a clerk who is known to be at the desk can be refused.
  if (managers.length === 0 && staffId !== undefined) checkManager({ books: rescued.books, staffId });
  return backupOf(rescued, actor, onProgress);
}
