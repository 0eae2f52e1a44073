import {
  PIN_DIGITS,
  WrongSecret,
  checkProof,
  hashSecret,
  isPin,
  matchesHash,
  type Proof,
} from '@/lib/domain/staff/pins';
import { checkFeature } from '@/lib/domain/plans/plans';
import type { Staff } from '@/lib/domain/records/staff';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { usesPins } from '@/lib/domain/staff/roles';
import {
  isActiveManager,
  isUnclaimed,
  lacksManager,
  signInProfiles,
  workingManagers,
} from '@/lib/domain/staff/profiles';
import { tidyLine } from '@/lib/domain/text/text';
import { checkManager, type Desk } from './desk';

export interface StaffInput extends Pick<Staff, 'id' | 'name' | 'role' | 'active'> {
  /** Left out, the profile keeps its PIN. */
  newPin?: string;
}

/** What the device brings to a change of profiles. */
export interface DeviceSecrets {
  /** A random code, for if the profile needs a new one. */
  spareCode: string;
  /** The managers that this device last knew. */
  remembered: Staff[];
}

export interface SavedProfile {
  profile: Staff;
  /** To show now or never: only its hash is kept. An earlier code holds until `adoptRecoveryCode`. */
  recoveryCode?: string;
}

/** A manager gets a new recovery code on becoming one, and with every new PIN. */
function putProfile(desk: Desk, input: StaffInput, spareCode: string, before: Staff | undefined): SavedProfile {
  const { id, role, active, newPin } = input;
  const name = tidyLine(input.name);
  if (!name) throw new Refusal('input.required', { field: 'name' });
  const pinHash = newPin === undefined ? before?.pinHash : isPin(newPin) && hashSecret(newPin, desk.newId());
  if (!pinHash) throw new Refusal('staff.refused.pinDigits', { field: 'newPin', values: PIN_DIGITS });
  const keptHash = isActiveManager(input) ? before?.recoveryHash : undefined;
  const recoveryCode = isActiveManager(input) && (!keptHash || newPin !== undefined) ? spareCode : undefined;
  const recoveryHash = keptHash || (recoveryCode && hashSecret(recoveryCode, desk.newId()));
  return { profile: desk.put('staff', { id, name, role, active, pinHash, recoveryHash }), recoveryCode };
}

export function saveStaff(desk: Desk, { spareCode, remembered, ...input }: StaffInput & DeviceSecrets): SavedProfile {
  const { books } = desk;
  const before = books.get('staff', input.id);
  // The way back in for an owner must depend on neither a manager nor a plan.
  if (!isUnclaimed(books, remembered)) {
    checkManager(desk);
    if (input.active && !before?.active) checkFeature(desk.tier, 'staff');
  }
  const others = books.all('staff').filter(({ id, active }) => active && id !== input.id);
  if (!isActiveManager(input) && (lacksManager(books) || !others.some(isActiveManager))) {
    if (isActiveManager(before)) throw new Refusal('staff.refused.lastManager');
    if (input.active || usesPins(books)) throw new Refusal('staff.refused.managerFirst');
  }
  if (input.active && others.some(({ name }) => name.toLowerCase() === tidyLine(input.name).toLowerCase())) {
    throw new Refusal('staff.refused.nameTaken', { field: 'name' });
  }
  return putProfile(desk, input, spareCode, before);
}

interface SignInInput {
  staffId: string;
  proof: Proof;
}

/** Checks a PIN, or a recovery code that comes with a new PIN. A manager whom the books have lost is put back. */
export function signIn(
  desk: Desk,
  { staffId, proof, spareCode, remembered }: SignInInput & DeviceSecrets,
): SavedProfile {
  const profile = signInProfiles(desk.books, remembered).find(({ id }) => id === staffId);
  if (!profile) throw new Refusal('common.refused.notFound');
  checkProof(profile, proof);
  if ('code' in proof) return putProfile(desk, { ...profile, newPin: proof.newPin }, spareCode, profile);
  return profile === desk.books.get('staff', staffId) ? { profile } : putProfile(desk, profile, spareCode, profile);
}

/** Puts a new recovery code in place of the old one, once it has been written down. */
export function adoptRecoveryCode(desk: Desk, { staffId, code }: { staffId: string; code: string }): void {
  checkManager(desk);
  const profile = desk.need('staff', staffId);
  if (isActiveManager(profile)) desk.put('staff', { ...profile, recoveryHash: hashSecret(code, desk.newId()) });
}

/** The id of the active manager who has this PIN. */
export function findApprover({ books }: Pick<Desk, 'books'>, pin: string): string {
  const manager = workingManagers(books).find(({ pinHash }) => matchesHash(pin, pinHash));
  if (!manager) throw new WrongSecret('staff.approval.wrong', { field: 'pin' });
  return manager.id;
}
