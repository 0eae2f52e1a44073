import { useMemo } from 'react';
import { shareText } from '@/lib/device/share-text';
import { dayText } from '@/lib/documents/day-text';
import { ownerOf } from '@/lib/domain/folio/account';
import type { FolioBalance } from '@/lib/domain/folio/balances';
import type { MoneyLine } from '@/lib/domain/folio/lines';
import { readDayBook, type DayBook } from '@/lib/domain/reports/day-book';
import { readPosition, type Position } from '@/lib/domain/reports/debts';
import { indexMoney, searchMoney } from '@/lib/domain/reports/money-search';
import type { Instant } from '@/lib/domain/time/calendar';
import type { DayRange } from '@/lib/domain/time/range';
import { useBooks, useBooksIf } from './use-books';
import { useProperty, useWords } from './use-property';
import { useExpectedInDrawer } from './use-shifts';
import { useStore } from './use-store';
import { useStartOfToday } from './use-today';

export interface DayView {
  book: DayBook;
  position: Position;
  /** What the open shift's drawer should hold. */
  drawer: number | undefined;
  share(periodName: string): Promise<void>;
}

export function useDayView(range: DayRange): DayView {
  const [words, property, store, today] = [useWords(), useProperty(), useStore(), useStartOfToday()];
  const facts = {
    book: useBooks(readDayBook, range, today),
    position: useBooks(readPosition, today),
    drawer: useExpectedInDrawer(),
  };
  return {
    ...facts,
    async share(periodName) {
      const heading = `${property?.name}, ${periodName}`;
      await shareText(
        await store.read((books) => dayText(words, { ...facts, heading, ownerOf: (id) => ownerOf(books, id) })),
      );
    },
  };
}

/** Undefined while nothing is typed. */
export function useMoneySearch(
  query: string,
  since: Instant,
): { debts: FolioBalance[]; payments: MoneyLine[] } | undefined {
  const { style } = useWords().format;
  const index = useBooksIf(query.trim() !== '', indexMoney, since, useStartOfToday());
  return useMemo(
    () =>
      index && { debts: searchMoney(index.debts, query, style), payments: searchMoney(index.payments, query, style) },
    [index, query, style],
  );
}
