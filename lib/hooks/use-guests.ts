import { saveGuest } from '@/lib/actions/guests';
import { guestBalance, searchGuests, type GuestBalance } from '@/lib/domain/guests';
import type { Guest } from '@/lib/domain/records/lodging';
import { useHasFeature } from './use-access';
import { useAction } from './use-action';
import { useBooks, useSelected } from './use-books';

export const useGuest = (id: string | undefined): Guest | undefined => useSelected((books) => books.get('guests', id));

export const useGuestSearch = (query: string): Guest[] =>
  useBooks(['guest-search', query], (books) => searchGuests(books, query));

export const useGuestBalance = (id: string): GuestBalance =>
  useBooks(['guest-balance', id], (books) => guestBalance(books, id));

/** The fields that the guest-stay declaration needs, on a plan that has declarations. */
export function useRequiredGuestFields(): string[] {
  const settings = useSelected((books) => books.all('declarationSettings')[0]);
  return (useHasFeature('declarations') && settings?.requiredFields) || [];
}

export const useSaveGuest = () => useAction(saveGuest);
