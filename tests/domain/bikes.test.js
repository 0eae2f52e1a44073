const { rentBike, saveBike } = require('@/lib/actions/bikes');
const { cancelRental, changeRental, reopenRental } = require('@/lib/actions/rental-changes');
const { readFleet } = require('@/lib/domain/bikes/fleet');
const { openHotel } = require('../support/hotel');

const WAVE = { id: 'wave', plate: '59-X1 123.45', model: 'Wave', dailyRate: 1500, inMaintenance: false };

let hotel;
beforeEach(async () => {
  hotel = await openHotel({ tier: 'free' });
  await hotel.do(saveBike, WAVE);
});

async function rent({ deposit, ...fields } = {}) {
  const { account } = await hotel.do(rentBike, {
    id: hotel.newId(),
    bikeId: 'wave',
    guest: { fullName: 'Ben Thomas' },
    start: hotel.now,
    end: hotel.at('2027-06-12 14:00'),
    dailyRate: 1500,
    deposit: deposit && { amount: deposit, method: 'card' },
    ...fields,
  });
  return account.id;
}

const giveBack = (rentalId, end = hotel.now) => hotel.returnBike(rentalId, { end });
const status = () => readFleet(hotel.books, hotel.now).bikes[0].status;
const refused = async (attempt) => (await hotel.refusal(attempt)).key;

test.each([
  [{ minutes: 0 }, 1],
  [{ hours: 24 }, 1],
  [{ hours: 24, minutes: 1 }, 2],
  [{ days: 3 }, 3],
])('a bike out for %j costs %i days', async (time, days) => {
  const rental = await rent();
  hotel.wait(time);
  expect(await giveBack(rental)).toMatchObject({ days, total: days * 1500 });
  expect(hotel.account(rental)).toMatchObject({ standing: 'due', folio: { balance: days * 1500 } });
});

test('without a stay, the deposit is held as security until it is set against the charge with its tax', async () => {
  await hotel.setTax(10);
  const rental = await rent({ deposit: 5000 });
  expect(hotel.folio(rental)).toMatchObject({ security: 5000, revenue: 0, balance: 0 });
  hotel.wait({ days: 2 });
  await giveBack(rental);
  expect(hotel.folio(rental)).toMatchObject({ security: 5000, balance: 3300 });
  expect(readFleet(hotel.books, hotel.now).unsettledIds).toEqual([rental]);
  await hotel.releaseSecurity(rental, { apply: 3300, giveBack: 1700 });
  expect(hotel.folio(rental).lines.at(-1).record).toMatchObject({ method: 'card', amount: 1700 });
  expect(readFleet(hotel.books, hotel.now).unsettledIds).toEqual([]);
});

describe('rented by a guest who is checked in', () => {
  let stay, rental;
  beforeEach(async () => {
    stay = await hotel.walkIn();
    rental = await rent({ guest: { id: hotel.stay(stay).guestId }, deposit: 5000 });
  });

  const named = () => hotel.checkOutTerms(stay).openRentals.map(({ id }) => id);

  test('the charge goes to the stay, and check-out names the bike and then its deposit', async () => {
    expect(named()).toEqual([rental]);
    await giveBack(rental);
    expect([hotel.balance(stay), hotel.folio(rental).security, named()]).toEqual([11500, 5000, [rental]]);
    await hotel.releaseSecurity(rental, { giveBack: 5000 });
    expect(named()).toEqual([]);
  });

  test('the deposit can go to the stay’s bill, and is revenue only then', async () => {
    expect(hotel.report('2027-06-10').revenue.total).toBe(0);
    await hotel.pay(stay, 10000);
    const { security } = await hotel.returnBike(rental, { security: 'apply' });
    expect(security).toEqual({ applied: 1500, returned: [{ method: 'card', amount: 3500 }] });
    expect([hotel.balance(stay), hotel.balance(rental), named()]).toEqual([0, 0, []]);
    expect(hotel.report('2027-06-10').revenue.total).toBe(11500);
  });

  test('after check-out, it goes to the rental', async () => {
    await hotel.checkOut(stay, { basis: 'booked' });
    await giveBack(rental);
    expect([hotel.balance(stay), hotel.balance(rental)]).toEqual([10000, 1500]);
  });
});

test('a bike is out for as long as a rental is open, whatever its own row says', async () => {
  const rental = await rent();
  await hotel.do(saveBike, WAVE);
  expect([status(), await refused(rent)]).toEqual(['rented', 'bikes.refused.rented']);
  await hotel.put('bikes', { ...WAVE, status: 'rented' });
  await giveBack(rental);
  expect(status()).toBe('available');
  await hotel.do(saveBike, { ...WAVE, inMaintenance: true });
  expect([status(), await refused(rent)]).toEqual(['maintenance', 'bikes.refused.maintenance']);
});

test('saving twice takes one deposit, and returning twice charges once', async () => {
  await rent({ id: 'once', deposit: 5000 });
  await rent({ id: 'once', deposit: 5000 });
  await giveBack('once');
  expect(await refused(() => giveBack('once'))).toBe('bikes.refused.returned');
  expect(hotel.folio('once')).toMatchObject({ security: 5000, billed: 1500 });
});

test('a return entered late is charged to the time that the bike came back', async () => {
  const rental = await rent();
  hotel.wait({ days: 2 });
  expect(await refused(() => giveBack(rental, hotel.at('2027-06-13 09:00')))).toBe('bikes.refused.futureReturn');
  expect(await refused(() => giveBack(rental, hotel.at('2027-06-09 09:00')))).toBe('stays.refused.endBeforeStart');
  expect((await giveBack(rental, hotel.at('2027-06-11 09:00'))).days).toBe(1);
});

test('a rental that starts tomorrow is not out, cannot be charged, and keeps only its own time', async () => {
  const rental = await rent({ start: hotel.at('2027-06-11 09:00') });
  expect(readFleet(hotel.books, hotel.now)).toMatchObject({ out: [], booked: [{ id: rental }] });
  expect([status(), await refused(() => giveBack(rental))]).toEqual(['available', 'bikes.refused.notStarted']);
  expect(await refused(rent)).toBe('bikes.refused.booked');
  await giveBack(await rent({ end: hotel.at('2027-06-11 09:00') }));
  hotel.wait({ days: 1 });
  expect(status()).toBe('rented');
});

test('cancelling charges nothing and returns the deposit, and a cancellation or a return can be undone', async () => {
  const rentalId = await rent({ deposit: 5000 });
  for (const end of [
    () => hotel.do(cancelRental, { rentalId }),
    () => hotel.returnBike(rentalId, { security: 'apply' }),
  ]) {
    const { undoIds, account } = await end();
    expect([status(), account.folio.security, account.folio.balance]).toEqual(['available', 0, 0]);
    await hotel.do(reopenRental, { rentalId, undoIds });
    expect(status()).toBe('rented');
    expect(hotel.folio(rentalId)).toMatchObject({ security: 5000, billed: 0, revenue: 0 });
  }
});

test('desk staff can extend a rental, but need a manager for a rate or to give away time', async () => {
  const terms = { bikeId: 'wave', start: hotel.now, end: hotel.at('2027-06-15 14:00'), dailyRate: 1500 };
  const id = await rent();
  await hotel.addStaff('manager');
  hotel.staffId = await hotel.addStaff('desk');
  hotel.wait({ days: 1 });
  await hotel.do(saveBike, { ...WAVE, inMaintenance: true });
  expect((await hotel.do(changeRental, { ...terms, id })).plannedEnd).toBe(terms.end);
  for (const [action, input, key] of [
    [saveBike, { ...WAVE, dailyRate: 100 }, 'common.refused.managerOnly'],
    [changeRental, { ...terms, id, dailyRate: 1400 }, 'common.refused.belowRate'],
    [changeRental, { ...terms, id, start: hotel.now }, 'bikes.refused.alreadyOut'],
    [cancelRental, { rentalId: id }, 'bikes.refused.alreadyOut'],
  ])
    expect(await refused(() => hotel.do(action, input))).toBe(key);
});

test('an end before the start and a plate in use are refused', async () => {
  expect(await refused(() => rent({ end: hotel.now }))).toBe('stays.refused.endBeforeStart');
  const twin = { ...WAVE, id: 'twin', plate: '59x1 12345' };
  expect(await refused(() => hotel.do(saveBike, twin))).toBe('bikes.refused.plateTaken');
});
