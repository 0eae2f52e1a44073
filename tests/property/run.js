const { Refusal } = require('@/lib/domain/refusals/refusal');
const { openStore } = require('@/lib/storage/store');
const { createMemoryDisk } = require('../fakes/memory-disk');
const { openHotel } = require('../support/hotel');
const { GUESTS, ROOMS, iso } = require('./dice');
const { appFigures, asText, modelFigures } = require('./figures');
const { ModelHotel, TIME_ZONE } = require('./model-hotel');
const { planStep } = require('./steps');

const OPENING = Date.parse('2027-06-10T07:00:00Z');

function check(holds, fault) {
  if (!holds) throw new Error(fault);
}

// Text is compared first because `expect` is slow, and called only to show the difference.
function checkSame(actual, expected, fault) {
  if (actual === expected) return;
  try {
    expect(JSON.parse(actual)).toEqual(JSON.parse(expected));
  } catch (difference) {
    throw new Error(`${fault}\n${difference.message}`);
  }
}

async function openScene(currency, { hour, night, month }) {
  const hotel = await openHotel({ currency, timeZone: TIME_ZONE, now: iso(OPENING) });
  await hotel.do((desk) => {
    const room = { type: '', capacity: 2, housekeeping: 'clean', rateHour: hour, rateNight: night, rateMonth: month };
    for (const id of ROOMS) desk.put('rooms', { id, name: id, ...room });
    for (const id of GUESTS) desk.put('guests', { id, fullName: id });
    for (const role of ['manager', 'desk'])
      desk.put('staff', { id: role, name: role, role, pinHash: '-', active: true });
  });
  return { hotel, model: new ModelHotel(OPENING, { hour: BigInt(hour), night: BigInt(night), month: BigInt(month) }) };
}

async function isAccepted(attempt) {
  try {
    await attempt();
    return true;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}

/** The app names some lines itself, so the model's new lines take their ids from it, in the order of posting. */
function adoptIds({ hotel, model }, byClerk) {
  const lines = model.stays.flatMap(({ folio }) => folio.lines);
  const known = new Set(lines.map(({ id }) => id));
  const [charges, payments] = ['charges', 'payments'].map((table) =>
    hotel.books.all(table).filter(({ id }) => !known.has(id)),
  );
  for (const line of lines.filter(({ id }) => !id)) {
    const row = (line.kind === 'receipt' || line.kind === 'refund' ? payments : charges).shift();
    Object.assign(line, { id: row?.id, byClerk, madeAt: model.now });
  }
}

const written = ({ disk, store }) => `${store.revision} ${[...disk.files].join()}`;

async function runStep(scene, step, count) {
  const { hotel, model } = scene;
  model.now += step.secondsLater * 1000;
  hotel.setClock(iso(model.now));
  hotel.staffId = step.byClerk ? 'desk' : 'manager';
  const plan = planStep(step, scene);
  if (!plan) return;

  const before = written(hotel);
  const accepted = await isAccepted(plan.app);
  check(accepted === model.attempt(plan.model), `${step.action} was wrongly ${accepted ? 'accepted' : 'refused'}`);
  check(accepted || written(hotel) === before, `${step.action} was refused, but wrote something`);
  count(step.action, accepted);
  adoptIds(scene, step.byClerk);

  const figures = appFigures(hotel.books, model.now);
  const expected = asText(modelFigures(model));
  checkSame(JSON.stringify(figures), expected, `After ${step.action}, the figures are not the model's`);
  check(
    figures.folios.every(({ refunded, received }) => refunded <= received),
    `After ${step.action}, refunds exceed receipts`,
  );
  // After a refusal the disk is, byte for byte, the one that was last reopened.
  if (!accepted) return;

  const checkStill = (books, fault) => checkSame(JSON.stringify(appFigures(books, model.now)), expected, fault);
  if (step.tappedTwice) {
    count('secondTap', await isAccepted(plan.app));
    checkStill(hotel.books, `A second tap on ${step.action} changed the figures`);
  }
  const copy = createMemoryDisk(Object.fromEntries(hotel.disk.files));
  const reopened = await openStore(copy, { now: () => new Date(model.now), newId: hotel.newId });
  checkStill(reopened.books, `After ${step.action}, reopening changed the figures`);
}

/** Runs the steps on the app and on the model, and throws at the first difference. `count` hears each outcome. */
async function runSequence(currency, rates, steps, count = () => {}) {
  const scene = await openScene(currency, rates);
  for (const step of steps) await runStep(scene, step, count);
}

module.exports = { runSequence };
