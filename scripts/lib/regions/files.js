const RAW_ZONES = require('@vvo/tzdb').rawTimeZones;
const { isDeepStrictEqual } = require('node:util');
const { LANGUAGES, LOCALES, currencyIn, distinct, localeData, supplemental, tableOf } = require('./cldr');
const { currencies, mainCurrencies } = require('./currencies');

function numberStyle(locale) {
  const { numbers } = localeData('numbers', locale, 'numbers');
  const { decimal, group } = numbers['symbols-numberSystem-latn'];
  const [pattern] = numbers['currencyFormats-numberSystem-latn'].standard.split(';');
  return {
    decimal,
    group,
    groupsInPairs: pattern.includes(',##,'),
    signFirst: pattern.startsWith('¤'),
    signApart: /\s/.test(pattern),
  };
}

/** Each language, and those of its regions that write numbers another way. */
function numberStyles() {
  const isOwnWay = (language) => (locale) =>
    new RegExp(`^${language}-([A-Z]{2}|\\d{3})$`).test(locale) &&
    !isDeepStrictEqual(numberStyle(locale), numberStyle(language));
  return tableOf(
    LANGUAGES.flatMap((language) => [language, ...LOCALES.filter(isOwnWay(language))]),
    numberStyle,
  );
}

function digits() {
  const systems = supplemental('numberingSystems');
  return tableOf(
    Object.keys(systems).filter((name) => systems[name]._digits),
    (name) => systems[name]._digits,
  );
}

const zones = () =>
  Object.fromEntries(
    RAW_ZONES.map(({ name, group, countryCode, mainCities }) => [
      name,
      { aliases: group.filter((alias) => alias !== name), country: countryCode, cities: mainCities },
    ]),
  );

const cityIn = (language, zone) =>
  zone
    .split('/')
    .reduce((area, part) => area?.[part], localeData('dates', language, 'timeZoneNames').dates.timeZoneNames.zone)
    ?.exemplarCity;

/** CLDR files a renamed zone under its first name, such as Asia/Saigon, and leaves out a city that reads as its zone. */
function cityName(language, { name, group }) {
  const plain = name.split('/').at(-1).replaceAll('_', ' ');
  const filedAs = group.find((alias) => cityIn('und', alias) === plain);
  return cityIn(language, name) ?? (filedAs && cityIn(language, filedAs)) ?? plain;
}

/** By currency code, country code and zone, no two of which look alike. */
function names(language) {
  const { territories } = localeData('localenames', language, 'territories').localeDisplayNames;
  const countries = distinct([...Object.keys(mainCurrencies()), ...RAW_ZONES.map(({ countryCode }) => countryCode)]);
  return {
    ...tableOf(Object.keys(currencies()), (code) => currencyIn(language, code).displayName),
    ...tableOf(countries, (country) => territories[country]),
    ...Object.fromEntries(RAW_ZONES.map((zone) => [zone.name, cityName(language, zone)])),
  };
}

/** The tables in lib/i18n/regions, by file name. */
const regionFiles = () => ({
  'currencies.json': currencies(),
  'digits.json': digits(),
  'main-currencies.json': mainCurrencies(),
  'number-styles.json': numberStyles(),
  'zones.json': zones(),
  ...Object.fromEntries(LANGUAGES.map((language) => [`names-${language}.json`, names(language)])),
});

module.exports = { regionFiles };
