const { knew, latest } = require('./facts');
const { MONTH, unitsOf } = require('./time');

const PROGRESS = { reserved: 0, cancelled: 0, no_show: 0, checked_in: 1, checked_out: 2 };

const hasCome = ({ status }) => PROGRESS[status] > 0;
const neverCame = ({ status }) => status === 'cancelled' || status === 'no_show';

const saysGuestCame = ({ value, realAt }) => value === 'checked_out' || (value === 'checked_in' && !realAt);

/** A check-in outlasts a cancellation made without knowing of it, and a check-out outlasts an edit. */
function isOutlasted(fact, facts) {
  const isUndoing = facts.some(({ step, is, value }) => step === fact.step && is === 'status' && PROGRESS[value] === 0);
  const isMissedBy = (other) => saysGuestCame(other) && other.id > fact.id && !knew(other, fact);
  if (isUndoing && facts.some(isMissedBy)) return true;
  const undoing = facts.find(({ step, is, value }) => step === fact.step && is === 'status' && value === 'reserved');
  if (undoing && undoing.id < fact.id && isOutlasted(undoing, facts)) return true;
  const earlier = facts.filter(({ id }) => id < fact.id);
  const unseen = latest(earlier.filter(({ is }) => is === 'status')).filter((move) => !knew(fact, move));
  if (fact.is === 'status') return unseen.some(({ value }) => PROGRESS[value] > PROGRESS[fact.value]);
  const isEdit = (fact.is === 'dates' || fact.is === 'room') && fact.move !== 'checked_out';
  return isEdit && unseen.some(({ value }) => value === 'checked_out');
}

/** Time that comes onto the bill is billed afresh, at the tax of that day. Time that an undo brings back is as it was. */
function bill(stay, units, { tax }) {
  for (const unit of tax ? units : []) {
    stay.taxes.set(unit, tax);
    stay.free.delete(unit);
  }
}

function move(stay, fact) {
  const { value: status, realAt } = fact;
  if (status === stay.status) return;
  if (!hasCome(stay)) bill(stay, unitsOf(stay.dates), fact);
  if (realAt === undefined) delete stay.beforeMove[stay.status];
  if (status === 'checked_in') stay.arrival = realAt ?? stay.arrival;
  stay.departure = status === 'checked_out' ? realAt : undefined;
  stay.lastMonth =
    status === 'checked_out' ? Math.max(0, Math.floor((realAt - stay.dates.midnight) / MONTH)) : Infinity;
  stay.status = status;
}

function apply(stay, fact) {
  const { is, value } = fact;
  if (fact.move && (is === 'dates' || is === 'firstHours')) {
    const changed = (stay.beforeMove[fact.move] ??= {});
    changed[is] = { was: is in changed ? changed[is].was : stay[is], became: value };
  }
  if (is === 'status') move(stay, fact);
  else if (is === 'price') stay.prices.push(fact);
  else if (is === 'discount') stay.discounts.set(fact.nth, fact);
  else if (is === 'payer') for (const unit of fact.units) stay.payers.set(unit, value);
  else if (is === 'dates') {
    const billed = hasCome(stay) ? unitsOf(stay.dates) : [];
    bill(
      stay,
      unitsOf(value).filter((unit) => !billed.includes(unit)),
      fact,
    );
    Object.assign(stay, { dates: value, lastMonth: Infinity });
  } else if (is === 'arrival' ? hasCome(stay) : is !== 'departure' || stay.departure) stay[is] = value;
}

/** Two desks set one thing differently, or a change was outlasted, and nobody has set that thing since. */
function mustShowBoth(facts) {
  const meaning = ({ is, value }) => (is === 'dates' ? value.count : value);
  const differ = (subject) => new Set(latest(facts.filter(({ is }) => is === subject)).map(meaning)).size > 1;
  const statuses = latest(facts.filter(({ is }) => is === 'status')).map(({ value }) => value);
  const cameAfterAll =
    statuses.some((status) => hasCome({ status })) && statuses.some((status) => neverCame({ status }));
  return cameAfterAll || ['dates', 'room', 'guest'].some(differ);
}

/** The guest is billed for another length of stay than the desk that checked them out knew of. */
function leftOnOtherDates(stay, booking, facts) {
  const dates = facts.findLast(({ is }) => is === 'dates');
  const checkOuts = facts.filter(({ is, value }) => is === 'status' && value === 'checked_out');
  if (stay.status !== 'checked_out' || !dates) return false;
  if (knew(dates, checkOuts.at(-1)) || checkOuts.some((checkOut) => knew(checkOut, dates))) return false;
  const seen = facts.findLast((fact) => fact.is === 'dates' && knew(checkOuts.at(-1), fact));
  return (seen?.value ?? booking.value.dates).count !== dates.value.count;
}

/** A booking with what has been said about it since. The last word on each thing holds. */
function stayOf(booking, facts) {
  const stay = {
    ...{ status: 'reserved', ...booking.value, id: booking.stay, lastMonth: Infinity, beforeMove: {} },
    ...{ prices: [], discounts: new Map(), payers: new Map(), taxes: new Map(), free: new Set() },
  };
  const waivers = facts.filter(({ is }) => is === 'waiver');
  const changes = facts.filter((fact) => !waivers.includes(fact));
  const holding = changes.filter((change) => !isOutlasted(change, changes));
  for (const fact of holding) {
    apply(stay, fact);
    for (const { units, billedAt } of waivers) if (billedAt === fact.at) units.forEach((unit) => stay.free.add(unit));
  }
  stay.changedApart = facts.some((fact, index) => facts.slice(0, index).some((other) => !knew(fact, other)));
  stay.mustShowBoth = mustShowBoth(facts);
  stay.leftOnOtherDates = leftOnOtherDates(stay, booking, holding);
  return stay;
}

module.exports = { hasCome, neverCame, stayOf };
