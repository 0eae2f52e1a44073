const { nextPart } = require('../model/facts');

// A step reads amounts due from the screen, as a clerk does. They were held against the model just before.
const dueOn = (hotel, id) => Math.max(0, hotel.balance(id));

/** What is the guest's to have back: not what is paid ahead. */
function creditOn(hotel, id) {
  const { balance, toCome, refundable } = hotel.folio(id);
  return Math.max(0, Math.min(-balance - toCome, refundable));
}

const isAdvance = (hotel, id) => hotel.account(id).stay?.status === 'reserved' || isBikeOut(hotel, id);
const isBikeOut = (hotel, id) => hotel.account(id).rental && !hotel.account(id).rental.end;
const spareCreditOn = (hotel, id) => (isAdvance(hotel, id) ? 0 : creditOn(hotel, id));

/** Amounts are drawn around the limit that applies, since that is where a rule turns. */
const near = (limit, dice) => dice.pick([limit, limit, Math.ceil(limit / 2), Math.ceil(limit / 3), limit + 1]) || 700;

const folioThat = ({ model, dice }, suits) => dice.pick(model.folios.filter(suits));
const isOwing =
  ({ hotel }) =>
  ({ id }) =>
    dueOn(hotel, id) > 0;
const uses = ({ standing }, what, id) => nextPart(standing, `${what} ${id}`);

/** Hands an amount to each item in turn, up to what it can take. */
function inTurn(amount, items, mostOf) {
  let rest = amount;
  return items.map((item) => {
    const part = Math.min(rest, mostOf(item));
    rest -= part;
    return part;
  });
}

const isSameDebtor = (a, b) => (a.payer ? a.payer === b.payer : a.guest === b.guest);

/** Two desks that each give a stay's next discount are giving the same one. */
function roomDiscount({ heard }, { stay }, saving) {
  const given = heard.filter((fact) => fact.is === 'discount' && fact.stay === stay.id);
  return { stay: stay.id, is: 'discount', nth: Math.max(0, ...given.map(({ nth }) => nth + 1)), ...saving };
}

const releaseFacts = (model, folio, applied, returned, lineId) => [
  applied > 0 && { folio, is: 'applied', amount: applied, uses: uses(model, 'security', folio), lineId },
  returned > 0 && { folio, is: 'securityBack', amount: returned },
];

const creditFact = (model, source, folio, amount) =>
  amount > 0 && { folio, source, is: 'credit', amount, uses: uses(model, 'credit', source) };

module.exports = {
  creditFact,
  creditOn,
  dueOn,
  folioThat,
  inTurn,
  isAdvance,
  isBikeOut,
  isOwing,
  isSameDebtor,
  near,
  releaseFacts,
  roomDiscount,
  spareCreditOn,
  uses,
};
