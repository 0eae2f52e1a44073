import type { Void } from '../records/ledger';
import { ascending } from '../time/calendar';
import type { Books } from './books';
import { keyIndex } from './group-index';

export const voidsOf = keyIndex('voids', 'stayId');

/** A folio's voids that have not been taken back, oldest first. */
export function standingVoids(books: Books, folioId: string): Void[] {
  const voids = voidsOf(books, folioId);
  // Only damage could make voids name each other in a ring.
  const stands = ({ id }: Void, depth: number): boolean =>
    depth > voids.length || !voids.some((other) => other.targetId === id && stands(other, depth + 1));
  return voids.filter((entry) => stands(entry, 0)).sort((a, b) => ascending(a.at, b.at) || ascending(a.id, b.id));
}

export const voidOf = (books: Books, { id, stayId }: { id: string; stayId: string }): Void | undefined =>
  standingVoids(books, stayId).find(({ targetId }) => targetId === id);
