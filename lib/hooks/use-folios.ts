import { settleCancelled } from '@/lib/actions/cancelling';
import { addCharge, addDiscount } from '@/lib/actions/charges';
import { correctLine } from '@/lib/actions/corrections';
import { addOpeningBalance, applyCredit, writeOff } from '@/lib/actions/credit';
import { recordPayment } from '@/lib/actions/payments';
import { recordRefund } from '@/lib/actions/refunds';
import { releaseSecurity, takeSecurity } from '@/lib/actions/security';
import { undoEntry } from '@/lib/actions/undo';
import { restoreLine, voidLine } from '@/lib/actions/voids';
import type { Books } from '@/lib/domain/books/books';
import { currentTax } from '@/lib/domain/books/property';
import type { OpenSum } from '@/lib/domain/books/shelf';
import { ownerOf, readAccount, roomRunsOf, type Account, type FolioOwner } from '@/lib/domain/folio/account';
import { reducibles, type Reducible } from '@/lib/domain/folio/discounts';
import { receiptLines } from '@/lib/domain/folio/groups';
import { ledgerOf } from '@/lib/domain/folio/ledger';
import type { PaymentLine } from '@/lib/domain/folio/lines';
import { usualMethod } from '@/lib/domain/folio/payment-rules';
import { recentCharges } from '@/lib/domain/folio/recent-charges';
import {
  creditElsewhere,
  isAnyCreditFree,
  leftToPay,
  openFolios,
  otherAccounts,
  payerAccounts,
} from '@/lib/domain/folio/related';
import type { TaxTerms } from '@/lib/domain/money/arithmetic';
import type { Charge, PaymentMethod } from '@/lib/domain/records/ledger';
import { totalOfRuns } from '@/lib/domain/stays/room-price';
import type { Instant } from '@/lib/domain/time/calendar';
import { useAction } from './use-action';
import { useAsk, useBooks, useSelected } from './use-books';
import { useStartOfToday } from './use-today';

export { UNDO_WINDOW_MS } from '@/lib/actions/undo';

export const useAccount = (id: string): Account => useBooks(readAccount, id, useStartOfToday());

/** For folios that a form names as it is filled in. */
export function useAccountReader(): (id: string) => Account {
  const ask = useAsk();
  const now = useStartOfToday();
  return (id) => ask((books) => readAccount(books, id, now));
}

export const useOwner = (folioId: string): FolioOwner => useBooks(ownerOf, folioId);

/** Names the few folios of a long list that are shown. */
export function useOwnerLookup(): (folioId: string) => FolioOwner {
  const ask = useAsk();
  return (folioId) => ask((books) => ownerOf(books, folioId));
}

/** A hook that reads something about one folio. */
function folioHook<Value>(read: (books: Books, account: Account, now: Instant) => Value): (id: string) => Value {
  const reader = (books: Books, id: string, now: Instant): Value => read(books, readAccount(books, id, now), now);
  return function useFolioFact(id) {
    return useBooks(reader, id, useStartOfToday());
  };
}

export const useReducibles = folioHook<Reducible[]>(reducibles);
export const useHasRoomToDiscount = folioHook((books, account) => totalOfRuns(roomRunsOf(books, account)) > 0);

/** Something is left to pay here, and some other folio has credit. */
export const useIsCreditOnOffer = folioHook(
  (books, account, now) => leftToPay(books, account) > 0 && isAnyCreditFree(books, now),
);

export const useOtherAccounts = (id: string): Account[] => useBooks(otherAccounts, id, useStartOfToday());

/** The guest's credit on other folios, what it could pay here, and the payers' parts. */
export const useFolioLinks = folioHook((books, account, now) => ({
  credit: creditElsewhere(books, account.id, now),
  leftToPay: leftToPay(books, account),
  payerParts: payerAccounts(books, account, now),
}));

export const useOpenFolios = (): OpenSum[] => useBooks(openFolios, useStartOfToday());

function readReceiptParts(books: Books, folioId: string, lineId: string): PaymentLine[] {
  const line = ledgerOf(books, folioId).lines.find(({ id }) => id === lineId);
  return line?.type === 'payment' ? receiptLines(books, line) : [];
}

export const useReceiptParts = (folioId: string, lineId: string): PaymentLine[] =>
  useBooks(readReceiptParts, folioId, lineId);

export const useUsualTax = (): TaxTerms => useBooks(currentTax);

export const useRecentCharges = (): Charge[] => useBooks(recentCharges);

export const useUsualMethod = (): PaymentMethod => useSelected(usualMethod);

export const useRecordPayment = () => useAction(recordPayment);
export const useRecordRefund = () => useAction(recordRefund);
export const useAddCharge = () => useAction(addCharge);
export const useAddDiscount = () => useAction(addDiscount);
export const useVoidLine = () => useAction(voidLine);
export const useRestoreLine = () => useAction(restoreLine);
export const useCorrectLine = () => useAction(correctLine);
export const useTakeSecurity = () => useAction(takeSecurity);
export const useReleaseSecurity = () => useAction(releaseSecurity);
export const useApplyCredit = () => useAction(applyCredit);
export const useWriteOff = () => useAction(writeOff);
export const useAddOpeningBalance = () => useAction(addOpeningBalance);
export const useSettleCancelled = () => useAction(settleCancelled);
export const useUndoEntry = () => useAction(undoEntry);
