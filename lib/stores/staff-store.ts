import { create } from 'zustand';

interface SignedInStaff {
  /** Whom actions are done as. */
  staffId: string | undefined;
  /** A manager who was signed out for being idle. Their screens wait for them behind the PIN screen. */
  idleId?: string;
}

/** Who is at the desk. It is not persisted, so every launch asks for a PIN. */
export const useSignedInStaff = create<SignedInStaff>()(() => ({ staffId: undefined }));

/** Whom the screens are drawn for. */
export const screenOwner = ({ staffId, idleId }: SignedInStaff): string | undefined => staffId ?? idleId;

export const signInAs = (staffId: string): void => useSignedInStaff.setState({ staffId }, true);

export const signOut = (): void => useSignedInStaff.setState({ staffId: undefined }, true);

export const lockForIdleness = (): void =>
  useSignedInStaff.setState((before) => ({ staffId: undefined, idleId: screenOwner(before) }));

/** When the screen was last touched or typed on, by the device's clock. */
export const lastActivity = create<{ at: number }>()(() => ({ at: Date.now() }));

export const noteActivity = (): void => lastActivity.setState({ at: Date.now() });
