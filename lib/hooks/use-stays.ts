import { reserve } from '@/lib/actions/bookings';
import { cancelStay } from '@/lib/actions/cancelling';
import { checkIn } from '@/lib/actions/check-in';
import { checkOut } from '@/lib/actions/check-out';
import { checkOutTerms } from '@/lib/actions/check-out-terms';
import { undoMove } from '@/lib/actions/undo-move';
import type { Books } from '@/lib/domain/books/books';
import { expectedTotal, readAccount } from '@/lib/domain/folio/account';
import { savedOnRoom } from '@/lib/domain/folio/discounts';
import type { Instant } from '@/lib/domain/time/calendar';
import { useAction } from './use-action';
import { useBooks } from './use-books';
import { useStartOfToday } from './use-today';

function readExpectedBill(books: Books, id: string, now: Instant): { total: number; saved: number } {
  const account = readAccount(books, id, now);
  return { total: expectedTotal(books, account), saved: savedOnRoom(books, account) };
}

/** What a reservation will come to, and the discount on its room, which has no line before check-in. */
export const useExpectedBill = (folioId: string) => useBooks(readExpectedBill, folioId, useStartOfToday());

export const useCheckOutTerms = () => useAction(checkOutTerms).preview;
export const useReserve = () => useAction(reserve);
export const useCheckIn = () => useAction(checkIn);
export const useCheckOut = () => useAction(checkOut);
export const useCancelStay = () => useAction(cancelStay);
export const useUndoMove = () => useAction(undoMove);
