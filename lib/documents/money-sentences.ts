import type { Account } from '@/lib/domain/folio/account';
import { totalDue } from '@/lib/domain/folio/payment-rules';
import type { MethodAmount } from '@/lib/domain/folio/refunds';
import { sumOf } from '@/lib/domain/money/arithmetic';
import type { PaymentMethod } from '@/lib/domain/records/ledger';
import { monthsPaidText, postedLine, standingSentence } from './line-wording';
import type { Words } from './wording';

export const joinSentences = (...parts: (string | false | undefined)[]): string => parts.filter(Boolean).join(' ');

const waysText = ({ t, format }: Words, ways: MethodAmount[]): string =>
  ways.map(({ amount, method }) => `${format.figure(amount)} ${t(`folio.byMethod.${method}`)}`).join(' + ');

/** Such as "Refund 55.00 by card + 60.00 cash." */
export const refundSentence = (words: Words, ways: MethodAmount[]): string | false =>
  ways.length > 0 && words.t('folio.refund.ways', { ways: waysText(words, ways) });

export function securitySentence(
  words: Words,
  { applied = 0, returned }: { applied?: number; returned: MethodAmount[] },
): string {
  const { t, format } = words;
  return joinSentences(
    applied > 0 && t('folio.security.applies', { amount: format.figure(applied) }),
    returned.length > 0 && t('folio.security.returns', { ways: waysText(words, returned) }),
  );
}

export const recordSentence = ({ t, format }: Words, { amount, method }: MethodAmount): string =>
  t('folio.payment.sentence', { amount: format.figure(amount), method: t(`folio.byMethod.${method}`) });

interface PaymentOutcome {
  account: Account;
  lineId?: string;
  amount?: number;
  parts: { account: Account; kept: number }[];
}

/** What a payment does, over all the folios that it goes to. */
export function paymentSentence(words: Words, paid: PaymentOutcome, method: PaymentMethod): string {
  const { t, format } = words;
  const { account, parts, amount = 0 } = paid;
  const line = postedLine(paid);
  const months = line && monthsPaidText(words, account, line);
  const kept = sumOf(parts, (part) => part.kept);
  const due = totalDue(parts.map((part) => part.account));
  return joinSentences(
    recordSentence(words, { amount, method }),
    !!months && `${months}.`,
    kept > 0 && t('folio.payer.kept', { amount: format.figure(kept) }),
    due > 0 ? t('folio.result.due', { amount: format.figure(due) }) : standingSentence(words, account),
  );
}
