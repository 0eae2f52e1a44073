import type { Books } from '../books/books';
import { keptGuestId } from '../books/guests';
import { openBalances, type FolioBalance, type OpenBalances } from '../folio/balances';
import { openSums } from '../folio/open-sums';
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
  const sums = openSums(books, now);
  const balances = openBalances(books, now, sums);
  const debtorOf = ({ id, guestId }: { id: string; guestId?: string }): string =>
    guestId ? keptGuestId(books, guestId) : id;
  const here = new Set(allActiveStays(books).flatMap((stay) => (stay.status === 'checked_in' ? debtorOf(stay) : [])));
  const debts: Position['debts'] = { inHouse: [], left: [], payers: [] };
  const groups = new Map<string, DebtGroup>(
    sums.map((sum) => [sum.id, sum.payer ? 'payers' : here.has(debtorOf(sum)) ? 'inHouse' : 'left']),
  );
  for (const debt of [...balances.due.folios].reverse()) debts[groups.get(debt.id) ?? 'left'].push(debt);
  return { ...balances, debts };
}
