const { deleteChannel, saveChannel } = require('@/lib/actions/channels');
const { deleteExpense, saveExpense } = require('@/lib/actions/expenses');
const { activeChannels } = require('@/lib/domain/channels/channels');
const { expensesSeenBy } = require('@/lib/domain/expenses/expenses');
const { PlanNeeded } = require('@/lib/domain/plans/plans');
const { QUICK_RANGES, monthRange, rangeRefusal } = require('@/lib/domain/time/range');
const { buildReport } = require('@/lib/domain/reports/report');
const { wallClock } = require('@/lib/documents/csv/csv-file');
const { openHotel } = require('../support/hotel');

let hotel;
beforeEach(async () => {
  hotel = await openHotel();
});

const month = (number) => buildReport(hotel.books, monthRange(`2027-0${number}-01`), hotel.now);
const spend = (fields) =>
  hotel.do(saveExpense, { id: hotel.newId(), date: '2027-06-10', category: 'Gas', amount: 100, note: '', ...fields });
const channel = (fields) => hotel.do(saveChannel, { id: hotel.newId(), name: 'Agoda', commissionPct: 15, ...fields });

describe('revenue and debts', () => {
  test('worked case 19: 31 May 17:30 UTC is June in Ho Chi Minh City', async () => {
    hotel = await openHotel({ timeZone: 'Asia/Ho_Chi_Minh', now: '2027-05-31T17:30:00Z' });
    await hotel.reserve({ deposit: 2000 });
    expect([month(5).revenue.total, month(6).revenue.total]).toEqual([0, 2000]);
    expect(month(6).trend.bars[0]).toEqual({ first: '2027-06-01', total: 2000 });
  });

  test('worked case 21: a debt from May paid on 2 June is outstanding in May only', async () => {
    hotel.setClock('2027-05-10 14:00');
    const stay = await hotel.walkIn({ start: '2027-05-10 14:00', end: '2027-05-12 11:00', deposit: 1000 });
    await hotel.checkOut(stay);
    expect(month(7).outstanding.total).toBe(9000);
    hotel.setClock('2027-06-02 10:00');
    await hotel.pay(stay, 9000);
    expect([4, 5, 6].map((number) => month(number).outstanding.total)).toEqual([0, 9000, 0]);
    expect([month(5).billed, month(5).revenue.total]).toEqual([10000, 1000]);
    expect([month(6).billed, month(6).revenue.total]).toEqual([0, 9000]);
  });

  test('refunds and discounts count against the totals, and voided lines not at all', async () => {
    const stay = await hotel.walkIn({ deposit: 2000 });
    const extra = await hotel.charge(stay, 3000);
    await hotel.discount(stay, extra, { amount: 500 });
    const mistake = await hotel.charge(stay, 7000);
    await hotel.discount(stay, mistake, { amount: 700 });
    await hotel.void(stay, mistake);
    await hotel.void(stay, await hotel.pay(stay, 999));
    await hotel.pay(stay, 4000, { method: 'card' });
    await hotel.refund(stay, 300, { method: 'cash' });
    const { revenue, billed, methods, outstanding } = month(6);
    expect([revenue.total, billed, outstanding.total]).toEqual([5700, 12500, 6800]);
    expect(methods.slice(0, 2)).toEqual([
      { method: 'cash', received: 2000, refunded: 300, total: 1700 },
      { method: 'card', received: 4000, refunded: 0, total: 4000 },
    ]);
  });

  test('charges billed are split by tax rate, discounts taken off', async () => {
    await hotel.setTax(10);
    const stay = await hotel.walkIn();
    await hotel.discountRoom(stay, { amount: 2200 });
    await hotel.setTax(5, { included: true });
    await hotel.charge(stay, 2100);
    expect(month(6)).toMatchObject({
      billed: 10900,
      taxes: [
        { rate: 5, net: 2000, tax: 100 },
        { rate: 10, net: 8000, tax: 800 },
      ],
    });
  });

  test('a long range is charted by the month, cut at its ends', async () => {
    const stay = await hotel.walkIn({ deposit: 100 });
    for (const [time, amount] of [
      ['06-30 23:59', 20],
      ['07-01 00:00', 3],
      ['09-16 00:00', 4000],
    ]) {
      hotel.setClock(`2027-${time}`);
      await hotel.pay(stay, amount);
    }
    const { unit, bars } = buildReport(hotel.books, { first: '2027-06-11', last: '2027-09-15' }, hotel.now).trend;
    expect([unit, ...bars.map(({ total }) => total)]).toEqual(['month', 20, 3, 0, 0]);
  });

  test.each([
    ['payments', true],
    ['expenses', true],
    ['rooms', false],
  ])('with a row of %s set aside, incomplete is %s', async (table, incomplete) => {
    await hotel.put('quarantine', { table, rawJson: '{', error: 'cut off', foundAt: hotel.now });
    expect(month(6).incomplete).toBe(incomplete);
  });
});

describe('commissions', () => {
  test('worked case 22: 15% of a room of 100 plus tax is 15', async () => {
    await hotel.setTax(10);
    const stay = await hotel.walkIn({ channelId: (await channel()).id });
    await hotel.charge(stay, 4000);
    await hotel.walkIn();
    expect(month(6).commissions).toMatchObject({ total: 1500, groups: [{ name: 'Agoda', total: 1500 }] });
    await hotel.discountRoom(stay, { amount: 2200 });
    expect(month(6).commissions.items).toMatchObject([{ roomRevenue: 8000, amount: 1200 }]);
  });

  test('a stay keeps its percentage when the channel is changed or deleted', async () => {
    const { id } = await channel();
    const stay = await hotel.reserve({ channelId: id });
    expect(month(6).commissions.items).toEqual([]);
    await channel({ id, commissionPct: 50 });
    await hotel.do(deleteChannel, id);
    await hotel.checkIn(stay);
    expect(month(6).commissions.groups).toEqual([{ name: 'Agoda', total: 1500 }]);
    expect(activeChannels(hotel.books)).toEqual([]);
  });

  test('a restored stay without a percentage takes that of its channel', async () => {
    const [stay, { id: channelId }] = [await hotel.walkIn(), await channel()];
    await hotel.put('stays', { ...hotel.books.get('stays', stay), channelId });
    expect(month(6).commissions.total).toBe(1500);
  });

  test('a later discount comes off its own month, and the months add up to the whole', async () => {
    const stay = await hotel.walkIn({ channelId: (await channel()).id, room: { rateNight: 5005 } });
    hotel.setClock('2027-07-01 09:00');
    await hotel.discount(stay, hotel.folio(stay).lines[0].id, { amount: 1003 });
    const year = buildReport(hotel.books, QUICK_RANGES.thisYear('2027-07-01'), hotel.now);
    expect([month(6), month(7), year].map(({ commissions }) => commissions.total)).toEqual([1502, -151, 1351]);
  });

  test.each([
    [{ commissionPct: 100.5 }, 'commissionPct'],
    [{ commissionPct: -1 }, 'commissionPct'],
    [{ name: '  ' }, 'name'],
    [{ name: ' direct  Deal' }, 'name'],
  ])('a channel with %j is refused at %s', async (fields, field) => {
    await channel({ name: 'Direct deal', commissionPct: 0 });
    expect((await hotel.refusal(() => channel(fields))).details.field).toBe(field);
  });

  test('channels need the Business plan and a manager', async () => {
    const { id } = await channel();
    hotel.tier = 'pro';
    expect(await hotel.refusal(() => channel({ id }))).toBeInstanceOf(PlanNeeded);
    Object.assign(hotel, { tier: 'business', staffId: await hotel.addStaff('desk') });
    expect((await hotel.refusal(() => channel({ id }))).key).toBe('common.refused.managerOnly');
    expect((await hotel.refusal(() => hotel.do(deleteChannel, id))).key).toBe('common.refused.managerOnly');
  });
});

describe('expenses', () => {
  test('they are summed by category, whatever its case or language, on the days of the property', async () => {
    hotel = await openHotel({ timeZone: 'Asia/Ho_Chi_Minh', now: '2027-07-02 09:00' });
    await spend({ date: '2027-06-30', category: ' gas ', amount: 20 });
    await spend({ date: '2027-07-01', amount: 9 });
    await spend({ category: 'Rent', amount: 3000 });
    await spend({ category: 'Alquiler', amount: 2000 });
    await hotel.put('expenses', { date: '2027-05-31T17:30:00.000Z', category: 'Gas', amount: 300, note: '' });
    expect(month(6).expenses.groups).toEqual([
      { name: 'rent', total: 5000 },
      { name: 'Gas', total: 320 },
    ]);
    expect(month(5).expenses.total).toBe(0);
  });

  test('the desk records one, and only a manager changes or deletes it', async () => {
    const [clerk, manager] = [await hotel.addStaff('desk'), await hotel.addStaff('manager')];
    hotel.staffId = clerk;
    const { id } = await spend();
    expect((await hotel.refusal(() => spend({ id, amount: 1 }))).key).toBe('common.refused.managerOnly');
    expect((await hotel.refusal(() => hotel.do(deleteExpense, id))).key).toBe('common.refused.managerOnly');
    hotel.staffId = manager;
    await spend({ id, date: '2027-05-02' });
    expect([month(5).expenses.total, month(6).expenses.total]).toEqual([100, 0]);
    await hotel.do(deleteExpense, id);
    await hotel.reopen();
    expect(month(5).expenses.total).toBe(0);
    expect((await hotel.refusal(() => spend({ id }))).key).toBe('common.refused.notFound');
  });

  test('desk staff see their own only', async () => {
    const [clerk, manager] = [await hotel.addStaff('desk'), await hotel.addStaff('manager')];
    for (const [staffId, category] of [
      [manager, 'Wages'],
      [clerk, 'Gas'],
    ]) {
      hotel.staffId = staffId;
      hotel.wait({ minutes: 1 });
      await spend({ category });
    }
    const seen = (staffId) =>
      expensesSeenBy(hotel.books, monthRange('2027-06-01'), staffId).map(({ category }) => category);
    expect([seen(clerk), seen(manager), seen(undefined)]).toEqual([['Gas'], ['Gas', 'Wages'], []]);
  });

  test.each([
    ['2072-06-10', 'expenses.ask.future'],
    ['2025-06-10', 'expenses.ask.old'],
  ])('one dated %s is questioned', async (date, key) => {
    expect((await hotel.refusal(() => spend({ date }))).key).toBe(key);
    hotel.confirmed = [key];
    expect((await spend({ date })).date).toBe(date);
  });

  test.each([
    [{ amount: 0 }, 'amount'],
    [{ category: ' ' }, 'category'],
  ])('%j is refused at %s', async (fields, field) => {
    expect((await hotel.refusal(() => spend(fields))).details.field).toBe(field);
  });
});

describe('dates', () => {
  test.each([
    ['2027-06-10', '2027-06-10', undefined],
    ['2027-06-10', '2027-06-09', 'reports.refused.backwards'],
    ['2018-01-01', '2027-12-31', undefined],
    ['2018-01-01', '2028-01-01', 'reports.refused.tooLong'],
  ])('%s to %s gives %s', (first, last, key) => {
    expect(rangeRefusal({ first, last })?.key).toBe(key);
  });

  test.each([
    ['2027-01-01', '2027-01-01', '2027-03-31'],
    ['2027-05-31', '2027-04-01', '2027-06-30'],
    ['2027-12-31', '2027-10-01', '2027-12-31'],
  ])('the quarter of %s is %s to %s', (today, first, last) => {
    expect(QUICK_RANGES.thisQuarter(today)).toEqual({ first, last });
  });

  test('last month is whole, from any day', () => {
    expect(QUICK_RANGES.lastMonth('2028-03-31')).toEqual({ first: '2028-02-01', last: '2028-02-29' });
  });

  test('exported times follow the clocks when they change', () => {
    const clock = wallClock('Europe/Lisbon');
    for (let hour = 0; hour < 72; hour++) {
      const instant = new Date(Date.UTC(2027, 9, 30, hour, 30)).toISOString();
      expect(`${clock(instant)}:00`).toBe(new Date(instant).toLocaleString('sv', { timeZone: 'Europe/Lisbon' }));
    }
  });
});
