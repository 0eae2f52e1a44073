const { readReceipt } = require('@/lib/domain/folio/receipts');
const { openHotel } = require('../support/hotel');

let hotel;
beforeEach(async () => {
  hotel = await openHotel();
});

const receiptOf = (id) => readReceipt(hotel.books, hotel.books.get('payments', id), hotel.now);

test('a deposit’s receipt still says what was held once the guest has come, paid and left', async () => {
  const stay = await hotel.reserve();
  const deposit = await hotel.pay(stay, 4000);
  hotel.wait({ hours: 1 });
  await hotel.checkIn(stay);
  await hotel.pay(stay, 6000);
  expect(receiptOf(deposit)).toMatchObject([{ balance: -4000, standing: 'held' }]);
});

test('a payout’s receipt shows what the payer kept, and nothing left', async () => {
  const payer = await hotel.setPayer(await hotel.walkIn(), 'Sun Travel');
  const payout = await hotel.pay(payer, 8500, { method: 'transfer', payerKeepsRest: true });
  expect(receiptOf(payout)).toMatchObject([{ keptByPayer: 1500, balance: 0, standing: 'settled' }]);
});

test('a debt that is paid after its write-off leaves no credit on the receipt', async () => {
  const stay = await hotel.walkIn();
  await hotel.writeOff(stay, 10000);
  hotel.wait({ days: 9 });
  expect(receiptOf(await hotel.pay(stay, 10000))).toMatchObject([{ balance: 0, standing: 'settled' }]);
});
