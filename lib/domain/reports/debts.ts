import type { Books } from '../books/books';
import { ownerOf } from '../folio/account';
import { openBalances, type FolioBalance, type OpenBalances } from '../folio/balances';
import { allActiveStays } from '../stays/history';
import type { Instant } from '../time/calendar';

export const DEBT_GROUPS = ['inHouse', 'left', 'payers'] as const;
type DebtGroup = (typeof DEBT_GROUPS)[number];

export interface Position extends OpenBalances {
  /** The newest debt first, as the likeliest to be paid. All that a guest in the house owes is under `inHouse`. */
  debts: Record<DebtGroup, FolioBalance[]>;
}

/** What is owed and held now. */
export function readPosition(books: Books, now: Instant): Position {
  const balances = openBalances(books, now);
  const here = new Set(
    allActiveStays(books).flatMap(({ id, guestId = id, status }) => (status === 'checked_in' ? guestId : [])),
  );
  const debts: Position['debts'] = { inHouse: [], left: [], payers: [] };
  for (const debt of [...balances.due.folios].reverse()) {
    const { id, payer, guest, stay } = ownerOf(books, debt.id);
    debts[payer ? 'payers' : here.has(guest?.id ?? stay?.guestId ?? id) ? 'inHouse' : 'left'].push(debt);
  }
  return { ...balances, debts };
}
