import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField, type PickerOption } from '@/components/forms/PickerField';
import { TextField } from '@/components/forms/TextField';
import type { Binding } from '@/components/forms/use-action-form';
import { CURRENCIES } from '@/lib/domain/money/currencies';
import type { Property } from '@/lib/domain/records/property';
import { usePreferences } from '@/lib/stores/preferences-store';
import { currencyOptions, zoneOptions } from './region-options';

interface PropertyBasicsFieldsProps {
  bind(name: 'name' | 'currency' | 'timeZone'): Binding<string>;
  /** The currency that money is already recorded in. It can only be renamed. */
  locked?: Pick<Property, 'currency' | 'currencyDigits'>;
}

export function PropertyBasicsFields({ bind, locked }: PropertyBasicsFieldsProps): ReactElement {
  const { t } = useTranslation();
  const language = usePreferences((preferences) => preferences.language);
  const currencies = useMemo(() => currencyOptions(language), [language]);
  const zones = useMemo(() => zoneOptions(language), [language]);
  const isOffered = ({ value }: PickerOption): boolean =>
    !locked || value === locked.currency || CURRENCIES[value]?.digits === locked.currencyDigits;
  return (
    <>
      <TextField label={t('onboarding.name')} autoCapitalize="words" {...bind('name')} />
      <PickerField
        label={t('onboarding.currency')}
        hint={t(locked ? 'business.currencyLocked' : 'onboarding.currencyHint')}
        options={currencies.filter(isOffered)}
        {...bind('currency')}
      />
      <PickerField label={t('onboarding.timeZone')} options={zones} {...bind('timeZone')} />
    </>
  );
}
