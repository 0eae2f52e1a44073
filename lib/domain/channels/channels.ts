import type { Books } from '../books/books';
import { isMarked } from '../books/marks';
import type { Channel } from '../records/channels';
import { naturalKey } from '../text/text';
import { ascending } from '../time/calendar';

/** The channels that take bookings, by name. */
export function activeChannels(books: Books): Channel[] {
  return books
    .all('channels')
    .filter(({ id }) => !isMarked(books, 'deleted', id))
    .sort((a, b) => ascending(naturalKey(a.name), naturalKey(b.name)));
}
