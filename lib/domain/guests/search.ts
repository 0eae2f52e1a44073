import type { Books, View } from '../books/books';
import type { Guest } from '../records/lodging';
import { foldText, matcherFor } from '../text/text';
import { ascending } from '../time/calendar';

interface Directory {
  entries: { guest: Guest; folded: string }[];
  sorted: boolean;
}

// People space and punctuate the same number in many ways.
const PUNCTUATION = /[()+./-]/g;

export const directoryView: View<Directory, 'guests'> = {
  tables: ['guests'],
  create: () => ({ entries: [], sorted: true }),
  update(directory, before, guest) {
    if (before) directory.entries = directory.entries.filter((entry) => entry.guest !== before);
    if (!guest) return;
    const numbers = [guest.idNumber, guest.phone ?? ''].map((number) => number.replace(/\s/g, ''));
    const folded = foldText([guest.fullName, ...numbers].join(' ').replace(PUNCTUATION, ''));
    directory.entries.push({ guest, folded });
    directory.sorted = false;
  },
};

/** Guests by name, ID number or phone, whatever the accents and case, in the order of their names. */
export function searchGuests(books: Books, query: string): Guest[] {
  const directory = books.view(directoryView);
  if (!directory.sorted) directory.entries.sort((a, b) => ascending(a.folded, b.folded));
  directory.sorted = true;
  const matches = matcherFor(query.replace(PUNCTUATION, ''));
  return directory.entries.filter(({ folded }) => matches(folded)).map(({ guest }) => guest);
}
