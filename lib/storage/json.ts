import { hashText } from '@/lib/domain/text/hash';

/** Undefined for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** A JSON array with one item on each line, so that damage to one leaves the others readable. */
export function arrayOfLines(lines: string[]): string {
  return lines.length > 0 ? `[\n${lines.join(',\n')}\n]` : '[]';
}

/** 32-bit FNV-1a. It notices accidents, and is too slow in JavaScript for a whole table. */
export function checksum(text: string): number {
  const { imul } = Math;
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) hash = imul(hash ^ text.charCodeAt(index), 0x01000193);
  return hash >>> 0;
}

/** By the name that a wrapper gives its checksum. The second is several times as quick on long text. */
const SUMS = { sum: checksum, hash: hashText };

/** Wraps JSON text with its checksum. The result is JSON too. */
export function withChecksum(json: string, by: keyof typeof SUMS = 'sum'): string {
  return `{"${by}":${SUMS[by](json)},"data":${json}}`;
}

/** The value that `withChecksum` wrapped, or undefined if any of the text has changed. */
export function parseChecked(text: string): unknown {
  const head = /^\{"(sum|hash)":(-?\d+),"data":/.exec(text);
  if (!head || !text.endsWith('}')) return undefined;
  const json = text.slice(head[0].length, -1);
  return SUMS[head[1] as keyof typeof SUMS](json) === Number(head[2]) ? parseJson(json) : undefined;
}
