import type { Books } from '../books/books';
import { Refusal } from '../refusals/refusal';

/** A refusal that a manager's PIN would lift, on the spot. */
export class ManagerNeeded extends Refusal {}

export const usesPins = (books: Books): boolean => books.all('staff').some(({ active }) => active);

/** Without staff profiles the owner is the manager. With them, only a manager's PIN makes one, on any plan. */
export function isManager(books: Books, staffId: string | undefined): boolean {
  const staff = books.get('staff', staffId);
  return staff?.active ? staff.role === 'manager' : !usesPins(books);
}
