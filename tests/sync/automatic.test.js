const { setImmediate: tick } = require('node:timers/promises');
const { setAutomatic } = require('@/lib/actions/sync');
const { isOutOfTouch } = require('@/lib/sync/health');
const { createDesks } = require('./desks');

let desks, a, b, stay;
beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  desks = createDesks();
  a = await desks.hotel('a');
  stay = await a.walkIn();
  b = await desks.joined('b', a);
});
afterEach(() => {
  desks.close();
  jest.useRealTimers();
});

const peerOf = (hotel) => hotel.station.peers.all()[0];

/** Moves the timers on. The network is given all the time that it needs at each step. */
async function pass(seconds, stepMs = 500) {
  for (let passed = 0; passed < seconds * 1000; passed += stepMs) {
    jest.advanceTimersByTime(stepMs);
    for (let idle = 0; idle < 5; idle = desks.wifi.isIdle() ? idle + 1 : 0) await tick();
  }
}

test('a clerk’s payment is on every desk within 3 seconds, passed on if need be, and then they fall quiet', async () => {
  const c = await desks.joined('c', b);
  await a.addStaff('manager');
  a.staffId = await a.addStaff('desk');
  [a, b, c].forEach(desks.keepInStep);
  await pass(3);
  await Promise.all([a.pay(stay, 3000), c.pay(stay, 500)]);
  await pass(3);
  expect([a, b, c].map((hotel) => hotel.balance(stay))).toEqual([6500, 6500, 6500]);
  expect([a, b, c].flatMap(({ station }) => station.peers.all()).filter(({ failure }) => failure)).toEqual([]);
  expect(await desks.bytesOf(() => pass(50))).toBe(0);
});

test('a desk catches up when it starts, and does nothing once stopped', async () => {
  await a.pay(stay, 3000);
  const keeper = desks.keepInStep(b);
  await pass(1);
  expect(b.balance(stay)).toBe(7000);
  await b.pay(stay, 1);
  keeper.stop();
  expect(await desks.bytesOf(() => pass(120))).toBe(0);
});

test('a payment is saved while a sync hangs, and follows it', async () => {
  desks.keepInStep(a);
  let release;
  b.station.queue = new Promise((resolve) => (release = resolve));
  jest.advanceTimersByTime(500);
  while (!a.station.queue) await tick();
  await a.pay(stay, 3000);
  expect([a.balance(stay), b.balance(stay)]).toEqual([7000, 10000]);
  release();
  await pass(3);
  expect(b.balance(stay)).toBe(7000);
});

/** Lets three times the patience pass, with the network running. */
async function waitLong() {
  for (let waited = 0; waited < 3 * a.station.patienceMs; waited += 1000) {
    jest.advanceTimersByTime(1000);
    await tick();
  }
}

test('a desk that takes minutes to read a long history is waited for', async () => {
  await b.pay(stay, 3000);
  const reading = jest.spyOn(b.books, 'prepare').mockImplementation(() => (jest.advanceTimersByTime(100), false));
  const outcome = desks.sync(a, b).catch(({ key }) => key);
  while (reading.mock.calls.length === 0) await tick();
  await waitLong();
  reading.mockRestore();
  await pass(1);
  expect(await outcome).toMatchObject({ received: 1 });
});

test('a new desk that takes minutes to file the history is waited for', async () => {
  const c = await desks.fresh('c');
  const { moveFolder } = c.disk;
  let release;
  const slow = jest.spyOn(c.disk, 'moveFolder');
  slow.mockImplementationOnce((...args) =>
    new Promise((resolve) => (release = resolve)).then(() => moveFolder(...args)),
  );
  const outcome = desks.pair(c, a).catch(({ key }) => key);
  while (!release) await tick();
  await waitLong();
  release();
  await pass(1);
  expect(await outcome).toMatchObject({ setAside: 0 });
  expect([c.balance(stay), a.station.peers.all().filter(({ failure }) => failure)]).toEqual([10000, []]);
});

test.each(['a', 'b'])('a call waits its turn while %s is in a long sync with another desk', async (busy) => {
  await b.pay(stay, 3000);
  const { station } = { a, b }[busy];
  let release;
  const other = (station.queue = new Promise((resolve) => (release = resolve)));
  const outcome = desks.sync(a, b).catch(({ key }) => key);
  while (station.queue === other) await tick();
  await waitLong();
  release();
  await pass(1);
  expect(await outcome).toMatchObject({ received: 1 });
  expect([peerOf(a).failure, peerOf(b).failure]).toEqual([undefined, undefined]);
});

test('a payment taken at any point of a sync follows within 3 seconds', async () => {
  desks.keepInStep(a);
  for (let number = 0; number < 14; number++) {
    let count = 0;
    desks.wifi.wire = (bytes) => (count++ === number && void a.pay(stay, 10), bytes);
    await a.pay(stay, 90);
    await pass(3);
    expect(b.balance(stay)).toBe(9900 - 100 * number);
  }
});

test('with automatic sync off on one desk, records move only when a manager asks', async () => {
  await setAutomatic(b.station, b.actor, false);
  desks.keepInStep(a);
  await a.pay(stay, 3000);
  await b.pay(stay, 500);
  await pass(10);
  expect([a.balance(stay), b.balance(stay), peerOf(a).failure.key]).toEqual([7000, 9500, 'sync.failed.declined']);
  await desks.sync(a, b);
  expect(b.balance(stay)).toBe(6500);
});

test('desks find each other after both addresses change, also where a stranger has the old one', async () => {
  const stranger = await desks.hotel('stranger');
  const oldAddress = b.address;
  await desks.readdress(a, '127.0.0.9');
  await desks.readdress(b, '127.0.0.13');
  await desks.readdress(stranger, oldAddress);
  await a.pay(stay, 3000);
  desks.keepInStep(a);
  await pass(3);
  expect([b.balance(stay), peerOf(a).address, peerOf(b).address]).toEqual([7000, '127.0.0.13', '127.0.0.9']);
  expect(stranger.books.count('payments')).toBe(0);
});

test('a desk that gets no answer tries and searches ever less often, but at once for a change', async () => {
  await desks.readdress(b, undefined);
  const connect = jest.spyOn(a.station.sockets, 'connect');
  const tries = (address) => connect.mock.calls.filter(([each]) => each === address).length;
  desks.keepInStep(a);
  await pass(60);
  expect([tries(b.address) - tries('127.0.0.9'), tries('127.0.0.9')]).toEqual([5, 1]);
  await pass(3600, 10_000);
  connect.mockClear();
  await pass(3600, 10_000);
  expect([tries(b.address) - tries('127.0.0.9'), tries('127.0.0.9')]).toEqual([30, 2]);

  await desks.readdress(b, b.address);
  await a.pay(stay, 3000);
  await pass(1);
  expect([b.balance(stay), peerOf(a).failure]).toEqual([7000, undefined]);
});

test.each([
  [{ minutes: 1 }, 'failed', true, false],
  [{ minutes: 3 }, 'failed', true, true],
  [{ days: -1 }, 'failed', true, true],
  [{ days: 1 }, 'worked', true, false],
  [{ minutes: 59 }, 'worked', false, false],
  [{ minutes: 61 }, 'worked', false, true],
])('%j after a sync, where the last try %s and automatic is %s, out of touch is %s', async (time, last, isOn, is) => {
  a.wait(time);
  await desks.readdress(b, undefined);
  if (last === 'failed') await a.refusal(() => desks.sync(a, b));
  expect(isOutOfTouch(peerOf(a), a.now, isOn)).toBe(is);
});

test('clocks that disagree are noticed on both desks, told once, and forgotten when corrected', async () => {
  async function clocksAfter(change) {
    b.wait(change);
    await desks.sync(a, b);
    return [peerOf(a).clock, peerOf(b).clock];
  }
  expect(await clocksAfter({ minutes: 4 })).toEqual([undefined, undefined]);
  expect(await clocksAfter({ minutes: 56 })).toEqual([
    { aheadMs: 3_600_000, isTold: false },
    { aheadMs: -3_600_000, isTold: false },
  ]);
  peerOf(a).clock.isTold = true;
  expect(await clocksAfter({ seconds: 20 })).toMatchObject([{ isTold: true }, { isTold: false }]);
  expect(await clocksAfter({ days: 1 })).toMatchObject([{ isTold: false }, { isTold: false }]);
  expect(await clocksAfter({ hours: -25 })).toEqual([undefined, undefined]);
});
