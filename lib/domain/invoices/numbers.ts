import type { Books, View } from '../books/books';
import { deviceSuffix } from '../text/codes';
import { propertyOf } from '../books/property';

/** What a device knows beyond its books, which a restore replaces. */
export interface Numbering {
  /** The highest sequence that it has printed. */
  lastPrinted: number;
  hasPaired: boolean;
}

const usedNumbers: View<{ numbers: Set<string>; highest: number }, 'invoices'> = {
  tables: ['invoices'],
  create: () => ({ numbers: new Set(), highest: 0 }),
  update(used, _before, after) {
    if (!after) return;
    used.numbers.add(after.number);
    used.highest = Math.max(used.highest, after.sequence ?? 0);
  },
};

export const lastSequence = (books: Books, { lastPrinted }: Numbering): number =>
  Math.max(books.view(usedNumbers).highest, lastPrinted);

/** Worked out rather than stored, since writing the property for each invoice would undo another device's edit of it. */
export function nextNumber(
  books: Books,
  device: Numbering & { deviceId: string },
  { invoicePrefix, nextInvoiceNo } = propertyOf(books),
): { number: string; sequence: number } {
  // Without the dash, prefix A1 with 1 and prefix A with 11 would be the same number.
  const prefix = /\d$/.test(invoicePrefix) ? `${invoicePrefix}-` : invoicePrefix;
  const suffix = device.hasPaired ? `-${deviceSuffix(device.deviceId)}` : '';
  let sequence = Math.max(nextInvoiceNo, lastSequence(books, device) + 1);
  // An invoice from a backup may have a number and no sequence.
  while (books.view(usedNumbers).numbers.has(prefix + sequence + suffix)) sequence++;
  return { number: prefix + sequence + suffix, sequence };
}
