import { priceLine, type Priced } from '../money/arithmetic';
import type { Charge, Payment, Void } from '../records/ledger';
import { ascending, type Instant } from '../time/calendar';

export interface FolioRows {
  charges: readonly Charge[];
  payments: readonly Payment[];
  voids: readonly Void[];
}

interface LineBase {
  id: string;
  at: Instant;
  /** What the line adds to the balance, unless it is voided. Negative for a discount or money received. */
  amount: number;
  voidedBy: Void | undefined;
  balanceAfter: number;
}

export interface ChargeLine extends LineBase {
  type: 'charge';
  record: Charge;
  price: Priced;
  /** The total less the discounts against it. */
  left: number;
}

export interface PaymentLine extends LineBase {
  type: 'payment';
  record: Payment;
}

export type FolioLine = ChargeLine | PaymentLine;

export interface Folio {
  /** Oldest first, voided ones included. */
  lines: FolioLine[];
  net: number;
  tax: number;
  /** Charges with tax, less discounts. */
  billed: number;
  /** Deposits and payments. */
  received: number;
  refunded: number;
  /** What the guest owes. Below zero, it is the guest's credit. */
  balance: number;
  /** Since when the balance has been above zero without a break. */
  owedSince: Instant | undefined;
}

/** Money coming in is positive, and a refund is negative. */
export const moneyIn = (payment: Payment): number => (payment.kind === 'refund' ? -payment.amount : payment.amount);

// Lines of one moment read best as: room, other charges, discount, money in, money out.
function rank({ type, record }: FolioLine): number {
  if (record.kind === 'room') return -1;
  return (type === 'payment' ? 2 : 0) + (record.kind === 'discount' || record.kind === 'refund' ? 1 : 0);
}

function toLines({ charges, payments, voids }: FolioRows): FolioLine[] {
  const voidOf = (id: string | undefined): Void | undefined => voids.find((entry) => entry.targetId === id);
  const lines: FolioLine[] = [];
  for (const record of charges) {
    const price = priceLine(record);
    lines.push({
      type: 'charge',
      id: record.id,
      at: record.date,
      record,
      price,
      left: price.total,
      amount: record.kind === 'discount' ? -price.total : price.total,
      // A discount falls with the charge that it reduces, and with the refund that it came with.
      voidedBy: voidOf(record.id) ?? voidOf(record.targetId) ?? voidOf(record.refundId),
      balanceAfter: 0,
    });
  }
  for (const record of payments) {
    const { id, at } = record;
    lines.push({ type: 'payment', id, at, record, amount: -moneyIn(record), voidedBy: voidOf(id), balanceAfter: 0 });
  }
  return lines.sort((a, b) => ascending(a.at, b.at) || rank(a) - rank(b) || ascending(a.id, b.id));
}

/** The one place where a balance is worked out. With `before`, it is the folio as of that moment. */
export function computeFolio(rows: FolioRows, before?: Instant): Folio {
  const lines = before === undefined ? toLines(rows) : toLines(rows).filter((line) => line.at < before);
  const folio: Folio = { lines, net: 0, tax: 0, billed: 0, received: 0, refunded: 0, balance: 0, owedSince: undefined };
  for (const line of lines) {
    if (!line.voidedBy) addLine(folio, line);
    line.balanceAfter = folio.balance;
  }
  return folio;
}

function addLine(folio: Folio, line: FolioLine): void {
  if (line.type === 'charge') {
    const direction = line.record.kind === 'discount' ? -1 : 1;
    folio.net += direction * line.price.net;
    folio.tax += direction * line.price.tax;
    folio.billed += line.amount;
    const target = direction < 0 ? folio.lines.find(({ id }) => id === line.record.targetId) : undefined;
    if (target?.type === 'charge') target.left -= line.price.total;
  } else if (line.record.kind === 'refund') {
    folio.refunded += line.record.amount;
  } else {
    folio.received += line.record.amount;
  }
  folio.balance += line.amount;
  folio.owedSince = folio.balance > 0 ? (folio.owedSince ?? line.at) : undefined;
}

export const amountDue = (folio: Pick<Folio, 'balance'>): number => Math.max(0, folio.balance);

export const amountInCredit = (folio: Pick<Folio, 'balance'>): number => Math.max(0, -folio.balance);

/** The most that can be handed back. */
export const refundable = (folio: Folio): number => Math.max(0, folio.received - folio.refunded);

/** The charges that count, without their discounts. */
export function liveCharges(folio: Folio): ChargeLine[] {
  return folio.lines.filter(
    (line): line is ChargeLine => line.type === 'charge' && !line.voidedBy && line.record.kind !== 'discount',
  );
}

/** The discounts that count against a charge. */
export function liveDiscounts(folio: Folio, chargeId: string): ChargeLine[] {
  return folio.lines.filter(
    (line): line is ChargeLine => line.type === 'charge' && !line.voidedBy && line.record.targetId === chargeId,
  );
}
