import type { Span } from '../records/fields';
import type { Void } from '../records/ledger';
import { timeOnBill, withTax, type Step } from './terms';

/**
 * The time that a void makes free, before the first step and after each. It is free for as long as it stays on the
 * bill that the voided line put it on: dropped and booked again, it has its price again.
 */
export function timeFreed({ spans = [], changeId }: Void, steps: Step[]): Span[][] {
  const billedBy = steps.findLastIndex(({ change }) => (changeId ? change.id === changeId : change.kind === 'carried'));
  if (changeId && billedBy < 0) return [];
  const freed = [spans];
  for (const { before } of steps.slice(0, billedBy + 1).reverse()) freed.unshift(timeOnBill(before, freed[0] ?? []));
  for (const { before, change } of steps.slice(billedBy + 1))
    freed.push(withTax({ ...before, waived: freed.at(-1) ?? [] }, 'tax' in change ? change.tax : undefined).waived);
  return freed;
}
