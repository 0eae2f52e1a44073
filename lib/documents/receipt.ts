import type { ReceiptPart } from '@/lib/domain/folio/receipts';
import { sumOf } from '@/lib/domain/money/arithmetic';
import { groupOf } from '@/lib/domain/records/fields';
import type { Payment } from '@/lib/domain/records/ledger';
import { html, type Markup } from './html';
import { figureRow, onLetterhead, type Business } from './letterhead';
import { lineTitle, monthsPaidText } from './line-wording';
import { balanceText, guestName, joinDetails, periodText, placeName, type Words } from './wording';

interface ReceiptFacts {
  business: Business;
  logo?: string;
  payment: Payment;
  parts: ReceiptPart[];
}

function partSection(words: Words, { account, lines, keptByPayer, balance, standing, security }: ReceiptPart): Markup {
  const { t, format } = words;
  const isSecurity = lines.some(({ effect }) => effect.security !== 0);
  const isOnBill = lines.some(({ effect }) => effect.balance !== 0);
  const lodger = account.payer !== undefined && account.guest?.fullName;
  return html`<section>
      <h2>${guestName(words, account)}</h2>
      <p class="muted">${joinDetails(lodger, placeName(words, account), periodText(words, account))}</p>
    </section>
    <table>
      ${lines.map((line) =>
        figureRow(
          joinDetails(lineTitle(words, line), monthsPaidText(words, account, line)),
          format.money(line.record.amount),
          true,
        ),
      )}
      ${keptByPayer > 0 && figureRow(t('folio.kind.payer_kept'), format.money(keptByPayer))}
      ${isOnBill && figureRow(t('receipt.balanceAfter'), balanceText(words, balance, standing))}
      ${isSecurity && figureRow(t('receipt.securityAfter'), format.money(security))}
    </table>
    ${account.incomplete && html`<section>${t('receipt.incomplete')}</section>`}`;
}

/** One receipt covers all the parts of a payment, and a reprint says what the first print said. */
export function receiptDocument(words: Words, facts: ReceiptFacts): { name: string; html: string } {
  const { t, format } = words;
  const { business, logo, payment, parts } = facts;
  const reference = groupOf(payment).slice(-8).toUpperCase();
  const title = t(`receipt.title.${payment.kind}`);
  const lines = parts.flatMap((part) => part.lines);
  const total = format.money(sumOf(lines, ({ record }) => record.amount));
  const body = html`${parts.map((part) => partSection(words, part))}
    ${
      lines.length > 1 &&
      html`<table class="totals">
        ${figureRow(t('common.total'), total, true)}
      </table>`
    }
    <section class="muted">${payment.note}</section>`;
  const references = [t('receipt.reference', { reference }), format.dateTime(payment.at)];
  return { name: `${title} ${reference}.pdf`, html: onLetterhead(words, { business, logo, title, references, body }) };
}
