const assert = require('node:assert/strict');
const { openBalances } = require('@/lib/domain/folio/balances');
const { guestBalance } = require('@/lib/domain/guests/balance');
const { readBoard } = require('@/lib/domain/rooms/board');
const { sum } = require('./model/facts');
const { revenueOf } = require('./model/hotel');
const { hasCome } = require('./model/stay');
const { clockOn, dayOf, iso, isoDay } = require('./model/time');

function same(what, shown, expected, leeway = 0) {
  if (shown !== expected && !(Math.abs(shown - expected) <= leeway + 1e-6))
    assert.fail(`${what} is ${shown}, and should be ${expected}`);
}

const counted = ({ folio }) => folio.lines.filter(({ struck }) => !struck);
const owedBefore = (account, at) => sum(counted(account), (line) => (line.at < at ? line.effect.balance : 0));
const above = (amount) => Math.max(0, amount);

/** Dates, price, room, status, guest and payer never overwrite one another, and what is overridden is shown. */
function checkStay({ stay: shown, concerns }, stay) {
  const { id, dates } = stay;
  const fields = { status: stay.status, roomId: stay.room, guestId: stay.guest, units: dates.count };
  const times = { plannedStart: iso(dates.start), plannedEnd: iso(dates.end) };
  const real = {
    actualIn: hasCome(stay) ? iso(stay.arrival) : undefined,
    actualOut: stay.departure && iso(stay.departure),
  };
  for (const [field, value] of Object.entries({ ...fields, ...times, ...real }))
    same(`${field} of ${id}`, shown[field], value);
  const showsBoth = concerns.some(({ kind }) => kind === 'conflict');
  if (stay.mustShowBoth || !stay.changedApart) same(`Showing two changes of ${id}`, showsBoth, stay.mustShowBoth);
  const showsDates = concerns.some(({ kind }) => kind === 'unseenDates');
  same(`Showing dates that the check-out of ${id} missed`, showsDates, stay.leftOnOtherDates);
}

function checkFolio(hotel, { id, folio, stay, overRefunded }, expected) {
  const { roundings } = expected;
  for (const figure of ['revenue', 'security', 'money', 'refundable', 'opening', 'keptByPayers'])
    same(`${figure} on ${id}`, folio[figure], expected[figure]);
  same(`billed on ${id}`, folio.billed, expected.billed, roundings);
  same(`The whole of ${id}`, hotel.total(id), expected.billed + expected.toCome, roundings);
  same(`The balance of ${id}`, folio.balance + folio.writtenOff, expected.owedBeforeWriteOffs, roundings);
  same(`The running balance of ${id}`, folio.lines.at(-1)?.balanceAfter ?? 0, folio.balance);
  assert.ok(folio.writtenOff >= 0 && folio.writtenOff <= expected.writeOffs, `Too much is written off on ${id}`);
  assert.ok(folio.writtenOff === 0 || folio.balance >= 0, `A write-off leaves credit on ${id}`);
  assert.ok(stay?.status !== 'reserved' || folio.balance <= 0 || overRefunded, `${id} owes before arriving`);
}

/** The board, each guest's page and the list of balances show the folios' own figures. */
function checkScreens({ books, now }, model, accounts) {
  const open = openBalances(books, now);
  const notOwed = open.credit.total + open.held.total + open.ahead.total;
  same(
    'Outstanding',
    open.due.total,
    sum(accounts, ({ folio }) => above(folio.balance)),
  );
  same(
    'Credits and deposits',
    notOwed,
    sum(accounts, ({ folio }) => above(-folio.balance)),
  );
  same(
    'Security held',
    open.security.total,
    sum(accounts, ({ folio }) => above(folio.security)),
  );
  for (const guest of ['ana', 'bao']) {
    const own = accounts.filter((_, index) => model.folios[index].guest === guest);
    same(
      `The balance of ${guest}`,
      guestBalance(books, guest, now).balance,
      sum(own, ({ folio }) => folio.balance),
    );
  }
  const { tiles, dueInHouse } = readBoard(books, now);
  const inHouse = accounts.filter(({ stay, payer }) => stay?.status === 'checked_in' && !payer);
  same(
    'Due in house',
    dueInHouse,
    sum(inHouse, ({ folio }) => above(folio.balance)),
  );
  for (const { id, stay, folio } of inHouse) {
    const { occupants } = tiles.find(({ room }) => room.id === stay.roomId);
    same(`The tile of ${id}`, occupants.find((account) => account.id === id)?.folio.balance, folio.balance);
  }
  for (const { room } of tiles) same(`The rate of ${room.id}`, room.rateNight, model.rooms.get(room.id).rateNight);
}

/** The books balance over a range of days that ends some days ago. */
function checkReport(hotel, model, accounts, { days, daysAgo }) {
  const last = dayOf(Date.parse(hotel.now), model.zone) - daysAgo;
  const [start, end] = [last - days + 1, last + 1].map((day) => iso(clockOn(day, 0, model.zone)));
  const report = hotel.report(isoDay(last - days + 1), isoDay(last));
  const lines = accounts.flatMap(counted).filter(({ at }) => at >= start && at < end);
  const within = (figure) => sum(lines, ({ effect }) => effect[figure]);
  const owed = (at) => sum(accounts, (account) => owedBefore(account, at));
  const closed = report.revenue.total + report.writtenOff + report.keptByPayers;
  same('Revenue', report.revenue.total, revenueOf(model.facts.filter(({ at }) => iso(at) >= start && iso(at) < end)));
  same('Owed at the end', owed(end), owed(start) + report.billed + within('opening') - closed);
  same('Money in less money out', within('money'), report.revenue.total + within('security'));
  same(
    'Outstanding at the end',
    report.outstanding.total,
    sum(accounts, (account) => above(owedBefore(account, end))),
  );
}

function checkDesk(hotel, model, range) {
  const accounts = model.folios.map(({ id }) => hotel.account(id));
  for (const stay of model.stays)
    checkStay(
      accounts.find(({ id }) => id === stay.id),
      stay,
    );
  model.folios.forEach((folio, index) => checkFolio(hotel, accounts[index], folio));
  checkScreens(hotel, model, accounts);
  checkReport(hotel, model, accounts, range);
}

/** What was billed on each day before today. */
function pastTotals(hotel, { folios, zone }) {
  const totals = new Map();
  for (const { at, effect } of folios.flatMap(({ id }) => counted(hotel.account(id)))) {
    const day = dayOf(Date.parse(at), zone);
    if (day < dayOf(Date.parse(hotel.now), zone))
      totals.set(isoDay(day), (totals.get(isoDay(day)) ?? 0) + effect.billed);
  }
  return Object.fromEntries([...totals].filter(([, total]) => total !== 0));
}

/** The price that check-in or check-out showed is the one that was then billed. */
function checkPromise(model, { stayId, roomTotal }) {
  const { pieces } = model.stays.find(({ id }) => id === stayId);
  same(
    'The price shown',
    roomTotal,
    sum(pieces, ({ left }) => left),
    sum(pieces, ({ roundings }) => roundings),
  );
}

module.exports = { checkDesk, checkPromise, pastTotals };
