import { sharePdf } from '@/lib/device/print';
import { shareText } from '@/lib/device/share-text';
import { receiptDocument } from '@/lib/documents/receipt';
import { statementText } from '@/lib/documents/statement';
import { propertyOf } from '@/lib/domain/books/property';
import { entriesOf } from '@/lib/domain/folio/groups';
import { readReceipt } from '@/lib/domain/folio/receipts';
import { guestAccounts, guestBalance } from '@/lib/domain/guests/balance';
import type { Payment } from '@/lib/domain/records/ledger';
import type { Guest } from '@/lib/domain/records/lodging';
import { readLogo } from './use-business';
import { currentInstant } from './use-now';
import { useWords } from './use-property';
import { useStore } from './use-store';

/** The money that changed hands in one save, if any did. */
export function useFindPayment(): (entryId: string | undefined) => Promise<Payment | undefined> {
  const store = useStore();
  return async (entryId) =>
    entryId === undefined
      ? undefined
      : store.read((books) =>
          entriesOf(books, entryId)
            .map(({ id }) => books.get('payments', id))
            .find(Boolean),
        );
}

export function useShareReceipt(): (payment: Payment) => Promise<void> {
  const store = useStore();
  const words = useWords();
  return async (payment) => {
    const business = propertyOf(store.books);
    const logo = await readLogo(store, business.logoUri);
    const parts = await store.read((books) => readReceipt(books, payment, currentInstant()));
    await sharePdf(receiptDocument(words, { business, logo, payment, parts }));
  };
}

export function useShareStatement(): (guest: Guest) => Promise<void> {
  const store = useStore();
  const words = useWords();
  return async ({ id, fullName }) => {
    const now = currentInstant();
    const figures = await store.read((books) => ({
      accounts: guestAccounts(books, id, now),
      totals: guestBalance(books, id, now),
    }));
    await shareText(statementText(words, { business: propertyOf(store.books).name, guest: fullName, now, ...figures }));
  };
}
