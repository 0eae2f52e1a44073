const fc = require('fast-check');
const { saveExpense } = require('@/lib/actions/expenses');
const { closeShift, openShift } = require('@/lib/actions/shifts');
const { reportCsv } = require('@/lib/documents/csv/report-csv');
const { createFormat } = require('@/lib/documents/format');
const { readDayBook } = require('@/lib/domain/reports/day-book');
const { shiftCash } = require('@/lib/domain/staff/shifts');
const { i18n } = require('@/lib/i18n');
const { centsIn, readCsv } = require('../support/csv');
const { openHotel } = require('../support/hotel');

/** Each starts before a clock change near the end of a month, so that the days cross both. */
const PLACES = [
  { timeZone: 'Europe/Lisbon', now: '2027-10-30 21:00' },
  { timeZone: 'Europe/Lisbon', now: '2027-03-27 21:00' },
  { timeZone: 'America/Santiago', now: '2027-04-03 20:00' },
  { timeZone: 'Pacific/Auckland', now: '2027-09-25 22:00' },
];
const KINDS = ['pay', 'pay', 'refund', 'security', 'apply', 'expense', 'void', 'correct', 'handover'];
const METHODS = ['cash', 'cash', 'card', 'transfer'];

const steps = fc.array(
  fc.record({
    minutes: fc.oneof(fc.constantFrom(0, 60, 120, 180), fc.integer({ min: 1, max: 900 })),
    kind: fc.constantFrom(...KINDS),
    method: fc.constantFrom(...METHODS),
    amount: fc.integer({ min: 1, max: 5000 }),
  }),
  { minLength: 12, maxLength: 30 },
);

const sum = (items, field) => items.reduce((total, item) => total + (item[field] ?? 0), 0);

/** Works a desk, and keeps a notebook of what each entry means: its day, its shift, its revenue and its cash. */
async function work(place, script) {
  const hotel = await openHotel(place);
  const today = () => new Date(hotel.now).toLocaleDateString('sv', { timeZone: place.timeZone });
  const stay = await hotel.walkIn({ start: hotel.now, end: '2027-12-01 11:00', room: { rateNight: 1_000_000 } });
  hotel.staffId = await hotel.addStaff('manager');
  const open = async () => (await hotel.do(openShift, { id: hotel.newId(), cash: 0 })).id;
  const shifts = [await open()];
  let notebook = [];
  const note = (entry) => notebook.push({ day: today(), shift: shifts.at(-1), ...entry });
  await hotel.pay(stay, 200_000, { method: 'other' });
  note({ revenue: 200_000 });

  for (const { minutes, kind, method, amount } of script) {
    hotel.wait({ minutes });
    const cash = method === 'cash' ? amount : 0;
    const earlier = notebook.filter(({ lineId }) => lineId).at(amount % 3);
    if (kind === 'pay') note({ lineId: await hotel.pay(stay, amount, { method }), revenue: amount, cash });
    if (kind === 'refund')
      await hotel.refund(stay, amount, { method }).then(() => note({ revenue: -amount, cash: -cash }));
    if (kind === 'security')
      await hotel.takeSecurity(stay, amount, { method }).then(() => note({ cash, held: amount }));
    if (kind === 'apply' && sum(notebook, 'held') >= amount) {
      await hotel.releaseSecurity(stay, { apply: amount });
      note({ revenue: amount, held: -amount });
    }
    if (kind === 'expense') {
      await hotel.do(saveExpense, {
        id: hotel.newId(),
        date: today(),
        category: 'Gas',
        amount,
        note: '',
        fromDrawer: cash > 0,
      });
      note({ cash: -cash });
    }
    if (kind === 'void' && earlier) {
      await hotel.void(stay, earlier.lineId);
      notebook = notebook.filter((entry) => entry !== earlier);
    }
    if (kind === 'correct' && earlier && earlier.revenue !== amount) {
      const lineId = await hotel.correct(stay, earlier.lineId, { amount, method });
      Object.assign(earlier, { lineId, revenue: amount, cash });
    }
    if (kind === 'handover') {
      await hotel.do(closeShift, { id: shifts.at(-1), cash: 0 });
      shifts.push(await open());
    }
  }
  return { hotel, notebook, shifts };
}

test('the days add up to the month, and the day view, the report, the CSV and the shifts agree', async () => {
  const deviceZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const places = PLACES.filter(({ timeZone }) => timeZone !== deviceZone);
  const property = fc.asyncProperty(fc.constantFrom(...places), steps, async (place, script) => {
    const { hotel, notebook, shifts } = await work(place, script);
    const { books, now } = hotel;
    const words = { t: i18n.t, format: createFormat(books.all('property')[0], 'en-US') };
    const figuresOf = (range) => {
      const book = readDayBook(books, range, now);
      const csv = readCsv(reportCsv(words, books, range, 'revenue', now).content);
      expect([hotel.report(range.first, range.last).revenue.total, centsIn(csv), sum(book.methods, 'total')]).toEqual(
        Array(3).fill(book.revenue),
      );
      const own = notebook.filter(({ day }) => day >= range.first && day <= range.last);
      const figures = { revenue: book.revenue, cash: book.cash.net, changes: book.amendments.length };
      expect(figures).toMatchObject({ revenue: sum(own, 'revenue'), cash: sum(own, 'cash') });
      return figures;
    };

    for (const month of new Set(notebook.map(({ day }) => day.slice(0, 7)))) {
      const length = new Date(Date.UTC(...month.split('-'), 0)).getUTCDate();
      const days = Array.from({ length }, (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`);
      const daily = days.map((day) => figuresOf({ first: day, last: day }));
      expect(figuresOf({ first: days[0], last: days.at(-1) })).toEqual({
        revenue: sum(daily, 'revenue'),
        cash: sum(daily, 'cash'),
        changes: sum(daily, 'changes'),
      });
    }
    for (const id of shifts) {
      const own = notebook.filter(({ shift }) => shift === id);
      expect(shiftCash(books, books.get('shifts', id)).expected).toBe(sum(own, 'cash'));
    }
  });
  await fc.assert(property, { seed: 2027, numRuns: 25 });
});
