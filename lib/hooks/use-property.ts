import { createProperty } from '@/lib/actions/onboarding';
import { deviceLocale } from '@/lib/device/locale';
import { createFormat } from '@/lib/documents/format';
import type { Words } from '@/lib/documents/wording';
import { findProperty } from '@/lib/domain/books/property';
import type { Property } from '@/lib/domain/records/property';
import { i18n } from '@/lib/i18n';
import { languageOf, type Locale } from '@/lib/i18n/languages';
import { usePreferences } from '@/lib/stores/preferences-store';
import { useAction } from './use-action';
import { useSelected } from './use-books';

const BEFORE_ONBOARDING = { currency: 'USD', currencyDigits: 2, timeZone: 'UTC' } as const;

/** Undefined before onboarding. */
export const useProperty = (): Property | undefined => useSelected(findProperty);

export const useCreateProperty = () => useAction(createProperty);

export const useLocale = (): Locale => usePreferences(({ language }) => deviceLocale(language));

const wordsByStyle = new Map<string, Words>();

/** The translator, and the property's way of writing amounts and dates. Every row and tile asks, so all share one. */
export function useWords(): Words {
  const locale = useLocale();
  const { currency, currencyDigits, timeZone } = useProperty() ?? BEFORE_ONBOARDING;
  const key = [locale, currency, currencyDigits, timeZone].join();
  const words = wordsByStyle.get(key) ?? {
    t: i18n.getFixedT(languageOf(locale)),
    format: createFormat({ currency, currencyDigits, timeZone }, locale),
  };
  wordsByStyle.set(key, words);
  return words;
}
