import type { OutgoingFile } from '@/lib/device/save-file-types';
import type { Books } from '@/lib/domain/books/books';
import { readRoom } from '@/lib/domain/books/rooms';
import { DECLARATION_FIELDS, buildDeclaration } from '@/lib/domain/declarations/declarations';
import { ownerOf } from '@/lib/domain/folio/account';
import type { DayRange } from '@/lib/domain/time/range';
import type { Instant } from '@/lib/domain/time/calendar';
import { idTypeName, type Words } from '../wording';
import { csvFile, tableOf, wallClock, type Column } from './csv-file';
import { ownerColumns } from './owner-columns';

export function declarationCsv(words: Words, books: Books, range: DayRange, now: Instant): OutgoingFile {
  const { t, format } = words;
  const clock = wallClock(format.zone);
  const rows = buildDeclaration(books, range, now).rows.map((row) => ({
    ...row,
    owner: { ...ownerOf(books, row.stay.id), guest: row.guest, room: readRoom(books, row.roomId) },
  }));
  const guestColumns = DECLARATION_FIELDS.map((field): Column<(typeof rows)[number]> => [
    t(`guests.field.${field}`),
    ({ owner: { guest } }) => (guest && field === 'idType' ? idTypeName(words, guest.idType) : guest?.[field]),
  ]);
  const table = tableOf(rows, [
    ...ownerColumns(words),
    ...guestColumns,
    [t('stays.adults'), ({ stay }) => stay.adults],
    [t('reports.columns.arrival'), ({ start }) => clock(start)],
    [t('reports.columns.departure'), ({ end }) => clock(end)],
    [t('reports.columns.status'), ({ stay }) => t(`stays.status.${stay.status}`)],
  ]);
  return csvFile(words, t('declarations.title'), range, table);
}
