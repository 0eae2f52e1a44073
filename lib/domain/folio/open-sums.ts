import type { Books } from '../books/books';
import type { OpenSum } from '../books/shelf';
import { ascending, type Instant } from '../time/calendar';
import { holdsDeposit, standingOf, stayOrRentalOf, type Account } from './account';
import { amountInCredit, computeFolio } from './folio';
import { ledgers, type Ledger } from './ledger';

/** A deposit for a stay to come, or rent paid ahead, is spoken for. */
export const creditToUse = ({ standing, folio }: Pick<Account, 'standing' | 'folio'>): number =>
  standing === 'held' ? 0 : amountInCredit(folio);

export function openSumOf(books: Books, { id, lines, guestId, payer, lastAt }: Ledger, now: Instant): OpenSum {
  const folio = computeFolio(lines, now);
  const owner = stayOrRentalOf(books, id);
  const standing = standingOf(owner, folio);
  const { balance, owedSince, security } = folio;
  return {
    id,
    balance,
    standing,
    owedSince,
    security,
    guestId,
    payer,
    lastAt,
    freeCredit: creditToUse({ standing, folio }),
    isRental: owner.rental && true,
    isAdvance: holdsDeposit(owner) || undefined,
  };
}

/** Every folio that is under way or not settled, the latest first. Old debts pile up, so this reads no history. */
export function openSums(books: Books, now: Instant): OpenSum[] {
  return [...ledgers.open(books).map((ledger) => openSumOf(books, ledger, now)), ...books.shelved.openSums()].sort(
    (a, b) => ascending(b.lastAt, a.lastAt) || ascending(a.id, b.id),
  );
}
