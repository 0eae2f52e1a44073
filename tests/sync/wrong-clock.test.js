const { saveExpense } = require('@/lib/actions/expenses');
const { issueInvoice } = require('@/lib/actions/invoices');
const { redate } = require('@/lib/actions/redating');
const { saveRoom } = require('@/lib/actions/rooms');
const { closeShift, openShift } = require('@/lib/actions/shifts');
const { futureEntries } = require('@/lib/domain/reports/future');
const { clockDoubt } = require('@/lib/domain/time/clock');
const { createDesks, sharedBooks } = require('./desks');

let desks, a, b, roomId;
beforeEach(async () => {
  desks = createDesks();
  a = await desks.hotel('a');
  roomId = await a.addRoom();
  b = await desks.joined('b', a);
});
afterEach(() => desks.close());

const pass = (minutes) => [a, b].forEach((desk) => desk.wait({ minutes }));
const setRate = (desk, rateNight) => (pass(10), desk.do(saveRoom, { ...desk.room(roomId), rateNight }));

async function aYearAhead(work) {
  a.wait({ days: 366 });
  await work();
  a.wait({ days: -366 });
}

async function expectRate(rate) {
  pass(10);
  await desks.sync(a, b);
  expect([a, b].map((desk) => desk.room(roomId).rateNight)).toEqual([rate, rate]);
  expect(sharedBooks(a)).toEqual(sharedBooks(b));
}

test.each([
  ['2027-06-10T13:00:00.000Z', undefined],
  ['2027-06-10T12:59:00.000Z', 'behind'],
  ['2027-08-09T14:00:00.000Z', undefined],
  ['2027-08-09T14:01:00.000Z', 'ahead'],
])('after a save on 10 June at 14:00, a clock at %s is doubted as %s', (now, doubt) => {
  expect(clockDoubt('2027-06-10T14:00:00.000Z', now)).toBe(doubt);
});

describe('a rate edited a year ahead', () => {
  test('holds against the version that it replaced', async () => {
    await setRate(b, 5500);
    await expectRate(5500);
    await aYearAhead(() => setRate(a, 6000));
    await expectRate(6000);
  });

  test('gives way to a later edit made without seeing it', async () => {
    await aYearAhead(() => setRate(a, 6000));
    await setRate(b, 7000);
    await expectRate(7000);
  });

  test('gives way to later edits once it has been sent, in their order', async () => {
    await aYearAhead(() => setRate(a, 6000).then(() => desks.sync(a, b)));
    await setRate(b, 7000);
    await expectRate(7000);
    await setRate(b, 8000);
    await setRate(a, 9000);
    await expectRate(9000);
  });
});

test('what was saved a year ahead is listed, and each correction brings it into its month', async () => {
  a.staffId = await a.addStaff('manager');
  const stay = await a.walkIn({ roomId });
  await a.do(openShift, { id: 'shift', cash: 0 });
  const invoice = (reason) => a.do(issueInvoice, { folioId: stay, printed: {}, reason });
  await aYearAhead(async () => {
    await a.pay(stay, 4000);
    await a.changePrice(stay, 4500);
    await invoice();
    await a.do(saveExpense, { id: 'gas', date: '2028-06-10', category: 'Gas', amount: 1200, note: '' });
    await a.do(closeShift, { id: 'shift', cash: 4000 });
  });
  const june = () => a.report('2027-06-01', '2027-06-30');
  expect(june()).toMatchObject({ billed: 10000, revenue: { total: 0 } });

  const entries = futureEntries(a.books, a.now);
  expect(entries.map(({ kind }) => kind).sort()).toEqual(['expenses', 'invoices', 'line', 'shifts', 'stayChanges']);
  await desks.sync(a, b);
  for (const { kind, id } of entries) {
    if (kind === 'line') await a.correct(stay, id, { day: '2027-06-10' });
    else if (kind === 'invoices')
      expect(await invoice('The date')).toMatchObject({ issuedAt: a.now, replaces: ['INV-1'] });
    else await a.do(redate, { table: kind, id, at: a.now });
  }
  await desks.sync(a, b);
  expect(june()).toMatchObject({ billed: 9000, revenue: { total: 4000 }, expenses: { total: 1200 } });
  expect([a, b].map((desk) => [futureEntries(desk.books, desk.now), desk.balance(stay)])).toEqual([
    [[], 5000],
    [[], 5000],
  ]);
});
