import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormScreen } from '@/components/forms/FormFrame';
import { TextField } from '@/components/forms/TextField';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { Card } from '@/components/ui/Card';
import { showToast } from '@/components/ui/overlays';
import { goBack } from '@/components/ui/Screen';
import { useRecordId } from '@/lib/hooks/use-action';
import { useGuest, useRequiredGuestFields, useSaveGuest } from '@/lib/hooks/use-guests';
import { guestDefaults, guestShape } from './guest-schema';
import { GuestFields } from './GuestFields';

export function GuestFormScreen({ id: existingId }: { id?: string }): ReactElement {
  const { t } = useTranslation();
  const rules = useRules();
  const id = useRecordId(existingId);
  const guest = useGuest(existingId);
  const required = useRequiredGuestFields();
  const saveGuest = useSaveGuest();
  const form = useActionForm({
    schema: z.object(guestShape(rules, ['fullName', ...required])),
    defaults: guestDefaults(guest),
    async save(fields) {
      await saveGuest.run({ id, ...fields });
      goBack();
      showToast({ message: t('guests.saved', { name: fields.fullName }) });
    },
  });
  return (
    <FormScreen title={t(guest ? 'guests.edit' : 'guests.add')} form={form}>
      <Card>
        <TextField label={t('guests.field.fullName')} autoCapitalize="words" {...form.bind('fullName')} />
        <GuestFields bind={form.bind} />
      </Card>
    </FormScreen>
  );
}
