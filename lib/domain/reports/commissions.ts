import type { Books } from '../books/books';
import { sumEffects } from '../folio/effects';
import { computeFolio } from '../folio/folio';
import { ledgerOf, payerFoliosOf } from '../folio/ledger';
import { counts, isBilling, type FolioLine } from '../folio/lines';
import { percentOf } from '../money/arithmetic';
import type { Channel } from '../records/channels';
import type { Stay } from '../records/stays';
import { readStay } from '../stays/history';
import type { Instant, Period } from '../time/calendar';

const isOfRoom = (line: FolioLine): boolean => isBilling(line) && line.ofRoom && counts(line);

/** Room charges after their discounts and without tax, whoever pays them. */
function roomRevenueOf(books: Books, stay: Stay, now: Instant, before: Instant): number {
  const lines = [stay, ...payerFoliosOf(books, stay.id)].flatMap(
    ({ id }) => computeFolio(ledgerOf(books, id).lines, now, before).lines,
  );
  const { billed, net } = sumEffects(lines.filter(isOfRoom));
  return billed > 0 ? net : 0;
}

export interface Commission {
  stay: Stay;
  channel: Channel | undefined;
  percent: number;
  roomRevenue: number;
  amount: number;
}

/** Each is rounded on the stay's running total, so that a stay's parts in several periods add up to its whole. */
export function commissionsOn(books: Books, lines: FolioLine[], period: Period, now: Instant): Commission[] {
  const stayIds = new Set(lines.filter(isOfRoom).map(({ record }) => record.stayId));
  return [...stayIds].flatMap((stayId) => {
    const stay = readStay(books, stayId);
    if (!stay?.channelId) return [];
    const [from, to] = [roomRevenueOf(books, stay, now, period.start), roomRevenueOf(books, stay, now, period.end)];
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
