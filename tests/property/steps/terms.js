const { rateOf } = require('../model/room');
const { hasCome } = require('../model/stay');
const { HOUR, MINUTE, clockOn, datesOf, dayOf, unitsOf } = require('../model/time');

const PRICES = [5000, 8000, 2500, 60000, 1005, 3333, 0];

const isActive = ({ status }) => status === 'reserved' || status === 'checked_in';
const stayThat = ({ model, dice }, ...statuses) =>
  dice.pick(model.stays.filter(({ status }) => statuses.includes(status)));
const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);
const payersOf = (stay) => [...new Set(unitsOf(stay.dates).flatMap((unit) => stay.payers.get(unit) ?? []))];
const whoPaysMore = (stay, dice) => (payersOf(stay).length === 1 ? dice.pick(['guest', 'payer']) : 'guest');

function endAfter(rateType, start, firstNight, length, zone) {
  if (rateType === 'hour') return start + length * HOUR;
  return clockOn(firstNight + (rateType === 'month' ? length * 30 - (length % 2) * 10 : length), 11, zone);
}

/** Nights keep their numbers, and so their prices, unless a whole reservation is moved to other days. */
function redated(stay, changed, zone) {
  const { start, end, firstNight, first } = { ...stay.dates, ...changed };
  const staysPut = stay.rateType === 'night' && (hasCome(stay) || dayOf(end, zone) === dayOf(stay.dates.end, zone));
  const shift = staysPut ? firstNight - stay.dates.firstNight : 0;
  return datesOf(stay.rateType, { start, end, firstNight, first: first + shift }, zone);
}

function datesFacts(stay, dates, { tax }, addedTo, move) {
  if (isSame({ ...dates, midnight: stay.rateType === 'month' ? dates.midnight : stay.dates.midnight }, stay.dates))
    return [];
  const units = unitsOf(dates).filter((unit) => !unitsOf(stay.dates).includes(unit));
  const payer = { stay: stay.id, is: 'payer', units, value: addedTo === 'payer' ? payersOf(stay)[0] : undefined };
  return [...(stay.payers.size > 0 ? [payer] : []), { stay: stay.id, is: 'dates', value: dates, tax, move }];
}

/** Only as much of a price as differs is a change. */
function priceFacts(stay, { rate, firstHours }, afterUnits) {
  const from = afterUnits > 0 ? stay.dates.first + afterUnits : -Infinity;
  const turns = [from, ...stay.prices.map((price) => price.from).filter((unit) => unit > from)];
  return [
    turns.some((unit) => rateOf(stay, unit) !== rate) && { stay: stay.id, is: 'price', value: rate, from },
    afterUnits === 0 && !isSame(firstHours, stay.firstHours) && { stay: stay.id, is: 'firstHours', value: firstHours },
  ];
}

const listedPrice = (room, rateType) => ({
  rate: { hour: room.rateHour, night: room.rateNight, month: room.rateMonth }[rateType],
  firstHours: rateType === 'hour' ? room.firstHours : undefined,
});

/** What leaving at a moment means for the time billed, at each price that check-out can offer. */
function departureFacts(stay, model, { realAt, arrival, basis, addedTo }) {
  const { dates, rateType } = stay;
  const isALittleLate = rateType === 'hour' && arrival > dates.start && arrival - dates.start <= 30 * MINUTE;
  const start = isALittleLate ? arrival : dates.start;
  const used = redated(stay, { start, end: Math.max(start, realAt) }, model.zone);
  const isRebilled = basis === 'booked' ? rateType === 'month' && used.count < dates.count : used.count !== dates.count;
  const asNights = { hours: used.count, price: model.rooms.get(stay.room).rateNight * Math.ceil(used.count / 24) };
  const move = 'checked_out';
  return [
    ...(isRebilled ? datesFacts(stay, used, model, addedTo, move) : []),
    basis === 'night' && { stay: stay.id, is: 'firstHours', value: asNights, move },
    { stay: stay.id, is: 'status', value: move, realAt },
  ];
}

/** Open bookings keep the days and times that they showed, but for hours that are under way. */
function rezoneFacts(model, zone) {
  const moved = model.stays.filter((stay) => isActive(stay) && !(stay.rateType === 'hour' && hasCome(stay)));
  return moved.map(({ id, dates }) => {
    const [start, end, midnight] = [dates.start, dates.end, dates.midnight].map((at) => at + model.zone - zone);
    return { stay: id, is: 'dates', value: { ...dates, start, end, midnight }, tax: model.tax };
  });
}

module.exports = {
  PRICES,
  datesFacts,
  departureFacts,
  endAfter,
  isSame,
  listedPrice,
  priceFacts,
  redated,
  rezoneFacts,
  stayThat,
  whoPaysMore,
};
