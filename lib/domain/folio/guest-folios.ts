import type { Books } from '../books/books';
import { keyIndex } from '../books/group-index';
import { idsOfGuest } from '../books/guests';

const byGuest = [
  keyIndex('stays', 'guestId'),
  keyIndex('bikeRentals', 'guestId'),
  keyIndex('folios', 'guestId'),
] as const;
const namingsOf = keyIndex('stayChanges', 'guestId');

export const guestViews = [...byGuest, namingsOf].map(({ view }) => view);

/** The folios that are or once were a guest's. Those `atHand` include all that are under way, and need no history. */
export function foliosNaming(books: Books, guestId: string, among: 'ever' | 'atHand'): string[] {
  const ids = idsOfGuest(books, guestId).flatMap((each) => [
    ...byGuest.flatMap((index) => (among === 'ever' ? index : index.atHand)(books, each).map(({ id }) => id)),
    ...(among === 'ever' ? namingsOf : namingsOf.atHand)(books, each).map(({ stayId }) => stayId),
  ]);
  return [...new Set(ids)];
}
