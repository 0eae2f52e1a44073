import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { hex } from '@scure/base';
import { plainCode } from '../text/codes';
import type { Staff } from '../records/staff';
import { Refusal } from '../refusals/refusal';

// Few, because a phone runs this without a JIT while a guest waits. Another count needs another scheme name.
const ROUNDS = 1000;
const SCHEME = 'p1';

export const PIN_DIGITS = { min: 4, max: 8 };

const FREE_TRIES = 4;
const FIRST_WAIT_MS = 30_000;
const LONGEST_WAIT_MS = 15 * 60_000;

export function isPin(typed: string): boolean {
  const digits = typed.normalize('NFKC').replace(/\s/g, '');
  return /^\d+$/.test(digits) && digits.length >= PIN_DIGITS.min && digits.length <= PIN_DIGITS.max;
}

export function hashSecret(secret: string, salt: string): string {
  return [SCHEME, salt, hex.encode(pbkdf2(sha256, plainCode(secret), salt, { c: ROUNDS }))].join('$');
}

export const matchesHash = (typed: string, hash: string): boolean =>
  hashSecret(typed, hash.split('$')[1] ?? '') === hash;

export const isReadableHash = (hash: string): boolean => new RegExp(`^${SCHEME}\\$[^$]+\\$[0-9a-f]{64}$`).test(hash);

/** What someone types to show who they are. A recovery code comes with the PIN that it sets. */
export type Proof = { pin: string } | { code: string; newPin: string };

export const fieldOf = (proof: Proof): 'code' | 'pin' => ('code' in proof ? 'code' : 'pin');

export const hashFor = (profile: Staff, proof: Proof): string =>
  'code' in proof ? (profile.recoveryHash ?? '') : profile.pinHash;

/** A refusal that counts as a wrong try. */
export class WrongSecret extends Refusal {}

export function checkProof(profile: Staff, proof: Proof): void {
  const field = fieldOf(proof);
  const typed = 'code' in proof ? proof.code : proof.pin;
  if (!matchesHash(typed, hashFor(profile, proof))) throw new WrongSecret(`staff.refused.wrong.${field}`, { field });
}

/** How long the next try must wait, in milliseconds. */
export function waitAfter(wrongTries: number): number {
  return wrongTries <= FREE_TRIES ? 0 : Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** (wrongTries - FREE_TRIES - 1));
}
