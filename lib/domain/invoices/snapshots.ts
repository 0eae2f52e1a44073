import type { Books } from '../books/books';
import { groupIndex } from '../books/group-index';
import { readAccount } from '../folio/account';
import { propertyOf } from '../books/property';
import type { Invoice, InvoiceLine, Snapshot } from '../records/invoices';
import { realPeriod } from '../stays/periods';
import { ascending, type Instant } from '../time/calendar';
import { invoiceLines, totalsByRate } from './lines';

const invoicesOf = groupIndex('invoices', (invoice) => invoice.stayId);

/** An invoice to show, which has no number until it is issued. */
export type InvoiceContent = Pick<Invoice, 'stayId' | 'replaces'> &
  Partial<Pick<Invoice, 'number' | 'issuedAt'>> & { snapshot: Snapshot };

function takeSnapshot(books: Books, folioId: string, now: Instant): Snapshot {
  const { name, address, taxId, logoUri, currency, currencyDigits, timeZone } = propertyOf(books);
  const account = readAccount(books, folioId, now);
  const { guest, payer, room, stay, incomplete } = account;
  return {
    business: { name, address, taxId, logoUri, currency, currencyDigits, timeZone },
    taxLabel: books.all('taxSettings')[0]?.label ?? '',
    guestName: guest?.fullName,
    customer: payer ? { name: payer } : undefined,
    roomName: room?.name,
    period: stay && realPeriod(stay),
    lines: invoiceLines(books, account),
    incomplete: incomplete || undefined,
  };
}

const isOfRoom = (line: InvoiceLine): boolean => (line.target ?? line).kind === 'room';

/** The room counts by what it comes to, however it is set out. */
const billOf = ({ guestName, customer, incomplete, lines }: Snapshot): string =>
  JSON.stringify([
    guestName,
    customer,
    incomplete,
    totalsByRate(lines.filter(isOfRoom)),
    lines
      .filter((line) => !isOfRoom(line))
      .map(({ kind, description, net, tax }) => [kind, description, net, tax].join())
      .sort(),
  ]);

const headingOf = ({ business, taxLabel, roomName, period }: Snapshot): string =>
  JSON.stringify([business.name, business.address, business.taxId, business.logoUri, taxLabel, roomName, period]);

export interface FolioInvoices {
  /** Newest first. */
  issued: Invoice[];
  /** The invoice that still states the bill rightly, if there is one. */
  current: Invoice | undefined;
  /** What issuing now would give. Absent where there is nothing to bill, or nothing new to say. */
  draft: InvoiceContent | undefined;
}

export function readInvoices(books: Books, folioId: string, now: Instant): FolioInvoices {
  const issued = [...invoicesOf(books, folioId)].sort(
    (a, b) => (b.sequence ?? 0) - (a.sequence ?? 0) || ascending(b.issuedAt, a.issuedAt),
  );
  const snapshot = takeSnapshot(books, folioId, now);
  // Two devices can each issue one before they sync, and the next replaces both.
  const replaces = issued.map(({ number }) => number).filter((number) => !replacementOf(issued, number));
  const last = issued[0]?.snapshot;
  const isSameBill = last !== undefined && billOf(last) === billOf(snapshot);
  const isSame = isSameBill && headingOf(last) === headingOf(snapshot) && replaces.length === 1;
  const isBlank = issued.length === 0 && snapshot.lines.length === 0;
  return {
    issued,
    current: isSameBill ? issued[0] : undefined,
    draft: isSame || isBlank ? undefined : { stayId: folioId, snapshot, replaces },
  };
}

export const replacementOf = (issued: Invoice[], number: string): Invoice | undefined =>
  issued.find(({ replaces }) => replaces?.includes(number));
