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

const DETAILS = ['phone', 'idType', 'idNumber', 'nationality', 'birthDate', 'note'] as const;

export const hasDetails = (bind: BindGuestField): boolean => DETAILS.some((name) => bind(name).value);

/** Everything about a guest but the name, or `only` some of it. */
export function GuestFields({ bind, only }: { bind: BindGuestField; only?: GuestField[] }): ReactElement {
  const words = useWords();
  const { t } = words;
  const required: GuestField[] = useRequiredGuestFields();
  const shows = (name: GuestField): boolean => only?.includes(name) ?? true;
  const field = (name: GuestField) => ({
    label: t(`guests.field.${name}`),
    hint: required.includes(name) ? t('guests.requiredHint') : undefined,
    ...bind(name),
  });
  const idTypes = [...new Set([...ID_TYPES, bind('idType').value])].filter(Boolean);
  return (
    <>
      {shows('phone') && <TextField inputMode="tel" {...field('phone')} />}
      {shows('idType') && (
        <ChoiceField
          options={idTypes.map((value) => ({ value, label: idTypeName(words, value) }))}
          {...field('idType')}
        />
      )}
      {shows('idNumber') && <TextField autoCapitalize="characters" {...field('idNumber')} />}
      {shows('nationality') && <TextField autoCapitalize="words" {...field('nationality')} />}
      {shows('birthDate') && <DateField clearable {...field('birthDate')} />}
      {shows('note') && <TextField multiline {...field('note')} />}
    </>
  );
}
