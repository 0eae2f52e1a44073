const { i18n } = require('@/lib/i18n');
const { LANGUAGES } = require('@/lib/i18n/languages');

const entriesOf = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : entriesOf(value, `${prefix}${key}.`),
  );

const stringsIn = (language) => entriesOf(i18n.getResourceBundle(language, 'translation'));

const placeholdersByKey = (entries) =>
  Object.fromEntries(entries.map(([key, text]) => [key, text && (text.match(/{{.*?}}/g) ?? []).sort()]));

test.each(LANGUAGES.filter((language) => language !== 'en'))('%s has every key and placeholder', (language) => {
  const hasSingular = new Intl.PluralRules(language).select(1) === 'one';
  const needed = stringsIn('en').filter(([key]) => hasSingular || !key.endsWith('_one'));
  expect(placeholdersByKey(stringsIn(language))).toEqual(placeholdersByKey(needed));
});

test.each([
  ['en', ['1 night', '2 nights']],
  ['es', ['1 noche', '2 noches']],
  ['vi', ['1 đêm', '2 đêm']],
])('%s counts nights', (lng, expected) => {
  expect([1, 2].map((count) => i18n.t('stays.units.night', { lng, count }))).toEqual(expected);
});
