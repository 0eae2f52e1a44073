import type { PickerOption } from '@/components/forms/PickerField';
import { CURRENCIES } from '@/lib/domain/money/currencies';
import { ZONES } from '@/lib/domain/time/zone-list';
import type { Language } from '@/lib/i18n/languages';
import { regionName } from '@/lib/i18n/region-names';

/** English names are searched too, in every language. */
const searchable = (codes: string[], language: Language): string =>
  codes.map((code) => `${regionName(code, language)} ${regionName(code, 'en')}`).join(' ');

export const currencyOptions = (language: Language): PickerOption[] =>
  Object.entries(CURRENCIES).map(([code, { countries }]) => ({
    value: code,
    label: `${code} · ${regionName(code, language)}`,
    keywords: searchable([code, ...countries], language),
  }));

export const zoneOptions = (language: Language): PickerOption[] =>
  ZONES.map(({ name, aliases, country, cities }) => {
    const place = country ? [name, country] : [name];
    return {
      value: name,
      label: place.map((code) => regionName(code, language)).join(' · '),
      details: () => name.replaceAll('_', ' '),
      keywords: [searchable(place, language), ...aliases, ...cities].join(' '),
    };
  });
