const { openHotel } = require('../support/hotel');

let hotel, stay, payment, manager;
beforeEach(async () => {
  hotel = await openHotel();
  stay = await hotel.walkIn();
  payment = await hotel.pay(stay, 4000);
  manager = await hotel.addStaff('manager');
  hotel.staffId = await hotel.addStaff('desk');
});

const reason = 'Noisy night';

test.each([
  ['a discount', (why) => hotel.discountRoom(stay, { percent: 25 }, why), 3500],
  ['a lowered price', (why) => hotel.changePrice(stay, 4000, why), 4000],
  ['a refund beyond credit', (why) => hotel.refund(stay, 1000, why), 7000],
])('desk staff give a reason for %s', async (_, act, balance) => {
  expect((await hotel.refusal(() => act({}))).key).toBe('folio.refused.reasonNeeded');
  await act({ reason });
  expect(hotel.balance(stay)).toBe(balance);
});

test.each([
  ['a void', () => hotel.void(stay, payment), 10000],
  ['a correction', () => hotel.correct(stay, payment, { amount: 3000 }), 7000],
  ['a write-off', () => hotel.writeOff(stay, 6000), 0],
  ['over a quarter off', () => hotel.discountRoom(stay, { amount: 2501 }, { reason }), 3499],
  ['a price over a quarter lower', () => hotel.changePrice(stay, 3700, { reason }), 3400],
  ['letting most of the bill go', () => hotel.checkOut(stay, { letGo: { reason } }), 0],
  ['undoing a check-in', () => hotel.undoMove(stay), -4000],
])('%s needs a manager, who can approve on the spot', async (_, act, balance) => {
  expect((await hotel.refusal(act)).constructor.name).toBe('ManagerNeeded');
  hotel.approvedBy = manager;
  await act();
  expect(hotel.balance(stay)).toBe(balance);
});

test('small concessions count together toward the quarter', async () => {
  await hotel.changePrice(stay, 4000, { reason });
  expect(await hotel.refusal(() => hotel.discountRoom(stay, { amount: 501 }, { reason }))).toMatchObject({
    key: 'folio.refused.overQuarter',
    details: { amount: 2500 },
  });
});

test('desk staff need no reason to raise a price, shorten a stay or hand the room to a company', async () => {
  await hotel.changePrice(stay, 6000);
  await hotel.changeDates(stay, { end: '2027-06-11 11:00' });
  expect(hotel.balance(await hotel.setPayer(stay, 'Acme'))).toBe(6000);
});
