const { openBalances } = require('@/lib/domain/folio/balances');
const { suggestedRefund, suggestedRefundMethod } = require('@/lib/domain/folio/payment-rules');
const { recentCharges } = require('@/lib/domain/folio/recent-charges');
const { currentTax } = require('@/lib/domain/books/property');
const { bookedPeriod, quoteStay } = require('@/lib/domain/stays/periods');
const { openHotel } = require('../support/hotel');

let hotel;
beforeEach(async () => {
  hotel = await openHotel();
});

test('the expected total of a reservation is what check-in then charges', async () => {
  await hotel.setTax(8.875);
  const stay = hotel.stay(await hotel.reserve({ rateType: 'month', end: '2027-07-11 11:00' }));
  const quote = quoteStay(stay, bookedPeriod(stay), 'UTC', currentTax(hotel.books));
  await hotel.checkIn(stay.id);
  expect(quote).toMatchObject({ days: 31, units: 2, total: 130650 });
  expect(hotel.balance(stay.id)).toBe(130650);
});

test('a refund is prefilled with the credit, or else all that was paid, by the last method that stands', async () => {
  const stay = await hotel.walkIn();
  const suggestion = () => [suggestedRefund(hotel.folio(stay)), suggestedRefundMethod(hotel.folio(stay))];
  await hotel.pay(stay, 4000, { method: 'card' });
  hotel.wait({ minutes: 1 });
  const transfer = await hotel.pay(stay, 7500, { method: 'transfer', overpayment: 'credit' });
  expect(suggestion()).toEqual([1500, 'transfer']);
  await hotel.void(stay, transfer);
  expect(suggestion()).toEqual([4000, 'card']);
});

test('recent charges are offered newest first, each name once at its last price, without voided ones', async () => {
  const stay = await hotel.walkIn();
  const charge = (description, price) => {
    hotel.wait({ minutes: 1 });
    return hotel.charge(stay, price, { description });
  };
  await charge('Water', 100);
  await charge('Laundry', 800);
  await charge('water', 150);
  await hotel.void(stay, await charge('Taxi', 9000));
  expect(recentCharges(hotel.books)).toMatchObject([{ unitPrice: 150 }, { description: 'Laundry' }]);
});

test('a debt keeps its age through a part payment, and starts afresh once settled', async () => {
  const stay = await hotel.walkIn();
  const checkedIn = hotel.now;
  hotel.wait({ days: 1 });
  await hotel.pay(stay, 4000);
  expect(hotel.folio(stay).owedSince).toBe(checkedIn);
  await hotel.pay(stay, 6000);
  hotel.wait({ hours: 1 });
  await hotel.charge(stay, 500);
  expect(hotel.folio(stay).owedSince).toBe(hotel.now);
  expect(hotel.folio(stay).lines.map(({ balanceAfter }) => balanceAfter)).toEqual([10000, 6000, 0, 500]);
});

test('a line that was set aside marks its folio and the totals, and brings up the check-out prompt', async () => {
  const settled = () => hotel.walkIn({ end: '2027-06-11 11:00', deposit: 5000 });
  const [damaged, whole] = [await settled(), await settled()];
  await hotel.put('quarantine', { table: 'charges', rawJson: '{', error: '', foundAt: hotel.now, stayId: damaged });
  expect([damaged, whole].map((stay) => hotel.account(stay).incomplete)).toEqual([true, false]);
  expect([damaged, whole].map((stay) => hotel.checkOutTerms(stay).needsNoPrompt)).toEqual([false, true]);
  expect(openBalances(hotel.books, hotel.now).incomplete).toBe(true);
});
