const { saveExpense } = require('@/lib/actions/expenses');
const { closeShift, openShift } = require('@/lib/actions/shifts');
const { lastHandovers, shiftCash, shiftsClosedWithin } = require('@/lib/domain/staff/shifts');
const { openHotel } = require('../support/hotel');

let hotel, stay, manager, clerk;
beforeEach(async () => {
  hotel = await openHotel();
  stay = await hotel.walkIn({ deposit: 700, room: { rateNight: 500000 } });
  [manager, clerk] = [await hotel.addStaff('manager'), await hotel.addStaff('desk')];
  hotel.staffId = clerk;
  hotel.wait({ minutes: 1 });
});

const open = async (cash = 10000) => (await hotel.do(openShift, { id: hotel.newId(), cash })).id;
const close = (id, cash = 0, note) => hotel.do(closeShift, { id, cash, note });
const cashOf = (id) => shiftCash(hotel.books, hotel.books.get('shifts', id), hotel.now);
const refused = async (attempt) => (await hotel.refusal(attempt)).key;

test('the cash expected is the opening count and the shift’s own cash, without voids', async () => {
  const shift = await open();
  await hotel.pay(stay, 4000);
  await hotel.pay(stay, 2500, { method: 'card' });
  await hotel.refund(stay, 1000, { method: 'cash', reason: 'Paid twice' });
  const mistake = await hotel.pay(stay, 900);
  hotel.staffId = manager;
  await hotel.void(stay, mistake);
  expect(cashOf(shift)).toMatchObject({ received: 4000, refunded: 1000, backDated: 0, expected: 13000 });
  const closed = await close(shift, 12500, 'Key 4 is missing');
  expect(closed).toMatchObject({ expectedCash: 13000, closingCash: 12500, staffId: clerk, closedBy: manager });
});

test('the last handover stays as it was closed, and the next shift starts afresh', async () => {
  const first = await open();
  const payment = await hotel.pay(stay, 4000);
  hotel.wait({ hours: 8 });
  await close(first, 14000, 'Quiet');
  const second = await open(14000);
  hotel.staffId = manager;
  await hotel.void(stay, payment);
  await hotel.reopen();
  expect(cashOf(second).expected).toBe(14000);
  expect(lastHandovers(hotel.books, 'desk')).toMatchObject([{ id: first, expectedCash: 14000, note: 'Quiet' }]);
});

test('worked case 48: 160, less 12 paid out, with an earlier shift’s 45.50 corrected to another guest, is 148', async () => {
  hotel.staffId = manager;
  const other = await hotel.walkIn();
  const first = await open();
  const payment = await hotel.pay(stay, 4550);
  await close(first, 14550);
  const second = await open(16000);
  const expense = { date: '2027-06-10', category: 'Gas', amount: 1200, note: '' };
  await hotel.do(saveExpense, { ...expense, id: 'gas', fromDrawer: true });
  await hotel.do(saveExpense, { ...expense, id: 'by bank' });
  await hotel.correct(stay, payment, { toFolioId: other });
  expect([cashOf(second).expected, cashOf(first).expected, hotel.balance(other)]).toEqual([14800, 14550, 5450]);
});

test('a security deposit is in the drawer until it is handed back, also once it is applied', async () => {
  const shift = await open();
  await hotel.takeSecurity(stay, 20000);
  expect(cashOf(shift).expected).toBe(30000);
  await hotel.releaseSecurity(stay, { apply: 4500, giveBack: 15500 });
  expect(cashOf(shift).expected).toBe(14500);
});

test('a shift closed on a clock a year ahead hides no later handover, and every shift can be found', async () => {
  const first = await open();
  hotel.wait({ days: 365 });
  await close(first, 9000, 'Short');
  hotel.wait({ days: -365 });
  const second = await open();
  await close(second);
  expect(lastHandovers(hotel.books, 'desk')).toMatchObject([{ id: second }]);
  expect(shiftsClosedWithin(hotel.books, { start: '2027', end: '2029' })).toMatchObject([
    { note: 'Short' },
    { id: second },
  ]);
});

test('back-dated cash counts if its day is one of the shift’s, and is shown apart if it is earlier', async () => {
  hotel.setClock('2027-06-11 22:00');
  const night = await open();
  hotel.setClock('2027-06-12 01:00');
  await hotel.pay(stay, 3000, { day: '2027-06-11' });
  await hotel.pay(stay, 2000, { day: '2027-06-10' });
  expect(cashOf(night)).toMatchObject({ received: 3000, refunded: 0, backDated: 2000, expected: 13000 });
});

test('cash taken before the clock was set back still counts', async () => {
  const shift = await open();
  hotel.wait({ hours: 2 });
  await hotel.pay(stay, 3000);
  hotel.wait({ hours: -1 });
  expect((await close(shift)).expectedCash).toBe(13000);
});

test('each device has its own drawer, and only a manager closes another’s', async () => {
  const front = await open();
  await hotel.pay(stay, 3000);
  hotel.deviceId = 'bar';
  const bar = await open(500);
  await hotel.pay(stay, 200);
  expect([cashOf(front).expected, cashOf(bar).expected]).toEqual([13000, 700]);
  expect(await refused(() => close(front))).toBe('common.refused.managerOnly');
  await close(bar);
  hotel.wait({ minutes: 1 });
  hotel.staffId = manager;
  expect((await close(front)).expectedCash).toBe(13000);
  const handovers = (drawer) => lastHandovers(hotel.books, drawer).map(({ id }) => id);
  expect([handovers('desk'), handovers('bar')]).toEqual([[front], [front, bar]]);
});

test('a drawer has one open shift, which closes once', async () => {
  const shift = await open();
  expect(await refused(open)).toBe('staff.refused.shiftOpen');
  await close(shift);
  expect(await refused(() => close(shift))).toBe('staff.refused.shiftClosed');
  hotel.staffId = undefined;
  expect(await refused(open)).toBe('staff.refused.signIn');
});

test('on a lapsed plan the open shift closes, and no other opens', async () => {
  const shift = await open();
  hotel.tier = 'free';
  expect((await close(shift, 10000)).closingCash).toBe(10000);
  expect(await refused(open)).toBe('common.refused.needs.business');
});
