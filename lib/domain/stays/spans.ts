import type { Span } from '../records/fields';

/** A value for some of a stay's time. Of several that cover one unit, the last holds. */
export interface Layer<Value> extends Span {
  value: Value;
}

export const ALL_TIME: Span = { from: -Infinity, to: Infinity };

export const covers = ({ from, to }: Span, unit: number): boolean => from <= unit && unit < to;

export const lengthOf = ({ from, to }: Span): number => Math.max(0, to - from);

export const overlapOf = (a: Span, b: Span): Span => ({ from: Math.max(a.from, b.from), to: Math.min(a.to, b.to) });

export const valueAt = <Value>(layers: Layer<Value>[], unit: number): Value | undefined =>
  layers.findLast((layer) => covers(layer, unit))?.value;

/** Every value that holds for some unit from this one on. */
export function valuesFrom<Value>(layers: Layer<Value>[], first: number): (Value | undefined)[] {
  const turns = layers.flatMap(({ from, to }) => [from, to]).filter((unit) => unit > first && unit < Infinity);
  return [first, ...turns].map((unit) => valueAt(layers, unit));
}

export function without(spans: Span[], removed: Span[]): Span[] {
  function cut(left: Span[], gap: Span): Span[] {
    const kept: Span[] = [];
    for (const { from, to } of left) {
      kept.push({ from, to: Math.min(to, gap.from) }, { from: Math.max(from, gap.to), to });
    }
    return kept.filter(lengthOf);
  }
  return removed.reduce(
    cut,
    spans.map(({ from, to }) => ({ from, to })),
  );
}
