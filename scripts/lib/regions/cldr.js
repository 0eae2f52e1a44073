const { availableLocales } = require('cldr-core/availableLocales.json');
const { expo } = require('../../../app.json');

const LANGUAGES = Object.keys(expo.locales);
const LOCALES = availableLocales.full;

const supplemental = (name) => require(`cldr-core/supplemental/${name}.json`).supplemental[name];

const localeData = (subject, locale, name) => require(`cldr-${subject}-full/main/${locale}/${name}.json`).main[locale];

const currencyIn = (locale, code) => localeData('numbers', locale, 'currencies').numbers.currencies[code] ?? {};

const tableOf = (keys, valueOf) => Object.fromEntries(keys.map((key) => [key, valueOf(key)]));

const distinct = (items) => [...new Set(items.filter(Boolean))];

module.exports = { LANGUAGES, LOCALES, currencyIn, distinct, localeData, supplemental, tableOf };
