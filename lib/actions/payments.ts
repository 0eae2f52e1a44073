import { draftBillReduction } from '@/lib/domain/folio/discounts';
import { amountToRecord, checkRefund, debtAddedByRefund, receiptKind } from '@/lib/domain/folio/payment-rules';
import type { OverpaymentChoice } from '@/lib/domain/folio/payment-rules';
import { propertyOf } from '@/lib/domain/books/property';
import type { PaymentMethod } from '@/lib/domain/records/ledger';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { fromWallTime, toWallTime, type Day, type Instant } from '@/lib/domain/time/calendar';
import type { Desk } from './desk';
import { postCharge, postOnce, postPayment, type LineInput, type Posted } from './posting';

interface MoneyInput extends LineInput {
  amount: number;
  method: PaymentMethod;
  note?: string;
}

export interface PaymentInput extends MoneyInput {
  /** Needed when the amount is more than is due. */
  overpayment?: OverpaymentChoice;
  /** For money that came in on an earlier day. */
  day?: Day;
}

function receivedAt({ books, now }: Desk, day: Day | undefined): Instant {
  const { timeZone } = propertyOf(books);
  const clock = toWallTime(now, timeZone);
  if (day === undefined || day === clock.day) return now;
  if (day > clock.day) throw new Refusal('folio.refused.futureDate', { field: 'day' });
  return fromWallTime({ day, time: '12:00' }, timeZone);
}

export function recordPayment(desk: Desk, input: PaymentInput): Posted {
  const { id, method, note } = input;
  return postOnce(desk, input, (account) => {
    const amount = amountToRecord(account, input.amount, input.overpayment);
    postPayment(desk, account.id, {
      id,
      kind: receiptKind(account),
      method,
      amount,
      note,
      at: receivedAt(desk, input.day),
    });
  });
}

interface RefundInput extends MoneyInput {
  /** Takes off the bill whatever the refund would leave the guest owing. */
  reduceBill?: boolean;
}

export function recordRefund(desk: Desk, input: RefundInput): Posted {
  const { id, amount, method, note } = input;
  return postOnce(desk, input, ({ id: folioId, folio }) => {
    checkRefund(folio, amount);
    postPayment(desk, folioId, { id, kind: 'refund', method, amount, note });
    if (!input.reduceBill) return;
    for (const draft of draftBillReduction(folio, debtAddedByRefund(folio, amount))) {
      postCharge(desk, folioId, { ...draft, refundId: id, label: 'refund' });
    }
  });
}
