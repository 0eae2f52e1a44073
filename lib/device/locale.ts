import { getCalendars, getLocales } from 'expo-localization';
import { CURRENCIES } from '@/lib/domain/money/currencies';
import { findZone } from '@/lib/domain/time/zone';
import { LANGUAGES, type Language } from '@/lib/i18n/languages';

export function deviceLanguage(): Language {
  const spoken = getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((language) => language === languageCode));
  return spoken[0] ?? 'en';
}

/** What onboarding starts from. */
export function deviceRegion(): { currency: string; timeZone: string } {
  const [{ currencyCode, regionCode }] = getLocales();
  // A browser names only the country.
  const ofCountry = CURRENCIES.find(({ code }) => code.slice(0, 2) === regionCode);
  const currency = CURRENCIES.find(({ code }) => code === currencyCode) ?? ofCountry;
  return { currency: currency?.code ?? 'USD', timeZone: findZone(getCalendars()[0].timeZone ?? '')?.name ?? 'UTC' };
}
