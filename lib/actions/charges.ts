import { taxToBill } from '@/lib/domain/books/property';
import type { Account } from '@/lib/domain/folio/account';
import { amountOf } from '@/lib/domain/folio/claims';
import { WHOLE_ROOM, amountSaved, findReducible, type Saving } from '@/lib/domain/folio/discounts';
import { checkAboveZero, checkLineSize } from '@/lib/domain/folio/payment-rules';
import { reductionOf } from '@/lib/domain/money/arithmetic';
import { percent } from '@/lib/domain/records/fields';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { runsOf, sharesOf } from '@/lib/domain/stays/room-price';
import { asConcession } from './concessions';
import type { Desk } from './desk';
import { needHistory, postChange, postCharge, postOnce, type Group, type LineInput, type Posted } from './posting';

interface ChargeInput extends LineInput {
  kind: 'service' | 'extra';
  description: string;
  qty: number;
  unitPrice: number;
  /** Left out, it is the property's. */
  taxRate?: number;
  taxIncluded?: boolean;
}

export function addCharge(desk: Desk, input: ChargeInput): Posted {
  const usual = taxToBill(desk.books);
  const { kind, description, qty, unitPrice, taxRate = usual.taxRate, taxIncluded = usual.taxIncluded } = input;
  return postOnce(desk, input, ({ id, stay }, group) => {
    checkAboveZero(qty, 'qty');
    checkLineSize(input, 'unitPrice');
    if (!percent.safeParse(taxRate).success) throw new Refusal('input.percent', { field: 'taxRate' });
    const booked = stay?.status === 'reserved' || undefined;
    return amountOf(postCharge(desk, group, id, { kind, description, qty, unitPrice, taxRate, taxIncluded, booked }));
  });
}

interface Reduction {
  /** A charge's id, `WHOLE_ROOM` or `BILLED_ROOM`. */
  chargeId: string;
  saving: Saving;
  reason?: string;
}

/** Gives what the guest saves. On the room it follows the time. */
export function postReduction(
  desk: Desk,
  group: Group,
  account: Account,
  { chargeId, saving, reason = '' }: Reduction,
): number {
  const target = findReducible(desk.books, account, chargeId);
  if (!target) throw new Refusal('folio.refused.notDiscountable');
  const saved = amountSaved(target, saving);
  if (target.charge) {
    const { id: targetId, left, taxRate } = target.charge;
    const taxPart = reductionOf(left, saved, taxRate).tax;
    const line = { qty: 1, unitPrice: saved, taxRate, taxIncluded: true, taxPart };
    postCharge(desk, group, account.id, { kind: 'discount', targetId, description: reason, ...line });
    return saved;
  }
  const { id: stayId, changes, terms } = needHistory(desk, account.stay?.id ?? account.id);
  const slot = Math.max(0, ...changes.map((change) => (change.kind === 'discount' ? change.discount.slot + 1 : 0)));
  const isSplit = runsOf(terms).some(({ folioId }) => folioId !== account.id);
  const discount =
    'percent' in saving && target.id === WHOLE_ROOM
      ? { slot, percent: saving.percent, folioId: isSplit ? account.id : undefined }
      : { slot, shares: sharesOf(saved, target.runs) };
  postChange(desk, group, stayId, { kind: 'discount', discount }, reason);
  return saved;
}

type DiscountInput = LineInput & Reduction;

export function addDiscount(desk: Desk, input: DiscountInput): Posted {
  return postOnce(desk, input, (account, group) =>
    asConcession(desk, account.id, input.reason, () => postReduction(desk, group, account, input)),
  );
}
