const { needsReview } = require('@/lib/domain/folio/account');
const { shiftCash } = require('@/lib/domain/staff/shifts');

const pick = (object, fields) => Object.fromEntries(fields.split(' ').map((field) => [field, object[field]]));

function folioFigures(hotel, id) {
  const account = hotel.account(id);
  const { standing, folio, stay, guest, payer, room } = account;
  return {
    ...pick(folio, 'balance billed net tax received refunded security writtenOff keptByPayers toCome owedSince'),
    standing,
    owner: payer ?? guest?.fullName,
    room: room?.name,
    needsReview: needsReview(account),
    stay: stay && pick(stay, 'status rate units plannedStart plannedEnd actualIn actualOut'),
  };
}

function reportFigures(hotel, { first, last }) {
  const report = hotel.report(first, last);
  const totals = ['revenue', 'outstanding', 'expenses', 'commissions'].map((name) => [name, report[name].total]);
  return {
    first,
    last,
    ...pick(report, 'billed taxes methods writtenOff keptByPayers'),
    ...Object.fromEntries(totals),
  };
}

/** What a hotel shows for the folios and the ranges that `wanted` names, in the shape of a fixture's figures file. */
async function figuresOf(hotel, wanted) {
  const figures = await hotel.store.read((books) => ({
    now: hotel.now,
    timeZone: hotel.timeZone,
    folios: wanted.folios.map(({ name, id }) => ({ name, id, ...folioFigures(hotel, id) })),
    reports: wanted.reports.map((range) => reportFigures(hotel, range)),
    invoices: Object.fromEntries(books.all('invoices').map(({ number, total }) => [number, total])),
    shifts: Object.fromEntries(
      books.all('shifts').map((shift) => [shift.id, shift.expectedCash ?? shiftCash(books, shift).expected]),
    ),
    setAside: books.count('quarantine'),
  }));
  return JSON.parse(JSON.stringify(figures));
}

module.exports = { figuresOf };
