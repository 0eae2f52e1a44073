import type { Guest } from '../records/lodging';
import type { Books } from './books';
import { openIndex } from './group-index';
import { isMarked } from './marks';

const mergeOf = openIndex('marks', (mark) => (mark.kind === 'merged' ? mark.targetId : undefined));
const mergesInto = openIndex('marks', (mark) => mark.intoId);

/**
 * The guest that an id stands for after any merges. No record is rewritten by a merge, so what another desk books
 * under the old id meanwhile joins the rest. Where desks merged guests into one another, the lowest id is kept.
 */
export function keptGuestId(books: Books, id: string): string {
  const path: string[] = [];
  for (let next: string | undefined = id; next; next = mergeOf(books, next)[0]?.intoId) {
    if (path.includes(next)) return path.slice(path.indexOf(next)).sort()[0] ?? id;
    path.push(next);
  }
  return path.at(-1) ?? id;
}

/** Every id that stands for this guest. */
export function idsOfGuest(books: Books, id: string): string[] {
  const ids = new Set([keptGuestId(books, id)]);
  for (const each of ids) for (const { targetId } of mergesInto(books, each)) ids.add(targetId);
  return [...ids];
}

/** After any merges, and without a picture that was deleted, which an edit on another desk may still name. */
export function readGuest(books: Books, id: string | undefined): Guest | undefined {
  const guest = books.get('guests', id && keptGuestId(books, id));
  return guest?.docImageUri && isMarked(books, 'deleted', guest.docImageUri)
    ? { ...guest, docImageUri: undefined }
    : guest;
}
