import type { Books } from '../books/books';
import { sumOf } from '../money/arithmetic';
import { groupOf } from '../records/fields';
import type { Payment } from '../records/ledger';
import { Refusal } from '../refusals/refusal';
import { neverCame } from '../stays/terms';
import type { Instant } from '../time/calendar';
import { readAccount, type Account, type Standing } from './account';
import { allLines, lineOf } from './folio';
import { receiptLines } from './groups';
import { counts, type PaymentLine } from './lines';

/** One folio's share of a receipt. The figures are those just after the payment, whatever has happened since. */
export interface ReceiptPart {
  account: Account;
  lines: PaymentLine[];
  keptByPayer: number;
  balance: number;
  standing: Standing;
  security: number;
}

function standingAfter({ stay, folio }: Account, balance: number, at: Instant): Standing {
  if (balance >= 0) return balance > 0 ? 'due' : 'settled';
  if (stay && !neverCame(stay) && !(stay.actualIn && stay.actualIn <= at)) return 'held';
  return allLines(folio).some((line) => line.waitsFor === 'month' && line.at > at) ? 'ahead' : 'credit';
}

/** All that one payment or refund did, folio by folio. */
export function readReceipt(books: Books, payment: Payment, now: Instant): ReceiptPart[] {
  const line = lineOf(readAccount(books, payment.stayId, now).folio, payment.id);
  if (line.type !== 'payment' || !counts(line)) throw new Refusal('folio.refused.alreadyVoided');
  const parts = receiptLines(books, line);
  return [...new Set(parts.map(({ folioId }) => folioId))].map((id) => {
    const account = readAccount(books, id, now);
    const counted = account.folio.lines.filter(counts);
    const own = counted.filter(({ record }) => groupOf(record) === groupOf(payment));
    const upTo = counted.slice(0, counted.findLastIndex((each) => own.includes(each)) + 1);
    // What the payment recovered of a write-off follows it at once.
    const last = counted[upTo.length]?.kind === 'recovered' ? counted[upTo.length] : upTo.at(-1);
    const balance = last?.balanceAfter ?? 0;
    return {
      account,
      lines: parts.filter(({ folioId }) => folioId === id),
      keptByPayer: sumOf(own, ({ effect }) => effect.keptByPayers),
      balance,
      standing: standingAfter(account, balance, payment.at),
      security: sumOf(upTo, ({ effect }) => effect.security),
    };
  });
}
