import { readRoom } from '@/lib/domain/books/rooms';
import type { Stay } from '@/lib/domain/records/stays';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { checkRoomFree } from '@/lib/domain/stays/occupancy';
import type { Desk } from './desk';

/** Does nothing to a room that is not clean, or whose row was set aside. */
export function leaveDirty(desk: Desk, roomId: string, causeId: string): void {
  if (readRoom(desk.books, roomId)?.housekeeping === 'clean')
    desk.put('housekeeping', { id: roomId, state: 'dirty', causeId });
}

/** Makes clean again only the rooms that these changes left dirty. */
export function undoDirtying(desk: Desk, changes: { id: string }[]): void {
  for (const { id, causeId } of desk.books.all('housekeeping')) {
    if (changes.some((change) => change.id === causeId)) desk.put('housekeeping', { id, state: 'clean' });
  }
}

export function checkRoomUsable(desk: Desk, stay: Stay): void {
  if (stay.status === 'checked_in' && readRoom(desk.books, stay.roomId)?.housekeeping === 'out_of_order') {
    throw new Refusal('stays.refused.outOfOrder');
  }
  checkRoomFree(desk.books, stay, desk.now);
}
