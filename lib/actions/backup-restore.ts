import type { Books } from '@/lib/domain/books/books';
import { findProperty } from '@/lib/domain/books/property';
import type { Property } from '@/lib/domain/records/property';
import type { Staff } from '@/lib/domain/records/staff';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { usesPins } from '@/lib/domain/staff/roles';
import type { BackupFile } from '@/lib/storage/backup-parse';
import { checkBackupSize, readBackup, type Backup } from '@/lib/storage/backup-read';
import type { Contents, OnProgress, Store } from '@/lib/storage/store-types';
import { envOf } from './backup';
import { checkManager, type Actor } from './desk';

const COUNTED_TABLES = ['rooms', 'guests', 'stays', 'charges', 'payments'] as const;

/** What a restore would do, to show before it is confirmed. */
export interface RestorePlan {
  backup: Backup;
  property: Property;
  /** False on a fresh install. */
  replacesBooks: boolean;
  counts: { table: (typeof COUNTED_TABLES)[number]; now: number; then: number }[];
  /** Payments on this device that the backup lacks. */
  paymentsLost: number;
  /** The backup asks for PINs and this device does not, so its profiles arrive switched off. */
  dropsPins: boolean;
}

/** The owner of such books has no PIN to keep, and anybody else's would lock them out of the undo. */
const isOpenToOwner = (books: Books): boolean => findProperty(books) !== undefined && !usesPins(books);

function planFor(backup: Backup, books: Books): RestorePlan {
  const { tables } = backup;
  const property = tables.property?.[0];
  if (!property) throw new Refusal('data.restore.notBackup');
  const kept = new Set(tables.payments?.map(({ id }) => id));
  return {
    backup,
    property,
    replacesBooks: findProperty(books) !== undefined,
    counts: COUNTED_TABLES.map((table) => ({ table, now: books.count(table), then: tables[table]?.length ?? 0 })),
    paymentsLost: books.all('payments').filter(({ id }) => !kept.has(id)).length,
    dropsPins: isOpenToOwner(books) && (tables.staff ?? []).some(({ active }) => active),
  };
}

export async function planRestore(
  store: Store,
  actor: Actor,
  file: BackupFile,
  onProgress?: OnProgress,
): Promise<RestorePlan> {
  checkManager({ books: store.books, staffId: actor.staffId });
  checkBackupSize(file, await store.freeBytes());
  const backup = await readBackup(file, envOf(actor), onProgress);
  return store.read((books) => planFor(backup, books));
}

/** Without an id, it goes back to the books that were replaced last. */
export async function planGoingBack(store: Store, { staffId }: Actor, copyId?: number): Promise<RestorePlan> {
  checkManager({ books: store.books, staffId });
  const id = copyId ?? (await store.safetyCopies())[0]?.id;
  if (id === undefined) throw new Refusal('data.restore.noSafetyCopy');
  const sound = { createdAt: undefined, damagedRows: 0, picturesMissing: 0, isChanged: false };
  const copy = { ...(await store.readSafetyCopy(id)), ...sound };
  return store.read((books) => planFor(copy, books));
}

export async function deleteSafetyCopy(store: Store, { staffId }: Actor, copyId: number): Promise<void> {
  checkManager({ books: store.books, staffId });
  return store.deleteSafetyCopy(copyId);
}

/** Whoever restores stays a manager, with the PIN that they have now or with none. */
function staffAfter(restored: Staff[], books: Books, staffId: string | undefined): Staff[] {
  if (isOpenToOwner(books)) return restored.map((profile) => ({ ...profile, active: false }));
  const restorer = books.get('staff', staffId);
  const byId = new Map(restored.map((profile) => [profile.id, profile]));
  if (restorer) byId.set(restorer.id, restorer);
  return [...byId.values()];
}

/** Invoices that the property has issued since the backup are in guests' hands, so their numbers stay used. */
function propertyAfter(restored: Property, books: Books): Property {
  const reached = books.get('property', restored.id)?.nextInvoiceNo ?? 1;
  return { ...restored, nextInvoiceNo: Math.max(restored.nextInvoiceNo, reached) };
}

export function restore(
  store: Store,
  { staffId }: Actor,
  { backup: { tables, pictures }, property }: RestorePlan,
  onProgress?: OnProgress,
): Promise<void> {
  const decide = (books: Books): Contents => {
    checkManager({ books, staffId });
    const staff = staffAfter(tables.staff ?? [], books, staffId);
    return { pictures, tables: { ...tables, staff, property: [propertyAfter(property, books)] } };
  };
  return store.replace(decide, onProgress);
}
