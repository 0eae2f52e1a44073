const fc = require('fast-check');
const { CURRENCIES, moneyStyle } = require('@/lib/domain/money/currencies');
const { formatFigure, formatMoney } = require('@/lib/domain/money/format');
const { parseAmount, parseDecimal } = require('@/lib/domain/money/parse-amount');
const { MAX_AMOUNT } = require('@/lib/domain/money/arithmetic');
const { LANGUAGES } = require('@/lib/i18n/languages');
const NUMBER_STYLES = require('@/lib/i18n/regions/number-styles.json');

const styleOf = (currency, locale) => moneyStyle({ currency, currencyDigits: CURRENCIES[currency].digits }, locale);

/** The minor units, or the reason for refusing. */
function read(typed, currency, locale) {
  const { value, problem } = parseAmount(typed, styleOf(currency, locale));
  return problem ?? value;
}

describe.each(LANGUAGES)('typed amounts that mean the same in every language (%s)', (language) => {
  test.each([
    ['USD', '47,50', 4750],
    ['USD', '47.50', 4750],
    ['USD', '1,250.00', 125000],
    ['USD', '1.250,00', 125000],
    ['USD', ' $ 20 ', 2000],
    ['USD', '20 usd', 2000],
    ['USD', '1\u202f250,5', 125050],
    ['USD', '.5', 50],
    ['USD', '20.', 2000],
    ['USD', '0', 0],
    ['USD', '２０', 2000],
    ['USD', '1.250.000', 125000000],
    ['USD', '99999999999.99', MAX_AMOUNT],
    ['INR', '₹1,00,000', 10000000],
    ['LKR', 'Rs. 50', 5000],
    ['DKK', 'kr.50', 5000],
    ['DKK', '49,95 kr.', 4995],
    ['PEN', 'S/ 50', 5000],
    ['PEN', 'S/. 50', 5000],
    ['ZAR', 'R .50', 50],
    ['VND', '200.000', 200000],
    ['VND', '200,000', 200000],
    ['VND', '200.000đ', 200000],
    ['VND', '200 000 VNĐ', 200000],
    ['VND', '1.250,00', 1250],
    ['IDR', '350k', 350000],
    ['IDR', '350.000', 350000],
    ['IDR', 'Rp. 1.250 K', 1250000],
    ['VND', '350k đ', 350000],
    ['USD', '$1.5k', 150000],
    ['USD', 'US$20', 2000],
    ['DKK', '50 DKK', 5000],
    ['MMK', 'K350', 350],
    ['MMK', '350k', 350000],
    ['THB', '๔๕', 4500],
    ['KHR', '៤០.០០០៛', 40000],
    ['NPR', '१,२५०.५०', 125050],
    ['EGP', '\u200f١٬٢٥٠٫٥', 125050],
    ['JPY', '500.0', 500],
    ['KWD', '1,5', 1500],
    ['KWD', '1.25', 1250],
    ['KWD', '1,250.125', 1250125],
  ])('%s %j is %d', (currency, typed, value) => {
    expect(read(typed, currency, language)).toBe(value);
  });

  test.each([
    ['USD', '', 'empty'],
    ['USD', ' $ ', 'empty'],
    ['USD', '.', 'empty'],
    ['USD', '-5', 'sign'],
    ['USD', '+5', 'sign'],
    ['USD', '−$5', 'sign'],
    ['USD', 'k', 'letters'],
    ['USD', '5kk', 'letters'],
    ['USD', '1k5', 'letters'],
    ['USD', '5m', 'letters'],
    ['VND', '1.2345k', 'decimals'],
    ['VND', '10000000000k', 'tooLarge'],
    ['USD', '1e3', 'letters'],
    ['USD', '€20', 'letters'],
    ['USD', '1,2,3', 'grouping'],
    ['USD', '1,5,000.00', 'grouping'],
    ['USD', '1,500,00,000', 'grouping'],
    ['USD', '1,250.000.000', 'grouping'],
    ['USD', '20..5', 'grouping'],
    ['VND', '0.500', 'grouping'],
    ['VND', '1234.567', 'grouping'],
    ['USD', '1.2345', 'decimals'],
    ['USD', '1,250.125', 'decimals'],
    ['VND', '12.5', 'decimals'],
    ['KWD', '1.2345', 'decimals'],
    ['USD', '100000000000', 'tooLarge'],
    ['VND', '10000000000000', 'tooLarge'],
    ['KWD', '10000000000', 'tooLarge'],
  ])('%s %j is refused: %s', (currency, typed, problem) => {
    expect(read(typed, currency, language)).toBe(problem);
  });
});

test.each([
  ['USD', '1.500', { en: 'ambiguous', es: 150000, vi: 150000 }],
  ['USD', '1,500', { en: 150000, es: 'ambiguous', vi: 'ambiguous' }],
  ['KWD', '1.500', { en: 1500, es: 'ambiguous', vi: 'ambiguous' }],
  ['KWD', '1,500', { en: 'ambiguous', es: 1500, vi: 1500 }],
])('one mark before three digits depends on the language: %s %s', (currency, typed, expected) => {
  expect(Object.fromEntries(LANGUAGES.map((language) => [language, read(typed, currency, language)]))).toEqual(
    expected,
  );
});

test.each([
  ['1,2tr', 'VND', 'vi-VN', 1200000],
  ['2 TR đ', 'VND', 'vi-US', 2000000],
  ['1,250tr', 'VND', 'vi-VN', 'ambiguous'],
  ['1,2tr', 'VND', 'en-VN', 'letters'],
  ['1,250', 'MXN', 'es-MX', 125000],
  ['1.250', 'MXN', 'es-MX', 'ambiguous'],
  ['1,250', 'USD', 'es-419', 125000],
  ['1.500', 'EUR', 'es-ES', 150000],
  ['1.500', 'EUR', 'en-DE', 150000],
  ['1,500', 'ZAR', 'en-ZA', 'ambiguous'],
  ['1’250.50', 'CHF', 'en-CH', 125050],
])('%j in %s reads in %s as %s', (typed, currency, locale, expected) => {
  expect(read(typed, currency, locale)).toBe(expected);
});

test.each([
  ['๒', { value: 2 }],
  ['2k', { problem: 'letters' }],
  ['1,5', { value: 1.5 }],
  ['8.875 %', { value: 8.875 }],
  ['1.2345', { problem: 'decimals' }],
])('the quantity or percentage %j reads as %j', (typed, parsed) => {
  expect(parseDecimal(typed, NUMBER_STYLES.en)).toEqual(parsed);
});

test.each([
  [125050, 'USD', 'en', '$1,250.50'],
  [-5, 'USD', 'en', '−$0.05'],
  [125050, 'EUR', 'es', '1.250,50\u00a0€'],
  [700000, 'VND', 'vi', '700.000\u00a0₫'],
  [1500, 'KWD', 'en', 'KWD\u00a01.500'],
  [125050, 'MXN', 'es-MX', '$1,250.50'],
  [350000, 'COP', 'es-CO', '$\u00a0350.000'],
  [350000, 'IDR', 'en-ID', 'Rp\u00a0350.000'],
  [1234567800, 'INR', 'en-IN', '₹1,23,45,678.00'],
])('%d %s is written in %s as %s', (value, currency, language, written) => {
  expect(formatMoney(value, styleOf(currency, language))).toBe(written);
});

test('whatever the app writes, it reads back as the same amount, in every currency and region', () => {
  const styles = [
    ...Object.keys(CURRENCIES).flatMap((code) => LANGUAGES.map((language) => styleOf(code, language))),
    ...Object.keys(NUMBER_STYLES).flatMap((locale) => ['VND', 'USD', 'KWD'].map((code) => styleOf(code, locale))),
  ];
  const amounts = fc.oneof(fc.nat(2000), fc.nat(2_000_000), fc.integer({ min: 0, max: MAX_AMOUNT }));
  const readsBack = (value) =>
    styles.every((style) =>
      [formatMoney(value, style), formatFigure(value, style), formatFigure(value, { ...style, group: '' })].every(
        (written) => parseAmount(written, style).value === value,
      ),
    );
  fc.assert(fc.property(amounts, readsBack), { seed: 5, numRuns: 30 });
});
