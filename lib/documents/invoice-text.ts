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

/** `qty` times `unitPrice` is `amount`, and with `taxAdded` that is `total`. `sum` says so in a line. */
type LineText = Record<'title' | 'details' | 'qty' | 'unitPrice' | 'amount' | 'taxAdded' | 'total' | 'sum', string>;

/** An invoice in words, which the preview and the PDF each lay out. */
export interface InvoiceText {
  business: Business;
  title: string;
  references: string[];
  /** Says which invoice has taken its place. */
  replaced: string | undefined;
  customer: string;
  /** The customer's tax number and address, then the guest and the stay. */
  particulars: string[];
  lines: LineText[];
  /** Some line has tax on top of its amount. */
  addsTax: boolean;
  /** From the subtotal through the payments to the balance. */
  figures: Figure[];
  warning: string | undefined;
}

const isTaxAdded = ({ taxIncluded, tax }: InvoiceLine): boolean => !taxIncluded && tax !== 0;

/** The charges are the invoice's own. What has been paid is the folio's, as it now stands, so a replaced invoice asks for nothing. */
export function invoiceText(
  t: TFunction,
  locale: Locale,
  invoice: InvoiceContent & { replacedBy?: string },
  account: Account,
): InvoiceText {
  const { snapshot, number, issuedAt, replaces = [], reason, replacedBy } = invoice;
  const { business, customer, guestName, roomName, period, lines } = snapshot;
  const format = createFormat(business, locale);
  const words = { t, format };
  const { folio } = account;
  const bill = totalOfLines(lines);
  const balance = folio.balance - folio.billed + bill.total;
  const taxLabel = snapshot.taxLabel || t('folio.tax');
  const taxAt = (rate: number): string => t('invoices.taxAt', { label: taxLabel, rate: format.decimal(rate) });

  const chargeText = (line: InvoiceLine): LineText => {
    const [qty, unitPrice] = [format.decimal(line.qty), format.money(line.unitPrice)];
    const [tax, total] = [format.money(line.tax), format.money(line.net + line.tax)];
    const taxAdded = isTaxAdded(line) ? tax : '';
    const rate = taxAt(line.taxRate);
    const taxNote = line.taxIncluded ? t('invoices.taxIncluded', { tax: rate }) : rate;
    return {
      title: chargeTitle(words, line, line.target),
      details: joinDetails(format.date(line.date), line.taxRate > 0 && taxNote),

      qty,
      unitPrice,
      amount: taxAdded ? format.money(line.net) : total,
      taxAdded,
      total,
      sum: taxAdded ? `${qty} × ${unitPrice} + ${taxAdded}` : `${qty} × ${unitPrice}`,
    };
  };
  const stay = joinDetails(
    customer && guestName,
    roomName && placeName(words, { room: { name: roomName } }),
    period && `${format.dateTime(period.start)} – ${format.dateTime(period.end)}`,
  );
  const settlement: Figure[] = [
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
  ];
  // The first release replaced an invoice whenever a payment came in, which corrected nothing.
  const isCorrection = number === undefined ? replaces.length > 0 : reason !== undefined;
  const kind = t(isCorrection ? 'invoices.correction' : 'invoices.title');

  return {
    business,
    title: number === undefined ? kind : `${kind} ${number}`,
    references: [
      issuedAt === undefined ? t('invoices.notIssued') : t('invoices.issued', { date: format.date(issuedAt) }),
      ...replaces.map((replaced) => t('invoices.replaces', { number: replaced })),
      ...(reason ? [t('invoices.because', { reason })] : []),
    ],
    replaced: replacedBy && t('invoices.replacedBy', { number: replacedBy }),
    customer: customer?.name ?? guestName ?? t('stays.walkIn'),
    particulars: [customer?.taxId && t('receipt.taxId', { taxId: customer.taxId }), customer?.address, stay].flatMap(
      (line) => line || [],
    ),
    lines: lines.map(chargeText),
    addsTax: lines.some(isTaxAdded),
    figures: [
      { label: t('invoices.subtotal'), value: format.money(bill.net) },
      ...totalsByRate(lines)
        .filter(({ rate }) => rate > 0)
        .map(({ rate, tax }) => ({ label: taxAt(rate), value: format.money(tax) })),
      { label: t('common.total'), value: format.money(bill.total), strong: true },
      ...(replacedBy ? [] : settlement),
    ],
    warning: snapshot.incomplete ? t('receipt.incomplete') : undefined,
  };
}
