import { reducibles } from '@/lib/domain/folio/discounts';
import { amountDue, amountInCredit } from '@/lib/domain/folio/folio';
import type { MethodAmount } from '@/lib/domain/folio/refunds';
import { handOut } from '@/lib/domain/money/arithmetic';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { postReduction } from './charges';
import { checkOutTerms, postDeparture, type Departure, type PriceBasis } from './check-out-terms';
import { asConcession } from './concessions';
import { applyCredit } from './credit';
import type { Desk } from './desk';
import { recordPayment, type PaymentInput } from './payments';
import { newGroup, type Group, type Posted } from './posting';
import { recordRefund, type RefundInput } from './refunds';
import { settleSecurity, type Released, type SecurityChoice } from './security';

/** The bill is settled in the order of these fields. */
export interface CheckOutInput extends Departure {
  /** Needed when the guest stayed longer than booked. */
  basis?: PriceBasis;
  /** The balance that the desk was shown at that price, before anything below. */
  shownBalance: number;
  /** Pays what it can from the guest's credit on other folios. */
  useCredit?: boolean;
  /** Needed where security is held. */
  security?: SecurityChoice;
  payment?: Pick<PaymentInput, 'amount' | 'method' | 'overpayment'>;
  refund?: Pick<RefundInput, 'amount' | 'method'>;
  /** Lets what is still due go, as a discount. */
  letGo?: { reason?: string };
}

export interface CheckedOut extends Posted {
  creditUsed: number;
  security: Released;
  refunded: MethodAmount[];
  letGo: number;
}

/** As discounts: on the room first, then on each other charge in turn. */
function letDebtGo(desk: Desk, group: Group, stayId: string, debt: number, reason: string | undefined): void {
  const parts = handOut(debt, reducibles(desk.books, desk.account(stayId)), ({ left }) => left);
  asConcession(desk, stayId, reason, () => {
    for (const [{ id: chargeId }, amount] of parts)
      postReduction(desk, group, desk.account(stayId), { chargeId, saving: { amount }, reason });
  });
}

export function checkOut(desk: Desk, input: CheckOutInput): CheckedOut {
  const { stayId, payment, refund } = input;
  const terms = checkOutTerms(desk, input);
  const basis = input.basis ?? terms.suggested;
  if (!basis) throw new Refusal('checkOut.refused.chooseBasis', { field: 'basis' });
  const { folio } = terms[basis]?.account ?? {};
  if (folio?.balance !== input.shownBalance) throw new Refusal('checkOut.refused.billChanged');
  if (folio.security > 0 && !input.security)
    throw new Refusal('checkOut.refused.chooseSecurity', { field: 'security', amount: folio.security });

  // Undoing the check-out takes back this group, and leaves the money, which has groups of its own.
  const group = newGroup(desk);
  postDeparture(desk, group, input, basis);
  const due = (): number => amountDue(desk.account(stayId).folio);
  const line = (): { id: string; folioId: string } => ({ id: desk.newId(), folioId: stayId });
  const creditUsed = input.useCredit ? Math.min(due(), terms.creditElsewhere) : 0;
  if (creditUsed > 0) applyCredit(desk, { ...line(), amount: creditUsed });
  const release = newGroup(desk);
  const security = settleSecurity(desk, release, stayId, input.security ?? 'keep');
  if (refund && refund.amount > amountInCredit(folio)) {
    throw new Refusal('checkOut.refused.refundOverCredit', { field: 'amount', amount: amountInCredit(folio) });
  }
  const paid = payment && recordPayment(desk, { ...payment, ...line() });
  const refunded = refund && recordRefund(desk, { ...refund, ...line() });

  const letGo = input.letGo ? due() : 0;
  if (letGo > 0) letDebtGo(desk, group, stayId, letGo, input.letGo?.reason);
  const { lineId = security.returned.length > 0 ? release.id : undefined, amount } = paid ?? refunded ?? {};
  return { account: desk.account(stayId), lineId, amount, creditUsed, security, refunded: refunded?.ways ?? [], letGo };
}
