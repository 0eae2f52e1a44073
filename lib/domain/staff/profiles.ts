import type { Books } from '../books/books';
import { isReadableHash } from './pins';
import type { Staff } from '../records/staff';
import { usesPins } from './roles';
import { foldText } from '../text/text';
import { ascending } from '../time/calendar';

export const isActiveManager = (profile: Pick<Staff, 'active' | 'role'> | undefined): boolean =>
  profile?.active === true && profile.role === 'manager';

/** Active profiles first, each group by name. */
export function sortedStaff(books: Books): Staff[] {
  return books
    .all('staff')
    .sort((a, b) => Number(b.active) - Number(a.active) || ascending(foldText(a.name), foldText(b.name)));
}

export const workingManagers = (books: Books): Staff[] =>
  books.all('staff').filter((profile) => isActiveManager(profile) && isReadableHash(profile.pinHash));

/** A manager's open profile is a risk only where somebody with fewer rights works. */
export const locksWhenIdle = (books: Books, staffId: string | undefined): boolean =>
  isActiveManager(books.get('staff', staffId)) &&
  books.all('staff').some(({ active, role }) => active && role === 'desk');

/** PINs are asked for, but none of them is a manager's. Only a sync, a restore or damage brings this about. */
export const lacksManager = (books: Books): boolean => usesPins(books) && workingManagers(books).length === 0;

/** The managers for a device to remember outside its books: the present ones, or else the last that it knew. */
export const managersToRemember = (books: Books, remembered: Staff[]): Staff[] =>
  lacksManager(books) ? remembered : workingManagers(books);

/** Who can sign in. While the books lack a manager, the remembered ones can. */
export function signInProfiles(books: Books, remembered: Staff[]): Staff[] {
  const former = lacksManager(books) ? remembered : [];
  return [
    ...former,
    ...sortedStaff(books).filter(({ id, active }) => active && !former.some((each) => each.id === id)),
  ];
}

/** With no manager in the books and none remembered, no secret is left to ask for. */
export const isUnclaimed = (books: Books, remembered: Staff[]): boolean =>
  lacksManager(books) && remembered.length === 0;
