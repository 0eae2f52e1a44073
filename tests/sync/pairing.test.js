const { issuePairCode, removePeer, searchForDevices, setAutomatic } = require('@/lib/actions/sync');
const { neighboursOf, readAddress } = require('@/lib/domain/sync/addresses');
const { framesOver } = require('@/lib/sync/frames');
const { hearGreeting } = require('@/lib/sync/meeting');
const { encode } = require('@/lib/sync/messages');
const { backupText } = require('../storage/sample');
const { pairings } = require('../fixtures/format-1/desks.figures.json');
const { createDesks, sharedBooks } = require('./desks');

let desks, a, stay;
beforeEach(async () => {
  desks = createDesks();
  a = await desks.hotel('a');
  stay = await a.walkIn({ deposit: 2000 });
});
afterEach(() => desks.close());

const failsWith = (attempt, reason) => expect(attempt).rejects.toMatchObject({ key: `sync.failed.${reason}` });

function recordTraffic() {
  const writes = [];
  desks.wifi.wire = (bytes) => (writes.push(Buffer.from(bytes)), bytes);
  return () => Buffer.concat(writes).toString('latin1');
}

test('a fresh device joins on any plan, and keeps the books across a restart', async () => {
  const b = await desks.joined('b', a, { tier: 'free' });
  await desks.restart(b);
  expect(sharedBooks(b)).toEqual(sharedBooks(a));
  expect(b.balance(stay)).toBe(8000);
  const sent = Object.values(sharedBooks(a)).flatMap(Object.keys).length;
  expect(a.station.peers.all()).toMatchObject([{ name: 'Phone b', address: b.address, lastSync: { sent } }]);
  await expect(desks.sync(b, a)).rejects.toMatchObject({ key: 'common.refused.needs.business' });
});

test('a wrong code is refused before any data moves, and the right one still works, however it is typed', async () => {
  const b = await desks.fresh('b');
  const code = desks.showCode(a);
  expect(code).toMatch(/^([0-9A-Z]{4}-){3}[0-9A-Z]{4}$/);
  const traffic = recordTraffic();
  await failsWith(desks.pair(b, a, 'AAAA-AAAA-AAAA-AAAA'), 'wrongCode');
  expect(traffic().length).toBeLessThan(400);
  expect([a.station.peers.all(), b.station.peers.all(), b.books.count('property')]).toEqual([[], [], 0]);

  await desks.pair(b, a, ` ${code.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o')} `);
  expect(b.balance(stay)).toBe(8000);
});

test('a code works once', async () => {
  const code = desks.showCode(a);
  await desks.pair(await desks.fresh('b'), a, code);
  await failsWith(desks.pair(await desks.fresh('c'), a, code), 'wrongCode');
});

test('of two devices that use one code at the same moment, one gets in', async () => {
  const code = desks.showCode(a);
  const rivals = [await desks.fresh('b'), await desks.fresh('c')];
  await Promise.allSettled(rivals.map((rival) => desks.pair(rival, a, code)));
  expect(rivals.map(({ books }) => books.count('property')).sort()).toEqual([0, 1]);
});

test('no record, code or secret is readable on the wire, and no secret is in a backup or the device list', async () => {
  const traffic = recordTraffic();
  const code = desks.showCode(a);
  await desks.pair(await desks.fresh('b'), a, code);
  const [secret] = a.station.keychain.values();
  for (const text of ['Ana Silva', 'Harbour Inn', 'USD', code.replaceAll('-', ''), secret]) {
    expect(traffic()).not.toContain(text);
  }
  expect((await backupText(a.store)) + JSON.stringify(a.station.peers.all())).not.toContain(secret);
});

test('a version 1 device hears that it is the older, and its pairing works once both are updated', async () => {
  const b = await desks.joined('b', a);
  for (const { deviceId, station } of [a, b]) {
    await station.peers.save(pairings[deviceId].peers);
    for (const [name, secret] of Object.entries(pairings[deviceId].keychain)) station.keychain.set(name, secret);
  }
  const connection = await b.station.sockets.connect(a.address);
  const frames = framesOver(connection, 5000);
  frames.send(encode({ version: 1, deviceId: 'b', name: 'Phone b', pairing: false, key: '09'.repeat(32) }));
  expect(await hearGreeting(frames)).toEqual({ version: 2, deviceId: 'a', name: 'Phone a' });
  connection.close();

  await b.pay(stay, 500);
  await desks.sync(b, a);
  expect(a.balance(stay)).toBe(7500);
});

test('two properties are never merged', async () => {
  const other = await desks.hotel('b');
  const before = sharedBooks(a);
  expect((await other.refusal(() => desks.pair(other, a))).key).toBe('sync.failed.otherProperty');
  expect([sharedBooks(a), a.station.peers.all()]).toEqual([before, []]);
});

test('amounts in two currencies are never merged', async () => {
  const b = await desks.joined('b', a);
  await b.put('property', { ...b.books.all('property')[0], currency: 'VND', currencyDigits: 0 });
  expect((await a.refusal(() => desks.sync(a, b))).key).toBe('sync.failed.otherCurrency');
});

test('a removed device is refused until it pairs again', async () => {
  const b = await desks.joined('b', a);
  await removePeer(a.station, a.actor, 'b');
  expect(a.station.keychain.size).toBe(0);
  await b.pay(stay, 500);
  expect((await a.refusal(() => desks.sync(b, a))).key).toBe('sync.failed.notPaired');
  await desks.pair(b, a);
  expect(a.balance(stay)).toBe(7500);
});

test("a device that has a peer's id without its secret is refused", async () => {
  const b = await desks.joined('b', a);
  b.station.keychain.set('peer.a', 'another secret');
  await failsWith(desks.sync(b, a), 'notPaired');
  await failsWith(desks.sync(a, b), 'notPaired');
});

test('an empty address, its own, and one that another device has taken each say so', async () => {
  await desks.joined('b', a);
  const c = await desks.joined('c', a);
  await failsWith(desks.sync(a, { deviceId: 'b', address: '127.0.0.99' }), 'unreachable');
  await failsWith(desks.sync(a, { deviceId: 'b', address: c.address }), 'unreachable');
  await failsWith(desks.pair(a, a), 'ownAddress');
});

test('pairing, syncing, searching and removing are for managers, but the desk’s device still answers', async () => {
  const b = await desks.joined('b', a);
  await a.addStaff('manager');
  a.staffId = await a.addStaff('desk');
  for (const attempt of [
    async () => issuePairCode(a.station, a.actor),
    () => desks.sync(a, b),
    () => searchForDevices(a.station, a.actor, { addresses: [b.address] }),
    () => removePeer(a.station, a.actor, 'b'),
    () => setAutomatic(a.station, a.actor, false),
  ]) {
    expect((await a.refusal(attempt)).key).toBe('common.refused.managerOnly');
  }
  expect(await desks.sync(b, a)).toMatchObject({ received: 2 });
});

test('a search names the devices at the addresses that it is given', async () => {
  const b = await desks.hotel('b');
  await desks.hotel('not-asked');
  const found = [];
  const addresses = [a.address, '127.0.0.98', b.address, '127.0.0.99'];
  await searchForDevices(a.station, a.actor, { addresses, onFound: (device) => found.push(device) });
  expect(found).toEqual([{ deviceId: 'b', name: 'Phone b', address: b.address }]);
});

test('a search keeps to the device’s own network, nearest first', () => {
  const around = (subnet) => neighboursOf({ address: '127.0.0.10', subnet });
  expect(around('255.255.255.248')).toEqual([9, 11, 12, 13, 14].map((last) => `127.0.0.${last}`));
  expect(around('255.255.0.0')).toHaveLength(253);
  expect(around('255.255.255.255')).toEqual([]);
});

test.each([
  ['127.0.0.2', '127.0.0.2'],
  [' 127,0,0, 002 ', '127.0.0.2'],
  ['127.0.0', undefined],
  ['127.0.0.256', undefined],
  ['localhost', undefined],
])('the address typed as "%s" is %s', (typed, address) => {
  expect(readAddress(typed)).toBe(address);
});
