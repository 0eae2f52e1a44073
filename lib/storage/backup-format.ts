import { Refusal } from '@/lib/domain/refusals/refusal';
import { checksum } from './json';

export const BACKUP_VERSION = 1;
export const BACKUP_LIMIT_GB = 2;
export const BACKUP_LIMIT_BYTES = BACKUP_LIMIT_GB * 1e9;

/** How much of the file is read or written at a time. */
export const SLICE_BYTES = 500_000;

/** Far deeper than any record, and far less than a stack holds. */
const MAX_DEPTH = 32;

/** MurmurHash3's finaliser, so that two changes do not cancel out in a sum. */
function scramble(hash: number): number {
  const once = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  const twice = Math.imul(once ^ (once >>> 13), 0xc2b2ae35);
  return twice ^ (twice >>> 16);
}

function hashOf(name: string, value: unknown, depth: number): number {
  let hash = 0;
  if (typeof value === 'string') hash = checksum(value);
  else if (typeof value !== 'object' || value === null) hash = ~checksum(String(value));
  else {
    if (depth > MAX_DEPTH) throw new Refusal('data.restore.tooDeep');
    for (const key in value) {
      const member = (value as Record<string, unknown>)[key];
      if (member !== undefined) hash = (hash + hashOf(key, member, depth + 1)) | 0;
    }
  }
  return scramble(scramble(hash) ^ checksum(name));
}

/**
 * Sums a hash of every field, row and picture. It is taken from values and not from text, so that indentation, line
 * ends, escapes and the order of keys change nothing. It notices accidents, and is no signature.
 */
export class BackupChecksum {
  private sum = 0;

  /** `name` is the field, or the list that the value is in. Refuses a value that is nested too deeply. */
  add(name: string, value: unknown): void {
    this.sum = (this.sum + hashOf(name, value, 0)) | 0;
  }

  toString(): string {
    return (this.sum >>> 0).toString(16).padStart(8, '0');
  }
}
