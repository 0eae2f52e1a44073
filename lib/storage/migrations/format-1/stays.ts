import { priceLine, sumOf } from '@/lib/domain/money/arithmetic';
import { NEVER, type Span } from '@/lib/domain/records/fields';
import type { Booking, ChangeOf } from '@/lib/domain/records/stays';
import { measure } from '@/lib/domain/stays/periods';
import { lengthOf } from '@/lib/domain/stays/spans';
import { hasArrived } from '@/lib/domain/stays/terms';
import { ascending } from '@/lib/domain/time/calendar';
import { oldVoidOf, type OldFolio } from './balances';
import type { Old } from './schemas';

interface Placed {
  charge: Old<'charges'>;
  span: Span;
}

/** Lays the room charges end to end, each for the time that it still stood for. */
function placeCharges(stay: Old<'stays'>, folio: OldFolio, unitsBooked: number): Placed[] {
  const postedAs = (charge: Old<'charges'>): number => stay.lineIds?.indexOf(charge.id) ?? 0;
  const pieces = folio.charges
    // A void without a reason undid a move, so its time was never part of the stay.
    .filter(({ id, kind }) => kind === 'room' && !folio.superseded.has(id) && oldVoidOf(folio, id)?.reason !== '')
    .sort((a, b) => postedAs(a) - postedAs(b) || ascending(a.date, b.date) || ascending(a.id, b.id))
    .map((charge) => {
      const discounts = folio.charges.filter(
        ({ id, targetId }) => targetId === charge.id && !folio.superseded.has(id) && !oldVoidOf(folio, id),
      );
      const isFree =
        oldVoidOf(folio, charge.id) || sumOf(discounts, (each) => priceLine(each).total) >= priceLine(charge).total;
      return {
        charge,
        isFree,
        units: Math.max(0, Math.ceil(charge.qty - sumOf(discounts, ({ unitsReturned = 0 }) => unitsReturned))),
      };
    });
  // Time that cost nothing was dropped without a line. Time that the check-out added was never booked.
  const isOverstay = ({ charge }: (typeof pieces)[number], index: number): boolean =>
    index > 0 && charge.date === stay.actualOut;
  const booked = pieces.filter((piece, index) => !isOverstay(piece, index));
  let excess = sumOf(booked, ({ units }) => units) - unitsBooked;
  for (const piece of booked.filter(({ isFree }) => isFree).reverse()) {
    const dropped = Math.max(0, Math.min(excess, piece.units));
    piece.units -= dropped;
    excess -= dropped;
  }
  let reached = 0;
  return pieces.map(({ charge, units }) => ({ charge, span: { from: reached, to: (reached += units) } }));
}

/** Sorts the versions of a stay as format 1's sync did, and before any change made since the upgrade. */
function orderOf({ status, checkOuts = Number(status === 'checked_out'), moves = 0, updatedAt }: Old<'stays'>): number {
  const progress = (Math.min(checkOuts, 7) * 64 + Math.min(moves, 63)) * 2 + Number(status === 'checked_in');
  return (progress - 1024) * 2 ** 42 + Math.min(Math.max(0, Date.parse(updatedAt)), 2 ** 42 - 1);
}

interface CarriedStay {
  booking: Booking;
  change: ChangeOf<'carried'>;
  /** The time of each room charge, by its id. */
  spans: [string, Span][];
}

/** The stored lines go on billing what they billed. The change gives the terms that later changes start from. */
export function carryStay(old: Old<'stays'>, folio: OldFolio, zone: string): CarriedStay {
  const {
    id,
    updatedAt,
    deviceId,
    seq,
    createdBy,
    moves: _moves,
    checkOuts: _checkOuts,
    lineIds: _lineIds,
    ...fields
  } = old;
  const period = measure(old.rateType, { start: old.plannedStart, end: old.plannedEnd }, zone);
  const placed = hasArrived(old) ? placeCharges(old, folio, period.units) : [];
  const charged = placed.at(-1)?.span.to ?? 0;
  const units = old.status === 'checked_out' && charged > 0 ? charged : Math.max(charged, period.units);
  const timed = placed.filter(({ span }) => lengthOf(span) > 0);
  const billed: ChangeOf<'carried'>['billed'] = timed.map(
    ({ charge: { id: chargeId, unitPrice: rate, taxRate, taxIncluded }, span }) => ({
      ...span,
      chargeId,
      rate,
      taxRate,
      taxIncluded,
    }),
  );
  if (hasArrived(old) && charged < units)
    billed.push({ from: charged, to: units, rate: 0, taxRate: 0, taxIncluded: false });
  const discounts = timed
    .flatMap(({ charge }) =>
      folio.charges
        .filter(({ targetId, unitsReturned }) => targetId === charge.id && !unitsReturned)
        .map((discount) => ({ id: discount.id, targetId: charge.id, amount: priceLine(discount).total })),
    )
    .sort((a, b) => ascending(a.id, b.id));
  const entryIds = [...folio.charges, ...folio.voids]
    .flatMap((line) => (line.sourceId === id && !folio.superseded.has(line.id) ? line.id : []))
    .sort();

  const stay = { ...fields, ...period, units };
  const stamps = { updatedAt, deviceId, seq };
  const order = orderOf(old);
  // Two desks can hold one version of a stay with different discounts, and sync must keep the change of each.
  const version = [
    order.toString(36),
    ...[deviceId, ...discounts.map((discount) => discount.id)].map((each) => each.slice(-6)),
  ];
  return {
    booking: { id, ...stamps, ...stay, createdBy },
    change: {
      id: id + version.join(''),
      ...stamps,
      stayId: id,
      order,
      after: [],

      kind: 'carried',
      at: updatedAt === NEVER ? old.plannedStart : updatedAt,
      stay,
      billed,
      discounts,
      entryIds,
    },
    spans: placed.map(({ charge, span }) => [charge.id, span]),
  };
}
