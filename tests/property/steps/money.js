const { sum } = require('../model/facts');
const { spread, withTax } = require('../model/room');
const { clockOn, dayOf, isoDay } = require('../model/time');
const {
  creditFact,
  creditOn,
  dueOn,
  folioThat,
  inTurn,
  isAdvance,
  isOwing,
  isSameDebtor,
  near,
  releaseFacts,
  roomDiscount,
  spareCreditOn,
  uses,
} = require('./amounts');

function charge({ hotel, model, dice }) {
  const folio = dice.pick(model.folios);
  if (!folio) return undefined;
  const [unitPrice, qty, taxRate] = [
    dice.pick([1000, 1005, 150, 4500]),
    dice.pick([1, 4]),
    dice.pick([undefined, 0, 5]),
  ];
  const amount = Math.round(withTax(qty * unitPrice, { ...model.tax, rate: taxRate ?? model.tax.rate }));
  return {
    act: () => hotel.charge(folio.id, unitPrice, { qty, taxRate }),
    allowed: true,
    keepsPast: true,
    facts: ({ lineId }) => [
      {
        folio: folio.id,
        is: 'charge',
        amount,
        qty,
        tax: { ...model.tax, rate: taxRate ?? model.tax.rate },
        lineId,
        booked: folio.stay?.status === 'reserved',
      },
    ],
  };
}

/** The room or one of the charges: what it comes to, what is left of it, and what taking something off it means. */
function somethingToReduce(model, folio, dice) {
  const charge = dice.pick([undefined, ...folio.charges.filter(({ lineId }) => lineId)]);
  if (charge) {
    const reduce = (amount) => ({ folio: folio.id, is: 'reduction', reduces: charge.id, amount });
    return { chargeId: charge.lineId, full: charge.amount, left: charge.left, reduce };
  }
  const onlyOn = folio.room.length < folio.stay?.pieces.length ? folio.id : undefined;
  const reduce = (amount, percent) =>
    roomDiscount(model, folio, percent ? { percent, onlyOn } : { shares: spread(amount, folio.room) });
  const [full, left] = ['full', 'left'].map((figure) => sum(folio.room, (piece) => piece[figure]));
  return { chargeId: 'room', full, left, reduce, roundings: folio.roundings };
}

const fitsIn = (amount, { left, roundings = 0 }) =>
  roundings > 0 && Math.abs(amount - left) <= roundings ? undefined : amount <= left;

function discount(scene) {
  const { hotel, model, dice } = scene;
  const folio = folioThat(scene, ({ billed, room }) => billed > 0 || room.length > 0);
  if (!folio) return undefined;
  const target = somethingToReduce(model, folio, dice);
  const percent = dice.pick([undefined, undefined, 10, 25]);
  const amount = percent
    ? Math.round((target.full * percent) / 100)
    : near(Math.round(Math.max(0, target.left) / dice.pick([5, 2, 1])), dice);
  return {
    act: () => hotel.discount(folio.id, target.chargeId, percent ? { percent } : { amount }),
    allowed: amount > 0 && fitsIn(amount, target),
    keepsPast: true,
    facts: ({ lineId }) => [{ ...target.reduce(amount, percent), folio: folio.id, lineId }],
  };
}

const pay = (scene) => payOn(scene.dice.pick([folioThat(scene, isOwing(scene)), folioThat(scene, Boolean)]), scene);

const payOut = (scene) =>
  payOn(
    folioThat(scene, (folio) => folio.payer && isOwing(scene)(folio)),
    scene,
  );

function payOn(main, scene) {
  const { hotel, model, dice, now, method } = scene;
  if (!main) return undefined;
  const added = model.folios.filter((folio) => folio !== main && isOwing(scene)(folio)).slice(0, dice.pick([0, 1, 2]));
  const age = ({ id }) => `${hotel.folio(id).owedSince ?? ''} ${id}`;
  const own = [main, ...added].filter((folio) => isSameDebtor(main, folio)).sort((a, b) => (age(a) < age(b) ? -1 : 1));
  const folios = [...own, ...added.filter((folio) => !own.includes(folio))];
  const debts = folios.map(({ id }) => (isAdvance(hotel, id) ? 0 : dueOn(hotel, id)));
  const due = sum(debts, Number);
  const amount = dice.pick([near(due, dice), near(due, dice), due + 3000]);
  const overpayment = dice.pick(['credit', 'credit', 'change']);
  const givesChange = overpayment === 'change' && due > 0 && amount > due;
  const parts = inTurn(amount, debts, Number);
  if (!givesChange) parts[folios.indexOf(main)] += Math.max(0, amount - due);
  const day = dayOf(now, model.zone) - dice.pick([0, 0, 0, 3]);
  const dated = day < dayOf(now, model.zone) ? { at: clockOn(day, 12, model.zone) } : {};
  const payerKeepsRest = Boolean(main.payer) && dice.pick([true, true, false]);
  const kept = folios.map(({ id, payer }, index) => (payerKeepsRest && payer ? dueOn(hotel, id) - parts[index] : 0));
  const fields = { method, overpayment, payerKeepsRest, day: isoDay(day), alsoFolioIds: added.map(({ id }) => id) };
  const paid = folios.flatMap(({ id }, index) =>
    parts[index] > 0 ? { folio: id, is: 'payment', amount: parts[index], ...dated } : [],
  );
  return {
    act: () => hotel.pay(main.id, amount, fields),
    allowed: !givesChange || method === 'cash',
    also: [paid.length > 1 && 'splitPayment', kept.some((part) => part > 0) && 'payerKeeps'],
    facts: ({ lineId }) => [
      ...paid.map((fact) => (fact.folio === hotel.books.get('payments', lineId).stayId ? { ...fact, lineId } : fact)),
      ...folios.map(
        ({ id }, index) =>
          kept[index] > 0 && { folio: id, is: 'kept', amount: kept[index], uses: uses(model, 'debt', id) },
      ),
    ],
  };
}

function refund(scene) {
  const { hotel, model, dice, method } = scene;
  const folio = folioThat(scene, ({ refundable }) => refundable > 0);
  if (!folio) return undefined;
  const amount = near(dice.pick([folio.refundable, creditOn(hotel, folio.id), 1000]), dice);
  const target = dice.pick([true, false]) && somethingToReduce(model, folio, dice);
  const beyondCredit = Math.max(0, hotel.balance(folio.id) + amount) - dueOn(hotel, folio.id);
  const reduces = target && beyondCredit > 0;
  return {
    act: () => hotel.refund(folio.id, amount, { method, purpose: target ? { chargeId: target.chargeId } : 'payAgain' }),
    allowed: amount <= folio.refundable && (!reduces || fitsIn(beyondCredit, target)),
    keepsPast: true,
    also: [reduces && 'refundForCharge'],
    facts: ({ lineId }) => [{ folio: folio.id, is: 'refund', amount, lineId }, reduces && target.reduce(beyondCredit)],
  };
}

function takeSecurity({ hotel, model, dice, method }) {
  const [folio, amount] = [dice.pick(model.folios), dice.pick([20000, 3000])];
  if (!folio) return undefined;
  return {
    act: () => hotel.takeSecurity(folio.id, amount, { method }),
    allowed: true,
    facts: ({ lineId }) => [{ folio: folio.id, is: 'security', amount, lineId }],
  };
}

function releaseSecurity(scene) {
  const { hotel, model, dice } = scene;
  const folio = folioThat(scene, ({ security }) => security > 0);
  if (!folio) return undefined;
  const most = Math.min(folio.security, dueOn(hotel, folio.id));
  const apply = most > 0 ? near(most, dice) : 0;
  const giveBack = dice.pick([0, Math.max(0, folio.security - apply), 500]);
  return {
    act: () => hotel.releaseSecurity(folio.id, { apply, giveBack }),
    allowed: apply <= most && apply + giveBack <= folio.security && apply + giveBack > 0,
    facts: ({ lineId }) => releaseFacts(model, folio.id, apply, giveBack, lineId),
  };
}

function useCredit(scene) {
  const { hotel, model, dice } = scene;
  const source = folioThat(scene, ({ id }) => hotel.balance(id) < 0);
  const folio = folioThat(scene, (other) => other !== source);
  if (!source || !folio) return undefined;
  const most = spareCreditOn(hotel, source.id);
  const amount = near(most, dice);
  return {
    act: () => hotel.applyCredit(folio.id, amount, { fromFolioId: source.id }),
    allowed: amount <= most,
    facts: ({ lineId }) => [{ ...creditFact(model, source.id, folio.id, amount), lineId }],
  };
}

function writeOff(scene) {
  const { hotel, model, dice } = scene;
  const { id } = folioThat(scene, isOwing(scene)) ?? {};
  if (!id) return undefined;
  const amount = near(dueOn(hotel, id), dice);
  return {
    act: () => hotel.writeOff(id, amount),
    allowed: amount <= dueOn(hotel, id),
    facts: ({ lineId }) => [{ folio: id, is: 'writeOff', amount, uses: uses(model, 'debt', id), lineId }],
  };
}

function openingBalance({ hotel, model, dice }) {
  const [guest, amount, isDebt] = [dice.pick(['ana', 'bao']), dice.pick([7500, 3000]), dice.pick([true, false, false])];
  return {
    act: () => hotel.openingBalance(guest, amount, '2027-03-03', isDebt ? 'opening_debt' : 'opening_credit'),
    allowed: true,
    facts: ({ account: { id }, lineId }) => [
      { is: 'folio', value: { id, guest } },
      {
        folio: id,
        is: isDebt ? 'openingDebt' : 'openingCredit',
        amount,
        uses: uses(model, `opening ${amount}`, id),
        lineId,
      },
    ],
  };
}

const MONEY_STEPS = {
  charge,
  discount,
  pay,
  payOut,
  refund,
  takeSecurity,
  releaseSecurity,
  useCredit,
  writeOff,
  openingBalance,
};

module.exports = { MONEY_STEPS };
