import { addCharge, addDiscount } from '@/lib/actions/charges';
import { recordPayment } from '@/lib/actions/payments';
import { recordRefund } from '@/lib/actions/refunds';
import { undoEntry } from '@/lib/actions/undo';
import { voidLine } from '@/lib/actions/voids';
import { readAccount, type Account } from '@/lib/domain/folio/account';
import { openBalances, type OpenBalances } from '@/lib/domain/folio/balances';
import { takingsWithin, type Takings } from '@/lib/domain/folio/ledger';
import { usualMethod } from '@/lib/domain/folio/payment-rules';
import { recentCharges } from '@/lib/domain/folio/recent-charges';
import type { Charge, PaymentMethod } from '@/lib/domain/records/ledger';
import type { Period } from '@/lib/domain/time/calendar';
import { useAction } from './use-action';
import { useBooks, useSelected } from './use-books';
import { useStartOfToday } from './use-today';

export { UNDO_WINDOW_MS } from '@/lib/actions/undo';

export const useAccount = (id: string): Account => useBooks(readAccount, id, useStartOfToday());

export const useOpenBalances = (): OpenBalances => useBooks(openBalances, useStartOfToday());

export const useTakings = (period: Period): Takings => useBooks(takingsWithin, period);

export const useRecentCharges = (): Charge[] => useBooks(recentCharges);

export const useUsualMethod = (): PaymentMethod => useSelected(usualMethod);

export const useStaffName = (id: string | undefined): string | undefined =>
  useSelected((books) => books.get('staff', id)?.name);

export const useRecordPayment = () => useAction(recordPayment);
export const useRecordRefund = () => useAction(recordRefund);
export const useAddCharge = () => useAction(addCharge);
export const useAddDiscount = () => useAction(addDiscount);
export const useVoidLine = () => useAction(voidLine);
export const useUndoEntry = () => useAction(undoEntry);
