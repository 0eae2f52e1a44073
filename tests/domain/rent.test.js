const { openBalances } = require('@/lib/domain/folio/balances');
const { findLine } = require('@/lib/domain/folio/folio');
const { monthsCovered } = require('@/lib/domain/folio/rent');
const { openHotel } = require('../support/hotel');

let hotel, stay;
beforeEach(async () => {
  hotel = await openHotel();
  stay = await hotel.walkIn({ rateType: 'month', end: '2027-12-07 11:00' });
});

const open = () => openBalances(hotel.books, hotel.now);

function dueAt(time) {
  hotel.setClock(time);
  return hotel.balance(stay);
}

describe('six months at 600 from 10 June', () => {
  test('with the first paid, are settled until the second falls due by itself', async () => {
    await hotel.pay(stay, 60000);
    expect([dueAt('2027-07-09 23:59'), open().due.total, hotel.total(stay)]).toEqual([0, 0, 360000]);
    expect([dueAt('2027-07-10 00:00'), open().due.total]).toEqual([60000, 60000]);
    hotel.setClock('2027-07-20 10:00');
    expect(hotel.checkOutTerms(stay)).toMatchObject({ suggested: 'booked', booked: { roomTotal: 120000 } });
    await hotel.checkOut(stay);
    expect([dueAt('2028-01-01 00:00'), hotel.total(stay)]).toEqual([60000, 120000]);
  });

  test('with security left and no rent paid, are on the list of debtors', async () => {
    await hotel.takeSecurity(stay, 60000);
    expect(open()).toMatchObject({ due: { total: 60000 }, security: { total: 60000 } });
    expect(hotel.report('2027-06-10').revenue.total).toBe(0);
  });

  test('paid ahead are no credit, and the payment names its months', async () => {
    const payment = await hotel.pay(stay, 150000);
    expect([hotel.account(stay).standing, open().credit.total]).toEqual(['ahead', 0]);
    const months = monthsCovered(hotel.folio(stay), findLine(hotel.folio(stay), payment));
    expect(months.map((start) => start.slice(5, 10))).toEqual(['06-10', '07-10', '08-09']);
    const other = await hotel.walkIn({ guest: { id: hotel.stay(stay).guestId } });
    expect((await hotel.refusal(() => hotel.applyCredit(other, 100))).key).toBe('folio.refused.noCredit');
  });

  test('paid ahead become credit when the tenant leaves before those months', async () => {
    await hotel.pay(stay, 180000);
    hotel.setClock('2027-07-01 10:00');
    await hotel.checkOut(stay, { refund: { amount: 120000 } });
    expect(hotel.folio(stay)).toMatchObject({ billed: 60000, revenue: 60000, toCome: 0 });
  });

  test('bill no new month to a tenant who leaves on the day that it would begin', async () => {
    await hotel.pay(stay, 60000);
    hotel.setClock('2027-07-10 10:00');
    await hotel.checkOut(stay);
    expect([hotel.balance(stay), hotel.report('2027-07-10').billed]).toEqual([0, 0]);
  });

  test('go on falling due after a check-out is undone', async () => {
    hotel.setClock('2027-07-01 10:00');
    await hotel.checkOut(stay);
    hotel.setClock('2027-07-12 10:00');
    await hotel.undoMove(stay);
    expect([hotel.balance(stay), dueAt('2027-08-09 10:00'), hotel.total(stay)]).toEqual([120000, 180000, 360000]);
  });

  test('are not owed after the check-in is undone, and count afresh from the next', async () => {
    hotel.setClock('2027-07-12 10:00');
    await hotel.undoMove(stay);
    await hotel.checkIn(stay, { basis: 'used' });
    expect([hotel.report('2027-07-10').billed, hotel.balance(stay)]).toEqual([60000, 60000]);
    expect([dueAt('2027-08-10 10:00'), dueAt('2027-08-11 10:00')]).toEqual([60000, 120000]);
  });

  test('take a new rent from a later month on, and nothing is due for it yet', async () => {
    await hotel.changePrice(stay, 65000, { afterUnits: 2 });
    expect([hotel.balance(stay), dueAt('2027-08-09 10:00'), hotel.total(stay)]).toEqual([60000, 185000, 380000]);
  });

  test.each([{ percent: 10 }, { amount: 36000 }])(
    'with %j off, have each month’s share come off as it falls due',
    async (saving) => {
      await hotel.discountRoom(stay, saving);
      expect([hotel.balance(stay), dueAt('2027-07-20 10:00')]).toEqual([54000, 108000]);
      await hotel.checkOut(stay);
      expect(hotel.total(stay)).toBe(108000);
    },
  );

  test('can have one month discounted, or voided, and the others stay whole', async () => {
    hotel.setClock('2027-07-12 10:00');
    const [first, second] = hotel.roomLines(stay);
    await hotel.discount(stay, second.id, { percent: 50 });
    await hotel.void(stay, first.id);
    expect([hotel.balance(stay), hotel.total(stay)]).toEqual([30000, 270000]);
  });

  test('let only what is due go at check-out', async () => {
    hotel.setClock('2027-07-20 10:00');
    await hotel.checkOut(stay, { payment: { amount: 80000, method: 'cash' }, letGo: {} });
    expect(hotel.folio(stay)).toMatchObject({ billed: 80000, balance: 0, toCome: 0 });
  });

  test('bill a month that is added at the tax of that day, when it begins', async () => {
    await hotel.setTax(10);
    await hotel.changeDates(stay, { end: '2028-01-06 11:00' });
    expect([dueAt('2027-12-06 10:00'), dueAt('2027-12-07 10:00')]).toEqual([360000, 426000]);
  });

  test('are reported in the months that they fall due, and never ahead of time', async () => {
    hotel.setClock('2027-07-20 10:00');
    const billed = ['06', '07', '08'].map((month) => hotel.report(`2027-${month}-01`, `2027-${month}-30`).billed);
    expect(billed).toEqual([60000, 60000, 0]);
  });
});
