import type { Tone } from '@/lib/theme/colors';

const TONES = { exact: 'green', over: 'amber', short: 'red' } satisfies Record<string, Tone>;

export function cashDifference(
  counted: number,
  expected: number,
): { kind: keyof typeof TONES; size: number; tone: Tone } {
  const kind = counted === expected ? 'exact' : counted > expected ? 'over' : 'short';
  return { kind, size: Math.abs(counted - expected), tone: TONES[kind] };
}
