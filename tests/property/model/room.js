const { sum } = require('./facts');
const { hasCome, neverCame } = require('./stay');
const { MONTH, unitsOf } = require('./time');

const withTax = (amount, { rate, included }) => (included ? amount : (amount * (100 + rate)) / 100);

const rateOf = (stay, unit) => stay.prices.findLast(({ from }) => from <= unit)?.value ?? stay.rate;

/** The first hours have one price, so they count as one piece. */
function piecesOf({ dates, firstHours, rateType, lastMonth }) {
  const units = unitsOf(dates).filter((unit) => rateType !== 'month' || unit <= lastMonth);
  const together = firstHours ? [{ units: units.splice(0, firstHours.hours), price: firstHours.price }] : [];
  return [...together, ...units.map((unit) => ({ units: [unit] }))];
}

/**
 * The price of each night, hour or month: who owes it, whether it is owed yet, and what is left of it after discounts.
 * Nothing is rounded. `roundings` counts the figures that the app has to round, each by less than a minor unit.
 */
function roomOf(stay, now, todaysTax) {
  return (neverCame(stay) ? [] : piecesOf(stay)).map(({ units, price }) => {
    const [unit] = units;
    const folio = stay.payers.get(unit) ?? stay.id;
    const tax = hasCome(stay) ? stay.taxes.get(unit) : todaysTax;
    const full = hasCome(stay) && stay.free.has(unit) ? 0 : withTax(price ?? rateOf(stay, unit), tax);
    const savings = [...stay.discounts.values()].map(({ percent, onlyOn = folio, shares }) =>
      shares ? sum(units, (each) => shares.get(each) ?? 0) : onlyOn === folio ? (full * (percent ?? 0)) / 100 : 0,
    );
    const hasBegun = stay.rateType !== 'month' || unit === 0 || stay.dates.midnight + unit * MONTH <= now;
    const left = Math.max(0, full - sum(savings, Number));
    const roundings = [full, ...savings].filter((figure) => !Number.isInteger(figure)).length;
    return { unit, folio, full, left, isOwed: hasCome(stay) && hasBegun, roundings: roundings && 1 + savings.length };
  });
}

/** An amount off is spread over some of the time, by what is left of each part. */
function spread(amount, pieces) {
  const all = sum(pieces, ({ left }) => left);
  return new Map(pieces.map(({ unit, left }) => [unit, all && (amount * left) / all]));
}

module.exports = { rateOf, roomOf, spread, withTax };
