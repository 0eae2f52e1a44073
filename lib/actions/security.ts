import { claimKey, nextClaim } from '@/lib/domain/folio/claims';
import { amountDue } from '@/lib/domain/folio/folio';
import { checkAboveZero } from '@/lib/domain/folio/payment-rules';
import { waysBack, type MethodAmount } from '@/lib/domain/folio/refunds';
import type { PaymentMethod } from '@/lib/domain/records/ledger';
import { Refusal } from '@/lib/domain/refusals/refusal';
import type { Day } from '@/lib/domain/time/calendar';
import { postCreditMove } from './credit';
import type { Desk } from './desk';
import { momentOn, postAdjustment, postOnce, postPayment, type Group, type LineInput, type Posted } from './posting';

export function takeSecurity(desk: Desk, input: LineInput & MethodAmount & { note?: string; day?: Day }): Posted {
  const { amount, method, note } = input;
  return postOnce(desk, input, (account, group) => {
    checkAboveZero(amount);
    return postPayment(desk, group, account.id, {
      kind: 'security',
      amount,
      method,
      note,
      at: momentOn(desk, account, input.day),
    }).amount;
  });
}

interface Release {
  /** Goes to the bill. */
  apply: number;
  giveBack: number;
  /** Left out, it goes back the way that it came in. */
  method?: PaymentMethod;
  /** The folio whose bill it goes to, where that is not the one that holds it. */
  billFolioId?: string;
}

export interface Released {
  applied: number;
  returned: MethodAmount[];
}

function postRelease(
  desk: Desk,
  group: Group,
  folioId: string,
  { apply, giveBack, method, billFolioId = folioId }: Release,
): Released {
  const { folio } = desk.account(folioId);
  if (apply + giveBack > folio.security)
    throw new Refusal('folio.refused.securityTooLarge', { field: 'amount', amount: Math.max(0, folio.security) });
  const due = amountDue(desk.account(billFolioId).folio);
  if (apply > due) throw new Refusal('folio.refused.applyTooLarge', { field: 'amount', amount: due });
  for (const way of waysBack(folio, 'security', apply)) {
    postAdjustment(desk, group, folioId, {
      kind: 'security_applied',
      ...way,
      claim: nextClaim(desk.books, claimKey('security', folioId)),
    });
  }
  if (billFolioId !== folioId) postCreditMove(desk, group, folioId, billFolioId, apply);
  const returned =
    method && giveBack > 0
      ? [{ method, amount: giveBack }]
      : waysBack(desk.account(folioId).folio, 'security', giveBack);
  for (const way of returned) postPayment(desk, group, folioId, { kind: 'security_return', ...way });
  return { applied: apply, returned };
}

export function releaseSecurity(desk: Desk, input: LineInput & Release): Posted & Released {
  let released: Released = { applied: 0, returned: [] };
  const posted = postOnce(desk, input, ({ id }, group) => {
    if (input.apply < 0 || input.giveBack < 0) throw new Refusal('input.amount.sign', { field: 'amount' });
    checkAboveZero(input.apply + input.giveBack);
    released = postRelease(desk, group, id, input);
    return input.apply + input.giveBack;
  });
  return { ...posted, ...released };
}

/** At the end of a stay or a rental: pay what is due from it and return the rest, return it all, or go on holding it. */
export type SecurityChoice = 'apply' | 'return' | 'keep';

export function settleSecurity(
  desk: Desk,
  group: Group,
  folioId: string,
  choice: SecurityChoice,
  billFolioId = folioId,
): Released {
  const held = choice === 'keep' ? 0 : desk.account(folioId).folio.security;
  if (held <= 0) return { applied: 0, returned: [] };
  const apply = choice === 'apply' ? Math.min(held, amountDue(desk.account(billFolioId).folio)) : 0;
  return postRelease(desk, group, folioId, { apply, giveBack: held - apply, billFolioId });
}
