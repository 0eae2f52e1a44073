import { saveRoom, setHousekeeping } from '@/lib/actions/rooms';
import type { Room } from '@/lib/domain/records/lodging';
import { readBoard, roomStatus, sortedRooms, type Board, type RoomStatus } from '@/lib/domain/rooms';
import { useAction } from './use-action';
import { useBooks, useSelected } from './use-books';
import { useNow } from './use-now';

export const useRooms = (): Room[] => useBooks(['rooms'], sortedRooms);

export const useRoom = (id: string | undefined): Room | undefined => useSelected((books) => books.get('rooms', id));

export function useBoard(): Board {
  const now = useNow();
  return useBooks(['board', now], (books) => readBoard(books, now));
}

export function useRoomStatus(id: string): RoomStatus | undefined {
  const now = useNow();
  return useBooks(['room-status', id, now], (books) => {
    const room = books.get('rooms', id);
    return room && roomStatus(books, room, now);
  });
}

export const useSaveRoom = () => useAction(saveRoom);
export const useSetHousekeeping = () => useAction(setHousekeeping);
