import { useEffect } from 'react';
import {
  adoptRecoveryCode,
  findApprover,
  saveStaff,
  signIn,
  type DeviceSecrets,
  type SavedProfile,
  type StaffInput,
} from '@/lib/actions/staff';
import { randomBytes } from '@/lib/device/random';
import type { Books } from '@/lib/domain/books/books';
import { newCode } from '@/lib/domain/text/codes';
import { fieldOf, hashFor, type Proof } from '@/lib/domain/staff/pins';
import type { Staff } from '@/lib/domain/records/staff';
import { usesPins } from '@/lib/domain/staff/roles';
import {
  isUnclaimed,
  lacksManager,
  managersToRemember,
  signInProfiles,
  sortedStaff,
  workingManagers,
} from '@/lib/domain/staff/profiles';
import { limitTries, useNewRecoveryCode, useRememberedManagers, type IssuedCode } from '@/lib/stores/pin-store';
import { screenOwner, signInAs, signOut, useSignedInStaff } from '@/lib/stores/staff-store';
import { useAction, type BoundAction } from './use-action';
import { useBooks, useSelected } from './use-books';
import { useStore } from './use-store';

export const useStaffList = (): Staff[] => useBooks(sortedStaff);

export const useUsesPins = (): boolean => useSelected(usesPins);

/** Whom the screens are drawn for. Undefined once they have signed out. */
export function useCurrentProfile(): Staff | undefined {
  const staffId = useSignedInStaff(screenOwner);
  const profile = useSelected((books) => books.get('staff', staffId));
  return profile?.active ? profile : undefined;
}

interface SignInChoices {
  profiles: Staff[];
  lacksManager: boolean;
  isUnclaimed: boolean;
}

const readSignInChoices = (books: Books, managers: Staff[]): SignInChoices => ({
  profiles: signInProfiles(books, managers),
  lacksManager: lacksManager(books),
  isUnclaimed: isUnclaimed(books, managers),
});

export const useSignInChoices = (): SignInChoices => useBooks(readSignInChoices, useRememberedManagers().managers);

/** Follows the profiles through edits, syncs and restores: signs out one that is gone, and remembers the managers. */
export function useStaffWatch(): void {
  const store = useStore();
  useEffect(() => {
    const follow = (): void => {
      const staffId = screenOwner(useSignedInStaff.getState());
      if (staffId && !store.books.get('staff', staffId)?.active) signOut();
      const known = useRememberedManagers.getState().managers;
      const managers = managersToRemember(store.books, known);
      if (JSON.stringify(managers) !== JSON.stringify(known)) useRememberedManagers.setState({ managers });
    };
    follow();
    return store.subscribe(follow);
  }, [store]);
}

const deviceSecrets = (): DeviceSecrets => ({
  spareCode: newCode(randomBytes),
  remembered: useRememberedManagers.getState().managers,
});

const AT_THE_GATE = { trustsClock: true };

function admit({ profile, recoveryCode }: SavedProfile, signsIn: boolean): void {
  const { id: staffId, name } = profile;
  if (signsIn) signInAs(staffId);
  if (recoveryCode) useNewRecoveryCode.setState({ issued: { staffId, name, code: recoveryCode } });
}

/** The first manager is signed in at once. */
export function useSaveStaff(): (input: StaffInput) => Promise<void> {
  const { run } = useAction(saveStaff, AT_THE_GATE);
  const isFirst = useCurrentProfile() === undefined;
  return async (input) => admit(await run({ ...input, ...deviceSecrets() }), isFirst && input.active);
}

export function useSignIn(): (profile: Staff, proof: Proof) => Promise<void> {
  const { run } = useAction(signIn, AT_THE_GATE);
  return async (profile, proof) => {
    const attempt = (): Promise<SavedProfile> => run({ staffId: profile.id, proof, ...deviceSecrets() });
    admit(await limitTries(hashFor(profile, proof), fieldOf(proof), attempt), true);
  };
}

export const useAdoptRecoveryCode = (): BoundAction<IssuedCode, void> => useAction(adoptRecoveryCode, AT_THE_GATE);

/** Gives the manager who has a PIN, without signing them in. A wrong try is one at all the managers' PINs together. */
export function useFindApprover(): (pin: string) => Promise<string> {
  const store = useStore();
  return (pin) => {
    const hashes = workingManagers(store.books).map(({ pinHash }) => pinHash);
    return limitTries(hashes.sort().join(), 'pin', async () => findApprover(store, pin));
  };
}

export const useStaffName = (id: string | undefined): string | undefined =>
  useSelected((books) => books.get('staff', id)?.name);
