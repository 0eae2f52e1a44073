import { lastSequence, nextNumber, type Numbering } from '@/lib/domain/invoices/numbers';
import { totalOfLines } from '@/lib/domain/invoices/lines';
import { readInvoices, type BilledTo } from '@/lib/domain/invoices/snapshots';
import { checkFeature } from '@/lib/domain/plans/plans';
import { propertyOf } from '@/lib/domain/books/property';
import type { Invoice } from '@/lib/domain/records/invoices';
import { TAX_SETTINGS_ID, type Property } from '@/lib/domain/records/property';
import type { Row } from '@/lib/domain/records/tables';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { tidyLine } from '@/lib/domain/text/text';
import { checkReason } from './concessions';
import { checkManager, type Desk } from './desk';

export interface InvoiceInput {
  folioId: string;
  billedTo?: BilledTo;
  /** Why it replaces an invoice that was issued. */
  reason?: string;
}

/** Asked again with nothing changed, it gives the same invoice. */
export function issueInvoice(
  desk: Desk,
  { folioId, billedTo, reason = '', ...numbering }: Numbering & InvoiceInput,
): Invoice {
  const { books, deviceId } = desk;
  const { draft, current, cause } = readInvoices(books, folioId, desk.now, billedTo);
  if (!draft) {
    if (!current) throw new Refusal('invoices.empty.message');
    return current;
  }
  if (cause) checkReason(reason);
  return desk.put('invoices', {
    ...draft,
    reason: cause && tidyLine(reason),
    ...nextNumber(books, { ...numbering, deviceId }),
    id: desk.newId(),
    issuedAt: desk.now,
    total: totalOfLines(draft.snapshot.lines).total,
  });
}

export type InvoiceSettings = Pick<Row<'taxSettings'>, 'defaultRate' | 'pricesIncludeTax' | 'label'> &
  Pick<Property, 'invoicePrefix' | 'nextInvoiceNo'>;

/** Gives the number that the next invoice will have. */
export function saveInvoiceSettings(desk: Desk, input: InvoiceSettings & Numbering): string {
  checkManager(desk);
  checkFeature(desk.tier, 'taxSettings');
  checkFeature(desk.tier, 'invoiceSettings');
  const { books, deviceId } = desk;
  const { defaultRate, pricesIncludeTax, label, invoicePrefix, nextInvoiceNo } = input;
  const last = lastSequence(books, input, invoicePrefix);
  if (nextInvoiceNo <= last) {
    throw new Refusal('business.refused.numberUsed', { field: 'nextInvoiceNo', values: { last, next: last + 1 } });
  }
  const id = books.all('taxSettings')[0]?.id ?? TAX_SETTINGS_ID;
  desk.put('taxSettings', { id, defaultRate, pricesIncludeTax, label });

  const device = { ...input, deviceId };
  const property = { ...propertyOf(books), invoicePrefix, nextInvoiceNo };
  const { number } = nextNumber(books, device, property);
  if (number !== nextNumber(books, device).number) desk.put('property', property);
  return number;
}

/** On any plan, or a lapsed one would go on charging tax. */
export function turnTaxOff(desk: Desk): void {
  checkManager(desk);
  for (const settings of desk.books.all('taxSettings')) desk.put('taxSettings', { ...settings, defaultRate: 0 });
}
