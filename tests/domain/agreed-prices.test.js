const { readTimeline } = require('@/lib/domain/rooms/timeline');
const { buildDeclaration } = require('@/lib/domain/declarations/declarations');
const { openHotel } = require('../support/hotel');

let hotel;
beforeEach(async () => {
  hotel = await openHotel();
});

const june = (day, time = '11:00') => `2027-06-${day} ${time}`;
const fourNights = (fields) => hotel.walkIn({ end: june(14), ...fields });
const billedOn = (...days) => days.map((day) => hotel.report(`2027-06-${day}`).billed);

async function endOn(stay, day, choices) {
  await hotel.changeDates(stay, { end: june(day), ...choices });
  return hotel.balance(stay);
}

describe('the price is the one agreed', () => {
  test('listed at 30 and agreed at 25, two nights and one more come to 75', async () => {
    const stay = await hotel.walkIn({ room: { rateNight: 3000 }, rate: 2500 });
    expect(await endOn(stay, 13)).toBe(7500);
  });

  test('a new price covers the whole stay, or starts on a chosen night, and added time takes it', async () => {
    const stay = await fourNights();
    await hotel.changePrice(stay, 4000);
    expect(hotel.balance(stay)).toBe(16000);
    await hotel.changePrice(stay, 3000, { afterUnits: 3 });
    expect([hotel.balance(stay), await endOn(stay, 15), await endOn(stay, 12)]).toEqual([15000, 18000, 8000]);
  });

  test.each([4500, 5000])('added time takes the latest price, %d, over one for nights since dropped', async (rate) => {
    const stay = await fourNights();
    await hotel.changePrice(stay, 3000, { afterUnits: 3 });
    await endOn(stay, 12);
    await hotel.changePrice(stay, rate, { afterUnits: 1 });
    expect(await endOn(stay, 15)).toBe(5000 + 4 * rate);
  });

  test('the room’s rate and the tax can change without changing the stay', async () => {
    const roomId = await hotel.addRoom({ name: 'A' });
    const stay = await hotel.walkIn({ roomId });
    await hotel.addRoom({ id: roomId, name: 'A', rateNight: 9000 });
    await hotel.setTax(10);
    expect([hotel.balance(stay), await endOn(stay, 13)]).toEqual([10000, 15500]);
  });

  test('each change bills its difference on its own day', async () => {
    const stay = await fourNights();
    hotel.setClock(june(11));
    await hotel.changePrice(stay, 4000);
    hotel.setClock(june(12));
    await endOn(stay, 15);
    expect(billedOn(10, 11, 12)).toEqual([20000, -4000, 4000]);
  });

  test('a price from after the end is refused', async () => {
    const stay = await fourNights();
    const refusal = await hotel.refusal(() => hotel.changePrice(stay, 1, { afterUnits: 4 }));
    expect(refusal.key).toBe('stays.refused.pastEnd');
  });
});

describe('a move to a room listed at 90, after one of four nights at 50', () => {
  let stay, suite;
  beforeEach(async () => {
    stay = await fourNights();
    suite = await hotel.addRoom({ rateNight: 9000 });
    hotel.setClock(june(11, '12:00'));
  });

  test.each([
    ['agreed', 20000],
    ['room', 32000],
  ])('asks, and at the %s price comes to %d', async (price, total) => {
    const refusal = await hotel.refusal(() => hotel.moveRoom(stay, suite, { price: undefined }));
    expect(refusal.key).toBe('stays.refused.choosePrice');
    await hotel.moveRoom(stay, suite, { price });
    expect(hotel.balance(stay)).toBe(total);
  });

  test('leaves the first night in the old room, on the calendar and in the declaration', async () => {
    const { roomId } = hotel.stay(stay);
    await hotel.moveRoom(stay, suite);
    const days = [10, 11, 12, 13, 14].map((day) => `2027-06-${day}`);
    const taken = readTimeline(hotel.books, days, hotel.now).map(({ spans }) => spans.find(({ stays }) => stays[0]));
    expect(taken).toMatchObject([
      { day: days[0], length: 1 },
      { day: days[1], length: 3 },
    ]);
    const { rows } = buildDeclaration(hotel.books, { first: days[0], last: days[0] }, hotel.now);
    expect([rows.map((row) => row.roomId), hotel.room(roomId).housekeeping]).toEqual([[roomId], 'dirty']);
  });

  test('keeps a percentage off, at the new price too', async () => {
    await hotel.discountRoom(stay, { percent: 10 });
    await hotel.moveRoom(stay, suite, { price: 'room' });
    expect(hotel.balance(stay)).toBe(28800);
  });
});

describe('a discount on the room follows the time', () => {
  test.each([
    [8000, { percent: 25 }, 11, 6000],
    [8000, { percent: 25 }, 16, 36000],
    [5000, { amount: 3000 }, 12, 8500],
    [5000, { amount: 3000 }, 15, 22000],
  ])('four nights at %d with %j off, ending on the %dth, come to %d', async (rate, saving, day, total) => {
    const stay = await fourNights({ rate });
    await hotel.discountRoom(stay, saving);
    expect(await endOn(stay, day)).toBe(total);
  });

  test('a guest with 25% off four nights at 80 who paid and leaves after one is owed the other three', async () => {
    const stay = await fourNights({ rate: 8000 });
    await hotel.discountRoom(stay, { percent: 25 });
    await hotel.pay(stay, 24000);
    hotel.setClock(june(11));
    expect(hotel.checkOutTerms(stay).used).toMatchObject({ roomTotal: 6000, account: { folio: { balance: -18000 } } });
  });

  test('a price lowered under an amount off leaves the room free, never in credit, and added time at its price', async () => {
    const stay = await fourNights();
    await hotel.discountRoom(stay, { amount: 12000 });
    await hotel.changePrice(stay, 2000);
    expect(hotel.folio(stay)).toMatchObject({ net: 0, tax: 0, balance: 0 });
    expect(await endOn(stay, 15)).toBe(2000);
  });

  test('given before arrival, it is in the expected total and is billed at check-in', async () => {
    await hotel.setTax(10);
    const stay = await hotel.reserve();
    await hotel.discountRoom(stay, { amount: 2200 });
    expect([hotel.total(stay), hotel.balance(stay)]).toEqual([8800, 0]);
    await hotel.checkIn(stay);
    expect(hotel.folio(stay)).toMatchObject({ net: 8000, tax: 800 });
  });

  test('over nights with two tax rates, it comes off each at its own', async () => {
    await hotel.setTax(10);
    const stay = await hotel.walkIn();
    await hotel.setTax(20);
    await endOn(stay, 14);
    await hotel.discountRoom(stay, { percent: 50 });
    expect(hotel.folio(stay)).toMatchObject({ net: 10000, tax: 1500 });
    expect(await endOn(stay, 12)).toBe(5500);
  });

  test('once voided it is gone from later changes too, and comes back whole', async () => {
    const stay = await fourNights();
    await hotel.discountRoom(stay, { percent: 10 });
    const { id } = hotel.roomLines(stay).at(-1);
    await endOn(stay, 16);
    await hotel.void(stay, id);
    expect(hotel.balance(stay)).toBe(30000);
    await hotel.unvoid(stay, id);
    expect(hotel.balance(stay)).toBe(27000);
  });

  test('three that empty a taxed room leave no cent of net or tax', async () => {
    await hotel.setTax(10);
    const stay = await hotel.walkIn();
    const extra = await hotel.charge(stay, 10000);
    for (const amount of [3670, 3670, 3660]) {
      await hotel.discountRoom(stay, { amount });
      await hotel.discount(stay, extra, { amount });
    }
    expect(hotel.folio(stay)).toMatchObject({ net: 0, tax: 0 });
  });
});

describe('a price for the first hours', () => {
  const room = { firstHours: { hours: 2, price: 80000 }, rateHour: 20000, rateNight: 300000 };
  let stay;
  beforeEach(async () => {
    hotel = await openHotel({ currency: 'VND' });
    stay = await hotel.walkIn({ rateType: 'hour', end: june(10, '16:00'), room });
  });

  test.each([
    [1, 80000, undefined],
    [4, 120000, undefined],
    [9, 220000, undefined],
    [15, 340000, 300000],
  ])('%d hours come to %d, or as a night to %s', async (hours, used, night) => {
    hotel.wait({ hours });
    const terms = hotel.checkOutTerms(stay);
    expect([terms.used.roomTotal, terms.night?.roomTotal]).toEqual([used, night]);
    await hotel.checkOut(stay, { basis: night ? 'night' : 'used' });
    expect(hotel.balance(stay)).toBe(night ?? used);
  });

  test('a percentage covers the night’s price, and undoing the check-out brings the hours back', async () => {
    await hotel.discountRoom(stay, { percent: 10 });
    hotel.wait({ hours: 15 });
    await hotel.checkOut(stay, { basis: 'night' });
    expect(hotel.balance(stay)).toBe(270000);
    await hotel.undoMove(stay);
    expect([hotel.balance(stay), hotel.checkOutTerms(stay).used.roomTotal]).toEqual([72000, 306000]);
  });

  test('a move after them bills the later hours at the new room’s rate', async () => {
    await hotel.changeDates(stay, { end: june(10, '19:00') });
    const suite = await hotel.addRoom({ ...room, firstHours: { hours: 2, price: 120000 }, rateHour: 30000 });
    hotel.wait({ hours: 3 });
    await hotel.moveRoom(stay, suite, { price: 'room' });
    expect(hotel.balance(stay)).toBe(80000 + 20000 + 2 * 30000);
  });
});

describe('a voided room line', () => {
  test('has a way back', async () => {
    const stay = await fourNights();
    const [{ id }] = hotel.roomLines(stay);
    await hotel.void(stay, id);
    expect([hotel.balance(stay), await endOn(stay, 15)]).toEqual([0, 5000]);
    await hotel.unvoid(stay, id);
    expect(hotel.balance(stay)).toBe(25000);
  });

  test('does not make the next check-in free, once the first is undone', async () => {
    const stay = await fourNights();
    await hotel.void(stay, hotel.roomLines(stay)[0].id, 'Checked in the wrong guest');
    await hotel.undoMove(stay);
    expect(hotel.total(stay)).toBe(20000);
    await hotel.checkIn(stay);
    expect(hotel.balance(stay)).toBe(20000);
  });

  test('does not make its nights free when they are dropped and booked again', async () => {
    const stay = await hotel.walkIn();
    await endOn(stay, 14);
    await hotel.void(stay, hotel.roomLines(stay).at(-1).id, 'Extended the wrong guest');
    expect([await endOn(stay, 12), await endOn(stay, 13)]).toEqual([10000, 15000]);
  });
});
