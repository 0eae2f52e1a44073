import type { Disk } from '@/lib/device/disk-types';
import type { OutgoingFile } from '@/lib/device/save-file-types';
import type { Books } from '@/lib/domain/books/books';
import { findProperty } from '@/lib/domain/books/property';
import { toWallTime } from '@/lib/domain/time/calendar';
import { isKnownZone } from '@/lib/domain/time/zone';
import { writeBackup, type WrittenBackup } from '@/lib/storage/backup-write';
import { rescueBooks } from '@/lib/storage/rescue';
import type { OnProgress, Store, StoreEnv } from '@/lib/storage/store-types';
import { checkManager, type Actor } from './desk';

export type PictureGaps = Omit<WrittenBackup, 'text'>;

export interface MadeBackup extends PictureGaps {
  file: OutgoingFile;
}

export const envOf = ({ now, newId }: Actor): StoreEnv => ({ now: () => new Date(now), newId });

/** A JSON file named for what it is, the property, and the time on the property's clock. */
export function dataFile(kind: string, content: string, books: Books, { now }: Actor): OutgoingFile {
  const property = findProperty(books);
  const { day, time } = toWallTime(now, property && isKnownZone(property.timeZone) ? property.timeZone : 'UTC');
  const name = `${kind} ${day} ${time.replace(':', '')} ${property?.name ?? ''}`.trim();
  return { name: `${name}.json`, mimeType: 'application/json', content };
}

async function backUp(source: Pick<Store, 'books' | 'pictures'>, actor: Actor, onProgress?: OnProgress) {
  const { text, ...gaps } = await writeBackup(source, new Date(actor.now), { onProgress });
  return { ...gaps, file: dataFile('backup', text, source.books, actor) };
}

export async function makeBackup(store: Store, actor: Actor, onProgress?: OnProgress): Promise<MadeBackup> {
  checkManager({ books: store.books, staffId: actor.staffId });
  return backUp(store, actor, onProgress);
}

/** A backup straight from the files, for when the app has crashed or the store won't open. */
export async function rescueBackup(disk: Disk, actor: Actor, onProgress?: OnProgress): Promise<MadeBackup> {
  const rescued = await rescueBooks(disk, envOf(actor));
  // Nobody can sign in to books that won't open, and the owner must still be able to save them.
  if (actor.staffId !== undefined) checkManager({ books: rescued.books, staffId: actor.staffId });
  return backUp(rescued, actor, onProgress);
}
