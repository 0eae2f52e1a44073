import { useDeferredValue } from 'react';
import { mergeGuests, saveChosenGuest, saveGuest } from '@/lib/actions/guests';
import { readGuest } from '@/lib/domain/books/guests';
import { requiredFields, type DeclarationField } from '@/lib/domain/declarations/declarations';
import type { Account } from '@/lib/domain/folio/account';
import { guestAccounts, guestBalance, writtenOffFor, type GuestBalance } from '@/lib/domain/guests/balance';
import type { FoundGuests } from '@/lib/domain/guests/directory';
import { guestsLike, searchGuests, type SearchScope } from '@/lib/domain/guests/search';
import type { Guest } from '@/lib/domain/records/lodging';
import { discardUnused } from '@/lib/storage/pictures';
import { useTier } from './use-access';
import { useAction } from './use-action';
import { useBooks } from './use-books';
import { useStore } from './use-store';
import { useStartOfToday } from './use-today';

export const useGuest = (id: string | undefined): Guest | undefined => useBooks(readGuest, id);

/** The last result stays until the next has been read, so typing waits for nothing. */
export const useGuestSearch = (query: string, { limit, exceptId }: SearchScope): FoundGuests =>
  useBooks(searchGuests, useDeferredValue(query), { limit: useDeferredValue(limit), exceptId });

export const useGuestBalance = (id: string): GuestBalance => useBooks(guestBalance, id, useStartOfToday());

export const useGuestAccounts = (id: string): Account[] => useBooks(guestAccounts, id, useStartOfToday());

/** The fields that the guest-stay declaration needs, on a plan that has declarations. */
export const useRequiredGuestFields = (): DeclarationField[] => useBooks(requiredFields, useTier());

export const useWrittenOff = (id: string): number => useBooks(writtenOffFor, id, useStartOfToday());

export function useGuestsLike(): (typed: Parameters<typeof guestsLike>[1]) => Promise<Guest[]> {
  const store = useStore();
  return (typed) => store.read((books) => guestsLike(books, typed));
}

export function useMergeGuests(): (kept: Guest, other: Guest) => Promise<void> {
  const store = useStore();
  const { run } = useAction(mergeGuests);
  return async (kept, other) => {
    await run({ keptId: kept.id, otherId: other.id });
    await discardUnused(store, [other.docImageUri]);
  };
}

export const useSaveGuest = () => useAction(saveGuest);
export const useSaveChosenGuest = () => useAction(saveChosenGuest);
