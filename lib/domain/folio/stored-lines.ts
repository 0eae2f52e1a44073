import type { Books } from '../books/books';
import { keyIndex } from '../books/group-index';
import { minus, NO_PRICE, priceLine, type Priced } from '../money/arithmetic';
import type { Charge, Void } from '../records/ledger';
import type { LineRow } from '../records/tables';
import { isAsCarried, isLeftBehind } from '../stays/carried';
import type { StayHistory } from '../stays/history';
import { neverCame } from '../stays/terms';
import { later } from '../time/calendar';
import { dateOf, enteredAtOf, firstInstead } from './claims';
import { effectOf, type Effect } from './effects';
import type { ChargeLine, FolioLine } from './lines';

const chargesOf = keyIndex('charges', 'stayId');
export const paymentsOf = keyIndex('payments', 'stayId');
const adjustmentsOf = keyIndex('adjustments', 'stayId');

export const lineRowsOf = (books: Books, folioId: string): LineRow[] => [
  ...chargesOf(books, folioId),
  ...paymentsOf(books, folioId),
  ...adjustmentsOf(books, folioId),
];

function priceOf(charge: Charge): Priced {
  const { total, tax: usualTax } = priceLine(charge);
  const tax = charge.taxPart ?? usualTax;
  const price = { net: total - tax, tax, total };
  return charge.endsId ? minus(NO_PRICE, price) : price;
}

/** What was booked goes with a guest who never came, and the fee for that goes if the guest came after all. */
function isDropped(charge: Charge, history: StayHistory | undefined): boolean {
  if (!history) return false;
  if (isLeftBehind(history.changes, charge)) return true;
  if (!neverCame(history.terms.stay)) return charge.kind === 'fee' && charge.claim !== undefined;
  // A cancellation from before the upgrade dropped nothing, also of what another desk had booked.
  return charge.booked === true && !isAsCarried(history.changes);
}

function shareFate(line: ChargeLine, other: ChargeLine): void {
  line.struck ??= other.struck;
  line.voidedBy ??= other.voidedBy;
}

/** A discount shares the fate of the charge that it reduces. */
function attach(discount: ChargeLine, charge: ChargeLine): void {
  discount.target = charge.record;
  discount.ofRoom = charge.ofRoom;
  discount.waitsFor = charge.waitsFor;
  shareFate(discount, charge);
  if (charge.record.booked) discount.at = later(discount.at, charge.at);
  if (!discount.struck) charge.left = minus(charge.left, discount.price);
}

export function storedLines(
  books: Books,
  folioId: string,
  voids: Void[],
  history: StayHistory | undefined,
): FolioLine[] {
  const stay = history?.terms.stay;
  const voidByTarget = new Map(voids.map((entry): [string, Void] => [entry.targetId, entry]).reverse());
  // Every line is made by this one literal, with all of its fields, which a long folio's speed depends on.
  function lineOf<Type extends FolioLine['type'], Row extends LineRow, Price extends Priced | undefined>(
    type: Type,
    record: Row,
    effect: Effect,
    price: Price,
    taxRate: number,
  ) {
    const voidedBy = voidByTarget.get(record.id);
    const struck: FolioLine['struck'] = voidedBy ? 'voided' : firstInstead(books, record) && 'repeat';
    return {
      type,
      record,
      effect,
      folioId,
      id: record.id,
      kind: record.kind,
      at: dateOf(record),
      enteredAt: enteredAtOf(record),
      struck,
      voidedBy,
      waitsFor: undefined,
      balanceAfter: 0,
      price,
      left: price,
      taxRate,
      ofRoom: record.kind === 'room',
    };
  }

  const charges = new Map<string | undefined, ChargeLine>();
  for (const record of chargesOf(books, folioId)) {
    const { kind, taxRate } = record;
    const price = priceOf(record);
    const effect = effectOf({ kind, amount: price.total, tax: price.tax });
    const line: ChargeLine = lineOf('charge', record, effect, price, taxRate);
    if (isDropped(record, history)) line.struck ??= 'dropped';
    if (stay?.status === 'reserved' && !line.ofRoom && !line.struck) line.waitsFor = 'arrival';
    if (record.booked && stay?.actualIn) line.at = later(line.at, stay.actualIn);
    charges.set(record.id, line);
  }
  for (const line of charges.values()) {
    const ended = charges.get(line.record.endsId);
    if (ended) shareFate(line, ended);
    const charge = line.kind === 'discount' && charges.get(line.record.targetId);
    if (charge) attach(line, charge);
  }
  return [
    ...charges.values(),
    ...paymentsOf(books, folioId).map((record) => lineOf('payment', record, effectOf(record), undefined, 0)),
    ...adjustmentsOf(books, folioId).map((record) => lineOf('adjustment', record, effectOf(record), undefined, 0)),
  ];
}
