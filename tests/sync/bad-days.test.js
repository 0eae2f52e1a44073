/** @jest-environment <rootDir>/tests/property/environment.js */
const fc = require('fast-check');
const { deleteExpense, saveExpense } = require('@/lib/actions/expenses');
const { saveGuest } = require('@/lib/actions/guests');
const { Refusal } = require('@/lib/domain/refusals/refusal');
const { createDesks, sharedBooks } = require('./desks');

const pick = (items, n) => items[n % items.length];

/** Each takes a desk, a stay and a random number. What they come to is tests/property's to check. */
const ACTIONS = {
  checkIn: (hotel, stay) => hotel.checkIn(stay),
  checkOut: (hotel, stay) => hotel.checkOut(stay, { basis: 'booked' }),
  undoMove: (hotel, stay) => hotel.undoMove(stay),
  changeDates: (hotel, stay, n) => hotel.changeDates(stay, { end: `2027-06-${12 + (n % 5)} 11:00` }),
  pay: (hotel, stay, n) => hotel.pay(stay, 1 + 37 * n, { overpayment: 'credit' }),
  rename: (hotel, stay, n) => hotel.do(saveGuest, { id: hotel.stay(stay).guestId, fullName: `Guest ${n}` }),
  spend: (hotel, _stay, n) =>
    hotel.do(saveExpense, { id: `e${n % 2}`, date: '2027-06-09', category: 'Soap', amount: 1 + n }),
  unspend: (hotel, _stay, n) => hotel.do(deleteExpense, `e${n % 2}`),
};

const number = fc.noBias(fc.nat(59));
const kinds = [...Object.keys(ACTIONS), 'pay', 'sync', 'sync', 'cut', 'cut', 'restart'];
const step = fc.record({ kind: fc.constantFrom(...kinds), desk: number, n: number });
const skewInMinutes = fc.constantFrom(0, 3, -7, -600, 1500);

async function run(desks, skews, steps, accepted) {
  const a = await desks.hotel('a');
  const stays = [await a.reserve(), await a.walkIn()];
  const hotels = [a, await desks.joined('b', a), await desks.joined('c', a)];
  await desks.pair(hotels[1], hotels[2]);
  hotels.forEach((hotel, index) => hotel.wait({ minutes: skews[index] }));

  let paid = 0;
  for (const { kind, desk, n } of steps) {
    const hotel = pick(hotels, desk);
    for (const each of hotels) each.wait({ seconds: n % 2 });
    desks.cutAtWrite(kind === 'cut' ? n % 10 : -1);
    try {
      if (kind === 'restart') await desks.restart(hotel);
      else if (kind in ACTIONS) await ACTIONS[kind](hotel, pick(stays, desk), n);
      else await desks.sync(hotel, pick(hotels, desk + 1 + (n % 2)));
      if (kind === 'pay') paid += 1 + 37 * n;
      accepted.add(kind);
    } catch (error) {
      if (!(error instanceof Refusal) || kind === 'sync') throw error;
    }
  }

  desks.cutAtWrite(-1);
  for (const index of [0, 1, 2]) await desks.sync(pick(hotels, index), pick(hotels, index + 1));
  for (const hotel of hotels) {
    expect(sharedBooks(hotel)).toEqual(sharedBooks(a));
    expect(stays.map(hotel.balance)).toEqual(stays.map(a.balance));
    expect([hotel.books.count('quarantine'), hotel.report('2027-06-01', '2027-06-30').revenue.total]).toEqual([
      0,
      paid,
    ]);
  }
}

test('three desks with wrong clocks, cut connections and restarts end with the same books, and each payment once', async () => {
  const accepted = new Set();
  const days = [
    fc.tuple(skewInMinutes, skewInMinutes, skewInMinutes),
    fc.array(step, { minLength: 30, maxLength: 50 }),
  ];
  const property = fc.asyncProperty(...days, (skews, steps) => {
    const desks = createDesks();
    return run(desks, skews, steps, accepted).finally(desks.close);
  });
  await fc.assert(property, { seed: 2027, numRuns: 6, endOnFailure: true });
  expect(Object.keys(ACTIONS).filter((kind) => !accepted.has(kind))).toEqual([]);
});
