import { sharePdf } from '@/lib/device/print';
import { receiptDocument } from '@/lib/documents/receipt';
import { readAccount } from '@/lib/domain/folio/account';
import { propertyOf } from '@/lib/domain/books/property';
import { entriesOf } from '@/lib/domain/folio/groups';
import type { Payment } from '@/lib/domain/records/ledger';
import { readLogo } from './use-business';
import { currentInstant } from './use-now';
import { useWords } from './use-property';
import { useStore } from './use-store';

/** The money that changed hands in one save, if any did. */
export function useFindPayment(): (entryId: string | undefined) => Payment | undefined {
  const store = useStore();
  return (entryId) =>
    entryId === undefined
      ? undefined
      : entriesOf(store.books, entryId)
          .map(({ id }) => store.books.get('payments', id))
          .find(Boolean);
}

export function useShareReceipt(): (payment: Payment) => Promise<void> {
  const store = useStore();
  const words = useWords();
  return async (payment) => {
    const business = propertyOf(store.books);
    const logo = await readLogo(store, business.logoUri);
    const account = readAccount(store.books, payment.stayId, currentInstant());
    await sharePdf(receiptDocument(words, { business, logo, account, payment, now: currentInstant() }));
  };
}
