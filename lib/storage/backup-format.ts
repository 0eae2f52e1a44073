import { Refusal } from '@/lib/domain/refusals/refusal';
import { checksum } from './json';

export const BACKUP_LIMIT_GB = 2;
export const BACKUP_LIMIT_BYTES = BACKUP_LIMIT_GB * 1e9;

/** How much of the file is read or written at a time. */
export const SLICE_BYTES = 500_000;

/** Far deeper than any record, and far less than a stack holds. */
const MAX_DEPTH = 32;

const { imul } = Math;

/** Mixed as MurmurHash3 ends, so that two changes do not cancel out in a sum. */
function mix(name: number, value: number): number {
  const once = imul(value ^ (value >>> 16), 0x85ebca6b) ^ name;
  const twice = imul(once ^ (once >>> 13), 0xc2b2ae35);
  return twice ^ (twice >>> 16);
}

/**
 * Sums a hash of every field, row and picture. It is taken from values and not from text, so that indentation, line
 * ends, escapes and the order of keys change nothing. It notices accidents, and is no signature.
 */
export class BackupChecksum {
  private sum = 0;
  /** Every row repeats its keys, and many of the values of the row before. */
  private seen = new Map<string, { nameHash: number; value?: unknown; hash: number }>();

  private hashOf(name: string, value: unknown, depth: number): number {
    let last = this.seen.get(name);
    if (!last) this.seen.set(name, (last = { nameHash: checksum(name), hash: 0 }));
    if (typeof value !== 'object' || value === null) {
      if (value === last.value) return last.hash;
      last.value = value;
      return (last.hash = mix(last.nameHash, typeof value === 'string' ? checksum(value) : ~checksum(String(value))));
    }
    if (depth > MAX_DEPTH) throw new Refusal('data.restore.tooDeep');
    let sum = 0;
    for (const key in value) {
      const member = (value as Record<string, unknown>)[key];
      if (member !== undefined) sum = (sum + this.hashOf(key, member, depth + 1)) | 0;
    }
    return mix(last.nameHash, sum);
  }

  /** `name` is the field, or the list that the value is in. Refuses a value that is nested too deeply. */
  add(name: string, value: unknown): void {
    this.sum = (this.sum + this.hashOf(name, value, 0)) | 0;
  }

  toString(): string {
    return (this.sum >>> 0).toString(16).padStart(8, '0');
  }
}
