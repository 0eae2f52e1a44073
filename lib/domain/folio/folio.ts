import { sumOf } from '../money/arithmetic';
import { Refusal } from '../refusals/refusal';
import { ascending, type Instant } from '../time/calendar';
import { effectOf, sumEffects, type Effect, type LineKind } from './effects';
import { counts, type AdjustmentLine, type FolioLine } from './lines';

export interface Folio extends Effect {
  /** Oldest first, struck ones included. */
  lines: FolioLine[];
  /** Not owed yet: later months of rent, and the extras of a reservation. */
  upcoming: FolioLine[];
  /** What those come to. */
  toCome: number;
  /** Since when the balance has been above zero without a break. */
  owedSince: Instant | undefined;
}

// Lines of one moment read best as: the room, other charges, discounts, money in, money out, what closes a debt.
const RANKS: Record<LineKind, number> = {
  opening_debt: 0,
  opening_credit: 0,
  room: 0,
  service: 1,
  extra: 1,
  bike: 1,
  fee: 1,
  discount: 2,

  security: 3,
  credit_in: 3,
  security_applied: 4,
  deposit: 5,
  payment: 5,

  credit_out: 6,
  refund: 6,
  security_return: 6,
  payer_kept: 7,
  write_off: 7,
  recovered: 8,
};

const rankOf = (line: FolioLine): number => (line.type === 'room' ? -1 : RANKS[line.kind]);

const inOrder = (a: FolioLine, b: FolioLine): number =>
  ascending(a.at, b.at) ||
  rankOf(a) - rankOf(b) ||
  (a.type === 'room' && b.type === 'room'
    ? a.record.order - b.record.order
    : ascending(a.enteredAt, b.enteredAt) || ascending(a.id, b.id));

/** Sorts lines and gives each its running balance. A write-off never leaves credit: what is paid after all is recovered. */
export function arrange(unsorted: FolioLine[]): FolioLine[] {
  const lines: FolioLine[] = [];
  let [balance, writtenOff] = [0, 0];
  let writeOff: AdjustmentLine | undefined;
  const add = (line: FolioLine): void => {
    if (counts(line) && line.waitsFor !== 'arrival') {
      balance += line.effect.balance;
      writtenOff += line.effect.writtenOff;
      if (line.type === 'adjustment' && line.kind === 'write_off') writeOff = line;
    }
    line.balanceAfter = balance;
    lines.push(line);
  };
  unsorted.sort(inOrder).forEach((line, index) => {
    add(line);
    const amount = Math.min(writtenOff, -balance);
    if (!writeOff || amount <= 0 || unsorted[index + 1]?.at === line.at) return;
    const { at, enteredAt, waitsFor } = line;
    add({
      ...writeOff,
      id: `${line.id}/recovered`,
      kind: 'recovered',
      at,
      enteredAt,
      waitsFor,
      effect: effectOf({ kind: 'recovered', amount }),
    });
  });
  return lines;
}

export const isUpcoming = ({ waitsFor, at }: FolioLine, now: Instant): boolean =>
  waitsFor === 'arrival' || (waitsFor === 'month' && at > now);

function addUp(arranged: FolioLine[], now: Instant, before?: Instant): Folio {
  const [lines, upcoming, counted]: [FolioLine[], FolioLine[], FolioLine[]] = [[], [], []];
  for (const line of arranged) {
    if (isUpcoming(line, now)) upcoming.push(line);
    else if (before === undefined || line.at < before) {
      lines.push(line);
      if (counts(line)) counted.push(line);
    }
  }
  const lastClear = counted.findLastIndex(({ balanceAfter }) => balanceAfter <= 0);
  const toCome = sumOf(upcoming.filter(counts), ({ effect }) => effect.balance);
  return Object.assign(sumEffects(counted), { lines, upcoming, toCome, owedSince: counted[lastClear + 1]?.at });
}

// Screens ask for one folio many times over, and for every open one after each save, so its sum is kept.
const sums = new WeakMap<FolioLine[], { months: FolioLine[]; begun: number; folio: Folio }>();

/** The one place where a balance is worked out. With `before`, it is the folio as of that moment. */
export function computeFolio(arranged: FolioLine[], now: Instant, before?: Instant): Folio {
  if (before !== undefined) return addUp(arranged, now, before);
  const known = sums.get(arranged);
  // Only a month falling due changes it.
  const months = known?.months ?? arranged.filter(({ waitsFor }) => waitsFor === 'month');
  const begun = months.filter((line) => !isUpcoming(line, now)).length;
  if (known?.begun === begun) return known.folio;
  const folio = addUp(arranged, now);
  sums.set(arranged, { months, begun, folio });
  return folio;
}

export const amountDue = (folio: Pick<Folio, 'balance'>): number => Math.max(0, folio.balance);

/** What is the guest's to have back or to use elsewhere. Money paid ahead for later months is not. */
export const amountInCredit = ({ balance, toCome, refundable }: Folio): number =>
  Math.max(0, Math.min(-balance - toCome, refundable));

export const allLines = (folio: Folio): FolioLine[] => [...folio.lines, ...folio.upcoming];

export const findLine = (folio: Folio, lineId: string | undefined): FolioLine | undefined =>
  allLines(folio).find(({ id }) => id === lineId);

export function lineOf(folio: Folio, lineId: string): FolioLine {
  const line = findLine(folio, lineId);
  if (!line) throw new Refusal('common.refused.notFound');
  return line;
}
