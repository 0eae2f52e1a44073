import { reserve } from '@/lib/actions/bookings';
import { cancelStay } from '@/lib/actions/cancelling';
import { checkIn } from '@/lib/actions/check-in';
import { checkOut } from '@/lib/actions/check-out';
import { checkOutTerms } from '@/lib/actions/check-out-terms';
import { undoMove } from '@/lib/actions/undo-move';
import type { Books } from '@/lib/domain/books/books';
import { expectedTotal, readAccount } from '@/lib/domain/folio/account';
import type { Instant } from '@/lib/domain/time/calendar';
import { useAction } from './use-action';
import { useBooks } from './use-books';
import { useStartOfToday } from './use-today';

const readExpectedTotal = (books: Books, id: string, now: Instant): number =>
  expectedTotal(books, readAccount(books, id, now));

export const useExpectedTotal = (folioId: string): number => useBooks(readExpectedTotal, folioId, useStartOfToday());

export const useCheckOutTerms = () => useAction(checkOutTerms).preview;
export const useReserve = () => useAction(reserve);
export const useCheckIn = () => useAction(checkIn);
export const useCheckOut = () => useAction(checkOut);
export const useCancelStay = () => useAction(cancelStay);
export const useUndoMove = () => useAction(undoMove);
