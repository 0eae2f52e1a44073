import type { Books } from '../books/books';
import { fieldIn, type QuarantineRecord } from '../records/quarantine';
import { changesOf, hasGap } from './changes';
import { readStay } from './history';

const isOver = (status: string | undefined): boolean => ['checked_out', 'cancelled', 'no_show'].includes(status ?? '');

function roomsOfLostBooking(books: Books, { stayId = '', roomId, rawJson }: QuarantineRecord): unknown[] {
  let [status, room] = [fieldIn(rawJson, 'status'), roomId ?? fieldIn(rawJson, 'roomId')];
  for (const change of changesOf(books, stayId)) {
    if (change.kind === 'carried') ({ status, roomId: room } = change.stay);
    if (change.kind === 'status') status = change.status;
    if (change.kind === 'room') room = change.roomId;
  }
  return isOver(status) ? [] : [room];
}

function roomsOfLostChange(books: Books, { stayId = '', roomId, rawJson }: QuarantineRecord): unknown[] {
  const stay = readStay(books, stayId);
  // A stay that reads as over may have been taken up again only by the last of its changes.
  const wasActive = roomId !== undefined || ['reserved', 'checked_in'].includes(fieldIn(rawJson, 'status') ?? '');
  const mayGoOn = !isOver(stay?.status) || (wasActive && !hasGap(changesOf(books, stayId)));
  return mayGoOn ? [roomId, fieldIn(rawJson, 'roomId'), stay?.roomId] : [];
}

/** Whether a stay, or a change of one, that was set aside may hold a room. Syncing can bring the row back. */
export function isRoomInDoubt(books: Books, roomId: string, exceptStayId?: string): boolean {
  return books.all('quarantine').some((record) => {
    const { table, rowId, stayId } = record;
    if ((table !== 'stays' && table !== 'stayChanges') || books.get(table, rowId)) return false;
    if (stayId !== undefined && stayId === exceptStayId) return false;
    return (table === 'stays' ? roomsOfLostBooking : roomsOfLostChange)(books, record).includes(roomId);
  });
}
