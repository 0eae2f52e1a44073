const assert = require('node:assert/strict');
const fc = require('fast-check');
const { Refusal } = require('@/lib/domain/refusals/refusal');
const { RoomTaken } = require('@/lib/domain/stays/occupancy');
const { supersedes } = require('@/lib/domain/sync/precedence');
const { SYNCED_TABLES } = require('@/lib/domain/records/tables');
const { openDevice, openHotel } = require('../support/hotel');
const { checkDesk, checkPromise, pastTotals } = require('./checks');
const { hotelOf } = require('./model/hotel');
const { DAY, HOUR, MINUTE, iso } = require('./model/time');
const { AMENDING_STEPS } = require('./steps/amends');
const { ENDING_STEPS } = require('./steps/endings');
const { MONEY_STEPS } = require('./steps/money');
const { STAY_STEPS } = require('./steps/stays');

const STEPS = { ...STAY_STEPS, ...MONEY_STEPS, ...ENDING_STEPS, ...AMENDING_STEPS };
const FREQUENT = [
  'changeDates',
  'changeDates',
  'moveRoom',
  'checkIn',
  'checkOut',
  'checkOut',
  'discount',
  'pay',
  'useCredit',
  'refund',
];
/** What gives a step something to work on. */
const FIRST = {
  ...{ checkIn: 'book', cancel: 'book', checkOut: 'checkIn', keepFee: 'cancel', refund: 'pay', payOut: 'setPayer' },
  ...{ releaseSecurity: 'takeSecurity', useCredit: 'openingBalance', returnBike: 'rentBike', unvoid: 'voidLine' },
};
const WAITS = [...Array(6).fill(MINUTE), 2 * HOUR, 2 * HOUR, 9 * HOUR, DAY, DAY, 11 * DAY];
const ROOMS = [5000, 9000, 5000, 2500, 3333].map((rateNight, index) => ({
  ...{ id: `room-${index}`, name: String(index), rateNight, rateMonth: 12 * rateNight, rateHour: 1000 },
  firstHours: index % 2 ? { hours: 2, price: rateNight / 2 } : undefined,
}));

/** The same seed picks the same again. */
function diceOf(seed) {
  let state = seed;
  const roll = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  return { pick: (items) => items[Math.floor(roll() * items.length)] };
}

const turnOf = (...names) => fc.noBias(fc.record({ name: fc.constantFrom(...names), seed: fc.noShrink(fc.nat()) }));

/** Two bookings, and then a few dozen steps. */
const history = fc
  .tuple(
    turnOf('book'),
    turnOf('book'),
    fc.array(turnOf(...Object.keys(STEPS), ...FREQUENT), { minLength: 10, maxLength: 45, size: 'max' }),
  )
  .map((turns) => turns.flat());

/** A month that was off the bill when the zone was corrected starts at the new zone's midnight if it comes back. */
const isOnOneClock = ({ stays, facts }) =>
  facts.filter(({ is }) => is === 'zone').length === 1 || stays.every(({ rateType }) => rateType !== 'month');

/** What a sync comes to, without its handshake, which would take most of the time. tests/sync covers the wire. */
function receive({ store }, { books: theirs }) {
  const news = (books, table) =>
    theirs.all(table).filter((row) => !books.get(table, row.id) || supersedes(row, books.get(table, row.id)));
  return store.commit((books) => ({
    put: Object.fromEntries(SYNCED_TABLES.map((table) => [table, news(books, table)])),
  }));
}

/** Desks at work, each with the facts that it has heard of. */
class Run {
  now = Date.parse('2027-06-10T14:00:00Z');
  heard = new Map();
  facts = 0;
  steps = 0;
  log = [];

  constructor(count) {
    this.count = count;
  }

  async open(deskCount) {
    const first = await openHotel({ deviceId: 'a' });
    for (const room of ROOMS) await first.addRoom(room);
    for (const id of ['ana', 'bao'])
      await first.put('guests', { id, fullName: id, idType: '', idNumber: '', nationality: '' });
    this.heard.set(first, []);
    const rates = ROOMS.map((value) => ({ is: 'rates', value }));
    this.heard.set(first, this.with(first, [{ is: 'tax', value: { rate: 0 } }, { is: 'zone', value: 0 }, ...rates]));
    for (const deviceId of ['b', 'c'].slice(0, deskCount - 1)) {
      const hotel = await openDevice({ deviceId });
      await receive(hotel, first);
      this.heard.set(hotel, this.heard.get(first));
    }
    this.desks = [...this.heard.keys()];
  }

  modelOf = (hotel, heard = this.heard.get(hotel)) => hotelOf(heard, this.now);

  /** What a desk would have heard of after one more step. */
  with(hotel, drafts) {
    const heard = this.heard.get(hotel);
    const common = { step: ++this.steps, receipt: this.steps, at: this.now, seen: new Set(heard.map(({ id }) => id)) };
    return [...heard, ...drafts.filter(Boolean).map((draft) => ({ ...common, ...draft, id: ++this.facts }))];
  }

  wait(time) {
    this.now += time;
    for (const hotel of this.desks) hotel.setClock(iso(this.now));
  }

  check(hotel, dice) {
    checkDesk(hotel, this.modelOf(hotel), { days: dice.pick([1, 3, 200]), daysAgo: dice.pick([0, 0, 1, 5]) });
  }

  async sync(hotel, dice) {
    const [hub] = this.desks;
    this.log.push(`${hotel.deviceId} syncs with ${hub.deviceId}`);
    await Promise.all([receive(hotel, hub), receive(hub, hotel)]);
    const all = [...new Set([...this.heard.get(hotel), ...this.heard.get(hub)])].sort((a, b) => a.id - b.id);
    for (const each of [hotel, hub].filter((desk) => this.heard.get(desk).length < all.length)) {
      this.heard.set(each, all);
      this.check(each, dice);
    }
  }

  async syncAll(dice) {
    for (const index of this.desks.length > 1 ? [1, 2, 1] : []) await this.sync(this.desks[index], dice);
  }

  /** Gives what the step's last action returned, or the refusal that it ended in. */
  async attempt(hotel, act) {
    let result;
    const perform = Object.getPrototypeOf(hotel).do;
    hotel.do = async (action, input) => {
      this.log.push(`${iso(this.now)} ${hotel.deviceId}: ${action.name} ${JSON.stringify(input)}`);
      return (result = await perform.call(hotel, action, input));
    };
    try {
      await act();
      return result ?? {};
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      this.log.push(`  refused: ${error.key}`);
      return error;
    }
  }

  /** Says whether there was anything to try it on. */
  async step(hotel, name, dice) {
    const model = this.modelOf(hotel);
    const modelWith = (drafts) => this.modelOf(hotel, this.with(hotel, drafts));
    // Money that came in by two methods is used up in two parts, which the model does not follow over several desks.
    const method = this.desks.length > 1 ? 'cash' : dice.pick(['cash', 'cash', 'card']);
    const step = STEPS[name]({ hotel, model, modelWith, dice, method, now: this.now });
    if (!step) return false;
    const [past, { revision }] = [step.keepsPast && isOnOneClock(model) && pastTotals(hotel, model), hotel.store];
    const outcome = await this.attempt(hotel, step.act);
    if (outcome instanceof Refusal) {
      assert.ok(!step.allowed || outcome instanceof RoomTaken, 'It was refused, and the rules allow it');
      assert.equal(hotel.store.revision, revision, 'It was refused, and changed something');
      this.count('refused');
      return true;
    }
    assert.notEqual(step.allowed, false, 'It was accepted, and the rules forbid it');
    this.heard.set(hotel, this.with(hotel, step.facts(outcome)));
    for (const reached of [name, ...(step.also ?? [])].filter(Boolean)) this.count(reached);
    this.check(hotel, dice);
    if (past) assert.deepEqual(pastTotals(hotel, this.modelOf(hotel)), past, 'An earlier day’s total changed');
    if (step.promised) checkPromise(this.modelOf(hotel), step.promised);
    if (outcome.undoId && dice.pick([1, 0, 0, 0, 0, 0, 0, 0])) await this.undo(hotel, outcome.undoId, model, dice);
    return true;
  }

  async undo(hotel, undoId, before, dice) {
    const entered = this.heard.get(hotel).slice(before.heard.length);
    if ((await this.attempt(hotel, () => hotel.undo(undoId))) instanceof Refusal) return;
    this.heard.set(
      hotel,
      this.with(
        hotel,
        entered.map(({ id }) => ({ strikes: id })),
      ),
    );
    this.count('undo');
    this.check(hotel, dice);
  }

  async turn({ name, seed }, index) {
    const dice = diceOf(seed);
    const [hotel, other] = [dice.pick(this.desks), dice.pick(this.desks)];
    this.wait(dice.pick(WAITS));
    // A zone is corrected with every desk in reach.
    const isForAll = name === 'setZone' || index < 2;
    if (name === 'setZone') await this.syncAll(dice);
    const stepSeed = Math.imul(seed, 2654435761);
    if (!(await this.step(hotel, name, diceOf(stepSeed))) && FIRST[name]) {
      await this.step(hotel, FIRST[name], dice);
      this.wait(MINUTE);
      await this.step(hotel, name, diceOf(stepSeed));
    }
    if (other !== hotel && !isForAll && dice.pick([1, 0, 0])) {
      this.wait(MINUTE);
      await this.step(other, name, diceOf(stepSeed));
    }
    if (name === 'setZone' || index === 1) await this.syncAll(dice);
    else if (other !== this.desks[0] && dice.pick([1, 0, 0])) await this.sync(other, dice);
  }

  async close() {
    const dice = diceOf(0);
    await this.syncAll(dice);
    this.wait(45 * DAY);
    const [first] = this.desks;
    this.check(first, dice);
    await first.reopen();
    this.check(first, dice);
  }
}

/** Holds for a history that leaves every desk with the model's figures after each step. `count` hears what was reached. */
const booksMatchModel = (deskCount, count = () => {}) =>
  fc.asyncProperty(history, async (turns) => {
    const run = new Run(count);
    try {
      await run.open(deskCount);
      for (const [index, turn] of turns.entries()) await run.turn(turn, index);
      await run.close();
    } catch (error) {
      throw new Error(`${error.message}\n${run.log.join('\n')}`, { cause: error });
    }
  });

module.exports = { STEPS, booksMatchModel };
