import { saveRoom, setHousekeeping } from '@/lib/actions/rooms';
import type { Books } from '@/lib/domain/books/books';
import { readRoom } from '@/lib/domain/books/rooms';
import type { Room } from '@/lib/domain/records/lodging';
import { readBoard, roomStatus, sortedRooms, type Board, type RoomStatus } from '@/lib/domain/rooms/board';
import { useAction } from './use-action';
import { useBooks } from './use-books';
import { useNow } from './use-now';

export const useRooms = (): Room[] => useBooks(sortedRooms);

export const useRoom = (id: string | undefined): Room | undefined => useBooks(readRoom, id);

export function useBoard(): Board {
  const now = useNow();
  return useBooks(readBoard, now);
}

function readRoomStatus(books: Books, id: string, now: string): RoomStatus | undefined {
  const room = readRoom(books, id);
  return room && roomStatus(books, room, now);
}

export const useRoomStatus = (id: string): RoomStatus | undefined => useBooks(readRoomStatus, id, useNow());

export const useSaveRoom = () => useAction(saveRoom);
export const useSetHousekeeping = () => useAction(setHousekeeping);
