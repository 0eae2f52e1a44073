import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { CheckField, ChoiceField } from '@/components/forms/ChoiceField';
import { FormSheet } from '@/components/forms/FormFrame';
import { TextField } from '@/components/forms/TextField';
import { useActionForm, type FormStatus } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { closeSheet, showToast } from '@/components/ui/overlays';
import { ROLES, type Staff } from '@/lib/domain/records/staff';
import { useRecordId } from '@/lib/hooks/use-action';
import { useSaveStaff } from '@/lib/hooks/use-staff';
import { NO_NEW_PIN, NewPinFields, newPinSchema } from './PinFields';

interface StaffFormProps {
  profile?: Staff;
  /** The first profile is a manager's, so it has no role to choose. */
  isFirst?: boolean;
}

export function useStaffForm({ profile, isFirst }: StaffFormProps): { form: FormStatus; fields: ReactElement } {
  const { t } = useTranslation();
  const rules = useRules();
  const id = useRecordId(profile?.id);
  const saveStaff = useSaveStaff();
  const exists = profile !== undefined;
  const form = useActionForm({
    schema: newPinSchema(t, exists).safeExtend({ name: rules.text, role: rules.choice(ROLES), active: z.boolean() }),
    defaults: {
      name: profile?.name ?? '',
      role: profile?.role ?? (isFirst ? 'manager' : 'desk'),
      active: profile?.active ?? true,
      ...NO_NEW_PIN,
    },
    async save({ name, role, active, newPin }) {
      await saveStaff({ id, name, role, active, newPin: newPin || undefined });
      closeSheet();
      showToast({ message: t('staff.saved', { name }) });
    },
  });
  const fields = (
    <>
      <TextField label={t('staff.name')} autoCapitalize="words" {...form.bind('name')} />
      {!isFirst && (
        <ChoiceField
          label={t('staff.role')}
          hint={t('staff.roleHint')}
          options={ROLES.map((value) => ({ value, label: t(`staff.roles.${value}`) }))}
          {...form.bind('role')}
        />
      )}
      <NewPinFields bind={form.bind} mayBeBlank={exists} />
      {exists && <CheckField label={t('staff.active')} hint={t('staff.activeHint')} {...form.bind('active')} />}
    </>
  );
  return { form, fields };
}

export function StaffSheet(props: StaffFormProps): ReactElement {
  const { t } = useTranslation();
  const { form, fields } = useStaffForm(props);
  const title = t(props.profile ? 'staff.edit' : props.isFirst ? 'staff.empty.action' : 'staff.add');
  return (
    <FormSheet icon="badge-account-outline" title={title} form={form}>
      {fields}
    </FormSheet>
  );
}
