// Each step is given the desk, the model of it and dice. It gives nothing where it has nothing to work on, or else:
// `act`, which does it; `facts`, what that means by the rules; and `allowed`, unless the rules leave that open.
const assert = require('node:assert/strict');
const { rateOf } = require('../model/room');
const { hasCome } = require('../model/stay');
const { DAY, HOUR, MINUTE, clockOn, datesOf, dayOf, iso, nightOf, unitsOf } = require('../model/time');
const {
  PRICES,
  datesFacts,
  endAfter,
  isSame,
  listedPrice,
  priceFacts,
  redated,
  stayThat,
  whoPaysMore,
} = require('./terms');

function book({ hotel, model, dice, now }) {
  const { zone, tax } = model;
  const rateType = dice.pick(['night', 'night', 'month', 'hour']);
  const isHere = dice.pick([true, false]);
  const daysOff = dice.pick(isHere ? [0, 0, 0, -2] : [0, 0, 1, 3]);
  const start = isHere || rateType === 'hour' ? now + daysOff * DAY : clockOn(dayOf(now, zone) + daysOff, 14, zone);
  const firstNight = isHere ? nightOf(start, zone) : dayOf(start, zone);
  const end = endAfter(rateType, start, firstNight, dice.pick([2, 3, 4, 1]), zone);
  if (end <= now) return undefined;
  const [id, room, guest] = [hotel.newId(), dice.pick([...model.rooms.values()]), dice.pick(['ana', 'bao'])];
  const [rate, deposit] = [dice.pick([undefined, undefined, ...PRICES]), dice.pick([undefined, 2000, 30000])];
  const listed = listedPrice(room, rateType);
  const dates = datesOf(rateType, { start, end, firstNight }, zone);
  const fields = { id, roomId: room.id, guest: { id: guest }, rateType, rate, deposit, checkInNow: isHere };
  return {
    act: () => hotel.reserve({ ...fields, start: iso(start), end: iso(end) }),
    allowed: true,
    facts: () => [
      { is: 'folio', value: { id, stayId: id } },
      {
        stay: id,
        is: 'booking',
        value: { ...listed, rate: rate ?? listed.rate, rateType, dates, guest, room: room.id },
      },
      isHere && { stay: id, is: 'status', value: 'checked_in', realAt: start, tax },
      deposit && { folio: id, is: 'payment', amount: deposit },
    ],
  };
}

function changeDates(scene) {
  const { hotel, model, dice } = scene;
  const stay = stayThat(scene, 'reserved', 'checked_in');
  if (!stay) return undefined;
  const days = hasCome(stay) ? 0 : dice.pick([0, 0, 1, -1]);
  const start = stay.dates.start + days * DAY;
  const firstNight = days === 0 ? stay.dates.firstNight : dayOf(start, model.zone);
  const end = endAfter(stay.rateType, start, firstNight, dice.pick([5, 1, 2, 3, 4]), model.zone);
  const addedTo = whoPaysMore(stay, dice);
  return {
    act: () => hotel.changeDates(stay.id, { start: iso(start), end: iso(end), addedTo }),
    allowed: end > start,
    keepsPast: true,
    facts: () => datesFacts(stay, redated(stay, { start, end, firstNight }, model.zone), model, addedTo),
  };
}

function changePrice(scene) {
  const { hotel, dice } = scene;
  const stay = stayThat(scene, 'reserved', 'checked_in', 'checked_out');
  if (!stay) return undefined;
  const [rate, afterUnits] = [dice.pick(PRICES), dice.pick([0, 0, 1, 2])];
  const firstHours = stay.firstHours && dice.pick([stay.firstHours, { hours: 3, price: 4000 }]);
  return {
    act: () => hotel.changePrice(stay.id, rate, { afterUnits, firstHours }),
    allowed: afterUnits < stay.dates.count,
    keepsPast: true,
    facts: () => priceFacts(stay, { rate, firstHours }, afterUnits),
  };
}

function moveRoom(scene) {
  const { hotel, model, dice, now } = scene;
  const stay = stayThat(scene, 'reserved', 'checked_in');
  if (!stay) return undefined;
  const [room, price] = [dice.pick([...model.rooms.values()]), dice.pick(['agreed', 'room'])];
  const { rateType, dates } = stay;
  const nights = dayOf(now, model.zone) - dates.firstNight;
  const behind = { hour: Math.floor((now - dates.start) / HOUR), night: nights, month: Math.ceil(nights / 30) }[
    rateType
  ];
  const listed = listedPrice(room, rateType);
  const agreed = { rate: rateOf(stay, unitsOf(dates).at(-1)), firstHours: stay.firstHours };
  const asks = ![agreed, listedPrice(model.rooms.get(stay.room), rateType)].some((known) => isSame(known, listed));
  return {
    act: () => hotel.moveRoom(stay.id, room.id, { price }),
    allowed: room.id !== stay.room,
    keepsPast: true,
    facts: () => [
      { stay: stay.id, is: 'room', value: room.id },
      ...(asks && price === 'room' ? priceFacts(stay, listed, hasCome(stay) ? Math.max(0, behind) : 0) : []),
    ],
  };
}

function checkIn(scene) {
  const { hotel, model, dice, now } = scene;
  const stay = stayThat(scene, 'reserved');
  if (!stay) return undefined;
  const realAt = now - dice.pick([0, 0, 20 * MINUTE, DAY]);
  const choices = { arrivedAt: iso(realAt), addedTo: whoPaysMore(stay, dice) };
  const { options } = hotel.checkInTerms(stay.id, choices);
  const { basis, period, roomTotal } = dice.pick(options);
  const [start, end] = [period.plannedStart, period.plannedEnd].map(Date.parse);
  const isAsBooked = start === stay.dates.start && end === stay.dates.end && basis === 'booked';
  const dates = isAsBooked
    ? stay.dates
    : redated(stay, { start, end, firstNight: nightOf(realAt, model.zone) }, model.zone);
  if (basis === 'used') assert.deepEqual([start, end], [realAt, stay.dates.end]);
  else assert.equal(dates.count, stay.dates.count, 'The booked price is for another length of time');
  return {
    act: () => hotel.checkIn(stay.id, { ...choices, basis }),
    allowed: true,
    promised: { stayId: stay.id, roomTotal },
    facts: () => [
      ...datesFacts(stay, dates, model, choices.addedTo, 'checked_in'),
      { stay: stay.id, is: 'status', value: 'checked_in', realAt, tax: model.tax },
    ],
  };
}

function correctTimes(scene) {
  const { hotel, model, dice, now } = scene;
  const stay = stayThat(scene, 'checked_in', 'checked_out');
  if (!stay) return undefined;
  const { actualIn, actualOut } = hotel.stay(stay.id);
  const isDeparture = actualOut && dice.pick([true, false]);
  const slips = { hour: [HOUR, -HOUR], night: [DAY, -DAY], month: [-DAY, DAY, 25 * DAY] }[stay.rateType];
  const value = Date.parse(isDeparture ? actualOut : actualIn) + dice.pick(slips);
  const [rebill, addedTo] = [dice.pick([true, false]), whoPaysMore(stay, dice)];
  const changed = isDeparture ? { end: value } : { start: value, firstNight: nightOf(value, model.zone) };
  const dates = redated(stay, changed, model.zone);
  const isInOrder = isDeparture ? iso(value) >= actualIn : !actualOut || iso(value) <= actualOut;
  return {
    act: () => hotel.correctTimes(stay.id, { [isDeparture ? 'leftAt' : 'arrivedAt']: iso(value), rebill, addedTo }),
    allowed: value <= now && isInOrder && (!rebill || dates.end > dates.start),
    facts: () => [
      { stay: stay.id, is: isDeparture ? 'departure' : 'arrival', value },
      ...(rebill ? datesFacts(stay, dates, model, addedTo) : []),
    ],
  };
}

function undoMove(scene) {
  const { hotel, model } = scene;
  const stay = stayThat(scene, 'checked_in', 'checked_out', 'cancelled', 'no_show');
  if (!stay) return undefined;
  const value = stay.status === 'checked_out' ? 'checked_in' : 'reserved';
  const asItWas = Object.entries(stay.beforeMove[stay.status] ?? {})
    .filter(([is, { was, became }]) => isSame(became, stay[is]) && !isSame(was, became))
    .map(([is, { was }]) => ({ stay: stay.id, is, value: was }));
  const goesWithIt = (fact) => (value === 'reserved' ? fact.isFee : fact.isLetGo) && fact.folio === stay.id;
  const isOwn = (fact) => model.folios.find(({ id }) => id === fact.folio).stay === stay;
  const letGo = [...stay.discounts.values()].filter(({ isLetGo }) => isLetGo);
  return {
    act: () => hotel.undoMove(stay.id),
    allowed: true,
    // Extras wait again for a guest who has not come, and a fee that is voided leaves its own day.
    keepsPast: !model.standing.some(
      (fact) => value === 'reserved' && fact.folio && isOwn(fact) && (fact.isFee || fact.is === 'charge'),
    ),
    facts: () => [
      { stay: stay.id, is: 'status', value },
      ...asItWas,
      ...letGo.map(({ nth }) => ({ stay: stay.id, is: 'discount', nth })),
      ...model.standing.filter(goesWithIt).map(({ id }) => ({ strikes: id })),
    ],
  };
}

const STAY_STEPS = { book, changeDates, changePrice, moveRoom, checkIn, correctTimes, undoMove };

module.exports = { STAY_STEPS };
