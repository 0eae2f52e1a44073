import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useNewRecoveryCode } from '@/lib/stores/pin-store';
import { CoverScreen } from './CoverScreen';

const forgetCode = (): void => useNewRecoveryCode.setState({ issued: undefined });

export function RecoveryCodeScreen({ name, code }: { name: string; code: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <CoverScreen icon="key-outline" title={t('staff.recovery.title', { name })} subtitle={t('staff.recovery.message')}>
      <Card>
        <Text variant="pageTitle" centered figures selectable testID="recovery-code">
          {code}
        </Text>
      </Card>
      {/* Not in the footer, where the second half of a double tap on save would land on it. */}
      <Button kind="filled" label={t('staff.recovery.done')} onPress={forgetCode} />
    </CoverScreen>
  );
}
