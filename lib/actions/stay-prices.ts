import { checkLineSize } from '@/lib/domain/folio/payment-rules';
import type { FirstHours } from '@/lib/domain/records/lodging';
import type { Stay } from '@/lib/domain/records/stays';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { wrongStatus } from '@/lib/domain/stays/occupancy';
import { isSameFirstHours } from '@/lib/domain/stays/rates';
import { quotedRuns, totalOfRuns } from '@/lib/domain/stays/room-price';
import { valueAt, valuesFrom } from '@/lib/domain/stays/spans';
import { neverCame, spanOfPeriod } from '@/lib/domain/stays/terms';
import { foldText, tidyLine } from '@/lib/domain/text/text';
import { asConcession, checkStaffReason } from './concessions';
import { checkApproved, type Action, type Desk } from './desk';
import { needHistory, needStay, newGroup, postChange, type Group, type Posted, type StayRef } from './posting';
import { sharedId } from './shared-id';

export interface Price {
  rate: number;
  /** The price of the first hours. It has no say where the price starts later than they do. */
  firstHours?: FirstHours;
  /** How many hours, nights or months keep their price. Left out, the new one covers the whole stay. */
  afterUnits?: number;
  reason?: string;
}

/** Records as much of a price as differs from the stay's, and says whether any did. */
export function postPrice(desk: Desk, group: Group, stayId: string, price: Price & { listed?: true }): boolean {
  const { rate, firstHours, afterUnits = 0, reason, listed } = price;
  const { terms } = needHistory(desk, stayId);
  const { stay } = terms;
  checkLineSize({ qty: stay.units, unitPrice: rate }, 'rate');
  const from = afterUnits > 0 ? stay.firstUnit + afterUnits : undefined;
  const isNewRate = valuesFrom(terms.agreed.rates, from ?? -Infinity).some((agreed) => agreed !== rate);
  const isNewFirstHours = from === undefined && !isSameFirstHours(firstHours, stay.firstHours);
  if (isNewRate) postChange(desk, group, stayId, { kind: 'price', rate, from, listed }, reason);
  if (isNewFirstHours) postChange(desk, group, stayId, { kind: 'firstHours', firstHours, listed }, reason);
  return isNewRate || isNewFirstHours;
}

/** A price that the desk has typed. Time added later takes it too, so its rate is held to the quarter by itself. */
export function agreePrice(desk: Desk, group: Group, stayId: string, price: Price): boolean {
  const { stay, listed } = needHistory(desk, stayId).terms;
  const isNew = asConcession(desk, stayId, price.reason, () => postPrice(desk, group, stayId, price));
  if (price.rate < stay.rate) {
    checkStaffReason(desk, price.reason);
    const least = Math.ceil(((valueAt(listed.rates, spanOfPeriod(stay).to) ?? 0) * 3) / 4);
    if (price.rate < least) checkApproved(desk, 'common.refused.belowRate', { amount: least });
  }
  return isNew;
}

function billableStay(desk: Desk, stayId: string): Stay {
  const stay = needStay(desk, stayId);
  if (neverCame(stay)) throw wrongStatus(stay);
  return stay;
}

/** First hours that are left out keep their price. */
export function changePrice(desk: Desk, { stayId, ...price }: StayRef & Price): Posted {
  const { firstHours, units } = billableStay(desk, stayId);
  if ((price.afterUnits ?? 0) >= units) throw new Refusal('stays.refused.pastEnd', { field: 'afterUnits' });
  const group = newGroup(desk);
  const isNew = agreePrice(desk, group, stayId, { ...price, firstHours: price.firstHours ?? firstHours });
  return { account: desk.account(stayId), undoId: isNew ? group.id : undefined };
}

/** Hands the whole room to a company or an agency, or with no name back to the guest. */
export function setPayer(desk: Desk, { stayId, payer = '' }: StayRef & { payer?: string }): Posted {
  const span = spanOfPeriod(billableStay(desk, stayId));
  const name = tidyLine(payer);
  const folioId = name ? sharedId('payer', stayId, foldText(name)) : undefined;
  if (folioId && desk.books.get('folios', folioId)?.payer !== name)
    desk.put('folios', { id: folioId, stayId, payer: name });
  const { payers } = needHistory(desk, stayId).terms;
  if (!folioId && payers.every(({ value }) => !value)) return { account: desk.account(stayId) };
  const group = newGroup(desk);
  postChange(desk, group, stayId, { kind: 'payer', span, folioId });
  return { account: desk.account(stayId), undoId: group.id };
}

interface Repriced extends Posted {
  /** The room for the whole stay, whoever pays it and whenever it falls due. */
  roomTotal: number;
  /** Below zero where the change took something off. */
  added: number;
}

/** The same action, which also says what it did to the price of the room. */
export function withRoomTotal<Input extends StayRef>(action: Action<Input, Posted>): Action<Input, Repriced> {
  return (desk, input) => {
    const total = (): number => totalOfRuns(quotedRuns(desk.books, needHistory(desk, input.stayId).terms));
    const before = total();
    const posted = action(desk, input);
    const roomTotal = total();
    return { ...posted, roomTotal, added: roomTotal - before };
  };
}
