import { amountInCredit } from '@/lib/domain/folio/folio';
import { currentTax, propertyOf } from '@/lib/domain/books/property';
import type { PaymentMethod } from '@/lib/domain/records/ledger';
import type { Housekeeping, Stay } from '@/lib/domain/records/lodging';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { checkOutTerms } from '@/lib/domain/folio/check-out';
import { linesOfLastMove, moved, movedBack, wrongStatus, type PriceBasis } from '@/lib/domain/folio/moves';
import { checkRoomFree, isActive } from '@/lib/domain/stays/occupancy';
import { bookedPeriod, unitsOf } from '@/lib/domain/stays/pricing';
import { draftRepricing } from '@/lib/domain/folio/room-charges';
import { checkManager, type Desk } from './desk';
import { recordPayment, recordRefund, type PaymentInput } from './payments';
import { postChargeFrom, postVoid, type Posted } from './posting';

export interface StayRef {
  stayId: string;
}

/** Posts the difference between two lengths of a stay. `move` marks the lines as that state move's. */
export function postRepricing(desk: Desk, stay: Stay, units: { from: number; to: number }, move?: number): void {
  for (const draft of draftRepricing(stay, desk.account(stay.id).folio, units, currentTax(desk.books))) {
    postChargeFrom(desk, ['stays', stay.id], stay.id, { ...draft, move });
  }
}

/** Does nothing to a room that is in another state than `from`, or whose row was set aside. */
export function shiftHousekeeping(desk: Desk, roomId: string, from: Housekeeping, to: Housekeeping): void {
  const room = desk.books.get('rooms', roomId);
  if (room?.housekeeping === from) desk.put('rooms', { ...room, housekeeping: to });
}

export function checkRoomUsable(desk: Desk, stay: Stay): void {
  if (stay.status === 'checked_in' && desk.books.get('rooms', stay.roomId)?.housekeeping === 'out_of_order') {
    throw new Refusal('stays.refused.outOfOrder');
  }
  checkRoomFree(desk.books, stay, desk.now);
}

export function checkIn(desk: Desk, { stayId }: StayRef): Posted {
  const stay = desk.put('stays', moved(desk.need('stays', stayId), 'checked_in', desk.now));
  checkRoomUsable(desk, stay);
  const booked = unitsOf(stay.rateType, bookedPeriod(stay), propertyOf(desk.books).timeZone);
  postRepricing(desk, stay, { from: 0, to: booked }, stay.moves);
  return { account: desk.account(stayId) };
}

type Money = Pick<PaymentInput, 'amount' | 'method' | 'overpayment'>;

export interface CheckOutInput extends StayRef {
  /** Needed when the guest stayed longer than booked. */
  basis?: PriceBasis;
  /** The balance that the desk was shown, before any payment or refund made here. */
  shownBalance: number;
  payment?: Money;
  refund?: Money;
}

export function checkOut(desk: Desk, { stayId, basis, shownBalance, payment, refund }: CheckOutInput): Posted {
  const before = desk.need('stays', stayId);
  const stay = moved(before, 'checked_out', desk.now);
  const terms = checkOutTerms(desk.books, before, desk.now);
  const chosen = basis ?? terms.suggested;
  if (!chosen) throw new Refusal('checkOut.refused.chooseBasis', { field: 'basis' });
  const { units, account } = terms[chosen];
  if (account.folio.balance !== shownBalance) throw new Refusal('checkOut.refused.billChanged');

  desk.put('stays', stay);
  shiftHousekeeping(desk, stay.roomId, 'clean', 'dirty');
  if (terms.differs) postRepricing(desk, stay, { from: terms.booked.units, to: units }, stay.moves);
  const line = { id: desk.newId(), folioId: stayId };
  if (payment) return recordPayment(desk, { ...payment, ...line });
  if (refund) return recordRefund(desk, { ...refund, ...line });
  return { account: desk.account(stayId) };
}

export interface CancelInput extends StayRef {
  status: 'cancelled' | 'no_show';
  /** What becomes of the money held: `keep` is a fee, and the rest goes back. Left out, it is decided later. */
  settle?: { keep: number; method: PaymentMethod };
}

export function cancelStay(desk: Desk, { stayId, status, settle }: CancelInput): Posted {
  const stay = desk.put('stays', moved(desk.need('stays', stayId), status, desk.now));
  if (!settle) return { account: desk.account(stayId) };

  const { keep, method } = settle;
  const held = amountInCredit(desk.account(stayId).folio);
  if (keep < 0 || keep > held) throw new Refusal('stays.refused.keepTooLarge', { field: 'amount', amount: held });
  if (keep > 0) {
    const fee = { kind: 'fee', label: status, description: '', qty: 1, unitPrice: keep, move: stay.moves } as const;
    postChargeFrom(desk, ['stays', stayId], stayId, { ...fee, ...currentTax(desk.books), taxIncluded: true });
  }
  if (keep === held) return { account: desk.account(stayId) };
  return recordRefund(desk, { id: desk.newId(), folioId: stayId, amount: held - keep, method });
}

/** Takes back the stay's last state move and voids what it posted. Money that changed hands stays recorded. */
export function undoMove(desk: Desk, { stayId, status }: StayRef & Pick<Stay, 'status'>): Posted {
  checkManager(desk);
  const before = desk.need('stays', stayId);
  // Naming the move keeps a second tap from undoing the one before it.
  if (before.status !== status) throw wrongStatus(before);
  const stay = desk.put('stays', movedBack(before));
  if (!isActive(before) && desk.books.get('rooms', stay.roomId)?.archived) throw new Refusal('stays.refused.archived');
  checkRoomFree(desk.books, stay, desk.now);
  if (before.status === 'checked_out') shiftHousekeeping(desk, stay.roomId, 'dirty', 'clean');
  for (const { id } of linesOfLastMove(before, desk.account(stayId).folio)) {
    postVoid(desk, stayId, id, '', ['stays', stayId]);
  }
  return { account: desk.account(stayId) };
}
