import type { TFunction } from 'i18next';
import type { PictureGaps } from '@/lib/actions/backup';

/** Empty where the backup holds every picture. */
export function describePictureGaps(t: TFunction, { picturesLeftOut, picturesUnreadable }: PictureGaps): string {
  return [
    picturesLeftOut > 0 && t('data.backup.leftOut', { count: picturesLeftOut }),
    picturesUnreadable > 0 && t('data.backup.unreadable', { count: picturesUnreadable }),
  ]
    .filter(Boolean)
    .join(' ');
}
