import type { Books, View } from '../books/books';
import { keptGuestId } from '../books/guests';
import type { Guest } from '../records/lodging';
import { foldText, matcherFor, tidyLine } from '../text/text';
import { ascending } from '../time/calendar';
import { isSamePhone, readPhone, startsLike, type Phone } from './phones';

interface Entry {
  guest: Guest;
  name: string;
  phone: Phone | undefined;
  /** The name, the ID number and the phone. */
  text: string;
}

interface Directory {
  entries: Entry[];
  sorted: boolean;
}

// People space and punctuate the same number in many ways.
const plain = (text: string): string => foldText(tidyLine(text.replace(/[()+./-]/g, '')));

export const directoryView: View<Directory, 'guests'> = {
  tables: ['guests'],
  create: () => ({ entries: [], sorted: true }),
  update(directory, before, guest) {
    if (before) directory.entries = directory.entries.filter((entry) => entry.guest !== before);
    if (!guest) return;
    const { fullName, idNumber, phone = '' } = guest;
    const name = plain(fullName);
    const numbers = plain([idNumber, phone].map((number) => number.replace(/\s/g, '')).join(' '));
    directory.entries.push({ guest, name, phone: readPhone(phone), text: `${name} ${numbers}` });
    directory.sorted = false;
  },
};

/** In the order of their names, without those who were merged into another. */
function entriesThat(books: Books, isWanted: (entry: Entry) => boolean): Entry[] {
  const directory = books.view(directoryView);
  if (!directory.sorted) directory.entries.sort((a, b) => ascending(a.text, b.text));
  directory.sorted = true;
  return directory.entries.filter((entry) => isWanted(entry) && keptGuestId(books, entry.guest.id) === entry.guest.id);
}

function exactly(text: string): (entry: Entry) => boolean {
  const [name, phone] = [plain(text), readPhone(text)];
  return (entry) => entry.name === name || Boolean(phone && entry.phone && isSamePhone(phone, entry.phone));
}

/** Guests by name, ID number or phone, whatever the accents and case. Exact matches come first. */
export function searchGuests(books: Books, query: string): Guest[] {
  const [hasWords, isExact, phone] = [matcherFor(plain(query)), exactly(query), readPhone(query)];
  const found = entriesThat(
    books,
    (entry) => hasWords(entry.text) || Boolean(phone && entry.phone && startsLike(entry.phone, phone)),
  );
  return [...found.filter(isExact), ...found.filter((entry) => !isExact(entry))].map(({ guest }) => guest);
}

/** The known guests who have the very name or phone that was typed for a new one. */
export function guestsLike(books: Books, { fullName, phone }: Pick<Guest, 'fullName' | 'phone'>): Guest[] {
  const tests = [fullName, phone].flatMap((text) => (text ? exactly(text) : []));
  return entriesThat(books, (entry) => tests.some((isExact) => isExact(entry))).map(({ guest }) => guest);
}
