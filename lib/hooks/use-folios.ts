import { addCharge, addDiscount } from '@/lib/actions/charges';
import { recordPayment, recordRefund } from '@/lib/actions/payments';
import { undoLine, voidLine } from '@/lib/actions/voids';
import { readAccount, type Account } from '@/lib/domain/folio/account';
import { openBalances, type OpenBalances } from '@/lib/domain/folio/balances';
import { takingsWithin, type Takings } from '@/lib/domain/folio/ledger';
import { recentCharges } from '@/lib/domain/folio/recent-charges';
import type { Charge } from '@/lib/domain/records/ledger';
import type { Period } from '@/lib/domain/time/calendar';
import { useAction } from './use-action';
import { useBooks, useSelected } from './use-books';

export { UNDO_WINDOW_MS } from '@/lib/actions/voids';

export const useAccount = (id: string): Account => useBooks(readAccount, id);

export const useOpenBalances = (): OpenBalances => useBooks(openBalances);

export const useTakings = (period: Period): Takings => useBooks(takingsWithin, period);

export const useRecentCharges = (): Charge[] => useBooks(recentCharges);

export const useStaffName = (id: string | undefined): string | undefined =>
  useSelected((books) => books.get('staff', id)?.name);

export const useRecordPayment = () => useAction(recordPayment);
export const useRecordRefund = () => useAction(recordRefund);
export const useAddCharge = () => useAction(addCharge);
export const useAddDiscount = () => useAction(addDiscount);
export const useVoidLine = () => useAction(voidLine);
export const useUndoLine = () => useAction(undoLine);
