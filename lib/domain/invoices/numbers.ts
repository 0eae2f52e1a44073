import type { Books, TotalsView } from '../books/books';
import { propertyOf } from '../books/property';
import type { Invoice } from '../records/invoices';
import { deviceSuffix } from '../text/codes';

/** The highest sequence of each series. */
export type Sequences = Record<string, number | undefined>;

/** What a device knows beyond its books, which a restore replaces. */
export interface Numbering {
  /** What it has printed. */
  printed: Sequences;
  hasPaired: boolean;
}

// Without the dash, prefix A1 with 1 and prefix A with 11 would be the same number.
const asPrinted = (prefix: string): string => (/\d$/.test(prefix) ? `${prefix}-` : prefix);

/** Each prefix counts by itself. */
const seriesOfPrefix = (prefix: string): string => asPrinted(prefix).toUpperCase();

export const seriesOf = ({ number, sequence }: Pick<Invoice, 'number' | 'sequence'>): string =>
  seriesOfPrefix(number.replace(new RegExp(`(?<!\\d)${sequence}(-.{6})?$`), ''));

/** An invoice from a backup may have a number and no sequence. Such a number is a series of its own. */
export const usedNumbers: TotalsView<'invoices'> = {
  name: 'invoiceSeries',
  combine: Math.max,
  tables: ['invoices'],
  create: () => ({}),
  update(highest, _before, invoice) {
    if (!invoice) return;
    const series = seriesOf(invoice);
    highest[series] = Math.max(highest[series] ?? 0, invoice.sequence ?? 0);
  },
};

export const seriesInUse = (books: Books): string[] => [
  seriesOfPrefix(propertyOf(books).invoicePrefix),
  ...Object.keys(books.view(usedNumbers)),
];

export function lastSequence(books: Books, { printed }: Numbering, prefix: string): number {
  const series = seriesOfPrefix(prefix);
  return Math.max(books.view(usedNumbers)[series] ?? 0, printed[series] ?? 0);
}

/** Worked out rather than stored, since writing the property for each invoice would undo another device's edit of it. */
export function nextNumber(
  books: Books,
  device: Numbering & { deviceId: string },
  { invoicePrefix, nextInvoiceNo } = propertyOf(books),
): { number: string; sequence: number } {
  const suffix = device.hasPaired ? `-${deviceSuffix(device.deviceId)}` : '';
  const numberOf = (sequence: number): string => asPrinted(invoicePrefix) + sequence + suffix;
  let sequence = Math.max(nextInvoiceNo, lastSequence(books, device, invoicePrefix) + 1);
  while (books.view(usedNumbers)[seriesOf({ number: numberOf(sequence) })] === 0) sequence++;
  return { number: numberOf(sequence), sequence };
}
