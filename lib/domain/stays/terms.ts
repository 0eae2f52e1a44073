import type { TaxTerms } from '../money/arithmetic';
import type { Span } from '../records/fields';
import type { FirstHours } from '../records/lodging';
import type { Booking, ChangeOf, RoomDiscount, Stay, StayChange, StayPeriod } from '../records/stays';
import { ALL_TIME, valueAt, without, type Layer } from './spans';

export interface Tariff {
  rates: Layer<number>[];
  firstHours: FirstHours | undefined;
}

export interface GivenDiscount extends RoomDiscount {
  /** The entry that gave it. */
  id: string;
  reason?: string;
}

/** All that the price of a stay's room follows from. */
export interface Terms {
  stay: Stay;
  agreed: Tariff;
  /** What the rooms themselves cost, to tell how much has been taken off. */
  listed: Tariff;
  /** `line` keeps the time of one stored line apart, since its tax was rounded by itself. */
  taxes: Layer<TaxTerms & { line?: number }>[];
  /** The payers' folios. */
  payers: Layer<string | undefined>[];
  discounts: GivenDiscount[];
  /** Time whose line was voided. */
  waived: Span[];
  /** Once a tenant has left, no further month falls due, whatever another desk had added. */
  monthsBegun?: number;
}

export const hasArrived = ({ status }: Pick<Stay, 'status'>): boolean =>
  status === 'checked_in' || status === 'checked_out';

export const neverCame = (stay: Stay | undefined): boolean =>
  stay?.status === 'cancelled' || stay?.status === 'no_show';

export const spanOfPeriod = ({ firstUnit, units }: Pick<StayPeriod, 'firstUnit' | 'units'>): Span => ({
  from: firstUnit,
  to: firstUnit + units,
});

export function termsAsBooked(booking: Booking): Terms {
  const tariff = { rates: [{ ...ALL_TIME, value: booking.rate }], firstHours: booking.firstHours };
  const stay = { ...booking, formerRooms: [], companionIds: [] };
  return { stay, agreed: tariff, listed: tariff, taxes: [], payers: [], discounts: [], waived: [] };
}

export const timeOnBill = ({ stay }: Terms): Span[] => (hasArrived(stay) ? [spanOfPeriod(stay)] : []);

/** Bills some time afresh, with this tax. What is on the bill already keeps its tax, or stays free. */
export function withTax(terms: Terms, tax: TaxTerms | undefined, time = ALL_TIME): Terms {
  if (!tax) return terms;
  const added = without([time], timeOnBill(terms));
  const taxes = [...terms.taxes, ...added.map((span) => ({ ...span, value: tax }))];
  return { ...terms, taxes, waived: without(terms.waived, added) };
}

function withStay(terms: Terms, fields: Partial<Stay>): Terms {
  const stay = { ...terms.stay, ...fields, firstHours: terms.agreed.firstHours };
  stay.rate = valueAt(terms.agreed.rates, spanOfPeriod(stay).to - 1) ?? stay.rate;
  return { ...terms, stay };
}

function withTariff(terms: Terms, isListed: boolean | undefined, change: (tariff: Tariff) => Tariff): Terms {
  return withStay(
    { ...terms, agreed: change(terms.agreed), listed: isListed ? change(terms.listed) : terms.listed },
    {},
  );
}

function afterMove(terms: Terms, { status, realAt, tax }: ChangeOf<'status'>): Terms {
  const { stay } = terms;
  if (status === stay.status) return terms;
  const moved = { ...withTax(terms, tax), monthsBegun: undefined };
  if (!hasArrived({ status }))
    return withStay(moved, { status, actualIn: undefined, actualOut: undefined, formerRooms: [] });
  const actualIn = stay.actualIn ?? stay.plannedStart;
  if (status === 'checked_in') return withStay(moved, { status, actualIn: realAt ?? actualIn, actualOut: undefined });
  const begun = stay.monthStarts.filter((start, month) => month === 0 || start <= (realAt ?? start)).length;
  return withStay({ ...moved, monthsBegun: begun || undefined }, { status, actualIn, actualOut: realAt });
}

function afterRoomMove(terms: Terms, { roomId, since }: ChangeOf<'room'>): Terms {
  const { stay } = terms;
  if (roomId === stay.roomId) return terms;
  const left = since && hasArrived(stay) ? [{ roomId: stay.roomId, until: since }] : [];
  return withStay(terms, { roomId, formerRooms: [...stay.formerRooms, ...left] });
}

function asCarried({ stay: booking, discounts }: Terms, { stay, billed }: ChangeOf<'carried'>): Terms {
  const { id, updatedAt, deviceId, createdBy } = booking;
  const terms = termsAsBooked({ id, updatedAt, deviceId, createdBy, ...stay });
  const rates = [...terms.agreed.rates, ...billed.map(({ from, to, rate }) => ({ from, to, value: rate }))];
  const tariff = { ...terms.agreed, rates };
  const taxes = billed.map(({ from, taxRate, taxIncluded }, line) => ({
    from,
    to: Infinity,
    value: { taxRate, taxIncluded, line },
  }));
  return { ...terms, agreed: tariff, listed: tariff, taxes, discounts };
}

export function applyChange(terms: Terms, change: StayChange): Terms {
  switch (change.kind) {
    case 'status':
      return afterMove(terms, change);
    case 'arrival':
      return terms.stay.actualIn ? withStay(terms, { actualIn: change.realAt }) : terms;
    case 'departure':
      return terms.stay.actualOut ? withStay(terms, { actualOut: change.realAt }) : terms;
    case 'period':
      return withStay(
        { ...withTax(terms, change.tax, spanOfPeriod(change.period)), monthsBegun: undefined },
        change.period,
      );
    case 'room':
      return afterRoomMove(terms, change);
    case 'price': {
      const layer = { from: change.from ?? -Infinity, to: Infinity, value: change.rate };
      return withTariff(terms, change.listed, (tariff) => ({ ...tariff, rates: [...tariff.rates, layer] }));
    }
    case 'firstHours':
      return withTariff(terms, change.listed, (tariff) => ({ ...tariff, firstHours: change.firstHours }));
    case 'discount': {
      const others = terms.discounts.filter(({ slot }) => slot !== change.discount.slot);
      const discounts = [...others, { ...change.discount, id: change.id, reason: change.reason }];
      return { ...terms, discounts: discounts.sort((a, b) => a.slot - b.slot) };
    }
    case 'payer':
      return { ...terms, payers: [...terms.payers, { ...change.span, value: change.folioId }] };
    case 'guest':
      return withStay(terms, { guestId: change.guestId });
    case 'party':
      return withStay(terms, { adults: change.adults, companionIds: change.companionIds });
    case 'channel':
      return withStay(terms, { channelId: change.channelId, commissionPct: change.commissionPct });
    case 'carried':
      return asCarried(terms, change);
  }
}

/** A change, and the terms on either side of it. */
export interface Step {
  change: StayChange;
  before: Terms;
  after: Terms;
}

/** `discounts` are those from before an upgrade. */
export function replay(booking: Booking, changes: StayChange[], discounts: GivenDiscount[]): Step[] {
  let terms = { ...termsAsBooked(booking), discounts };
  return changes.map((change) => ({ change, before: terms, after: (terms = applyChange(terms, change)) }));
}
