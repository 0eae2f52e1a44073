import { getCalendars, getLocales } from 'expo-localization';
import { CURRENCIES } from '@/lib/domain/money/currencies';
import { findZone } from '@/lib/domain/time/zone-list';
import { LANGUAGES, type Language, type Locale } from '@/lib/i18n/languages';
import MAIN_CURRENCIES from '@/lib/i18n/regions/main-currencies.json';

// Read once, so that a mark keeps its meaning while an amount is being typed.
const PREFERRED = getLocales();
const UNKNOWN_REGION = 'ZZ';
const REGION = PREFERRED[0].regionCode ?? UNKNOWN_REGION;

export function deviceLanguage(): Language {
  const spoken = PREFERRED.flatMap(({ languageCode }) => LANGUAGES.filter((language) => language === languageCode));
  return spoken[0] ?? 'en';
}

export const deviceLocale = (language: Language): Locale => `${language}-${REGION}`;

/** What onboarding starts from. */
export function deviceRegion(): { currency: string; timeZone: string } {
  // A browser names only the country.
  const byCountry: Record<string, string> = MAIN_CURRENCIES;
  const currency = [PREFERRED[0].currencyCode, byCountry[REGION]].find((code) => code && code in CURRENCIES);
  return { currency: currency ?? 'USD', timeZone: findZone(getCalendars()[0].timeZone ?? '')?.name ?? 'UTC' };
}
