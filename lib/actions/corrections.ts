import { voidOf } from '@/lib/domain/books/voids';
import { dayIn } from '@/lib/domain/books/property';
import { amountOf, claimKey, dateOf } from '@/lib/domain/folio/claims';
import { lineOf } from '@/lib/domain/folio/folio';
import { entriesOf, receiptLines } from '@/lib/domain/folio/groups';
import { isCorrectable } from '@/lib/domain/folio/lines';
import { checkAboveZero } from '@/lib/domain/folio/payment-rules';
import { groupOf } from '@/lib/domain/records/fields';
import type { PaymentMethod } from '@/lib/domain/records/ledger';
import type { LineRow } from '@/lib/domain/records/tables';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { inShift } from '@/lib/domain/staff/shifts';
import type { Day, Instant } from '@/lib/domain/time/calendar';
import { checkReason } from './concessions';
import { checkApproved, type Desk } from './desk';
import { momentOn, newGroup, postAdjustment, postCharge, postPayment, type Posted } from './posting';
import { keepingWhole, postVoids, type LineRef } from './voids';

interface Righted {
  /** On a charge, the price of one. */
  amount?: number;
  qty?: number;
  method?: PaymentMethod;
  toFolioId?: string;
}

/** What is left out stays as it was. */
interface CorrectionInput extends LineRef, Righted {
  /** Of the replacement. */
  id: string;
  day?: Day;
  reason: string;
}

/** It keeps the original's receipt and drawer, and its claim makes one of two desks' corrections count. */
function postReplacement(
  desk: Desk,
  id: string,
  original: LineRow,
  at: Instant,
  { amount, qty, method, toFolioId = original.stayId }: Righted,
): LineRow {
  const group = newGroup(desk, id);
  const kept = { at, claim: original.claim ?? { key: claimKey('correction', original.id) } };
  if ('qty' in original) {
    const booked =
      toFolioId === original.stayId
        ? original.booked
        : desk.account(toFolioId).stay?.status === 'reserved' || undefined;
    const figures = { qty: qty ?? original.qty, unitPrice: amount ?? original.unitPrice };
    return postCharge(desk, group, toFolioId, { ...original, ...kept, ...figures, booked, carried: undefined });
  }
  const figures = { ...kept, amount: amount ?? original.amount };
  const payment = desk.books.get('payments', original.id);
  if (!payment)
    return postAdjustment(desk, group, original.stayId, { ...desk.need('adjustments', original.id), ...figures });
  const drawer = inShift(desk.books, desk.books.get('shifts', payment.shiftId), at, payment.enteredAt ?? payment.at);
  return postPayment(desk, group, toFolioId, {
    ...payment,
    ...figures,
    ...drawer,
    method: method ?? payment.method,
    groupId: groupOf(payment),
  });
}

/** A refund for a charge took as much off that charge, so neither its amount nor its folio can change alone. */
const cameWithReduction = ({ books }: Desk, record: LineRow): boolean =>
  record.kind === 'refund' &&
  entriesOf(books, groupOf(record)).some(
    (entry) => 'kind' in entry && entry.kind === 'discount' && !voidOf(books, entry),
  );

/** Voids a line and posts its replacement. Another method or date holds for every part of its receipt. */
export function correctLine(desk: Desk, input: CorrectionInput): Posted {
  const { id, folioId, lineId, reason, method, toFolioId = folioId } = input;
  if (entriesOf(desk.books, id).length > 0) return { account: desk.account(folioId), lineId: id };
  const line = lineOf(desk.account(folioId).folio, lineId);
  if (line.struck) throw new Refusal('folio.refused.alreadyVoided');
  if (!isCorrectable(line)) throw new Refusal('folio.refused.notCorrectable');
  const { record } = line;
  if (input.amount !== undefined) checkAboveZero(input.amount);
  if (input.qty !== undefined) checkAboveZero(input.qty, 'qty');
  const isSameSum = (input.amount ?? amountOf(record)) === amountOf(record) && toFolioId === folioId;
  if (!isSameSum && cameWithReduction(desk, record)) throw new Refusal('folio.refused.refundReduced');
  const isRedated = input.day !== undefined && input.day !== dayIn(desk.books, dateOf(record));
  const at = isRedated ? momentOn(desk, desk.account(toFolioId), input.day) : dateOf(record);
  const changesReceipt =
    line.type === 'payment' && (isRedated || (method ?? line.record.method) !== line.record.method);
  const others = changesReceipt
    ? receiptLines(desk.books, line).flatMap((part) =>
        part.id !== lineId && part.record.method === line.record.method ? part.record : [],
      )
    : [];

  const voids = newGroup(desk);
  let amount = 0;
  keepingWhole(desk, [record, ...others, { stayId: desk.account(toFolioId).id }], () => {
    postVoids(desk, voids, [record, ...others], { cause: 'corrected', reason: reason.trim() });
    const replacement = postReplacement(desk, id, record, at, input);
    amount = amountOf(replacement);
    if (amount === amountOf(record) && replacement.stayId === folioId && !isRedated && !changesReceipt) {
      throw new Refusal('folio.refused.nothingChanged');
    }
    for (const other of others) postReplacement(desk, desk.newId(), other, at, { method });
  });
  checkReason(reason);
  checkApproved(desk);
  return { account: desk.account(folioId), lineId: id, amount, undoId: voids.id };
}
