import type { PickedFile } from '@/lib/device/pick-file-types';
import type { Books } from '@/lib/domain/books/books';
import { findProperty } from '@/lib/domain/books/property';
import type { Property } from '@/lib/domain/records/property';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { readBackup, type Backup } from '@/lib/storage/backup-read';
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
}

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
  };
}

export async function planRestore(
  store: Store,
  actor: Actor,
  file: PickedFile,
  onProgress?: OnProgress,
): Promise<RestorePlan> {
  checkManager({ books: store.books, staffId: actor.staffId });
  return planFor(await readBackup(file, envOf(actor), onProgress), store.books);
}

export async function planGoingBack(store: Store, { staffId }: Actor): Promise<RestorePlan> {
  checkManager({ books: store.books, staffId });
  return planFor({ ...(await store.readSafetyCopy()), createdAt: undefined, damagedRows: 0 }, store.books);
}

export function restore(
  store: Store,
  { staffId }: Actor,
  { backup, property }: RestorePlan,
  onProgress?: OnProgress,
): Promise<void> {
  const decide = (books: Books): Contents => {
    checkManager({ books, staffId });
    // Invoices issued since the backup are in guests' hands, so their numbers stay used.
    const nextInvoiceNo = Math.max(property.nextInvoiceNo, findProperty(books)?.nextInvoiceNo ?? 1);
    return { pictures: backup.pictures, tables: { ...backup.tables, property: [{ ...property, nextInvoiceNo }] } };
  };
  return store.replace(decide, onProgress);
}
