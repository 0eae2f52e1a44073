const { openDisk } = require('@/lib/device/disk');
const { TABLE_SCHEMAS } = require('@/lib/domain/records/tables');
const { withChecksum } = require('@/lib/storage/json');
const { device } = require('../fakes/expo-file-system');
const { open, commitAll, foldedStore, newest, edit } = require('./on-device');
const { PICTURE, checkIn, idsOf, longNote, onboarding, payment, recordsOf } = require('./sample');

jest.mock('expo-file-system', () => require('../fakes/expo-file-system'));
beforeEach(() => device.reset());
afterEach(() => jest.restoreAllMocks());

const pay = (id, amount) => ({ put: { payments: [payment(id, 'stay-a', amount)] } });

test('records, the epoch and the commit counter survive reopening and folding', async () => {
  const store = await foldedStore();
  const reopened = await commitAll(await open(), pay('last'));
  expect(reopened.epoch).toBe(store.epoch);
  expect(reopened.books.all('payments').map((row) => row.seq)).toEqual([2, 3, 5, 6, 7]);
  expect(recordsOf((await open()).books)).toEqual(recordsOf(reopened.books));
});

test('a fold in the background empties a long journal, leaves a short one, and keeps a commit made meanwhile', async () => {
  const store = await commitAll(await open(), onboarding, checkIn('a'));
  await store.foldIfDue();
  expect(device.text(newest('journal.jsonl'))).toContain('payment-a');
  await commitAll(store, longNote('filler'));
  await Promise.all([store.foldIfDue(), commitAll(store, pay('meanwhile'))]);
  expect(device.text(newest('journal.jsonl'))).not.toContain('payment-a');
  expect(idsOf((await open()).books, 'payments')).toEqual(expect.arrayContaining(['payment-a', 'meanwhile']));
});

test('a commit is one flush and one write, however long the journal is, and an empty one is none', async () => {
  const store = await commitAll(await open(), onboarding, longNote('filler'));
  device.steps = 0;
  await commitAll(store, { put: { payments: [] } }, checkIn('a'));
  expect([device.steps, store.revision]).toEqual([2, 3]);
});

test('each commit decides on the books that the one before left', async () => {
  const store = await open();
  const next = (books) => pay(`p${books.count('payments')}`);
  await Promise.all([store.commit(next), store.commit(next)]);
  expect(idsOf(store.books, 'payments')).toEqual(['p0', 'p1']);
});

test('a row that could not be read back is refused with its whole action', async () => {
  const store = await open();
  const changes = { put: { ...checkIn('a').put, ...pay('bad', 10.5).put } };
  await expect(store.commit(() => changes)).rejects.toMatchObject({ details: { values: { fields: 'amount' } } });
  expect((await open()).books.count('stays')).toBe(0);
});

test('a full disk is named, and leaves the books as they were', async () => {
  const store = await foldedStore();
  const listener = jest.fn();
  store.subscribe(listener);
  device.freeBytes = 40;
  await expect(store.commit(() => pay('lost'))).rejects.toMatchObject({ key: 'data.write.diskFull' });
  expect(listener).not.toHaveBeenCalled();
  expect(store.books.get('payments', 'lost')).toBeUndefined();
  expect(recordsOf((await open()).books)).toEqual(recordsOf(store.books));
});

test('the books open on a full disk although a fold is due', async () => {
  await commitAll(await open(), onboarding, longNote('filler'));
  device.freeBytes = 0;
  expect(idsOf((await open()).books, 'guests')).toEqual(['filler']);
});

test('failed writes of any length never come back, and are not taken for damage', async () => {
  const store = await commitAll(await open(), onboarding);
  for (const keep of [(n) => n - 1, () => 1, (n) => n - 2, () => 2, (n) => n >> 1, () => 1, () => 0, (n) => n - 1]) {
    device.failAt(1, { keep, fatal: false });
    await expect(store.commit(() => checkIn('lost'))).rejects.toMatchObject({ key: 'data.write.failed' });
    expect(recordsOf((await open()).books)).toEqual(recordsOf(store.books));
  }
  await commitAll(store, checkIn('a'));
  expect(recordsOf((await open()).books)).toEqual(recordsOf(store.books));
});

test.each(['payments.json', 'journal.jsonl', 'manifest.json'])('an unreadable %s stops the opening', async (name) => {
  const { books } = await foldedStore();
  device.unreadable.add(newest(name));
  await expect(open()).rejects.toMatchObject({ key: 'data.open.unreadable' });
  device.restart();
  expect(recordsOf((await open()).books)).toEqual(recordsOf(books));
});

test('a folder that lists as empty is not taken for a fresh install', async () => {
  const { books } = await foldedStore();
  device.unreadable.add('/document/books');
  await expect(open()).rejects.toMatchObject({ key: 'data.open.unreadable' });
  device.restart();
  expect(recordsOf((await open()).books)).toEqual(recordsOf(books));
});

test('a store of a newer format is left alone', async () => {
  await foldedStore();
  edit('manifest.json', () => withChecksum('{"format":3}'));
  await expect(open()).rejects.toMatchObject({ key: 'data.open.newer' });
});

test('only the journal is validated where the tables are as they were written', async () => {
  await foldedStore();
  const validate = jest.spyOn(TABLE_SCHEMAS.payments, 'safeParse');
  await open();
  expect(validate.mock.calls.map(([row]) => row.id)).toEqual(['payment-c', 'payment-d']);
});

test('one older generation is kept', async () => {
  for (const id of ['a', 'b', 'c']) await commitAll(await open(), longNote(id));
  await open();
  expect((await (await openDisk()).list('books')).sort()).toEqual(['3-1', '4-1']);
});

test('pictures are kept by name, and no name leads out of their folder', async () => {
  const { pictures } = await foldedStore();
  const name = await pictures.save(PICTURE);
  expect(await (await open()).pictures.read(name)).toBe(PICTURE);
  await pictures.remove(name);
  expect(await pictures.read(name)).toBeUndefined();
  await pictures.remove('../books');
  expect((await open()).books.count('stays')).toBe(4);
  await expect(pictures.save('data:image/png;base64,"><b>')).rejects.toMatchObject({ key: 'data.write.notPicture' });
});

describe('the log of the latest changes', () => {
  const logged = () => device.entries.get('/sqlite').rows.length;

  test('keeps a change for two minutes, and no longer', async () => {
    const store = await commitAll(await open(), onboarding);
    await store.rest();
    expect(logged()).toBeGreaterThan(0);
    jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 121_000);
    await store.rest();
    expect(logged()).toBe(0);
  });

  test('is started afresh if it is damaged', async () => {
    const { books } = await foldedStore();
    device.entries.set('/sqlite', { isCorrupt: true });
    expect(recordsOf((await open()).books)).toEqual(recordsOf(books));
  });

  test('does not delete again a picture that a restore has brought back', async () => {
    const store = await commitAll(await open(), onboarding);
    await store.pictures.remove(await store.pictures.save(PICTURE, 'logo'));
    const tables = { property: [{ ...store.books.all('property')[0], logoUri: 'logo' }] };
    await store.replace(() => ({ tables, pictures: new Map([['logo', PICTURE]]) }));
    expect(await (await open()).pictures.read('logo')).toBe(PICTURE);
  });
});
