const { randomBytes } = require('node:crypto');
const { DiskFullError } = require('@/lib/device/disk-types');
const { tablesOf } = require('@/lib/storage/load');
const { newKeyPair, openChannel } = require('@/lib/sync/channel');
const { framesOver } = require('@/lib/sync/frames');
const { greet, hearGreeting } = require('@/lib/sync/meeting');
const { helloSchema, introSchema } = require('@/lib/sync/messages');
const { createDesks, sharedBooks } = require('./desks');

/** From each side: its greeting, hello, intro, rows, digest, the pictures that it wants, and "done". */
const WRITES = 14;

let desks, a, b, stay;
beforeEach(async () => {
  desks = createDesks();
  a = await desks.hotel('a');
  stay = await a.walkIn();
  b = await desks.joined('b', a);
  await a.pay(stay, 1000);
  await b.pay(stay, 200);
});
afterEach(() => desks.close());

const lastFailure = (hotel) => hotel.station.peers.all()[0].failure?.key;

async function expectRecovery(balance = 8800) {
  desks.wifi.wire = (bytes) => bytes;
  await desks.sync(b, a);
  expect(sharedBooks(a)).toEqual(sharedBooks(b));
  expect([a.balance(stay), lastFailure(a), lastFailure(b)]).toEqual([balance, undefined, undefined]);
}

async function expectFailure(reason) {
  expect((await a.refusal(() => desks.sync(a, b))).key).toBe(`sync.failed.${reason}`);
  expect(lastFailure(a)).toBe(`sync.failed.${reason}`);
}

/** Changes one of b's writes: 0 is its greeting, and 3 its rows. */
function changeWrite(number, change) {
  let count = 0;
  desks.wifi.wire = (bytes, { from }) =>
    from === b.address && count++ === number ? change(Buffer.from(bytes)) : bytes;
}

const bytesToSync = () => desks.bytesOf(() => desks.sync(a, b));

test.each([...Array(WRITES).keys()])('a connection cut at write %d loses nothing', async (number) => {
  desks.cutAtWrite(number);
  await desks.sync(a, b).catch(() => undefined);
  expect([lastFailure(a), lastFailure(b)]).toContain('sync.failed.dropped');
  await expectRecovery();
});

test('a device that goes quiet is given up on', async () => {
  a.station.patienceMs = 300;
  changeWrite(0, (bytes) => bytes.subarray(0, 9));
  await expectFailure('timeout');
  a.station.patienceMs = b.station.patienceMs;
  await expectRecovery();
});

test.each([
  ['oversized', 0, (bytes) => bytes.fill(1, 0, 4)],
  ['oversized', 3, (bytes) => bytes.fill(255, 0, 4)],
  ['malformed', 0, (bytes) => bytes.fill('?', 4)],
  ['malformed', 0, (bytes) => bytes.fill('z', bytes.indexOf('"key":"') + 7, bytes.length - 2)],
  ['malformed', 3, (bytes) => bytes.fill(bytes[20] ^ 1, 20, 21)],
  ['newer', 0, (bytes) => bytes.fill('3', 15, 16)],
  ['older', 0, (bytes) => bytes.fill('1', 15, 16)],
])('"%s" at message %d is told, and loses nothing', async (reason, number, change) => {
  changeWrite(number, change);
  await expectFailure(reason);
  await expectRecovery();
});

test('a peer’s message of the wrong shape is told, and changes nothing', async () => {
  const connection = await b.station.sockets.connect(a.address);
  const frames = framesOver(connection, 5000);
  const { privateKey, key } = newKeyPair(randomBytes);
  const caller = greet(frames, b.station, { key });
  const handshake = { side: 'caller', caller, answerer: await hearGreeting(frames), privateKey };
  const channel = await openChannel(b.station, frames, { ...handshake, secret: b.station.keychain.get('peer.a') });
  await channel.swap(helloSchema, { now: Date.parse(b.now) });
  await channel.swap(introSchema, { epoch: b.store.epoch, hasCheckpoint: true });
  await channel.send({ rows: 'none' });
  while (await connection.read());
  expect([lastFailure(a), a.balance(stay)]).toEqual(['sync.failed.malformed', 9000]);
  await expectRecovery();
});

test('a bad row is set aside once, its folio is marked, and the rest arrives', async () => {
  b.books.get('payments', await b.pay(stay, 300)).amount = -300;
  expect(await desks.sync(a, b)).toEqual({ received: 1, sent: 1, setAside: 1 });
  await desks.pair(a, b);
  expect(a.books.all('quarantine')).toMatchObject([{ table: 'payments', error: 'invalid: amount' }]);
  expect(a.account(stay)).toMatchObject({ incomplete: true, folio: { balance: 8800 } });
});

test('of two versions of one payment, the one that gives way is kept for review', async () => {
  await desks.sync(a, b);
  b.wait({ minutes: 1 });
  const [payment] = b.books.all('payments');
  await b.put('payments', { ...payment, note: 'Another version' });
  await expectRecovery();
  const setAside = [a, b].flatMap(({ books }) => books.all('quarantine')).map(({ rawJson }) => JSON.parse(rawJson));
  const notes = [a.books.get('payments', payment.id), ...setAside].map(({ note }) => note);
  expect(notes.sort()).toEqual(['Another version', undefined]);
});

test('a full disk is told, and the rows come again', async () => {
  a.disk.failure = new DiskFullError();
  expect((await a.refusal(() => desks.sync(a, b))).key).toBe('data.write.diskFull');
  a.disk.failure = undefined;
  await expectRecovery();
});

test('devices that all call one another at once all get through', async () => {
  const c = await desks.joined('c', a);
  await desks.pair(c, b);
  for (const hotel of [a, b, c]) await hotel.pay(stay, 10);
  await Promise.all([a, b, c].flatMap((from, _, all) => all.map((to) => to !== from && desks.sync(from, to))));
  for (const { balance, station } of [a, b, c]) {
    expect([balance(stay), station.peers.all().filter(({ failure }) => failure)]).toEqual([8770, []]);
  }
});

test.each([...Array(WRITES).keys()])('a payment taken during write %d of a sync is not missed', async (number) => {
  let count = 0;
  desks.wifi.wire = (bytes) => (count++ === number && void a.pay(stay, 30), bytes);
  await desks.sync(a, b);
  await expectRecovery(8770);
});

test('a device that restores an old backup gets everything since then back', async () => {
  const tables = tablesOf(a.books);
  await a.pay(stay, 50);
  await desks.sync(a, b);
  await a.store.replace(() => ({ tables, pictures: new Map() }));
  await expectRecovery(8750);
});

test('commits that a power cut took back return from the peer, and the next ones are not missed', async () => {
  const flushed = [...a.disk.files];
  await a.pay(stay, 50);
  await desks.sync(a, b);
  for (const [path, text] of flushed) a.disk.files.set(path, text);
  await desks.restart(a);
  for (const amount of [1, 2, 4]) await a.pay(stay, amount);
  await expectRecovery(8743);
});

test('after the first sync only changes travel, also across restarts, and none comes back', async () => {
  for (let count = 0; count < 100; count++) await a.pay(stay, 1);
  expect(await bytesToSync()).toBeGreaterThan(4000);
  for (const hotel of [a, b]) await desks.restart(hotel);
  await b.pay(stay, 1);
  expect(await bytesToSync()).toBeLessThan(1800);
  expect(a.balance(stay)).toBe(8699);
});
