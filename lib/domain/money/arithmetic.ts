/** The largest amount, in minor units: 13 digits, so that sums of many stay exact. */
export const MAX_AMOUNT = 9_999_999_999_999;

// Quantities and percentages count to six decimals, as whole millionths.
const SCALE = 1_000_000;
const HUNDRED_PERCENT = 100 * SCALE;

const millionths = (value: number): number => Math.round(value * SCALE);

/** value × times ÷ over, rounded half up. Exact for whole numbers of any size. */
function scale(value: number, times: number, over: number): number {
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

export function sumOf<Item>(items: Iterable<Item>, amountOf: (item: Item) => number): number {
  let sum = 0;
  for (const item of items) sum += amountOf(item);
  return sum;
}
