import type { Books, View } from '../books/books';
import { voidOf } from '../books/voids';
import type { Charge } from '../records/ledger';
import { ascending } from '../time/calendar';

const KEPT = 40;
const OFFERED = 6;

// Oldest first. It may grow to twice the number kept, so that trimming is rare.
export const latestView: View<Charge[], 'charges'> = {
  tables: ['charges'],
  // The folios of those that are offered stay in memory.
  isPartial: true,
  create: () => [],
  update(latest, _before, charge) {
    if (charge?.kind !== 'service' && charge?.kind !== 'extra') return;
    if (latest.push(charge) > 2 * KEPT) latest.sort((a, b) => ascending(a.date, b.date)).splice(0, KEPT);
  },
};

/** The services and extras last charged, newest first and each once, to offer again. */
export function recentCharges(books: Books): Charge[] {
  const byName = new Map<string, Charge>();
  const newestFirst = [...books.view(latestView)].reverse().sort((a, b) => ascending(b.date, a.date));
  for (const charge of newestFirst) {
    const name = charge.description.toLowerCase();
    if (name && !byName.has(name) && !voidOf(books, charge)) byName.set(name, charge);
  }
  return [...byName.values()].slice(0, OFFERED);
}
