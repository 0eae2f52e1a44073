import type { Books } from '../books/books';
import type { Account } from '../folio/account';
import { BILLED_ROOM, findReducible } from '../folio/discounts';
import { counts, isBilling, type BillingLine } from '../folio/lines';
import { sumOf, type Priced } from '../money/arithmetic';
import type { ChargeNaming, InvoiceLine } from '../records/invoices';
import type { Charge } from '../records/ledger';
import type { Stay } from '../records/stays';
import type { Run } from '../stays/room-price';
import { lengthOf } from '../stays/spans';

export function namingOf({
  kind,
  label,
  description,
  qty,
  span,
}: Pick<Charge, 'kind' | 'label' | 'description' | 'qty' | 'span'>): ChargeNaming {
  const units = kind === 'room' ? qty : span && lengthOf(span);
  return { kind, label, description: description || undefined, units };
}

const figuresOf = ({ net, tax }: Priced, sign: number): Pick<InvoiceLine, 'net' | 'tax'> => ({
  net: sign * net + 0,
  tax: sign * tax + 0,
});

/** A stored charge as an invoice prints it. */
export function invoiceLineOf(charge: Charge, price: Priced, target: Charge | undefined): InvoiceLine {
  const sign = charge.kind === 'discount' ? -1 : 1;
  const { date, qty, taxRate } = charge;
  const unitPrice = charge.endsId ? charge.unitPrice : sign * charge.unitPrice + 0;
  return {
    ...namingOf(charge),
    target: target && namingOf(target),
    date,
    qty,
    unitPrice,
    taxRate,
    taxIncluded: charge.taxIncluded || undefined,
    ...figuresOf(price, sign),
  };
}

function fromLine(line: BillingLine): InvoiceLine {
  if (line.type === 'charge') return { ...invoiceLineOf(line.record, line.price, line.target), date: line.at };
  const { kind, rateType: label, units, at: date, taxRate, effect } = line;
  const naming = { label, units, month: line.month?.start };
  const named = kind === 'room' ? naming : { target: { kind: 'room' as const }, description: line.discount?.reason };
  return {
    kind,
    ...named,
    date,
    qty: 1,
    unitPrice: effect.billed,
    taxRate,
    taxIncluded: true,
    net: effect.net,
    tax: effect.tax,
  };
}

function fromRun(stay: Stay, run: Run): InvoiceLine[] {
  const month = stay.monthStarts[run.from];
  const room: ChargeNaming = { kind: 'room', label: stay.rateType, units: lengthOf(run), month };
  const { qty, unitPrice, taxRate } = run;
  const date = (run.from > 0 ? month : undefined) ?? stay.actualIn ?? stay.plannedStart;
  return [
    { ...room, date, qty, unitPrice, taxRate, taxIncluded: run.taxIncluded || undefined, ...figuresOf(run.price, 1) },
    ...run.savings.map(({ discount, price }): InvoiceLine => ({
      kind: 'discount',
      target: room,
      description: discount.reason,

      date,
      qty: 1,
      unitPrice: -price.total,
      taxRate,
      taxIncluded: true,
      ...figuresOf(price, -1),
    })),
  ];
}

export function totalOfLines(lines: InvoiceLine[]): Priced {
  const [net, tax] = [sumOf(lines, (line) => line.net), sumOf(lines, (line) => line.tax)];
  return { net, tax, total: net + tax };
}

export interface RateTotal {
  rate: number;
  net: number;
  tax: number;
}

/** Net and tax at each rate, lowest rate first. */
export function totalsByRate(lines: Pick<InvoiceLine, 'taxRate' | 'net' | 'tax'>[]): RateTotal[] {
  return [...new Set(lines.map(({ taxRate }) => taxRate))]
    .sort((a, b) => a - b)
    .map((rate) => {
      const own = lines.filter(({ taxRate }) => taxRate === rate);
      return { rate, net: sumOf(own, ({ net }) => net), tax: sumOf(own, ({ tax }) => tax) };
    })
    .filter(({ net, tax }) => net !== 0 || tax !== 0);
}

/** What a folio bills. The room is stated as it now stands, without the changes on the way, wherever that comes to the same. */
export function invoiceLines(books: Books, account: Account): InvoiceLine[] {
  const { stay, folio } = account;
  const lines = folio.lines.filter(isBilling).filter(counts);
  const asPosted = lines.filter(({ ofRoom }) => ofRoom).map(fromLine);
  const asItStands = stay
    ? (findReducible(books, account, BILLED_ROOM)?.runs ?? []).flatMap((run) => fromRun(stay, run))
    : [];
  const isSame = JSON.stringify(totalsByRate(asItStands)) === JSON.stringify(totalsByRate(asPosted));
  return [...(isSame ? asItStands : asPosted), ...lines.filter(({ ofRoom }) => !ofRoom).map(fromLine)];
}
