const { csvFile } = require('@/lib/documents/csv/csv-file');
const { createFormat } = require('@/lib/documents/format');
const { roomList } = require('@/lib/documents/room-list');
const { CURRENCIES } = require('@/lib/domain/money/currencies');
const { i18n } = require('@/lib/i18n');
const { regionFiles } = require('../../scripts/lib/regions/files');

test('the tables are what `npm run regions` writes from the installed CLDR', () => {
  for (const [name, table] of Object.entries(regionFiles())) {
    expect(require(`../../lib/i18n/regions/${name}`)).toEqual(table);
  }
});

test('a currency has the digits in everyday use, and funds and metals are not offered', () => {
  const codes = ['IDR', 'LAK', 'KHR', 'COP', 'VND', 'USD', 'SEK', 'KWD'];
  expect(codes.map((code) => CURRENCIES[code].digits)).toEqual([0, 0, 0, 0, 0, 2, 2, 3]);
  expect(new Set(Object.values(CURRENCIES).map(({ digits }) => digits))).toEqual(new Set([0, 2, 3]));
  expect(['CHE', 'CHW', 'USN', 'MXV', 'COU', 'XAU', 'XXX'].filter((code) => code in CURRENCIES)).toEqual([]);
});

test.each([
  ['es-ES', `1250,5;-10,05;'-10,05;Đỗ, Lan;"a;=1+1";'=1+1;;Gas`],
  ['vi-VN', `1250,5;-10,05;'-10,05;Đỗ, Lan;"a;=1+1";'=1+1;;Gas`],
  ['es-MX', `1250.5,-10.05,"'-10,05","Đỗ, Lan","a;=1+1",'=1+1,,Gas`],
])('a CSV in %s has the local separator and decimal mark, and text stays text', (locale, line) => {
  const format = createFormat({ currency: 'EUR', currencyDigits: 2, timeZone: 'UTC' }, locale);
  const row = [1250.5, -10.05, '-10,05', 'Đỗ, Lan', 'a;=1+1', '=1+1', undefined, 'Gas'];
  const { content } = csvFile({ t: i18n.t, format }, 'Revenue', { first: '2027-06-01', last: '2027-06-30' }, [row]);
  expect(new TextDecoder().decode(content)).toBe(line);
});

test.each([
  ['en', ['Garden suite'], 'Garden suite checks out today'],
  ['en', ['Garden suite', '101'], 'Garden suite and Room 101 check out today'],
  ['es', ['Suite jardín', '101'], 'Salen hoy: Suite jardín y Habitación 101'],
  ['vi', ['101', '102', 'Nhà vườn'], 'Phòng 101, Phòng 102 và Nhà vườn trả hôm nay'],
])('the reminder in %s names %j as a person would', (language, names, sentence) => {
  const t = i18n.getFixedT(language);
  expect(t('reminders.banner', { count: names.length, rooms: roomList(t, names) })).toBe(sentence);
});

test('a Vietnamese date keeps its numbers apart from the weekday’s, and on one line', () => {
  const { day } = createFormat({ currency: 'VND', currencyDigits: 0, timeZone: 'UTC' }, 'vi-VN');
  expect(day('2027-06-11', 'EEE d MMM')).toBe('Thứ 6, 11\u00a0thg\u00a06');
  expect(day('2027-12-01')).toBe('1\u00a0thg\u00a012 2027');
});
