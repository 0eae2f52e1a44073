const { readFileSync } = require('node:fs');
const { readBackup } = require('@/lib/storage/backup-read');
const { writeBackup } = require('@/lib/storage/backup-write');
const { openStore } = require('@/lib/storage/store');
const { createMemoryDisk } = require('../fakes/memory-disk');
const storeFixture = require('../fixtures/format-1-store.json');
const { PICTURE, asFile, checkIn, env, guest, idsOf, onboarding, recordsOf } = require('./sample');

const fixture = readFileSync(require.resolve('../fixtures/format-1.backup'), 'utf8');
const { tables } = JSON.parse(fixture);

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

describe('format 1, which every later version must open', () => {
  test('the store', async () => {
    const store = await openStore(createMemoryDisk(storeFixture), env);
    expect(recordsOf(store.books)).toMatchObject(tables);
    expect(await store.pictures.read('logo')).toBe(JSON.parse(fixture).pictures[0].data);
  });

  test.each([
    ['as written', fixture],
    ['with a byte-order mark', `\ufeff${fixture}`],
    ['with CRLF', fixture.replaceAll('\n', '\r\n')],
    ['re-indented', JSON.stringify(JSON.parse(fixture), null, '\t')],
    ['on one line', JSON.stringify(JSON.parse(fixture))],
  ])('the backup %s', async (_, text) => {
    expect(recordsOf((await restore(text)).books)).toMatchObject(tables);
  });
});

test('a backup brings back every record and picture, into a new epoch', async () => {
  const store = await restore(fixture);
  const copy = await restore((await writeBackup(store, env.now())).text);
  expect(recordsOf(copy.books)).toEqual(recordsOf(store.books));
  expect(await copy.pictures.read('logo')).toBe(await store.pictures.read('logo'));
  const { epoch } = copy;
  expect((await restore(fixture, copy)).epoch).not.toBe(epoch);
});

test.each([
  ['newer', changed((file) => (file.version = 2))],
  ['newer', '{"version": 2, "createdAt": "2030'],
  ['cutOff', fixture.slice(0, fixture.length >> 1)],
  ['cutOff', JSON.stringify(JSON.parse(fixture), null, 2).replace(/\}[^}]*\}$/, '}')],
  ['empty', ' \n'],
  ['notBackup', 'name,amount\nLan,5'],
  ['notBackup', '{"name": "other", "version": 3}'],
  ['notBackup', '{"version": 1, "tables": {"rooms": []}}'],
  ['damagedProperty', changed((file) => (file.tables.property[0].currencyDigits = 7))],
  ['damagedProperty', JSON.stringify(JSON.parse(fixture)).replace('3000', 'NaN')],
  ['twoProperties', changed((file) => file.tables.property.push({ ...file.tables.property[0], id: 'other' }))],
  ['unknownZone', changed((file) => (file.tables.property[0].timeZone = 'Mars/Olympus'))],
])('refuses a file as %s', async (cause, text) => {
  await expect(readBackup(asFile(text), env)).rejects.toMatchObject({ key: `data.restore.${cause}` });
});

test('a file over the limit is refused unread', async () => {
  const text = jest.fn();
  await expect(readBackup({ size: 200_000_001, text }, env)).rejects.toMatchObject({ key: 'data.restore.tooLarge' });
  expect(text).not.toHaveBeenCalled();
});

test.each([
  ['a wrong value', changed((file) => (file.tables.payments[0].amount = 30.5)), 'invalid: amount', 'stay-a'],
  ['broken JSON', fixture.replace('"amount":3000', '"amount":#000'), 'unreadable', 'stay-a'],
  ['a lost row', changed((file) => file.tables.payments.shift()), 'missing', undefined],
])('%s in a backup is set aside and counted', async (_, text, error, stayId) => {
  const backup = await readBackup(asFile(text), env);
  expect(backup.damagedRows).toBe(1);
  expect(backup.tables.quarantine.at(-1)).toMatchObject({ table: 'payments', error, stayId });
  expect(backup.tables.payments).toHaveLength(3);
});

test('the rows of a table that this version does not know are kept for review', async () => {
  const { books } = await restore(changed((file) => (file.tables.vouchers = [{ id: 'v' }])));
  expect(books.all('quarantine').at(-1)).toMatchObject({ rawJson: '{"id":"v"}', error: 'unknown: vouchers' });
});

test('the safety copy outlives folds and reopening, pictures included', async () => {
  const disk = createMemoryDisk();
  const first = await restore(fixture, await openStore(disk, env));
  expect(first.safetyCopyAt).toBeUndefined();
  const before = recordsOf(first.books);
  const logo = await first.pictures.read('logo');
  await restore(
    changed((file) => (file.pictures[0].data = PICTURE)),
    first,
  );
  expect(await first.pictures.read(first.books.all('property')[0].logoUri)).toBe(PICTURE);
  for (const id of 'abc') {
    await (await openStore(disk, env)).commit(() => ({ put: { guests: [guest(id, { note: id.repeat(200_000) })] } }));
  }

  const store = await openStore(disk, env);
  expect(store.safetyCopyAt).toBe(env.now().toISOString());
  const safetyCopy = await store.readSafetyCopy();
  await store.replace(() => safetyCopy);
  expect(recordsOf(store.books)).toEqual(before);
  expect(await store.pictures.read('logo')).toBe(logo);
});

test('a picture name in a backup cannot lead out of the pictures folder', async () => {
  const disk = createMemoryDisk();
  const text = fixture.replaceAll('"logo"', '"../books/9-9/rooms.json"');
  const store = await restore(text, await openStore(disk, env));
  expect([...disk.files.keys()].filter((path) => path.includes('..'))).toEqual([]);
  expect(await store.pictures.read(store.books.all('property')[0].logoUri)).toMatch(/^data:image/);
});

test('the oldest pictures are left out to stay under the limit, and records never are', async () => {
  const store = await openStore(createMemoryDisk(), env);
  await store.commit(() => onboarding);
  const names = [];
  for (const day of [1, 2, 3]) {
    const docImageUri = await store.pictures.save(`data:image/png;base64,${'A'.repeat(10_000)}`);
    const updatedAt = `2027-01-0${day}T00:00:00.000Z`;
    await store.commit(() => ({ put: { guests: [guest(`g${day}`, { docImageUri, updatedAt })] } }));
    names.unshift(docImageUri);
  }
  const { text, picturesLeftOut } = await writeBackup(store, env.now(), { limitBytes: 25_000 });
  expect(Buffer.byteLength(text)).toBeLessThan(25_000);
  expect(picturesLeftOut).toBe(1);
  expect(JSON.parse(text).pictures.map(({ name }) => name)).toEqual(names.slice(0, 2));
  await expect(writeBackup(store, env.now(), { limitBytes: 2100 })).rejects.toMatchObject({
    key: 'data.backup.tooLarge',
  });
});

test('a commit made while a backup is written is wholly left out of it', async () => {
  const store = await restore(fixture);
  const onProgress = () => store.commit(() => checkIn('late'));
  const { books } = await restore((await writeBackup(store, env.now(), { onProgress })).text);
  expect([idsOf(books, 'stays'), books.count('payments')]).toEqual([['stay-a', 'stay-b'], 4]);
});
