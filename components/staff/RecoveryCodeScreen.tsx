import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormOutcome } from '@/components/forms/FormFrame';
import { useActionForm } from '@/components/forms/use-action-form';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAdoptRecoveryCode } from '@/lib/hooks/use-staff';
import { forgetRecoveryCode, type IssuedCode } from '@/lib/stores/pin-store';
import { CoverScreen } from './CoverScreen';

export function RecoveryCodeScreen(issued: IssuedCode): ReactElement {
  const { t } = useTranslation();
  const { name, code } = issued;
  const adopt = useAdoptRecoveryCode();
  const form = useActionForm({
    schema: z.object({}),
    defaults: {},
    save: () => adopt.run(issued).then(forgetRecoveryCode),
  });
  return (
    <CoverScreen icon="key-outline" title={t('staff.recovery.title', { name })} subtitle={t('staff.recovery.message')}>
      <Card>
        <Text variant="title" centered selectable testID="recovery-code">
          {code}
        </Text>
      </Card>
      <FormOutcome form={form} />
      <Button kind="filled" label={t('staff.recovery.done')} onPress={form.submit} />
      {!!form.failure && <Button label={t('common.close')} onPress={forgetRecoveryCode} />}
    </CoverScreen>
  );
}
