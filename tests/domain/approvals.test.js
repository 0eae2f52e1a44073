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

test.each([
  ['a free last night', { end: '2027-06-14 11:00' }, { afterUnits: 3 }, 3750],
  [
    'free hours after the first two',
    { rateType: 'hour', end: '2027-06-10 16:00', room: { firstHours: { hours: 2, price: 3000 } } },
    {},
    750,
  ],
])('%s needs a manager, since all time added later would be free', async (_, booking, from, least) => {
  const clerk = hotel.staffId;
  hotel.staffId = manager;
  const other = await hotel.walkIn(booking);
  hotel.staffId = clerk;
  expect(await hotel.refusal(() => hotel.changePrice(other, 0, { ...from, reason }))).toMatchObject({
    key: 'common.refused.belowRate',
    details: { amount: least },
  });
  expect((await hotel.refusal(() => hotel.changePrice(other, least, from))).key).toBe('folio.refused.reasonNeeded');
  await hotel.changePrice(other, least, { ...from, reason });
  expect(hotel.stay(other).rate).toBe(least);
});

test('billing fewer nights to a guest who has left needs a manager', async () => {
  hotel.setClock('2027-06-12 10:00');
  await hotel.checkOut(stay);
  const rebill = () => hotel.correctTimes(stay, { leftAt: '2027-06-11 10:00', rebill: true });
  expect((await hotel.refusal(rebill)).constructor.name).toBe('ManagerNeeded');
  hotel.approvedBy = manager;
  await rebill();
  expect(hotel.balance(stay)).toBe(1000);
});

test('desk staff need no reason to raise a price, shorten a stay or hand the room to a company', async () => {
  await hotel.changePrice(stay, 6000);
  await hotel.changeDates(stay, { end: '2027-06-11 11:00' });
  expect(hotel.balance(await hotel.setPayer(stay, 'Acme'))).toBe(6000);
});
