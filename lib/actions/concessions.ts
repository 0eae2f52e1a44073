import { expectedTotal } from '@/lib/domain/folio/account';
import { takenOff } from '@/lib/domain/folio/discounts';
import { payerFoliosOf } from '@/lib/domain/folio/ledger';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { isManager } from '@/lib/domain/staff/roles';
import { checkApproved, type Desk } from './desk';

export function checkReason(reason: string | undefined): void {
  if (!reason?.trim()) throw new Refusal('folio.refused.reasonNeeded', { field: 'reason' });
}

/** Desk staff say why. A manager need not. */
export function checkStaffReason({ books, staffId }: Desk, reason: string | undefined): void {
  if (!isManager(books, staffId)) checkReason(reason);
}

/** All that has come off a bill counts together, so that small steps don't add up to a free room. */
export function checkQuarter(desk: Desk, folioId: string): void {
  const { full, off } = takenOff(desk.books, desk.account(folioId));
  if (off * 4 > full) checkApproved(desk, 'folio.refused.overQuarter', { amount: Math.floor(full / 4) });
}

/** Does work that may lower a bill, within what desk staff may do. */
export function asConcession<Result>(
  desk: Desk,
  folioId: string,
  reason: string | undefined,
  work: () => Result,
): Result {
  if (isManager(desk.books, desk.staffId)) return work();
  const totalOf = (id: string): number => expectedTotal(desk.books, desk.account(id));
  const before = [folioId, ...payerFoliosOf(desk.books, folioId).map(({ id }) => id)].map((id) => ({
    id,
    total: totalOf(id),
  }));
  const result = work();
  for (const { id } of before.filter(({ id, total }) => totalOf(id) < total)) {
    checkReason(reason);
    checkQuarter(desk, id);
  }
  return result;
}
