import { languageOf, type Language, type Locale } from '@/lib/i18n/languages';
import { numberStyle, type NumberStyle } from '@/lib/i18n/number-style';
import CURRENCY_TABLE from '@/lib/i18n/regions/currencies.json';

interface Currency {
  /** Those in everyday use. A property keeps the ones that it began with. */
  digits: 0 | 2 | 3;
  sign: string;
  otherSigns: string[];
  countries: string[];
}

/** What can be paid with today, by code. A property may hold a code that has since been withdrawn. */
export const CURRENCIES = CURRENCY_TABLE as Record<string, Currency>;

/** How amounts in one currency are written and read in one locale. */
export interface MoneyStyle extends NumberStyle {
  digits: number;
  sign: string;
  /** Everything that people type beside a figure to name the currency. */
  spellings: string[];
  /** The zeros that each ending stands for, as in 350k. */
  endings: Record<string, number>;
}

// Keyboards have no ₫, so it is typed as đ.
const TYPED_SIGNS: Record<string, string[]> = { VND: ['vnđ', 'đ'] };

const ENDINGS: Record<Language, MoneyStyle['endings']> = { en: { k: 3 }, es: { k: 3 }, vi: { k: 3, tr: 6 } };

export function moneyStyle(
  { currency, currencyDigits }: { currency: string; currencyDigits: number },
  locale: Locale,
): MoneyStyle {
  const numbers = numberStyle(locale);
  const { sign = currency, otherSigns = [] } = CURRENCIES[currency] ?? {};
  const endings = ENDINGS[languageOf(locale)];
  // After a figure, the kyat's K would read as thousands.
  const misleads = !numbers.signFirst && sign.toLowerCase() in endings;
  const spellings = [currency, sign, ...otherSigns, ...(TYPED_SIGNS[currency] ?? [])];
  return { ...numbers, digits: currencyDigits, sign: misleads ? currency : sign, spellings, endings };
}
