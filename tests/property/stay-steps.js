const { undoMove } = require('@/lib/actions/stay-moves');
const { GUESTS, ROOMS, amount, dates, iso, maybe, near, oneOf, overpayment, plain } = require('./dice');
const { insist } = require('./model-folio');
const { DAY, HOUR } = require('./model-hotel');

const USUAL_UNIT = { hour: HOUR, night: DAY, month: 16 * DAY };

const booking = (checkInNow) => ({
  dice: {
    ...dates,
    roomId: oneOf(...ROOMS),
    guestId: oneOf(...GUESTS),
    rateType: oneOf('night', 'night', 'hour', 'month'),
    deposit: maybe(amount),
  },
  plan({ hotel, model, id }, { roomId, guestId, rateType, ...dice }) {
    const start = model.now + dice.startHours * HOUR;
    const end = start + dice.length * USUAL_UNIT[rateType];
    const deposit = dice.deposit && near(model.rates[rateType] * 3n, dice.deposit);
    const shared = { id, roomId, rateType, checkInNow };
    return {
      app: () =>
        hotel.reserve({ ...shared, guest: { id: guestId }, start: iso(start), end: iso(end), deposit: plain(deposit) }),
      model: () => model.reserve({ ...shared, guestId, start, end, deposit }),
    };
  },
});

const cancel = (status) => ({
  suits: (stay) => stay.status === 'reserved',
  dice: { keep: maybe(amount) },
  plan({ hotel, model, stay }, dice) {
    const keep = dice.keep && near(-stay.folio.balance(), dice.keep);
    return {
      app: () => hotel.cancel(stay.id, { status, keep: plain(keep) }),
      model: () => model.cancel(stay, status, keep),
    };
  },
});

/** `money` is what changes hands on the way out: a 'payment', a 'refund' or nothing. */
const checkOut = (money) => ({
  suits: ({ status, folio }) => status === 'checked_in' && (money !== 'refund' || folio.refundable() > 0n),
  dice: { basis: oneOf('used', 'used', 'booked', undefined), amount, overpayment },
  plan({ hotel, model, stay }, { basis, overpayment, ...dice }) {
    const shown = model.balanceOn(stay, basis);
    const credit = shown < 0n ? -shown : stay.folio.refundable();
    const amount = near(money === 'refund' ? credit : shown, dice.amount);
    const choices = (amount) => ({ basis, ...(money && { [money]: { amount, overpayment, method: 'card' } }) });
    return {
      app: () => hotel.checkOut(stay.id, { ...choices(plain(amount)), shownBalance: plain(shown) }),
      model: () => model.checkOut(stay, choices(amount)),
    };
  },
});

module.exports = {
  reserve: { ...booking(false), weight: 2 },
  walkIn: { ...booking(true), weight: 2 },
  checkIn: {
    suits: (stay) => stay.status === 'reserved',
    plan: ({ hotel, model, stay }) => ({ app: () => hotel.checkIn(stay.id), model: () => model.checkIn(stay) }),
  },
  changeDates: {
    weight: 3,
    suits: ({ status }) => status === 'checked_in' || status === 'reserved',
    dice: dates,
    plan({ hotel, model, stay }, { startHours, length }) {
      const start = stay.start + startHours * HOUR;
      const end = start + length * USUAL_UNIT[stay.rateType];
      return {
        app: () => hotel.changeDates(stay.id, { start: iso(start), end: iso(end) }),
        model: () => model.changeDates(stay, start, end),
      };
    },
  },
  moveRoom: {
    suits: ({ status }) => status === 'checked_in' || status === 'reserved',
    dice: { roomId: oneOf(...ROOMS) },
    plan: ({ hotel, model, stay }, { roomId }) => ({
      app: () => hotel.moveRoom(stay.id, roomId),
      model: () => model.moveRoom(stay, roomId),
    }),
  },
  cancel: cancel('cancelled'),
  noShow: cancel('no_show'),
  checkOut: checkOut(undefined),
  checkOutPaying: checkOut('payment'),
  checkOutRefunding: checkOut('refund'),
  undoMove: {
    weight: 2,
    suits: ({ status }) => status !== 'reserved',
    plan({ hotel, model, stay, byClerk }) {
      const input = { stayId: stay.id, status: stay.status };
      return {
        app: () => hotel.do(undoMove, input),
        model() {
          insist(!byClerk);
          model.undoMove(stay);
        },
      };
    },
  },
};
