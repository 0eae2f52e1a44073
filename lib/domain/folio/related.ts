import type { Books } from '../books/books';
import { keptGuestId } from '../books/guests';
import { sumOf } from '../money/arithmetic';
import { foldText, naturalKey } from '../text/text';
import { ascending, type Instant } from '../time/calendar';
import { expectedTotal, readAccount, roomRunsOf, type Account, type FolioOwner } from './account';
import { amountInCredit } from './folio';
import { foliosNaming } from './guest-folios';
import { ledgerOf, ledgers, payerFoliosOf, type Ledger } from './ledger';

type Debtor = Partial<Pick<Ledger, 'guestId' | 'payer'>>;

export function isSameDebtor(books: Books, a: Debtor, b: Debtor): boolean {
  if (a.payer && b.payer) return foldText(a.payer) === foldText(b.payer);
  return Boolean(a.guestId && b.guestId && keptGuestId(books, a.guestId) === keptGuestId(books, b.guestId));
}

export const oldestFirst = (a: Account, b: Account): number =>
  ascending(a.folio.owedSince ?? '', b.folio.owedSince ?? '') || ascending(a.id, b.id);

/** Old debts pile up over the years, so a payment must not have to work out everybody's. */
function candidatesFor(books: Books, { guestId, payer }: Debtor): string[] {
  if (!payer) return guestId ? foliosNaming(books, guestId, 'atHand') : [];
  return books.atHand('folios').flatMap((folio) => (isSameDebtor(books, { payer }, folio) ? folio.id : []));
}

/** A guest's or a payer's folios that are under way or not settled, the oldest debt before the newer. */
export function openAccountsOf(books: Books, debtor: Debtor, now: Instant): Account[] {
  return candidatesFor(books, debtor)
    .map((id) => ledgerOf(books, id))
    .filter((ledger) => ledger.isOpen && isSameDebtor(books, debtor, ledger))
    .map(({ id }) => readAccount(books, id, now))
    .sort(oldestFirst);
}

/** Every folio that is under way or not settled: the guests in the house first, by room. */
export function openAccounts(books: Books, now: Instant): Account[] {
  const keyOf = ({ stay, room }: Account): string =>
    `${stay?.status === 'checked_in' ? 0 : 1} ${naturalKey(room?.name ?? '')}`;
  return ledgers
    .open(books)
    .map(({ id }) => readAccount(books, id, now))
    .map((account) => ({ account, key: keyOf(account) }))
    .sort((a, b) => ascending(a.key, b.key))
    .map(({ account }) => account);
}

/** The other open folios of whoever owes this one. */
export const otherAccounts = (books: Books, folioId: string, now: Instant): Account[] =>
  openAccountsOf(books, ledgerOf(books, folioId), now).filter(({ id }) => id !== folioId);

/** A deposit for a stay to come, or rent paid ahead, is spoken for. */
export const creditToUse = ({ standing, folio }: Account): number => (standing === 'held' ? 0 : amountInCredit(folio));

export const isAnyCreditFree = (books: Books, now: Instant): boolean =>
  ledgers.open(books).some(({ id }) => creditToUse(readAccount(books, id, now)) > 0);

export const creditElsewhere = (books: Books, folioId: string, now: Instant): number =>
  sumOf(otherAccounts(books, folioId, now), creditToUse);

/** What is due, and what is agreed but not billed yet. */
export const leftToPay = (books: Books, account: Account): number =>
  Math.max(0, account.folio.balance + expectedTotal(books, account) - account.folio.billed);

/** The folios of those who owe part of a stay's room, or have money on it. */
export function payerAccounts(books: Books, { id }: Pick<FolioOwner, 'id'>, now: Instant): Account[] {
  return payerFoliosOf(books, id)
    .map((folio) => readAccount(books, folio.id, now))
    .filter(
      (account) => account.folio.balance !== 0 || account.folio.revenue !== 0 || roomRunsOf(books, account).length > 0,
    );
}
