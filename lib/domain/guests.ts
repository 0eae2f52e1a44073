import type { Books, View } from './books/books';
import { groupIndex } from './books/group-index';
import { readAccount, type Account, type Standing } from './folio/account';
import { sumOf } from './money/arithmetic';
import type { Guest } from './records/lodging';
import { foldText, matcherFor } from './text';
import { ascending } from './time/calendar';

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

export const staysOf = groupIndex('stays', (stay) => stay.guestId);
const rentalsOf = groupIndex('bikeRentals', (rental) => rental.guestId);

export interface GuestBalance extends Record<Exclude<Standing, 'settled'>, number> {
  /** Newest first. */
  accounts: Account[];
  /** The sum over the folios, so that here a credit does offset a debt. */
  balance: number;
  standing: Standing;
  incomplete: boolean;
}

export function guestBalance(books: Books, guestId: string): GuestBalance {
  const startOf = ({ stay, rental }: Account): string => stay?.plannedStart ?? rental?.start ?? '';
  const accounts = [...staysOf(books, guestId), ...rentalsOf(books, guestId)]
    .map(({ id }) => readAccount(books, id))
    .sort((a, b) => ascending(startOf(b), startOf(a)));
  const totalOf = (standing: Standing): number =>
    sumOf(accounts, (account) => (account.standing === standing ? Math.abs(account.folio.balance) : 0));
  const [due, credit, held] = [totalOf('due'), totalOf('credit'), totalOf('held')];
  const balance = due - credit - held;
  const inCredit = credit > 0 ? 'credit' : 'held';
  const standing = balance === 0 ? 'settled' : balance > 0 ? 'due' : inCredit;
  return { accounts, balance, standing, due, credit, held, incomplete: accounts.some(({ incomplete }) => incomplete) };
}
