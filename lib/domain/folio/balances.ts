import type { Books } from '../books/books';
import { sumOf } from '../money/arithmetic';
import { ascending, type Instant } from '../time/calendar';
import { ownerOf, standingOf, totalsIncomplete } from './account';
import { computeFolio } from './folio';
import { ledgers } from './ledger';

export interface FolioBalance {
  id: string;
  balance: number;
  owedSince: Instant | undefined;
}

export interface BalanceGroup {
  folios: FolioBalance[];
  /** Always positive, or zero. */
  total: number;
}

export const END_OF_TIME = '9999';

const oldestDebtFirst = (a: FolioBalance, b: FolioBalance): number =>
  ascending(a.owedSince ?? '', b.owedSince ?? '') || ascending(a.id, b.id);

function toGroup(folios: FolioBalance[]): BalanceGroup {
  return { folios, total: sumOf(folios, ({ balance }) => Math.abs(balance)) };
}

type Listed = 'due' | 'credit' | 'held' | 'ahead' | 'security';

/** Under `security`, a folio's figure is the security deposit that it holds. */
export type OpenBalances = Record<Listed, BalanceGroup> & { incomplete: boolean };

/** Every folio that is not settled. Debts, credits and deposits are kept apart: one never offsets another. */
export function openBalances(books: Books, now: Instant): OpenBalances {
  const groups: Record<Listed, FolioBalance[]> = { due: [], credit: [], held: [], ahead: [], security: [] };
  const newestFirst = ledgers.open(books).sort((a, b) => ascending(b.lastAt, a.lastAt) || ascending(a.id, b.id));
  for (const { id, lines } of newestFirst) {
    const folio = computeFolio(lines, now);
    const standing = folio.balance > 0 ? 'due' : standingOf(ownerOf(books, id), folio);
    if (standing !== 'settled' && standing !== 'noDeposit')
      groups[standing].push({ id, balance: folio.balance, owedSince: folio.owedSince });
    if (folio.security > 0) groups.security.push({ id, balance: folio.security, owedSince: undefined });
  }
  return {
    due: toGroup(groups.due.sort(oldestDebtFirst)),
    credit: toGroup(groups.credit),
    held: toGroup(groups.held),
    ahead: toGroup(groups.ahead),
    security: toGroup(groups.security),
    incomplete: totalsIncomplete(books),
  };
}

/** The debts as they stood just before a moment, oldest first. Each is still open, or has been touched since. */
export function debtsAsOf(books: Books, moment: Instant, now: Instant): BalanceGroup {
  const candidates = new Set([...ledgers.open(books), ...ledgers.within(books, { start: moment, end: moment })]);
  const debts: FolioBalance[] = [];
  for (const { id, lines, firstAt } of candidates) {
    if (firstAt >= moment) continue;
    const { balance, owedSince } = computeFolio(lines, now, moment);
    if (balance > 0) debts.push({ id, balance, owedSince });
  }
  return toGroup(debts.sort(oldestDebtFirst));
}
