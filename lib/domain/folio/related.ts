import type { Books } from '../books/books';
import { idsOfGuest, keptGuestId } from '../books/guests';
import type { OpenSum } from '../books/shelf';
import { sumOf } from '../money/arithmetic';
import { allActiveStays } from '../stays/history';
import { foldText, naturalKey } from '../text/text';
import { ascending, type Instant } from '../time/calendar';
import { expectedTotal, readAccount, roomRunsOf, type Account, type FolioOwner } from './account';
import { foliosNaming } from './guest-folios';
import { ledgerOf, payerFoliosOf, type Ledger } from './ledger';
import { creditToUse, openSums } from './open-sums';

type Debtor = Partial<Pick<Ledger, 'guestId' | 'payer'>>;

export function isSameDebtor(books: Books, a: Debtor, b: Debtor): boolean {
  if (a.payer && b.payer) return foldText(a.payer) === foldText(b.payer);
  return Boolean(a.guestId && b.guestId && keptGuestId(books, a.guestId) === keptGuestId(books, b.guestId));
}

export const oldestFirst = (a: Account, b: Account): number =>
  ascending(a.folio.owedSince ?? '', b.folio.owedSince ?? '') || ascending(a.id, b.id);

/** Old debts pile up over the years, so a payment must not have to work out everybody's. */
function candidatesFor(books: Books, { guestId, payer }: Debtor): string[] {
  const shelved = books.shelved.openSums();
  if (payer) {
    return [...books.atHand('folios'), ...shelved].flatMap((folio) =>
      isSameDebtor(books, { payer }, folio) ? folio.id : [],
    );
  }
  if (!guestId) return [];
  const guestIds = idsOfGuest(books, guestId);
  const theirs = shelved.filter((sum) => sum.guestId !== undefined && guestIds.includes(sum.guestId));
  return [...foliosNaming(books, guestId, 'atHand'), ...theirs.map(({ id }) => id)];
}

/** A guest's or a payer's folios that are under way or not settled, the oldest debt before the newer. */
export function openAccountsOf(books: Books, debtor: Debtor, now: Instant): Account[] {
  return candidatesFor(books, debtor)
    .map((id) => ledgerOf(books, id))
    .filter((ledger) => ledger.isOpen && isSameDebtor(books, debtor, ledger))
    .map(({ id }) => readAccount(books, id, now))
    .sort(oldestFirst);
}

/** Every folio that is under way or not settled: the guests in the house by room, and then the latest first. */
export function openFolios(books: Books, now: Instant): OpenSum[] {
  const sums = openSums(books, now);
  const rooms = new Map(
    allActiveStays(books)
      .filter(({ status }) => status === 'checked_in')
      .flatMap(({ id, roomId }) => {
        const room = naturalKey(books.get('rooms', roomId)?.name ?? '');
        return [{ id }, ...payerFoliosOf(books, id)].map((folio) => [folio.id, room] as const);
      }),
  );
  return [
    ...sums.filter(({ id }) => rooms.has(id)).sort((a, b) => ascending(rooms.get(a.id) ?? '', rooms.get(b.id) ?? '')),
    ...sums.filter(({ id }) => !rooms.has(id)),
  ];
}

/** The other open folios of whoever owes this one. */
export const otherAccounts = (books: Books, folioId: string, now: Instant): Account[] =>
  openAccountsOf(books, ledgerOf(books, folioId), now).filter(({ id }) => id !== folioId);

export const isAnyCreditFree = (books: Books, now: Instant): boolean =>
  openSums(books, now).some(({ freeCredit }) => freeCredit > 0);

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
