const fc = require('fast-check');
const { perform } = require('@/lib/actions/desk');
const { mergeGuests } = require('@/lib/actions/guests');
const { issueInvoice } = require('@/lib/actions/invoices');
const { readFleet } = require('@/lib/domain/bikes/fleet');
const { readAccount } = require('@/lib/domain/folio/account');
const { linesWithin } = require('@/lib/domain/folio/ledger');
const { methodCounts } = require('@/lib/domain/folio/payment-rules');
const { openFolios, otherAccounts } = require('@/lib/domain/folio/related');
const { guestAccounts, guestBalance } = require('@/lib/domain/guests/balance');
const { guestsLike, searchGuests } = require('@/lib/domain/guests/search');
const { TABLE_NAMES } = require('@/lib/domain/records/tables');
const { Refusal } = require('@/lib/domain/refusals/refusal');
const { readPosition } = require('@/lib/domain/reports/debts');
const { buildReport } = require('@/lib/domain/reports/report');
const { readBoard } = require('@/lib/domain/rooms/board');
const { digestView } = require('@/lib/domain/sync/digest');
const { FOLD_AT } = require('@/lib/storage/recover');
const { openStore } = require('@/lib/storage/store');
const { createMemoryDisk } = require('../fakes/memory-disk');
const { openHotel } = require('../support/hotel');
const { fingerprint } = require('./sample');

Object.assign(FOLD_AT, { whenIdle: 1 });

const DAY = 86_400_000;
const daysFrom = (moment, days) => new Date(Date.parse(moment) + days * DAY).toISOString();
const pick = (items, dice) => items[dice % items.length];
const plain = (value) => JSON.parse(JSON.stringify(value ?? null));
const outcomeOf = (attempt) =>
  attempt.then(
    (result) => ({ result }),
    (error) => (error instanceof Refusal ? { error } : Promise.reject(error)),
  );

/** A hotel whose books stay wholly in memory, and a twin that does all it does and files history at every chance. */
async function openTwins() {
  const hotel = await openHotel({ now: '2027-01-01 14:00' });
  const disk = createMemoryDisk(Object.fromEntries(hotel.disk.files));
  const env = { now: () => new Date(hotel.now), newId: () => 'epoch', shardRows: 3 };
  const twin = {
    disk,
    store: await openStore(disk, env),
    reopen: async () => (twin.store = await openStore(disk, env)),
  };
  hotel.do = async (action, input) => {
    const base = hotel.newId();
    // An action that is run again, after history was read, has to make the same ids.
    const withIds = (desk, given) => {
      let made = 0;
      return action({ ...desk, newId: () => `${base}.${made++}` }, given);
    };
    const whole = await outcomeOf(perform(hotel.store, hotel.actor, withIds, input));
    expect(plain(await outcomeOf(perform(twin.store, hotel.actor, withIds, input)))).toEqual(plain(whole));
    if (whole.error) throw whole.error;
    return whole.result;
  };
  return { hotel, twin };
}

const guestOf = (hotel, id) => hotel.account(id).guest.id;
const lineOf = (hotel, id, dice) => pick(hotel.folio(id).lines, dice)?.id ?? 'none';

async function arrive(hotel, folios, dice) {
  const guest =
    dice % 3 === 0 && folios.length > 0 ? { id: guestOf(hotel, pick(folios, dice)) } : { fullName: `Guest ${dice}` };
  folios.push(await hotel.walkIn({ guest, start: hotel.now, end: daysFrom(hotel.now, 1) }));
  return folios.at(-1);
}

async function settledStay({ hotel, folios, dice }) {
  const id = await arrive(hotel, folios, dice);
  await hotel.pay(id, 5000, { method: pick(['cash', 'card', 'transfer'], dice) });
  hotel.wait({ days: 1 });
  await hotel.checkOut(id);
}

const STEPS = {
  settledStay,
  anotherSettledStay: settledStay,
  async leftOwing({ hotel, folios, dice }) {
    const id = await arrive(hotel, folios, dice);
    if (dice % 4 === 0) await hotel.setPayer(id, 'Acme');
    hotel.wait({ days: 1 });
    await hotel.checkOut(id);
  },
  merge: ({ hotel, id, folios, dice }) =>
    hotel.do(mergeGuests, { keptId: guestOf(hotel, id), otherId: guestOf(hotel, pick(folios, dice >> 3)) }),
  arrival: ({ hotel, folios, dice }) => arrive(hotel, folios, dice),
  checkOut: ({ hotel, id }) => hotel.checkOut(id),
  charge: ({ hotel, id }) => hotel.charge(id, 700),
  settle: ({ hotel, id }) => hotel.pay(id, hotel.balance(id)),
  overpay: ({ hotel, id }) => hotel.pay(id, 700, { overpayment: 'credit' }),
  refund: ({ hotel, id }) => hotel.refund(id, 700),
  credit: ({ hotel, id }) => hotel.applyCredit(id, 700),
  writeOff: ({ hotel, id }) => hotel.writeOff(id, hotel.balance(id)),
  void: ({ hotel, id, dice }) => hotel.void(id, lineOf(hotel, id, dice)),
  unvoid: ({ hotel, id, dice }) => hotel.unvoid(id, lineOf(hotel, id, dice)),
  move: ({ hotel, id, folios, dice }) =>
    hotel.correct(id, lineOf(hotel, id, dice), { toFolioId: pick(folios, dice >> 3) }),
  undo: ({ hotel, id }) => hotel.undoMove(id),
  invoice: ({ hotel, id }) => hotel.do(issueInvoice, { folioId: id, printed: {}, hasPaired: false, reason: 'Changed' }),
  rename: ({ hotel, id, dice }) => hotel.put('guests', { id: guestOf(hotel, id), fullName: `Renamed ${dice}` }),
  expense: ({ hotel, dice }) =>
    hotel.put('expenses', { date: daysFrom(hotel.now, -(dice % 60)).slice(0, 10), amount: dice }),
  async bike({ hotel, id }) {
    await hotel.pay(
      await hotel.returnBike(await hotel.rentBike(guestOf(hotel, id))).then(({ account }) => account.id),
      700,
    );
  },
  async weeks({ hotel, twin }) {
    hotel.wait({ days: 12 });
    await twin.store.foldIfDue();
  },
  restart: ({ twin }) => twin.reopen(),
};

const namesIn = ({ guests, total }) => [guests.map(({ fullName }) => fullName), total];
const idsOf = (rows) => rows.map(({ id }) => id).sort();

function questions({ hotel, id, dice }) {
  const { now } = hotel;
  const period = { start: daysFrom(now, -(dice % 80)), end: daysFrom(now, (dice % 9) - (dice % 80)) };
  const guestId = guestOf(hotel, id);
  return [
    (books) => readAccount(books, id, now),
    (books) => buildReport(books, { first: period.start.slice(0, 10), last: period.end.slice(0, 10) }, now),
    (books) => linesWithin(books, period, now),
    (books) => guestAccounts(books, guestId, now).sort((a, b) => a.id.localeCompare(b.id)),
    (books) => namesIn(searchGuests(books, pick(['', 'guest', `${dice % 10}`], dice), { limit: 1 + (dice % 3) })),
    (books) => idsOf(guestsLike(books, hotel.account(id).guest)),
    (books) => [guestBalance(books, guestId, now), otherAccounts(books, id, now)],
    (books) => [readPosition(books, now), openFolios(books, now), readFleet(books, now), readBoard(books, now)],
    (books) => [books.view(methodCounts), books.view(digestView), TABLE_NAMES.map(books.count)],
  ];
}

test('books with their history on the disk do and answer all that books wholly in memory do', async () => {
  const step = fc.tuple(fc.constantFrom(...Object.keys(STEPS), 'weeks', 'weeks'), fc.noBias(fc.nat(9999)));
  let [stepsWithHistoryAway, stepsWithDebtsAway] = [0, 0];
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 40, maxLength: 50 }), async (steps) => {
      const { hotel, twin } = await openTwins();
      const folios = [];
      await settledStay({ hotel, folios, dice: 1 });
      for (const [name, dice] of steps) {
        const scene = { hotel, twin, folios, dice, id: pick(folios, dice) };
        await twin.store.rest();
        if (twin.store.books.atHand('stays').length < folios.length) stepsWithHistoryAway++;
        if (twin.store.books.shelved.openSums().length > 0) stepsWithDebtsAway++;
        hotel.wait({ minutes: 20 });
        await outcomeOf((async () => STEPS[name](scene))());
        for (const ask of questions(scene)) {
          await twin.store.rest();
          expect(plain(await twin.store.read(ask))).toEqual(plain(ask(hotel.books)));
        }
      }
      expect(await (await twin.reopen()).read(fingerprint)).toBe(fingerprint(hotel.books));
    }),
    { seed: 20270110, numRuns: 20, endOnFailure: true },
  );
  expect(stepsWithHistoryAway).toBeGreaterThan(300);
  expect(stepsWithDebtsAway).toBeGreaterThan(200);
});
