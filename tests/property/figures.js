const { readAccount } = require('@/lib/domain/folio/account');
const { openBalances } = require('@/lib/domain/folio/balances');
const { takingsWithin } = require('@/lib/domain/folio/ledger');
const { guestBalance } = require('@/lib/domain/guests/balance');
const { readBoard } = require('@/lib/domain/rooms/board');
const { GUESTS, ROOMS, iso } = require('./dice');
const { atLeastZero, sum } = require('./model-folio');
const { dayNumber, isIn, startOfDay } = require('./model-hotel');

const OPEN = ['due', 'credit', 'held'];

/** Today and the two days before, each as [start, end). */
const recentDays = (now) => [2, 1, 0].map((ago) => [ago, ago - 1].map((back) => startOfDay(dayNumber(now) - back)));

/** What the folios, the board, the guests and the Payments tab show. */
function appFigures(books, now) {
  const board = readBoard(books, iso(now));
  const open = openBalances(books);
  return {
    folios: books.all('stays').map(({ id, status }) => {
      const { standing, folio } = readAccount(books, id);
      const { net, tax, received, refunded, balance } = folio;
      const lines = folio.lines.map((line) => `${line.id} ${line.voidedBy ? 'void' : Math.abs(line.amount)}`).sort();
      return { id, status, standing, net, tax, received, refunded, balance, lines };
    }),
    board: board.tiles.map(({ occupants, featured, overdue, doubleBooked }) => ({
      occupants: occupants.length,
      shows: featured && [featured.id, featured.folio.balance],
      overdue,
      doubleBooked,
    })),
    dueInHouse: board.dueInHouse,
    guests: GUESTS.map((id) => guestBalance(books, id)).map((guest) => [...OPEN, 'balance'].map((key) => guest[key])),
    open: OPEN.map((key) => [open[key].total, ...open[key].folios.map(({ id, balance }) => `${id} ${balance}`).sort()]),
    takings: recentDays(now).map(([start, end]) => takingsWithin(books, { start: iso(start), end: iso(end) }).total),
  };
}

function modelFolio({ id, status, folio }) {
  const totals = folio.totals();
  const inCredit = status === 'reserved' ? 'held' : 'credit';
  const standing = totals.balance === 0n ? 'settled' : totals.balance > 0n ? 'due' : inCredit;
  const lines = folio.lines.map((line) => `${line.id} ${folio.isLive(line) ? line.total : 'void'}`).sort();
  return { id, status, standing, ...totals, lines };
}

/** The same figures, from the model. */
function modelFigures({ stays, now }) {
  const folios = stays.map(modelFolio);
  const rows = stays.map((stay, at) => ({ ...stay, ...folios[at] }));
  const inState = (some, key) => some.filter(({ standing }) => standing === key);
  const size = (some) => sum(some, ({ balance }) => (balance < 0n ? -balance : balance));
  const movedWithin = (kind, [start, end]) =>
    sum(stays, ({ folio }) => sum(folio.live(kind), ({ at, total }) => (at >= start && at < end ? total : 0n)));
  const isExpected = ({ status, start }) => status === 'reserved' && dayNumber(start) <= dayNumber(now);
  return {
    folios,
    board: ROOMS.map((room) => {
      const here = rows.filter(({ roomId }) => roomId === room).sort((a, b) => a.start - b.start);
      const occupant = here.find(isIn);
      const shown = occupant ?? here.find(isExpected);
      return {
        occupants: occupant ? 1 : 0,
        shows: shown && [shown.id, shown.balance],
        overdue: occupant !== undefined && occupant.end < now,
        doubleBooked: false,
      };
    }),
    dueInHouse: sum(rows.filter(isIn), ({ balance }) => atLeastZero(balance)),
    guests: GUESTS.map((guest) => rows.filter(({ guestId }) => guestId === guest)).map((own) => [
      ...OPEN.map((key) => size(inState(own, key))),
      sum(own, ({ balance }) => balance),
    ]),
    open: OPEN.map((key) => inState(rows, key)).map((some) => [
      size(some),
      ...some.map(({ id, balance }) => `${id} ${balance}`).sort(),
    ]),
    takings: recentDays(now).map((day) => movedWithin('receipt', day) - movedWithin('refund', day)),
  };
}

const asText = (figures) => JSON.stringify(figures, (_, value) => (typeof value === 'bigint' ? Number(value) : value));

module.exports = { appFigures, asText, modelFigures };
