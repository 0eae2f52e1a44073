import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/forms/Field';
import { PickerField, type PickerOption } from '@/components/forms/PickerField';
import { TextField } from '@/components/forms/TextField';
import type { Binding } from '@/components/forms/use-action-form';
import { Text } from '@/components/ui/Text';
import { CURRENCIES } from '@/lib/domain/money/currencies';
import { ZONES } from '@/lib/domain/time/zone';

const CURRENCY_OPTIONS: PickerOption[] = CURRENCIES.map(({ code, name }) => ({
  value: code,
  label: `${code} · ${name}`,
}));

const ZONE_OPTIONS: PickerOption[] = ZONES.map(({ name, aliases, country, cities }) => ({
  value: name,
  label: name.replaceAll('_', ' '),
  details: () => [country, ...cities].filter(Boolean).join(', '),
  keywords: [name, ...aliases].join(' '),
}));

interface PropertyBasicsFieldsProps {
  bind(name: 'name' | 'currency' | 'timeZone'): Binding<string>;
  currencyLocked?: boolean;
}

export function PropertyBasicsFields({ bind, currencyLocked }: PropertyBasicsFieldsProps): ReactElement {
  const { t } = useTranslation();
  const currency = bind('currency');
  return (
    <>
      <TextField label={t('onboarding.name')} autoCapitalize="words" {...bind('name')} />
      {currencyLocked ? (
        <Field label={t('onboarding.currency')} hint={t('business.currencyLocked')} error={currency.error}>
          <Text>{currency.value}</Text>
        </Field>
      ) : (
        <PickerField
          label={t('onboarding.currency')}
          hint={t('onboarding.currencyHint')}
          options={CURRENCY_OPTIONS}
          {...currency}
        />
      )}
      <PickerField label={t('onboarding.timeZone')} options={ZONE_OPTIONS} {...bind('timeZone')} />
    </>
  );
}
