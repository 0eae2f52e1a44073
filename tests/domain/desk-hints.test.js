const { expectedTotal } = require('@/lib/domain/folio/account');
const { openBalances } = require('@/lib/domain/folio/balances');
const { recentCharges } = require('@/lib/domain/folio/recent-charges');
const { suggestedRefund, waysBack } = require('@/lib/domain/folio/refunds');
const { openHotel } = require('../support/hotel');

let hotel;
beforeEach(async () => {
  hotel = await openHotel();
});

test('the expected total of a reservation is what check-in then charges', async () => {
  await hotel.setTax(8.875);
  const stay = await hotel.reserve({ rateType: 'month', end: '2027-07-11 11:00' });
  expect(expectedTotal(hotel.books, hotel.account(stay))).toBe(130650);
  await hotel.checkIn(stay);
  expect(hotel.folio(stay)).toMatchObject({ balance: 65325, toCome: 65325 });
});

test('a refund is prefilled with the credit, or else all that was paid, by the last method that stands', async () => {
  const stay = await hotel.walkIn();
  const suggestion = () => waysBack(hotel.folio(stay), 'refundable', suggestedRefund(hotel.folio(stay)));
  await hotel.pay(stay, 4000, { method: 'card' });
  hotel.wait({ minutes: 1 });
  const transfer = await hotel.pay(stay, 7500, { method: 'transfer', overpayment: 'credit' });
  expect(suggestion()).toEqual([{ amount: 1500, method: 'transfer' }]);
  await hotel.void(stay, transfer);
  expect(suggestion()).toEqual([{ amount: 4000, method: 'card' }]);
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
  hotel.setClock('2027-06-11 10:00');
  expect([damaged, whole].map((stay) => hotel.account(stay).incomplete)).toEqual([true, false]);
  expect([damaged, whole].map((stay) => hotel.checkOutTerms(stay).needsNoPrompt)).toEqual([false, true]);
  expect(openBalances(hotel.books, hotel.now).incomplete).toBe(true);
});
