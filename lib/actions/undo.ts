import { entriesOf } from '@/lib/domain/folio/groups';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { isActive } from '@/lib/domain/stays/history';
import { checkRoomFree } from '@/lib/domain/stays/occupancy';
import { checkApproved, mark, type Desk } from './desk';
import { undoDirtying } from './housekeeping';
import { needStay, newGroup, type Posted } from './posting';
import { keepingWhole, postVoids, takeBack } from './voids';

/** How long an entry's author can undo it. After that it takes a manager. */
export const UNDO_WINDOW_MS = 10_000;

// The toast appears a moment after the entry is saved, and a tap takes a moment to arrive.
const UNDO_GRACE_MS = 2_000;

/** Takes back all that one save entered, as if it had never been. */
export function undoEntry(desk: Desk, { undoId }: { undoId: string }): Posted {
  const entries = entriesOf(desk.books, undoId);
  const first = entries.find(({ id }) => id === undoId);
  if (!first) throw new Refusal('common.refused.notFound');
  const savedAt = ('enteredAt' in first && first.enteredAt) || ('date' in first ? first.date : first.at);
  const age = Date.parse(desk.now) - Date.parse(savedAt);
  if (first.staffId !== desk.staffId || age < 0 || age > UNDO_WINDOW_MS + UNDO_GRACE_MS) checkApproved(desk);

  const group = newGroup(desk);
  if ('cause' in first)
    takeBack(
      desk,
      group,
      entries.filter((entry) => 'cause' in entry),
    );
  else keepingWhole(desk, entries, () => postVoids(desk, group, entries, { cause: 'undone' }));
  if (entries.some((entry) => 'order' in entry && (entry.kind === 'period' || entry.kind === 'room'))) {
    const stay = needStay(desk, first.stayId);
    if (isActive(stay)) checkRoomFree(desk.books, stay, desk.now, { goingBack: true });
    undoDirtying(desk, entries);
  }
  return { account: desk.account(first.stayId) };
}

/** Someone has looked at what two desks did unaware of each other, and it is right as it stands. */
export function markSeen(desk: Desk, { folioId, concernId }: { folioId: string; concernId: string }): Posted {
  mark(desk, 'seen', concernId, { stayId: folioId });
  return { account: desk.account(folioId) };
}
