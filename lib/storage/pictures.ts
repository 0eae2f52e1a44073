import type { Disk } from '@/lib/device/disk-types';
import type { Books } from '@/lib/domain/books/books';
import type { Tables } from '@/lib/domain/records/tables';
import { Refusal } from '@/lib/domain/refusals/refusal';
import type { Contents, OnProgress, Pictures, Store, StoreEnv } from './store-types';
import { refuseWrite } from './write-failure';

const FOLDER = 'pictures';

const pathOf = (name: string): string => `${FOLDER}/${name}`;

/** Names also arrive in backups, so nothing that could lead out of the folder is one. */
const isPictureName = (name: string): boolean => /^\w[\w.-]{0,99}$/.test(name);

export function isPicture(dataUri: string): boolean {
  const head = /^data:image\/[\w.+-]+;base64,/.exec(dataUri);
  return head !== null && !/[^A-Za-z0-9+/=]/.test(dataUri.slice(head[0].length));
}

export function openPictures(disk: Disk, env: StoreEnv): Pictures {
  return {
    async save(dataUri, name = env.newId()) {
      if (!isPicture(dataUri) || !isPictureName(name)) throw new Refusal('data.write.notPicture');
      await disk.write(pathOf(name), dataUri).catch(refuseWrite);
      return name;
    },
    async read(name) {
      const dataUri = isPictureName(name) ? await disk.read(pathOf(name)).catch(() => undefined) : undefined;
      return dataUri && isPicture(dataUri) ? dataUri : undefined;
    },
    size: async (name) => (isPictureName(name) ? disk.size(pathOf(name)).catch(() => 0) : 0),
    async remove(name) {
      if (isPictureName(name)) await disk.remove(pathOf(name));
    },
  };
}

/** What the books mark as deleted, pictures among it. */
export const deletedIn = (books: Pick<Books, 'all'>): string[] =>
  books.all('marks').flatMap(({ kind, targetId }) => (kind === 'deleted' ? targetId : []));

/** The pictures that records name: logos, then documents from the newest, then those of set-aside rows. */
export function pictureNames(books: Pick<Books, 'all'>): string[] {
  const deleted = new Set(deletedIn(books));
  const guests = books.all('guests').filter(({ docImageUri }) => docImageUri && !deleted.has(docImageUri));
  const names = [
    ...books.all('property').map((property) => property.logoUri),
    ...books.all('invoices').map((invoice) => invoice.snapshot?.business.logoUri),
    ...guests.sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt)).map((guest) => guest.docImageUri),
    ...books.all('quarantine').map((row) => /"(?:logoUri|docImageUri)"\s*:\s*"([^"]+)"/.exec(row.rawJson)?.[1]),
  ];
  return [...new Set(names.filter((name) => name !== undefined))];
}

/** Deletes those of the pictures that no record names. One that can't be deleted is no reason to call a save failed. */
export async function discardUnused(
  { read, pictures }: Pick<Store, 'read' | 'pictures'>,
  names: (string | undefined)[],
): Promise<void> {
  const candidates = names.filter((name) => name !== undefined);
  if (candidates.length === 0) return;
  const unused = await read((books) => {
    for (const key of candidates) books.need({ tables: ['guests', 'invoices'], key });
    const inUse = new Set(pictureNames({ all: books.atHand }));
    return candidates.filter((name) => !inUse.has(name));
  }).catch(() => []);
  for (const name of unused) await pictures.remove(name).catch(() => undefined);
}

/**
 * Writes a restore's pictures without touching any that the present books use. One whose name is unsafe,
 * or taken by another picture, gets a new name, and the tables that come back use it. They are not flushed, which
 * would need their size again in free space. The backup still has any that a power cut takes.
 */
export async function placePictures(
  disk: Disk,
  { tables, pictures }: Contents,
  env: StoreEnv,
  onProgress?: OnProgress,
): Promise<Tables> {
  const renamed = new Map<string | undefined, string>();
  let placed = 0;
  for await (const [name, dataUri] of pictures) {
    await onProgress?.(placed++ / pictures.size);
    const present = isPictureName(name) ? await disk.read(pathOf(name)) : '';
    if (present === dataUri) continue;
    if (present !== undefined) renamed.set(name, env.newId());
    await disk.write(pathOf(renamed.get(name) ?? name), dataUri, { flush: false });
  }
  if (renamed.size === 0) return tables;
  return {
    ...tables,
    property: tables.property?.map((row) => ({ ...row, logoUri: renamed.get(row.logoUri) ?? row.logoUri })),
    guests: tables.guests?.map((row) => ({ ...row, docImageUri: renamed.get(row.docImageUri) ?? row.docImageUri })),
  };
}

export async function removePicturesExcept(disk: Disk, names: string[]): Promise<void> {
  const kept = new Set(names);
  for (const name of await disk.list(FOLDER)) {
    if (!kept.has(name)) await disk.remove(pathOf(name));
  }
}
