import { reserve } from '@/lib/actions/bookings';
import { cancelStay } from '@/lib/actions/cancelling';
import { checkIn } from '@/lib/actions/check-in';
import { checkOut } from '@/lib/actions/check-out';
import { checkOutTerms } from '@/lib/actions/check-out-terms';
import { changeDates } from '@/lib/actions/stay-dates';
import { moveRoom } from '@/lib/actions/stay-details';
import { undoMove } from '@/lib/actions/undo-move';
import type { Books } from '@/lib/domain/books/books';
import { currentTax, propertyOf } from '@/lib/domain/books/property';
import { expectedTotal, readAccount } from '@/lib/domain/folio/account';
import { priceLine } from '@/lib/domain/money/arithmetic';
import type { Stay } from '@/lib/domain/records/stays';
import { measure } from '@/lib/domain/stays/periods';
import type { Instant, Period } from '@/lib/domain/time/calendar';
import { useAction } from './use-action';
import { useBooks } from './use-books';
import { useStartOfToday } from './use-today';

/** The room's price at today's tax. */
export function useQuote({ rateType, rate }: Pick<Stay, 'rateType' | 'rate'>, period: Period) {
  const { timeZone } = useBooks(propertyOf);
  const { units } = measure(rateType, period, timeZone);
  const days = measure('night', period, timeZone).units;
  return { rateType, rate, units, days, ...priceLine({ qty: units, unitPrice: rate, ...useBooks(currentTax) }) };
}

const readExpectedTotal = (books: Books, id: string, now: Instant): number =>
  expectedTotal(books, readAccount(books, id, now));

export const useExpectedTotal = (folioId: string): number => useBooks(readExpectedTotal, folioId, useStartOfToday());

export const useCheckOutTerms = () => useAction(checkOutTerms).preview;
export const useReserve = () => useAction(reserve);
export const useChangeDates = () => useAction(changeDates);
export const useMoveRoom = () => useAction(moveRoom);
export const useCheckIn = () => useAction(checkIn);
export const useCheckOut = () => useAction(checkOut);
export const useCancelStay = () => useAction(cancelStay);
export const useUndoMove = () => useAction(undoMove);
