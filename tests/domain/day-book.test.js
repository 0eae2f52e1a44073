const { deleteExpense, saveExpense } = require('@/lib/actions/expenses');
const { mergeGuests } = require('@/lib/actions/guests');
const { correctTimes } = require('@/lib/actions/stay-dates');
const { otherAccounts } = require('@/lib/domain/folio/related');
const { moneyStyle } = require('@/lib/domain/money/currencies');
const { readDayBook } = require('@/lib/domain/reports/day-book');
const { readPosition } = require('@/lib/domain/reports/debts');
const { indexMoney, searchMoney } = require('@/lib/domain/reports/money-search');
const { readBoard } = require('@/lib/domain/rooms/board');
const { DESK_LISTS, deskList } = require('@/lib/domain/rooms/desk-lists');
const { openHotel } = require('../support/hotel');

let hotel;
beforeEach(async () => {
  hotel = await openHotel();
});

const day = (first = '2027-06-10') => readDayBook(hotel.books, { first, last: first }, hotel.now);
const told = (amendments) =>
  amendments.map(({ kind, line, amount, replacement, by, reason }) =>
    [kind, line?.kind, amount, replacement?.amount, by, reason].filter((part) => part !== undefined).join(' '),
  );
const step = async (work) => {
  hotel.wait({ minutes: 1 });
  return work();
};

test('the day’s cash holds security and expenses from the drawer, and its revenue neither', async () => {
  const stay = await hotel.walkIn({ deposit: 2000 });
  await hotel.pay(stay, 5000, { method: 'card' });
  await hotel.takeSecurity(stay, 20000);
  await hotel.refund(stay, 500, { method: 'cash' });
  await hotel.do(saveExpense, {
    id: 'gas',
    date: '2027-06-10',
    category: 'Gas',
    amount: 1200,
    note: '',
    fromDrawer: true,
  });
  expect(day()).toMatchObject({
    revenue: 6500,
    methods: [
      { method: 'cash', total: 1500 },
      { method: 'card', total: 5000 },
    ],
    cash: { received: 22000, refunded: 500, paidOut: 1200, net: 20300 },
  });
  expect([day().moves.length, day('2027-06-11').cash.net]).toEqual([4, 0]);
});

test('all that came off a bill is listed once, with who and why', async () => {
  const [stay, booked] = [await hotel.walkIn({ end: '2027-06-14 11:00' }), await hotel.reserve()];
  hotel.staffId = await hotel.addStaff('manager', 'Mai');
  const extra = await hotel.charge(stay, 2000);
  await step(() => hotel.discount(stay, extra, { amount: 500 }, { reason: 'Cold' }));
  await step(async () => hotel.void(stay, await hotel.pay(stay, 5000), 'Wrong guest'));
  await step(async () => hotel.correct(stay, await hotel.pay(stay, 5000), { amount: 3000 }));
  await step(() => hotel.discountRoom(stay, { percent: 25 }, { reason: 'Noise' }));
  await step(() => hotel.changeDates(stay, { end: '2027-06-15 11:00' }));
  await step(() => hotel.changeDates(stay, { end: '2027-06-13 11:00' }));
  await step(() => hotel.changePrice(booked, 4000, { reason: 'Regular' }));
  await step(() => hotel.changePrice(booked, 4500));
  await step(() => hotel.refund(stay, 1000, { reason: 'Pays by card' }));
  await step(async () => hotel.undo(await hotel.pay(stay, 700)));
  await step(() => hotel.checkOut(stay));
  await step(() => hotel.writeOff(stay, 100));
  expect(told(day().amendments).reverse()).toEqual([
    'line discount 500 Mai',
    'mistake payment 5000 Mai Wrong guest',
    'corrected payment 5000 3000 Mai Mistyped',
    'discount 5000 Mai Noise',
    'shortened 7500 Mai',
    'price 2000 Mai Regular',
    'line refund 1000 Mai Pays by card',
    'undone payment 700 Mai',
    'line write_off 100 Mai Never paid',
  ]);
  expect(day().amendments.at(-1).line.record.description).toBe('Cold');
});

test('a past range lists what has changed it since, and nothing else', async () => {
  const stay = await hotel.walkIn();
  const [voided, corrected, restored] = [
    await hotel.pay(stay, 1000),
    await hotel.pay(stay, 2000),
    await hotel.pay(stay, 300),
  ];
  await hotel.void(stay, restored);
  await hotel.do(saveExpense, { id: 'gas', date: '2027-06-10', category: 'Gas', amount: 1200, note: '' });
  const june = () => hotel.report('2027-06-01', '2027-06-30');
  expect([june().revenue.total, june().amendments]).toEqual([3000, []]);

  hotel.setClock('2027-09-03 10:00');
  await step(() => hotel.void(stay, voided));
  await step(() => hotel.correct(stay, corrected, { amount: 2500 }));
  await step(() => hotel.unvoid(stay, restored));
  await step(() => hotel.pay(stay, 400, { day: '2027-06-11' }));
  await step(async () => hotel.void(stay, await hotel.pay(stay, 50, { day: '2027-06-11' })));
  await step(() => hotel.pay(stay, 60));
  await step(() => hotel.do(deleteExpense, 'gas'));
  await step(() => hotel.do(correctTimes, { stayId: stay, arrivedAt: hotel.at('2027-05-31 20:00') }));
  expect(june().revenue.total).toBe(3200);
  expect(told(june().amendments).reverse()).toEqual([
    'mistake payment 1000 Wrong amount',
    'corrected payment 2000 2500 Mistyped',
    'restored payment 300',
    'late payment 400',
    'expenseDeleted 1200 Gas',
    'arrival',
  ]);
});

test('an old debt is found, and grouped in the house, when its guest is back under a record that was merged away', async () => {
  const [old, here] = [await hotel.walkIn(), await hotel.walkIn()];
  await hotel.checkOut(old);
  await hotel.do(mergeGuests, { keptId: hotel.stay(old).guestId, otherId: hotel.stay(here).guestId });
  const { inHouse, left } = readPosition(hotel.books, hotel.now).debts;
  expect([inHouse.map(({ id }) => id).sort(), left]).toEqual([[old, here], []]);
  expect(otherAccounts(hotel.books, here, hotel.now).map(({ id }) => id)).toEqual([old]);
  await hotel.pay(old, 10000);
  expect(otherAccounts(hotel.books, here, hotel.now)).toEqual([]);
});

test('debts are grouped, and one search finds a debt or a payment', async () => {
  const guest = (fullName) => ({ guest: { fullName } });
  const [gone, here, booked] = [
    await hotel.walkIn(guest('Đỗ Lan')),
    await hotel.walkIn(guest('Ben')),
    await hotel.walkIn(guest('Chi')),
  ];
  const agency = await hotel.setPayer(booked, 'Agoda');
  const payment = await hotel.pay(gone, 4550, { note: 'From her brother' });
  await hotel.checkOut(gone);
  const notebook = await hotel.openingBalance(hotel.stay(here).guestId, 700, '2027-01-05');
  const ids = (items) => items.map(({ id }) => id);
  const { inHouse, left, payers } = readPosition(hotel.books, hotel.now).debts;
  expect([inHouse, left, payers].map(ids)).toEqual([[here, notebook], [gone], [agency]]);

  const index = indexMoney(hotel.books, '', hotel.now);
  const style = moneyStyle({ currency: 'USD', currencyDigits: 2 }, 'en-US');
  const found = (query) => [index.debts, index.payments].flatMap((entries) => ids(searchMoney(entries, query, style)));
  expect(found('do lan')).toEqual([gone, payment]);
  expect(found('BROTHER')).toEqual([gone, payment]);
  expect([found('102'), found('agoda'), found('54,50'), found('$ 45.50'), found('lan 45'), found('zz')]).toEqual([
    [here],
    [agency],
    [gone],
    [payment],
    [payment],
    [],
  ]);
});

test('a guest who never came hides nobody, and the board narrows to who comes, goes or owes', async () => {
  const roomId = await hotel.addRoom();
  const missed = await hotel.reserve({ roomId, end: '2027-06-11 11:00' });
  const today = await hotel.reserve({ roomId, start: '2027-06-11 14:00' });
  const late = await hotel.reserve({ end: '2027-06-14 11:00' });
  const tomorrow = await hotel.reserve({ start: '2027-06-12 14:00', end: '2027-06-14 11:00' });
  const [leaving, owing] = [await hotel.walkIn({ end: '2027-06-11 11:00', deposit: 5000 }), await hotel.walkIn()];
  hotel.setClock('2027-06-11 09:00');
  expect(readBoard(hotel.books, hotel.now).tiles.map(({ featured }) => featured?.id)).toEqual([
    today,
    late,
    undefined,
    leaving,
    owing,
  ]);
  const lists = DESK_LISTS.map((list) => [list, deskList(hotel.books, list, hotel.now).map(({ id }) => id)]);
  expect(Object.fromEntries(lists)).toEqual({
    arrivingToday: [today],
    leavingToday: [leaving],
    arrivingTomorrow: [tomorrow],
    leavingTomorrow: [today, owing],
    owing: [owing],
    missed: [missed, late],
  });
});
