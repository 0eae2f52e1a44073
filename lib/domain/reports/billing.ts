import type { Books } from '../books/books';
import { periodIndex } from '../books/period-index';
import { computeFolio, liveDiscounts, type Folio } from '../folio/folio';
import { folioRows } from '../folio/ledger';
import { percentOf, sumOf } from '../money/arithmetic';
import type { Channel } from '../records/channels';
import type { Stay } from '../records/lodging';
import { roomCharges } from '../folio/room-charges';
import type { Period } from '../time/calendar';

export const chargesWithin = periodIndex('charges', (charge) => charge.date);

/** A folio's bill at a period's start and at its end. What the period adds is the difference. */
interface BillChange {
  folioId: string;
  before: Folio;
  after: Folio;
}

export function billChangesWithin(books: Books, period: Period): BillChange[] {
  const folioIds = new Set(chargesWithin(books, period).map((charge) => charge.stayId));
  return Array.from(folioIds, (folioId) => {
    const rows = { ...folioRows(books, folioId), payments: [] };
    return { folioId, before: computeFolio(rows, period.start), after: computeFolio(rows, period.end) };
  });
}

export const totalBilled = (changes: BillChange[]): number =>
  sumOf(changes, ({ before, after }) => after.billed - before.billed);

/** Room charges after their discounts, without tax. */
function roomRevenueOf(folio: Folio): number {
  return sumOf(roomCharges(folio), ({ id, price, left }) =>
    // Discounts round their tax one by one, which must not leave a cent on a room given away.
    left > 0 ? Math.max(0, price.net - sumOf(liveDiscounts(folio, id), (discount) => discount.price.net)) : 0,
  );
}

export interface Commission {
  stay: Stay;
  channel: Channel | undefined;
  percent: number;
  roomRevenue: number;
  amount: number;
}

/** Each is rounded on the stay's running total, so that a stay's parts in several periods add up to its whole. */
export function commissionsOn(books: Books, changes: BillChange[]): Commission[] {
  return changes.flatMap(({ folioId, before, after }) => {
    const stay = books.get('stays', folioId);
    if (!stay?.channelId) return [];
    const [from, to] = [roomRevenueOf(before), roomRevenueOf(after)];
    if (from === to) return [];
    const channel = books.get('channels', stay.channelId);
    const percent = stay.commissionPct ?? channel?.commissionPct ?? 0;
    return {
      stay,
      channel,
      percent,
      roomRevenue: to - from,
      amount: percentOf(to, percent) - percentOf(from, percent),
    };
  });
}
