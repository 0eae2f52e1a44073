import { useTranslation } from 'react-i18next';
import { issueInvoice, type InvoiceInput } from '@/lib/actions/invoices';
import { savePdf, sharePdf } from '@/lib/device/print';
import { invoiceDocument } from '@/lib/documents/invoice';
import { invoiceText, type InvoiceText } from '@/lib/documents/invoice-text';
import { readAccount } from '@/lib/domain/folio/account';
import {
  readInvoices,
  replacementOf,
  type BilledTo,
  type FolioInvoices,
  type InvoiceContent,
} from '@/lib/domain/invoices/snapshots';
import type { Invoice } from '@/lib/domain/records/invoices';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { currentNumbering, rememberPrinted } from '@/lib/stores/invoice-store';
import { useAction } from './use-action';
import { useBooks } from './use-books';
import { readLogo } from './use-business';
import { useLocale } from './use-property';
import { useStore } from './use-store';
import { useStartOfToday } from './use-today';

export const useInvoices = (folioId: string, billedTo: BilledTo): FolioInvoices =>
  useBooks(readInvoices, folioId, useStartOfToday(), billedTo);

export function useInvoiceText(): (invoice: InvoiceContent) => InvoiceText {
  const { t } = useTranslation();
  const locale = useLocale();
  const store = useStore();
  const today = useStartOfToday();
  return (invoice) => {
    const replacedBy = replacementOf(store.books, invoice)?.number;
    return invoiceText(t, locale, { ...invoice, replacedBy }, readAccount(store.books, invoice.stayId, today));
  };
}

export function useIssueInvoice(): (input: InvoiceInput) => Promise<Invoice> {
  const store = useStore();
  const issue = useAction(issueInvoice);
  return (input) => issue.run({ ...input, ...currentNumbering(store.books) });
}

/** True only where a file is known to have been saved. */
export function usePrintInvoice(): (invoice: Invoice, how: 'share' | 'save') => Promise<boolean> {
  const { t } = useTranslation();
  const store = useStore();
  const textOf = useInvoiceText();
  return async ({ snapshot, ...invoice }, how) => {
    if (!snapshot) throw new Refusal('invoices.noCopy');
    try {
      await rememberPrinted(store.books, invoice);
      const logo = await readLogo(store, snapshot.business.logoUri);
      const document = invoiceDocument(t, await store.read(() => textOf({ ...invoice, snapshot })), logo);
      return await (how === 'save' ? savePdf(document) : sharePdf(document).then(() => false));
    } catch (error) {
      const said = error instanceof Error ? error.message : String(error);
      const cause = error instanceof Refusal ? t(error.key, { ...error.details.values }) : said;
      throw new Refusal('invoices.printFailed', { values: { number: invoice.number, cause } });
    }
  };
}
