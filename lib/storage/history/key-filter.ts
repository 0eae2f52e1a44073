import { checksum } from '../json';

// A Bloom filter, kept as text of six bits a character and probed in place, so that opening decodes nothing.
// At these sizes it takes about one key in a million for one that it holds, which only costs a needless read.
const CHARACTERS_PER_KEY = 5;
const PROBES = 16;
const BITS = 6;
/** From "#" to "b" no character but the backslash needs an escape in JSON. */
const ZERO = 35;

/** A key's bits are at its start and at each stride after it. */
interface KeyHash {
  start: number;
  stride: number;
}

const { imul } = Math;

export function hashKey(key: string): KeyHash {
  let stride = key.length;
  for (let index = 0; index < key.length; index++) {
    stride = imul(stride ^ key.charCodeAt(index), 0x2c1b3c6d);
    stride ^= stride >>> 15;
  }
  return { start: checksum(key), stride: stride | 1 };
}

const bitOf = (start: number, stride: number, probe: number, bits: number): number =>
  ((start + probe * stride) >>> 0) % bits;

export function filterOf(keys: Set<string>): string {
  const cells = new Uint8Array(keys.size * CHARACTERS_PER_KEY + 1);
  const bits = cells.length * BITS;
  for (const key of keys) {
    const { start, stride } = hashKey(key);
    for (let probe = 0; probe < PROBES; probe++) {
      const bit = bitOf(start, stride, probe, bits);
      const cell = (bit / BITS) | 0;
      cells[cell] = (cells[cell] ?? 0) | (1 << (bit % BITS));
    }
  }
  return new TextDecoder().decode(cells.map((cell) => cell + ZERO));
}

export function mayHold(filter: string, { start, stride }: KeyHash): boolean {
  const bits = filter.length * BITS;
  for (let probe = 0; probe < PROBES; probe++) {
    const bit = bitOf(start, stride, probe, bits);
    if (((filter.charCodeAt((bit / BITS) | 0) - ZERO) & (1 << (bit % BITS))) === 0) return false;
  }
  return true;
}
