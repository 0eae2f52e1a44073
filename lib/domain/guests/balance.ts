import type { Books } from '../books/books';
import { readAccount, type Account, type Standing } from '../folio/account';
import { foliosNaming } from '../folio/guest-folios';
import { ledgerOf } from '../folio/ledger';
import { isSameDebtor, openAccountsOf } from '../folio/related';
import { sumOf } from '../money/arithmetic';
import { ascending, type Instant } from '../time/calendar';

/** Every folio that is or was the guest's to pay, newest first. */
export function guestAccounts(books: Books, guestId: string, now: Instant): Account[] {
  const startOf = ({ stay, rental, folio }: Account): string =>
    stay?.plannedStart ?? rental?.start ?? folio.lines[0]?.at ?? '';
  return foliosNaming(books, guestId, 'ever')
    .filter((id) => isSameDebtor(books, ledgerOf(books, id), { guestId }))
    .map((id) => readAccount(books, id, now))
    .sort((a, b) => ascending(startOf(b), startOf(a)));
}

/** What has been written off for a guest, to mention when they book again. */
export const writtenOffFor = (books: Books, guestId: string, now: Instant): number =>
  sumOf(guestAccounts(books, guestId, now), ({ folio }) => folio.writtenOff);

export interface GuestBalance extends Record<'due' | 'credit' | 'held' | 'ahead' | 'security', number> {
  /** Those that are under way or not settled, the oldest debt before the newer. */
  accounts: Account[];
  /** The sum over the folios, so that here a credit does offset a debt. */
  balance: number;
  standing: Standing;
  incomplete: boolean;
}

export function guestBalance(books: Books, guestId: string, now: Instant): GuestBalance {
  const accounts = openAccountsOf(books, { guestId }, now);
  const totalOf = (standing: Standing): number =>
    sumOf(accounts, (account) => (account.standing === standing ? Math.abs(account.folio.balance) : 0));
  const [due, credit, held, ahead] = [totalOf('due'), totalOf('credit'), totalOf('held'), totalOf('ahead')];
  const balance = due - credit - held - ahead;
  const inCredit = credit > 0 ? 'credit' : ahead > 0 ? 'ahead' : 'held';
  const standing = balance === 0 ? 'settled' : balance > 0 ? 'due' : inCredit;
  const security = sumOf(accounts, ({ folio }) => folio.security);
  return {
    accounts,
    balance,
    standing,
    due,
    credit,
    held,
    ahead,
    security,
    incomplete: accounts.some(({ incomplete }) => incomplete),
  };
}
