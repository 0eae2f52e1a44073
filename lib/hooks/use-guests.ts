import { saveGuest } from '@/lib/actions/guests';
import { readGuest } from '@/lib/domain/books/guests';
import type { Account } from '@/lib/domain/folio/account';
import { guestAccounts, guestBalance, type GuestBalance } from '@/lib/domain/guests/balance';
import { searchGuests } from '@/lib/domain/guests/search';
import type { Guest } from '@/lib/domain/records/lodging';
import { useHasFeature } from './use-access';
import { useAction } from './use-action';
import { useBooks, useSelected } from './use-books';
import { useStartOfToday } from './use-today';

export const useGuest = (id: string | undefined): Guest | undefined => useBooks(readGuest, id);

export const useGuestSearch = (query: string): Guest[] => useBooks(searchGuests, query);

export const useGuestBalance = (id: string): GuestBalance => useBooks(guestBalance, id, useStartOfToday());

export const useGuestAccounts = (id: string): Account[] => useBooks(guestAccounts, id, useStartOfToday());

/** The fields that the guest-stay declaration needs, on a plan that has declarations. */
export function useRequiredGuestFields(): string[] {
  const settings = useSelected((books) => books.all('declarationSettings')[0]);
  return (useHasFeature('declarations') && settings?.requiredFields) || [];
}

export const useSaveGuest = () => useAction(saveGuest);
