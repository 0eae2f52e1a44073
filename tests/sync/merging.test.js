const { deleteExpense, saveExpense } = require('@/lib/actions/expenses');
const { replaceDocument, saveGuest } = require('@/lib/actions/guests');
const { expensesWithin } = require('@/lib/domain/expenses/expenses');
const { openBalances } = require('@/lib/domain/folio/balances');
const { readBoard } = require('@/lib/domain/rooms/board');
const { createDesks, sharedBooks } = require('./desks');

let desks, a, b, stay;
beforeEach(async () => {
  desks = createDesks();
  a = await desks.hotel('a');
  stay = await a.reserve();
  b = await desks.joined('b', a);
  a.wait({ minutes: 1 });
  b.wait({ minutes: 2 });
});
afterEach(() => desks.close());

async function sync() {
  await desks.sync(a, b);
  expect(sharedBooks(a)).toEqual(sharedBooks(b));
}

async function checkInOnBoth() {
  await a.checkIn(stay);
  await sync();
}

/** The folio and the Payments tab agree on both devices. The tab's index is built before the sync changes it. */
async function expectDueAfterSync(amount) {
  for (const hotel of [a, b]) openBalances(hotel.books, hotel.now);
  await sync();
  for (const hotel of [a, b])
    expect([hotel.balance(stay), openBalances(hotel.books, hotel.now).due.total]).toEqual([amount, amount]);
}

const guestOf = (hotel) => hotel.account(stay).guest;
const rename = (hotel, fullName) => hotel.do(saveGuest, { id: guestOf(hotel).id, fullName });
const firstTile = (hotel) => readBoard(hotel.books, hotel.now).tiles[0];

describe('an edited record', () => {
  test('keeps the last write', async () => {
    await rename(b, 'Later');
    await rename(a, 'Earlier');
    await sync();
    expect(guestOf(a).fullName).toBe('Later');
  });

  test('keeps the higher device id’s write on a tie', async () => {
    a.setClock(b.now);
    await rename(b, 'From b');
    await rename(a, 'From a');
    await sync();
    expect(guestOf(a).fullName).toBe('From b');
  });

  test('keeps an edit made on a slow clock over the version that it replaced', async () => {
    await rename(b, 'First');
    await sync();
    a.wait({ days: -400 });
    await rename(a, 'Second');
    await sync();
    expect(guestOf(b).fullName).toBe('Second');
  });

  test('stays deleted', async () => {
    const expense = { id: 'soap', date: '2027-06-10', category: 'Supplies', amount: 900, note: '' };
    await a.do(saveExpense, expense);
    await sync();
    await a.do(deleteExpense, 'soap');
    await b.do(saveExpense, { ...expense, amount: 950 });
    await sync();
    expect(expensesWithin(b.books, { first: expense.date, last: expense.date })).toEqual([]);
  });

  test('brings its picture, which stays deleted too', async () => {
    const picture = 'data:image/jpeg;base64,AAAA';
    const setPicture = (data) =>
      replaceDocument(a.store, guestOf(a).id, data, (docImageUri) => a.do(saveGuest, { ...guestOf(a), docImageUri }));
    await setPicture(picture);
    await sync();
    const name = guestOf(b).docImageUri;
    expect(await b.store.pictures.read(name)).toBe(picture);

    await setPicture(undefined);
    await rename(b, 'Later');
    await sync();
    for (const desk of [a, b]) {
      expect([guestOf(desk).docImageUri, await desk.store.pictures.read(name)]).toEqual([undefined, undefined]);
    }
  });
});

describe('a stay changed on both devices', () => {
  test('checked in on both has one room charge', async () => {
    await a.checkIn(stay);
    await b.checkIn(stay);
    await expectDueAfterSync(10000);
    expect([a.roomLines(stay).length, a.account(stay).concerns]).toEqual([1, []]);
  });

  test('checked in for different dates is charged for the dates that are kept', async () => {
    await a.checkIn(stay);
    await b.changeDates(stay, { end: '2027-06-13 11:00' });
    await b.checkIn(stay);
    await expectDueAfterSync(15000);
  });

  test.each([
    ['2027-06-13 11:00', 15000],
    ['2027-06-14 11:00', 20000],
    ['2027-06-11 11:00', 5000],
  ])('extended by a night on one, and later to %s on the other, costs %d', async (end, price) => {
    await checkInOnBoth();
    await a.changeDates(stay, { end: '2027-06-13 11:00' });
    await b.changeDates(stay, { end });
    await expectDueAfterSync(price);
    await a.changeDates(stay, { end: '2027-06-15 11:00' });
    await expectDueAfterSync(25000);
  });

  test('stays checked out, without the nights that the other device added later', async () => {
    await checkInOnBoth();
    await a.checkOut(stay, { payment: { amount: 10000, method: 'cash' } });
    await b.changeDates(stay, { end: '2027-06-14 11:00' });
    await b.charge(stay, 700);
    await expectDueAfterSync(700);
    expect(b.stay(stay).status).toBe('checked_out');
  });

  test('stays checked out and charged, however often the other device undid the check-in', async () => {
    await checkInOnBoth();
    await a.checkOut(stay);
    await b.undoMove(stay);
    await b.checkIn(stay);
    await b.undoMove(stay);
    await expectDueAfterSync(10000);
    expect(b.stay(stay).status).toBe('checked_out');
  });

  test('takes a manager’s undo of a check-out that both have seen', async () => {
    await b.checkIn(stay);
    await b.checkOut(stay);
    await sync();
    await a.undoMove(stay);
    await sync();
    expect(b.stay(stay).status).toBe('checked_in');
  });

  test('is checked in, with no fee, where the other device marked a no-show', async () => {
    await a.pay(stay, 3000);
    await sync();
    await a.checkIn(stay);
    await b.cancel(stay, { status: 'no_show', keep: 3000 });
    await expectDueAfterSync(7000);
    expect(b.stay(stay).status).toBe('checked_in');
  });

  test('pays once for a bike that was returned on both, on different days', async () => {
    await a.checkIn(stay);
    const rental = await a.rentBike(guestOf(a).id);
    await sync();
    b.wait({ days: 1 });
    for (const hotel of [a, b]) await hotel.returnBike(rental);
    await expectDueAfterSync(10700);
    expect(a.account(stay).concerns).toMatchObject([{ kind: 'repeat' }]);
  });
});

describe('money entered on both devices', () => {
  test('keeps every payment', async () => {
    await checkInOnBoth();
    await a.pay(stay, 3000);
    await b.pay(stay, 3000);
    await expectDueAfterSync(4000);
  });

  test('keeps refunds that together exceed the receipts, and flags the folio', async () => {
    await a.pay(stay, 5000);
    await sync();
    await a.refund(stay, 4000);
    await b.refund(stay, 3000);
    await sync();
    expect(b.account(stay)).toMatchObject({ overRefunded: true, folio: { received: 5000, refunded: 7000 } });
  });

  test('keeps discounts that together exceed their charge, and flags the folio', async () => {
    await a.checkIn(stay);
    const charge = await a.charge(stay, 1000);
    await sync();
    for (const hotel of [a, b]) await hotel.discount(stay, charge, { amount: 800 });
    await sync();
    expect(b.account(stay).overDiscounted).toBe(true);
  });
});

describe('one room given out on both devices', () => {
  test.each([
    ['a room move', async (other) => a.moveRoom(other, await a.addRoom())],
    ['a check-out', (other) => a.checkOut(other)],
  ])('holds two stays until %s', async (_name, resolve) => {
    const roomId = await a.addRoom({ name: '3' });
    await sync();
    await a.walkIn({ roomId });
    const other = await b.walkIn({ roomId });
    await sync();
    expect(firstTile(b).occupants).toHaveLength(2);
    await resolve(other);
    await sync();
    expect(firstTile(b)).toMatchObject({ occupants: [{ standing: 'due' }], doubleBooked: false });
  });

  test('flags reservations that clash', async () => {
    const { roomId } = a.stay(stay);
    for (const hotel of [a, b]) await hotel.reserve({ roomId, start: '2027-07-01 14:00', end: '2027-07-03 11:00' });
    await sync();
    expect(firstTile(a).doubleBooked).toBe(true);
  });
});
