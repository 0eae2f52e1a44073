import type { Books } from '../books/books';
import { voidOf } from '../books/voids';
import type { BikeRental } from '../records/bikes';
import { claimKey, claimsOn, firstInstead } from './claims';

/** A rental has ended once its charge is posted, whatever an edit on another desk has since written over its row. */
export function readRental(books: Books, id: string | undefined): BikeRental | undefined {
  const rental = books.get('bikeRentals', id);
  if (!rental) return undefined;
  const charge = claimsOn(books, claimKey('return', rental.id)).find(
    (row) => voidOf(books, row)?.cause !== 'undone' && !firstInstead(books, row),
  );
  const end = charge && 'returnedAt' in charge ? charge.returnedAt : undefined;
  return end && (end !== rental.end || rental.cancelled) ? { ...rental, end, cancelled: undefined } : rental;
}
