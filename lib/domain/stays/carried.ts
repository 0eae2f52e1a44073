import type { Void } from '../records/ledger';
import type { ChangeOf, StayChange } from '../records/stays';

const carriedIn = (changes: StayChange[]): ChangeOf<'carried'>[] =>
  changes.filter((change) => change.kind === 'carried');

/** Whether an entry is no part of the state that the stay was upgraded in. */
export function isLeftBehind(changes: StayChange[], { id, carried }: { id: string; carried?: true }): boolean {
  return carried === true && carriedIn(changes).at(-1)?.entryIds.includes(id) === false;
}

/** A room charge that only a desk had whose state gave way to another's. What was done to it goes with it. */
export function gaveWay(changes: StayChange[], id: string): boolean {
  const listed = carriedIn(changes).map(({ entryIds }) => entryIds.includes(id));
  return listed.includes(true) && !listed.at(-1);
}

/** The stored discounts of every desk count, whichever desk's state holds, unless their charge does not. */
export function withEveryDiscount(changes: StayChange[], voids: Void[], change: StayChange): StayChange {
  if (change.kind !== 'carried') return change;
  const isGone = (id: string): boolean => gaveWay(changes, id) || voids.some(({ targetId }) => targetId === id);
  const all = carriedIn(changes).flatMap(({ discounts }) => discounts.filter(({ targetId }) => !isGone(targetId)));
  const discounts = [...new Map(all.map((discount) => [discount.id, discount])).values()];
  return {
    ...change,
    discounts: discounts.map((discount, index) => ({ ...discount, slot: index - discounts.length })),
  };
}
