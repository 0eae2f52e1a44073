import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createProperty } from '@/lib/actions/onboarding';
import { deviceLocale } from '@/lib/device/locale';
import { createFormat } from '@/lib/documents/format';
import type { Words } from '@/lib/documents/wording';
import { findProperty } from '@/lib/domain/books/property';
import type { Property } from '@/lib/domain/records/property';
import type { Locale } from '@/lib/i18n/languages';
import { usePreferences } from '@/lib/stores/preferences-store';
import { useAction } from './use-action';
import { useSelected } from './use-books';

const BEFORE_ONBOARDING = { currency: 'USD', currencyDigits: 2, timeZone: 'UTC' } as const;

/** Undefined before onboarding. */
export const useProperty = (): Property | undefined => useSelected(findProperty);

export const useCreateProperty = () => useAction(createProperty);

export const useLocale = (): Locale => usePreferences(({ language }) => deviceLocale(language));

/** The translator, and the property's way of writing amounts and dates. */
export function useWords(): Words {
  const { t } = useTranslation();
  const locale = useLocale();
  const { currency, currencyDigits, timeZone } = useProperty() ?? BEFORE_ONBOARDING;
  return useMemo(
    () => ({ t, format: createFormat({ currency, currencyDigits, timeZone }, locale) }),
    [t, currency, currencyDigits, timeZone, locale],
  );
}
