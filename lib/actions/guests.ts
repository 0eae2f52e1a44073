import type { Guest } from '@/lib/domain/records/lodging';
import type { Unstamped } from '@/lib/domain/records/tables';
import { Refusal } from '@/lib/domain/refusal';
import type { Desk } from './desk';

export type GuestFields = Pick<Guest, 'fullName'> & Partial<Omit<Unstamped<'guests'>, 'id'>>;

/** Fields that are left out keep their values. */
export function saveGuest(desk: Desk, input: GuestFields & { id: string }): Guest {
  if (!input.fullName.trim()) throw new Refusal('input.required', { field: 'fullName' });
  return desk.put('guests', {
    idType: '',
    idNumber: '',
    nationality: '',
    ...desk.books.get('guests', input.id),
    ...input,
  });
}
