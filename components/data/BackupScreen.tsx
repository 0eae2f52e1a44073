import type { ReactElement } from 'react';
import { RowGroup } from '@/components/ui/Card';
import { closeDialog, openDialog, showToast } from '@/components/ui/overlays';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAttempt } from '@/components/ui/use-failure';
import { useBackUp, useSafetyCopyAt } from '@/lib/hooks/use-backup';
import { useWords } from '@/lib/hooks/use-property';
import type { LastBackup } from '@/lib/stores/backup-store';
import { JobDialog } from './JobProgress';
import { MessageDialog } from './MessageDialog';
import { describePictureGaps } from './picture-gaps';
import { RestoreRow } from './RestoreRow';
import { useLastBackupText } from './use-last-backup-text';
import { useRestoreFlow } from './use-restore-flow';

export function BackupScreen(): ReactElement {
  const { t, format } = useWords();
  const attempt = useAttempt();
  const backUp = useBackUp();
  const safetyCopyAt = useSafetyCopyAt();
  const { fromSafetyCopy } = useRestoreFlow();

  const start = (how: LastBackup['how']): void =>
    attempt(async () => {
      openDialog(<JobDialog title={t('data.backup.working')} />);
      const gaps = await backUp(how).finally(closeDialog);
      const warning = gaps && describePictureGaps(t, gaps);
      if (warning) openDialog(<MessageDialog title={t('data.backup.lacksPictures')} message={warning} />);
      else if (gaps && how === 'saved') showToast({ message: t('data.backup.saved') });
    });

  return (
    <Screen title={t('data.backup.title')} subtitle={useLastBackupText()}>
      <Text tone="neutral">{t('data.backup.about')}</Text>
      <RowGroup>
        <Row
          icon="content-save-outline"
          tone="brand"
          title={t('data.backup.save')}
          details={t('data.backup.saveDetails')}
          onPress={() => start('saved')}
          testID="save-backup"
        />
        <Row
          icon="share-variant-outline"
          tone="brand"
          title={t('data.backup.share')}
          details={t('data.backup.shareDetails')}
          onPress={() => start('shared')}
          testID="share-backup"
        />
      </RowGroup>
      <RowGroup caption={t('data.restore.caption')}>
        <RestoreRow />
        {safetyCopyAt !== undefined && (
          <Row
            icon="undo-variant"
            tone="amber"
            title={t('data.restore.goBack')}
            details={t('data.restore.goBackDetails', { time: format.dateTime(safetyCopyAt) })}
            onPress={fromSafetyCopy}
            testID="restore-safety-copy"
          />
        )}
      </RowGroup>
    </Screen>
  );
}
