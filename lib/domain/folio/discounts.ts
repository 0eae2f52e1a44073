import { percentOf, sumOf } from '../money/arithmetic';
import type { Unstamped } from '../records/tables';
import { Refusal } from '../refusals/refusal';
import { liveCharges, liveDiscounts, type ChargeLine, type Folio } from './folio';
import { checkAboveZero } from './payment-rules';

/** A charge before it is given its id, folio, date and author. */
export type ChargeDraft = Omit<Unstamped<'charges'>, 'id' | 'stayId' | 'date' | 'staffId'>;

export type Saving = { amount: number } | { percent: number };

/** A discount is what the guest saves, so it always includes tax, at the rate of its charge. */
export function discountOn(charge: ChargeLine, saved: number): ChargeDraft {
  return {
    kind: 'discount',
    targetId: charge.id,
    description: '',
    qty: 1,
    unitPrice: saved,
    taxRate: charge.record.taxRate,
    taxIncluded: true,
  };
}

/** A charge less the time given back from it, so that 10% off a shortened stay is 10% of the nights that remain. */
function priceOfTimeKept(folio: Folio, charge: ChargeLine): number {
  const returns = liveDiscounts(folio, charge.id).filter(({ record }) => record.unitsReturned);
  return charge.price.total - sumOf(returns, ({ price }) => price.total);
}

export function draftDiscount(folio: Folio, chargeId: string, saving: Saving): ChargeDraft {
  const charge = liveCharges(folio).find(({ id }) => id === chargeId);
  if (!charge) throw new Refusal('folio.refused.notDiscountable');
  const saved = 'amount' in saving ? saving.amount : percentOf(priceOfTimeKept(folio, charge), saving.percent);
  checkAboveZero(saved);
  if (saved > charge.left) {
    throw new Refusal('folio.refused.discountTooLarge', { field: 'amount', amount: Math.max(0, charge.left) });
  }
  return discountOn(charge, saved);
}

/** Discounts that take an amount off the bill, largest charge first, so that there are few of them. */
export function draftBillReduction(folio: Folio, amount: number): ChargeDraft[] {
  const drafts: ChargeDraft[] = [];
  let remaining = amount;
  for (const charge of liveCharges(folio).sort((a, b) => b.left - a.left)) {
    const saved = Math.min(remaining, charge.left);
    if (saved <= 0) break;
    drafts.push(discountOn(charge, saved));
    remaining -= saved;
  }
  return drafts;
}
