import { exportReport } from '@/lib/actions/reports';
import type { ReportExport } from '@/lib/documents/csv/report-csv';
import { ownerOf, type FolioOwner } from '@/lib/domain/folio/account';
import type { DayRange } from '@/lib/domain/time/range';
import { buildReport, type Report } from '@/lib/domain/reports/report';
import { useIsManager } from './use-access';
import { useBooks, useBooksIf } from './use-books';
import { useCsvExport } from './use-csv';
import { useStore } from './use-store';
import { useStartOfToday } from './use-today';

/** Undefined for anybody but a manager. */
export function useReport(range: DayRange): Report | undefined {
  return useBooksIf(useIsManager(), buildReport, range, useStartOfToday());
}

export const useOwner = (folioId: string): FolioOwner => useBooks(ownerOf, folioId);

/** Names the few folios of a report that are shown. */
export function useOwnerLookup(): (folioId: string) => FolioOwner {
  const store = useStore();
  return (folioId) => ownerOf(store.books, folioId);
}

export const useExportReport = () => useCsvExport<{ range: DayRange; section: ReportExport }>(exportReport);
