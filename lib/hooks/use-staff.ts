import { useEffect } from 'react';
import { saveStaff, signIn, type DeviceSecrets, type SavedProfile, type StaffInput } from '@/lib/actions/staff';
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
} from '@/lib/domain/staff/profiles';
import { limitTries, useNewRecoveryCode, useRememberedManagers } from '@/lib/stores/pin-store';
import { signOut, useSignedInStaff } from '@/lib/stores/staff-store';
import { useAction } from './use-action';
import { useBooks, useSelected } from './use-books';
import { useStore } from './use-store';

export const useStaffList = (): Staff[] => useBooks(sortedStaff);

export const useUsesPins = (): boolean => useSelected(usesPins);

/** Undefined while nobody is signed in. */
export function useCurrentProfile(): Staff | undefined {
  const { staffId } = useSignedInStaff();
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
      const { staffId } = useSignedInStaff.getState();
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

function admit({ profile, recoveryCode }: SavedProfile, signsIn: boolean): void {
  if (recoveryCode) useNewRecoveryCode.setState({ issued: { name: profile.name, code: recoveryCode } });
  if (signsIn) useSignedInStaff.setState({ staffId: profile.id });
}

/** The first manager is signed in at once. */
export function useSaveStaff(): (input: StaffInput) => Promise<void> {
  const { run } = useAction(saveStaff);
  const isFirst = useCurrentProfile() === undefined;
  return async (input) => admit(await run({ ...input, ...deviceSecrets() }), isFirst && input.active);
}

export function useSignIn(): (profile: Staff, proof: Proof) => Promise<void> {
  const { run } = useAction(signIn);
  return async (profile, proof) => {
    const attempt = (): Promise<SavedProfile> => run({ staffId: profile.id, proof, ...deviceSecrets() });
    admit(await limitTries(hashFor(profile, proof), fieldOf(proof), attempt), true);
  };
}
