import type { Span } from '../records/fields';
import type { Void } from '../records/ledger';
import type { ChangeOf, StayChange } from '../records/stays';
import type { GivenDiscount } from './terms';

const carriedIn = (changes: StayChange[]): ChangeOf<'carried'>[] =>
  changes.filter((change) => change.kind === 'carried');

/** Whether an entry is no part of the state that the stay was upgraded in. */
export function isLeftBehind(changes: StayChange[], { id, carried }: { id: string; carried?: true }): boolean {
  return carried === true && carriedIn(changes).at(-1)?.entryIds.includes(id) === false;
}

/** Its status is still the one that it was upgraded with. */
export const isAsCarried = (changes: StayChange[]): boolean =>
  carriedIn(changes).length > 0 && !changes.some(({ kind }) => kind === 'status');

/** The time that a stored room charge stands for, in the state that holds. */
const timeOf = (changes: StayChange[], chargeId: string): Span[] =>
  (carriedIn(changes).at(-1)?.billed ?? []).flatMap(({ from, to, ...part }) =>
    part.chargeId === chargeId ? { from, to } : [],
  );

/** The void of a stored room line frees its time, as that of any room line does. */
export function withTimeFreed(changes: StayChange[], entry: Void): Void {
  const spans = timeOf(changes, entry.targetId);
  return spans.length > 0 ? { ...entry, spans } : entry;
}

/** The stored discounts of every desk count, whichever desk's state holds, each over the time of its charge. */
export function carriedDiscounts(changes: StayChange[], voids: Void[]): GivenDiscount[] {
  const byId = new Map(
    carriedIn(changes).flatMap(({ discounts }) => discounts.map((discount) => [discount.id, discount] as const)),
  );
  return [...byId.values()]
    .filter(({ targetId }) => !voids.some((entry) => entry.targetId === targetId))
    .map(({ id, targetId, amount }, index, all) => ({
      id,
      slot: index - all.length,
      shares: timeOf(changes, targetId).map((span) => ({ ...span, amount })),
    }));
}
