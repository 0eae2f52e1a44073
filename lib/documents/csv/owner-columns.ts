import type { FolioOwner } from '@/lib/domain/folio/account';
import { guestName, placeName, type Words } from '../wording';
import type { Column } from './csv-file';

/** The guest and the room. */
export function ownerColumns(words: Words): Column<{ owner: FolioOwner }>[] {
  return [
    [words.t('guests.guest'), ({ owner }) => guestName(words, owner)],
    [words.t('rooms.room'), ({ owner }) => owner.room?.name ?? placeName(words, owner)],
  ];
}
