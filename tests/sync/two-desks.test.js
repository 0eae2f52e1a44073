const { saveRoom } = require('@/lib/actions/rooms');
const { markSeen } = require('@/lib/actions/undo');
const { createDesks, sharedBooks } = require('./desks');

let desks, a, b, stay, suite;
beforeEach(async () => {
  desks = createDesks();
  a = await desks.hotel('a');
  stay = await a.reserve();
  suite = await a.addRoom({ rateNight: 9000 });
  b = await desks.joined('b', a);
});
afterEach(() => desks.close());

const extend = (hotel, nights, choices) => hotel.changeDates(stay, { end: `2027-06-${10 + nights} 11:00`, ...choices });

async function sync() {
  await desks.sync(a, b);
  expect(sharedBooks(a)).toEqual(sharedBooks(b));
}

/** Desk A acts, then desk B without knowing of it, and they sync. Gives the folio's balance and what it marks. */
async function apart(onA, onB = onA, folioId = stay) {
  for (const [hotel, act] of [
    [a, onA],
    [b, onB],
  ]) {
    for (const each of [a, b]) each.wait({ minutes: 1 });
    await act(hotel);
  }
  await sync();
  const [seenOnA, seenOnB] = [a, b].map((hotel) => [
    hotel.balance(folioId),
    ...hotel.account(folioId).concerns.map(({ kind }) => kind),
  ]);
  expect(seenOnA).toEqual(seenOnB);
  return seenOnA;
}

describe('a reservation of two nights at 50', () => {
  test('checked in with 20 off, and extended to five nights and checked in, is 230', async () => {
    const withDiscount = () => a.checkIn(stay).then(() => a.discountRoom(stay, { amount: 2000 }));
    expect(await apart(withDiscount, () => extend(b, 5).then(() => b.checkIn(stay)))).toEqual([23000]);
  });

  test('checked in, and cancelled, is checked in and shows both', async () => {
    expect(
      await apart(
        () => a.checkIn(stay),
        () => b.cancel(stay),
      ),
    ).toEqual([10000, 'conflict']);
  });

  test('cancelled on both with its deposit kept has one fee', async () => {
    await a.pay(stay, 3000);
    await sync();
    expect(await apart((hotel) => hotel.cancel(stay, { keep: 3000 }))).toEqual([0]);
  });

  test('checked in a day late on both, and undone on one, keeps the one night that the check-in billed', async () => {
    for (const hotel of [a, b]) hotel.setClock('2027-06-11 14:00');
    const checkIn = (hotel) => hotel.checkIn(stay, { basis: 'used' });
    expect(await apart(checkIn, () => checkIn(b).then(() => b.undoMove(stay)))).toEqual([5000, 'conflict']);
  });

  test('checked in, and moved to a dearer room, is billed at that room’s price', async () => {
    expect(
      await apart(
        () => a.checkIn(stay),
        () => b.moveRoom(stay, suite, { price: 'room' }),
      ),
    ).toEqual([18000]);
  });
});

describe('a guest who is in for two nights at 50', () => {
  beforeEach(() => a.checkIn(stay).then(sync));

  test('extended and paid, and moved, has five nights in the new room, settled', async () => {
    const extendAndPay = () => extend(a, 5).then(() => a.pay(stay, 25000));
    expect(await apart(extendAndPay, () => b.moveRoom(stay, suite))).toEqual([0]);
    expect(a.stay(stay)).toMatchObject({ units: 5, roomId: suite });
  });

  test.each([
    ['extended to five nights', (hotel) => extend(hotel, 5), 25000],
    ['repriced', (hotel) => hotel.changePrice(stay, 4000), 8000],
    ['given 10% off', (hotel) => hotel.discountRoom(stay, { percent: 10 }), 9000],
    ['moved to a dearer room', (hotel) => hotel.moveRoom(stay, suite, { price: 'room' }), 18000],
    ['handed to a company', (hotel) => hotel.setPayer(stay, 'Acme'), 0],
    ['written off', (hotel) => hotel.writeOff(stay, 4000), 6000],
    ['checked out', (hotel) => hotel.checkOut(stay, { basis: 'used' }), 5000],
  ])('%s on both is billed once, with nothing marked', async (_, act, balance) => {
    expect(await apart(act)).toEqual([balance]);
  });

  test('extended to four nights and to five costs 250, and shows both until someone has looked', async () => {
    expect(
      await apart(
        () => extend(a, 4),
        () => extend(b, 5),
      ),
    ).toEqual([25000, 'conflict']);
    const [{ id, lost, kept }] = a.account(stay).concerns;
    expect([lost.period.units, kept.period.units]).toEqual([4, 5]);
    await a.do(markSeen, { folioId: stay, concernId: id });
    await sync();
    expect(b.account(stay).concerns).toEqual([]);
  });

  test('extended, and then checked out at the old end, shows both until the check-out is made again', async () => {
    expect(
      await apart(
        () => extend(a, 5),
        () => b.checkOut(stay),
      ),
    ).toEqual([25000, 'unseenDates']);
    const [{ dates, checkOut }] = a.account(stay).concerns;
    expect([dates.period.units, checkOut.status]).toEqual([5, 'checked_out']);
    a.setClock('2027-06-12 11:00');
    await a.undoMove(stay);
    await a.checkOut(stay, { basis: 'used' });
    expect([a.balance(stay), a.account(stay).concerns]).toEqual([10000, []]);
  });

  test('extended to five nights on both, and checked out on one, has nothing marked', async () => {
    const extendAndLeave = () => extend(b, 5).then(() => b.checkOut(stay));
    expect(await apart(() => extend(a, 5), extendAndLeave)).toEqual([25000]);
  });

  test('extended, and repriced, has every night at the new price', async () => {
    expect(
      await apart(
        () => extend(a, 5),
        () => b.changePrice(stay, 4000),
      ),
    ).toEqual([20000]);
  });

  test('whose room’s rate is raised, and who is checked out, leaves it at the new rate and dirty', async () => {
    const { roomId } = a.stay(stay);
    await apart(
      () => a.do(saveRoom, { ...a.books.get('rooms', roomId), rateNight: 7000 }),
      () => b.checkOut(stay),
    );
    expect(a.room(roomId)).toMatchObject({ rateNight: 7000, housekeeping: 'dirty' });
  });

  test('whose check-in is undone, and who is checked out, keeps their real arrival and shows both', async () => {
    await a.correctTimes(stay, { arrivedAt: '2027-06-10 09:00' });
    await sync();
    expect(
      await apart(
        () => a.undoMove(stay),
        () => b.checkOut(stay),
      ),
    ).toEqual([10000, 'conflict']);
    expect(a.stay(stay)).toMatchObject({ status: 'checked_out', actualIn: a.at('2027-06-10 09:00') });
  });

  test('who pays 100 in cash on both keeps both, marked as possibly one payment', async () => {
    expect(await apart((hotel) => hotel.pay(stay, 10000))).toEqual([-10000, 'doublePayment']);
  });

  test('whose security is applied on both has it applied once', async () => {
    await a.takeSecurity(stay, 4000);
    await sync();
    expect(await apart((hotel) => hotel.releaseSecurity(stay, { apply: 4000 }))).toEqual([6000]);
  });

  test('whose payment is corrected on both has one replacement', async () => {
    const payment = await a.pay(stay, 9000);
    await sync();
    expect(await apart((hotel) => hotel.correct(stay, payment, { amount: 900 }))).toEqual([9100]);
  });

  describe('with 30 of credit on another folio', () => {
    let old;
    beforeEach(async () => {
      old = await a.openingBalance(a.stay(stay).guestId, 3000, '2027-05-01', 'opening_credit');
      await sync();
    });

    test('that is used on both has it used once', async () => {
      expect([await apart((hotel) => hotel.applyCredit(stay, 3000)), a.balance(old)]).toEqual([[7000], 0]);
    });

    test('that is used for two different stays has it go to the first, and the second marked', async () => {
      const other = await b.walkIn({ guest: { id: a.stay(stay).guestId } });
      const uses = [() => a.applyCredit(stay, 3000), () => b.applyCredit(other, 3000)];
      expect([await apart(...uses, other), a.balance(stay), a.balance(old)]).toEqual([[10000, 'repeat'], 7000, 0]);
    });
  });
});
