import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createProperty } from '@/lib/actions/onboarding';
import { createFormat } from '@/lib/documents/format';
import type { Words } from '@/lib/documents/wording';
import { findProperty } from '@/lib/domain/books/property';
import type { Property } from '@/lib/domain/records/property';
import { usePreferences } from '@/lib/stores/preferences-store';
import { useAction } from './use-action';
import { useSelected } from './use-books';

const BEFORE_ONBOARDING = { currency: 'USD', currencyDigits: 2, timeZone: 'UTC' } as const;

/** Undefined before onboarding. */
export const useProperty = (): Property | undefined => useSelected(findProperty);

export const useCreateProperty = () => useAction(createProperty);

/** The translator, and the property's way of writing amounts and dates. */
export function useWords(): Words {
  const { t } = useTranslation();
  const language = usePreferences((preferences) => preferences.language);
  const { currency, currencyDigits, timeZone } = useProperty() ?? BEFORE_ONBOARDING;
  return useMemo(
    () => ({ t, format: createFormat({ currency, currencyDigits, timeZone }, language) }),
    [t, currency, currencyDigits, timeZone, language],
  );
}
