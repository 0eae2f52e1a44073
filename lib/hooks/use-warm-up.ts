import { useEffect } from 'react';
import type { Books } from '@/lib/domain/books/books';
import { refreshBalances } from '@/lib/domain/folio/balances';
import { takingsWithin } from '@/lib/domain/folio/ledger';
import { recentCharges } from '@/lib/domain/folio/recent-charges';
import { guestBalance, searchGuests } from '@/lib/domain/guests';
import { useSelected } from './use-books';

const FOLIOS_PER_STEP = 500;
const ANY_PERIOD = { start: '2000-01-01T00:00:00.000Z', end: '2000-01-01T00:00:01.000Z' };

function* warmUpSteps(books: Books): Generator<unknown> {
  while (!refreshBalances(books, FOLIOS_PER_STEP)) yield;
  yield takingsWithin(books, ANY_PERIOD);
  yield searchGuests(books, '');
  yield guestBalance(books, '');
  yield recentCharges(books);
}

/** Builds the indexes that the board does not need, in short steps once it is shown, so that no later screen waits. */
export function useWarmUp(): void {
  const books = useSelected((current) => current);
  useEffect(() => {
    const steps = warmUpSteps(books);
    const next = (): void => {
      if (!steps.next().done) timer = setTimeout(next);
    };
    let timer = setTimeout(next, 50);
    return () => clearTimeout(timer);
  }, [books]);
}
