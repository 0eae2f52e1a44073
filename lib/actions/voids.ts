import { checkVoid, lineOf } from '@/lib/domain/folio/payment-rules';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { checkApproved, type Desk } from './desk';
import { postVoid, type Posted } from './posting';

/** How long a line's author can undo it. After that, voiding it takes a manager. */
export const UNDO_WINDOW_MS = 10_000;

// The toast appears a moment after the line is stamped, and a tap takes a moment to arrive.
const UNDO_GRACE_MS = 2_000;

interface LineRef {
  folioId: string;
  lineId: string;
}

function strikeOut(desk: Desk, { folioId, lineId }: LineRef, reason: string): Posted {
  const { folio } = desk.account(folioId);
  checkVoid(folio, lineOf(folio, lineId));
  postVoid(desk, folioId, lineId, reason);
  return { account: desk.account(folioId) };
}

export function voidLine(desk: Desk, input: LineRef & { reason: string }): Posted {
  checkApproved(desk);
  if (!input.reason.trim()) throw new Refusal('folio.refused.reasonNeeded', { field: 'reason' });
  return strikeOut(desk, input, input.reason);
}

export function undoLine(desk: Desk, input: LineRef): Posted {
  const { record } = lineOf(desk.account(input.folioId).folio, input.lineId);
  const age = Date.parse(desk.now) - Date.parse(record.updatedAt);
  const isJustMade = record.staffId === desk.staffId && age >= 0 && age <= UNDO_WINDOW_MS + UNDO_GRACE_MS;
  if (!isJustMade) checkApproved(desk);
  return strikeOut(desk, input, '');
}
