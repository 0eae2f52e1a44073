import { checksum } from '../json';

// A Bloom filter, kept as text of six bits a character and probed in place, so that opening decodes nothing.
// At these sizes it takes about one key in a million for one that it holds, which only costs a needless read.
const CHARACTERS_PER_KEY = 5;
const PROBES = 16;
const BITS = 6;
/** From "#" to "b" no character but the backslash needs an escape in JSON. */
const ZERO = 35;

type KeyHash = [start: number, stride: number];

export function hashKey(key: string): KeyHash {
  let stride = key.length;
  for (let index = 0; index < key.length; index++) {
    stride = Math.imul(stride ^ key.charCodeAt(index), 0x2c1b3c6d);
    stride ^= stride >>> 15;
  }
  return [checksum(key), stride | 1];
}

const bitOf = ([start, stride]: KeyHash, probe: number, characters: number): number =>
  ((start + Math.imul(probe, stride)) >>> 0) % (characters * BITS);

export function filterOf(keys: Set<string>): string {
  const cells = new Uint8Array(keys.size * CHARACTERS_PER_KEY + 1);
  for (const key of keys) {
    const hash = hashKey(key);
    for (let probe = 0; probe < PROBES; probe++) {
      const bit = bitOf(hash, probe, cells.length);
      const cell = Math.floor(bit / BITS);
      cells[cell] = (cells[cell] ?? 0) | (1 << (bit % BITS));
    }
  }
  return new TextDecoder().decode(cells.map((cell) => cell + ZERO));
}

export function mayHold(filter: string, hash: KeyHash): boolean {
  for (let probe = 0; probe < PROBES; probe++) {
    const bit = bitOf(hash, probe, filter.length);
    if (((filter.charCodeAt(Math.floor(bit / BITS)) - ZERO) & (1 << (bit % BITS))) === 0) return false;
  }
  return true;
}
