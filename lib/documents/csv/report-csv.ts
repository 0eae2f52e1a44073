import type { OutgoingFile } from '@/lib/device/save-file-types';
import type { Books } from '@/lib/domain/books/books';
import { ownerOf, type FolioOwner } from '@/lib/domain/folio/account';
import { propertyOf } from '@/lib/domain/books/property';
import { totalOfLines } from '@/lib/domain/invoices/lines';
import { invoicesWithin, replacementOf } from '@/lib/domain/invoices/snapshots';
import type { DayRange } from '@/lib/domain/time/range';
import { buildReport, type ReportSection } from '@/lib/domain/reports/report';
import { sourceOf } from '@/lib/domain/reports/revenue';
import { realPeriod } from '@/lib/domain/stays/periods';
import { periodOfDays, type Instant } from '@/lib/domain/time/calendar';
import { categoryName } from '../expense-wording';
import type { Words } from '../wording';
import { csvFile, tableOf, wallClock, type Column } from './csv-file';
import { ownerColumns } from './owner-columns';

export type ReportExport = ReportSection | 'invoices';

export function reportCsv(
  words: Words,
  books: Books,
  range: DayRange,
  section: ReportExport,
  now: Instant,
): OutgoingFile {
  const { t } = words;
  const { currency, currencyDigits, timeZone } = propertyOf(books);
  const report = buildReport(books, range, now);
  const clock = wallClock(timeZone);
  // Looked up once, since translating by the row would take longer than all the rest.
  const kinds = t('folio.kind', { returnObjects: true });
  const methods = t('folio.methods', { returnObjects: true });

  const money = <Item>(heading: string, amountOf: (item: Item) => number | undefined): Column<Item> => [
    `${heading} (${currency})`,
    (item) => {
      const amount = amountOf(item);
      return amount && amount / 10 ** currencyDigits;
    },
  ];
  const withOwners = <Item>(items: Item[], folioOf: (item: Item) => string): { item: Item; owner: FolioOwner }[] =>
    items.map((item) => ({ item, owner: ownerOf(books, folioOf(item)) }));

  const tables = {
    revenue: () =>
      tableOf(
        withOwners(report.revenue.lines, ({ folioId }) => folioId),
        [
          [t('common.date'), ({ item }) => clock(item.at)],
          ...ownerColumns(words),
          [t('reports.columns.kind'), ({ item }) => kinds[item.kind]],
          [t('folio.method'), ({ item }) => methods[sourceOf(item)]],
          [t('common.note'), ({ item }) => item.record.note],
          money(t('common.amount'), ({ item }) => item.effect.revenue),
        ],
      ),
    billed: () =>
      tableOf(report.taxes, [
        [t('business.tax.rate'), ({ rate }) => rate],
        money(t('invoices.net'), ({ net }) => net),
        money(t('folio.tax'), ({ tax }) => tax),
        money(t('common.amount'), ({ net, tax }) => net + tax),
      ]),
    invoices: () =>
      tableOf(invoicesWithin(books, periodOfDays(range.first, range.last, timeZone)), [
        [t('reports.columns.number'), ({ number }) => number],
        [t('common.date'), ({ issuedAt }) => clock(issuedAt)],
        [t('reports.columns.customer'), ({ snapshot }) => snapshot?.customer?.name ?? snapshot?.guestName],
        [t('business.taxId'), ({ snapshot }) => snapshot?.customer?.taxId],
        money(t('invoices.net'), ({ snapshot }) => snapshot && totalOfLines(snapshot.lines).net),
        money(t('folio.tax'), ({ snapshot }) => snapshot && totalOfLines(snapshot.lines).tax),
        money(t('common.total'), ({ total }) => total),
        [t('reports.columns.replacedBy'), (invoice) => replacementOf(books, invoice)?.number],
      ]),
    methods: () =>
      tableOf(report.methods, [
        [t('folio.method'), ({ method }) => methods[method]],
        money(t('folio.totals.received'), ({ received }) => received),
        money(t('folio.totals.refunded'), ({ refunded }) => refunded),
        money(t('common.amount'), ({ total }) => total),
      ]),
    outstanding: () =>
      tableOf(
        withOwners(report.outstanding.folios, ({ id }) => id),
        [
          [t('reports.columns.owedSince'), ({ item }) => item.owedSince && clock(item.owedSince)],
          ...ownerColumns(words),
          money(t('common.amount'), ({ item }) => item.balance),
        ],
      ),
    expenses: () =>
      tableOf(report.expenses.items, [
        [t('common.date'), ({ date }) => date],
        [t('expenses.category'), ({ category }) => categoryName(words, category)],
        [t('common.note'), ({ note }) => note],
        money(t('common.amount'), ({ amount }) => amount),
      ]),
    commissions: () =>
      tableOf(
        withOwners(report.commissions.items, ({ stay }) => stay.id),
        [
          [t('reports.columns.arrival'), ({ item }) => clock(realPeriod(item.stay).start)],
          ...ownerColumns(words),
          [t('channels.channel'), ({ item }) => item.channel?.name ?? t('channels.unknown')],
          money(t('reports.columns.roomRevenue'), ({ item }) => item.roomRevenue),
          [t('channels.percent'), ({ item }) => item.percent],
          money(t('common.amount'), ({ item }) => item.amount),
        ],
      ),
  };
  return csvFile(words, t(`reports.sections.${section}`), range, tables[section]());
}
