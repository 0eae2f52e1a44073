import type { PaymentMethod } from '../records/ledger';
import { Refusal } from '../refusals/refusal';
import { holdsDeposit, type Account } from './account';
import { amountDue, amountInCredit, refundable, type Folio, type FolioLine } from './folio';

export type OverpaymentChoice = 'change' | 'credit';

export function checkAboveZero(amount: number, field = 'amount'): void {
  if (!(amount > 0)) throw new Refusal('input.aboveZero', { field });
}

/** What is handed over beyond a debt. With no debt, or before arrival, the whole sum is an advance instead. */
export function overpayment(account: Account, handedOver: number): number {
  const due = amountDue(account.folio);
  return due > 0 && !holdsDeposit(account) ? Math.max(0, handedOver - due) : 0;
}

/** How much of the money handed over is kept, and so recorded. */
export function amountToRecord(account: Account, handedOver: number, choice: OverpaymentChoice | undefined): number {
  checkAboveZero(handedOver);
  const excess = overpayment(account, handedOver);
  if (excess > 0 && !choice) {
    throw new Refusal('folio.refused.chooseOverpayment', { field: 'overpayment', amount: account.folio.balance });
  }
  return choice === 'change' ? handedOver - excess : handedOver;
}

export function receiptKind(account: Account): 'deposit' | 'payment' {
  const isAdvance = account.stay?.status === 'checked_in' && account.folio.balance <= 0;
  return holdsDeposit(account) || isAdvance ? 'deposit' : 'payment';
}

export function checkRefund(folio: Folio, amount: number): void {
  checkAboveZero(amount);
  const most = refundable(folio);
  if (amount <= most) return;
  const key = most > 0 ? 'folio.refused.refundTooLarge' : 'folio.refused.nothingToRefund';
  throw new Refusal(key, { field: 'amount', amount: most });
}

/** The guest's credit if there is any, otherwise all that can go back. */
export function suggestedRefund(folio: Folio): number {
  return Math.min(amountInCredit(folio) || Infinity, refundable(folio));
}

/** Money goes back the way that it last came in. */
export function suggestedRefundMethod(folio: Folio): PaymentMethod {
  const receipts = folio.lines.flatMap((line) =>
    line.type === 'payment' && !line.voidedBy && line.record.kind !== 'refund' ? [line.record.method] : [],
  );
  return receipts.at(-1) ?? 'cash';
}

/** How much more the guest would owe after a refund. */
export function debtAddedByRefund(folio: Folio, amount: number): number {
  return amountDue({ balance: folio.balance + amount }) - amountDue(folio);
}

export function lineOf(folio: Folio, lineId: string): FolioLine {
  const line = folio.lines.find(({ id }) => id === lineId);
  if (!line) throw new Refusal('common.refused.notFound');
  return line;
}

export function checkVoid(folio: Folio, line: FolioLine): void {
  if (line.voidedBy) throw new Refusal('folio.refused.alreadyVoided');
  const isReceipt = line.type === 'payment' && line.record.kind !== 'refund';
  if (isReceipt && line.record.amount > refundable(folio)) {
    throw new Refusal('folio.refused.voidUnderRefunds', { amount: refundable(folio) });
  }
}
