const { openDisk } = require('@/lib/device/disk');
const { rescueBooks } = require('@/lib/storage/rescue');
const { device } = require('../fakes/expo-file-system');
const { open, commitAll, foldedStore, newest, edit, dropFirstGeneration } = require('./on-device');
const { checkIn, env, idsOf, onboarding, recordsOf } = require('./sample');

jest.mock('expo-file-system', () => require('../fakes/expo-file-system'));
beforeEach(() => device.reset());

const setAside = (books) => books.all('quarantine').map(({ table, error, stayId }) => [table, error, stayId]);

test.each([
  ['a wrong value', 'payments.json', '"amount":100000', '"amount":-1', 'a', ['payments', 'invalid: amount', 'stay-a']],
  ['broken JSON', 'payments.json', '"kind":', '"kind"#', 'a', ['payments', 'unreadable', 'stay-a']],
  ['a broken folio id', 'payments.json', 'stay-a"', 'st#y-a', 'a', ['payments', 'unreadable', 'stay-a']],
  ['a lost line break', 'payments.json', '},\n', '##', 'a', ['payments', 'unreadable', 'stay-a']],
  ['a repeated id', 'payments.json', 'payment-b', 'payment-a', 'b', ['payments', 'changed', 'stay-b']],
  ['a broken journal row', 'journal.jsonl', '"method":', '"method"#', 'c', ['payments', 'unreadable', 'stay-c']],
  ['a changed journal row', 'journal.jsonl', '"amount":1', '"amount":9', 'c', ['payments', 'changed', 'stay-c']],
  ['a changed table', 'payments.json', '"amount":1', '"amount":9', 'a', ['payments', 'changed', 'stay-a']],
  ['a changed commit number', 'payments.json', '"seq":2', '"seq":3', 'a', ['payments', 'changed', 'stay-a']],
  ['another folio’s id', 'payments.json', 'stay-a', 'stay-b', 'a', ['payments', 'changed', 'stay-a']],
  [
    'a journal row on another folio',
    'journal.jsonl',
    /stay-c(?=","kind":"payment)/,
    'stay-d',
    'c',
    ['payments', 'changed', 'stay-c'],
  ],
])('%s is set aside once, and the rest opens', async (_, file, from, to, lost, record) => {
  const { epoch } = await foldedStore();
  edit(file, (text) => text.replace(from, to));
  await open();
  const store = await open();
  expect(setAside(store.books)).toEqual([record]);
  expect(idsOf(store.books, 'payments')).toEqual([...'abcd'.replace(lost, '')].map((name) => `payment-${name}`));
  expect(store.books.count('stays')).toBe(4);
  expect(store.epoch).not.toBe(epoch);
});

test('a set-aside row stays deleted', async () => {
  await foldedStore();
  edit('guests.json', (text) => text.replace('"fullName"', '"fullNome"'));
  const store = await open();
  await commitAll(store, { put: {}, remove: { quarantine: idsOf(store.books, 'quarantine') } });
  expect(setAside((await open()).books)).toEqual([]);
});

test('a commit that has gone from the journal is reported', async () => {
  await foldedStore();
  edit('journal.jsonl', (text) => text.replace(/.*payment-c.*/, ''));
  expect(setAside((await open()).books)).toEqual([['unknown', 'missing', undefined]]);
});

test.each([
  ['missing', () => device.entries.delete(newest('payments.json'))],
  ['empty', () => edit('payments.json', () => '')],
  ['an empty list', () => edit('payments.json', () => '[]')],
  ['cut short', () => edit('payments.json', (text) => text.slice(0, 60))],
])('a table that is %s is rebuilt from the generation before, or else reported', async (_, damage) => {
  const { books } = await foldedStore();
  damage();
  const damaged = [...device.entries];
  expect(recordsOf((await open()).books)).toEqual(recordsOf(books));
  device.reset(damaged);
  dropFirstGeneration();
  expect(setAside((await open()).books)).toEqual([
    ['payments', expect.any(String), 'stay-a'],
    ['payments', 'missing', 'stay-b'],
  ]);
});

test('a power cut that empties a whole fold loses nothing from before it', async () => {
  await foldedStore();
  for (const path of device.files('/document/books/2-1')) device.put(path, '');
  const store = await commitAll(await open(), checkIn('e'));
  expect(store.books.all('payments').map((row) => [row.id, row.seq])).toEqual([
    ['payment-a', 2],
    ['payment-b', 3],
    ['payment-e', 5],
  ]);
});

test.each([
  ['its table', 'property.json', foldedStore],
  ['the journal', 'journal.jsonl', async () => commitAll(await open(), onboarding, checkIn('a'))],
])('a property damaged in %s keeps its currency', async (_, file, create) => {
  await create();
  const sound = [...device.entries];
  for (const digits of ['#', '2']) {
    device.reset(sound);
    edit(file, (text) => text.replace('"currencyDigits":0', `"currencyDigits":${digits}`));
    const { books } = await open();
    expect(books.all('property')).toMatchObject([{ currency: 'VND', currencyDigits: 0 }]);
    expect(books.count('quarantine')).toBe(1);
  }
});

test('with both copies of the property damaged, the books are rescued rather than hidden', async () => {
  await foldedStore();
  for (const file of ['property.json', 'property-spare.json']) edit(file, (text) => text.replace('VND', '###'));
  await expect(open()).rejects.toMatchObject({ key: 'data.open.noProperty' });
  const { books } = await rescueBooks(await openDisk(), env);
  expect(books.count('payments')).toBe(4);
  expect(books.all('quarantine')[0].rawJson).toContain('Sông Hàn');
});

test('a rescue reads round a file that cannot be read, and writes nothing', async () => {
  const { books } = await foldedStore();
  device.unreadable.add(newest('payments.json'));
  device.steps = 0;
  expect(recordsOf((await rescueBooks(await openDisk(), env)).books)).toEqual(recordsOf(books));
  expect(device.steps).toBe(0);
});
