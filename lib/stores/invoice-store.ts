import type { Numbering } from '@/lib/domain/invoices/numbers';
import { useDevice } from './device-store';
import { persistedStore } from './persisted';

/** Outside the books, so that no restore or sync can take it back. */
const useLastPrinted = persistedStore('invoices', () => ({ lastPrinted: 0 }));

export const currentNumbering = (): Numbering => ({
  lastPrinted: useLastPrinted.getState().lastPrinted,
  hasPaired: useDevice.getState().hasPaired,
});

/** Resolves once it is stored: a persisted store's `setState` returns its write. */
export async function rememberPrinted(sequence: number): Promise<void> {
  await useLastPrinted.setState(({ lastPrinted }) => ({ lastPrinted: Math.max(lastPrinted, sequence) }));
}
