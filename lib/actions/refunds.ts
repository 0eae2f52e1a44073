import { findReducible } from '@/lib/domain/folio/discounts';
import {
  checkRefund,
  debtAddedByRefund,
  refundNeedsPurpose,
  waysBack,
  type MethodAmount,
} from '@/lib/domain/folio/refunds';
import type { PaymentMethod } from '@/lib/domain/records/ledger';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { postReduction } from './charges';
import { asConcession, checkStaffReason } from './concessions';
import type { Desk } from './desk';
import { postOnce, postPayment, type LineInput, type Posted } from './posting';

export interface RefundInput extends LineInput {
  amount: number;
  /** Left out, each part goes back the way that it came in. */
  method?: PaymentMethod;
  /** What it is for: a charge, which it then reduces, or that the guest will pay again. */
  purpose?: { chargeId: string } | 'payAgain';
  reason?: string;
}

export function recordRefund(desk: Desk, input: RefundInput): Posted & { ways: MethodAmount[] } {
  const { amount, method, purpose, reason } = input;
  let ways: MethodAmount[] = [];
  const posted = postOnce(desk, input, (account, group) => {
    const { id, folio } = account;
    checkRefund(folio, amount);
    const beyondCredit = debtAddedByRefund(folio, amount);
    if (!purpose && refundNeedsPurpose(account, amount)) {
      throw new Refusal('folio.refused.choosePurpose', { field: 'purpose', amount: beyondCredit });
    }
    ways = method ? [{ method, amount }] : waysBack(folio, 'refundable', amount);
    for (const way of ways) postPayment(desk, group, id, { kind: 'refund', ...way, note: reason || undefined });
    if (beyondCredit === 0) return amount;

    if (typeof purpose === 'object') {
      const left = findReducible(desk.books, account, purpose.chargeId)?.left ?? 0;
      if (beyondCredit > left)
        throw new Refusal('folio.refused.refundOverCharge', { field: 'amount', amount: amount - beyondCredit + left });
      const reduction = { ...purpose, saving: { amount: beyondCredit }, reason };
      asConcession(desk, id, reason, () => postReduction(desk, group, account, reduction));
    }
    checkStaffReason(desk, reason);
    return amount;
  });
  return { ...posted, ways };
}
