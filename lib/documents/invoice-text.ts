import type { TFunction } from 'i18next';
import type { ChargeLine } from '@/lib/domain/folio/folio';
import { folioOf, taxByRate, type InvoiceContent } from '@/lib/domain/invoices/snapshots';
import type { Locale } from '@/lib/i18n/languages';
import { createFormat } from './format';
import type { Business } from './letterhead';
import { balanceText, joinDetails, lineTitle, placeName } from './wording';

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

export function invoiceText(t: TFunction, locale: Locale, invoice: InvoiceContent): InvoiceText {
  const { snapshot, number, issuedAt, replaces = [] } = invoice;
  const { business, room, period } = snapshot;
  const format = createFormat(business, locale);
  const words = { t, format };
  const folio = folioOf(snapshot);
  const taxLabel = snapshot.taxLabel || t('folio.tax');
  const taxAt = (rate: number): string => t('invoices.taxAt', { label: taxLabel, rate: format.decimal(rate) });

  const chargeText = (line: ChargeLine): InvoiceText['lines'][number] => {
    const { qty, unitPrice, taxRate, taxIncluded } = line.record;
    const signed = (amount: number): string => format.money(Math.sign(line.amount) * amount);
    const details = joinDetails(
      format.date(line.at),
      qty !== 1 && `${format.decimal(qty)} × ${format.money(unitPrice)}`,
      taxRate > 0 && (taxIncluded ? t('invoices.taxIncluded', { tax: taxAt(taxRate) }) : taxAt(taxRate)),
    );
    const { net, tax, total } = line.price;
    const title = lineTitle(words, line, folio);
    return { id: line.id, title, details, net: signed(net), tax: signed(tax), total: signed(total) };
  };

  return {
    business,
    title: number === undefined ? t('invoices.title') : t('invoices.numbered', { number }),
    references: [
      issuedAt === undefined ? t('invoices.notIssued') : t('invoices.issued', { date: format.date(issuedAt) }),
      ...replaces.map((replaced) => t('invoices.replaces', { number: replaced })),
    ],
    guest: snapshot.guestName ?? t('common.unknownGuest'),
    stay: joinDetails(
      room && placeName(words, { room }),
      period && `${format.dateTime(period.start)} – ${format.dateTime(period.end)}`,
    ),
    lines: folio.lines.flatMap((line) => (line.type === 'charge' ? chargeText(line) : [])),
    figures: [
      { label: t('invoices.subtotal'), value: format.money(folio.net) },
      ...taxByRate(folio).map(({ rate, tax }) => ({ label: taxAt(rate), value: format.money(tax) })),
      { label: t('common.total'), value: format.money(folio.billed), strong: true },
      ...folio.lines
        .filter((line) => line.type === 'payment')
        .map((line) => ({
          label: joinDetails(lineTitle(words, line, folio), format.date(line.at)),
          value: format.money(line.amount),
        })),
      { label: t('folio.balance'), value: balanceText(words, folio.balance, snapshot.standing), strong: true },
    ],
    warning: snapshot.incomplete ? t('receipt.incomplete') : undefined,
  };
}
