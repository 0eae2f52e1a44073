const { schemasOf, upgrade } = require('@/lib/storage/migrations/formats');
const { openHotel } = require('../support/hotel');

const [IN, LATER] = ['2027-06-10T14:00:00.000Z', '2027-06-11T09:00:00.000Z'];
const stamps = { updatedAt: IN, deviceId: 'a' };

// Two nights at 50, as format 1 stored them.
const stay = {
  ...{ id: 'stay', ...stamps, roomId: 'room', guestId: 'ana', rateType: 'night', rate: 5000, status: 'checked_in' },
  ...{ plannedStart: IN, plannedEnd: '2027-06-12T11:00:00.000Z', actualIn: IN, moves: 1, lineIds: ['nights'] },
};
const line = { ...stamps, stayId: 'stay', qty: 1, taxRate: 0, date: IN };
const nights = { ...line, id: 'nights', kind: 'room', qty: 2, unitPrice: 5000, sourceId: 'stay' };
const discount = (id, unitPrice) => ({ ...line, id, kind: 'discount', targetId: 'nights', unitPrice });

/** Upgrades each desk's books by itself, and brings their rows together. The last of one id is kept. */
async function upgradedApart(...desks) {
  const hotel = await openHotel({ now: LATER });
  for (const tables of desks) {
    const parsed = Object.entries(tables).map(([table, rows]) => [
      table,
      rows.map((row) => schemasOf(1)[table].parse(row)),
    ]);
    await hotel.store.commit(() => ({ put: upgrade(Object.fromEntries(parsed), 1) }));
  }
  return hotel;
}

test.each([
  ['one version of the stay', stay],
  ['another room', { ...stay, roomId: 'suite', updatedAt: LATER, deviceId: 'b' }],
])('a discount from each of two desks, the second with %s, follows the nights afterwards', async (_, other) => {
  const hotel = await upgradedApart(
    { stays: [stay], charges: [nights, discount('twenty', 2000)] },
    { stays: [other], charges: [nights, discount('ten', 1000)] },
  );
  expect(hotel.balance('stay')).toBe(7000);
  await hotel.changeDates('stay', { end: '2027-06-11 11:00' });
  expect([hotel.balance('stay'), hotel.account('stay').concerns]).toEqual([3500, []]);
});

test('nights that one desk voided before it undid the check-in give no credit when that is undone again', async () => {
  const gift = { id: 'gift', ...stamps, stayId: 'stay', targetId: 'nights', reason: 'Gift', at: IN };
  const hotel = await upgradedApart(
    { stays: [{ ...stay, status: 'checked_out', actualOut: LATER, moves: 2 }], charges: [nights] },
    {
      stays: [{ ...stay, status: 'reserved', actualIn: undefined, moves: 2, deviceId: 'b' }],
      charges: [nights],
      voids: [gift],
    },
  );
  await hotel.undoMove('stay');
  await hotel.undoMove('stay');
  expect(hotel.balance('stay')).toBe(0);
});

test('nights that were voided stay free when the check-out that added one is undone', async () => {
  const actualOut = '2027-06-13T10:00:00.000Z';
  const hotel = await upgradedApart({
    stays: [{ ...stay, status: 'checked_out', actualOut, moves: 2, lineIds: ['nights', 'overstay'] }],
    charges: [nights, { ...nights, id: 'overstay', qty: 1, date: actualOut }],
    voids: [{ id: 'gift', ...stamps, stayId: 'stay', targetId: 'nights', reason: 'Gift', at: IN }],
  });
  hotel.setClock(actualOut);
  expect(hotel.balance('stay')).toBe(5000);
  await hotel.undoMove('stay');
  expect(hotel.balance('stay')).toBe(0);
});

test('an extra that one desk added to a reservation is still owed when the other had cancelled it', async () => {
  const reserved = { ...stay, status: 'reserved', actualIn: undefined, moves: 0, lineIds: [] };
  const hotel = await upgradedApart(
    { stays: [reserved], charges: [{ ...line, id: 'pickup', kind: 'extra', unitPrice: 1500 }] },
    { stays: [{ ...reserved, status: 'cancelled', moves: 1, updatedAt: LATER, deviceId: 'b' }] },
  );
  expect([hotel.stay('stay').status, hotel.balance('stay')]).toEqual(['cancelled', 1500]);
  await hotel.undoMove('stay');
  await hotel.cancel('stay');
  expect(hotel.balance('stay')).toBe(0);
});
