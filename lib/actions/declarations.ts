import type { OutgoingFile } from '@/lib/device/save-file-types';
import { declarationCsv } from '@/lib/documents/csv/declaration-csv';
import type { Words } from '@/lib/documents/wording';
import type { DeclarationField } from '@/lib/domain/declarations/declarations';
import { checkFeature } from '@/lib/domain/plans/plans';
import { DECLARATION_SETTINGS_ID } from '@/lib/domain/records/property';
import type { DayRange } from '@/lib/domain/time/range';
import { checkManager, type Desk } from './desk';

function checkAccess(desk: Desk): void {
  checkManager(desk);
  checkFeature(desk.tier, 'declarations');
}

export function setFieldRequired(
  desk: Desk,
  { field, required }: { field: DeclarationField; required: boolean },
): void {
  checkAccess(desk);
  const before = desk.books.all('declarationSettings')[0];
  const others = before?.requiredFields.filter((each) => each !== field) ?? [];
  desk.put('declarationSettings', {
    id: before?.id ?? DECLARATION_SETTINGS_ID,
    requiredFields: required ? [...others, field] : others,
    exportFormat: 'csv',
  });
}

export function exportDeclaration(desk: Desk, { words, range }: { words: Words; range: DayRange }): OutgoingFile {
  checkAccess(desk);
  return declarationCsv(words, desk.books, range, desk.now);
}
