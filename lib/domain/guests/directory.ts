import type { Books, View } from '../books/books';
import { keptGuestId } from '../books/guests';
import type { Guest } from '../records/lodging';
import { foldText, tidyLine } from '../text/text';
import { ascending } from '../time/calendar';
import { readPhone, type Phone } from './phones';

// People space and punctuate the same number in many ways.
export const plain = (text: string): string => foldText(tidyLine(text.replace(/[()+./-]/g, '')));

/** All that a guest is searched by, with tabs between: the name, the ID number and phone, and the phone as it is read. */
function lineOf({ fullName, idNumber, phone = '' }: Guest): string {
  const numbers = plain([idNumber, phone].map((number) => number.replace(/\s/g, '')).join(' '));
  const read = readPhone(phone);
  return `${plain(fullName)}\t${numbers}\t${read?.hasCountryCode ? '+' : ''}${read?.digits ?? ''}`;
}

export const hasName = (line: string, name: string): boolean => line[name.length] === '\t' && line.startsWith(name);

export function phoneIn(line: string): Phone | undefined {
  const text = line.slice(line.lastIndexOf('\t') + 1);
  const hasCountryCode = text.startsWith('+');
  return text ? { digits: hasCountryCode ? text.slice(1) : text, hasCountryCode } : undefined;
}

/** What is kept of guests who leave memory, so that a search reads only those whom it shows. */
export const directoryOf = (guests: Guest[]): string => guests.map(lineOf).sort().join('\n');

export const directoryView: View<Map<Guest, string>, 'guests'> = {
  tables: ['guests'],
  isPartial: true,
  create: () => new Map(),
  update(lines, before, guest) {
    if (before) lines.delete(before);
    if (guest) lines.set(guest, lineOf(guest));
  },
};

export interface Lookup {
  isWanted(line: string): boolean;
  /** Those that come before the others. */
  isBest?(line: string): boolean;
  limit?: number;
  exceptId?: string;
}

export interface FoundGuests {
  /** Up to the limit, in the order of their names. */
  guests: Guest[];
  total: number;
}

/** Leaves out the guests who were merged into another, which history never holds. */
export function lookUp(
  books: Books,
  { isWanted, isBest = () => false, limit = Infinity, exceptId }: Lookup,
): FoundGuests {
  const found: { rank: string; guest?: Guest; part?: string }[] = [];
  const rankOf = (line: string): string => (isBest(line) ? '0' : '1') + line;
  for (const [guest, line] of books.view(directoryView)) {
    if (isWanted(line) && guest.id !== exceptId && keptGuestId(books, guest.id) === guest.id)
      found.push({ rank: rankOf(line), guest });
  }
  let total = found.length;
  for (const { part, lines } of books.shelved.directories()) {
    const wanted = lines.split('\n').filter(isWanted);
    total += wanted.length;
    for (const line of wanted.filter((each, place) => place < limit || isBest(each)))
      found.push({ rank: rankOf(line), part });
  }
  const first = found.sort((a, b) => ascending(a.rank, b.rank)).slice(0, limit);
  books.need({ tables: ['guests'], parts: first.flatMap(({ part }) => part ?? []) });
  return { guests: first.flatMap(({ guest }) => guest ?? []), total };
}
