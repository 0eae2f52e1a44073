import type { Span } from '../records/fields';
import type { Void } from '../records/ledger';
import { ALL_TIME, without } from './spans';
import { applyChange, timeOnBill, type Step } from './terms';

/**
 * The time that a void makes free, before the first step and after each. It is free for as long as it stays on the
 * bill that the voided line put it on: dropped and booked again, it has its price again.
 */
export function timeFreed({ spans = [], changeId }: Void, steps: Step[]): Span[][] {
  const billedBy = steps.findLastIndex(({ change }) => (changeId ? change.id === changeId : change.kind === 'carried'));
  if (changeId && billedBy < 0) return [];
  const freed = [spans];
  for (const { before } of steps.slice(0, billedBy + 1).reverse())
    freed.unshift(without(freed[0] ?? [], without([ALL_TIME], timeOnBill(before))));
  for (const { before, change } of steps.slice(billedBy + 1))
    freed.push(applyChange({ ...before, waived: freed.at(-1) ?? [] }, change).waived);
  return freed;
}
