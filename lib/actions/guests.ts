import { readGuest } from '@/lib/domain/books/guests';
import { checkFeature } from '@/lib/domain/plans/plans';
import type { Guest } from '@/lib/domain/records/lodging';
import type { Unstamped } from '@/lib/domain/records/tables';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { discardUnused } from '@/lib/storage/pictures';
import type { Store } from '@/lib/storage/store-types';
import { checkManager, mark, type Desk } from './desk';

export type GuestFields = Pick<Guest, 'fullName'> & Partial<Omit<Unstamped<'guests'>, 'id'>>;

/** Fields that are left out keep their values. Only a manager removes or replaces a picture. */
export function saveGuest(desk: Desk, input: GuestFields & { id: string }): Guest {
  if (!input.fullName.trim()) throw new Refusal('input.required', { field: 'fullName' });
  const before = readGuest(desk.books, input.id);
  if (input.docImageUri && input.docImageUri !== before?.docImageUri) checkFeature(desk.tier, 'scanning');
  const guest = { idType: '', idNumber: '', nationality: '', ...before, ...input };
  if (before?.docImageUri && guest.docImageUri !== before.docImageUri) {
    checkManager(desk);
    mark(desk, 'deleted', before.docImageUri);
  }
  return desk.put('guests', guest);
}

/** A guest who is known, or the details of a new one. */
export type GuestChoice = { id: string } | GuestFields;

export const guestIdOf = (desk: Desk, guest: GuestChoice): string =>
  ('id' in guest ? desk.need('guests', guest.id) : saveGuest(desk, { ...guest, id: desk.newId() })).id;

/**
 * Gives a guest this picture of their document, or none. `save` commits the guest with the name that it is given.
 * Whichever picture ends up unused is deleted: the old one, or the new one if the save fails.
 */
export async function replaceDocument(
  store: Pick<Store, 'books' | 'pictures'>,
  guestId: string,
  picture: string | undefined,
  save: (docImageUri: string | undefined) => Promise<unknown>,
): Promise<void> {
  const oldName = store.books.get('guests', guestId)?.docImageUri;
  const newName = picture && (await store.pictures.save(picture));
  try {
    await save(newName);
  } finally {
    await discardUnused(store, [oldName, newName]);
  }
}
