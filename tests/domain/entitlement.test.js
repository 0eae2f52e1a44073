const { holdingOf, showsAds, tierAt, withReport } = require('@/lib/domain/plans/entitlement');
const { PlanNeeded } = require('@/lib/domain/plans/plans');
const { openHotel } = require('../support/hotel');

const END = '2027-06-01T00:00:00.000Z';
const free = { tier: 'free', removeAds: false, lastCheckedAt: END };
const pro = { ...free, tier: 'pro', expiresAt: END };
const noAds = { ...free, removeAds: true, removeAdsExpiresAt: END };

test.each([
  [END, 'active', 'pro', false],
  ['2027-06-08T00:00:00.000Z', 'grace', 'pro', false],
  ['2027-06-08T00:00:00.001Z', 'lapsed', 'free', true],
])('at %s a purchase that ends on 1 June is %s', (now, state, tier, ads) => {
  expect([holdingOf(pro, 'pro', now).state, tierAt(pro, now), showsAds(pro, now)]).toEqual([state, tier, ads]);
  expect([holdingOf(noAds, 'removeAds', now).state, showsAds(noAds, now)]).toEqual([state, ads]);
  expect(tierAt(noAds, now)).toBe('free');
});

test('a report that leaves a purchase out neither ends nor extends it', () => {
  expect(withReport(pro, free)).toEqual(pro);
  expect(withReport(noAds, free)).toEqual(noAds);
  expect(withReport(pro, noAds)).toEqual({ ...noAds, tier: 'pro', expiresAt: END });
});

test('a higher plan includes the products below it', () => {
  const states = (held) => ['removeAds', 'pro', 'business'].map((product) => holdingOf(held, product, END).state);
  expect(states(pro)).toEqual(['included', 'active', 'none']);
  expect(states({ ...pro, tier: 'business' })).toEqual(['included', 'included', 'active']);
});

test('after a lapse, a stay in a sixth room is still taxed, paid, refunded and checked out', async () => {
  const hotel = await openHotel({ tier: 'pro' });
  await hotel.setTax(10);
  for (let rooms = 0; rooms < 5; rooms++) await hotel.addRoom();
  hotel.wait({ seconds: 1 });
  const stay = await hotel.walkIn();
  hotel.tier = tierAt(pro, hotel.now);
  await hotel.charge(stay, 1000);
  expect(hotel.balance(stay)).toBe(12100);
  await hotel.pay(stay, 13000, { overpayment: 'credit' });
  await hotel.refund(stay, 900);
  await hotel.checkOut(stay);
  expect([hotel.stay(stay).status, hotel.balance(stay)]).toEqual(['checked_out', 0]);
  expect(await hotel.refusal(() => hotel.reserve({ roomId: hotel.stay(stay).roomId }))).toBeInstanceOf(PlanNeeded);
});
