const { LANGUAGES, LOCALES, currencyIn, distinct, supplemental, tableOf } = require('./cldr');

const { fractions, region: regions } = supplemental('currencyData');

// Where CLDR's digits for cash are not those of a bill: nobody counts parts of a riel, and cards pay the others' cents.
const BILLED_DIGITS = { KHR: 0, CZK: 2, MUR: 2, NOK: 2, RSD: 2, SEK: 2 };

function everydayDigits(code) {
  const { _cashDigits, _digits } = fractions[code] ?? fractions.DEFAULT;
  return BILLED_DIGITS[code] ?? Number(_cashDigits ?? _digits);
}

/** What can be paid with there today, the main currency first. That leaves out funds, metals and withdrawn money. */
const tenderIn = (country) =>
  regions[country].flatMap(Object.entries).flatMap(([code, use]) => (use._to || use._tender === 'false' ? [] : code));

const COUNTRIES = Object.keys(regions).filter((country) => tenderIn(country).length > 0);

function localesOf(country) {
  const [language] = (supplemental('likelySubtags')[`und-${country}`] ?? 'en').split('-');
  return [`${language}-${country}`, `en-${country}`, language].filter((locale) => LOCALES.includes(locale));
}

function describe(code) {
  const countries = COUNTRIES.filter((country) => tenderIn(country).includes(code));
  const signs = distinct(
    [...countries.flatMap(localesOf), ...LANGUAGES]
      .flatMap((locale) => Object.entries(currencyIn(locale, code)))
      .map(([key, text]) => key.startsWith('symbol') && text !== code && text.replace(/\p{Cf}/gu, '')),
  );
  // A sign in a script that runs from right to left would reorder the text around it.
  const sign = currencyIn('en', code)['symbol-alt-narrow'] ?? signs.find((text) => /[a-z$]/i.test(text)) ?? code;
  return { digits: everydayDigits(code), sign, otherSigns: signs.filter((text) => text !== sign), countries };
}

const currencies = () => tableOf(distinct(COUNTRIES.flatMap(tenderIn)).sort(), describe);

const mainCurrencies = () => tableOf(COUNTRIES, (country) => tenderIn(country)[0]);

module.exports = { currencies, mainCurrencies };
