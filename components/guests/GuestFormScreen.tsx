import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormScreen } from '@/components/forms/FormFrame';
import { TextField } from '@/components/forms/TextField';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { openSheet, showToast } from '@/components/ui/overlays';
import { goBack } from '@/components/ui/Screen';
import { useRecordId } from '@/lib/hooks/use-action';
import { useGuest, useRequiredGuestFields, useSaveChosenGuest, useSaveGuest } from '@/lib/hooks/use-guests';
import { useLostRow } from '@/lib/hooks/use-review';
import { useSaveWithScan } from '@/lib/hooks/use-scan';
import { guestDefaults, guestShape } from './guest-schema';
import { GuestFields } from './GuestFields';
import { GuestScan } from './GuestScan';
import { MergeGuestSheet } from './MergeGuestSheet';
import { useGuestChoice } from './use-guest-choice';

/** `lost` names a set-aside record. That guest is saved under the old id, and so returns to their stays. */
export function GuestFormScreen({ id: existingId, lost: recordId }: { id?: string; lost?: string }): ReactElement {
  const { t } = useTranslation();
  const rules = useRules();
  const lost = useLostRow(recordId)?.guest;
  const id = useRecordId(existingId ?? lost?.id);
  const guest = useGuest(existingId);
  const required = useRequiredGuestFields();
  const guestChoice = useGuestChoice();
  const saveWithScan = useSaveWithScan();
  const [saveGuest, saveChosenGuest] = [useSaveGuest(), useSaveChosenGuest()];
  const form = useActionForm({
    schema: z.object({ ...guestShape(rules, ['fullName', ...required]), scan: z.string() }),
    defaults: { ...guestDefaults(guest ?? lost), scan: '' },
    async save({ scan, ...fields }) {
      const choice = (guest ?? lost) ? fields : await guestChoice(fields);
      const isKnown = 'id' in choice;
      const saved = await (isKnown
        ? saveWithScan(choice, scan, saveChosenGuest.run)
        : saveWithScan({ ...fields, id }, scan, saveGuest.run));
      if (isKnown) router.replace({ pathname: '/guests/[id]', params: { id: saved.id } });
      else goBack();
      showToast({ message: t('guests.saved', { name: saved.fullName }) });
    },
  });
  return (
    <FormScreen title={t(guest ? 'guests.edit' : 'guests.add')} form={form}>
      <GuestScan savedName={guest?.docImageUri} scan={form.bind('scan')} bind={form.bind} />
      <Card>
        <TextField label={t('guests.field.fullName')} autoCapitalize="words" {...form.bind('fullName')} />
        <GuestFields bind={form.bind} />
      </Card>
      {guest && (
        <Button
          managerOnly
          icon="call-merge"
          label={t('guests.merge.title')}
          testID="merge-guest"
          // Merging fills this form's blanks, which saving it afterwards would empty again.
          disabled={form.isDirty}
          onPress={() => openSheet(<MergeGuestSheet guest={guest} onMerged={goBack} />)}
        />
      )}
    </FormScreen>
  );
}
