import type { Account } from '@/lib/domain/folio/account';
import type { Payment } from '@/lib/domain/records/ledger';
import type { Instant } from '@/lib/domain/time/calendar';
import { html } from './html';
import { figureRow, onLetterhead, type Business } from './letterhead';
import { balanceText, guestName, joinDetails, periodText, placeName, type Words } from './wording';

interface ReceiptFacts {
  business: Business;
  logo?: string;
  account: Account;
  payment: Payment;
  now: Instant;
}

/** The balance on a receipt is the one at the time of printing, and is dated so. */
export function receiptDocument(words: Words, facts: ReceiptFacts): { name: string; html: string } {
  const { t, format } = words;
  const { business, logo, account, payment, now } = facts;
  const reference = payment.id.slice(-8).toUpperCase();
  const title = t(`receipt.title.${payment.kind}`);
  const balance = balanceText(words, account.folio.balance, account.standing);
  const body = html`<section>
      <h2>${guestName(words, account)}</h2>
      <p class="muted">${joinDetails(placeName(words, account), periodText(words, account))}</p>
    </section>
    <table>
      ${figureRow(t(`folio.kind.${payment.kind}`), format.money(payment.amount), true)}
      ${figureRow(t('folio.method'), t(`folio.methods.${payment.method}`))}
      ${figureRow(t('receipt.remaining', { when: format.dateTime(now) }), balance)}
    </table>
    <section class="muted">${payment.note}</section>
    <section>${account.incomplete && t('receipt.incomplete')}</section>`;
  const references = [t('receipt.reference', { reference }), format.dateTime(payment.at)];
  return { name: `${title} ${reference}.pdf`, html: onLetterhead(words, { business, logo, title, references, body }) };
}
