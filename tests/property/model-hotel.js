const { ModelFolio, Refused, atLeastZero, insist } = require('./model-folio');

const HOUR = 3_600_000;
const DAY = 24 * HOUR;

// A zone without clock changes keeps the model's calendar to plain division.
const TIME_ZONE = 'Asia/Ho_Chi_Minh';
const OFFSET = 7 * HOUR;
const dayNumber = (ms) => Math.floor((ms + OFFSET) / DAY);
const startOfDay = (number) => number * DAY - OFFSET;

function unitsOf(rateType, start, end) {
  const days = dayNumber(end) - dayNumber(start);
  return Math.max(1, Math.ceil({ hour: (end - start) / HOUR, night: days, month: days / 30 }[rateType]));
}

const isIn = (stay) => stay.status === 'checked_in';
const isActive = (stay) => isIn(stay) || stay.status === 'reserved';

/** What the desk's actions should do to stays and their folios. Times are epoch milliseconds. */
class ModelHotel {
  stays = [];
  tax = { rate: 0n, included: false };

  constructor(now, rates) {
    Object.assign(this, { now, rates });
  }

  /** Says whether `change` is allowed. If it is not, nothing has changed. */
  attempt(change) {
    const before = this.stays.map((stay) => ({ ...stay, folio: stay.folio.copy() }));
    try {
      change();
      return true;
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      this.stays = before;
      return false;
    }
  }

  insistRoomFree(stay) {
    const until = (each) => (isIn(each) ? Math.max(each.end, this.now) : each.end);
    const from = isIn(stay) ? this.now : stay.start;
    for (const other of this.stays) {
      if (other === stay || other.roomId !== stay.roomId || !isActive(other)) continue;
      const otherFrom = isIn(other) ? Math.min(other.start, other.arrived) : other.start;
      insist(!(isIn(stay) && isIn(other)) && (from >= until(other) || otherFrom >= until(stay)));
    }
  }

  move(stay, from, to) {
    insist(stay.status === from);
    stay.status = to;
    stay.move = Symbol(to);
  }

  booked = (stay) => unitsOf(stay.rateType, stay.start, stay.end);

  used({ rateType, start, arrived }) {
    const day = dayNumber(arrived);
    const cameOvernight = rateType !== 'hour' && day > dayNumber(start) && arrived < startOfDay(day) + 11 * HOUR;
    return unitsOf(rateType, cameOvernight ? arrived - DAY : arrived, this.now);
  }

  reprice(stay, from, to, { move, folio = stay.folio } = {}) {
    folio.reprice({ from, to, move, rate: this.rates[stay.rateType], tax: this.tax });
    return folio;
  }

  reserve({ deposit, checkInNow, ...booking }) {
    const stay = { ...booking, status: 'reserved', folio: new ModelFolio() };
    insist(stay.end > stay.start);
    this.insistRoomFree(stay);
    this.stays.push(stay);
    if (deposit !== undefined) this.pay(stay, { amount: deposit });
    if (checkInNow) this.checkIn(stay);
  }

  checkIn(stay) {
    this.move(stay, 'reserved', 'checked_in');
    stay.arrived = this.now;
    this.insistRoomFree(stay);
    this.reprice(stay, 0, this.booked(stay));
  }

  pay({ status, folio }, { amount, overpayment, daysAgo = 0 }) {
    const due = folio.balance();
    const isOver = status !== 'reserved' && due > 0n && amount > due;
    insist(amount > 0n && daysAgo >= 0 && (!isOver || overpayment));
    folio.add({
      kind: 'receipt',
      total: isOver && overpayment === 'change' ? due : amount,
      at: this.now - daysAgo * DAY,
    });
  }

  changeDates(stay, start, end) {
    const was = this.booked(stay);
    Object.assign(stay, isIn(stay) ? { end } : { start, end });
    insist(isActive(stay) && stay.end > stay.start);
    this.insistRoomFree(stay);
    if (isIn(stay)) this.reprice(stay, was, this.booked(stay));
  }

  moveRoom(stay, roomId) {
    insist(isActive(stay) && roomId !== stay.roomId);
    stay.roomId = roomId;
    this.insistRoomFree(stay);
  }

  /** The balance that the check-out prompt should show. */
  balanceOn(stay, basis) {
    if (basis !== 'used' || !isIn(stay)) return stay.folio.balance();
    return this.reprice(stay, this.booked(stay), this.used(stay), { folio: stay.folio.copy() }).balance();
  }

  checkOut(stay, { basis, payment, refund }) {
    const difference = this.balanceOn(stay, 'used') - stay.folio.balance();
    insist(basis || difference <= 0n);
    this.move(stay, 'checked_in', 'checked_out');
    if (basis === 'used' && difference !== 0n)
      this.reprice(stay, this.booked(stay), this.used(stay), { move: stay.move });
    if (payment) this.pay(stay, payment);
    if (refund) stay.folio.refund(refund.amount, this.now);
  }

  cancel(stay, status, keep) {
    this.move(stay, 'reserved', status);
    if (keep === undefined) return;
    const held = atLeastZero(-stay.folio.balance());
    insist(keep >= 0n && keep <= held);
    if (keep > 0n) stay.folio.addCharge('fee', 1000n, keep, { ...this.tax, included: true }, { move: stay.move });
    if (keep < held) stay.folio.refund(held - keep, this.now);
  }

  undoMove(stay) {
    const { folio, status, move } = stay;
    insist(status !== 'reserved');
    const posted = folio.lines.filter((line) => (isIn(stay) ? line.kind === 'room' : line.move === move));
    for (const line of posted.filter(folio.isLive)) folio.void(line, 'undone');
    stay.status = status === 'checked_out' ? 'checked_in' : 'reserved';
    this.insistRoomFree(stay);
  }
}

module.exports = { DAY, HOUR, ModelHotel, TIME_ZONE, dayNumber, isIn, startOfDay };
