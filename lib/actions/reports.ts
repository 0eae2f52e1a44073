import type { OutgoingFile } from '@/lib/device/save-file-types';
import { reportCsv, type ReportExport } from '@/lib/documents/csv/report-csv';
import type { Words } from '@/lib/documents/wording';
import { checkFeature } from '@/lib/domain/plans/plans';
import type { DayRange } from '@/lib/domain/time/range';
import { checkManager, type Desk } from './desk';

export function exportReport(
  desk: Desk,
  { words, range, section }: { words: Words; range: DayRange; section: ReportExport },
): OutgoingFile {
  checkManager(desk);
  if (section === 'commissions') checkFeature(desk.tier, 'commissions');
  return reportCsv(words, desk.books, range, section, desk.now);
}
