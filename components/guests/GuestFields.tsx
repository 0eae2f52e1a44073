import type { ReactElement } from 'react';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { DateField } from '@/components/forms/DateField';
import { TextField } from '@/components/forms/TextField';
import type { Binding } from '@/components/forms/use-action-form';
import { ID_TYPES, idTypeName } from '@/lib/documents/wording';
import { useRequiredGuestFields } from '@/lib/hooks/use-guests';
import { useWords } from '@/lib/hooks/use-property';
import type { GuestField } from './guest-schema';

export type BindGuestField = (name: GuestField) => Binding<string>;

/** Everything about a guest but the name. */
export function GuestFields({ bind }: { bind: BindGuestField }): ReactElement {
  const words = useWords();
  const { t } = words;
  const required = useRequiredGuestFields();
  const field = (name: GuestField) => ({
    label: t(`guests.field.${name}`),
    hint: required.includes(name) ? t('guests.requiredHint') : undefined,
    ...bind(name),
  });
  const idTypes = [...new Set([...ID_TYPES, bind('idType').value])].filter(Boolean);
  return (
    <>
      <TextField inputMode="tel" {...field('phone')} />
      <ChoiceField
        options={idTypes.map((value) => ({ value, label: idTypeName(words, value) }))}
        {...field('idType')}
      />
      <TextField autoCapitalize="characters" {...field('idNumber')} />
      <TextField autoCapitalize="words" {...field('nationality')} />
      <DateField clearable {...field('birthDate')} />
      <TextField multiline {...field('note')} />
    </>
  );
}
