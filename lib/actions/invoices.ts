import { lastSequence, nextNumber, type Numbering } from '@/lib/domain/invoices/numbers';
import { totalOfLines } from '@/lib/domain/invoices/lines';
import { readInvoices } from '@/lib/domain/invoices/snapshots';
import { checkFeature } from '@/lib/domain/plans/plans';
import { propertyOf } from '@/lib/domain/books/property';
import type { Invoice } from '@/lib/domain/records/invoices';
import { TAX_SETTINGS_ID, type Property } from '@/lib/domain/records/property';
import type { Row } from '@/lib/domain/records/tables';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { checkManager, type Desk } from './desk';

/** Asked again with nothing changed, it gives the same invoice. */
export function issueInvoice(desk: Desk, { folioId, ...numbering }: Numbering & { folioId: string }): Invoice {
  const { books, deviceId } = desk;
  const { draft, current } = readInvoices(books, folioId, desk.now);
  if (!draft) {
    if (!current) throw new Refusal('invoices.empty.message');
    return current;
  }
  return desk.put('invoices', {
    ...draft,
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
  const last = lastSequence(books, input);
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
