import { sumOf } from '../money/arithmetic';
import type { Instant } from '../time/calendar';
import { allLines, type Folio } from './folio';
import { counts, isBilling, isMoney, type FolioLine } from './lines';

/** The starts of the months that a payment went to. Money pays off the oldest charge first. */
export function monthsCovered(folio: Folio, payment: FolioLine): Instant[] {
  const lines = allLines(folio).filter(counts);
  const money = lines.filter(isMoney);
  const index = money.findIndex(({ id }) => id === payment.id);
  if (index < 0 || payment.effect.balance >= 0) return [];
  const paidBefore = -sumOf(money.slice(0, index), ({ effect }) => effect.balance);
  const paidAfter = paidBefore - payment.effect.balance;

  const debts = new Map<string, { month: Instant | undefined; amount: number }>();
  for (const line of lines.filter(isBilling)) {
    const month = line.type === 'room' ? line.month?.start : undefined;
    const key = month ?? (line.type === 'charge' ? line.record.targetId : undefined) ?? line.id;
    debts.set(key, { month, amount: (debts.get(key)?.amount ?? 0) + line.effect.billed });
  }
  let reached = 0;
  return [...debts.values()].flatMap(({ month, amount }) => {
    const from = reached;
    reached += amount;
    return month && Math.min(reached, paidAfter) > Math.max(from, paidBefore) ? month : [];
  });
}
