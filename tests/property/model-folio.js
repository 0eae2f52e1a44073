// A folio as docs/balances.md describes it, in BigInt. It shares no code with the app.

class Refused extends Error {}

function insist(condition) {
  if (!condition) throw new Refused();
}

const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0n);
const least = (a, b) => (a < b ? a : b);
const atLeastZero = (value) => (value > 0n ? value : 0n);
const halfUp = (top, bottom) => top / bottom + ((top % bottom) * 2n >= bottom ? 1n : 0n);

/** Quantities are in thousandths, and tax rates in thousandths of a percent. */
function price(thousandths, unitPrice, { rate, included }) {
  const amount = halfUp(thousandths * unitPrice, 1000n);
  return included
    ? { net: halfUp(amount * 100_000n, 100_000n + rate), total: amount }
    : { net: amount, total: amount + halfUp(amount * rate, 100_000n) };
}

/** Lines are only added. A line is out if it, or anything that it `fallsWith`, is in `voids`. */
class ModelFolio {
  constructor(lines = [], voids = new Map()) {
    Object.assign(this, { lines, voids });
  }

  copy = () => new ModelFolio([...this.lines], new Map(this.voids));

  isLive = (line) => ![line, ...(line.fallsWith ?? [])].some((each) => this.voids.has(each));

  live = (...kinds) => this.lines.filter((line) => kinds.includes(line.kind) && this.isLive(line));

  charges = () => this.live('room', 'extra', 'fee');

  discountsOn = (charge) => this.live('discount').filter(({ fallsWith }) => fallsWith[0] === charge);

  left = (charge) => charge.total - sum(this.discountsOn(charge), ({ total }) => total);

  totals() {
    const billed = (part) => sum(this.charges(), part) - sum(this.live('discount'), part);
    const totals = {
      net: billed(({ net }) => net),
      tax: billed(({ net, total }) => total - net),
      received: sum(this.live('receipt'), ({ total }) => total),
      refunded: sum(this.live('refund'), ({ total }) => total),
    };
    return { ...totals, balance: totals.net + totals.tax - totals.received + totals.refunded };
  }

  balance = () => this.totals().balance;

  refundable = () => this.totals().received - this.totals().refunded;

  add(line) {
    this.lines.push(line);
    return line;
  }

  addCharge = (kind, thousandths, unitPrice, tax, more) =>
    this.add({ kind, unitPrice, tax, ...price(thousandths, unitPrice, tax), ...more });

  addDiscount(charge, saved, { refund, ...more } = {}) {
    insist(saved > 0n && saved <= this.left(charge));
    const fallsWith = refund ? [charge, refund] : [charge];
    this.addCharge('discount', 1000n, saved, { ...charge.tax, included: true }, { fallsWith, ...more });
  }

  discount(charge, { amount, percent }) {
    insist(this.charges().includes(charge));
    const whole = charge.total - sum(this.discountsOn(charge), ({ units, total }) => (units ? total : 0n));
    this.addDiscount(charge, amount ?? halfUp(whole * percent, 100n));
  }

  refund(amount, at, reduceBill) {
    insist(amount > 0n && amount <= this.refundable());
    const owedBefore = atLeastZero(this.balance());
    const refund = this.add({ kind: 'refund', total: amount, at });
    if (!reduceBill) return;
    for (const charge of this.charges().sort((a, b) => Number(this.left(b) - this.left(a)))) {
      const saved = least(this.balance() - owedBefore, this.left(charge));
      if (saved > 0n) this.addDiscount(charge, saved, { refund });
    }
  }

  /** `how` is 'voided' with a reason, or 'undone'. */
  void(line, how) {
    insist(line && this.isLive(line));
    this.voids.set(line, how);
    insist(this.refundable() >= 0n);
  }

  /** For each hour, night or month of the stay in turn, the charge that covers it. Waived charges count. */
  roomTime() {
    return this.lines
      .filter((line) => line.kind === 'room' && this.voids.get(line) !== 'undone')
      .flatMap((charge) => {
        const returned = this.discountsOn(charge).reduce((count, { units = 0 }) => count + units, 0);
        return Array(charge.units - returned).fill(charge);
      });
  }

  reprice({ from, to, rate, tax, move }) {
    const time = this.roomTime();
    const charged = time.filter(this.isLive);
    const change = to - Math.max(from, charged.length);
    if (change > 0) this.addCharge('room', BigInt(change) * 1000n, rate, tax, { units: change, move });
    if (to >= from) return;
    const givenUp = time.slice(to).filter(this.isLive).slice(change);
    for (const charge of new Set(givenUp.reverse())) {
      const [had, units] = [charged, givenUp].map((list) => list.filter((each) => each === charge).length);
      const cost = (count) => price(BigInt(count) * 1000n, charge.unitPrice, charge.tax).total;
      const saved = least(cost(had) - cost(had - units), this.left(charge));
      if (saved > 0n) this.addDiscount(charge, saved, { units, move });
    }
  }
}

module.exports = { ModelFolio, Refused, atLeastZero, insist, sum };
