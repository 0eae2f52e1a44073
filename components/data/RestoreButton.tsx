import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useRestoreFlow } from './use-restore-flow';

export function RestoreButton(): ReactElement {
  const { t } = useTranslation();
  const { fromFile } = useRestoreFlow();
  return <Button icon="backup-restore" label={t('data.restore.start')} onPress={fromFile} testID="restore-backup" />;
}
