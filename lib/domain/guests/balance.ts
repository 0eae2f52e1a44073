import type { Books } from '../books/books';
import { groupIndex } from '../books/group-index';
import { readAccount, type Account, type Standing } from '../folio/account';
import { sumOf } from '../money/arithmetic';
import { ascending } from '../time/calendar';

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
