import { claimKey, nextClaim } from '@/lib/domain/folio/claims';
import { amountDue } from '@/lib/domain/folio/folio';
import { checkAboveZero } from '@/lib/domain/folio/payment-rules';
import { waysBack } from '@/lib/domain/folio/refunds';
import { creditToUse } from '@/lib/domain/folio/open-sums';
import { otherAccounts } from '@/lib/domain/folio/related';
import { handOut, sumOf } from '@/lib/domain/money/arithmetic';
import { Refusal } from '@/lib/domain/refusals/refusal';
import type { Day } from '@/lib/domain/time/calendar';
import { checkReason } from './concessions';
import { checkApproved, type Desk } from './desk';
import { sharedId } from './shared-id';
import { momentOn, postAdjustment, postOnce, type Group, type LineInput, type Posted } from './posting';

/** Both folios show it. What can be refunded moves with it, by the way that it came in. */
export function postCreditMove(desk: Desk, group: Group, fromId: string, toId: string, total: number): void {
  for (const way of waysBack(desk.account(fromId).folio, 'refundable', total)) {
    const claim = nextClaim(desk.books, claimKey('credit', fromId));
    postAdjustment(desk, group, toId, { kind: 'credit_in', otherFolioId: fromId, ...way, claim });
    postAdjustment(desk, group, fromId, { kind: 'credit_out', otherFolioId: toId, ...way, claim });
  }
}

interface CreditInput extends LineInput {
  amount: number;
  /** Left out, it comes from the other folios of whoever owes this one. */
  fromFolioId?: string;
}

export function applyCredit(desk: Desk, input: CreditInput): Posted {
  const { amount, folioId, fromFolioId } = input;
  return postOnce(desk, input, (_account, group) => {
    checkAboveZero(amount);
    const sources =
      fromFolioId && fromFolioId !== folioId
        ? [desk.account(fromFolioId)]
        : otherAccounts(desk.books, folioId, desk.now);
    const most = sumOf(sources, creditToUse);
    if (amount > most)
      throw new Refusal(most > 0 ? 'folio.refused.creditTooLarge' : 'folio.refused.noCredit', {
        field: 'amount',
        amount: most,
      });
    for (const [source, part] of handOut(amount, sources, creditToUse))
      postCreditMove(desk, group, source.id, folioId, part);
    return amount;
  });
}

export function writeOff(desk: Desk, input: LineInput & { amount: number; reason: string }): Posted {
  const { amount, reason } = input;
  return postOnce(desk, input, ({ id, folio }, group) => {
    checkAboveZero(amount);
    const due = amountDue(folio);
    if (amount > due)
      throw new Refusal(due > 0 ? 'folio.refused.writeOffTooLarge' : 'folio.refused.nothingDue', {
        field: 'amount',
        amount: due,
      });
    checkReason(reason);
    checkApproved(desk);
    postAdjustment(desk, group, id, {
      kind: 'write_off',
      amount,
      note: reason,
      claim: nextClaim(desk.books, claimKey('debt', id)),
    });
    return amount;
  });
}

interface OpeningInput {
  id: string;
  guestId: string;
  kind: 'opening_debt' | 'opening_credit';
  amount: number;
  day: Day;
  note?: string;
}

/** A debt or a credit from before the app, on a folio of its own. Two desks that enter the same one count it once. */
export function addOpeningBalance(desk: Desk, { id, guestId, kind, amount, day, note }: OpeningInput): Posted {
  checkAboveZero(amount);
  // It could be handed out as cash.
  if (kind === 'opening_credit') checkApproved(desk);
  const folioId = sharedId('opening', desk.need('guests', guestId).id, kind, day);
  if (!desk.books.get('folios', folioId)) desk.put('folios', { id: folioId, guestId });
  return postOnce(desk, { id, folioId }, (_account, group) => {
    const claim = nextClaim(desk.books, claimKey('opening', `${folioId} ${amount}`));
    return postAdjustment(desk, group, folioId, { kind, amount, note, claim, at: momentOn(desk, {}, day) }).amount;
  });
}
