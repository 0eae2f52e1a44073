import type { Room, RoomRecord } from '../records/lodging';
import type { Books } from './books';

export const withHousekeeping = (books: Books, room: RoomRecord): Room => ({
  ...room,
  housekeeping: books.get('housekeeping', room.id)?.state ?? 'clean',
});

export function readRoom(books: Books, id: string | undefined): Room | undefined {
  const room = books.get('rooms', id);
  return room && withHousekeeping(books, room);
}
