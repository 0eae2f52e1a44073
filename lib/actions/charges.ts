import { draftDiscount, type Saving } from '@/lib/domain/folio/discounts';
import { checkAboveZero } from '@/lib/domain/folio/payment-rules';
import { currentTax } from '@/lib/domain/books/property';
import { Refusal } from '@/lib/domain/refusals/refusal';
import type { Desk } from './desk';
import { postCharge, postOnce, type LineInput, type Posted } from './posting';

interface ChargeInput extends LineInput {
  kind: 'service' | 'extra';
  description: string;
  qty: number;
  unitPrice: number;
}

export function addCharge(desk: Desk, input: ChargeInput): Posted {
  const { id, folioId, kind, description, qty, unitPrice } = input;
  return postOnce(desk, input, () => {
    checkAboveZero(qty, 'qty');
    if (unitPrice < 0) throw new Refusal('input.amount.sign', { field: 'unitPrice' });
    postCharge(desk, folioId, { kind, description, qty, unitPrice, ...currentTax(desk.books) }, id);
  });
}

export interface DiscountInput extends LineInput {
  chargeId: string;
  saving: Saving;
  description?: string;
}

export function addDiscount(desk: Desk, input: DiscountInput): Posted {
  const { id, folioId, chargeId, saving, description = '' } = input;
  return postOnce(desk, input, ({ folio }) => {
    postCharge(desk, folioId, { ...draftDiscount(folio, chargeId, saving), description }, id);
  });
}
