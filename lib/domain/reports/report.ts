import type { Books } from '../books/books';
import { usualCategory } from '../expenses/categories';
import { expensesWithin } from '../expenses/expenses';
import { totalsIncomplete } from '../folio/account';
import { debtsAsOf, type BalanceGroup } from '../folio/balances';
import { sumEffects } from '../folio/effects';
import { linesWithin, takingsOf, type Takings } from '../folio/ledger';
import { isBilling } from '../folio/lines';
import { totalsByRate, type RateTotal } from '../invoices/lines';
import { sumOf } from '../money/arithmetic';
import { propertyOf } from '../books/property';
import type { Expense } from '../records/expenses';
import { periodOfDays, type Instant } from '../time/calendar';
import { amendmentsSince, type Amendment } from './amendments';
import { commissionsOn, type Commission } from './commissions';
import { checkRange, type DayRange } from '../time/range';
import { revenueTrend, totalsByMethod, type MethodTotal, type Trend } from './revenue';

interface Subtotal {
  name: string;
  total: number;
}

interface Costs<Item> {
  items: Item[];
  /** Largest first. */
  groups: Subtotal[];
  total: number;
}

/** The screen and the exports both show this, which is why their totals agree. */
export interface Report {
  revenue: Takings;
  billed: number;
  taxes: RateTotal[];
  /** Debts that were closed without money. */
  writtenOff: number;
  keptByPayers: number;
  trend: Trend;
  methods: MethodTotal[];
  outstanding: BalanceGroup;
  expenses: Costs<Expense>;
  commissions: Costs<Commission>;
  /** What has changed these figures since the range ended. */
  amendments: Amendment[];
  /** A row that these figures may depend on was set aside. */
  incomplete: boolean;
}

export type ReportSection = 'revenue' | 'billed' | 'methods' | 'outstanding' | 'expenses' | 'commissions';

const COST_TABLES = ['expenses', 'stays', 'channels'];

function costsBy<Item extends { amount: number }>(items: Item[], nameOf: (item: Item) => string): Costs<Item> {
  const groups = new Map<string, Subtotal>();
  for (const item of items) {
    const name = nameOf(item);
    const group = groups.get(name.toLowerCase()) ?? { name, total: 0 };
    group.total += item.amount;
    groups.set(name.toLowerCase(), group);
  }
  const total = sumOf(items, ({ amount }) => amount);
  return { items, groups: Array.from(groups.values()).sort((a, b) => b.total - a.total), total };
}

export function buildReport(books: Books, range: DayRange, now: Instant): Report {
  checkRange(range);
  const { timeZone } = propertyOf(books);
  const period = periodOfDays(range.first, range.last, timeZone);
  const lines = linesWithin(books, period, now);
  const revenue = takingsOf(lines);
  const { billed, writtenOff, keptByPayers } = sumEffects(lines);
  return {
    revenue,
    billed,
    taxes: totalsByRate(lines.filter(isBilling).map(({ taxRate, effect: { net, tax } }) => ({ taxRate, net, tax }))),
    writtenOff,
    keptByPayers,
    trend: revenueTrend(revenue.lines, range, timeZone),
    methods: totalsByMethod(revenue.lines),
    outstanding: debtsAsOf(books, period.end, now),
    expenses: costsBy(expensesWithin(books, range), ({ category }) => usualCategory(category) ?? category),
    commissions: costsBy(commissionsOn(books, lines, period, now), ({ channel }) => channel?.name ?? ''),
    amendments: amendmentsSince(books, range, period),
    incomplete: totalsIncomplete(books) || books.all('quarantine').some(({ table }) => COST_TABLES.includes(table)),
  };
}
