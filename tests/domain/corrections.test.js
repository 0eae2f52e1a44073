const { openHotel } = require('../support/hotel');

let hotel;
beforeEach(async () => {
  hotel = await openHotel();
});

/** A checked-in stay whose one night is priced at `amount`. */
const billOf = (amount, fields) => hotel.walkIn({ room: { rateNight: amount }, end: '2027-06-11 11:00', ...fields });
const firstLine = (stay) => hotel.folio(stay).lines[0].id;
const revenue = () => hotel.report('2027-06-01', '2027-06-30').revenue.total;

describe('refunds', () => {
  test('a refund past what is left is refused, naming what is left', async () => {
    const stay = await billOf(8000);
    await hotel.pay(stay, 8000);
    await hotel.refund(stay, 5000);
    expect(await hotel.refusal(() => hotel.refund(stay, 3100))).toMatchObject({
      key: 'folio.refused.refundTooLarge',
      details: { amount: 3000 },
    });
    await hotel.refund(stay, 3000);
    expect((await hotel.refusal(() => hotel.refund(stay, 1))).key).toBe('folio.refused.nothingToRefund');
  });

  test('refunding the deposit leaves the whole bill due', async () => {
    const stay = await billOf(15000, { deposit: 4000 });
    await hotel.refund(stay, 4000);
    expect(hotel.balance(stay)).toBe(15000);
  });

  test('a refund that reduces the bill leaves the guest settled, and voiding it restores the bill', async () => {
    const stay = await billOf(10000);
    await hotel.pay(stay, 10000);
    const refund = await hotel.refund(stay, 2000, { purpose: { chargeId: firstLine(stay) } });
    expect([hotel.balance(stay), revenue()]).toEqual([0, 8000]);
    await hotel.void(stay, refund);
    expect(hotel.folio(stay)).toMatchObject({ billed: 10000, balance: 0 });
  });

  test('a charge is reduced only by what goes beyond the credit, and by no more than it comes to', async () => {
    const stay = await billOf(3000);
    await hotel.charge(stay, 2000);
    await hotel.pay(stay, 6000, { overpayment: 'credit' });
    const refund = (amount) => hotel.refund(stay, amount, { purpose: { chargeId: firstLine(stay) } });
    expect(await hotel.refusal(() => refund(4001))).toMatchObject({
      key: 'folio.refused.refundOverCharge',
      details: { amount: 4000 },
    });
    await refund(3500);
    expect(hotel.folio(stay)).toMatchObject({ billed: 2500, balance: 0 });
  });
});

describe('corrections', () => {
  test('a payment that a refund depends on cannot be voided', async () => {
    const stay = await billOf(6000);
    const payment = await hotel.pay(stay, 6000);
    await hotel.refund(stay, 2500);
    expect((await hotel.refusal(() => hotel.void(stay, payment))).key).toBe('folio.refused.voidUnderRefunds');
  });

  test('a voided payment stays on the folio with its reason, and leaves the balance and revenue', async () => {
    const stay = await billOf(5000);
    const mistake = await hotel.pay(stay, 50000, { overpayment: 'credit' });
    await hotel.void(stay, mistake, 'One zero too many');
    await hotel.pay(stay, 5000);
    expect([hotel.balance(stay), revenue()]).toEqual([0, 5000]);
    expect(hotel.folio(stay).lines.find(({ id }) => id === mistake).voidedBy.reason).toBe('One zero too many');
  });

  test('a void needs a reason, and happens once', async () => {
    const stay = await billOf(5000);
    const voidRoom = (reason) => hotel.void(stay, firstLine(stay), reason);
    expect((await hotel.refusal(() => voidRoom(' '))).key).toBe('folio.refused.reasonNeeded');
    await voidRoom('Gift');
    expect((await hotel.refusal(() => voidRoom('Gift'))).key).toBe('folio.refused.alreadyVoided');
  });

  test.each([{ amount: 2200 }, { percent: 20 }])('a discount of %j takes its share of the tax off', async (saving) => {
    await hotel.setTax(10);
    const stay = await billOf(10000);
    await hotel.setTax(0);
    await hotel.discount(stay, firstLine(stay), saving);
    expect(hotel.folio(stay)).toMatchObject({ net: 8000, tax: 800, balance: 8800 });
  });

  test('a discount is at most what is left of its charge, and is voided with it', async () => {
    const stay = await billOf(10000);
    const room = firstLine(stay);
    await hotel.discount(stay, room, { amount: 7000 });
    expect((await hotel.refusal(() => hotel.discount(stay, room, { amount: 3001 }))).details.amount).toBe(3000);
    await hotel.void(stay, room);
    expect(hotel.folio(stay)).toMatchObject({ billed: 0, balance: 0 });
    expect((await hotel.refusal(() => hotel.discount(stay, room, { amount: 1 }))).key).toMatch('notDiscountable');
  });

  test('a clerk can undo only their own line, and only right after saving it', async () => {
    const stay = await billOf(9000);
    const [ben, mai] = [await hotel.addStaff('desk', 'Ben'), await hotel.addStaff('desk', 'Mai')];
    hotel.staffId = ben;
    const [first, second] = [await hotel.pay(stay, 1000, { day: '2027-06-01' }), await hotel.pay(stay, 2000)];
    hotel.wait({ seconds: 9 });
    await hotel.undo(first);
    hotel.staffId = mai;
    expect((await hotel.refusal(() => hotel.undo(second))).key).toBe('common.refused.managerOnly');
    hotel.staffId = ben;
    hotel.wait({ seconds: 9 });
    expect((await hotel.refusal(() => hotel.undo(second))).key).toBe('common.refused.managerOnly');
    expect(hotel.balance(stay)).toBe(7000);
  });
});

test('a refund that reduced the room is not corrected to another amount, which would leave credit', async () => {
  const other = await hotel.walkIn({ deposit: 10000 });
  const refund = await hotel.refund(other, 2000, { purpose: { chargeId: 'room' } });
  const refusal = await hotel.refusal(() => hotel.correct(other, refund, { amount: 200 }));
  expect(refusal.key).toBe('folio.refused.refundReduced');
  await hotel.void(other, await hotel.correct(other, refund, { method: 'card' }));
  expect(hotel.folio(other)).toMatchObject({ billed: 10000, balance: 0 });
});
