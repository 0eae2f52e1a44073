const { readFileSync } = require('node:fs');
const { isMarked } = require('@/lib/domain/books/marks');
const { withHousekeeping } = require('@/lib/domain/books/rooms');
const { readBackup } = require('@/lib/storage/backup-read');
const { openStore } = require('@/lib/storage/store');
const { createMemoryDisk } = require('../fakes/memory-disk');
const storeFixture = require('../fixtures/format-1-store.json');
const { asFile, backupText, checkIn, env, idsOf, recordsOf } = require('./sample');

const fixture = readFileSync(require.resolve('../fixtures/format-1.backup'), 'utf8');
// Format 1 counted a stay's moves for its sync. No record of format 2 does.
const { tables } = JSON.parse(fixture, (key, value) => (/^moves?$/.test(key) ? undefined : value));

const DEEP = '['.repeat(100_000) + ']'.repeat(100_000);

async function restore(text, store) {
  const target = store ?? (await openStore(createMemoryDisk(), env));
  const backup = await readBackup(asFile(text), env);
  await target.replace(() => backup);
  return target;
}

function changed(change) {
  const file = JSON.parse(fixture);
  change(file);
  return JSON.stringify(file);
}

/** Format 1's rows, with what format 2 keeps in other places put back. */
function asFormat1(books) {
  const records = recordsOf(books);
  const marked = (row) => ({ ...row, deleted: isMarked(books, 'deleted', row.id) });
  return {
    ...records,
    rooms: records.rooms.map((room) => withHousekeeping(books, room)),
    channels: records.channels.map(marked),
    expenses: records.expenses.map(marked),
  };
}

describe('format 1, which every later version must open', () => {
  test('the store', async () => {
    const store = await openStore(createMemoryDisk(storeFixture), env);
    expect(asFormat1(store.books)).toMatchObject(tables);
    expect(await store.pictures.read('logo')).toBe(JSON.parse(fixture).pictures[0].data);
  });

  test.each([
    ['as written', fixture],
    ['with a byte-order mark', `\ufeff${fixture}`],
    ['with CRLF', fixture.replaceAll('\n', '\r\n')],
    ['re-indented', JSON.stringify(JSON.parse(fixture), null, '\t')],
    ['pasted between other lines', `Here is the file:\n${fixture}\nSent from my phone`],
    ['on one line', JSON.stringify(JSON.parse(fixture))],
  ])('the backup %s', async (_, text) => {
    expect(asFormat1((await restore(text)).books)).toMatchObject(tables);
  });
});

test('a backup brings back every record and picture, into a new epoch', async () => {
  const store = await restore(fixture);
  const copy = await restore(await backupText(store));
  expect(recordsOf(copy.books)).toEqual(recordsOf(store.books));
  expect(await copy.pictures.read('logo')).toBe(await store.pictures.read('logo'));
  const { epoch } = copy;
  expect((await restore(fixture, copy)).epoch).not.toBe(epoch);
});

test.each([
  ['newer', changed((file) => (file.version = 3))],
  ['newer', '{"version": 3, "createdAt": "2030'],
  ['cutOff', fixture.slice(0, fixture.length >> 1)],
  ['cutOff', JSON.stringify(JSON.parse(fixture), null, 2).replace(/\}[^}]*\}$/, '}')],
  ['cutOff', fixture.slice(0, fixture.indexOf(',\n"pictures"'))],
  ['cutOff', JSON.stringify(JSON.parse(fixture)).split(',"pictures"')[0]],
  ['tooDeep', fixture.replace('3000', DEEP)],
  ['tooDeep', fixture.replace('"rooms":2', `"rooms":${DEEP}`)],
  ['tooDeep', fixture.replace('"Azul"', '"Azul').replace('3000', DEEP)],
  ['empty', ' \n'],
  ['notBackup', 'name,amount\nLan,5'],
  ['notBackup', '{"name": "other", "version": 3}'],
  ['notBackup', '{"version": 1, "tables": {"rooms": []}}'],
  ['damagedProperty', changed((file) => (file.tables.property[0].currencyDigits = 7))],
  ['damagedProperty', JSON.stringify(JSON.parse(fixture)).replace('3000', '{')],
  ['twoProperties', changed((file) => file.tables.property.push({ ...file.tables.property[0], id: 'other' }))],
  ['unknownZone', changed((file) => (file.tables.property[0].timeZone = 'Mars/Olympus'))],
])('refuses a file as %s', async (cause, text) => {
  await expect(readBackup(asFile(text), env)).rejects.toMatchObject({ key: `data.restore.${cause}` });
});

test.each([
  ['another valid amount', (text) => text.replace('"amount":3000', '"amount":3001')],
  ['two amounts swapped', (text) => text.replace(/(?<="amount":)(3000|2550)/g, (amount) => 5550 - amount)],
  ['a changed picture', (text) => text.replace('base64,iVB', 'base64,iVC')],
  ['another date', (text) => text.replace('"createdAt": "2027', '"createdAt": "2026')],
])('a backup with %s is named as changed', async (_, change) => {
  const text = await backupText(await restore(fixture));
  expect(await readBackup(asFile(text), env)).toMatchObject({ isChanged: false });
  expect(await readBackup(asFile(change(text)), env)).toMatchObject({ isChanged: true, damagedRows: 0 });
});

test('the checksum is the one that the docs define, which saved files depend on', async () => {
  const property = { id: 'ñ', name: 'Inn', currency: 'EUR', currencyDigits: 2, timeZone: 'UTC', more: [true, null] };
  const text = JSON.stringify({ version: 1, tables: { property: [property] }, checksum: '04244ad8' });
  expect(await readBackup(asFile(text), env)).toMatchObject({ isChanged: false });
});

test('a restore tells of pictures that the backup lacks', async () => {
  const without = changed((file) => (file.pictures = null));
  expect(await readBackup(asFile(fixture), env)).toMatchObject({ picturesMissing: 0, isChanged: false });
  expect(await readBackup(asFile(without), env)).toMatchObject({ picturesMissing: 1, damagedRows: 0 });
});

test.each([
  ['a wrong value', changed((file) => (file.tables.payments[0].amount = 30.5)), 'invalid: amount', 'stay-a'],
  ['broken JSON', fixture.replace('"amount":3000', '"amount":#000'), 'unreadable', 'stay-a'],
  ['a lost quote', fixture.replace('"amount":3000', '"amount:3000'), 'unreadable', 'stay-a'],
  ['a bad number on one line', changed(() => undefined).replace('3000', 'NaN'), 'unreadable', 'stay-a'],
  ['a lost row', changed((file) => file.tables.payments.shift()), 'missing', undefined],
])('%s in a backup is set aside and counted', async (_, text, error, stayId) => {
  const backup = await readBackup(asFile(text), env);
  expect(backup).toMatchObject({ damagedRows: 1, isChanged: true });
  expect(backup.tables.quarantine.at(-1)).toMatchObject({ table: 'payments', error, stayId });
  expect(backup.tables.payments).toHaveLength(3);
});

test('the rows of a table that this version does not know are kept for review', async () => {
  const { books } = await restore(changed((file) => (file.tables.vouchers = [{ id: 'v' }])));
  expect(books.all('quarantine').at(-1)).toMatchObject({ rawJson: '{"id":"v"}', error: 'unknown: vouchers' });
});

test('a picture name in a backup cannot lead out of the pictures folder', async () => {
  const disk = createMemoryDisk();
  const text = fixture.replaceAll('"logo"', '"../books/9-9/rooms.json"');
  const store = await restore(text, await openStore(disk, env));
  expect([...disk.files.keys()].filter((path) => path.includes('..'))).toEqual([]);
  expect(await store.pictures.read(store.books.all('property')[0].logoUri)).toMatch(/^data:image/);
});

test('a commit made while a backup is written is wholly left out of it', async () => {
  const store = await restore(fixture);
  const onProgress = () => store.commit(() => checkIn('late'));
  const { books } = await restore(await backupText(store, onProgress));
  expect([idsOf(books, 'stays'), books.count('payments')]).toEqual([['stay-a', 'stay-b'], 4]);
});
