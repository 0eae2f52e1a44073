const { changeGuest: changeGuestAction } = require('@/lib/actions/stay-details');
const { withTax } = require('../model/room');
const { HOUR, unitsOf } = require('../model/time');
const { PRICES, rezoneFacts, stayThat } = require('./terms');

const ZONES = { UTC: 0, 'Asia/Bangkok': 7 * HOUR, 'America/Bogota': -5 * HOUR };
const MONEY = ['payment', 'refund', 'security', 'securityBack', 'applied', 'credit', 'kept', 'writeOff'];

const linesOn = (hotel, id) => [...hotel.folio(id).lines, ...hotel.folio(id).upcoming];

/** The line that a fact made, if the folio shows one. */
const lineOf = (hotel, { folio, lineId }) =>
  lineId && linesOn(hotel, folio).find((line) => (line.type === 'room' ? line.discount?.id : line.id) === lineId);

/** What only repeats a fact goes with it. */
function strike({ repeats }, facts) {
  const repeated = [...repeats].flatMap(([repeat, first]) => (facts.includes(first) ? repeat : []));
  return [...new Set([...facts, ...repeated])].map(({ id }) => ({ strikes: id, byHand: true }));
}

/** All that came with one sum of money is voided as one, and a discount on every desk that gave it. */
function goesWith(fact, other) {
  if (MONEY.includes(fact.is)) return other.receipt === fact.receipt && other.is !== 'folio';
  return fact.is === 'discount' ? other.stay === fact.stay && other.nth === fact.nth : other === fact;
}

function voidLine({ hotel, model, dice }) {
  const fact = dice.pick(model.facts.filter((each) => lineOf(hotel, each) && !lineOf(hotel, each).struck));
  if (!fact) return undefined;
  return {
    act: () => hotel.void(fact.folio, lineOf(hotel, fact).id),
    facts: () =>
      strike(
        model,
        model.standing.filter((other) => goesWith(fact, other)),
      ),
  };
}

function voidRoom({ hotel, model, dice }) {
  const lines = model.folios.flatMap(({ id }) => linesOn(hotel, id));
  const line = dice.pick(
    lines.filter(({ type, struck, spans, discount }) => type === 'room' && !struck && !discount && spans.length > 0),
  );
  if (!line) return undefined;
  const units = line.spans.flatMap(({ from, to }) => unitsOf({ first: from, count: to - from }));
  return {
    act: () => hotel.void(line.folioId, line.id),
    allowed: true,
    facts: () => [
      { stay: line.record.stayId, is: 'waiver', units, roomLine: line, billedAt: Date.parse(line.record.at) },
    ],
  };
}

function unvoid({ hotel, model, dice }) {
  const factOf = (id) => model.heard.find((fact) => fact.id === id);
  const shownAs = (fact) =>
    fact.roomLine
      ? linesOn(hotel, fact.roomLine.folioId).find(({ id }) => id === fact.roomLine.id)
      : fact.strikes && lineOf(hotel, factOf(fact.strikes));
  const chosen = dice.pick(model.standing.filter((fact) => (fact.byHand || fact.roomLine) && shownAs(fact)?.voidedBy));
  if (!chosen) return undefined;
  const line = shownAs(chosen);
  const steps = model.standing.filter((fact) => shownAs(fact)?.id === line.id).map(({ step }) => step);
  const voids = model.standing.filter((fact) => steps.includes(fact.step) && (fact.strikes || fact.roomLine));
  // A correction may have been corrected in its turn.
  const standsForVoided = ({ replaces }) =>
    replaces && (voids.some(({ strikes }) => strikes === replaces) || standsForVoided(factOf(replaces)));
  const replacements = model.standing.filter(standsForVoided);
  return { act: () => hotel.unvoid(line.folioId, line.id), facts: () => strike(model, [...voids, ...replacements]) };
}

function correct({ hotel, model, dice }) {
  const isCorrectable = (fact) =>
    (fact.qty || ['payment', 'refund', 'security'].includes(fact.is)) &&
    lineOf(hotel, fact) &&
    !lineOf(hotel, fact).struck;
  const fact = dice.pick(model.facts.filter(isCorrectable));
  if (!fact) return undefined;
  const typed = dice.pick([900, 12000]);
  const to = dice.pick([model.folios.find(({ id }) => id === fact.folio), dice.pick(model.folios)]);
  const { is, qty, tax, at, receipt } = fact;
  const booked = to.id === fact.folio ? fact.booked : to.stay?.status === 'reserved';
  const amount = qty ? Math.round(withTax(qty * typed, tax)) : typed;
  return {
    act: () => hotel.correct(fact.folio, fact.lineId, { amount: typed, toFolioId: to.id }),
    facts: ({ lineId }) => [
      ...strike(model, [fact]),
      {
        folio: to.id,
        is,
        amount,
        qty,
        tax,
        at,
        receipt,
        booked,
        lineId,
        replaces: fact.id,
        uses: fact.uses ?? { what: `correction ${fact.id}` },
      },
    ],
  };
}

function setPayer(scene) {
  const stay = stayThat(scene, 'reserved', 'checked_in', 'checked_out');
  if (!stay) return undefined;
  const payer = scene.dice.pick(['Acme', 'Acme', 'Sunways', undefined]);
  return {
    act: () => scene.hotel.setPayer(stay.id, payer),
    allowed: true,
    facts({ undoId }) {
      if (!undoId) return [];
      const id = scene.hotel.books.all('folios').find((folio) => folio.stayId === stay.id && folio.payer === payer)?.id;
      return [
        id && { is: 'folio', value: { id, stayId: stay.id, payer } },
        { stay: stay.id, is: 'payer', units: unitsOf(stay.dates), value: id },
      ];
    },
  };
}

function changeGuest({ hotel, model, dice }) {
  const stay = dice.pick(model.stays);
  if (!stay) return undefined;
  const id = stay.guest === 'ana' ? 'bao' : 'ana';
  return {
    act: () => hotel.do(changeGuestAction, { stayId: stay.id, guest: { id } }),
    allowed: true,
    keepsPast: true,
    facts: () => [{ stay: stay.id, is: 'guest', value: id }],
  };
}

function setTax({ hotel, dice }) {
  const value = { rate: dice.pick([10, 0, 20, 8.875]), included: dice.pick([false, false, true]) };
  return {
    act: () => hotel.setTax(value.rate, value),
    allowed: true,
    keepsPast: true,
    facts: () => [{ is: 'tax', value }],
  };
}

function setRates({ hotel, model, dice }) {
  const prices = { rateHour: dice.pick(PRICES), rateNight: dice.pick(PRICES), rateMonth: dice.pick(PRICES) };
  const value = { ...dice.pick([...model.rooms.values()]), ...prices };
  return { act: () => hotel.addRoom(value), allowed: true, keepsPast: true, facts: () => [{ is: 'rates', value }] };
}

function setZone({ hotel, model, dice }) {
  const name = dice.pick(Object.keys(ZONES).filter((zone) => ZONES[zone] !== model.zone));
  return {
    act: () => hotel.setZone(name),
    allowed: true,
    facts: () => [...rezoneFacts(model, ZONES[name]), { is: 'zone', value: ZONES[name] }],
  };
}

const AMENDING_STEPS = { voidLine, voidRoom, unvoid, correct, setPayer, changeGuest, setTax, setRates, setZone };

module.exports = { AMENDING_STEPS };
