/** @jest-environment <rootDir>/tests/property/environment.js */
const fc = require('fast-check');
const { deleteExpense, saveExpense } = require('@/lib/actions/expenses');
const { saveGuest } = require('@/lib/actions/guests');
const { setHousekeeping } = require('@/lib/actions/rooms');
const { openBalances } = require('@/lib/domain/folio/balances');
const { Refusal } = require('@/lib/domain/refusals/refusal');
const { roomCharges } = require('@/lib/domain/folio/room-charges');
const { shiftDay, daysBetween } = require('@/lib/domain/time/calendar');
const { index, oneOf, pick } = require('../property/dice');
const { createDesks, sharedBooks } = require('./desks');

const NIGHT = 5000;
const idIn = (hotel, table, at) => pick(hotel.books.all(table), at)?.id ?? 'none';
const day = (offset) => shiftDay('2027-06-10', offset);

/** Each takes a device, one of its stays and a random number. */
const ACTIONS = {
  reserve: (hotel, _stay, n) =>
    hotel.reserve({ roomId: idIn(hotel, 'rooms', n), end: `${day(1 + (n % 3))} 11:00`, deposit: 100 + n }),
  checkIn: (hotel, stay) => hotel.checkIn(stay),
  checkOut: (hotel, stay) => hotel.checkOut(stay, { basis: 'booked' }),
  cancel: (hotel, stay, n) => hotel.cancel(stay, { keep: n }),
  undoMove: (hotel, stay) => hotel.undoMove(stay),
  changeDates: (hotel, stay, n) => hotel.changeDates(stay, { end: `${day(1 + (n % 5))} 11:00` }),
  moveRoom: (hotel, stay, n) => hotel.moveRoom(stay, idIn(hotel, 'rooms', n)),
  charge: (hotel, stay, n) => hotel.charge(stay, 100 * n),
  pay: (hotel, stay, n) => hotel.pay(stay, 1 + 37 * n, { overpayment: 'credit' }),
  refund: (hotel, stay, n) => hotel.refund(stay, 1 + n),
  void: (hotel, stay, n) => hotel.void(stay, idIn(hotel, 'payments', n)),
  rename: (hotel, _stay, n) => hotel.do(saveGuest, { id: idIn(hotel, 'guests', n), fullName: `Guest ${n}` }),
  clean: (hotel, _stay, n) => hotel.do(setHousekeeping, { roomId: idIn(hotel, 'rooms', n), housekeeping: 'clean' }),
  spend: (hotel, _stay, n) => hotel.do(saveExpense, { id: `e${n % 2}`, date: day(0), category: 'Soap', amount: 1 + n }),
  unspend: (hotel, _stay, n) => hotel.do(deleteExpense, `e${n % 2}`),
};

const step = fc.record({
  kind: oneOf(...Object.keys(ACTIONS), 'checkIn', 'changeDates', 'sync', 'sync', 'sync', 'cut', 'cut', 'restart'),
  device: index,
  stay: index,
  n: index,
});
const skewInMinutes = oneOf(0, 3, -7, -600, 1500);

async function run(desks, skews, steps, accepted) {
  const a = await desks.hotel('a');
  await a.reserve({ deposit: 2000 });
  await a.walkIn();
  await a.addRoom();
  const hotels = [a, await desks.joined('b', a), await desks.joined('c', a)];
  await desks.pair(hotels[1], hotels[2]);
  hotels.forEach((hotel, at) => hotel.wait({ minutes: skews[at] }));

  const entered = new Map();
  const notePayments = ({ books, deviceId }) => {
    for (const row of books.all('payments')) if (row.deviceId === deviceId) entered.set(row.id, row.amount);
  };
  notePayments(a);
  for (const { kind, device, stay, n } of steps) {
    const hotel = pick(hotels, device);
    for (const each of hotels) each.wait({ seconds: n % 2 });
    desks.cutAtWrite(kind === 'cut' ? stay % 10 : -1);
    try {
      if (kind === 'restart') await desks.restart(hotel);
      else if (kind in ACTIONS)
        await ACTIONS[kind](hotel, idIn(hotel, 'stays', stay), n).then(() => notePayments(hotel));
      else await desks.sync(hotel, pick(hotels, device + 1 + (n % 2)));
      accepted.add(kind);
    } catch (error) {
      if (!(error instanceof Refusal) || kind === 'sync') throw error;
    }
    openBalances(hotel.books);
  }

  desks.cutAtWrite(-1);
  for (const at of [0, 1, 2]) await desks.sync(pick(hotels, steps.length + at), pick(hotels, steps.length + at + 1));
  const stays = a.books.all('stays');
  const due = stays.reduce((sum, { id }) => sum + Math.max(0, a.balance(id)), 0);
  for (const hotel of hotels) {
    expect(sharedBooks(hotel)).toEqual(sharedBooks(a));
    expect([hotel.books.count('quarantine'), openBalances(hotel.books).due.total]).toEqual([0, due]);
    const lines = stays.flatMap(({ id }) => hotel.folio(id).lines).filter(({ type }) => type === 'payment');
    expect(lines.map(({ id, record }) => [id, record.amount]).sort()).toEqual([...entered].sort());
  }
  for (const { id, status, plannedStart, plannedEnd } of stays) {
    const nights = status.startsWith('checked') ? daysBetween(plannedStart.slice(0, 10), plannedEnd.slice(0, 10)) : 0;
    expect(roomCharges(a.folio(id)).reduce((sum, { left }) => sum + left, 0)).toBe(nights * NIGHT);
  }
}

test('three devices with skewed clocks and cut connections end with the same books, each payment once and each room charged for its nights', async () => {
  const accepted = new Set();
  const property = fc.asyncProperty(
    fc.tuple(skewInMinutes, skewInMinutes, skewInMinutes),
    fc.array(step, { minLength: 30, maxLength: 70 }),
    (skews, steps) => {
      const desks = createDesks();
      return run(desks, skews, steps, accepted).finally(desks.close);
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 60, endOnFailure: true });
  expect(Object.keys(ACTIONS).filter((kind) => !accepted.has(kind))).toEqual([]);
});
