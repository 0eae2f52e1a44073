import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';

/** For an outcome that must be read, where a toast could be missed. */
export function MessageDialog({ title, message }: { title: string; message: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog title={title} actions={null} cancelLabel={t('common.close')}>
      <Text tone="neutral">{message}</Text>
    </Dialog>
  );
}
