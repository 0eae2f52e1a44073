/** The largest amount, in minor units: 13 digits, so that sums of many stay exact. */
export const MAX_AMOUNT = 9_999_999_999_999;

// Quantities and percentages count to six decimals, as whole millionths.
const SCALE = 1_000_000;
const HUNDRED_PERCENT = 100 * SCALE;

const millionths = (value: number): number => Math.round(value * SCALE);

/** value × times ÷ over, rounded half up. Exact for whole numbers of any size. */
export function scale(value: number, times: number, over: number): number {
  const doubled = 2 * value * times + over;
  if (doubled <= Number.MAX_SAFE_INTEGER) return (doubled - (doubled % (2 * over))) / (2 * over);
  return Number((2n * BigInt(value) * BigInt(times) + BigInt(over)) / (2n * BigInt(over)));
}

export function percentOf(amount: number, percent: number): number {
  return scale(amount, millionths(percent), HUNDRED_PERCENT);
}

export interface TaxTerms {
  taxRate: number;
  taxIncluded: boolean;
}

export interface Priced {
  net: number;
  tax: number;
  total: number;
}

export function priceLine(line: TaxTerms & { qty: number; unitPrice: number }): Priced {
  const amount = scale(line.unitPrice, millionths(line.qty), SCALE);
  if (line.taxIncluded) {
    const net = scale(amount, HUNDRED_PERCENT, HUNDRED_PERCENT + millionths(line.taxRate));
    return { net, tax: amount - net, total: amount };
  }
  const tax = percentOf(amount, line.taxRate);
  return { net: amount, tax, total: amount + tax };
}

export const NO_PRICE: Priced = { net: 0, tax: 0, total: 0 };

export const plus = (a: Priced, b: Priced): Priced => ({
  net: a.net + b.net,
  tax: a.tax + b.tax,
  total: a.total + b.total,
});

export const minus = (a: Priced, b: Priced): Priced => ({
  net: a.net - b.net,
  tax: a.tax - b.tax,
  total: a.total - b.total,
});

/** What a saving, tax included, takes off a charge: never more than is left of its net or of its tax. */
export function reductionOf(left: Priced, saved: number, taxRate: number): Priced {
  if (saved >= left.total) return left;
  const usual = priceLine({ qty: 1, unitPrice: saved, taxRate, taxIncluded: true }).tax;
  const tax = Math.max(0, saved - left.net, Math.min(usual, left.tax));
  return { net: saved - tax, tax, total: saved };
}

/** Hands an amount out to each item in turn, up to what each can take. Those that get nothing are left out. */
export function handOut<Item>(amount: number, items: Item[], roomIn: (item: Item) => number): [Item, number][] {
  let remaining = amount;
  return items.flatMap((item): [Item, number][] => {
    const part = Math.min(remaining, roomIn(item));
    if (part <= 0) return [];
    remaining -= part;
    return [[item, part]];
  });
}

export function sumOf<Item>(items: Iterable<Item>, amountOf: (item: Item) => number): number {
  let sum = 0;
  for (const item of items) sum += amountOf(item);
  return sum;
}
