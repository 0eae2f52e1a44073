import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormScreen } from '@/components/forms/FormFrame';
import { TextField } from '@/components/forms/TextField';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { ScanField } from '@/components/scan/DocumentCards';
import { Card } from '@/components/ui/Card';
import { showToast } from '@/components/ui/overlays';
import { goBack } from '@/components/ui/Screen';
import { useRecordId } from '@/lib/hooks/use-action';
import { useGuest, useRequiredGuestFields } from '@/lib/hooks/use-guests';
import { useGuestDocument, useScanReceiver } from '@/lib/hooks/use-scan';
import { guestDefaults, guestShape, type GuestField } from './guest-schema';
import { GuestFields } from './GuestFields';

export function GuestFormScreen({ id: existingId }: { id?: string }): ReactElement {
  const { t } = useTranslation();
  const rules = useRules();
  const id = useRecordId(existingId);
  const guest = useGuest(existingId);
  const required = useRequiredGuestFields();
  const { saveWithScan } = useGuestDocument();
  const form = useActionForm({
    schema: z.object({ ...guestShape(rules, ['fullName', ...required]), scan: z.string() }),
    defaults: { ...guestDefaults(guest), scan: '' },
    async save({ scan, ...fields }) {
      await saveWithScan({ id, ...fields }, scan);
      goBack();
      showToast({ message: t('guests.saved', { name: fields.fullName }) });
    },
  });
  useScanReceiver(({ picture, text }) => {
    // What was typed wins over what was read.
    const blanks = Object.entries(text).filter(([name, read]) => read && !form.values[name as GuestField]?.trim());
    form.fill({ ...Object.fromEntries(blanks), scan: picture });
  });
  return (
    <FormScreen title={t(guest ? 'guests.edit' : 'guests.add')} form={form}>
      <ScanField savedName={guest?.docImageUri} {...form.bind('scan')} />
      <Card>
        <TextField label={t('guests.field.fullName')} autoCapitalize="words" {...form.bind('fullName')} />
        <GuestFields bind={form.bind} />
      </Card>
    </FormScreen>
  );
}
