import type { TFunction } from 'i18next';
import { standingOf, type Account } from '@/lib/domain/folio/account';
import { counts, isMoney } from '@/lib/domain/folio/lines';
import { totalOfLines, totalsByRate } from '@/lib/domain/invoices/lines';
import type { InvoiceContent } from '@/lib/domain/invoices/snapshots';
import type { InvoiceLine } from '@/lib/domain/records/invoices';
import type { Locale } from '@/lib/i18n/languages';
import { createFormat } from './format';
import type { Business } from './letterhead';
import { chargeTitle, lineTitle } from './line-wording';
import { balanceText, joinDetails, placeName } from './wording';

interface Figure {
  label: string;
  value: string;
  strong?: boolean;
}

/** An invoice in words, which the preview and the PDF each lay out. */
export interface InvoiceText {
  business: Business;
  title: string;
  references: string[];
  guest: string;
  stay: string;
  lines: { id: string; title: string; details: string; net: string; tax: string; total: string }[];
  /** From the subtotal through the payments to the balance. */
  figures: Figure[];
  warning: string | undefined;
}

/** The charges are the invoice's own. What has been paid is the folio's, as it now stands. */
export function invoiceText(t: TFunction, locale: Locale, invoice: InvoiceContent, account: Account): InvoiceText {
  const { snapshot, number, issuedAt, replaces = [] } = invoice;
  const { business, roomName, period, lines } = snapshot;
  const format = createFormat(business, locale);
  const words = { t, format };
  const { folio } = account;
  const bill = totalOfLines(lines);
  const balance = folio.balance - folio.billed + bill.total;
  const taxLabel = snapshot.taxLabel || t('folio.tax');
  const taxAt = (rate: number): string => t('invoices.taxAt', { label: taxLabel, rate: format.decimal(rate) });

  const chargeText = (line: InvoiceLine, index: number): InvoiceText['lines'][number] => {
    const { qty, unitPrice, taxRate, taxIncluded } = line;
    const details = joinDetails(
      format.date(line.date),
      qty !== 1 && `${format.decimal(qty)} × ${format.money(unitPrice)}`,
      taxRate > 0 && (taxIncluded ? t('invoices.taxIncluded', { tax: taxAt(taxRate) }) : taxAt(taxRate)),
    );
    const figures = {
      net: format.money(line.net),
      tax: format.money(line.tax),
      total: format.money(line.net + line.tax),
    };
    return { id: String(index), title: chargeTitle(words, line, line.target), details, ...figures };
  };

  return {
    business,
    title: number === undefined ? t('invoices.title') : t('invoices.numbered', { number }),
    references: [
      issuedAt === undefined ? t('invoices.notIssued') : t('invoices.issued', { date: format.date(issuedAt) }),
      ...replaces.map((replaced) => t('invoices.replaces', { number: replaced })),
    ],
    guest: snapshot.customer?.name ?? snapshot.guestName ?? t('common.unknownGuest'),
    stay: joinDetails(
      roomName && placeName(words, { room: { name: roomName } }),
      period && `${format.dateTime(period.start)} – ${format.dateTime(period.end)}`,
    ),
    lines: lines.map(chargeText),
    figures: [
      { label: t('invoices.subtotal'), value: format.money(bill.net) },
      ...totalsByRate(lines)
        .filter(({ rate }) => rate > 0)
        .map(({ rate, tax }) => ({ label: taxAt(rate), value: format.money(tax) })),
      { label: t('common.total'), value: format.money(bill.total), strong: true },
      ...folio.lines
        .filter((line) => isMoney(line) && counts(line) && line.effect.balance !== 0)
        .map((line) => ({
          label: joinDetails(lineTitle(words, line), format.date(line.at)),
          value: format.money(line.effect.balance),
        })),
      {
        label: t('folio.balance'),
        value: balanceText(words, balance, standingOf(account, { ...folio, balance })),
        strong: true,
      },
    ],
    warning: snapshot.incomplete ? t('receipt.incomplete') : undefined,
  };
}
