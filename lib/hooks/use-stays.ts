import { changeDates, moveRoom, reserve } from '@/lib/actions/bookings';
import { cancelStay, checkIn, checkOut, undoMove } from '@/lib/actions/stay-moves';
import { currentTax, propertyOf } from '@/lib/domain/books/property';
import type { Stay } from '@/lib/domain/records/lodging';
import { checkOutTerms, type CheckOutTerms } from '@/lib/domain/folio/check-out';
import { quoteStay, type Quote } from '@/lib/domain/stays/pricing';
import type { Period } from '@/lib/domain/time/calendar';
import { useAction } from './use-action';
import { useBooks } from './use-books';
import { currentInstant } from './use-now';
import { useStore } from './use-store';

/** The room's price at today's tax. */
export function useQuote(terms: Pick<Stay, 'rateType' | 'rate'>, period: Period): Quote {
  return quoteStay(terms, period, useBooks(propertyOf).timeZone, useBooks(currentTax));
}

/** Reads what checking out would come to at this very moment. */
export function useCheckOutTerms(): (stay: Stay) => CheckOutTerms {
  const store = useStore();
  return (stay) => checkOutTerms(store.books, store.books.get('stays', stay.id) ?? stay, currentInstant());
}

export const useReserve = () => useAction(reserve);
export const useChangeDates = () => useAction(changeDates);
export const useMoveRoom = () => useAction(moveRoom);
export const useCheckIn = () => useAction(checkIn);
export const useCheckOut = () => useAction(checkOut);
export const useCancelStay = () => useAction(cancelStay);
export const useUndoMove = () => useAction(undoMove);
