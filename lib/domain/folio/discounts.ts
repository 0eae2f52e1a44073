import type { Books } from '../books/books';
import { percentOf, sumOf } from '../money/arithmetic';
import { Refusal } from '../refusals/refusal';
import { stayHistories } from '../stays/history';
import { quotedRuns, totalOfRuns, type Run } from '../stays/room-price';
import { expectedTotal, roomRunsOf, type Account } from './account';
import { allLines, findLine } from './folio';
import { counts, isBilling, type ChargeLine } from './lines';
import { checkAboveZero } from './payment-rules';

export type Saving = { amount: number } | { percent: number };

/** In place of a charge's id: the room over the whole stay, or as much of it as has been billed. */
export const WHOLE_ROOM = 'room';
export const BILLED_ROOM = 'room-billed';

/** Something on a bill that can be reduced: a charge, or some of the room's time. */
export type Reducible = { id: string; full: number; left: number } & (
  { charge: ChargeLine; runs?: undefined } | { charge?: undefined; runs: Run[] }
);

const ofCharge = (charge: ChargeLine): Reducible => ({
  id: charge.id,
  charge,
  full: charge.price.total,
  left: charge.left.total,
});

const ofRuns = (id: string, runs: Run[]): Reducible => ({
  id,
  runs,
  full: sumOf(runs, ({ price }) => price.total),
  left: totalOfRuns(runs),
});

function billedRoom(books: Books, account: Account): Reducible {
  const laterMonths = account.folio.upcoming.map((line) => line.type === 'room' && line.month?.unit);
  const runs = account.stay?.status === 'reserved' ? [] : roomRunsOf(books, account);
  return ofRuns(
    BILLED_ROOM,
    runs.filter(({ from }) => !laterMonths.includes(from)),
  );
}

/** What has been billed and has something left: the room, then the other charges. */
export function reducibles(books: Books, account: Account): Reducible[] {
  const charges = account.folio.lines.flatMap((line) =>
    line.type === 'charge' && counts(line) && !line.ofRoom && line.kind !== 'discount' ? ofCharge(line) : [],
  );
  return [billedRoom(books, account), ...charges].filter(({ left }) => left > 0);
}

/** A line of the room stands for the whole room, and a line of rent for its month. */
export function findReducible(books: Books, account: Account, chargeId: string): Reducible | undefined {
  if (chargeId === BILLED_ROOM) return billedRoom(books, account);
  const line = findLine(account.folio, chargeId);
  if (chargeId !== WHOLE_ROOM && !(line && isBilling(line) && counts(line) && line.kind !== 'discount'))
    return undefined;
  if (line?.type === 'charge' && !(line.ofRoom && account.stay)) return ofCharge(line);
  const runs = roomRunsOf(books, account);
  const month = line?.type === 'room' ? line.month : undefined;
  return month
    ? ofRuns(
        chargeId,
        runs.filter(({ from }) => from === month.unit),
      )
    : ofRuns(WHOLE_ROOM, runs);
}

/** What the guest saves, tax included. */
export function amountSaved({ full, left }: Reducible, saving: Saving): number {
  const saved = 'amount' in saving ? saving.amount : percentOf(full, saving.percent);
  checkAboveZero(saved);
  if (saved > left) throw new Refusal('folio.refused.discountTooLarge', { field: 'amount', amount: Math.max(0, left) });
  return saved;
}

/** What discounts take off the folio's part of the whole stay's room, billed or not. */
export function savedOnRoom(books: Books, account: Account): number {
  const { full, left } = ofRuns(WHOLE_ROOM, roomRunsOf(books, account));
  return full - left;
}

/** The bill at the rooms' own rates with nothing off, and how much of that the desk has let go. */
export function takenOff(books: Books, account: Account): { full: number; off: number } {
  const terms = account.stay && stayHistories.get(books, account.stay.id)?.terms;
  const agreed = roomRunsOf(books, account);
  const listed = terms && agreed.length > 0 ? quotedRuns(books, { ...terms, agreed: terms.listed }) : [];
  const grossOf = (runs: Run[]): number =>
    sumOf(runs, ({ folioId, price }) => (folioId === account.id ? price.total : 0));
  const others = sumOf(allLines(account.folio), (line) =>
    isBilling(line) && counts(line) && !line.ofRoom && line.kind !== 'discount' ? line.price.total : 0,
  );
  const full = Math.max(grossOf(listed), grossOf(agreed)) + others;
  return { full, off: full - expectedTotal(books, account) + account.folio.keptByPayers };
}
