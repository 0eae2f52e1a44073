const { saveChannel } = require('@/lib/actions/channels');
const { exportDeclaration, setFieldRequired } = require('@/lib/actions/declarations');
const { saveExpense } = require('@/lib/actions/expenses');
const { exportReport } = require('@/lib/actions/reports');
const { createFormat } = require('@/lib/documents/format');
const { buildDeclaration } = require('@/lib/domain/declarations/declarations');
const { PlanNeeded } = require('@/lib/domain/plans/plans');
const { propertyOf } = require('@/lib/domain/books/property');
const { buildReport } = require('@/lib/domain/reports/report');
const { i18n } = require('@/lib/i18n');
const { centsIn, readCsv } = require('../support/csv');
const { openHotel } = require('../support/hotel');

const JUNE = { first: '2027-06-01', last: '2027-06-30' };

let hotel;
beforeEach(async () => {
  hotel = await openHotel({ timeZone: 'Asia/Ho_Chi_Minh' });
});

async function exported(action, input) {
  const words = { t: i18n.t, format: createFormat(propertyOf(hotel.books), 'en-US') };
  return readCsv((await hotel.do(action, { words, range: JUNE, ...input })).content);
}
const section = (name, input) => exported(exportReport, { section: name, ...input });
const spend = (note) =>
  hotel.do(saveExpense, { id: hotel.newId(), date: '2027-06-03', category: 'Gas', amount: 123405, note });

test('worked case 26: names and notes are plain text in the CSV, and a refund is a number', async () => {
  const stay = await hotel.walkIn({ guest: { fullName: 'Đỗ, "Bé" Lan' } });
  await hotel.pay(stay, 4750, { note: '=1+1' });
  hotel.wait({ minutes: 5 });
  await hotel.refund(stay, 1005);
  const shared = { Guest: 'Đỗ, "Bé" Lan', Room: '101', Method: 'Cash' };
  expect(await section('revenue')).toEqual([
    { ...shared, Date: '2027-06-10 14:00', Type: 'Payment', Note: "'=1+1", 'Amount (USD)': '47.5' },
    { ...shared, Date: '2027-06-10 14:05', Type: 'Refund', Note: '', 'Amount (USD)': '-10.05' },
  ]);
});

test.each(['+1', '-5', '@SUM(A1)', '=1+1\nmore', ' =1', '\t1'])('the note %j is not a formula', async (note) => {
  await spend(note);
  expect((await section('expenses'))[0].Note).toBe(`'${note}`);
});

test('every section adds up to the total on the screen', async () => {
  await hotel.setTax(8.25);
  const { id: channelId } = await hotel.do(saveChannel, { id: 'agoda', name: 'Agoda', commissionPct: 12.5 });
  for (const [index, method] of ['cash', 'card', 'transfer'].entries()) {
    const stay = await hotel.walkIn({ channelId, deposit: 1010, room: { rateNight: 7070 + index } });
    await hotel.pay(stay, 440, { method });
    await hotel.refund(stay, 33, { method });
    await spend('');
  }
  const { revenue, outstanding, expenses, commissions } = buildReport(hotel.books, JUNE, hotel.now);
  for (const [name, { total }] of Object.entries({ revenue, methods: revenue, outstanding, expenses, commissions })) {
    expect(total).toBeGreaterThan(0);
    expect([name, centsIn(await section(name))]).toEqual([name, total]);
  }
});

test.each([
  ['VND', 9_999_999_999_999, '9999999999999'],
  ['USD', 9_999_999_999_999, '99999999999.99'],
  ['KWD', 1, '0.001'],
])('%s amounts keep every digit', async (currency, deposit, written) => {
  hotel = await openHotel({ currency });
  await hotel.reserve({ deposit });
  expect((await section('revenue'))[0][`Amount (${currency})`]).toBe(written);
});

test('an empty range gives a header alone, and a bad one is refused', async () => {
  expect(await section('revenue')).toEqual([]);
  const range = { first: '2027-06-02', last: '2027-06-01' };
  expect((await hotel.refusal(() => section('revenue', { range }))).key).toBe('reports.refused.backwards');
});

test('reports are exported on any plan, but not by the desk', async () => {
  hotel.tier = 'free';
  expect(await section('methods')).toHaveLength(4);
  hotel.staffId = await hotel.addStaff('desk');
  expect((await hotel.refusal(() => section('methods'))).key).toBe('common.refused.managerOnly');
});

test('the declaration lists those who were in the house, and who lacks a required field', async () => {
  const guest = { fullName: 'Lan', idType: 'passport', idNumber: 'C123', nationality: 'Việt Nam', phone: '+84 90' };
  hotel.setClock('2027-05-28 14:00');
  const may = { start: '2027-05-28 14:00', end: '2027-05-31 11:00' };
  const [gone, left] = [await hotel.walkIn(may), await hotel.walkIn({ ...may, guest })];
  hotel.wait({ hours: 1 });
  await hotel.walkIn({ ...may, guest: { fullName: 'Overdue' } });
  hotel.setClock('2027-05-31 23:59');
  await hotel.checkOut(gone, { basis: 'booked' });
  hotel.setClock('2027-06-01 06:00');
  await hotel.checkOut(left, { basis: 'booked' });
  await hotel.reserve();
  await hotel.cancel(await hotel.reserve());

  expect(await exported(exportDeclaration)).toMatchObject([
    {
      Guest: 'Lan',
      'ID type': 'Passport',
      'ID number': 'C123',
      Nationality: 'Việt Nam',
      Phone: "'+84 90",
      Arrival: '2027-05-28 14:00',
      Departure: '2027-06-01 06:00',
    },
    { Guest: 'Overdue', Status: 'Checked in' },
  ]);
  for (const field of ['idNumber', 'birthDate']) await hotel.do(setFieldRequired, { field, required: true });
  await hotel.do(setFieldRequired, { field: 'birthDate', required: false });
  expect(buildDeclaration(hotel.books, JUNE, hotel.now).gaps).toMatchObject([
    { guest: { fullName: 'Overdue' }, missing: ['idNumber'] },
  ]);
});

describe.each([
  ['commissions', 'pro', () => section('commissions')],
  ['the declaration', 'free', () => exported(exportDeclaration)],
  ['required fields', 'free', () => hotel.do(setFieldRequired, { field: 'phone', required: true })],
])('%s', (_, tier, attempt) => {
  test(`not on the ${tier} plan`, async () => {
    hotel.tier = tier;
    expect(await hotel.refusal(attempt)).toBeInstanceOf(PlanNeeded);
  });

  test('not for the desk', async () => {
    hotel.staffId = await hotel.addStaff('desk');
    expect((await hotel.refusal(attempt)).key).toBe('common.refused.managerOnly');
  });
});
