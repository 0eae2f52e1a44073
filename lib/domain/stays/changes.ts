import type { Books } from '../books/books';
import { keyIndex } from '../books/group-index';
import type { StayChange } from '../records/stays';
import { ascending, type Instant } from '../time/calendar';

const changesByStay = keyIndex('stayChanges', 'stayId');

/** In the order that every desk applies them in. */
export const changesOf = (books: Books, stayId: string): StayChange[] =>
  [...changesByStay(books, stayId)].sort(
    (a, b) => a.order - b.order || ascending(a.deviceId, b.deviceId) || ascending(a.id, b.id),
  );

/** Places a new change after all that this desk has seen. */
export function placeAfter(changes: StayChange[], now: Instant): Pick<StayChange, 'order' | 'after'> {
  const followed = new Set(changes.flatMap(({ after }) => after));
  return {
    order: Math.max(Date.parse(now), (changes.at(-1)?.order ?? 0) + 1),
    after: changes.flatMap(({ id }) => (followed.has(id) ? [] : id)),
  };
}

/** Whether the desk that made one change had seen another. */
export type Knows = (change: StayChange, other: StayChange) => boolean;

/** Undefined where each change was made knowing all before it, as on a single desk. */
export function knowledgeOf(changes: StayChange[]): Knows | undefined {
  if (changes.every(({ id }, index) => changes[index + 1]?.after.includes(id) ?? true)) return undefined;
  const seenBy = new Map<string, Set<string>>();
  for (const { id, after } of changes)
    seenBy.set(id, new Set(after.flatMap((each) => [each, ...(seenBy.get(each) ?? [])])));
  return (change, other) => seenBy.get(change.id)?.has(other.id) ?? false;
}

/** A change names one that is not there. */
export function hasGap(changes: StayChange[]): boolean {
  const ids = new Set(changes.map(({ id }) => id));
  return changes.some(({ after }) => after.some((id) => !ids.has(id)));
}
