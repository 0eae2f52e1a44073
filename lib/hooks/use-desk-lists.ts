import type { Stay } from '@/lib/domain/records/stays';
import { deskList, deskListSizes, type DeskList } from '@/lib/domain/rooms/desk-lists';
import { useBooks } from './use-books';
import { useNow } from './use-now';

export const useDeskList = (list: DeskList): Stay[] => useBooks(deskList, list, useNow());

/** In the order of DESK_LISTS. */
export const useDeskListSizes = (): number[] => useBooks(deskListSizes, useNow());
