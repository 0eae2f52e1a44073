const { readFileSync } = require('node:fs');
const path = require('node:path');
const { createBooks } = require('@/lib/domain/books/books');
const { digestView } = require('@/lib/domain/sync/digest');
const { tablesOf } = require('@/lib/storage/load');
const { createMemoryDisk } = require('../fakes/memory-disk');
const { restoreInto } = require('../support/backups');
const { figuresOf } = require('../support/figures');
const { openDevice } = require('../support/hotel');
const { createDesks } = require('../sync/desks');

const fixture = (name) => readFileSync(path.join(__dirname, '../fixtures/format-2', name), 'utf8');
const diskOf = (name) => createMemoryDisk(JSON.parse(fixture(`${name}.store.json`)));
const [HOTEL, MERGED] = ['hotel', 'desks'].map((name) => JSON.parse(fixture(`${name}.figures.json`)));
const clockOf = ({ now, timeZone }) => ({ now, timeZone });

test('a store of format 2 opens with the same figures, its history included', async () => {
  const hotel = await openDevice({ ...clockOf(HOTEL), disk: diskOf('hotel') });
  expect(hotel.books.atHand('payments').length).toBeLessThan(hotel.books.count('payments'));
  expect(await figuresOf(hotel, HOTEL)).toEqual(HOTEL);
});

test('its checks still tell which row of a shard has changed', async () => {
  const disk = diskOf('hotel');
  const file = 'history/4-1-0/payments.json';
  const [payment, ...others] = JSON.parse(disk.files.get(file));
  disk.files.set(file, disk.files.get(file).replace('"amount":', '"amount":1'));
  const { store } = await openDevice({ ...clockOf(HOTEL), disk });
  const { payments, quarantine } = await store.read(tablesOf);
  expect(quarantine).toMatchObject([{ error: 'changed', rowId: payment.id, stayId: payment.stayId }]);
  expect(payments).toEqual(expect.arrayContaining(others));
});

test('its shards’ digests are those of their rows, before and after they are read', async () => {
  const { store } = await openDevice({ ...clockOf(HOTEL), disk: diskOf('hotel') });
  const before = store.books.view(digestView);
  const afresh = createBooks(await store.read(tablesOf)).view(digestView);
  expect([before, store.books.view(digestView)]).toEqual([afresh, afresh]);
});

test('a backup of format 2 restores with the same figures', async () => {
  const hotel = await openDevice(clockOf(HOTEL));
  await restoreInto(hotel, fixture('hotel.backup'));
  expect(await figuresOf(hotel, HOTEL)).toEqual(HOTEL);
});

test('two desks of format 2 that had not synced merge to the same figures', async () => {
  const desks = createDesks();
  try {
    const a = await desks.fresh('a', { ...clockOf(MERGED), disk: diskOf('desk-a') });
    const b = await desks.fresh('b', { ...clockOf(MERGED), disk: diskOf('desk-b') });
    await desks.pair(a, b);
    for (const desk of [a, b]) expect(await figuresOf(desk, MERGED)).toEqual(MERGED);
  } finally {
    desks.close();
  }
});
