import type { Instant } from '../time/calendar';
import { allLines, type Folio } from './folio';
import { counts, isBilling, isMoney, type FolioLine } from './lines';

/** A stretch of all that the folio bills, counted from its first charge. */
interface Stretch {
  from: number;
  to: number;
}

function shareOut(folio: Folio): { months: (Stretch & { start: Instant })[]; paid: Map<string, Stretch> } {
  const lines = allLines(folio).filter(counts);
  const debts = new Map<string, { start: Instant | undefined; amount: number }>();
  for (const line of lines.filter(isBilling)) {
    const start = line.type === 'room' ? line.month?.start : undefined;
    const key = start ?? (line.type === 'charge' ? line.record.targetId : undefined) ?? line.id;
    debts.set(key, { start, amount: (debts.get(key)?.amount ?? 0) + line.effect.billed });
  }
  let [billed, covered] = [0, 0];
  const months = [...debts.values()].flatMap(({ start, amount }) => {
    const stretch = { from: billed, to: (billed += amount) };
    return start ? { ...stretch, start } : [];
  });
  const paid = lines
    .filter(isMoney)
    .map(({ id, effect }): [string, Stretch] => [id, { from: covered, to: (covered -= effect.balance) }]);
  return { months, paid: new Map(paid) };
}

// Each payment on a folio's page asks in turn.
const sharings = new WeakMap<Folio, ReturnType<typeof shareOut>>();

/** The starts of the months that a payment went to. Money pays off the oldest charge first. */
export function monthsCovered(folio: Folio, payment: FolioLine): Instant[] {
  const sharing = sharings.get(folio) ?? shareOut(folio);
  sharings.set(folio, sharing);
  const paid = sharing.paid.get(payment.id);
  return sharing.months.flatMap(({ from, to, start }) =>
    paid && Math.min(to, paid.to) > Math.max(from, paid.from) ? start : [],
  );
}

/** What a tenant will owe when the first month that is not paid yet begins. */
export function nextRent({ upcoming }: Folio): number | undefined {
  const months = upcoming.filter((line) => line.waitsFor === 'month');
  return months.find((line, index) => line.balanceAfter > 0 && months[index + 1]?.at !== line.at)?.balanceAfter;
}
