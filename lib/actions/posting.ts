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

/** The stay or the rental whose change posts a line. */
type Source = [table: 'stays' | 'bikeRentals', id: string];

function unusedId(desk: Desk, name: string): string {
  const id = uuidFromName(name, ID_NAMESPACE);
  return (desk.books.get('charges', id) ?? desk.books.get('voids', id)) ? unusedId(desk, id) : id;
}

/**
 * Lists a new line on its source. Two devices that make the same change give the line the same id, so syncing leaves
 * one. Where their changes differ, only the lines of the version that is kept count.
 */
function listLine(desk: Desk, [table, sourceId]: Source, content: unknown): { id: string; sourceId: string } {
  const { lineIds = [], ...source } = desk.need(table, sourceId);
  const id = unusedId(desk, JSON.stringify([sourceId, lineIds, content]));
  desk.put(table, { ...source, lineIds: [...lineIds, id] });
  return { id, sourceId };
}

export function postCharge(desk: Desk, folioId: string, draft: ChargeDraft, id = desk.newId()): Charge {
  checkLineSize(draft);
  return desk.put('charges', { ...draft, id, stayId: folioId, date: desk.now, staffId: desk.staffId });
}

export function postChargeFrom(desk: Desk, source: Source, folioId: string, draft: ChargeDraft): void {
  const { id, sourceId } = listLine(desk, source, { ...draft, folioId, description: undefined });
  postCharge(desk, folioId, { ...draft, sourceId }, id);
}

type PaymentDraft = Pick<Payment, 'kind' | 'method' | 'amount'> & Partial<Pick<Payment, 'id' | 'at' | 'note'>>;

export function postPayment(desk: Desk, folioId: string, draft: PaymentDraft): Payment {
  const { id = desk.newId(), at = desk.now } = draft;
  return desk.put('payments', { ...draft, id, at, stayId: folioId, staffId: desk.staffId });
}

export function postVoid(desk: Desk, folioId: string, targetId: string, reason: string, source?: Source): void {
  const identity = source ? listLine(desk, source, targetId) : { id: desk.newId() };
  desk.put('voids', { ...identity, stayId: folioId, targetId, reason, at: desk.now, staffId: desk.staffId });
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
