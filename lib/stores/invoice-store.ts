import type { Books } from '@/lib/domain/books/books';
import { findProperty } from '@/lib/domain/books/property';
import { seriesInUse, seriesOf, type Numbering, type Sequences } from '@/lib/domain/invoices/numbers';
import type { Invoice } from '@/lib/domain/records/invoices';
import { useDevice } from './device-store';
import { persistedStore } from './persisted';

interface Printed {
  /** What this device has printed, by property id. */
  byProperty: Record<string, Sequences>;
  /** The first release kept one sequence for the device. It counts for the open property until that takes it over. */
  lastPrinted: number;
}

/** Outside the books, so that no restore or sync can take it back. */
const usePrinted = persistedStore<Printed>('invoices', () => ({ byProperty: {}, lastPrinted: 0 }));

export function currentNumbering(books: Books): Numbering {
  const { byProperty, lastPrinted } = usePrinted.getState();
  const inherited = lastPrinted > 0 ? seriesInUse(books).map((series) => [series, lastPrinted]) : [];
  return {
    printed: { ...Object.fromEntries(inherited), ...byProperty[findProperty(books)?.id ?? ''] },
    hasPaired: useDevice.getState().hasPaired,
  };
}

/** Resolves once it is stored: a persisted store's `setState` returns its write. */
export async function rememberPrinted(books: Books, invoice?: Pick<Invoice, 'number' | 'sequence'>): Promise<void> {
  const property = findProperty(books);
  if (!property) return;
  const { printed } = currentNumbering(books);
  if (invoice?.sequence) printed[seriesOf(invoice)] = Math.max(printed[seriesOf(invoice)] ?? 0, invoice.sequence);
  await usePrinted.setState(({ byProperty }) => ({
    byProperty: { ...byProperty, [property.id]: printed },
    lastPrinted: 0,
  }));
}
