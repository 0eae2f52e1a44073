const { issueInvoice } = require('@/lib/actions/invoices');
const { readAccount } = require('@/lib/domain/folio/account');
const { openBalances } = require('@/lib/domain/folio/balances');
const { linesWithin, takingsOf } = require('@/lib/domain/folio/ledger');
const { usualMethod } = require('@/lib/domain/folio/payment-rules');
const { otherAccounts } = require('@/lib/domain/folio/related');
const { guestsLike, searchGuests } = require('@/lib/domain/guests/search');
const { warmUpSteps } = require('@/lib/domain/launch/warm-up');
const { readBoard } = require('@/lib/domain/rooms/board');
const { HistoryNeeded } = require('@/lib/storage/history/needed');
const { FOLD_AT } = require('@/lib/storage/recover');
const { restoreInto } = require('../support/backups');
const { openDevice, openHotel } = require('../support/hotel');
const { createDesks } = require('../sync/desks');
const { backupText, fingerprint } = require('./sample');

Object.assign(FOLD_AT, { whenIdle: 1 });

const NUMBERING = { printed: {}, hasPaired: false };

/** Twelve stays of 100.00 in June, each paid by card and invoiced. */
async function workJune(hotel) {
  const stays = [];
  for (let made = 0; made < 12; made++) stays.push(await hotel.walkIn({ guest: { fullName: `Guest ${made}` } }));
  hotel.setClock('2027-06-12 11:00');
  for (const folioId of stays) {
    await hotel.pay(folioId, 10000, { method: 'card' });
    await hotel.checkOut(folioId);
    await hotel.do(issueInvoice, { folioId, ...NUMBERING });
  }
  return stays;
}

/** Restarts in September with all of that filed, and gives the files of history that are read from then on. */
async function fileHistory(hotel) {
  hotel.setClock('2027-09-01 14:00');
  hotel.shardRows = 6;
  await hotel.reopen();
  await hotel.store.foldIfDue();
  const reads = [];
  const { read } = hotel.disk;
  hotel.disk.read = (path) => (path.startsWith('history/') && reads.push(path), read(path));
  await hotel.reopen();
  if (hotel.station) hotel.station.store = hotel.store;
  return reads;
}

async function oldHotel() {
  const hotel = await openHotel();
  const stays = await workJune(hotel);
  const whole = fingerprint(hotel.books);
  return { hotel, stays, whole, reads: await fileHistory(hotel) };
}

const accountOf = (hotel, id) => hotel.store.read((books) => readAccount(books, id, hotel.now));

function edit({ disk: { files } }, name, part, change) {
  const [path, text] = [...files].findLast(([each, content]) => each.endsWith(name) && content.includes(part));
  files.set(path, change(text));
}

test('a day at the desk reads no history, and still knows its invoice numbers and its usual method', async () => {
  const { hotel, reads } = await oldHotel();
  const folioId = await hotel.walkIn({ start: '2027-09-01 14:00', end: '2027-09-02 11:00' });
  await hotel.pay(folioId, 2000);
  const invoice = await hotel.do(issueInvoice, { folioId, ...NUMBERING });
  await hotel.store.foldIfDue();
  await hotel.reopen();
  const { books, now } = hotel;
  Array.from(warmUpSteps(books, hotel.now));
  expect([invoice.number, usualMethod(books), books.count('stays')]).toEqual(['INV-13', 'card', 13]);
  expect([readBoard(books, now).dueInHouse, openBalances(books, now).due.total]).toEqual([3000, 3000]);
  const day = { start: hotel.at('2027-09-01 00:00'), end: hotel.at('2027-09-02 00:00') };
  expect(takingsOf(linesWithin(books, day, now)).total).toBe(2000);
  expect(reads).toEqual([]);
});

test('an old figure is never given from part of its records, and they leave memory again', async () => {
  const { hotel, stays } = await oldHotel();
  await accountOf(hotel, stays[0]);
  const june = () => hotel.report('2027-06-01', '2027-06-30').revenue.total;
  expect(june).toThrow(HistoryNeeded);
  expect(await hotel.store.read(june)).toBe(120000);
  await hotel.store.rest();
  expect(hotel.books.atHand('payments')).toEqual([]);
});

test('a late charge brings an old folio back to the desk, through a restart and a fold, until it is paid', async () => {
  const { hotel, stays } = await oldHotel();
  await hotel.charge(stays[3], 1200);
  for (const pause of [
    () => hotel.store.rest(),
    () => hotel.reopen(),
    () => hotel.store.foldIfDue(),
    () => hotel.reopen(),
  ]) {
    await pause();
    expect(openBalances(hotel.books, hotel.now).due.folios).toMatchObject([{ id: stays[3], balance: 1200 }]);
  }
});

test('old debts are totalled without being read, and are found when their guest comes back', async () => {
  const hotel = await openHotel();
  const stays = await workJune(hotel);
  for (const folioId of stays.slice(0, 4)) await hotel.charge(folioId, 1200, { kind: 'fee' });
  const guest = { id: hotel.account(stays[0]).guest.id };
  const reads = await fileHistory(hotel);
  const outstanding = () => openBalances(hotel.books, hotel.now).due.total;
  expect([hotel.books.atHand('stays'), outstanding(), reads]).toEqual([[], 4800, []]);

  const folioId = await hotel.walkIn({ guest, start: '2027-09-01 14:00', end: '2027-09-02 11:00' });
  const others = await hotel.store.read((books) => otherAccounts(books, folioId, hotel.now));
  expect(others.map(({ id }) => id)).toEqual([stays[0]]);
  await hotel.pay(folioId, 6200, { alsoFolioIds: [stays[0]] });
  await hotel.reopen();
  expect(outstanding()).toBe(3600);
});

test('a guest search counts every match, and reads only the guests that it shows', async () => {
  const { hotel, reads } = await oldHotel();
  const guestReads = () => reads.filter((path) => path.endsWith('guests.json'));
  const search = (query) => hotel.store.read((books) => searchGuests(books, query, { limit: 1 }));
  expect([await search('Nobody'), guestsLike(hotel.books, { fullName: 'Guest' }), guestReads()]).toEqual([
    { guests: [], total: 0 },
    [],
    [],
  ]);
  expect(await search('guest 1')).toMatchObject({ guests: [{ fullName: 'Guest 1' }], total: 3 });
  expect(guestReads()).toHaveLength(1);

  edit(hotel, 'directory.txt', 'guest 10', (text) => text.replace('guest 10', 'guest 70'));
  await hotel.reopen();
  expect(await search('guest 10')).toMatchObject({ guests: [{ fullName: 'Guest 10' }], total: 1 });
});

test('a backup, a restore and the way back from it cover the history', async () => {
  const { hotel, whole } = await oldHotel();
  const other = await openDevice({ now: hotel.now });
  await restoreInto(other, await backupText(hotel.store));
  expect(fingerprint(other.books)).toBe(whole);

  await hotel.reopen();
  await restoreInto(hotel, await backupText((await openHotel({ name: 'Wrong', deviceId: 'wrong' })).store));
  for (const name of ['1', '2', '3']) await hotel.addRoom({ name }).then(hotel.store.foldIfDue);
  const [{ id }] = await hotel.store.safetyCopies();
  const copy = await hotel.store.readSafetyCopy(id);
  await hotel.store.deleteSafetyCopy(id);
  expect(await hotel.disk.list('history')).toEqual([]);
  await hotel.store.replace(() => copy);
  expect(await hotel.store.read(fingerprint)).toBe(whole);
});

test.each([
  ['when its folio is opened', (hotel, id) => accountOf(hotel, id)],
  [
    'by the check that runs while the desk is idle',
    async ({ store }) => {
      while (!(await store.checkHistory()));
    },
  ],
])('a changed amount in history is set aside %s, once', async (_, find) => {
  const { hotel, stays } = await oldHotel();
  edit(hotel, 'payments.json', stays[3], (text) => text.replace(new RegExp(`(${stays[3]}.*"amount":)1`), '$19'));
  await find(hotel, stays[3]);
  await hotel.reopen();
  expect(hotel.books.all('quarantine')).toMatchObject([{ table: 'payments', error: 'changed', stayId: stays[3] }]);
  expect(await accountOf(hotel, stays[3])).toMatchObject({ incomplete: true, folio: { balance: 10000 } });
  expect(await accountOf(hotel, stays[4])).toMatchObject({ incomplete: false, standing: 'settled' });
});

test.each([[['history.json']], [['manifest.json']], [['history.json', 'manifest.json']], [['rooms.json']]])(
  'history outlives the loss of %s',
  async (names) => {
    const { hotel, whole } = await oldHotel();
    for (const name of names) edit(hotel, name, '', () => '');
    await hotel.reopen();
    await hotel.reopen();
    expect(await hotel.store.read(fingerprint)).toBe(whole);
  },
);

test('history that cannot be read refuses what needs it, and nothing else', async () => {
  const { hotel, stays } = await oldHotel();
  const { read } = hotel.disk;
  hotel.disk.read = (path) =>
    path.startsWith('history/') ? Promise.reject(new Error('Input/output error')) : read(path);
  await expect(hotel.charge(stays[0], 100)).rejects.toMatchObject({ key: 'data.open.unreadable' });
  await hotel.addRoom();
  expect(hotel.books.count('quarantine')).toBe(0);
});

test('paired desks stay in step without reading history, but for a late entry or a new desk', async () => {
  const desks = createDesks();
  try {
    const [a, b] = [await desks.hotel('a'), await desks.fresh('b')];
    const stays = await workJune(a);
    await desks.pair(a, b);
    await desks.sync(a, b);
    const reads = [await fileHistory(a), await fileHistory(b)];
    await a.addRoom();
    expect(await desks.sync(a, b)).toMatchObject({ sent: 1 });
    expect(reads).toEqual([[], []]);

    await a.charge(stays[5], 1200);
    await desks.sync(a, b);
    expect(openBalances(b.books, b.now).due.total).toBe(1200);
    const c = await desks.fresh('c', { now: a.now });
    await desks.pair(b, c);
    expect(fingerprint(c.books)).toBe(await a.store.read(fingerprint));
  } finally {
    desks.close();
  }
});
