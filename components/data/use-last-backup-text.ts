import { useWords } from '@/lib/hooks/use-property';
import { useLastBackup } from '@/lib/stores/backup-store';

export function useLastBackupText(): string {
  const { t, format } = useWords();
  const { last } = useLastBackup();
  return last ? t(`data.backup.last.${last.how}`, { time: format.dateTime(last.at) }) : t('data.backup.never');
}
