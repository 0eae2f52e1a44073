import { exportReport } from '@/lib/actions/reports';
import type { ReportExport } from '@/lib/documents/csv/report-csv';
import type { DayRange } from '@/lib/domain/time/range';
import { buildReport, type Report } from '@/lib/domain/reports/report';
import { useIsManager } from './use-access';
import { useBooksIf } from './use-books';
import { useCsvExport } from './use-csv';
import { useStartOfToday } from './use-today';

/** Undefined for anybody but a manager. */
export function useReport(range: DayRange): Report | undefined {
  return useBooksIf(useIsManager(), buildReport, range, useStartOfToday());
}

export const useExportReport = () => useCsvExport<{ range: DayRange; section: ReportExport }>(exportReport);
