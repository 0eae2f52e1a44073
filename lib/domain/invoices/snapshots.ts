import type { Books } from '../books/books';
import { groupIndex } from '../books/group-index';
import { readAccount } from '../folio/account';
import { computeFolio, type Folio } from '../folio/folio';
import { propertyOf } from '../books/property';
import type { Invoice, Snapshot } from '../records/invoices';
import { bookedPeriod } from '../stays/pricing';
import { ascending } from '../time/calendar';

const invoicesOf = groupIndex('invoices', (invoice) => invoice.stayId);

/** An invoice to show, which has no number until it is issued. */
export type InvoiceContent = Pick<Invoice, 'replaces'> &
  Partial<Pick<Invoice, 'number' | 'issuedAt'>> & { snapshot: Snapshot };

export const folioOf = ({ charges, payments }: Snapshot): Folio => computeFolio({ charges, payments, voids: [] });

function takeSnapshot(books: Books, folioId: string): Snapshot {
  const { name, address, taxId, logoUri, currency, currencyDigits, timeZone } = propertyOf(books);
  const { folio, guest, room, stay, standing, incomplete } = readAccount(books, folioId);
  const lines = folio.lines.filter((line) => !line.voidedBy);
  return {
    business: { name, address, taxId, logoUri, currency, currencyDigits, timeZone },
    taxLabel: books.all('taxSettings')[0]?.label ?? '',
    guestName: guest?.fullName,
    room,
    period: stay && bookedPeriod(stay),
    charges: lines.flatMap((line) => (line.type === 'charge' ? line.record : [])),
    payments: lines.flatMap((line) => (line.type === 'payment' ? line.record : [])),
    standing,
    incomplete,
  };
}

const billOf = (snapshot: Snapshot): string =>
  JSON.stringify([
    snapshot.guestName,
    snapshot.incomplete,
    folioOf(snapshot).lines.map(({ id, amount }) => [id, amount]),
  ]);

const headingOf = ({ business, taxLabel, room, period }: Snapshot): string =>
  JSON.stringify([business.name, business.address, business.taxId, business.logoUri, taxLabel, room?.name, period]);

export interface FolioInvoices {
  /** Newest first. */
  issued: Invoice[];
  /** The invoice that still states the bill rightly, if there is one. */
  current: Invoice | undefined;
  /** What issuing now would give. Absent where there is nothing to bill, or nothing new to say. */
  draft: InvoiceContent | undefined;
}

export function readInvoices(books: Books, folioId: string): FolioInvoices {
  const issued = [...invoicesOf(books, folioId)].sort(
    (a, b) => (b.sequence ?? 0) - (a.sequence ?? 0) || ascending(b.issuedAt, a.issuedAt),
  );
  const snapshot = takeSnapshot(books, folioId);
  // Two devices can each issue one before they sync, and the next replaces both.
  const replaces = issued.map(({ number }) => number).filter((number) => !replacementOf(issued, number));
  const last = issued[0]?.snapshot;
  const isSameBill = last !== undefined && billOf(last) === billOf(snapshot);
  const isSame = isSameBill && headingOf(last) === headingOf(snapshot) && replaces.length === 1;
  const isBlank = issued.length === 0 && snapshot.charges.length === 0;
  return {
    issued,
    current: isSameBill ? issued[0] : undefined,
    draft: isSame || isBlank ? undefined : { snapshot, replaces },
  };
}

export const replacementOf = (issued: Invoice[], number: string): Invoice | undefined =>
  issued.find(({ replaces }) => replaces?.includes(number));

/** The tax at each rate that has any, lowest rate first. */
export function taxByRate({ lines }: Folio): { rate: number; tax: number }[] {
  const taxes = new Map<number, number>();
  for (const line of lines) {
    if (line.type !== 'charge' || line.record.taxRate === 0) continue;
    const { taxRate } = line.record;
    taxes.set(taxRate, (taxes.get(taxRate) ?? 0) + Math.sign(line.amount) * line.price.tax);
  }
  return Array.from(taxes, ([rate, tax]) => ({ rate, tax })).sort((a, b) => a.rate - b.rate);
}
