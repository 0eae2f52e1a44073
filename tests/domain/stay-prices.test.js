const { openBalances } = require('@/lib/domain/folio/balances');
const { openHotel } = require('../support/hotel');

let hotel;
beforeEach(async () => {
  hotel = await openHotel();
});

const threeNights = (fields) => hotel.walkIn({ end: '2027-06-13 11:00', ...fields });
const lastRoomCharge = (stay) => hotel.roomLines(stay).at(-1).id;
const offers = (stay) => {
  const { booked, used, suggested } = hotel.checkOutTerms(stay);
  return { booked: booked.roomTotal, used: used.roomTotal, suggested };
};

/** Moves the end to a day in June, a minute later, and gives the bill. */
async function endOn(stay, day) {
  hotel.wait({ minutes: 1 });
  await hotel.changeDates(stay, { end: `2027-06-${day} 11:00` });
  return hotel.folio(stay).billed;
}

describe('check-out', () => {
  test('two nights at 50 and an extra of 10, less a deposit of 20, prompt for 90, payable afterwards', async () => {
    const stay = await hotel.reserve({ deposit: 2000 });
    await hotel.checkIn(stay);
    await hotel.charge(stay, 1000);
    const terms = hotel.checkOutTerms(stay);
    expect([terms.needsNoPrompt, terms[terms.suggested].account.folio.balance]).toEqual([false, 9000]);
    await hotel.checkOut(stay);
    expect(openBalances(hotel.books, hotel.now).due.total).toBe(9000);
    await hotel.pay(stay, 9000);
    expect(hotel.account(stay).standing).toBe('settled');
  });

  test('leaving a night early offers both prices, with the booked one preselected', async () => {
    const stay = await threeNights();
    hotel.setClock('2027-06-12 10:00');
    expect(offers(stay)).toEqual({ booked: 15000, used: 10000, suggested: 'booked' });
    await hotel.checkOut(stay, { basis: 'used' });
    expect(hotel.balance(stay)).toBe(10000);
  });

  test('five minutes over two hours makes the desk choose, and nothing is charged unseen', async () => {
    const stay = await hotel.walkIn({ rateType: 'hour', end: '2027-06-10 16:00' });
    hotel.wait({ hours: 2, minutes: 5 });
    expect([offers(stay), hotel.balance(stay)]).toEqual([{ booked: 2000, used: 3000, suggested: undefined }, 2000]);
    expect((await hotel.refusal(() => hotel.checkOut(stay))).key).toBe('checkOut.refused.chooseBasis');
    await hotel.checkOut(stay, { basis: 'used' });
    expect(hotel.balance(stay)).toBe(3000);
  });

  test.each([
    ['after midnight and leaves on time', '11 00:30', '12 10:00', { used: 10000, suggested: 'booked' }],
    ['after midnight and stays a night more', '11 00:30', '13 10:00', { used: 15000, suggested: undefined }],
    ['a day late', '11 15:00', '12 10:00', { used: 10000, suggested: 'booked' }],
    ['in the morning of the booked day', '10 08:00', '12 10:00', { used: 10000, suggested: 'booked' }],
    ['a day early, at the booked price', '09 15:00', '12 10:00', { used: 15000, suggested: undefined }],
  ])('the nights used by a guest booked for two, who comes %s', async (_, arrives, leaves, expected) => {
    const stay = await hotel.reserve();
    hotel.setClock(`2027-06-${arrives}`);
    await hotel.checkIn(stay);
    hotel.setClock(`2027-06-${leaves}`);
    expect(offers(stay)).toEqual({ booked: 10000, ...expected });
  });

  test('a payment on the way out is one commit with the check-out, and a refused one stops both', async () => {
    const stay = await hotel.walkIn();
    await hotel.refusal(() => hotel.checkOut(stay, { payment: { amount: 20000, method: 'cash' } }));
    const { revision } = hotel.store;
    await hotel.checkOut(stay, { payment: { amount: 4000, method: 'card' } });
    expect(hotel.store.revision).toBe(revision + 1);
    expect(hotel.account(stay)).toMatchObject({
      stay: { status: 'checked_out' },
      room: { housekeeping: 'dirty' },
      folio: { balance: 6000 },
    });
  });

  test('a bill that changed while the prompt was open stops the check-out', async () => {
    const stay = await hotel.walkIn();
    await hotel.charge(stay, 500);
    expect((await hotel.refusal(() => hotel.checkOut(stay, { shownBalance: 10000 }))).key).toMatch('billChanged');
  });
});

describe('changed dates', () => {
  test('a 31st day costs a second month, and a 32nd nothing more', async () => {
    const stay = await hotel.walkIn({ rateType: 'month', end: '2027-07-10 11:00' });
    const total = () => hotel.balance(stay) + hotel.folio(stay).toCome;
    const totals = [total()];
    for (const end of ['2027-07-11 11:00', '2027-07-12 11:00']) {
      await hotel.changeDates(stay, { end });
      totals.push(total());
    }
    expect([totals, hotel.balance(stay)]).toEqual([[60000, 120000, 120000], 60000]);
  });

  test('a reservation is charged nothing until check-in, and then for its new dates', async () => {
    const stay = await hotel.reserve();
    expect(await endOn(stay, 14)).toBe(0);
    await hotel.checkIn(stay);
    expect(hotel.balance(stay)).toBe(20000);
  });

  test('nights are added at today’s tax, and given back at the tax that they were charged with', async () => {
    await hotel.setTax(10);
    const stay = await threeNights();
    await hotel.setTax(20);
    expect([await endOn(stay, 14), await endOn(stay, 12), await endOn(stay, 13)]).toEqual([22500, 11000, 17000]);
  });

  test('a night added to a waived stay is given back when it is dropped again', async () => {
    const stay = await threeNights();
    await hotel.void(stay, lastRoomCharge(stay), 'On the house');
    expect([await endOn(stay, 14), await endOn(stay, 13), await endOn(stay, 12)]).toEqual([5000, 0, 0]);
  });

  test('dropping waived nights gives nothing back, and dropping paid ones does', async () => {
    const stay = await threeNights();
    await endOn(stay, 15);
    await hotel.void(stay, lastRoomCharge(stay), 'On the house');
    expect([await endOn(stay, 14), await endOn(stay, 12)]).toEqual([15000, 10000]);
  });

  test('shortening gives back the dropped nights less their share of a discount', async () => {
    const stay = await threeNights();
    await hotel.discount(stay, lastRoomCharge(stay), { amount: 12000 });
    expect(await endOn(stay, 11)).toBe(1000);
  });

  test('a percentage off a shortened stay is of the nights that remain', async () => {
    const stay = await threeNights();
    await endOn(stay, 12);
    await hotel.discount(stay, lastRoomCharge(stay), { percent: 10 });
    expect(hotel.balance(stay)).toBe(9000);
  });
});

describe('cancelling with money held', () => {
  test('a no-show’s deposit, all kept, becomes a fee with tax included', async () => {
    await hotel.setTax(10);
    const stay = await hotel.reserve({ deposit: 5000 });
    await hotel.cancel(stay, { status: 'no_show', keep: 5000 });
    expect(hotel.folio(stay)).toMatchObject({ net: 4545, tax: 455, balance: 0 });
  });

  test.each([0, 2000])('keeping %d refunds the rest', async (keep) => {
    const stay = await hotel.reserve({ deposit: 5000 });
    await hotel.cancel(stay, { keep });
    expect(hotel.folio(stay)).toMatchObject({ billed: keep, refunded: 5000 - keep, balance: 0 });
  });

  test('no more can be kept than is held, and deciding later lists the stay under credits', async () => {
    const stay = await hotel.reserve({ deposit: 5000 });
    expect((await hotel.refusal(() => hotel.cancel(stay, { keep: 5001 }))).details.amount).toBe(5000);
    await hotel.cancel(stay);
    expect(openBalances(hotel.books, hotel.now)).toMatchObject({ credit: { total: 5000 }, held: { total: 0 } });
  });
});

describe('undoing a move', () => {
  test('a check-in takes the room off the bill, and leaves the extras to wait and the money held', async () => {
    const stay = await hotel.walkIn({ deposit: 2000 });
    await hotel.charge(stay, 500);
    await endOn(stay, 13);
    await hotel.undoMove(stay);
    expect(hotel.account(stay)).toMatchObject({
      stay: { status: 'reserved', actualIn: undefined },
      folio: { billed: 0, toCome: 500, received: 2000 },
    });
    await hotel.checkIn(stay);
    expect(hotel.folio(stay).billed).toBe(15500);
  });

  test.each(['2027-06-11 10:00', '2027-06-15 10:00'])(
    'a check-out on %s goes back to the booked price',
    async (now) => {
      const stay = await threeNights();
      hotel.setClock(now);
      await hotel.checkOut(stay, { basis: 'used', payment: { amount: 5000, method: 'cash' } });
      await hotel.undoMove(stay);
      expect(hotel.account(stay)).toMatchObject({
        stay: { status: 'checked_in', actualOut: undefined },
        room: { housekeeping: 'clean' },
        folio: { billed: 15000, received: 5000 },
      });
    },
  );

  test.each(['cancelled', 'no_show'])('a stay marked %s loses its fee and keeps its refund', async (status) => {
    const stay = await hotel.reserve({ deposit: 5000 });
    await hotel.cancel(stay, { status, keep: 2000 });
    await hotel.undoMove(stay);
    expect(hotel.account(stay)).toMatchObject({ standing: 'held', folio: { billed: 0, balance: -2000 } });
  });
});

test('an extension that is set aside as damaged leaves its folio marked as incomplete', async () => {
  const stay = await hotel.walkIn();
  await endOn(stay, 13);
  for (const [path, text] of hotel.disk.files) hotel.disk.files.set(path, text.replace('2027-06-13T', 'damaged'));
  await hotel.reopen();
  expect([hotel.books.count('quarantine'), hotel.account(stay).incomplete]).toEqual([1, true]);
});
