const assert = require('node:assert/strict');
const { sum } = require('../model/facts');
const { spread, withTax } = require('../model/room');
const { DAY, HOUR, iso } = require('../model/time');
const {
  creditFact,
  creditOn,
  inTurn,
  isBikeOut,
  isSameDebtor,
  near,
  releaseFacts,
  roomDiscount,
  spareCreditOn,
  uses,
} = require('./amounts');
const { departureFacts, stayThat, whoPaysMore } = require('./terms');

/** What is let go comes off the room first, and then off the other charges in the order that the folio lists them. */
function letGoFacts(model, folio, shown, amount) {
  const room = sum(shown.lines, (line) => (line.ofRoom && !line.struck ? line.effect.billed : 0));
  const lines = shown.lines.filter(({ type, kind, struck }) => type === 'charge' && kind !== 'discount' && !struck);
  const [offRoom, ...offCharges] = inTurn(amount, [room, ...lines.map(({ left }) => Math.max(0, left.total))], Number);
  return [
    offRoom > 0 && roomDiscount(model, folio, { shares: spread(offRoom, folio.room) }),
    ...lines.map((line, index) => {
      const reduces = folio.charges.find(({ lineId }) => lineId === line.id).id;
      return offCharges[index] > 0 && { folio: folio.id, is: 'reduction', reduces, amount: offCharges[index] };
    }),
  ].flatMap((fact) => (fact ? { ...fact, isLetGo: true } : []));
}

function checkOut(scene) {
  const { hotel, model, dice, now, method, modelWith } = scene;
  const stay = stayThat(scene, 'checked_in');
  if (!stay) return undefined;
  const { id } = stay;
  const arrival = Date.parse(hotel.stay(id).actualIn);
  const realAt = Math.max(arrival, now - dice.pick([0, 0, HOUR, 2 * DAY]));
  const departure = { leftAt: iso(realAt), addedTo: whoPaysMore(stay, dice) };
  const terms = hotel.checkOutTerms(id, departure);
  const basis = dice.pick([...terms.bases, terms.bases.at(-1)]);
  const { account, roomTotal } = terms[basis];
  const leaving = departureFacts(stay, model, { ...departure, realAt, arrival, basis });
  const folio = modelWith(leaving).folios.find((each) => each.id === id);

  const sources = model.folios.filter(
    (other) => other.id !== id && isSameDebtor(folio, other) && spareCreditOn(hotel, other.id),
  );
  assert.equal(
    terms.creditElsewhere,
    sum(sources, (source) => spareCreditOn(hotel, source.id)),
  );
  const useCredit = sources.length === 1 && dice.pick([true, false]);
  const security = dice.pick(['apply', 'return', 'keep']);
  const held = security === 'keep' ? 0 : Math.max(0, folio.security);
  const ending = dice.pick(['owing', 'pay', 'letGo', 'payHalf']);
  const due = Math.max(0, account.folio.balance);
  const offers = [
    useCredit ? terms.creditElsewhere : 0,
    security === 'apply' ? held : 0,
    { pay: due, payHalf: Math.floor(due / 2) }[ending] ?? 0,
  ];
  const [credit, applied, paid, letGo] = inTurn(
    due,
    [...offers, ending === 'letGo' ? account.folio.billed : 0],
    Number,
  );
  const refunded = ending === 'pay' ? Math.max(0, Math.min(-account.folio.balance, folio.refundable)) : 0;
  const money = {
    payment: paid > 0 ? { amount: paid, method } : undefined,
    refund: refunded > 0 ? { amount: refunded, method } : undefined,
  };
  return {
    act: () =>
      hotel.checkOut(id, { ...departure, ...money, basis, useCredit, security, letGo: letGo > 0 ? {} : undefined }),
    allowed: true,
    keepsPast: true,
    promised: letGo > 0 ? undefined : { stayId: id, roomTotal },
    also: [letGo > 0 && 'letGo', basis !== 'booked' && `${basis}Price`],
    facts: () => [
      ...leaving,
      creditFact(model, sources[0]?.id, id, credit),
      ...releaseFacts(model, id, applied, held - applied),
      paid > 0 && { folio: id, is: 'payment', amount: paid },
      refunded > 0 && { folio: id, is: 'refund', amount: refunded },
      ...letGoFacts(model, folio, account.folio, letGo),
    ],
  };
}

function cancel(scene) {
  const { hotel, dice, now } = scene;
  const stay = stayThat(scene, 'reserved');
  if (!stay) return undefined;
  const status = dice.pick(['cancelled', 'no_show']);
  return {
    act: () => hotel.cancel(stay.id, { status }),
    allowed: true,
    facts: () => [{ stay: stay.id, is: 'status', value: status, realAt: now }],
  };
}

function keepFee(scene) {
  const { hotel, model, dice } = scene;
  const { id } = stayThat(scene, 'cancelled', 'no_show') ?? {};
  const held = id && creditOn(hotel, id);
  if (!held) return undefined;
  const keep = dice.pick([near(held, dice), near(held, dice), 0]);
  const { security } = hotel.folio(id);
  return {
    act: () => hotel.settleCancelled(id, keep),
    allowed: keep <= held,
    facts: ({ undoId }) => [
      keep > 0 && { folio: id, is: 'charge', isFee: true, amount: keep, uses: uses(model, 'fee', id), lineId: undoId },
      keep < held && { folio: id, is: 'refund', amount: held - keep },
      ...releaseFacts(model, id, 0, security),
    ],
  };
}

function rentBike({ hotel, dice, now }) {
  const [guest, deposit] = [dice.pick(['ana', 'bao']), dice.pick([5000, undefined])];
  return {
    act: () => hotel.rentBike(guest, { deposit }),
    allowed: true,
    facts: ({ account: { id }, lineId }) => [
      { is: 'folio', value: { id, guest, rentedAt: now } },
      deposit && { folio: id, is: 'security', amount: deposit, lineId },
    ],
  };
}

function returnBike({ hotel, model, dice, now }) {
  const rental = dice.pick(model.folios.filter(({ id }) => isBikeOut(hotel, id)));
  if (!rental) return undefined;
  const { id, guest, rentedAt } = rental;
  const security = dice.pick(['apply', 'return', 'keep']);
  const held = security === 'keep' ? 0 : Math.max(0, rental.security);
  const qty = Math.max(1, Math.ceil((now - rentedAt) / DAY));
  const amount = Math.round(withTax(qty * 700, model.tax));
  const inHouse = model.stays
    .filter((stay) => stay.guest === guest && stay.status === 'checked_in')
    .map((stay) => stay.id);
  const balances = new Map([id, ...inHouse].map((folio) => [folio, hotel.balance(folio)]));
  return {
    act: () => hotel.returnBike(id, { security }),
    allowed: true,
    facts({ billedTo: { id: folio } }) {
      assert.ok(inHouse.length > 0 ? inHouse.includes(folio) : folio === id, 'The bike is billed to the wrong folio');
      const applied = security === 'apply' ? Math.min(held, Math.max(0, balances.get(folio) + amount)) : 0;
      const line = hotel.folio(folio).lines.find(({ kind, at }) => kind === 'bike' && at === iso(now));
      return [
        { folio, is: 'charge', amount, qty, tax: model.tax, uses: { what: `return ${id}` }, lineId: line.id },
        ...releaseFacts(model, id, applied, held - applied),
        folio !== id && creditFact(model, id, folio, applied),
      ];
    },
  };
}

const ENDING_STEPS = { checkOut, cancel, keepFee, rentBike, returnBike };

module.exports = { ENDING_STEPS };
