import type { Books } from '../books/books';
import { currentTax } from '../books/property';
import {
  minus,
  percentOf,
  priceLine,
  reductionOf,
  scale,
  sumOf,
  type Priced,
  type TaxTerms,
} from '../money/arithmetic';
import type { Span } from '../records/fields';
import type { RoomDiscount } from '../records/stays';
import { covers, lengthOf, overlapOf, valueAt } from './spans';
import { spanOfPeriod, withTax, type GivenDiscount, type Terms } from './terms';

interface Stretch extends Span, TaxTerms {
  folioId: string;
  unitPrice: number;
  /** The first hours, which have one price between them. */
  isFlat: boolean;
}

/** Time at one price and tax, for one payer. Each month is a run of its own. */
export interface Run extends Stretch {
  qty: number;
  price: Priced;
  savings: { discount: GivenDiscount; price: Priced }[];
  /** The price less the savings. */
  left: Priced;
}

const NO_TAX: TaxTerms & { line?: number } = { taxRate: 0, taxIncluded: false };

function stretchesOf({ stay, agreed, taxes, payers, discounts, waived, monthsBegun = Infinity }: Terms): Stretch[] {
  const whole = spanOfPeriod({ firstUnit: stay.firstUnit, units: Math.min(stay.units, monthsBegun) });
  const flatEnd = whole.from + (agreed.firstHours?.hours ?? 0);
  // An amount off stays with the time that it was spread over, so other time never shares a stretch with that.
  const breaks = discounts.flatMap(({ shares = [] }) => shares.flatMap(({ from, to }) => [from, to]));
  const edges = [flatEnd, ...breaks, ...stay.monthStarts.keys()];
  for (const layers of [agreed.rates, taxes, payers, waived]) for (const { from, to } of layers) edges.push(from, to);
  const starts = [...new Set([whole.from, ...edges.filter((edge) => edge >= flatEnd && edge < whole.to)])].sort(
    (a, b) => a - b,
  );

  const stretches: Stretch[] = [];
  let previous: string | undefined;
  for (const [index, from] of starts.entries()) {
    if (waived.some((span) => covers(span, from))) {
      previous = undefined;
      continue;
    }
    const to = starts[index + 1] ?? whole.to;
    const isFlat = from < flatEnd;
    const unitPrice = (isFlat ? agreed.firstHours?.price : valueAt(agreed.rates, from)) ?? 0;
    const folioId = valueAt(payers, from) ?? stay.id;
    const { taxRate, taxIncluded, line } = valueAt(taxes, from) ?? NO_TAX;
    const kind = [isFlat, unitPrice, folioId, taxRate, taxIncluded, line, stay.rateType === 'month' && from].join();
    const last = stretches.at(-1);
    if (last && kind === previous && !breaks.includes(from)) last.to = to;
    else stretches.push({ from, to, isFlat, unitPrice, folioId, taxRate, taxIncluded });
    previous = kind;
  }
  return stretches;
}

/** Rounded on the running total, so that the parts of a share add up to it. */
function partOfShare(share: Span & { amount: number }, span: Span): number {
  const kept = overlapOf(share, span);
  const upTo = (unit: number): number => scale(share.amount, unit - share.from, lengthOf(share));
  return lengthOf(kept) > 0 ? upTo(kept.to) - upTo(kept.from) : 0;
}

function savedOn(stretch: Stretch, total: number, { percent, folioId, shares = [] }: RoomDiscount): number {
  if (percent === undefined) return sumOf(shares, (share) => partOfShare(share, stretch));
  return (folioId ?? stretch.folioId) === stretch.folioId ? percentOf(total, percent) : 0;
}

/** The one place where a room is priced. */
export function runsOf(terms: Terms): Run[] {
  return stretchesOf(terms).map((stretch) => {
    // Field by field: without a JIT, spreading the stretch costs more than pricing it.
    const { from, to, isFlat, unitPrice, folioId, taxRate, taxIncluded } = stretch;
    const qty = isFlat ? 1 : lengthOf(stretch);
    const price = priceLine({ qty, unitPrice, taxRate, taxIncluded });
    const run: Run = {
      from,
      to,
      isFlat,
      unitPrice,
      folioId,
      taxRate,
      taxIncluded,
      qty,
      price,
      savings: [],
      left: price,
    };
    for (const discount of terms.discounts) {
      const saving = reductionOf(run.left, savedOn(stretch, price.total, discount), taxRate);
      if (saving.total > 0) run.savings.push({ discount, price: saving });
      run.left = minus(run.left, saving);
    }
    return run;
  });
}

/** As `runsOf`, with today's tax on a stay that has not been billed yet. */
export const quotedRuns = (books: Books, terms: Terms): Run[] => runsOf(withTax(terms, currentTax(books)));

/** After discounts, with tax. */
export const totalOfRuns = (runs: Run[]): number => sumOf(runs, ({ left }) => left.total);

/** Spreads an amount over runs, in proportion to what is left of each. */
export function sharesOf(amount: number, runs: Run[]): NonNullable<RoomDiscount['shares']> {
  const whole = totalOfRuns(runs);
  let reached = 0;
  return runs
    .map(({ from, to, isFlat, left }) => {
      const before = scale(amount, reached, whole);
      reached += left.total;
      return { from, to: isFlat ? from + 1 : to, amount: scale(amount, reached, whole) - before };
    })
    .filter((share) => share.amount > 0);
}

/** The folio of the company or agency that owes the room, or the latest part of it that any does. */
export const payerFolioOf = (terms: Terms): string | undefined =>
  stretchesOf({ ...terms, waived: [] }).findLast(({ folioId }) => folioId !== terms.stay.id)?.folioId;
