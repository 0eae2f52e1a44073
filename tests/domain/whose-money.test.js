const { openBalances } = require('@/lib/domain/folio/balances');
const { findLine } = require('@/lib/domain/folio/folio');
const { receiptLines } = require('@/lib/domain/folio/groups');
const { usualMethod } = require('@/lib/domain/folio/payment-rules');
const { guestBalance, writtenOffFor } = require('@/lib/domain/guests/balance');
const { openHotel } = require('../support/hotel');

let hotel;
beforeEach(async () => {
  hotel = await openHotel();
});

/** A checked-in stay whose one night is priced at `amount`. */
const billOf = (amount, fields) => hotel.walkIn({ room: { rateNight: amount }, end: '2027-06-11 11:00', ...fields });
const sameGuest = (stay) => ({ guest: { id: hotel.stay(stay).guestId } });
const june = () => hotel.report('2027-06-01', '2027-06-30');
const balances = (...folios) => folios.map(hotel.balance);
const refused = async (attempt) => hotel.refusal(attempt).then(({ key, details }) => [key, details.amount]);

describe('a security deposit', () => {
  let stay, deposit;
  beforeEach(async () => {
    stay = await billOf(5000, { deposit: 5000 });
    deposit = await hotel.takeSecurity(stay, 20000);
    await hotel.charge(stay, 4500, { description: 'Broken lamp' });
    hotel.setClock('2027-06-11 10:00');
  });

  test('of 200 pays for damage of 45 at check-out, and only that is revenue, on that day', async () => {
    expect(await refused(() => hotel.checkOut(stay))).toEqual(['checkOut.refused.chooseSecurity', 20000]);
    const { security } = await hotel.checkOut(stay, { security: 'apply' });
    expect(security).toEqual({ applied: 4500, returned: [{ method: 'cash', amount: 15500 }] });
    expect(hotel.folio(stay)).toMatchObject({ balance: 0, security: 0, drawer: 9500 });
    expect(['10', '11'].map((day) => hotel.report(`2027-06-${day}`).revenue.total)).toEqual([5000, 4500]);
  });

  test('gives no more than is held or due, is no refund, and cannot be voided once used', async () => {
    const release = (fields) => refused(() => hotel.releaseSecurity(stay, fields));
    expect(await release({ giveBack: 20001 })).toEqual(['folio.refused.securityTooLarge', 20000]);
    expect(await release({ apply: 4501 })).toEqual(['folio.refused.applyTooLarge', 4500]);
    expect(await refused(() => hotel.refund(stay, 5001))).toEqual(['folio.refused.refundTooLarge', 5000]);
    await hotel.releaseSecurity(stay, { apply: 100 });
    expect((await refused(() => hotel.void(stay, deposit)))[0]).toBe('folio.refused.voidUnderSecurity');
  });
});

describe('one payment for several rooms', () => {
  let rooms;
  const send = (amount) => hotel.pay(rooms[0], amount, { method: 'transfer', alsoFolioIds: rooms.slice(1) });
  beforeEach(async () => {
    rooms = [await billOf(6000), await billOf(6000), await billOf(6000)];
  });

  test('100 and then 80 settle three rooms of 60, with two receipts', async () => {
    const first = await send(10000);
    expect(balances(...rooms)).toEqual([0, 2000, 6000]);
    const second = await send(8000);
    const parts = (folio, id) =>
      receiptLines(hotel.books, findLine(hotel.folio(folio), id)).map(({ record }) => record.amount);
    expect([parts(rooms[0], first), parts(rooms[1], second)]).toEqual([
      [6000, 4000],
      [2000, 6000],
    ]);
    expect([balances(...rooms), june().revenue.total]).toEqual([[0, 0, 0], 18000]);
  });

  test('is voided as one from any of its parts, and comes back as one', async () => {
    await send(10000);
    const { id } = hotel.folio(rooms[1]).lines.at(-1);
    await hotel.void(rooms[1], id);
    expect(balances(...rooms)).toEqual([6000, 6000, 6000]);
    await hotel.unvoid(rooms[1], id);
    expect(balances(...rooms)).toEqual([0, 2000, 6000]);
  });

  test('goes to the guest’s oldest debt first', async () => {
    hotel.wait({ hours: 1 });
    const newer = await billOf(5000, sameGuest(rooms[0]));
    await hotel.pay(newer, 7000, { alsoFolioIds: [rooms[1], rooms[0]] });
    expect(balances(rooms[0], newer, rooms[1])).toEqual([0, 4000, 6000]);
  });
});

describe('credit of 30 that was kept', () => {
  let old, next;
  beforeEach(async () => {
    old = await billOf(5000);
    await hotel.pay(old, 8000, { method: 'card', overpayment: 'credit' });
    await hotel.checkOut(old);
    next = await billOf(5000, sameGuest(old));
  });

  test('pays toward a new stay of 50, once, and can be refunded from there', async () => {
    await hotel.applyCredit(next, 3000);
    expect([balances(old, next), june().revenue.total]).toEqual([[0, 2000], 8000]);
    expect(await refused(() => hotel.applyCredit(next, 1))).toEqual(['folio.refused.noCredit', 0]);
    expect([old, next].map((id) => hotel.folio(id).refundable)).toEqual([5000, 3000]);
  });

  test('is offered at check-out', async () => {
    expect(hotel.checkOutTerms(next).creditElsewhere).toBe(3000);
    await hotel.checkOut(next, { useCredit: true, payment: { amount: 2000, method: 'cash' } });
    expect(balances(old, next)).toEqual([0, 0]);
  });

  test.each([
    ['used again', () => hotel.applyCredit(next, 3000)],
    ['refunded', () => hotel.refund(old, 3000)],
  ])('cannot have its voided use brought back once it has been %s', async (_, spend) => {
    const use = await hotel.applyCredit(next, 3000);
    await hotel.void(next, use);
    await spend();
    expect((await refused(() => hotel.unvoid(next, use)))[0]).toBe('folio.refused.usedSince');
  });
});

describe('a room that an agency owes', () => {
  let stay, agency;
  beforeEach(async () => {
    stay = await hotel.walkIn({ rate: 10000 });
    agency = await hotel.setPayer(stay, 'Sunways');
  });

  test('leaves the guest the minibar, and what the agency keeps is never received', async () => {
    await hotel.charge(stay, 1200);
    const guestOwes = guestBalance(hotel.books, hotel.stay(stay).guestId, hotel.now).balance;
    expect([guestOwes, hotel.checkOutTerms(stay).booked.account.folio.balance]).toEqual([1200, 1200]);
    expect(june()).toMatchObject({ outstanding: { total: 21200 }, revenue: { total: 0 } });
    await hotel.checkOut(stay, { payment: { amount: 1200, method: 'cash' } });
    await hotel.pay(agency, 17000, { method: 'transfer', payerKeepsRest: true });
    expect(june()).toMatchObject({ outstanding: { total: 0 }, revenue: { total: 18200 }, keptByPayers: 3000 });
  });

  test.each([
    ['guest', [10000, 20000]],
    ['payer', [0, 30000]],
  ])('asks who pays for an added night, here the %s', async (addedTo, expected) => {
    const end = '2027-06-13 11:00';
    expect((await refused(() => hotel.changeDates(stay, { end })))[0]).toBe('stays.refused.choosePayer');
    await hotel.changeDates(stay, { end, addedTo });
    expect(balances(stay, agency)).toEqual(expected);
  });

  test('with a discount and an early departure, gives each back to whoever owed it', async () => {
    await hotel.changeDates(stay, { end: '2027-06-14 11:00', addedTo: 'guest' });
    await hotel.discountRoom(agency, { percent: 10 });
    await hotel.discountRoom(stay, { amount: 3000 });
    expect(balances(stay, agency)).toEqual([17000, 18000]);
    hotel.setClock('2027-06-13 10:00');
    await hotel.checkOut(stay, { basis: 'used' });
    expect(balances(stay, agency)).toEqual([8500, 18000]);
  });

  test('goes back to the guest whole', async () => {
    await hotel.setPayer(stay, '');
    expect(balances(stay, agency)).toEqual([20000, 0]);
  });

  test('stays the agency’s when a reservation is moved to other days', async () => {
    const later = await hotel.reserve({ start: '2027-06-20 14:00', end: '2027-06-22 11:00' });
    const payer = await hotel.setPayer(later, 'Sunways');
    await hotel.changeDates(later, { start: '2027-06-11 14:00', end: '2027-06-13 11:00' });
    await hotel.checkIn(later);
    expect(balances(later, payer)).toEqual([0, 10000]);
  });

  test('stays the agency’s, discount included, when the guest comes early at the booked price', async () => {
    const later = await hotel.reserve({ start: '2027-06-20 14:00', end: '2027-06-22 11:00' });
    const payer = await hotel.setPayer(later, 'Sunways');
    await hotel.discountRoom(payer, { amount: 2000 });
    await hotel.changeDates(later, { start: '2027-06-11 14:00', end: '2027-06-13 11:00' });
    await hotel.checkIn(later, { basis: 'booked' });
    expect(balances(later, payer)).toEqual([0, 8000]);
  });
});

describe('debts that are closed or brought in without money', () => {
  test('90 written off is neither outstanding nor revenue, is mentioned, and is recovered if paid', async () => {
    const stay = await billOf(9000);
    await hotel.checkOut(stay);
    expect(await refused(() => hotel.writeOff(stay, 9001))).toEqual(['folio.refused.writeOffTooLarge', 9000]);
    await hotel.writeOff(stay, 9000);
    expect(june()).toMatchObject({ outstanding: { total: 0 }, revenue: { total: 0 }, writtenOff: 9000 });
    expect(writtenOffFor(hotel.books, hotel.stay(stay).guestId, hotel.now)).toBe(9000);
    hotel.wait({ days: 1 });
    await hotel.pay(stay, 4000);
    expect(hotel.folio(stay)).toMatchObject({ balance: 0, writtenOff: 5000, revenue: 4000 });
  });

  test('an opening debt of 75 from 3 March is owed since then, needs no stay, and is never billed', async () => {
    hotel.setClock('2027-06-01 09:00');
    const guestId = await hotel.put('guests', { fullName: 'Rui', idType: '', idNumber: '', nationality: '' });
    await hotel.openingBalance(guestId, 7500, '2027-03-03');
    const [{ balance, owedSince }] = openBalances(hotel.books, hotel.now).due.folios;
    expect([balance, owedSince.slice(0, 10), hotel.books.count('stays')]).toEqual([7500, '2027-03-03', 0]);
    expect(hotel.report('2027-03-01', '2027-06-30')).toMatchObject({ billed: 0, outstanding: { total: 7500 } });
  });
});

describe('what money is for', () => {
  test('a tourist tax of 4 × 1.50 carries no tax on a bill that does', async () => {
    await hotel.setTax(10);
    const stay = await billOf(10000);
    await hotel.charge(stay, 150, { qty: 4, taxRate: 0 });
    expect(hotel.balance(stay)).toBe(11600);
  });

  test('a refund on a paid bill asks what it is for, and one for the laundry leaves the commission', async () => {
    await hotel.setTax(10);
    const stay = await billOf(10000, { channelId: await hotel.put('channels', { name: 'Web', commissionPct: 15 }) });
    const laundry = await hotel.charge(stay, 2000);
    await hotel.pay(stay, 13200);
    const unexplained = () => hotel.refund(stay, 2200, { purpose: undefined });
    expect(await refused(unexplained)).toEqual(['folio.refused.choosePurpose', 2200]);
    await hotel.refund(stay, 2200, { purpose: { chargeId: laundry } });
    expect([hotel.balance(stay), june().commissions.total]).toEqual([0, 1500]);
    await hotel.void(stay, laundry);
    expect([hotel.balance(stay), june().commissions.total]).toEqual([0, 1500]);
  });

  test('all of 60 in cash and 55 by card goes back each by its own method', async () => {
    const stay = await billOf(11500, { deposit: 6000 });
    await hotel.pay(stay, 5500, { method: 'card' });
    await hotel.refund(stay, 11500);
    expect(june().methods.slice(0, 2)).toMatchObject([{ refunded: 6000 }, { refunded: 5500 }]);
  });

  test('cash is still offered after a card payment, and change is given on nothing else', async () => {
    await hotel.pay(await billOf(5000), 5000, { method: 'card' });
    const stay = await billOf(5000);
    const byCard = () => hotel.pay(stay, 10000, { method: 'card', overpayment: 'change' });
    expect([usualMethod(hotel.books), await refused(byCard)]).toEqual(['cash', ['folio.refused.changeOnCash', 5000]]);
  });

  test('500 recorded for a bill of 50 is corrected in one step, at its own time', async () => {
    const stay = await billOf(5000);
    const mistake = await hotel.pay(stay, 50000, { overpayment: 'credit' });
    hotel.wait({ days: 2 });
    await hotel.correct(stay, mistake, { amount: 5000 });
    expect([hotel.balance(stay), hotel.report('2027-06-10').revenue.total]).toEqual([0, 5000]);
  });
});

describe('a reservation with a deposit of 40 and a pickup of 15', () => {
  let stay;
  beforeEach(async () => {
    stay = await hotel.reserve({ start: '2027-08-10 14:00', end: '2027-08-12 11:00', deposit: 4000 });
    await hotel.charge(stay, 1500);
  });

  test('holds all 40, makes no debtor, and gives all 40 back when cancelled', async () => {
    expect([hotel.account(stay).standing, hotel.balance(stay), hotel.total(stay)]).toEqual(['held', -4000, 11500]);
    expect(june()).toMatchObject({ billed: 0, outstanding: { total: 0 } });
    expect((await hotel.cancel(stay, { keep: 0 })).refunded).toEqual([{ method: 'cash', amount: 4000 }]);
    expect([hotel.account(stay).standing, hotel.total(stay)]).toEqual(['settled', 0]);
  });

  test('asks the same question again after "decide later"', async () => {
    await hotel.cancel(stay, { status: 'no_show' });
    expect(await refused(() => hotel.settleCancelled(stay, 4001))).toEqual(['stays.refused.keepTooLarge', 4000]);
    await hotel.settleCancelled(stay, 2500);
    expect(hotel.folio(stay)).toMatchObject({ billed: 2500, refunded: 1500, balance: 0 });
  });
});
