import { saveRoom, setHousekeeping } from '@/lib/actions/rooms';
import type { Books } from '@/lib/domain/books/books';
import { readRoom } from '@/lib/domain/books/rooms';
import { isWithinPlan, type Tier } from '@/lib/domain/plans/plans';
import type { Room } from '@/lib/domain/records/lodging';
import { readBoard, roomStatus, sortedRooms, type Board, type RoomStatus } from '@/lib/domain/rooms/board';
import { ascending } from '@/lib/domain/time/calendar';
import { useTier } from './use-access';
import { useAction } from './use-action';
import { useBooks, useSelected } from './use-books';
import { useNow } from './use-now';

export const useRooms = (): Room[] => useBooks(sortedRooms);

export const useHasRooms = (): boolean => useSelected((books) => books.all('rooms').some(({ archived }) => !archived));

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

const roomsPastPlan = (books: Books, tier: Tier): string[] =>
  books.all('rooms').flatMap(({ id, archived }) => (archived || isWithinPlan(books, tier, id) ? [] : id));

/** Why a room takes no new booking, if it takes none. */
export function useRoomClosure(): (room: Room) => 'archived' | 'pastPlan' | undefined {
  const pastPlan = useBooks(roomsPastPlan, useTier());
  return ({ id, archived }) => (archived ? 'archived' : pastPlan.includes(id) ? 'pastPlan' : undefined);
}

/** The room that was added last, which the next one is likely to resemble. */
export const useNewestRoom = (): Room | undefined =>
  useRooms()
    .filter(({ archived }) => !archived)
    .sort((a, b) => ascending(a.createdAt ?? '', b.createdAt ?? ''))
    .at(-1);

export const useSaveRoom = () => useAction(saveRoom);
export const useSetHousekeeping = () => useAction(setHousekeeping);
