import { handOut } from '../money/arithmetic';
import type { PaymentMethod } from '../records/ledger';
import { Refusal } from '../refusals/refusal';
import { holdsDeposit, type Account } from './account';
import { amountDue, amountInCredit, type Folio } from './folio';
import { counts, isMoney } from './lines';
import { checkAboveZero } from './payment-rules';

export interface MethodAmount {
  method: PaymentMethod;
  amount: number;
}

/** The most that can be handed back. */
export const refundable = (folio: Folio): number => Math.max(0, folio.refundable);

/** Splits money that goes back over the ways that it came in, the latest first. */
export function waysBack(folio: Folio, of: 'refundable' | 'security', amount: number): MethodAmount[] {
  const byMethod = new Map<PaymentMethod, number>();
  for (const { record, effect } of folio.lines.filter(isMoney).filter(counts)) {
    const method = record.method ?? 'cash';
    const sum = (byMethod.get(method) ?? 0) + effect[of];
    if (effect[of] > 0) byMethod.delete(method);
    byMethod.set(method, sum);
  }
  return handOut(amount, [...byMethod].reverse(), ([, most]) => most).map(([[method], part]) => ({
    method,
    amount: part,
  }));
}

export function checkRefund(folio: Folio, amount: number): void {
  checkAboveZero(amount);
  const most = refundable(folio);
  if (amount <= most) return;
  const key = most > 0 ? 'folio.refused.refundTooLarge' : 'folio.refused.nothingToRefund';
  throw new Refusal(key, { field: 'amount', amount: most });
}

/** The guest's credit if there is any, then what was paid ahead, otherwise all that can go back. */
export const suggestedRefund = (folio: Folio): number =>
  Math.min(amountInCredit(folio) || Math.max(0, -folio.balance) || Infinity, refundable(folio));

/** How much more the guest would owe after a refund. */
export function debtAddedByRefund(folio: Folio, amount: number): number {
  return amountDue({ balance: folio.balance + amount }) - amountDue(folio);
}

/** It would turn a guest who is paid up into a debtor. */
export const refundNeedsPurpose = (account: Account, amount: number): boolean =>
  !holdsDeposit(account) && account.folio.balance <= 0 && debtAddedByRefund(account.folio, amount) > 0;
