import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useSetAsideCount } from '@/lib/hooks/use-review';
import { RestoreRow } from './RestoreRow';
import { useLastBackupText } from './use-last-backup-text';

export function DataSettingsRows(): ReactElement {
  const { t } = useTranslation();
  const lastBackup = useLastBackupText();
  const count = useSetAsideCount();
  return (
    <RowGroup caption={t('data.caption')}>
      <Row
        icon="content-save-outline"
        tone="brand"
        title={t('data.backup.title')}
        details={lastBackup}
        onPress={() => router.push('/backup')}
        managerOnly
        testID="open-backup"
      />
      <RestoreRow testID="restore-backup" />
      <Row
        icon="file-alert-outline"
        tone={count > 0 ? 'amber' : 'neutral'}
        title={t('data.review.title')}
        details={count > 0 ? t('data.review.count', { count }) : t('data.review.none')}
        onPress={() => router.push('/review')}
        managerOnly
        testID="open-review"
      />
    </RowGroup>
  );
}
