import { millisecondsInDay } from 'date-fns/constants';
import type { Books } from '../books/books';
import { rowsAround } from '../books/around';
import { keyIndex } from '../books/group-index';
import { propertyOf } from '../books/property';
import { readAccount } from '../folio/account';
import type { Customer, Invoice, InvoiceLine, Snapshot } from '../records/invoices';
import { realPeriod } from '../stays/periods';
import { ascending, isWithin, type Instant, type Period } from '../time/calendar';
import { invoiceLines, totalsByRate } from './lines';

const invoicesOf = keyIndex('invoices', 'stayId');

/** An invoice to show, which has no number until it is issued. */
export type InvoiceContent = Pick<Invoice, 'stayId' | 'replaces' | 'reason'> &
  Partial<Pick<Invoice, 'number' | 'issuedAt'>> & { snapshot: Snapshot };

/** A company to bill. Null is whoever owes the folio, and left out it is the customer of the last invoice. */
export type BilledTo = Customer | null | undefined;

function takeSnapshot(books: Books, folioId: string, now: Instant, customer: BilledTo): Snapshot {
  const { name, address, taxId, logoUri, currency, currencyDigits, timeZone } = propertyOf(books);
  const account = readAccount(books, folioId, now);
  const { guest, payer, room, stay, incomplete } = account;
  return {
    business: { name, address, taxId, logoUri, currency, currencyDigits, timeZone },
    taxLabel: books.all('taxSettings')[0]?.label ?? '',
    guestName: guest?.fullName,
    customer: customer ?? (payer ? { name: payer } : undefined),
    roomName: room?.name,
    period: stay && realPeriod(stay),
    lines: invoiceLines(books, account),
    incomplete: incomplete || undefined,
  };
}

const isOfRoom = (line: InvoiceLine): boolean => (line.target ?? line).kind === 'room';

/** The room counts by what it comes to, however it is set out. */
const chargesOf = ({ business, incomplete, lines }: Snapshot): string =>
  JSON.stringify([
    business.currency,
    incomplete,
    totalsByRate(lines.filter(isOfRoom)),
    lines
      .filter((line) => !isOfRoom(line))
      .map(({ kind, description, net, tax }) => [kind, description, net, tax].join())
      .sort(),
  ]);

const customerOf = ({ customer, guestName }: Snapshot): string =>
  JSON.stringify([customer?.name ?? guestName, customer?.taxId, customer?.address]);

/** The invoice that has taken the place of this one. */
export const replacementOf = (
  books: Books,
  { stayId, number }: Pick<InvoiceContent, 'stayId' | 'number'>,
): Invoice | undefined =>
  invoicesOf(books, stayId).find(({ replaces }) => replaces?.some((replaced) => replaced === number));

/** `twice` is where two devices each issued one before they synced, and `copy` where only a number and a total were kept. */
export type CorrectionCause = 'charges' | 'customer' | 'date' | 'twice' | 'copy';

/** It was issued on a wrong clock. `now` may be as early as the start of the day. */
export const isDatedAhead = ({ issuedAt }: Invoice, now: Instant): boolean =>
  Date.parse(issuedAt) - Date.parse(now) > 2 * millisecondsInDay;

function causeOf([last, ...others]: Invoice[], snapshot: Snapshot, now: Instant): CorrectionCause | undefined {
  if (!last?.snapshot) return last && 'copy';
  if (chargesOf(last.snapshot) !== chargesOf(snapshot)) return 'charges';
  if (customerOf(last.snapshot) !== customerOf(snapshot)) return 'customer';
  if (isDatedAhead(last, now)) return 'date';
  return others.length > 0 ? 'twice' : undefined;
}

export interface FolioInvoices {
  /** Those that stand, then those that were replaced, newest first. */
  issued: Invoice[];
  /** The invoice that still states the bill rightly, if there is one. */
  current: Invoice | undefined;
  /** What issuing now would give. Absent where there is nothing to bill, or nothing new to say. */
  draft: InvoiceContent | undefined;
  /** Why the draft would replace what is issued. */
  cause: CorrectionCause | undefined;
}

export function readInvoices(books: Books, folioId: string, now: Instant, billedTo?: BilledTo): FolioInvoices {
  const all = [...invoicesOf(books, folioId)].sort(
    (a, b) => ascending(b.issuedAt, a.issuedAt) || (b.sequence ?? 0) - (a.sequence ?? 0),
  );
  const standing = all.filter((invoice) => !replacementOf(books, invoice));
  const snapshot = takeSnapshot(
    books,
    folioId,
    now,
    billedTo === undefined ? standing[0]?.snapshot?.customer : billedTo,
  );
  const cause = causeOf(standing, snapshot, now);
  const hasNews = all.length > 0 ? cause !== undefined : snapshot.lines.length > 0;
  return {
    issued: [...new Set([...standing, ...all])],
    current: cause ? undefined : standing[0],
    draft: hasNews ? { stayId: folioId, snapshot, replaces: standing.map(({ number }) => number) } : undefined,
    cause,
  };
}

/** Oldest first. */
export const invoicesWithin = (books: Books, period: Period): Invoice[] =>
  rowsAround(books, 'invoices', period)
    .filter(({ issuedAt }) => isWithin(issuedAt, period))
    .sort((a, b) => ascending(a.issuedAt, b.issuedAt) || (a.sequence ?? 0) - (b.sequence ?? 0));
