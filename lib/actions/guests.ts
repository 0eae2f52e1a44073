import { readGuest } from '@/lib/domain/books/guests';
import { dayIn } from '@/lib/domain/books/property';
import { holdsPhone } from '@/lib/domain/guests/phones';
import { checkFeature } from '@/lib/domain/plans/plans';
import type { Guest } from '@/lib/domain/records/lodging';
import { contentOf, type Unstamped } from '@/lib/domain/records/tables';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { discardUnused } from '@/lib/storage/pictures';
import type { Store } from '@/lib/storage/store-types';
import { ask, checkManager, mark, type Desk } from './desk';

export type GuestFields = Pick<Guest, 'fullName'> & Partial<Omit<Unstamped<'guests'>, 'id'>>;

function needGuest({ books }: Desk, id: string): Guest {
  const guest = readGuest(books, id);
  if (!guest) throw new Refusal('common.refused.notFound');
  return guest;
}

/** Fields that are left out keep their values. Only a manager removes or replaces a picture. */
export function saveGuest(desk: Desk, input: GuestFields & { id: string }): Guest {
  const { fullName, birthDate } = input;
  if (!fullName.trim()) throw new Refusal('input.required', { field: 'fullName' });
  const before = readGuest(desk.books, input.id);
  if (fullName !== before?.fullName && holdsPhone(fullName))
    throw new Refusal('guests.refused.phoneAsName', { field: 'fullName' });
  if (birthDate && birthDate !== before?.birthDate && birthDate > dayIn(desk.books, desk.now))
    ask(desk, 'guests.futureBirth', { field: 'birthDate', values: { year: birthDate.slice(0, 4) } });
  if (input.docImageUri && input.docImageUri !== before?.docImageUri) checkFeature(desk.tier, 'scanning');
  const guest = { idType: '', idNumber: '', nationality: '', ...before, ...input, id: before?.id ?? input.id };
  if (before?.docImageUri && guest.docImageUri !== before.docImageUri) {
    checkManager(desk);
    mark(desk, 'deleted', before.docImageUri);
  }
  return desk.put('guests', guest);
}

export type GuestDetails = Partial<Omit<GuestFields, 'fullName'>>;

/** A guest who is known, with any details that were typed for them, or a new one. */
export type GuestChoice = ({ id: string } & GuestDetails) | GuestFields;

const withoutBlanks = <Fields extends object>(fields: Fields): Partial<Fields> =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value)) as Partial<Fields>;

/** A known guest keeps their name, and every detail that was left blank. */
export function saveChosenGuest(desk: Desk, choice: GuestChoice): Guest {
  if (!('id' in choice)) return saveGuest(desk, { ...choice, id: desk.newId() });
  const known = needGuest(desk, choice.id);
  const guest = { ...known, ...withoutBlanks(choice), id: known.id, fullName: known.fullName };
  return contentOf(guest) === contentOf(known) ? known : saveGuest(desk, guest);
}

export const guestIdOf = (desk: Desk, guest: GuestChoice): string => saveChosenGuest(desk, guest).id;

/** Makes two records of one person into one, with the folios of both. The other's details fill the kept one's blanks. */
export function mergeGuests(desk: Desk, { keptId, otherId }: { keptId: string; otherId: string }): Guest {
  checkManager(desk);
  const [kept, other] = [needGuest(desk, keptId), needGuest(desk, otherId)];
  if (kept.id === other.id) throw new Refusal('guests.refused.sameGuest', { field: 'otherId' });
  mark(desk, 'merged', other.id, { intoId: kept.id });
  if (kept.docImageUri && other.docImageUri && other.docImageUri !== kept.docImageUri)
    mark(desk, 'deleted', other.docImageUri);
  const note = [...new Set([kept.note, other.note])].filter(Boolean).join('\n') || undefined;
  // An ID's type belongs to its number.
  const { idType, idNumber } = kept.idNumber || !other.idNumber ? kept : other;
  const guest = { ...kept, ...withoutBlanks(other), ...withoutBlanks(kept), idType, idNumber, note };
  return contentOf(guest) === contentOf(kept) ? kept : desk.put('guests', guest);
}

/**
 * Gives a guest this picture of their document, or none. `save` commits the guest with the name that it is given.
 * Whichever picture ends up unused is deleted: the old one, or the new one if the save fails.
 */
export async function replaceDocument<Result>(
  store: Pick<Store, 'read' | 'pictures'>,
  guestId: string | undefined,
  picture: string | undefined,
  save: (docImageUri: string | undefined) => Promise<Result>,
): Promise<Result> {
  const oldName = await store.read((books) => books.get('guests', guestId)?.docImageUri);
  const newName = picture && (await store.pictures.save(picture));
  try {
    return await save(newName);
  } finally {
    await discardUnused(store, [oldName, newName]);
  }
}
