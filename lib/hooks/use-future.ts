import { redate } from '@/lib/actions/redating';
import { futureEntries, type FutureEntry } from '@/lib/domain/reports/future';
import { useAction } from './use-action';
import { useBooks } from './use-books';
import { useNow } from './use-now';

export const useFutureEntries = (): FutureEntry[] => useBooks(futureEntries, useNow());

export const useRedate = () => useAction(redate);
