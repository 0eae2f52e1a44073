import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useIsManager } from '@/lib/hooks/use-access';
import { useBackUp, useBackupDue } from '@/lib/hooks/use-backup';
import { useDailyBackup } from '@/lib/hooks/use-daily-backup';
import { useBackupJob } from './use-backup-job';

/** Asks for a backup, and makes one in a tap. Where a folder can be kept, that tap also starts the daily backup. */
export const BackupNotice = memo(function BackupNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const due = useBackupDue();
  const daily = useDailyBackup();
  const backUp = useBackUp();
  const runJob = useBackupJob();

  const cause = daily?.failure;
  const problem = cause ? t('data.daily.failed', { cause }) : due && t(`data.notice.${due}`);
  if (!problem) return null;
  const remedy = t(`data.notice.${isManager ? (daily ? 'chooseFolder' : 'save') : 'askManager'}`);
  return (
    <Notice
      tone={cause ? 'red' : 'blue'}
      icon="content-save-outline"
      message={`${problem} ${remedy}`}
      onPress={isManager ? () => runJob(daily?.turnOn ?? (() => backUp('saved'))) : undefined}
      testID="backup-notice"
    />
  );
});
