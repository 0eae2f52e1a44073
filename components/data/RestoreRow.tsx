import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { useRestoreFlow } from './use-restore-flow';

export function RestoreRow({ testID }: { testID?: string }): ReactElement {
  const { t } = useTranslation();
  const { fromFile } = useRestoreFlow();
  return (
    <Row
      icon="backup-restore"
      tone="blue"
      title={t('data.restore.start')}
      details={t('data.restore.startDetails')}
      onPress={fromFile}
      managerOnly
      testID={testID}
    />
  );
}
