import type { Books } from '@/lib/domain/books/books';
import { findProperty } from '@/lib/domain/books/property';
import type { Numbering } from '@/lib/domain/invoices/numbers';
import { useDevice } from './device-store';
import { persistedStore } from './persisted';

interface Printed {
  /** The highest sequence that this device has printed, by property id. */
  byProperty: Record<string, number>;
  /** The first release kept one sequence for the device. It counts for the open property until that takes it over. */
  lastPrinted: number;
}

/** Outside the books, so that no restore or sync can take it back. */
const usePrinted = persistedStore<Printed>('invoices', () => ({ byProperty: {}, lastPrinted: 0 }));

export function currentNumbering(books: Books): Numbering {
  const { byProperty, lastPrinted } = usePrinted.getState();
  return {
    lastPrinted: Math.max(byProperty[findProperty(books)?.id ?? ''] ?? 0, lastPrinted),
    hasPaired: useDevice.getState().hasPaired,
  };
}

/** Resolves once it is stored: a persisted store's `setState` returns its write. */
export async function rememberPrinted(books: Books, sequence = 0): Promise<void> {
  const property = findProperty(books);
  if (!property) return;
  const highest = Math.max(currentNumbering(books).lastPrinted, sequence);
  await usePrinted.setState(({ byProperty }) => ({
    byProperty: { ...byProperty, [property.id]: highest },
    lastPrinted: 0,
  }));
}
