import type { Books, View } from '../books/books';
import { sumOf } from '../money/arithmetic';
import { LEDGER_TABLES, type Row } from '../records/tables';
import { ascending, type Instant } from '../time/calendar';
import { ownerOf, standingOf, totalsIncomplete, type Standing } from './account';
import { computeFolio } from './folio';
import { folioRows } from './ledger';

export interface FolioBalance {
  id: string;
  balance: number;
  owedSince: Instant | undefined;
}

interface Summary extends FolioBalance {
  firstAt: Instant;
  lastAt: Instant;
}

interface Summaries {
  stale: Set<string>;
  byFolio: Map<string, Summary>;
  unsettled: Map<string, Summary>;
}

// A stay or a rental decides which of the lines that it posted count.
const FOLIO_TABLES = [...LEDGER_TABLES, 'stays', 'bikeRentals'] as const;

function markStale(stale: Set<string>, row: Row<(typeof FOLIO_TABLES)[number]>): void {
  if ('guestId' in row) stale.add(row.id);
  if ('stayId' in row && row.stayId) stale.add(row.stayId);
}

export const summariesView: View<Summaries, (typeof FOLIO_TABLES)[number]> = {
  tables: FOLIO_TABLES,
  create: () => ({ stale: new Set(), byFolio: new Map(), unsettled: new Map() }),
  update({ stale }, before, after) {
    if (before) markStale(stale, before);
    if (after) markStale(stale, after);
  },
};

/** Works out up to `limit` of the folios that changed since the last call, and says whether that was all. */
export function refreshBalances(books: Books, limit = Infinity): boolean {
  const { stale, byFolio, unsettled } = books.view(summariesView);
  let done = 0;
  for (const id of stale) {
    if (done++ >= limit) return false;
    const { balance, owedSince, lines } = computeFolio(folioRows(books, id));
    const summary = { id, balance, owedSince, firstAt: lines[0]?.at ?? '', lastAt: lines.at(-1)?.at ?? '' };
    byFolio.set(id, summary);
    if (balance === 0) unsettled.delete(id);
    else unsettled.set(id, summary);
    stale.delete(id);
  }
  return true;
}

function summaries(books: Books): Summaries {
  refreshBalances(books);
  return books.view(summariesView);
}

const oldestDebtFirst = (a: FolioBalance, b: FolioBalance): number =>
  ascending(a.owedSince ?? '', b.owedSince ?? '') || ascending(a.id, b.id);

export interface BalanceGroup {
  folios: FolioBalance[];
  /** Always positive, or zero. */
  total: number;
}

function toGroup(folios: FolioBalance[]): BalanceGroup {
  return { folios, total: sumOf(folios, ({ balance }) => Math.abs(balance)) };
}

export type OpenBalances = Record<Exclude<Standing, 'settled'>, BalanceGroup> & { incomplete: boolean };

/** Every folio that is not settled. Debts, credits and deposits are kept apart: one never offsets another. */
export function openBalances(books: Books): OpenBalances {
  const groups: Record<Standing, Summary[]> = { due: [], credit: [], held: [], settled: [] };
  for (const summary of summaries(books).unsettled.values()) {
    groups[summary.balance > 0 ? 'due' : standingOf(ownerOf(books, summary.id), summary.balance)].push(summary);
  }
  const newestFirst = (a: Summary, b: Summary): number => ascending(b.lastAt, a.lastAt);
  return {
    due: toGroup(groups.due.sort(oldestDebtFirst)),
    credit: toGroup(groups.credit.sort(newestFirst)),
    held: toGroup(groups.held.sort(newestFirst)),
    incomplete: totalsIncomplete(books),
  };
}

/** The debts as they stood just before a moment, oldest first. */
export function debtsAsOf(books: Books, moment: Instant): BalanceGroup {
  const debts: FolioBalance[] = [];
  for (const summary of summaries(books).byFolio.values()) {
    if (summary.firstAt >= moment) continue;
    const { balance, owedSince } =
      summary.lastAt < moment ? summary : computeFolio(folioRows(books, summary.id), moment);
    if (balance > 0) debts.push({ id: summary.id, balance, owedSince });
  }
  return toGroup(debts.sort(oldestDebtFirst));
}
