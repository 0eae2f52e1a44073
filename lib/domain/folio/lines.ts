import type { Priced } from '../money/arithmetic';
import type { Span } from '../records/fields';
import type { Adjustment, Charge, Payment, Void } from '../records/ledger';
import type { StayChange } from '../records/stays';
import type { GivenDiscount } from '../stays/terms';
import type { Instant } from '../time/calendar';
import type { Effect, LineKind } from './effects';

interface LineBase {
  id: string;
  folioId: string;
  kind: LineKind;
  at: Instant;
  enteredAt: Instant;
  /** What the line does, unless it is struck. */
  effect: Effect;
  /** It leaves every total: it was voided, repeats another desk's line, or was dropped with what it belonged to. */
  struck?: 'voided' | 'repeat' | 'dropped';
  voidedBy?: Void;
  /** It is not owed until the guest arrives, or until its month begins. */
  waitsFor?: 'arrival' | 'month';
  balanceAfter: number;
}

interface Billing {
  price: Priced;
  taxRate: number;
  /** The room, or a discount on it. */
  ofRoom: boolean;
}

export interface ChargeLine extends LineBase, Billing {
  type: 'charge';
  record: Charge;
  /** The price less the discounts against it. */
  left: Priced;
  /** On a discount: the charge that it reduces. */
  target?: Charge;
}

/** What a change of the stay did to the price of the room. `price` and `units` are below zero where it gave some back. */
export interface RoomLine extends LineBase, Billing {
  type: 'room';
  kind: 'room' | 'discount';
  record: StayChange;
  rateType: 'hour' | 'night' | 'month';
  units: number;
  /** Where all of its units have one price. */
  unitPrice?: number;
  /** The time that it brought onto the bill. */
  spans: Span[];
  /** On rent: which month of the stay, and when that starts. */
  month?: { unit: number; start: Instant };
  discount?: GivenDiscount;
}

export interface PaymentLine extends LineBase {
  type: 'payment';
  record: Payment;
}

export interface AdjustmentLine extends LineBase {
  type: 'adjustment';
  record: Adjustment;
}

export type BillingLine = ChargeLine | RoomLine;
export type MoneyLine = PaymentLine | AdjustmentLine;
export type FolioLine = BillingLine | MoneyLine;

export const counts = (line: FolioLine): boolean => line.struck === undefined;

export const isBilling = (line: FolioLine): line is BillingLine => line.type === 'charge' || line.type === 'room';

export const isMoney = (line: FolioLine): line is MoneyLine => !isBilling(line);

/** The line's own figure, without a sign. */
export const sizeOf = (line: FolioLine): number => Math.abs(line.effect.balance || line.effect.money);

const CORRECTABLE: LineKind[] = ['service', 'extra', 'bike', 'opening_debt', 'opening_credit'];

/** The others depend on what the folio held when they were posted, so they are voided and entered afresh. */
export const isCorrectable = (line: FolioLine): line is ChargeLine | MoneyLine =>
  line.type === 'payment' || CORRECTABLE.includes(line.kind);

/** A line that gives time back or changes a price is put right by changing the stay again. */
export function isVoidable(line: FolioLine): boolean {
  if (line.type === 'room') return line.discount !== undefined || line.spans.length > 0;
  return line.type === 'charge' ? !(line.kind === 'discount' && line.record.span) : line.kind !== 'recovered';
}
