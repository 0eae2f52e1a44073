import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { confirm } from '@/components/ui/Dialog';
import { ManagerGate } from '@/components/ui/Gate';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAttempt } from '@/components/ui/use-failure';
import { useBackUp } from '@/lib/hooks/use-backup';
import { useDailyBackup } from '@/lib/hooks/use-daily-backup';
import { RestoreRow } from './RestoreRow';
import { SafetyCopies } from './SafetyCopies';
import { useBackupJob } from './use-backup-job';
import { useLastBackupText } from './use-last-backup-text';

function BackupPage(): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const backUp = useBackUp();
  const daily = useDailyBackup();
  const runJob = useBackupJob();

  const askToShare = (): void =>
    confirm({
      title: t('data.backup.share'),
      message: `${t('data.backup.contains')} ${t('data.backup.shareWarning')}`,
      confirmLabel: t('data.backup.shareConfirm'),
      onConfirm: () => runJob(() => backUp('shared'), 'shared'),
    });

  const askToTurnOff = (): void =>
    confirm({
      title: t('data.daily.offTitle'),
      message: t('data.daily.offMessage'),
      confirmLabel: t('data.daily.turnOff'),
      destructive: true,
      onConfirm: () => attempt(async () => daily?.turnOff()),
    });

  return (
    <Screen title={t('data.backup.title')} subtitle={useLastBackupText()}>
      <Text tone="neutral">{`${t('data.backup.about')} ${t('data.backup.contains')}`}</Text>
      {!!daily?.failure && (
        <Notice
          tone="red"
          message={`${t('data.daily.failed', { cause: daily.failure })} ${t('data.notice.chooseFolder')}`}
          onPress={() => runJob(daily.turnOn)}
        />
      )}
      <RowGroup>
        <Row
          icon="content-save-outline"
          tone="brand"
          title={t('data.backup.save')}
          details={t('data.backup.saveDetails')}
          onPress={() => runJob(() => backUp('saved'))}
          testID="save-backup"
        />
        <Row
          icon="share-variant-outline"
          tone="brand"
          title={t('data.backup.share')}
          details={t('data.backup.shareDetails')}
          onPress={askToShare}
          testID="share-backup"
        />
        {daily && (
          <Row
            icon="calendar-sync-outline"
            tone={daily.isOn ? 'brand' : 'neutral'}
            title={t('data.daily.title')}
            details={t(daily.isOn ? 'data.daily.on' : 'data.daily.off')}
            onPress={daily.isOn ? askToTurnOff : () => runJob(daily.turnOn)}
            testID="daily-backup"
          />
        )}
      </RowGroup>
      <RowGroup caption={t('data.restore.caption')}>
        <RestoreRow />
      </RowGroup>
      <SafetyCopies />
    </Screen>
  );
}

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ManagerGate title={t('data.backup.title')}>
      <BackupPage />
    </ManagerGate>
  );
}
