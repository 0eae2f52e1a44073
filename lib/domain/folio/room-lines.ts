import { NO_PRICE, minus, plus, type Priced } from '../money/arithmetic';
import type { Span } from '../records/fields';
import { stepsOf, type StayHistory } from '../stays/history';
import { runsOf, type Run } from '../stays/room-price';
import { lengthOf, overlapOf, without } from '../stays/spans';
import { hasArrived, type GivenDiscount, type Step, type Terms } from '../stays/terms';
import { later, type Instant } from '../time/calendar';
import { effectOf, noEffect } from './effects';
import type { RoomLine } from './lines';

/** As much of the room's price as can share a line: one payer, one tax rate, one month, and the time or one discount. */
interface Part {
  folioId: string;
  taxRate: number;
  month: number | undefined;
  discount: GivenDiscount | undefined;
  price: Priced;
  runs: Run[];
}

function partsOf(terms: Terms): Map<string, Part> {
  const parts = new Map<string, Part>();
  const { id, rateType } = terms.stay;
  for (const run of hasArrived(terms.stay) ? runsOf(terms) : []) {
    const { folioId, taxRate } = run;
    const month = rateType === 'month' ? run.from : undefined;
    for (const { discount, price } of [{ discount: undefined, price: run.price }, ...run.savings]) {
      const key = [month, discount?.slot, taxRate, folioId === id ? '' : folioId].join('/');
      const part = parts.get(key);
      parts.set(key, {
        folioId,
        taxRate,
        month,
        discount,
        price: plus(part?.price ?? NO_PRICE, price),
        runs: [...(part?.runs ?? []), run],
      });
    }
  }
  return parts;
}

const unitsIn = (spans: Span[]): number => spans.reduce((units, span) => units + lengthOf(span), 0);

type Difference = Pick<RoomLine, 'price' | 'units' | 'unitPrice' | 'spans'>;

function differenceOf(before: Part | undefined, after: Part | undefined): Difference {
  const price = minus(after?.price ?? NO_PRICE, before?.price ?? NO_PRICE);
  if ((after ?? before)?.discount) return { price, units: 0, spans: [] };
  const [was, is] = [before?.runs ?? [], after?.runs ?? []];
  const [added, dropped] = [without(is, was), without(was, is)];
  const touched = [
    ...is.filter((run) => added.some((span) => lengthOf(overlapOf(run, span)) > 0)),
    ...was.filter((run) => dropped.some((span) => lengthOf(overlapOf(run, span)) > 0)),
  ];
  const unitPrice = touched.every((run) => !run.isFlat && run.unitPrice === touched[0]?.unitPrice)
    ? touched[0]?.unitPrice
    : undefined;
  return { price, units: unitsIn(added) - unitsIn(dropped), unitPrice, spans: added };
}

const isNothing = ({ price, units }: Difference): boolean => price.total === 0 && price.tax === 0 && units === 0;

const isArrival = ({ before, after }: Step): boolean => !hasArrived(before.stay) && hasArrived(after.stay);

/** The arrival and the months' first days as they were last set, before any undo of the check-in that the steps start with. */
function timesOf(steps: Step[]): { arrival: Instant | undefined; monthStarts: Instant[] } {
  const undone = steps.findIndex(({ after }) => !hasArrived(after.stay));
  const stays = steps.slice(0, undone < 0 ? undefined : undone).map(({ after }) => after.stay);
  return {
    arrival: stays.at(-1)?.actualIn,
    monthStarts: Object.assign([], ...stays.map(({ monthStarts }) => monthStarts)),
  };
}

/** Each line is the room's price after a change less its price before, so a repeated change adds none. */
function linesOf(steps: Step[]): RoomLine[] {
  const stay = steps.at(-1)?.after.stay;
  if (!stay || !steps[0]) return [];
  const lines = new Map<string, RoomLine>();
  let parts = partsOf(steps[0].before);
  /** Months that stored lines have billed already, ahead of their first day. */
  let billedAhead = [...parts.values()].map(({ month }) => month);
  let [arrival, checkInId] = ['', stay.id];
  let monthStarts = Object.assign([...steps[0].before.stay.monthStarts], timesOf(steps).monthStarts);

  for (const [index, step] of steps.entries()) {
    const { change: record, after } = step;
    const was = parts;
    parts = partsOf(after);
    const months = [...parts.values()].map(({ month }) => month);
    if (record.kind === 'carried') {
      billedAhead = months;
      continue;
    }
    if (isArrival(step)) {
      ({ arrival = record.at, monthStarts } = timesOf(steps.slice(index)));
      checkInId = record.id;
    }
    const changedAt = isArrival(step) ? arrival : later(arrival, record.at);
    for (const [key, { folioId, taxRate, month: unit, discount }] of new Map([...was, ...parts])) {
      const difference = differenceOf(was.get(key), parts.get(key));
      if (isNothing(difference)) continue;
      const month = unit === undefined ? undefined : { unit, start: monthStarts[unit] ?? changedAt };
      const dueAt =
        month && month.unit > 0 && month.start > changedAt && !billedAhead.includes(unit) ? month.start : undefined;
      // All that is agreed about a month before it begins is one line.
      const id = `${dueAt ? checkInId : record.id}/${key}`;
      const line: RoomLine = {
        type: 'room',
        id,
        folioId,
        record,
        taxRate,
        month,
        discount,
        rateType: stay.rateType,
        ofRoom: true,
        ...difference,
        kind: discount ? 'discount' : 'room',
        at: dueAt ?? changedAt,
        enteredAt: record.at,
        waitsFor: dueAt ? 'month' : undefined,
        effect: noEffect(),
        balanceAfter: 0,
      };
      const first = lines.get(id);
      lines.set(
        id,
        first
          ? {
              ...(line.spans.length > 0 ? line : first),
              discount,
              price: plus(first.price, line.price),
              units: first.units + line.units,
              unitPrice: undefined,
            }
          : line,
      );
    }
    billedAhead = billedAhead.filter((month) => months.includes(month));
  }
  return [...lines.values()].filter((line) => !isNothing(line));
}

/** What voids have taken off the bill, so that it can stay in view. */
function struckLines(history: StayHistory, live: RoomLine[]): RoomLine[] {
  const isDiscount = (id: string): boolean =>
    history.changes.some((change) => change.id === id && change.kind === 'discount');
  const shown = history.voids.filter(({ spans, targetId }) => spans !== undefined || isDiscount(targetId));
  if (shown.length === 0) return [];
  return linesOf(stepsOf({ ...history, voids: history.voids.filter((entry) => !shown.includes(entry)) }).steps).flatMap(
    (line) => {
      const left = live.find(({ id }) => id === line.id);
      if (left?.units === line.units) return [];
      const voidedBy =
        shown.find(({ targetId }) => targetId === line.id || targetId === line.discount?.id) ??
        shown.find(({ spans = [] }) => unitsIn(without(line.spans, spans)) < unitsIn(line.spans)) ??
        shown[0];
      return {
        ...line,
        ...(left && { id: `${line.id}/voided`, price: minus(line.price, left.price), units: line.units - left.units }),
        struck: 'voided' as const,
        voidedBy,
      };
    },
  );
}

/** The room's lines on all of a stay's folios, in the order of the changes. */
export function roomLines(history: StayHistory): RoomLine[] {
  const live = linesOf(stepsOf(history).steps);
  const lines = [...live, ...struckLines(history, live)];
  for (const line of lines) line.effect = effectOf({ kind: line.kind, amount: line.price.total, tax: line.price.tax });
  return lines;
}
