const fc = require('fast-check');
const { undoLine } = require('@/lib/actions/voids');
const { amount, index, iso, maybe, near, oneIn, oneOf, overpayment, pick, plain } = require('./dice');
const { insist } = require('./model-folio');
const { DAY, dayNumber } = require('./model-hotel');

const refund = (reduceBill) => ({
  suits: ({ folio }) => folio.refundable() > 0n,
  dice: { amount },
  plan({ hotel, model, stay, id }, dice) {
    const given = near(stay.folio.refundable(), dice.amount);
    return {
      app: () => hotel.refund(stay.id, plain(given), { id, reduceBill }),
      model: () => stay.folio.refund(given, model.now, reduceBill),
    };
  },
});

module.exports = {
  charge: {
    weight: 2,
    dice: { thousandths: oneOf(1000, 1000, 3000, 1500, 125, 1005, 0), price: fc.nat(20_000) },
    plan: ({ hotel, model, stay, id }, { thousandths, price }) => ({
      app: () => hotel.charge(stay.id, price, { id, qty: thousandths / 1000 }),
      model() {
        insist(thousandths > 0);
        stay.folio.addCharge('extra', BigInt(thousandths), BigInt(price), model.tax);
      },
    }),
  },
  discount: {
    weight: 2,
    suits: ({ folio }) => folio.charges().length > 0,
    dice: { line: index, anyLine: oneIn(6), amount, percent: maybe(oneOf(10, 15, 50, 100)) },
    plan({ hotel, stay: { id: stayId, folio }, id }, { percent, ...dice }) {
      const charge = pick(dice.anyLine ? folio.lines : folio.charges(), dice.line);
      const amount = near(charge ? folio.left(charge) : 0n, dice.amount);
      return {
        app: () => hotel.discount(stayId, charge?.id, percent ? { percent } : { amount: plain(amount) }, { id }),
        model: () => folio.discount(charge, percent ? { percent: BigInt(percent) } : { amount }),
      };
    },
  },
  payment: {
    weight: 3,
    dice: { amount, overpayment, daysAgo: oneOf(0, 0, 0, 0, 1, 2, -1) },
    plan({ hotel, model, stay, id }, { overpayment, daysAgo, ...dice }) {
      const due = stay.folio.balance();
      const amount = near(due > 0n ? due : model.rates.night, dice.amount);
      const day = iso((dayNumber(model.now) - daysAgo) * DAY).slice(0, 10);
      return {
        app: () => hotel.pay(stay.id, plain(amount), { id, overpayment, day }),
        model: () => model.pay(stay, { amount, overpayment, daysAgo }),
      };
    },
  },
  refund: refund(false),
  refundReducingBill: refund(true),
  void: {
    weight: 2,
    suits: ({ folio }) => folio.lines.length > 0,
    dice: { line: index },
    plan({ hotel, stay, byClerk }, dice) {
      const line = pick(stay.folio.lines, dice.line);
      return {
        app: () => hotel.void(stay.id, line?.id),
        model() {
          insist(!byClerk);
          stay.folio.void(line, 'voided');
        },
      };
    },
  },
  undoLine: {
    suits: ({ folio }) => folio.lines.length > 0,
    plan({ hotel, model, stay, byClerk }) {
      const line = stay.folio.lines.at(-1);
      return {
        app: () => hotel.do(undoLine, { folioId: stay.id, lineId: line?.id }),
        model() {
          insist(!byClerk || (line?.byClerk && model.now - line.madeAt <= 10_000));
          stay.folio.void(line, 'undone');
        },
      };
    },
  },
  setTax: {
    dice: { rate: oneOf(10_000, 5000, 8100, 8875, 21_000, 0, 101_000), included: fc.boolean() },
    plan: ({ hotel, model }, { rate, included }) => ({
      app: () => hotel.setTax(rate / 1000, { included }),
      model() {
        insist(rate <= 100_000);
        model.tax = { rate: BigInt(rate), included };
      },
    }),
  },
};
