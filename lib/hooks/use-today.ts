import { findProperty } from '@/lib/domain/books/property';
import { startOfDay, type Instant } from '@/lib/domain/time/calendar';
import { useSelected } from './use-books';
import { useToday } from './use-now';

/** The "now" of a folio. Rent falls due at midnight, so no balance needs a finer clock. */
export function useStartOfToday(): Instant {
  const zone = useSelected((books) => findProperty(books)?.timeZone) ?? 'UTC';
  return startOfDay(useToday(zone), zone);
}
