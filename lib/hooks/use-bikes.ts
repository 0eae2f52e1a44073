import { rentBike, returnBike, saveBike } from '@/lib/actions/bikes';
import { cancelRental, changeRental, reopenRental } from '@/lib/actions/rental-changes';
import { inHouseStays, readFleet, rentalDays, type Fleet, type InHouseStay } from '@/lib/domain/bikes/fleet';
import type { Books } from '@/lib/domain/books/books';
import { priceLine } from '@/lib/domain/money/arithmetic';
import { currentTax } from '@/lib/domain/books/property';
import type { Bike, BikeRental } from '@/lib/domain/records/bikes';
import type { Instant, Period } from '@/lib/domain/time/calendar';
import { useAction } from './use-action';
import { useBooks, useSelected } from './use-books';
import { currentInstant, useNow } from './use-now';
import { useWords } from './use-property';

// The tick only has it read again. A rental made since the last one has started all the same.
const readFleetNow = (books: Books, _tick: Instant): Fleet => readFleet(books, currentInstant());

export const useFleet = (): Fleet => useBooks(readFleetNow, useNow());

export const useBike = (id: string | undefined): Bike | undefined => useSelected((books) => books.get('bikes', id));

export function usePlate({ bikeId }: BikeRental): string {
  const { t } = useWords();
  return useBike(bikeId)?.plate ?? t('bikes.unknown');
}

export const useInHouseStays = (): InHouseStay[] => useBooks(inHouseStays);

/** What a rental comes to if it ends as planned, at today's tax. */
export function useRentalQuote(): (terms: Period & { dailyRate: number }) => { days: number; total: number } {
  const tax = useBooks(currentTax);
  return (terms) => {
    const days = rentalDays(terms);
    return { days, total: priceLine({ qty: days, unitPrice: terms.dailyRate, ...tax }).total };
  };
}

export const useSaveBike = () => useAction(saveBike);
export const useRentBike = () => useAction(rentBike);
export const useChangeRental = () => useAction(changeRental);
export const useCancelRental = () => useAction(cancelRental);
export const useReopenRental = () => useAction(reopenRental);
export const useReturnBike = () => useAction(returnBike);
