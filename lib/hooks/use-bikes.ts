import { rentBike, returnBike, saveBike } from '@/lib/actions/bikes';
import { inHouseStays, readFleet, rentalDays, type Fleet, type InHouseStay } from '@/lib/domain/bikes/fleet';
import { priceLine } from '@/lib/domain/money/arithmetic';
import { currentTax } from '@/lib/domain/books/property';
import type { Bike } from '@/lib/domain/records/bikes';
import type { Period } from '@/lib/domain/time/calendar';
import { useAction } from './use-action';
import { useBooks, useSelected } from './use-books';

export const useFleet = (): Fleet => useBooks(readFleet);

export const useBike = (id: string | undefined): Bike | undefined => useSelected((books) => books.get('bikes', id));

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
export const useReturnBike = () => useAction(returnBike);
