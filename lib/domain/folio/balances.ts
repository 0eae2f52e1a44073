import type { Books } from '../books/books';
import { sumOf } from '../money/arithmetic';
import { ascending, type Instant } from '../time/calendar';
import { totalsIncomplete } from './account';
import { computeFolio } from './folio';
import { ledgers } from './ledger';
import { openSums } from './open-sums';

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
export function openBalances(books: Books, now: Instant, sums = openSums(books, now)): OpenBalances {
  const groups: Record<Listed, FolioBalance[]> = { due: [], credit: [], held: [], ahead: [], security: [] };
  for (const { id, standing, balance, owedSince, security } of sums) {
    if (standing !== 'settled' && standing !== 'noDeposit') groups[standing].push({ id, balance, owedSince });
    if (security > 0) groups.security.push({ id, balance: security, owedSince: undefined });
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
  const untouched = openSums(books, now).filter(({ lastAt }) => lastAt < moment);
  const touched = ledgers
    .within(books, { start: moment, end: moment })
    .map(({ id, lines }) => ({ id, ...computeFolio(lines, now, moment) }));
  const debts = [...untouched, ...touched].flatMap(({ id, balance, owedSince }) =>
    balance > 0 ? { id, balance, owedSince } : [],
  );
  return toGroup(debts.sort(oldestDebtFirst));
}
