import { create } from 'zustand';

/** Who is at the desk. It is not persisted, so every launch asks for a PIN. */
export const useSignedInStaff = create<{ staffId: string | undefined }>()(() => ({ staffId: undefined }));

export const signOut = (): void => useSignedInStaff.setState({ staffId: undefined });
