const { debtsAsOf, openBalances } = require('@/lib/domain/folio/balances');
const { guestBalance } = require('@/lib/domain/guests/balance');
const { moneyStyle } = require('@/lib/domain/money/currencies');
const { formatMoney } = require('@/lib/domain/money/format');
const { propertyOf } = require('@/lib/domain/books/property');
const { openHotel } = require('../support/hotel');

let hotel;
beforeEach(async () => {
  hotel = await openHotel();
});

/** A checked-in stay whose one night is priced at `amount`. */
const billOf = (amount, fields) => hotel.walkIn({ room: { rateNight: amount }, end: '2027-06-11 11:00', ...fields });
const firstLine = (stay) => hotel.folio(stay).lines[0].id;
const revenue = () => hotel.report('2027-06-01', '2027-06-30').revenue.total;

describe('charges and tax', () => {
  test('70.70 and 4.40 paid with 75.10 leave exactly nothing, and check-out asks nothing', async () => {
    const stay = await billOf(7070);
    await hotel.charge(stay, 440);
    await hotel.pay(stay, 7510);
    expect(hotel.account(stay)).toMatchObject({ standing: 'settled', folio: { balance: 0 } });
    hotel.setClock('2027-06-11 10:00');
    expect(hotel.checkOutTerms(stay).needsNoPrompt).toBe(true);
  });

  test('included tax is rounded on each line, not on the total', async () => {
    await hotel.setTax(10, { included: true });
    const stay = await billOf(3500);
    await hotel.charge(stay, 3500);
    await hotel.charge(stay, 3500);
    expect(hotel.folio(stay)).toMatchObject({ net: 9546, tax: 954, billed: 10500 });
  });

  test.each([
    { qty: 1.5, unitPrice: 333, rate: 0, billed: 500 },
    { qty: 1.005, unitPrice: 100, rate: 0, billed: 101 },
    { qty: 1, unitPrice: 1005, rate: 10, billed: 1106 },
    { qty: 1, unitPrice: 1500, rate: 8.1, billed: 1622 },
    { qty: 1, unitPrice: 9_000_000_000_005, rate: 10, billed: 9_900_000_000_006 },
  ])('a half rounds up: $qty × $unitPrice at $rate% is $billed', async ({ qty, unitPrice, rate, billed }) => {
    await hotel.setTax(rate);
    const stay = await billOf(0);
    await hotel.charge(stay, unitPrice, { qty });
    expect(hotel.folio(stay).billed).toBe(billed);
  });

  test('changing the tax leaves a settled bill settled', async () => {
    await hotel.setTax(10);
    const stay = await billOf(10000);
    await hotel.pay(stay, 11000);
    await hotel.setTax(8, { included: true });
    expect(hotel.folio(stay)).toMatchObject({ billed: 11000, tax: 1000, balance: 0 });
  });

  test('a currency without decimals is billed and shown without them', async () => {
    hotel = await openHotel({ currency: 'VND' });
    const stay = await hotel.walkIn({ room: { rateNight: 350000 } });
    expect(formatMoney(hotel.balance(stay), moneyStyle(propertyOf(hotel.books), 'en'))).toBe('₫700,000');
  });

  test.each([
    [-1, 1, 'input.amount.sign'],
    [100, 0, 'input.aboveZero'],
    [9_999_999_999_999, 2, 'folio.refused.lineTooLarge'],
  ])('a charge of %d × %d is refused', async (unitPrice, qty, key) => {
    const stay = await billOf(100);
    expect(await hotel.refusal(() => hotel.charge(stay, unitPrice, { qty }))).toMatchObject({ key });
  });
});

describe('payments', () => {
  test('handing over more than is due needs a choice, and change records only what was due', async () => {
    const stay = await billOf(9000);
    expect(await hotel.refusal(() => hotel.pay(stay, 10000))).toMatchObject({
      key: 'folio.refused.chooseOverpayment',
      details: { amount: 9000 },
    });
    await hotel.pay(stay, 10000, { overpayment: 'change' });
    expect(hotel.folio(stay)).toMatchObject({ received: 9000, balance: 0 });
  });

  test('an overpayment kept as credit is offered back at check-out', async () => {
    const stay = await billOf(9000);
    await hotel.pay(stay, 10000, { overpayment: 'credit' });
    expect(hotel.checkOutTerms(stay)).toMatchObject({
      needsNoPrompt: false,
      booked: { account: { standing: 'credit', folio: { balance: -1000 } } },
    });
    await hotel.checkOut(stay, { refund: { amount: 1000, method: 'cash' } });
    expect(hotel.folio(stay)).toMatchObject({ refunded: 1000, balance: 0 });
  });

  test('two taps on one save record one payment, and the same amount entered afresh is another', async () => {
    const stay = await billOf(9000);
    const tap = () => hotel.pay(stay, 3000, { id: 'sheet' });
    await Promise.all([tap(), tap()]);
    expect([hotel.books.count('payments'), hotel.balance(stay)]).toEqual([1, 6000]);
    await hotel.pay(stay, 3000);
    expect(hotel.balance(stay)).toBe(3000);
  });

  test.each([0, -500])('a payment, refund, discount or deposit of %d is refused', async (amount) => {
    const stay = await billOf(9000, { deposit: 1000 });
    const roomId = await hotel.addRoom();
    for (const attempt of [
      () => hotel.pay(stay, amount),
      () => hotel.refund(stay, amount),
      () => hotel.discount(stay, firstLine(stay), { amount }),
      () => hotel.reserve({ roomId, deposit: amount }),
    ]) {
      expect((await hotel.refusal(attempt)).key).toBe('input.aboveZero');
    }
  });

  test('a payment counts on the earlier day that it is given, and a later day is refused', async () => {
    const stay = await billOf(9000);
    await hotel.pay(stay, 1000, { day: '2027-05-31' });
    expect([revenue(), hotel.balance(stay)]).toEqual([0, 8000]);
    expect((await hotel.refusal(() => hotel.pay(stay, 1000, { day: '2027-06-11' }))).details.field).toBe('day');
  });

  test('a failed write records nothing, and the same save then goes through once', async () => {
    const stay = await billOf(9000);
    hotel.disk.failure = new Error('I/O');
    await hotel.refusal(() => hotel.pay(stay, 3000, { id: 'sheet' }));
    hotel.disk.failure = undefined;
    await hotel.pay(stay, 3000, { id: 'sheet' });
    await hotel.reopen();
    expect(hotel.balance(stay)).toBe(6000);
  });
});

describe('balances over several folios', () => {
  test('a credit offsets a debt in the guest’s total, but never in the outstanding total', async () => {
    const owing = await billOf(2500);
    const guest = { id: hotel.stay(owing).guestId };
    await billOf(2500, { guest, deposit: 5000 });
    const { accounts, ...totals } = guestBalance(hotel.books, guest.id, hotel.now);
    expect(totals).toMatchObject({ balance: 0, due: 2500, credit: 2500 });
    expect(accounts.map(({ standing }) => standing).sort()).toEqual(['credit', 'due']);
    expect(openBalances(hotel.books, hotel.now)).toMatchObject({ due: { total: 2500 }, credit: { total: 2500 } });
  });

  test('a reservation’s deposit is held, apart from credit, with nothing billed', async () => {
    const stay = await hotel.reserve({ deposit: 3000 });
    expect(hotel.account(stay)).toMatchObject({ standing: 'held', folio: { billed: 0 } });
    expect(openBalances(hotel.books, hotel.now)).toMatchObject({ held: { total: 3000 }, credit: { total: 0 } });
  });

  test('a debt from May that is paid in June is outstanding at the end of May only', async () => {
    hotel.setClock('2027-05-29 14:00');
    const stay = await billOf(9000, { start: '2027-05-29 14:00', end: '2027-05-30 11:00' });
    await hotel.checkOut(stay);
    hotel.setClock('2027-06-02 09:00');
    await hotel.pay(stay, 9000);
    expect(debtsAsOf(hotel.books, hotel.at('2027-06-01 00:00'), hotel.now).total).toBe(9000);
    expect(debtsAsOf(hotel.books, hotel.at('2027-07-01 00:00'), hotel.now).total).toBe(0);
  });

  test('debts come oldest first, guests who have left included', async () => {
    const [later, earlier] = [await hotel.reserve(), await hotel.walkIn()];
    await hotel.checkOut(earlier);
    hotel.wait({ hours: 1 });
    await hotel.checkIn(later);
    expect(openBalances(hotel.books, hotel.now).due.folios.map(({ id }) => id)).toEqual([earlier, later]);
  });
});
