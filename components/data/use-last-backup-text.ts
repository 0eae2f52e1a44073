import { useOwnLastBackup } from '@/lib/hooks/use-backup';
import { useWords } from '@/lib/hooks/use-property';

export function useLastBackupText(): string {
  const { t, format } = useWords();
  const last = useOwnLastBackup();
  return last ? t(`data.backup.last.${last.how}`, { time: format.dateTime(last.at) }) : t('data.backup.never');
}
