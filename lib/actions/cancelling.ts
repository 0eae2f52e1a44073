import { taxToBill } from '@/lib/domain/books/property';
import { claimKey, nextClaim } from '@/lib/domain/folio/claims';
import { amountInCredit } from '@/lib/domain/folio/folio';
import { waysBack, type MethodAmount } from '@/lib/domain/folio/refunds';
import type { PaymentMethod } from '@/lib/domain/records/ledger';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { wrongStatus } from '@/lib/domain/stays/occupancy';
import { stayThatIs } from './check-in';
import type { Desk } from './desk';
import {
  needStay,
  newGroup,
  postChange,
  postCharge,
  postOnce,
  postPayment,
  type LineInput,
  type Posted,
  type StayRef,
} from './posting';
import { settleSecurity } from './security';

/** What becomes of the money held: `keep` is a fee, and the rest goes back, by default the way that it came in. */
interface Settlement {
  keep: number;
  method?: PaymentMethod;
}

export interface Cancelled extends Posted {
  refunded: MethodAmount[];
  securityReturned: MethodAmount[];
}

/** Answers the question about a cancelled stay's money, then or later. A security deposit goes back too. */
export function settleCancelled(desk: Desk, input: LineInput & Settlement): Cancelled {
  const { keep, method } = input;
  const outcome: Omit<Cancelled, 'account'> = { refunded: [], securityReturned: [], lineId: undefined };
  const posted = postOnce(desk, input, ({ id, stay = needStay(desk, id), folio }, group) => {
    if (stay.status !== 'cancelled' && stay.status !== 'no_show') throw wrongStatus(stay);
    const held = amountInCredit(folio);
    if (keep < 0 || keep > held) throw new Refusal('stays.refused.keepTooLarge', { field: 'amount', amount: held });
    if (keep > 0) {
      const fee = { kind: 'fee', label: stay.status, description: '', qty: 1, unitPrice: keep } as const;
      const claim = nextClaim(desk.books, claimKey('fee', id));
      postCharge(desk, group, id, { ...fee, ...taxToBill(desk.books), taxIncluded: true, claim });
    }
    const amount = held - keep;
    outcome.refunded = method && amount > 0 ? [{ method, amount }] : waysBack(folio, 'refundable', amount);
    for (const way of outcome.refunded) postPayment(desk, group, id, { kind: 'refund', ...way });
    outcome.securityReturned = settleSecurity(desk, group, id, 'return').returned;
    if (outcome.refunded.length + outcome.securityReturned.length > 0) outcome.lineId = group.id;
    return amount;
  });
  return { ...posted, ...outcome };
}

export interface CancelInput extends StayRef {
  status: 'cancelled' | 'no_show';
  /** Left out, it is decided later. */
  settle?: Settlement;
}

export function cancelStay(desk: Desk, { stayId, status, settle }: CancelInput): Cancelled {
  stayThatIs(desk, stayId, 'reserved');
  postChange(desk, newGroup(desk), stayId, { kind: 'status', status, realAt: desk.now });
  if (!settle) return { account: desk.account(stayId), refunded: [], securityReturned: [] };
  return { ...settleCancelled(desk, { id: desk.newId(), folioId: stayId, ...settle }), undoId: undefined };
}
