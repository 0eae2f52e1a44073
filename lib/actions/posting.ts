import { v5 as uuidFromName } from 'uuid';
import type { Account } from '@/lib/domain/folio/account';
import type { ChargeDraft } from '@/lib/domain/folio/discounts';
import type { Charge, Payment } from '@/lib/domain/records/ledger';
import { checkLineSize } from '@/lib/domain/stays/pricing';
import type { Desk } from './desk';

/** What a saved action leaves: the folio as it now stands, and the line to undo or to print a receipt for. */
export interface Posted {
  account: Account;
  lineId?: string;
}

const ID_NAMESPACE = '5d0f6a0e-8b1c-4c57-9a44-2f6f1f0c7b31';

/**
 * The id of a charge that follows from an event, such as a check-in. Two devices that each record
 * the event give its charge the same id, so that syncing leaves one.
 */
export function eventChargeId(desk: Desk, ...event: (string | number | undefined)[]): string {
  const id = uuidFromName(JSON.stringify(event), ID_NAMESPACE);
  return desk.books.get('charges', id) ? eventChargeId(desk, id) : id;
}

export function postCharge(desk: Desk, folioId: string, draft: ChargeDraft, id = desk.newId()): Charge {
  checkLineSize(draft);
  return desk.put('charges', { ...draft, id, stayId: folioId, date: desk.now, staffId: desk.staffId });
}

type PaymentDraft = Pick<Payment, 'kind' | 'method' | 'amount'> & Partial<Pick<Payment, 'id' | 'at' | 'note'>>;

export function postPayment(desk: Desk, folioId: string, draft: PaymentDraft): Payment {
  const { id = desk.newId(), at = desk.now } = draft;
  return desk.put('payments', { ...draft, id, at, stayId: folioId, staffId: desk.staffId });
}

export function postVoid(desk: Desk, folioId: string, targetId: string, reason: string): void {
  desk.put('voids', { id: desk.newId(), stayId: folioId, targetId, reason, at: desk.now, staffId: desk.staffId });
}

/** A form names its line when it opens, so that however often save is pressed, the line is posted once. */
export interface LineInput {
  id: string;
  folioId: string;
}

export function postOnce(desk: Desk, { id, folioId }: LineInput, post: (account: Account) => void): Posted {
  const account = desk.account(folioId);
  if (!account.folio.lines.some((line) => line.id === id)) post(account);
  return { account: desk.account(folioId), lineId: id };
}
