import { data as ISO_CURRENCIES } from 'currency-codes';
import signOf from 'currency-symbol-map';
import { NUMBER_STYLES, type Language, type NumberStyle } from '@/lib/i18n/languages';

export interface Currency {
  code: string;
  name: string;
  digits: 0 | 2 | 3;
}

// ISO 4217 also lists metals, test codes and units of account, all but these few under X.
const X_CURRENCIES = ['XAF', 'XCD', 'XCG', 'XOF', 'XPF'];

export const CURRENCIES: Currency[] = ISO_CURRENCIES.flatMap(({ code, currency: name, digits }) =>
  (digits === 0 || digits === 2 || digits === 3) && (!code.startsWith('X') || X_CURRENCIES.includes(code))
    ? [{ code, name, digits }]
    : [],
);

/** How amounts in one currency are written and read in one language. */
export interface MoneyStyle extends NumberStyle {
  digits: number;
  sign: string;
  /** Everything that people type beside a figure to name the currency. */
  spellings: string[];
}

// Keyboards have no ₫, so it is typed as đ.
const TYPED_SIGNS: Record<string, string[]> = { VND: ['vnđ', 'đ'] };

export function moneyStyle(
  { currency, currencyDigits }: { currency: string; currencyDigits: number },
  language: Language,
): MoneyStyle {
  const sign = signOf(currency) ?? currency;
  const spellings = [currency, sign, ...(TYPED_SIGNS[currency] ?? [])];
  return { ...NUMBER_STYLES[language], digits: currencyDigits, sign, spellings };
}
