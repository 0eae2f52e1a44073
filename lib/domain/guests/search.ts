import type { Books } from '../books/books';
import type { Guest } from '../records/lodging';
import { matcherFor } from '../text/text';
import { hasName, lookUp, phoneIn, plain, type FoundGuests, type Lookup } from './directory';
import { isSamePhone, readPhone, startsLike, type Phone } from './phones';

type Test = Lookup['isWanted'];

function byPhone(text: string, isLike: (phone: Phone, typed: Phone) => boolean): Test {
  const typed = readPhone(text);
  return (line) => {
    const phone = typed && phoneIn(line);
    return phone ? isLike(phone, typed) : false;
  };
}

function exactly(text: string): Test {
  const [name, hasPhone] = [plain(text), byPhone(text, isSamePhone)];
  return (line) => hasName(line, name) || hasPhone(line);
}

export type SearchScope = Pick<Lookup, 'limit' | 'exceptId'>;

/** Guests by name, ID number or phone, whatever the accents and case. Exact matches come first. */
export function searchGuests(books: Books, query: string, scope?: SearchScope): FoundGuests {
  const [hasWords, hasPhone] = [matcherFor(plain(query)), byPhone(query, startsLike)];
  return lookUp(books, { ...scope, isWanted: (line) => hasWords(line) || hasPhone(line), isBest: exactly(query) });
}

/** The known guests who have the very name or phone that was typed for a new one. */
export function guestsLike(books: Books, { fullName, phone }: Pick<Guest, 'fullName' | 'phone'>): Guest[] {
  const tests = [fullName, phone].flatMap((text) => (text ? exactly(text) : []));
  return lookUp(books, { isWanted: (line) => tests.some((isExact) => isExact(line)) }).guests;
}
